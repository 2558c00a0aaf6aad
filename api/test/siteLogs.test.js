import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { clockIn, emptyFirm, smallFirm } from './support/firm.js';
import { inDays } from './support/fleet.js';
import { addSecondGang, assertHas, assertRefused, MONDAY, TUESDAY, WEDNESDAY } from './support/hours.js';
import { jpeg, uploadOf } from './support/uploads.js';

const api = await startApi();

const logFor = (job, more) => ({
  id: randomUUID(),
  job_id: job.id,
  date: MONDAY,
  progress: 'Second lift boarded out',
  ...more,
});

test('the timeline is newest day first, names each author, and pages', async () => {
  const { worker, supervisor, office, job } = await smallFirm(api);
  await worker.post('/site-logs', logFor(job, { date: TUESDAY }));
  await supervisor.post('/site-logs', logFor(job, { date: WEDNESDAY }));
  await office.post('/site-logs', logFor(job, { date: MONDAY }));

  const first = await worker.try.get(`/site-logs?job_id=${job.id}&limit=2`);
  const rest = await worker.get(`/site-logs?job_id=${job.id}&cursor=${first.next_cursor}`);
  assert.deepEqual(
    [...first.data, ...rest].map((log) => `${log.date} ${log.author_name}`),
    [`${WEDNESDAY} Sue Lead`, `${TUESDAY} Will Work`, `${MONDAY} Olive Office`],
  );
});

test('a log sent twice at once is stored once, and nobody else can reuse its id', async () => {
  const { worker, supervisor, job } = await smallFirm(api);
  const log = logFor(job, { progress: '<b>Ties</b> & “braces” 🪜\nchecked' });
  await Promise.all([worker.post('/site-logs', log), worker.post('/site-logs', log)]);
  await assertRefused(supervisor.try.post('/site-logs', { ...log, progress: 'Mine now' }), 422, /already in use/);

  const logs = await supervisor.get(`/site-logs?job_id=${job.id}`);
  assert.equal(logs.length, 1);
  assertHas(logs[0], { ...log, author_id: worker.id, attachments: [] });
});

test('logs are read and written only by those who may see the job', async () => {
  const firm = await smallFirm(api);
  const { worker: outsider } = await addSecondGang(firm);
  const { admin: stranger } = await emptyFirm(api);
  for (const [who, status] of [
    [outsider, 403],
    [stranger, 404],
    [api.anonymous, 401],
  ]) {
    await assertRefused(who.try.post('/site-logs', logFor(firm.job)), status);
    await assertRefused(who.try.get(`/site-logs?job_id=${firm.job.id}`), status);
  }
});

test('a log of files alone says how many are still to come', async () => {
  const { worker, office, job } = await smallFirm(api);
  const log = await worker.post('/site-logs', logFor(job, { progress: null, file_count: 2 }));
  await worker.post('/attachments', uploadOf(jpeg(), { type: 'photo', site_log_id: log.id }));
  assertHas((await office.get(`/site-logs?job_id=${job.id}`))[0], { progress: '', files_to_come: 1 });
});

test('a log is never dated in the future', async () => {
  const { worker, job } = await smallFirm(api);
  await worker.post('/site-logs', logFor(job, { date: inDays(0) }));
  await assertRefused(worker.try.post('/site-logs', logFor(job, { date: inDays(1) })), 422, /has not come yet/);
});

test('a worker whom the office clocked in on another gang’s job can write its log', async () => {
  const { worker, office, addJob } = await smallFirm(api);
  const job = await addJob('Quay Street');
  await assertRefused(worker.try.post('/site-logs', logFor(job)), 403);
  await clockIn(office, job, new Date().toISOString(), { user_id: worker.id, reason: 'Call-out' });
  assertHas(await worker.post('/site-logs', logFor(job)), { job_id: job.id });
});

test('with no files, progress text is needed, up to 10,000 characters', async () => {
  const { worker, job } = await smallFirm(api);
  await assertRefused(worker.try.post('/site-logs', logFor(job, { progress: '  ' })), 422, /progress. Fill this in/);
  await assertRefused(
    worker.try.post('/site-logs', logFor(job, { progress: 'x'.repeat(10_001) })),
    422,
    /at most 10000 characters/,
  );
  assert.equal(
    (await worker.post('/site-logs', logFor(job, { progress: 'x'.repeat(10_000) }))).progress.length,
    10_000,
  );
});
