// A large import is stored in batches, once it has been recorded whole.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clientFor } from './support/client.js';
import { eventually } from './support/eventually.js';
import { emptyFirm } from './support/firm.js';
import { freshInstall } from './support/process.js';
import { csvOf, formOf } from './support/sheets.js';

const ROWS = 4000;
const FILE = csvOf([
  ['Name', 'Works No'],
  ...Array.from({ length: ROWS }, (_, place) => [`Hand ${place + 1}`, place + 1]),
]);

const headcount = async (admin, cursor = '') => {
  const { data, next_cursor: next } = await admin.try.get(`/users?cursor=${cursor}`);
  return data.length + (next ? await headcount(admin, next) : 0);
};

const isStored = async (admin, row) => (await admin.get(`/users?search=Hand+${row}&limit=1`)).length > 0;

test('an import that is killed part-way is finished by the next start', async (t) => {
  const install = await freshInstall(t);
  const server = await install.start();
  const { admin } = await emptyFirm(server);
  const cutOff = assert.rejects(admin.post('/imports/people', formOf(FILE)), /fetch failed/);
  await eventually(() => isStored(admin, 1));
  await server.stop('SIGKILL');
  await cutOff;

  const again = clientFor((await install.start()).url, admin.token);
  await eventually(() => isStored(again, ROWS));
  assert.equal(await headcount(again), ROWS + 1);
});
