import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { emptyFirm, smallFirm } from './support/firm.js';
import { addSecondGang, assertHas, assertRefused, MONDAY } from './support/hours.js';
import { drawing, jpeg, m4a, pdf, uploadOf } from './support/uploads.js';

const api = await startApi();
const MB = 1024 * 1024;
const FOLDER = path.join(process.env.DATA_DIR, 'files');
const filesOnDisk = async () => (await readdir(FOLDER)).length;

const firm = await smallFirm(api);
const { worker, supervisor, office, job } = firm;
const { admin: stranger } = await emptyFirm(api);

const addVan = (who) => who.post('/vehicles', { reg: 'AB12 CDE', make_model: 'Transit' });

const newLog = async () => {
  const log = await worker.post('/site-logs', {
    id: randomUUID(),
    job_id: job.id,
    date: MONDAY,
    progress: 'Handed over',
  });
  return {
    upload: (bytes, type, more, who = worker) =>
      who.try.post('/attachments', uploadOf(bytes, { type, site_log_id: log.id, ...more })),
    reread: async () => (await office.get(`/site-logs?job_id=${job.id}`)).find(({ id }) => id === log.id),
  };
};

test('photos, a signature and a voice note are stored privately and listed with their log', async () => {
  const { upload, reread } = await newLog();
  const { data: photo } = await upload(jpeg(2 * MB), 'photo');
  await upload(drawing(), 'signature', { signer_name: ' Siân O’Neill ' });
  await upload(m4a(), 'voice', { duration_s: '300' });

  const { attachments } = await reread();
  const ofType = (type) => attachments.find((attachment) => attachment.type === type);
  assertHas(ofType('photo'), { id: photo.id, content_type: 'image/jpeg', size_bytes: 2 * MB });
  assertHas(ofType('signature'), { content_type: 'image/svg+xml', signer_name: 'Siân O’Neill' });
  assertHas(ofType('voice'), { content_type: 'audio/x-m4a', duration_s: 300 });
  assert.ok(jpeg(2 * MB).equals(await readFile(path.join(FOLDER, photo.object_key))));
  assert.equal((await stat(path.join(FOLDER, photo.object_key))).mode & 0o077, 0);
});

test('a file is served as a download that a browser will not run, to those who may see the job', async () => {
  const { upload } = await newLog();
  const { data } = await upload(drawing(), 'signature', { signer_name: 'Sam' });
  const { bytes, headers } = await supervisor.try.get(`/attachments/${data.id}`);
  assert.deepEqual(bytes, drawing());
  assert.match(headers.get('content-disposition'), /^attachment; filename=signature-\w+\.svg$/);
  assert.match(headers.get('content-security-policy'), /sandbox/);
  assert.equal(headers.get('x-content-type-options'), 'nosniff');

  await assertRefused((await addSecondGang(firm)).supervisor.try.get(`/attachments/${data.id}`), 403);
  await assertRefused(stranger.try.get(`/attachments/${data.id}`), 404);
  await assertRefused(api.anonymous.try.get(`/attachments/${data.id}`), 401);
});

test('a file that is too big, empty or not what it claims is refused, and the log keeps its text', async () => {
  const { upload, reread } = await newLog();
  const before = await filesOnDisk();
  const signer = { signer_name: 'Sam' };
  for (const [status, message, ...sent] of [
    [413, /photo is larger than 2 MB/, jpeg(2 * MB + 1), 'photo'],
    [413, /voice note is larger than 10 MB/, m4a(10 * MB + 1), 'voice'],
    [413, /larger than 15 MB/, pdf(15 * MB + 1), 'document'],
    [422, /empty file/, Buffer.alloc(0), 'photo'],
    [422, /Send one file/, null, 'photo'],
    [422, /not a JPEG, PNG or WebP/, Buffer.from('<html><script>alert(1)</script>'), 'photo'],
    [422, /not a JPEG, PNG or WebP/, drawing(), 'photo'],
    [422, /not a sound recording/, pdf(), 'voice'],
    [422, /plain lines/, drawing('<script>alert(1)</script>'), 'signature', signer],
    [422, /plain lines/, drawing('<path d="M0 0" onclick="go"/>'), 'signature', signer],
    [422, /name of the person who signed/, drawing(), 'signature', { signer_name: ' ' }],
    [422, /at most 5 minutes/, m4a(), 'voice', { duration_s: '301' }],
    [422, /belongs to one vehicle/, pdf(), 'document'],
    [422, /belongs to one vehicle/, jpeg(), 'photo', { vehicle_id: randomUUID() }],
    [403, /Only the person who wrote/, jpeg(), 'photo', {}, supervisor],
    [404, /site log could not be found/, jpeg(), 'photo', {}, stranger],
  ])
    await assertRefused(upload(...sent), status, message);
  await assertRefused(
    worker.try.post('/attachments', 'cut short', { 'content-type': 'multipart/form-data; boundary=x' }),
    422,
    /could not be read/,
  );

  assertHas(await reread(), { progress: 'Handed over', attachments: [] });
  assert.equal(await filesOnDisk(), before);
});

test('a repeated upload keeps the first file, also when both arrive together', async () => {
  const { upload, reread } = await newLog();
  const before = await filesOnDisk();
  const id = randomUUID();
  const [first, twin] = await Promise.all([upload(jpeg(), 'photo', { id }), upload(jpeg(), 'photo', { id })]);
  const late = await upload(jpeg(5000), 'photo', { id });
  assert.deepEqual([twin.data.object_key, late.data.object_key], [first.data.object_key, first.data.object_key]);
  await assertRefused(upload(jpeg(), 'photo', { id }, supervisor), 422, /already in use/);
  const theirVan = await addVan(stranger);
  await assertRefused(
    stranger.try.post('/attachments', uploadOf(pdf(), { id, type: 'document', vehicle_id: theirVan.id })),
    422,
    /already in use/,
  );

  assert.deepEqual(await worker.get(`/attachments/${id}`), jpeg());
  assert.equal((await reread()).attachments.length, 1);
  assert.equal(await filesOnDisk(), before + 1);
});

test('of 23 photos sent together, a log takes 20', async () => {
  const { upload, reread } = await newLog();
  const before = await filesOnDisk();
  const replies = await Promise.all(Array.from({ length: 23 }, () => upload(jpeg(), 'photo')));
  assert.deepEqual(
    replies.filter((reply) => !reply.ok).map((reply) => reply.error),
    Array(3).fill('A site log can hold at most 20 photos.'),
  );
  assert.equal((await reread()).attachments.length, 20);
  assert.equal(await filesOnDisk(), before + 20);
});

test('vehicle documents are for the office of that company', async () => {
  const van = await addVan(office);
  const upload = (who, bytes) =>
    who.try.post('/attachments', uploadOf(bytes, { type: 'document', vehicle_id: van.id }));
  const { data } = await upload(office, pdf(15 * MB));
  assert.equal((await firm.admin.try.get(`/attachments/${data.id}`)).headers.get('content-type'), 'application/pdf');
  await assertRefused(upload(office, m4a()), 422, /not a PDF or a picture/);
  await assertRefused(upload(supervisor, pdf()), 403);
  await assertRefused(upload(stranger, pdf()), 404);
  await assertRefused(supervisor.try.get(`/attachments/${data.id}`), 403);
});
