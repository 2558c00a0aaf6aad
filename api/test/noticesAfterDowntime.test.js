import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { clientFor } from './support/client.js';
import { emptyStorage, POSTGRES_URL } from './support/database.js';
import { emptyFirm } from './support/firm.js';
import { addVan, inDays } from './support/fleet.js';
import { clockOutBy, spawnServer } from './support/process.js';

// The embedded database serves one process at a time.
const PROCESSES = POSTGRES_URL ? 3 : 1;

test('a notice that fell due while the server was down goes once, however many processes then start', async (t) => {
  const storage = await emptyStorage();
  let servers = [await spawnServer(storage.env)];
  const stopAll = () => Promise.all(servers.map((server) => server.stop()));
  t.after(() => stopAll().then(storage.remove));

  const { admin } = await emptyFirm(servers[0]);
  await addVan(admin, { mot_expiry: inDays(33) });
  assert.deepEqual(await admin.get('/notices'), []);

  const restart = async (env) => {
    await stopAll();
    servers = await Promise.all(Array.from({ length: PROCESSES }, () => spawnServer({ ...storage.env, ...env })));
    return clientFor(servers[0].url, admin.token);
  };
  // A server finishes its scheduled work before it stops, so what is read after the next start is complete.
  const noticesAfterRunning = async (daysAhead) => {
    await restart(clockOutBy(daysAhead));
    const client = await restart(clockOutBy(daysAhead));
    return { client, notices: await client.get('/notices') };
  };

  const first = await noticesAfterRunning(6);
  assert.deepEqual(
    first.notices.map((notice) => [notice.name, notice.days_before, notice.delivered_to]),
    [['MOT', 30, null]],
  );
  const device = randomUUID();
  await first.client.post('/notices/delivered', { ids: [first.notices[0].id], device });
  assert.deepEqual((await noticesAfterRunning(7)).notices, [{ ...first.notices[0], delivered_to: device }]);
});
