import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { PASSKEY_SETTINGS } from './support/routes/account.js';
import { pathsIn, replaced, requestFor, ROUTE_TABLE, send, tableFirm, valueAt } from './support/routes/index.js';
import { OFFICE } from './support/routes/who.js';

const server = await startApi(PASSKEY_SETTINGS);
const { routes } = await import('../src/app.js');
const [firm, rival] = [await tableFirm(server), await tableFirm(server)];

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

const tables = await server.sql(
  `SELECT table_name FROM information_schema.columns WHERE column_name = 'company_id' AND table_name <> 'sessions'`,
);
const ofEveryRow = (name, value) => {
  const rows = tables.map(({ table_name: table }) => `SELECT ${value} AS t FROM ${table} t WHERE company_id = $1`);
  const text = `SELECT string_agg(t, ' ') AS text FROM (${rows.join(' UNION ALL ')}) every`;
  return async () => (await server.sql({ name, text }, [firm.company.id]))[0].text;
};
const storedByFirm = ofEveryRow('stored', 't::text');
// A row has a new `xmin` whenever it is written, and that is far quicker to read than its values.
const writers = ofEveryRow('writers', 'xmin::text');
const writesOfFirm = async () => (await writers()).split(' ').sort().join();

const textOf = (reply) => String(reply.bytes ?? JSON.stringify(reply));

const assertNoMoneyOrTax = (reply, name) => {
  if (reply.bytes) assert.doesNotMatch(textOf(reply), /\b(20|150|160)\.00\b|CIS/, `${name} was sent pay in a file`);
  for (const path of pathsIn(reply.data)) {
    const [field, value] = [path.at(-1), valueAt(reply.data, path)];
    if (/pence|margin|utr|cis_status/.test(field))
      assert.ok(!value || value === 'none', `${name} was sent ${path.join('.')}`);
  }
};

const checkRefused = async (signature, allowed) => {
  const request = await requestFor(signature, firm);
  const before = await writesOfFirm();
  for (const [name, caller] of Object.entries(firm.callers).filter(([each]) => !allowed.includes(each)))
    assert.equal((await send(caller, signature, request)).status, name === 'signed out' ? 401 : 403, name);
  assert.ok((await writesOfFirm()) === before, 'A refused call changed something');
};

const checkAllowed = async (signature, allowed) => {
  for (const name of allowed) {
    const request = await requestFor(signature, firm, firm.callers[name]);
    const reply = await send(request.sender ?? firm.callers[name], signature, request);
    assert.equal(reply.status, 200, `${name}: ${reply.error}`);
    // Signing in answers as the owner of the proof, whoever sends it.
    if (!OFFICE.includes(name) && signature !== 'POST /auth/verify') assertNoMoneyOrTax(reply, name);
    if (name.startsWith('other'))
      assert.doesNotMatch(textOf(reply), /Mill Lane/, `${name} was sent another gang’s site`);
  }
};

/** The rival's admin sends a good request of their own, with each id in turn replaced by one of the firm's, and then as it is. */
const checkAnotherCompany = async (signature) => {
  const [theirs, ours] = [await requestFor(signature, rival), await requestFor(signature, firm)];
  if (ours.body?.id) await send(firm.admin, signature, ours);
  const [before, writes] = [await storedByFirm(), await writesOfFirm()];
  const isStoredId = (value) =>
    typeof value === 'string' && value.length === 36 && value.match(UUID) && before.includes(value);
  const idPaths = pathsIn({ ...ours, sender: null, file: null }).filter(
    (path) => path.join() === 'id' || isStoredId(valueAt(ours, path)),
  );
  const assertNothingOfOurs = (reply, sent) => {
    for (const id of textOf(reply).match(UUID) ?? [])
      assert.ok(id === sent || !before.includes(id), 'Another company was sent one of our ids');
  };

  for (const path of idPaths) {
    const reply = await send(rival.admin, signature, replaced(theirs, path, valueAt(ours, path)));
    const foundNothing =
      path[0] !== 'id' && reply.status === 200 && (reply.data?.approved ?? reply.data ?? []).length === 0;
    const idTaken = path.join('.') === 'body.id' && reply.status === 422;
    assert.ok(reply.status === 404 || foundNothing || idTaken, `${path.join('.')}: ${textOf(reply)}`);
    assertNothingOfOurs(reply, valueAt(ours, path));
  }
  // Filters narrow each other, so only our whole query is sure to match our rows.
  if (ours.query) assertNothingOfOurs(await send(rival.admin, signature, ours));
  const reply = await send(theirs.sender ?? rival.admin, signature, theirs);
  assert.equal(reply.status, 200, reply.error);
  assertNothingOfOurs(reply);
  assert.ok((await writesOfFirm()) === writes, 'Another company changed something');
};

test('the table has every route', () =>
  assert.deepEqual(Object.keys(ROUTE_TABLE).sort(), routes.map((route) => route.signature).sort()));

for (const { signature, query, body } of routes.filter((route) => route.signature in ROUTE_TABLE)) {
  test(signature, async () => {
    const sample = await requestFor(signature, firm);
    for (const [schema, given] of [
      [query, sample.query],
      [body, sample.body],
    ])
      for (const field of Object.keys(schema?.shape ?? {}).filter((name) => /^(?!seen_).*_ids?$/.test(name)))
        assert.ok(field in given, `The table leaves out ${field}`);

    const [allowed] = ROUTE_TABLE[signature];
    await checkRefused(signature, allowed);
    await checkAllowed(signature, allowed);
    await checkAnotherCompany(signature);
  });
}

test('a vehicle’s files, and the history of anything but an entry, are for the office of that company', async () => {
  const { id: vanId, body: file } = await requestFor('POST /vehicles/:id/documents', firm);
  const upload = await requestFor('POST /attachments', firm);
  const forVan = { ...upload, body: { id: upload.body.id, type: 'document', vehicle_id: vanId } };
  for (const [caller, status] of [
    [firm.callers.supervisor, 403],
    [firm.callers.worker, 403],
    [rival.admin, 404],
  ]) {
    assert.equal((await send(caller, 'POST /attachments', forVan)).status, status);
    assert.equal((await caller.try.get(`/attachments/${file.id}`)).status, status);
    for (const { id } of [firm.job, firm.colleague, firm.company])
      assert.equal((await caller.try.get(`/audit-events?entity_id=${id}`)).status, status);
  }
});
