import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { POSTGRES_URL } from './support/database.js';
import { eventually } from './support/eventually.js';
import { smallFirm } from './support/firm.js';
import { approvedDay, assertHas, assertRefused, MONDAY, reread, workDay } from './support/hours.js';
import { callersAt, clockOutBy, freshInstall, runCommand, spawnCommand } from './support/process.js';
import { jpeg, uploadOf } from './support/uploads.js';

const SMALL_DISK = fileURLToPath(new URL('./support/smallDisk.cjs', import.meta.url));
const PROCESSES = POSTGRES_URL ? 3 : 1;

test('daily backups', async (t) => {
  const install = await freshInstall(t);
  const backups = () => readdirSync(install.pathOf('backups')).sort();
  const numbers = () => backups().map((name) => /^daily-[\da-f]{8}-0*(\d+)-.*backup$/.exec(name)?.[1] ?? name);
  // A server finishes a short backup before it stops.
  const startAndStop = async (settings) => {
    const servers = await Promise.all(Array.from({ length: PROCESSES }, () => install.start(settings)));
    await Promise.all(servers.map((server) => server.stop()));
  };

  const first = await install.start();
  const firm = await smallFirm(first);
  const entry = await approvedDay(firm, MONDAY);
  const log = await firm.worker.post('/site-logs', {
    id: randomUUID(),
    job_id: firm.job.id,
    date: MONDAY,
    progress: 'Up',
  });
  const aPhoto = () => uploadOf(jpeg(), { type: 'photo', site_log_id: log.id });
  const photo = await firm.worker.post('/attachments', aPhoto());
  await first.stop();

  await t.test('one is made at start, however many processes start, for its owner only', async () => {
    await startAndStop();
    assert.deepEqual(numbers(), ['1']);
    for (const made of [install.pathOf('backups'), install.pathOf('backups', backups()[0])])
      assert.equal(statSync(made).mode & 0o077, 0);
  });

  await t.test('it restores, with its files', async (each) => {
    const target = await freshInstall(each);
    assert.equal((await target.restore(install.pathOf('backups', backups()[0]))).status, 0);
    const [admin] = callersAt(await target.start(), firm.admin);
    assertHas(await reread(admin, entry), { status: 'approved', cost_pence: 16_000 });
    assert.deepEqual(await admin.get(`/attachments/${photo.id}`), jpeg());
  });

  await t.test('no other is made that day, and the office sees when it was', async () => {
    const server = await install.start();
    const status = await callersAt(server, firm.admin)[0].get('/server');
    await server.stop();
    assert.deepEqual([numbers(), status.backup_failure], [['1'], null]);
    assert.ok(Date.parse(status.backed_up_at) > Date.parse(entry.received_at));
  });

  await t.test('on a disk that is nearly full, backups and uploads stop, and taps do not', async () => {
    const { NODE_OPTIONS } = process.env;
    const smallDisk = { NODE_OPTIONS: `${NODE_OPTIONS} --require ${JSON.stringify(SMALL_DISK)}`, DISK_FREE_MB: 1000 };
    const server = await install.start({ ...clockOutBy(2), ...smallDisk });
    const [admin, worker] = callersAt(server, firm.admin, firm.worker);
    assert.equal(await eventually(async () => (await admin.get('/server')).backup_failure), 'no_room');
    await assertRefused(worker.try.post('/attachments', aPhoto()), 503, /too full to take files/);
    await workDay(worker, firm.job, '2025-02-04');
    await server.stop();
    assert.deepEqual(numbers(), ['1']);
  });

  await t.test('the newest seven are kept, with whatever else is in the folder', async () => {
    const [own] = /^daily-\w+/.exec(backups()[0]);
    const older = [2, 3, 4, 5, 6, 7].map((number) => `${own}-0000${number}-2099-01-01.backup`);
    const others = ['daily-otherone-00001-2020-01-01.backup', 'daily-otherone-00002.part', 'mine.backup'];
    for (const name of [...older, `${own}-00008-2027-01-01.backup.1a2b3c4d.part`, ...others])
      writeFileSync(install.pathOf('backups', name), '');
    await startAndStop(clockOutBy(3));
    assert.deepEqual(numbers(), ['2', '3', '4', '5', '6', '7', '8', ...others]);
  });

  await t.test('BACKUP_DIR puts them elsewhere', async () => {
    await startAndStop({ ...clockOutBy(5), BACKUP_DIR: install.pathOf('elsewhere') });
    assert.equal(readdirSync(install.pathOf('elsewhere')).length, 1);
  });

  await t.test('the command refuses a DATA_DIR without the uploads', { skip: !POSTGRES_URL }, async () => {
    const file = install.pathOf('partial.backup');
    const { output } = await runCommand({ ...install.env, DATA_DIR: install.pathOf('wrong') }, ['backup', file]);
    assert.match(output, /uploads are not in/);
    assert.equal(existsSync(file), false);
  });

  await t.test('a process that lacks them takes taps, and no upload or backup', { skip: !POSTGRES_URL }, async () => {
    const server = await install.start({ ...clockOutBy(7), DATA_DIR: install.pathOf('wrong') });
    const [admin, worker] = callersAt(server, firm.admin, firm.worker);
    assert.equal(await eventually(async () => (await admin.get('/server')).backup_failure), 'fault');
    await assertRefused(worker.try.post('/attachments', aPhoto()), 503, /cannot reach its files/);
    await workDay(worker, firm.job, '2025-02-05');

    const [, mark] = await server.printed(/make an empty file there named (\S+)\./);
    mkdirSync(install.pathOf('wrong', 'files'), { recursive: true });
    writeFileSync(install.pathOf('wrong', 'files', mark), '');
    await worker.post('/attachments', aPhoto());
    await server.stop();
  });

  await t.test('Ctrl-C leaves no half-written file', async () => {
    const content = randomBytes(10_000_000);
    for (let copy = 0; copy < 10; copy += 1) writeFileSync(install.pathOf('files', `big-${copy}`), content);
    mkdirSync(install.pathOf('by hand'));
    const command = spawnCommand(install.env, { args: ['backup', install.pathOf('by hand', 'new.backup')] });
    await eventually(() => command.output().includes('Backing up'));
    assert.equal(await command.stop('SIGINT'), 130);
    assert.deepEqual(readdirSync(install.pathOf('by hand')), []);
  });
});

test('a database with no firm in it is not backed up, so it never pushes out real backups', async (t) => {
  const install = await freshInstall(t);
  await (await install.start()).stop();
  assert.equal(existsSync(install.pathOf('backups')), false);
});
