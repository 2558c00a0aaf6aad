import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { LIMITS } from '../../rules/basics/limits.js';
import { MINUTE } from '../../rules/basics/time.js';
import { startApi } from './support/api.js';
import { eventually } from './support/eventually.js';
import { smallFirm } from './support/firm.js';
import { assertRefused } from './support/hours.js';
import { pdf, uploadOf } from './support/uploads.js';

const api = await startApi();
const { DATA_DIR } = process.env;
const { admin, office, job } = await smallFirm(api);
const van = await admin.post('/vehicles', { reg: 'AB12 CDE', make_model: 'Transit' });

const aDocument = () => uploadOf(pdf(), { type: 'document', vehicle_id: van.id });

/** An upload whose fields and first bytes have been sent. */
const beginUpload = (who) => {
  const headers = { authorization: `Bearer ${who.token}`, 'content-type': 'multipart/form-data; boundary=x' };
  const request = http.request(`${api.url}/attachments`, { method: 'POST', headers, agent: false });
  const part = (name) => `--x\r\nContent-Disposition: form-data; name=${name}\r\n\r\n`;
  for (const [name, value] of Object.entries({ id: randomUUID(), type: 'document', vehicle_id: van.id }))
    request.write(`${part(`"${name}"`)}${value}\r\n`);
  request.write(`${part('"file"; filename="mot"')}%PDF-1.7\n`);
  const reply = once(request, 'response').then(
    ([response]) => json(response),
    (error) => error,
  );
  const send = (bytes) => new Promise((resolve) => request.write(bytes, resolve));
  return { send, reply, finish: () => request.end('\r\n--x--\r\n') && reply, drop: () => request.destroy() };
};

test('unfinished uploads wait on disk, are capped for each person, and leave nothing behind', async () => {
  const before = readdirSync(DATA_DIR);
  const held = Array.from({ length: LIMITS.uploadsAtOncePerPerson }, () => beginUpload(office));
  const megabyte = Buffer.alloc(1024 ** 2);
  let mostInMemory = 0;
  for (let sent = 0; sent < 14; sent += 1) {
    await Promise.all(held.map((upload) => upload.send(megabyte)));
    mostInMemory = Math.max(mostInMemory, process.memoryUsage().arrayBuffers);
  }
  assert.ok(mostInMemory < 200 * 1024 ** 2, `${mostInMemory} bytes were held, of 350 MB sent`);
  await assertRefused(office.try.post('/attachments', aDocument()), 429, /being sent at once/);
  await admin.post('/attachments', aDocument());

  assert.equal((await held.pop().finish()).data.size_bytes, 14 * 1024 ** 2 + 9);
  for (const upload of held) upload.drop();
  const again = Array.from({ length: 5 }, () =>
    eventually(async () => (await office.try.post('/attachments', aDocument())).ok),
  );
  await Promise.all(again);
  assert.deepEqual(
    readdirSync(DATA_DIR).filter((name) => ![...before, 'files', 'backups'].includes(name)),
    [],
  );
});

test('a steady upload may take half an hour, and a stalled one is dropped', async (t) => {
  // Node's mock timers cannot be refreshed, so the five minutes are kept by hand.
  const deadlines = [];
  let now = 0;
  const realTimeout = setTimeout;
  t.mock.method(globalThis, 'setTimeout', (run, ms, ...more) => {
    if (ms !== 5 * MINUTE) return realTimeout(run, ms, ...more);
    const deadline = { run, due: now + ms, unref: () => deadline, refresh: () => (deadline.due = now + ms) };
    deadlines.push(deadline);
    return deadline;
  });

  const steady = beginUpload(office);
  await eventually(() => deadlines.length === 1);
  const stalled = beginUpload(office);
  await eventually(() => deadlines.length === 2);
  while (now < 30 * MINUTE) {
    now += 3 * MINUTE;
    await steady.send('more of the file');
    await eventually(() => deadlines[0].due > now + 3 * MINUTE);
    for (const deadline of deadlines) if (deadline.due <= now) deadline.run();
  }
  assert.equal((await stalled.reply).code, 'ECONNRESET');
  assert.equal((await steady.finish()).ok, true);
});

test('a vehicle’s file whose details are never saved goes after a day', async () => {
  const upload = () => admin.post('/attachments', aDocument());
  const [abandoned, saved, recent] = [await upload(), await upload(), await upload()];
  await admin.post(`/vehicles/${van.id}/documents`, { id: saved.id, kind: 'other', name: 'V5C' });
  await api.sql(`UPDATE attachments SET created_at = now() - interval '25 hours' WHERE id = ANY ($1)`, [
    [abandoned.id, saved.id],
  ]);
  await (await import('../src/services/scheduled/forgetUnusedFiles.js')).run();
  assert.deepEqual(
    [abandoned, saved, recent].map((file) => existsSync(path.join(DATA_DIR, 'files', file.object_key))),
    [false, true, true],
  );
  await assertRefused(admin.try.get(`/attachments/${abandoned.id}`), 404);
});

test('a quote with the most lines, each of the longest description, is taken', async () => {
  const line = { description: '€'.repeat(LIMITS.note), qty: 1, unit_pence: 100 };
  const quote = await admin.post(`/jobs/${job.id}/quotes`, { lines: Array(LIMITS.quoteLines).fill(line) });
  assert.equal(quote.total_pence, 20_000);
});
