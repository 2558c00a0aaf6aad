import assert from 'node:assert/strict';
import { existsSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { clientFor } from './support/client.js';
import { startClockingLoad } from './support/clockingLoad.js';
import { EMBEDDED_ONLY, POSTGRES_URL } from './support/database.js';
import { eventually } from './support/eventually.js';
import { ownPostgres } from './support/ownPostgres.js';
import { freshInstall } from './support/process.js';

const DISK_FULL = 'The server’s disk is full. Try again when space has been freed.';
const UNREACHABLE = 'The database cannot be reached. Try again shortly.';
const FAULTY_DISK = fileURLToPath(new URL('./support/faultyDisk.cjs', import.meta.url));

test('the embedded database on a failing disk', EMBEDDED_ONLY, async (t) => {
  const install = await freshInstall(t);
  const fault = install.pathOf('fault');
  const server = await install.start({
    NODE_OPTIONS: `${process.env.NODE_OPTIONS} --require ${JSON.stringify(FAULTY_DISK)}`,
    DISK_FAULT: fault,
  });
  const load = await startClockingLoad(t, server, () => server.url);

  for (const [kind, message] of [
    ['full', DISK_FULL],
    ['unsyncable', UNREACHABLE],
  ])
    await t.test(`${kind}: writes get a clear 503, and are taken again once it mends`, async () => {
      await load.writes(10);
      writeFileSync(fault, kind);
      await load.until(() => load.outages.has(message));
      const refused = await load.admin.try.post('/jobs', { client_name: 'Harbour Homes', site_address: 'Quay Street' });
      assert.deepEqual([refused.status, refused.error], [503, message]);
      // Emptied rather than removed, as the server may be reading it.
      writeFileSync(fault, '');
      await load.writes(10);
    });

  await t.test('nothing acknowledged is lost', load.finishAndCheck);
  assert.equal(await server.stop(), 0);
});

const skip = !(POSTGRES_URL && existsSync('/usr/lib/postgresql')) && 'needs TEST_DATABASE_URL and Debian’s PostgreSQL';

test(
  'a restarted PostgreSQL gives a clear 503, then writes and live updates carry on with nothing lost',
  { skip },
  async (t) => {
    const install = await freshInstall(t, { embedded: true });
    const postgres = await ownPostgres(t);
    const server = await install.start({ DATABASE_URL: postgres.url });
    const load = await startClockingLoad(t, server, () => server.url);

    for (const mode of ['fast', 'immediate']) {
      await load.writes(30);
      const { cursor } = await load.admin.get('/changes');
      await postgres.stop(mode);
      const health = await clientFor(server.url).try.get('/healthz');
      assert.deepEqual([health.status, health.error], [503, UNREACHABLE]);
      await postgres.start();
      await load.writes(30);
      // Changes may have been missed, so apps are told to refetch everything.
      await eventually(async () => (await load.admin.get(`/changes?cursor=${cursor}`)).everything);
    }
    const { cursor } = await load.admin.get('/changes');
    await eventually(async () => (await load.admin.get(`/changes?cursor=${cursor}`)).topics.includes('entries'));
    await load.finishAndCheck();
    assert.deepEqual([...load.outages], [UNREACHABLE]);
    assert.equal(await server.stop(), 0);
  },
);
