import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { TOPIC } from '../../rules/basics/topics.js';

// With the embedded database, changes are passed on inside the process, so none need be opened.
process.env.DATABASE_URL = '';
const { announce, startLiveUpdates, waitForChanges } = await import('../src/services/plumbing/live.js');

test('a change made while live updates are stopping is passed on, and nothing is left to fire afterwards', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const office = { id: randomUUID(), company_id: randomUUID(), role: 'office' };
  const stop = await startLiveUpdates();
  const { cursor } = await waitForChanges(office);

  announce(office.company_id, TOPIC.gangs);
  const stopping = stop();
  announce(office.company_id, TOPIC.entries);
  await stopping;
  t.mock.timers.tick(1000);
  assert.deepEqual((await waitForChanges(office, cursor)).topics, [TOPIC.gangs, TOPIC.entries]);
});
