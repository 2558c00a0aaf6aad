import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { approve, emptyFirm, smallFirm, workShift } from './support/firm.js';
import {
  approvedDay,
  assertHas,
  assertRefused,
  edit,
  FRIDAY,
  historyOf,
  MONDAY,
  reject,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
  workDay,
} from './support/hours.js';

const server = await startApi();

const bill = (kind, pence, date = MONDAY) => ({ kind, description: 'Invoice 42', amount_pence: pence, date });
const addCost = (who, job, ...cost) => who.post(`/jobs/${job.id}/costs`, bill(...cost));
const profitOf = (who, job) => who.get(`/jobs/${job.id}/profitability`);
const reportOf = async (who, query = '') =>
  (await who.get(`/reports/profitability?${query}`)).map((job) => job.site_address);

test('profit is the agreed value less labour and every kind of cost', async () => {
  const firm = await smallFirm(server);
  const { office, job } = firm;
  await office.patch(`/jobs/${job.id}`, { agreed_value_pence: 1_000_000 });
  for (const date of [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY]) await approvedDay(firm, date);
  await addCost(office, job, 'hire', 100_000);
  assertHas(await profitOf(office, job), {
    labour_pence: 80_000,
    hire_pence: 100_000,
    profit_pence: 820_000,
    margin_pct: 82,
  });

  await addCost(office, job, 'accommodation', 45_050);
  await addCost(office, job, 'other', 900_000);
  const { unapproved_pence, ...loss } = await profitOf(office, job);
  assertHas(loss, { accommodation_pence: 45_050, other_pence: 900_000, profit_pence: -125_050, margin_pct: -12.5 });
  assert.deepEqual(await office.get('/reports/profitability'), [{ ...loss, standing: 'earning' }]);
});

test('only approved hours are labour; submitted ones are shown beside it', async () => {
  const firm = await smallFirm(server);
  const { admin, worker, job } = firm;
  const approved = await approvedDay(firm, MONDAY);
  await reject(admin, await workDay(worker, job, TUESDAY));
  await workDay(worker, job, WEDNESDAY);
  assertHas(await profitOf(admin, job), {
    labour_pence: 16_000,
    approved_minutes: 480,
    unapproved_minutes: 480,
    unapproved_pence: 16_000,
  });
  assertHas((await admin.get('/reports/profitability'))[0], { approved_minutes: 480, unapproved_minutes: 480 });

  const other = await firm.addJob('Quay Street', firm.gang);
  await edit(admin, approved, { job_id: other.id });
  assert.deepEqual(
    [(await profitOf(admin, job)).labour_pence, (await profitOf(admin, other)).labour_pence],
    [0, 16_000],
  );
});

test('there is no margin on an empty or zero value, and totals may pass 32 bits', async () => {
  const { admin, addJob } = await emptyFirm(server);
  assertHas(await profitOf(admin, await addJob('Unpriced')), { labour_pence: 0, profit_pence: null, margin_pct: null });
  const free = await addJob('Free', null, { agreed_value_pence: 0 });
  await Promise.all([1, 2, 3].map(() => addCost(admin, free, 'hire', 2_000_000_000)));
  assertHas(await profitOf(admin, free), { profit_pence: -6_000_000_000, margin_pct: null });
});

test('a cost can be corrected and removed, and both are audited', async () => {
  const { office, job } = await smallFirm(server);
  await assertRefused(office.try.post(`/jobs/${job.id}/costs`, bill('hire', -1)), 422, /negative/);
  const cost = await addCost(office, job, 'hire', 5000);
  await office.put(`/costs/${cost.id}`, bill('accommodation', 500));
  assertHas(await profitOf(office, job), { hire_pence: 0, accommodation_pence: 500 });
  await office.delete(`/costs/${cost.id}`);
  assert.deepEqual(await office.get(`/jobs/${job.id}/costs`), []);
  assert.deepEqual(
    (await historyOf(office, cost)).map((event) => event.before?.amount_pence),
    [undefined, 5000, 500],
  );
  assertHas(await office.delete(`/jobs/${job.id}`), { deleted: true });
});

test('costs added, corrected and removed at the same moment still add up', async () => {
  const { office, admin, job } = await smallFirm(server);
  const costs = await Promise.all([1, 2, 3, 4, 5, 6].map((size) => addCost(office, job, 'hire', size * 100)));
  await Promise.all([
    ...costs.slice(0, 2).map((cost) => office.delete(`/costs/${cost.id}`)),
    ...[office, admin].flatMap((who) =>
      costs.slice(2, 4).map((cost) => who.put(`/costs/${cost.id}`, bill('other', 7))),
    ),
    addCost(admin, job, 'accommodation', 50),
  ]);
  assertHas(await profitOf(office, job), {
    hire_pence: 1100,
    accommodation_pence: 50,
    other_pence: 14,
    cost_pence: 1164,
  });
});

const moveThrough = async (who, job, stages) => {
  for (const stage of stages) await who.post(`/jobs/${job.id}/stage`, { stage });
};

test('work that was not won, and jobs with no hours or costs are listed apart', async () => {
  const { admin, addJob } = await emptyFirm(server);
  const add = async (site, value, cost, ...stages) => {
    const job = await addJob(site, null, { agreed_value_pence: value });
    if (cost) await addCost(admin, job, 'hire', cost);
    await moveThrough(admin, job, stages);
    return job;
  };
  await add('Lost at once', 5_000_000, 0, 'lost');
  await add('Not started', 100_000, 0, 'quoted', 'won');
  const lost = await add('Won then lost', 140_000, 65_000, 'quoted', 'won', 'quoted', 'lost');
  const lead = await add('Surveyed lead', 900_000, 5000);
  await add('Losing money', 10_000, 30_000, 'quoted', 'won');
  const report = await admin.get('/reports/profitability');
  assert.deepEqual(
    report.map((job) => [job.site_address, job.standing, job.profit_pence, job.margin_pct]),
    [
      ['Losing money', 'earning', -20_000, -200],
      ['Surveyed lead', 'not_won', 895_000, 99.4],
      ['Won then lost', 'not_won', -65_000, null],
      ['Lost at once', 'not_started', null, null],
      ['Not started', 'not_started', null, null],
    ],
  );
  assertHas(await profitOf(admin, lead), { standing: 'not_won', profit_pence: 895_000, margin_pct: 99.4 });
  assertHas(await profitOf(admin, lost), { profit_pence: -65_000, margin_pct: null });
  const { next_cursor: cursor } = await admin.try.get('/reports/profitability?limit=2');
  assert.deepEqual(await admin.get(`/reports/profitability?cursor=${cursor}`), report.slice(2));
});

test('a job with unpriced hours is not ranked until they have a rate', async () => {
  const { admin, job, gang, addJob, addPerson } = await smallFirm(server);
  const starter = await addPerson('New Start', 'worker', { hourly_rate_pence: null });
  await admin.patch(`/gangs/${gang.id}`, { member_ids: [starter.id] });
  await admin.patch(`/jobs/${job.id}`, { agreed_value_pence: 100_000 });
  await approve(admin, await workDay(admin, job, MONDAY, { user_id: starter.id, reason: 'Cover' }));
  const other = await addJob('Quay Street', null, { agreed_value_pence: 100_000 });
  await moveThrough(admin, other, ['quoted', 'won']);
  await addCost(admin, other, 'hire', 50_000);
  const ranking = async () => (await admin.get('/reports/profitability')).map((row) => [row.id, row.standing]);
  assert.deepEqual(await ranking(), [
    [other.id, 'earning'],
    [job.id, 'unpriced'],
  ]);
  await admin.patch(`/users/${starter.id}`, { hourly_rate_pence: 1500 });
  assert.deepEqual(await ranking(), [
    [job.id, 'earning'],
    [other.id, 'earning'],
  ]);
});

test('the report runs from best margin to worst and then none, across pages, with archived jobs', async () => {
  const { admin, addJob } = await emptyFirm(server);
  const jobs = {
    Unpriced: [null, 1],
    Loss: [100, 300],
    Best: [100, 5],
    Free: [0, 1],
    Level: [300, 200],
    'Level too': [600, 400],
  };
  for (const [site, [value, cost]] of Object.entries(jobs)) {
    const job = await addJob(site, null, { agreed_value_pence: value });
    await moveThrough(admin, job, ['quoted', 'won']);
    await addCost(admin, job, 'hire', cost);
    if (site === 'Best') await admin.delete(`/jobs/${job.id}`);
  }
  const paged = [];
  let cursor = '';
  while (cursor !== null) {
    const page = await admin.try.get(`/reports/profitability?limit=1&cursor=${cursor}`);
    paged.push(...page.data.map((job) => job.site_address));
    cursor = page.next_cursor;
  }
  assert.deepEqual(paged, ['Best', 'Level', 'Level too', 'Loss', 'Unpriced', 'Free']);
});

test('dates choose jobs by London work date or cost date, and figures stay whole', async () => {
  const { admin, worker, job, addJob } = await smallFirm(server);
  await approve(admin, await workShift(worker, job, '2026-05-31T23:30:00Z', '2026-06-01T07:30:00Z'));
  await reject(admin, await workDay(worker, job, '2026-07-10'));
  await addCost(admin, job, 'hire', 700, '2026-03-01');
  await addCost(admin, await addJob('Quay Street'), 'hire', 100, '2026-06-30');
  assert.deepEqual(await reportOf(admin, 'from=2026-05-01&to=2026-05-31'), []);
  assert.deepEqual(await reportOf(admin, 'from=2026-06-01&to=2026-06-30'), [job.site_address, 'Quay Street']);
  assert.deepEqual(await reportOf(admin, 'from=2026-06-02'), ['Quay Street']);
  const [march] = await admin.get('/reports/profitability?to=2026-03-01');
  assertHas(march, { id: job.id, labour_pence: 16_000, hire_pence: 700 });
  await assertRefused(admin.try.get('/reports/profitability?from=2026-06-02&to=2026-06-01'), 422, /cannot be before/);
});
