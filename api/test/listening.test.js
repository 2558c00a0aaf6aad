// The connection on which a process hears of the others' changes, through a relay that can spoil it.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { test } from 'node:test';
import { NEEDS_POSTGRES } from './support/database.js';
import { eventually } from './support/eventually.js';
import { smallFirm } from './support/firm.js';
import { freshInstall } from './support/process.js';

const startRelay = async (t, databaseUrl) => {
  const target = new URL(databaseUrl);
  const relay = { listeners: [], toSpoil: 0 };
  const server = net.createServer((client) => {
    const database = net.connect(target.port, target.hostname);
    const connection = { silent: false };
    client.on('data', (bytes) => {
      if (connection.silent) return;
      if (bytes.includes('LISTEN') && !relay.listeners.includes(connection)) {
        relay.listeners.push(connection);
        if (relay.toSpoil-- > 0) bytes.write('LISTEX', bytes.indexOf('LISTEN'));
      }
      database.write(bytes);
    });
    database.on('data', (bytes) => connection.silent || client.write(bytes));
    for (const [one, other] of [
      [client, database],
      [database, client],
    ])
      one.on('error', () => {}).on('close', () => other.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  return Object.assign(relay, { url: Object.assign(new URL(target), { port: server.address().port }).href });
};

test('one that goes silent is replaced, also when the next LISTEN fails', NEEDS_POSTGRES, async (t) => {
  const install = await freshInstall(t);
  const relay = await startRelay(t, install.env.DATABASE_URL);
  const firm = await smallFirm(await install.start({ DATABASE_URL: relay.url }));
  const { cursor: before } = await firm.office.get('/changes');

  relay.toSpoil = 1;
  relay.listeners[0].silent = true;
  await eventually(async () => (await firm.office.get(`/changes?cursor=${before}`)).everything);
  await eventually(() => relay.listeners.length === 3);

  const { cursor } = await firm.office.get('/changes');
  await firm.addJob('Quay Street');
  assert.ok(await eventually(async () => (await firm.office.get(`/changes?cursor=${cursor}`)).topics.includes('jobs')));
});
