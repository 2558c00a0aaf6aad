import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { emptyFirm } from './support/firm.js';
import { assertHas, assertRefused } from './support/hours.js';

const { admin, addJob } = await emptyFirm(await startApi());

const line = (qty, unitPence) => ({ description: 'Independent scaffold', qty, unit_pence: unitPence });
const draft = (job, ...lines) => admin.post(`/jobs/${job.id}/quotes`, { lines });
const mark = (quote, status) => admin.post(`/quotes/${quote.id}/status`, { status });
const tryMark = (quote, status, more) => admin.try.post(`/quotes/${quote.id}/status`, { status, ...more });
const reread = (job) => admin.get(`/jobs/${job.id}`);

test('a total is the sum of its lines, each rounded to a penny', async () => {
  const job = await addJob('Mill Lane');
  assert.equal((await draft(job, line(2.5, 333), line(2.5, 333), line(2.5, 333))).total_pence, 2499);
  assert.equal((await draft(job, line(1.13, 1250))).total_pence, 1413);
  assert.equal((await draft(job, line(1.005, 100), line(3, 0))).total_pence, 101);
  const quotes = await admin.get(`/jobs/${job.id}/quotes`);
  assert.deepEqual(
    quotes.map((quote) => [quote.version, quote.lines.map((row) => row.qty)]),
    [
      [3, [1.005, 3]],
      [2, [1.13]],
      [1, [2.5, 2.5, 2.5]],
    ],
  );
});

test('bad lines are refused by name', async () => {
  const job = await addJob('Mill Lane');
  const cases = [
    [[], /at least one line/],
    [[line(0, 100)], /lines.0.qty.*more than 0/],
    [[line(1, 100), line(1, -1)], /lines.1.unit_pence.*negative/],
    [[line(1, 1.5)], /whole number/],
    [[line(0.00001, 100)], /four decimal places/],
    [[line(1e300, 100)], /at most/],
    [[line('2', 100)], /must be a number/],
    [[line(2, 2_000_000_000)], /cannot total more than £20,000,000/],
    [Array(201).fill(line(1, 1)), /at most 200 lines/],
  ];
  for (const [lines, message] of cases)
    await assertRefused(admin.try.post(`/jobs/${job.id}/quotes`, { lines }), 422, message);
});

test('sending moves a lead to quoted, and accepting wins it at the quote’s total', async () => {
  const job = await addJob('Mill Lane');
  const quote = await draft(job, line(2, 15_000), line(1, 30_000));
  const sent = await mark(quote, 'sent');
  assert.match(sent.sent_at, /^20.*Z$/);
  assertHas(await reread(job), { stage: 'quoted', agreed_value_pence: null });
  assertHas(await mark(quote, 'accepted'), { status: 'accepted', sent_at: sent.sent_at });
  assertHas(await reread(job), { stage: 'won', agreed_value_pence: 60_000 });
});

test('accepting keeps a later stage and an agreed value, even of nothing', async () => {
  const job = await addJob('Mill Lane', null, { agreed_value_pence: 0 });
  for (const stage of ['quoted', 'won', 'in_progress']) await admin.post(`/jobs/${job.id}/stage`, { stage });
  await mark(await draft(job, line(1, 500)), 'accepted');
  assertHas(await reread(job), { stage: 'in_progress', agreed_value_pence: 0 });
});

test('a lost job is reopened before its quote is accepted, and a rejected quote stays rejected', async () => {
  const job = await addJob('Mill Lane');
  const quote = await draft(job, line(1, 500));
  await admin.post(`/jobs/${job.id}/stage`, { stage: 'lost' });
  await assertRefused(tryMark(quote, 'accepted'), 422, /Reopen/);
  await mark(quote, 'rejected');
  await admin.post(`/jobs/${job.id}/stage`, { stage: 'lead' });
  await assertRefused(tryMark(quote, 'accepted'), 422, /is rejected/);
});

test('only a draft can be changed, and a total that changed unseen is not accepted', async () => {
  const quote = await draft(await addJob('Mill Lane'), line(1, 500), line(1, 600));
  const changed = await admin.put(`/quotes/${quote.id}`, { lines: [line(3, 500)] });
  assert.deepEqual([changed.version, changed.total_pence, changed.lines.length], [1, 1500, 1]);
  await assertRefused(tryMark(quote, 'accepted', { total_pence: 1100 }), 409);
  await mark(quote, 'sent');
  await assertRefused(admin.try.put(`/quotes/${quote.id}`, { lines: [line(1, 1)] }), 422, /Revise/);
});

test('of quotes accepted at the same moment one stands, and its total is the agreed value', async () => {
  const job = await addJob('Mill Lane');
  const quotes = await Promise.all([1, 2, 3, 4, 5].map((qty) => draft(job, line(qty, 10_000))));
  assert.deepEqual(quotes.map((quote) => quote.version).sort(), [1, 2, 3, 4, 5]);
  const replies = await Promise.all(quotes.map((quote) => tryMark(quote, 'accepted')));
  const [winner, ...others] = replies.sort((a, b) => a.status - b.status);
  for (const other of others) await assertRefused(other, 422, /already has an accepted quote/);
  assert.equal((await reread(job)).agreed_value_pence, winner.data.total_pence);

  await mark(winner.data, 'rejected');
  assert.equal(
    (
      await mark(
        quotes.find((quote) => quote.id !== winner.data.id),
        'accepted',
      )
    ).status,
    'accepted',
  );
});

test('a quote that is sent twice at once is made once', async () => {
  const job = await addJob('Mill Lane');
  const body = { id: randomUUID(), lines: [line(1, 500)] };
  await Promise.all([1, 2].map(() => admin.post(`/jobs/${job.id}/quotes`, body)));
  assert.equal((await admin.get(`/jobs/${job.id}/quotes`)).length, 1);
});

test('accepting a revised quote replaces the agreed value only when asked', async () => {
  const job = await addJob('Mill Lane', null, { agreed_value_pence: 60_000 });
  const kept = await mark(await draft(job, line(1, 70_000)), 'accepted');
  assertHas(await reread(job), { agreed_value_pence: 60_000 });
  await mark(kept, 'rejected');
  await tryMark(await draft(job, line(1, 80_000)), 'accepted', { replace_value: true });
  assertHas(await reread(job), { agreed_value_pence: 80_000 });
});

test('of two changes to the lines that were on screen, the later is refused', async () => {
  const job = await addJob('Mill Lane');
  const quote = await draft(job, line(1, 500), line(1, 600));
  const seen = quote.lines.map((row) => row.id);
  const change = (qty) => admin.try.put(`/quotes/${quote.id}`, { lines: [line(qty, 500)], seen_line_ids: seen });
  const [first, later] = (await Promise.all([2, 3].map(change))).sort((a, b) => a.status - b.status);
  await assertRefused(later, 409, /just changed this quote’s lines/);
  assert.deepEqual(await admin.get(`/jobs/${job.id}/quotes`), [first.data]);
});

test('an archived job is restored before its quote is sent or accepted', async () => {
  const job = await addJob('Mill Lane');
  const quote = await draft(job, line(1, 500));
  for (const stage of ['quoted', 'won']) await admin.post(`/jobs/${job.id}/stage`, { stage });
  await admin.delete(`/jobs/${job.id}`);
  for (const status of ['sent', 'accepted']) await assertRefused(tryMark(quote, status), 422, /Restore it first/);
  await admin.post(`/jobs/${job.id}/restore`);
  assertHas(await mark(quote, 'accepted'), { status: 'accepted' });
});
