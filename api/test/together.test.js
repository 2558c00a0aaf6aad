// Requests that arrive together share trips to the database. Each must still get its own answer.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setImmediate as endOfTurn, setTimeout as sleep } from 'node:timers/promises';
import { startApi } from './support/api.js';
import { clientFor } from './support/client.js';
import { clockIn, smallFirm } from './support/firm.js';
import { at, historyOf, minutesFromNow, tap, workDay } from './support/hours.js';

const server = await startApi();
const { inBatches } = await import('../src/services/plumbing/batches.js');

const firmWithCrew = async (size) => {
  const firm = await smallFirm(server);
  const crew = [];
  while (crew.length < size) crew.push(await firm.addPerson(`Hand ${crew.length}`, 'worker'));
  const gang = await firm.admin.post('/gangs', {
    name: 'Gang B',
    supervisor_id: firm.supervisor.id,
    member_ids: crew.map((hand) => hand.id),
  });
  return { ...firm, crew, site: await firm.addJob('Quay Street, Hull', gang) };
};

test('calls made in one turn go together, as do those made while a batch runs, and a failure stops only its own batch', async () => {
  const batches = [];
  const double = inBatches(async (numbers) => {
    batches.push(numbers);
    await sleep(0);
    if (numbers.includes(0)) throw new Error('No zeros');
    return numbers.map((number) => number * 2);
  });
  const first = Promise.allSettled([double('a', 0), double('b', 2), double('a', 4)]);
  await endOfTurn();
  const second = Promise.allSettled([double('a', 1), double('a', 3)]);
  const outcomes = (await Promise.all([first, second])).flat();
  assert.deepEqual(batches, [[0, 4], [2], [1, 3]]);
  assert.deepEqual(
    outcomes.map((outcome) => outcome.value ?? outcome.reason.message),
    ['No zeros', 4, 'No zeros', 2, 6],
  );
});

test('each token is answered as its own person, and an unknown one as nobody', async () => {
  const { crew } = await firmWithCrew(6);
  const callers = crew.flatMap((hand) => [hand, clientFor(server.url, randomUUID())]);
  const replies = await Promise.all(callers.map((caller) => caller.try.get('/me')));
  assert.deepEqual(
    replies.map((reply) => reply.data?.id ?? reply.status),
    callers.map((caller) => caller.id ?? 401),
  );
});

test('a tap that a rule or the database refuses costs the taps beside it nothing', async () => {
  const { crew, site, job, worker, office } = await firmWithCrew(8);
  const taken = await workDay(worker, job);
  const taps = crew.map(() => tap(site, at('08:00')));
  taps[3].job_id = job.id;
  taps[5].id = taken.id;
  const replies = await Promise.all(crew.map((hand, place) => hand.try.post('/clock-entries', taps[place])));
  assert.deepEqual(
    replies.map((reply) => reply.data?.user_id ?? reply.status),
    crew.map((hand, place) => ([3, 5].includes(place) ? 422 : hand.id)),
  );
  const open = await office.get('/clock-entries?status=open');
  assert.equal(open.length, 6);
  for (const entry of open) {
    const events = (await historyOf(office, entry)).map((event) => [event.action, event.actor_id]);
    assert.deepEqual(events, [['clocked_in', entry.user_id]]);
  }
});

test('Where now reads the same however it is packed', async () => {
  const { office, worker, job } = await smallFirm(server);
  await clockIn(worker, job, minutesFromNow(0));
  for (const encoding of ['br', 'gzip', 'identity']) {
    const { headers, data } = await office.try.get('/where-now', undefined, { 'accept-encoding': encoding });
    assert.equal(headers.get('content-encoding') ?? 'identity', encoding);
    assert.equal(data.roll.entries[0].user_id, worker.id);
  }
});

test('Where now shows the office every clock-in made before it asked, and none of another company', async () => {
  const [ours, theirs] = [await firmWithCrew(8), await smallFirm(server)];
  const clockedIn = async (who) => (await who.get('/where-now')).roll.entries.map((entry) => entry.user_id);
  await Promise.all(
    ours.crew.map(async (hand) => {
      const [elsewhere] = await Promise.all([
        clockedIn(theirs.office),
        clockedIn(ours.admin),
        clockIn(hand, ours.site, minutesFromNow(0)),
      ]);
      assert.deepEqual(elsewhere, []);
      assert.ok((await clockedIn(ours.office)).includes(hand.id));
    }),
  );
});
