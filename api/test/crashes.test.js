import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { startClockingLoad } from './support/clockingLoad.js';
import { EMBEDDED_ONLY } from './support/database.js';
import { eventually } from './support/eventually.js';
import { smallFirm } from './support/firm.js';
import { freshInstall, spawnCommand } from './support/process.js';

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 3);

test(`${ROUNDS} rounds of kill -9 under clocking load lose no acknowledged write and no audit event`, async (t) => {
  const install = await freshInstall(t);
  let server = await install.start();
  const load = await startClockingLoad(t, server, () => server.url);
  for (let round = 0; round < ROUNDS; round += 1) {
    await load.writes(10 + ((round * 17) % 40));
    await server.stop('SIGKILL');
    server = await install.start();
  }
  await load.finishAndCheck();
});

test('a first start that is killed part-way leaves nothing in the way of the next', EMBEDDED_ONLY, async (t) => {
  const install = await freshInstall(t);
  const first = spawnCommand(install.env);
  await eventually(() => existsSync(install.pathOf('database.new', 'base'))).finally(() => first.stop('SIGKILL'));
  assert.equal(existsSync(install.pathOf('database')), false);

  const { worker } = await smallFirm(await install.startAsItIs());
  assert.equal((await worker.get('/me')).name, 'Will Work');
  assert.equal(existsSync(install.pathOf('database.new')), false);
});
