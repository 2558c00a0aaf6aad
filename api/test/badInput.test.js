// Takes a good request for each route and spoils one part of it. The answer may be yes or no, but never a server fault or silence.
// For a longer search: SEED=2 TRIES_PER_FIELD=40 node --test api/test/badInput.test.js
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { emptyStorage } from './support/database.js';
import { spawnServer } from './support/process.js';
import { PASSKEY_SETTINGS } from './support/routes/account.js';
import { pathsIn, replaced, requestFor, SECTIONS, send, tableFirm } from './support/routes/index.js';

const SEED = Number(process.env.SEED ?? 9);
const TRIES_PER_FIELD = Number(process.env.TRIES_PER_FIELD ?? 4);
const NO_HANG = { timeout: 30_000 * TRIES_PER_FIELD };

const storage = await emptyStorage();
const server = await spawnServer({ ...storage.env, ...PASSKEY_SETTINGS });
after(() => server.stop().then(storage.remove));

const nested = (depth) => Array.from({ length: depth }).reduce((inner) => [inner], []);
const asCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

const oddText = fc.constantFrom(
  '',
  ' ',
  'a\0b',
  '\ud800',
  'x\udc00@example.com',
  "'; --",
  '$1 $$ :name ?',
  '%_\\',
  '__proto__',
  'constructor',
  '😀'.repeat(99),
);
const oddDate = fc.constantFrom(
  '2027-02-30',
  '0000-00-00',
  '2000-01-01',
  '2099-12-31',
  '9999-12-31',
  '2099-12-31T23:59:59Z',
  '2000-01-01T00:00Z',
  '0000-01-01T00:00+23:59',
  '2026-03-29T25:61:00Z',
);
const oddNumber = fc.constantFrom(-1, 0, 0.5, 1e-320, 999_999, 2_000_000_000, 2 ** 31, 2 ** 53, 1e308, -1e308);
const oddShape = fc.constantFrom(
  undefined,
  null,
  true,
  [],
  {},
  [null],
  { toString: 1, length: -1 },
  nested(1500),
  Array(3000).fill(0),
);
const tooLong = fc.constantFrom(201, 2001, 10_001, 300_000).map((length) => '9'.repeat(length));
const anOddValue = fc.noBias(
  fc.oneof(
    oddText,
    oddText,
    oddDate,
    oddNumber,
    oddNumber,
    oddShape,
    tooLong,
    fc.uuid(),
    fc.string({ unit: 'binary' }),
  ),
);
const anOddCursor = fc
  .array(fc.oneof(oddText, oddDate, fc.uuid(), oddNumber.map(String)), { minLength: 1, maxLength: 3 })
  .map(asCursor);

// Outside a JSON body everything travels as text. Node's HTTP server itself refuses an address of over 16 kB.
const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value))?.slice(0, 1000).toWellFormed();

const spoil = (request, path, value) => {
  if (path[0] === 'id') return { ...request, id: encodeURIComponent(asText(value) || 'x') };
  if (path[0] === 'file') return { ...request, file: Buffer.from(asText(value) ?? '') };
  return replaced(request, path, path[0] === 'query' || request.file ? asText(value) : value);
};

const assertAnswered = ({ status, ok, error }, about) => {
  assert.ok(
    [200, 403, 404, 409, 413, 422].includes(status),
    `${about}: ${status} ${error}\n${server.output().slice(-1500)}`,
  );
  if (status !== 200) assert.ok(ok === false && /\w/.test(error), about);
};

const RAW_BODIES = [
  '{"id":',
  '[]',
  'null',
  '\0',
  '{"__proto__":{"role":"admin"}}',
  `${'['.repeat(100_000)}${']'.repeat(100_000)}`,
  ' '.repeat(300_000),
];

const sendRaw = async (client, signature, { id }, body) => {
  const [method, path] = signature.split(' ');
  const headers = { authorization: `Bearer ${client.token}`, 'content-type': 'application/json' };
  const response = await fetch(client.url + path.replace(/:\w+/, id), { method, headers, body });
  return { status: response.status, ...(await response.json()) };
};

const tryRoute = async (firm, signature, seed) => {
  let request = await requestFor(signature, firm);
  const attempt = async (about, sendAs) => {
    const reply = await sendAs(request.sender ?? firm.admin);
    assertAnswered(reply, about);
    // A write that was accepted has used up its id or its record.
    if (reply.status === 200 && !signature.startsWith('GET')) request = await requestFor(signature, firm);
  };
  const { id, query, body, file } = request;
  const paths = [
    ...(id ? [['id']] : []),
    ...(file ? [['file']] : []),
    ...pathsIn({ query, body }).filter((path) => path.length > 1),
  ];
  for (const [place, path] of paths.entries()) {
    const values = fc.sample(path.at(-1) === 'cursor' ? anOddCursor : anOddValue, {
      seed: seed + place,
      numRuns: TRIES_PER_FIELD,
    });
    for (const value of values)
      await attempt(`${path.join('.')} = ${asText(value)}`, (client) =>
        send(client, signature, spoil(request, path, value)),
      );
  }
  if (body)
    for (const raw of RAW_BODIES) await attempt(raw.slice(0, 20), (client) => sendRaw(client, signature, request, raw));
  request = await requestFor(signature, firm);
  const reply = await send(request.sender ?? firm.admin, signature, request);
  assert.equal(reply.status, 200, `A good request must still work: ${reply.error}`);
};

// A firm for each section keeps its admin under the limit on calls.
const firms = {};
for (const section of Object.keys(SECTIONS)) firms[section] = await tableFirm(server);

Object.entries(SECTIONS)
  .flatMap(([section, table]) => Object.keys(table).map((signature) => [firms[section], signature]))
  .forEach(([firm, signature], place) =>
    test(signature, NO_HANG, () => tryRoute(firm, signature, SEED * 100_000 + place * 100)),
  );

test('through all of that, the server printed no token, and no code but in the mail that it stands in for', () => {
  const mail = /^(Sign-in code for \S+: \d{6}|Invite for \S+: https:\/\/putlog.example.com\/app\/)$/;
  const start = /^(\S+ (Serving the|People open|Backed up|Warning: \w+ is not set)|Putlog is running at)/;
  const lines = server.output().trim().split('\n');
  assert.deepEqual(
    lines.filter((line) => !mail.test(line) && !start.test(line)),
    [],
  );
});
