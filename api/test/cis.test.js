import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { pick } from '../../rules/basics/collections.js';
import { startApi } from './support/api.js';
import { emptyFirm, smallFirm } from './support/firm.js';

const api = await startApi();

const AMOUNTS = ['gross_pence', 'materials_pence', 'deduction_pence', 'net_pence'];
const amountsOf = (row) => AMOUNTS.map((amount) => row[amount]);

const hire = (admin, status, more) =>
  admin.post('/users', { name: 'Piotr Nowak', role: 'worker', cis_status: status, ...more });
const payment = (person, more) => ({
  user_id: person.id,
  paid_on: '2026-06-10',
  gross_pence: 100_000,
  materials_pence: 20_000,
  ...more,
});
const pay = (who, person, more) => who.post('/cis/payments', payment(person, more));
const summary = (who, date = '2026-06-10') => who.get(`/cis/summary?date=${date}`);

test('£2,567 with £367 of materials loses £440 at 20%, £660 at 30% and nothing when paid gross', async () => {
  const { admin } = await emptyFirm(api);
  for (const [status, rate, deduction] of [
    ['registered', 20, 44_000],
    ['unregistered', 30, 66_000],
    ['gross', 0, 0],
  ]) {
    const paid = await pay(admin, await hire(admin, status), { gross_pence: 256_700, materials_pence: 36_700 });
    assert.deepEqual([paid.rate_pct, ...amountsOf(paid)], [rate, 256_700, 36_700, deduction, 256_700 - deduction]);
  }
});

test('the 5th and the 6th fall in different tax months, over New Year and in April too', async () => {
  const { admin } = await emptyFirm(api);
  const person = await hire(admin, 'registered');
  for (const [fifth, sixth, earlierFrom, laterTo] of [
    ['2026-08-05', '2026-08-06', '2026-07-06', '2026-09-05'],
    ['2027-01-05', '2027-01-06', '2026-12-06', '2027-02-05'],
    ['2026-04-05', '2026-04-06', '2026-03-06', '2026-05-05'],
  ]) {
    await pay(admin, person, { paid_on: fifth, gross_pence: 50_000 });
    await pay(admin, person, { paid_on: sixth, gross_pence: 60_000 });
    const [earlier, later] = [await summary(admin, fifth), await summary(admin, sixth)];
    assert.deepEqual([earlier.from, earlier.to, earlier.totals.gross_pence], [earlierFrom, fifth, 50_000]);
    assert.deepEqual([later.from, later.to, later.totals.gross_pence], [sixth, laterTo, 60_000]);
    assert.deepEqual(
      (await admin.get(`/cis/payments?date=${earlierFrom}`)).map((row) => row.paid_on),
      [fifth],
    );
  }
});

test('a payment keeps the rate of its day, and the summary has one line for the person, with their present UTR', async () => {
  const { admin } = await emptyFirm(api);
  const person = await hire(admin, 'unregistered');
  const first = await pay(admin, person, { gross_pence: 10_060, materials_pence: 1_070 });
  await admin.patch(`/users/${person.id}`, { cis_status: 'registered', utr: '22345 67890 K' });
  await pay(admin, person, { gross_pence: 10_060, materials_pence: 1_070, rate_pct: 20 });
  await admin.patch(`/users/${person.id}`, { cis_status: 'none', utr: '2108834503', active: false });

  assert.deepEqual(pick(await admin.get(`/cis/payments/${first.id}`), ['rate_pct', 'utr']), {
    rate_pct: 30,
    utr: null,
  });
  const { rows, due_on: dueOn } = await summary(admin);
  assert.equal(dueOn, '2026-07-19');
  assert.deepEqual(rows.map(amountsOf), [[20_120, 2_140, 2_697 + 1_798, 15_625]]);
  assert.deepEqual([rows[0].utr, rows[0].rates_pct], ['2108834503', [20, 30]]);
  // The month's totals are rounded down, not each payment.
  assert.deepEqual([rows[0].return_gross_pence, rows[0].return_materials_pence], [20_100, 2_100]);
});

test('a payment takes the rate of its date, unless the office chooses another', async () => {
  const { admin } = await emptyFirm(api);
  const person = await hire(admin, 'none');
  const earlier = [
    { until: '2026-05-01', cis_status: 'none' },
    { until: '2026-07-01', cis_status: 'unregistered' },
    { until: '2026-09-01', cis_status: 'registered' },
  ];
  await api.sql('UPDATE users SET earlier_cis = $2 WHERE id = $1', [person.id, JSON.stringify(earlier)]);
  const rates = [];
  for (const date of ['2026-04-30', '2026-06-30', '2026-07-01', '2026-09-04'])
    rates.push((await pay(admin, person, { paid_on: date })).rate_pct);
  assert.deepEqual(rates, [30, 30, 20, 20]);
  assert.equal((await pay(admin, person, { rate_pct: 0 })).deduction_pence, 0);
});

test('a save that is sent again with changes records the rate that it would have had the first time', async () => {
  const { admin } = await emptyFirm(api);
  const person = await hire(admin, 'registered');
  const saveTwice = async (path, first, second) => {
    const body = payment(person, { id: randomUUID(), reason: 'Wrong rate' });
    await admin.post(path, { ...body, ...first });
    return admin.post(`${path}?amend=true`, { ...body, ...second });
  };
  assert.equal((await saveTwice('/cis/payments', { rate_pct: 0 }, {})).rate_pct, 20);
  const old = await pay(admin, person, { rate_pct: 30 });
  assert.equal((await saveTwice(`/cis/payments/${old.id}/correct`, { use_present_rate: true }, {})).rate_pct, 30);
});

test('lines are in alphabetical order, and a UTR that arrives after the payment is shown', async () => {
  const { admin } = await emptyFirm(api);
  for (const name of ['Zak', 'Łukasz', 'ana']) {
    const person = await hire(admin, 'unregistered', { name });
    await pay(admin, person);
    await admin.patch(`/users/${person.id}`, { utr: '2234567890' });
  }
  assert.deepEqual(
    (await summary(admin)).rows.map((row) => `${row.name} ${row.utr}`),
    ['ana 2234567890', 'Łukasz 2234567890', 'Zak 2234567890'],
  );
});

test('a broken rule is refused beside its field, and nothing is recorded', async () => {
  const { admin } = await emptyFirm(api);
  const [employee, person] = [await hire(admin, 'none'), await hire(admin, 'registered')];
  for (const [field, body] of [
    ['user_id', payment(employee)],
    ['user_id', payment(employee, { rate_pct: 20 })],
    ['rate_pct', payment(person, { rate_pct: 25 })],
    ['materials_pence', payment(person, { materials_pence: 100_001 })],
    ['gross_pence', payment(person, { gross_pence: -1 })],
    ['gross_pence', payment(person, { gross_pence: 100_000.5 })],
    ['paid_on', payment(person, { paid_on: '2026-02-30' })],
  ]) {
    const { status, fields } = await admin.try.post('/cis/payments', body);
    assert.deepEqual([status, Object.keys(fields)], [422, [field]]);
  }
  assert.deepEqual(await admin.get('/cis/payments'), []);
  assert.equal((await pay(admin, person, { materials_pence: 100_000 })).deduction_pence, 0);
  assert.equal((await pay(admin, person, { materials_pence: undefined })).deduction_pence, 20_000);
});

test('a UTR must pass its check digit', async () => {
  const { admin } = await emptyFirm(api);
  for (const [utr, status] of Object.entries({ 2234567890: 200, 2108834503: 200, 1234567890: 422, 123456789: 422 })) {
    assert.equal(
      (await admin.try.post('/users', { name: 'Sub', role: 'worker', cis_status: 'registered', utr })).status,
      status,
      utr,
    );
    assert.equal((await admin.try.patch('/company', { utr })).status, status, utr);
  }
});

test('a voided payment leaves the summary, stays on record with its reason, and is voided once', async () => {
  const { admin } = await emptyFirm(api);
  const paid = await pay(admin, await hire(admin, 'registered'));
  const voiding = (reason) => admin.try.post(`/cis/payments/${paid.id}/void`, { reason });
  assert.equal((await voiding(' ')).status, 422);
  assert.deepEqual(
    (await Promise.all([voiding('Typed twice'), voiding('Typed twice')])).map((reply) => reply.status).sort(),
    [200, 422],
  );

  assert.deepEqual((await summary(admin)).rows, []);
  assert.deepEqual(
    (await admin.get('/cis/payments')).map((row) => row.void_reason),
    ['Typed twice'],
  );
  assert.deepEqual(
    (await admin.get(`/audit-events?entity_id=${paid.id}`)).map((event) => event.action),
    ['created', 'voided'],
  );
});

test('a payment sent twice at once is recorded once, and totals pass 32 bits', async () => {
  const { admin } = await emptyFirm(api);
  const person = await hire(admin, 'gross');
  const twin = { id: randomUUID(), gross_pence: 2_000_000_000 };
  await Promise.all([
    pay(admin, person, twin),
    pay(admin, person, twin),
    pay(admin, person, { ...twin, id: randomUUID() }),
  ]);
  assert.equal((await summary(admin)).totals.gross_pence, 4_000_000_000);
});

test('payments are for the office of their own company', async () => {
  const { admin, office, supervisor, worker, job } = await smallFirm(api);
  const person = await hire(admin, 'registered');
  const paid = await pay(office, person, { job_id: job.id });
  for (const who of [supervisor, worker]) {
    assert.equal((await who.try.post('/cis/payments', payment(person))).status, 403);
    for (const path of ['payments', `payments/${paid.id}`, 'summary', 'summary/export'])
      assert.equal((await who.try.get(`/cis/${path}?date=2026-06-10`)).status, 403);
  }
  const { admin: rival } = await emptyFirm(api);
  assert.equal((await rival.try.post('/cis/payments', payment(person))).status, 404);
  assert.equal(
    (await rival.try.post('/cis/payments', payment(await hire(rival, 'gross'), { job_id: job.id }))).status,
    404,
  );
  assert.equal((await rival.try.post(`/cis/payments/${paid.id}/void`, { reason: 'Not ours' })).status, 404);
  assert.deepEqual((await summary(rival)).rows, []);
});

test('the CSV has the summary’s figures, and names stay text', async () => {
  const { admin } = await emptyFirm(api);
  await pay(admin, await hire(admin, 'registered', { name: '=Łukasz Ó Sé', utr: '2234567890' }), {
    gross_pence: 100_099,
  });
  const file = (await admin.get('/cis/summary/export?date=2026-06-10')).toString();
  assert.equal(file[0], '\ufeff');
  assert.deepEqual(parse(file, { bom: true }).slice(1), [
    [
      '2026-07-05',
      "'=Łukasz Ó Sé",
      '2234567890',
      '20',
      '1000.99',
      '200.00',
      '160.20',
      '840.79',
      '1000.00',
      '200.00',
      '',
    ],
  ]);
});

test('a payment stays out of its job’s profit, and has the job archived instead of deleted', async () => {
  const { admin, addJob } = await emptyFirm(api);
  const job = await addJob('Mill Lane', null, { agreed_value_pence: 500_000 });
  const paid = await pay(admin, await hire(admin, 'registered'), { job_id: job.id });
  assert.equal((await admin.get(`/jobs/${job.id}/profitability`)).profit_pence, 500_000);
  assert.equal((await admin.delete(`/jobs/${job.id}`)).archived, true);
  assert.equal((await admin.get(`/cis/payments/${paid.id}`)).site_address, 'Mill Lane');
});
