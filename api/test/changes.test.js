import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { clockIn, smallFirm } from './support/firm.js';
import { addSecondGang, approvedDay, assertHas, assertRefused, at, FRIDAY, tap } from './support/hours.js';

const server = await startApi();

/** Everyone hears of a change to the company, so one marks the end of what was announced before it. */
const hearUntilMarker = async (who, cursor) => {
  const { topics, cursor: next, everything } = await who.get(`/changes?cursor=${cursor}`);
  assert.equal(everything, false);
  if (topics.includes('company')) return { cursor: next, topics: topics.filter((topic) => topic !== 'company') };
  const rest = await hearUntilMarker(who, next);
  return { cursor: rest.cursor, topics: [...new Set([...topics, ...rest.topics])] };
};

const mark = (firm) => firm.admin.patch('/company', { name: randomUUID() });

const quietCursor = async (firm) => {
  const { cursor } = await firm.admin.get('/changes');
  await mark(firm);
  return (await hearUntilMarker(firm.admin, cursor)).cursor;
};

test('with no cursor, or a forgotten one, everything is to be refetched', async () => {
  const { worker } = await smallFirm(server);
  for (const query of ['', `?cursor=${randomUUID()}`])
    assertHas(await worker.get(`/changes${query}`), { everything: true, topics: [] });
});

test('a waiting call is answered by the next change, with its topic and no data', async () => {
  const firm = await smallFirm(server);
  const waiting = firm.supervisor.get(`/changes?cursor=${await quietCursor(firm)}`);
  await clockIn(firm.worker, firm.job, at('08:00'));
  const { cursor: _cursor, ...answer } = await waiting;
  assert.deepEqual(answer, { everything: false, topics: ['entries'] });
});

test('someone who was away catches up on what they may see, and on nothing else', async () => {
  const [firm, stranger] = [await smallFirm(server), await smallFirm(server)];
  const other = await addSecondGang(firm);
  const mate = await firm.addPerson('Mo Mate', 'worker');
  await firm.admin.patch(`/gangs/${firm.gang.id}`, { member_ids: [firm.worker.id, mate.id] });
  await approvedDay(firm, FRIDAY);
  await quietCursor(stranger);
  const cursor = await quietCursor(firm);

  await clockIn(firm.worker, firm.job, at('08:00'));
  await firm.office.post('/pay-runs', { id: randomUUID(), to: '2025-02-07' });
  await assertRefused(other.worker.try.post('/clock-entries', tap(firm.job, at('08:00'))), 422);
  await Promise.all([mark(firm), mark(stranger)]);

  const heardBy = async (who) => (await hearUntilMarker(who, cursor)).topics.sort();
  assert.deepEqual(await heardBy(firm.office), ['entries', 'pay', 'pay_runs']);
  assert.deepEqual(await heardBy(firm.worker), ['entries', 'pay']);
  assert.deepEqual(await heardBy(firm.supervisor), ['entries']);
  for (const who of [mate, other.worker, other.supervisor, stranger.admin]) assert.deepEqual(await heardBy(who), []);
});
