import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { emptyFirm, smallFirm } from './support/firm.js';
import { inDays } from './support/fleet.js';
import { approvedDay, assertHas, assertRefused, at, historyOf, MONDAY, tap, workDay } from './support/hours.js';

const server = await startApi();

const move = (who, job, stage, more) => who.try.post(`/jobs/${job.id}/stage`, { stage, ...more });
const moveThrough = async (who, job, stages) => {
  for (const stage of stages) await who.post(`/jobs/${job.id}/stage`, { stage });
};
const sites = async (who, query = '') => (await who.get(`/jobs?${query}`)).map((job) => job.site_address);

test('a job goes forward one stage at a time, and is lost only before it is won', async () => {
  const { office, job } = await smallFirm(server);
  await assertRefused(move(office, job, 'won'), 422, /one stage at a time.*quoted/);
  await moveThrough(office, job, ['quoted', 'lost']);
  await assertRefused(move(office, job, 'won'), 422, /Reopen/);
  await moveThrough(office, job, ['quoted', 'won']);
  await assertRefused(move(office, job, 'lost'), 422, /Only a lead or a quoted job/);
  await moveThrough(office, job, ['in_progress', 'completed', 'invoiced']);
  assert.equal((await office.get(`/jobs/${job.id}`)).stage, 'invoiced');
});

test('a move back is for the office, and is audited with both stages', async () => {
  const { office, supervisor, worker, job } = await smallFirm(server);
  await moveThrough(office, job, ['quoted', 'won', 'in_progress']);
  for (const who of [supervisor, worker]) await assertRefused(move(who, job, 'won'), 403);
  await office.post(`/jobs/${job.id}/stage`, { stage: 'quoted', reason: 'Client wants a new price' });
  assertHas((await historyOf(office, job)).at(-1), {
    action: 'moved_back',
    actor_id: office.id,
    before: { stage: 'in_progress' },
    after: { stage: 'quoted' },
    reason: 'Client wants a new price',
  });
});

test('a step forward from an old screen does not become a step back', async () => {
  const { office, job } = await smallFirm(server);
  await moveThrough(office, job, ['quoted', 'won']);
  await assertRefused(move(office, job, 'quoted', { from: 'lead' }), 409);
  assert.equal((await office.get(`/jobs/${job.id}`)).stage, 'won');
});

test('the list filters by stage, searches site, client and reference, and pages', async () => {
  const { admin, addJob } = await emptyFirm(server);
  await moveThrough(admin, await addJob('100% Row'), ['quoted']);
  await addJob('Quay Street', null, { client_name: 'O’Neill Roofing' });
  await addJob('Elm Road', null, { ref: 'J-0003' });
  assert.equal((await addJob('Park View')).ref, 'J-0004');
  assert.deepEqual(await sites(admin, 'stage=quoted'), ['100% Row']);
  assert.deepEqual(await sites(admin, 'search=100%25'), ['100% Row']);
  assert.deepEqual(await sites(admin, 'search=+ROOFING+'), ['Quay Street']);
  assert.deepEqual(await sites(admin, 'search=j-0003'), ['Elm Road']);
  const first = await admin.try.get('/jobs?limit=3');
  assert.deepEqual(
    [...first.data.map((job) => job.site_address), ...(await sites(admin, `cursor=${first.next_cursor}`))],
    await sites(admin),
  );
});

test('a lead is deleted with its quotes and assignments, and a late shift for it still reaches the office', async () => {
  const { office, worker, job } = await smallFirm(server);
  await office.post(`/jobs/${job.id}/quotes`, { lines: [{ description: 'Tower', qty: 1, unit_pence: 100 }] });
  await assertRefused(worker.try.delete(`/jobs/${job.id}`), 403);
  assertHas(await office.delete(`/jobs/${job.id}`), { deleted: true, archived: false });
  await assertRefused(office.try.get(`/jobs/${job.id}`), 404);
  const late = await worker.post('/clock-entries', tap(job, at('08:00'), { out_at: at('16:00'), reason: 'No signal' }));
  assertHas(late, { minutes: 480, status: 'submitted', job_id: null });
});

const REASONS_TO_KEEP = {
  'has a site log': ({ worker, job }) =>
    worker.post('/site-logs', { id: randomUUID(), job_id: job.id, date: MONDAY, progress: 'Based out' }),
  'has a CIS payment': async ({ office, addPerson, job }) => {
    const { id } = await addPerson('Sid Sub', 'worker', { cis_status: 'unregistered' });
    await office.post('/cis/payments', {
      user_id: id,
      job_id: job.id,
      paid_on: MONDAY,
      gross_pence: 100,
      materials_pence: 0,
    });
  },
  'is past lead': ({ office, job }) => moveThrough(office, job, ['quoted']),
  'has hours': ({ worker, job }) => workDay(worker, job),
  'has a cost': ({ office, job }) =>
    office.post(`/jobs/${job.id}/costs`, { kind: 'hire', description: 'Hoist', amount_pence: 1, date: MONDAY }),
};

for (const [reason, arrange] of Object.entries(REASONS_TO_KEEP)) {
  test(`a job that ${reason} is archived whole, and can be found and restored`, async () => {
    const firm = await smallFirm(server);
    const { office, job } = firm;
    await arrange(firm);
    assertHas(await office.delete(`/jobs/${job.id}`), { deleted: false, archived: true });
    assert.deepEqual([await sites(office), await sites(office, 'archived=true')], [[], [job.site_address]]);
    assert.equal((await office.get(`/jobs/${job.id}/assignments`)).length, 1);
    await office.post(`/jobs/${job.id}/restore`);
    assert.deepEqual(await sites(office), [job.site_address]);
    assert.deepEqual(
      (await historyOf(office, job)).slice(-2).map((event) => event.action),
      ['archived', 'restored'],
    );
  });
}

test('prices and costs reach only this company’s office', async () => {
  const firm = await smallFirm(server);
  const { office, supervisor, worker, job } = firm;
  const stranger = (await emptyFirm(server)).admin;
  const lines = [{ description: 'Tower', qty: 1, unit_pence: 777_777 }];
  const bill = { kind: 'hire', description: 'Hoist', amount_pence: 777_777, date: MONDAY };
  const quote = await office.post(`/jobs/${job.id}/quotes`, { lines });
  const cost = await office.post(`/jobs/${job.id}/costs`, bill);
  await office.post(`/quotes/${quote.id}/status`, { status: 'accepted' });
  await approvedDay(firm, MONDAY);

  const calls = [
    ...['quotes', 'costs', 'profitability'].map((part) => ['get', `/jobs/${job.id}/${part}`]),
    ...[job, quote, cost].map((record) => ['get', `/audit-events?entity_id=${record.id}`]),
    ['post', `/jobs/${job.id}/quotes`, { lines }],
    ['put', `/quotes/${quote.id}`, { lines }],
    ['post', `/quotes/${quote.id}/status`, { status: 'rejected' }],
    ['post', `/jobs/${job.id}/costs`, bill],
    ['put', `/costs/${cost.id}`, bill],
    ['delete', `/costs/${cost.id}`],
    ['post', `/jobs/${job.id}/stage`, { stage: 'in_progress' }],
    ['post', `/jobs/${job.id}/restore`],
    ['delete', `/jobs/${job.id}`],
  ];
  for (const [method, ...call] of calls) {
    for (const who of [supervisor, worker]) await assertRefused(who.try[method](...call), 403);
    await assertRefused(stranger.try[method](...call), 404);
  }
  assert.deepEqual(await stranger.get('/reports/profitability'), []);
  for (const who of [supervisor, worker]) {
    await assertRefused(who.try.get('/reports/profitability'), 403);
    const seen = JSON.stringify([await who.get('/jobs'), await who.get(`/jobs/${job.id}`)]);
    assert.match(seen, /Mill Lane/);
    assert.doesNotMatch(seen, /_pence/);
  }
});

test('a reference belongs to one job in any case, and emptying it gives the next number', async () => {
  const { admin, addJob } = await emptyFirm(server);
  const [first, second] = [await addJob('Mill Lane'), await addJob('Quay Street', null, { ref: 'j-0002' })];
  await assertRefused(
    admin.try.post('/jobs', { client_name: 'A', site_address: 'B', ref: 'j-0001' }),
    422,
    /already has/,
  );
  await assertRefused(admin.try.patch(`/jobs/${second.id}`, { ref: 'j-0001' }), 422, /already has/);
  assertHas(await admin.patch(`/jobs/${first.id}`, { ref: 'j-0001' }), { ref: 'j-0001' });
  assertHas(await admin.patch(`/jobs/${first.id}`, { client_name: 'Other' }), { ref: 'j-0001' });
  assertHas(await admin.patch(`/jobs/${first.id}`, { ref: '' }), { ref: 'J-0003' });
});

test('a phone is given its person’s jobs for a week either side, and where the office clocked them in', async () => {
  const { admin, worker, gang, addJob } = await smallFirm(server);
  for (const days of [-8, -7, 7, 8]) {
    const job = await addJob(`Day ${days}`);
    await admin.post(`/jobs/${job.id}/assignments`, { gang_id: gang.id, from: inDays(days), to: inDays(days) });
  }
  await addJob('Nobody’s');
  await admin.post(
    '/clock-entries',
    tap(await addJob('Call-out'), new Date().toISOString(), { user_id: worker.id, reason: 'Cover' }),
  );
  const inHand = await worker.get('/jobs-in-hand');
  assert.deepEqual(inHand.map((job) => job.site_address).sort(), ['Call-out', 'Day -7', 'Day 7', 'Mill Lane, Leeds']);
});
