import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR } from '../../../rules/basics/time.js';
import { clientFor } from './client.js';
import { eventually } from './eventually.js';
import { emptyFirm } from './firm.js';

const PEOPLE = 6;
const FIRST_SHIFT = Date.parse('2021-01-04T07:00:00Z');

const allEntries = async (client, cursor) => {
  const page = await client.try.get(`/clock-entries?limit=200${cursor ? `&cursor=${cursor}` : ''}`);
  return [...page.data, ...(page.next_cursor ? await allEntries(client, page.next_cursor) : [])];
};

/**
 * A gang that clocks in, clocks out and is approved without pause, each request going to the address that `urlOf` gives.
 * Like a phone, it sends a write again until it is acknowledged, and never afterwards. Anything but 200, 503 or silence fails the test.
 */
export const startClockingLoad = async (t, server, urlOf) => {
  const { admin, addPerson, addJob } = await emptyFirm(server);
  const people = [];
  while (people.length < PEOPLE)
    people.push(Object.assign(await addPerson(`Hand ${people.length}`, 'worker'), { shifts: [] }));
  const gang = await admin.post('/gangs', {
    name: 'Gang A',
    supervisor_id: admin.id,
    member_ids: people.map((person) => person.id),
  });
  const job = await addJob('Mill Lane, Leeds', gang);

  const outages = new Set();
  let acknowledged = 0;
  let stopping = false;

  const send = async (who, path, body) => {
    const headers = { 'idempotency-key': randomUUID() };
    for (; !t.signal.aborted; await sleep(25)) {
      const reply = await clientFor(urlOf(), who.token)
        .try.post(path, body, headers)
        .catch(() => ({ status: 503, error: 'No answer' }));
      if (reply.status !== 503) {
        assert.equal(reply.status, 200, `${path}: ${reply.error}`);
        acknowledged += 1;
        return reply.data;
      }
      outages.add(reply.error);
    }
    throw t.signal.reason;
  };

  const work = async (person) => {
    while (!stopping) {
      const [id, from] = [randomUUID(), FIRST_SHIFT + person.shifts.length * 2 * HOUR];
      await send(person, '/clock-entries', { id, job_id: job.id, in_at: new Date(from) });
      const { version } = await send(person, `/clock-entries/${id}/clock-out`, { out_at: new Date(from + HOUR) });
      await send(admin, `/clock-entries/${id}/approve`, { version });
      person.shifts.push(id);
    }
  };
  const working = Promise.all(people.map(work));

  /** Fails as soon as the load does. */
  const until = (check) => Promise.race([working, eventually(check)]);

  const checkShifts = async (person) => {
    const client = clientFor(urlOf(), person.token);
    const entries = (await allEntries(client)).reverse();
    assert.deepEqual(
      entries.map(({ id, status, minutes }) => [id, status, minutes]),
      person.shifts.map((id) => [id, 'approved', 60]),
    );
    for (const { id } of entries) {
      const events = await client.get(`/audit-events?entity_id=${id}`);
      assert.deepEqual(
        events.map((event) => event.after.status),
        ['open', 'submitted', 'approved'],
      );
    }
  };

  return {
    admin,
    outages,
    until,
    writes: (count) => {
      const target = acknowledged + count;
      return until(() => acknowledged >= target);
    },
    /** Ends the load, then checks that every acknowledged write is there once, with its audit event. */
    finishAndCheck: async () => {
      stopping = true;
      await working;
      await Promise.all(people.map(checkShifts));
      t.diagnostic(`${acknowledged} acknowledged writes`);
    },
  };
};
