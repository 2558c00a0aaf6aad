// What each release stored for a firm with paid, corrected, pending and open entries, and what it answered about them.
// The firm of 0.2.0 also has pay rules, day rates, extras, loans, absences, a night, a leaver and CIS payments.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { brotliDecompressSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import { byId, sortBy } from '../../rules/basics/collections.js';
import { EMBEDDED_ONLY } from './support/database.js';
import { eventually } from './support/eventually.js';
import { freshInstall, spawnCommand } from './support/process.js';
import { SimulatedPhone } from './support/simulatedPhone.js';

const fixture = (release, name) => fileURLToPath(new URL(`./fixtures/firm-${release}/${name}`, import.meta.url));

/** `now`, cut down to the fields that `then` had. A rejected entry no longer shows a price, nor an open one a rate. */
const asThen = (now, then) => {
  if (Array.isArray(then)) return now?.map((item, index) => asThen(item, then[index]));
  if (!then || typeof then !== 'object') return now;
  const unpriced = ['rejected', 'open'].includes(then.status) ? ['rate_pence', 'cost_pence'] : [];
  return Object.fromEntries(
    Object.keys(then).map((field) => [
      field,
      [...unpriced, 'signed_in_at'].includes(field) ? then[field] : asThen(now?.[field], then[field]),
    ]),
  );
};

// Names with accents used to sort after Z.
const inOneOrder = (reply) => {
  if (reply.rows) return { ...reply, rows: sortBy(reply.rows, (row) => row.user_id) };
  return Array.isArray(reply) ? sortBy(reply, (row) => row.id) : reply;
};

const isDayOff = (line) => line.kind === 'absence';

const withoutDaysOff = (row) => (row.parts ? { ...row, parts: row.parts.filter((part) => !isDayOff(part)) } : row);

// Wrongly given days off come back, and a person is in one gang. `checkDaysOffComeBack` says which.
const withoutMended = (reply) => {
  if (Array.isArray(reply)) return reply.map((row) => (row.gangs ? { ...row, gangs: row.gangs.slice(0, 1) } : row));
  if (reply.lines) return { ...reply, absences: [], lines: reply.lines.filter((line) => !isDayOff(line)) };
  return reply.left
    ? { ...reply, rows: reply.rows.map(withoutDaysOff).filter((row) => row.parts?.length !== 0) }
    : reply;
};

const checkFiguresAndFiles = async (release, owner) => {
  const { replies, files } = JSON.parse(readFileSync(fixture(release, 'answers.json')));
  for (const [path, stored] of Object.entries(replies)) {
    const [now, then] = [await owner.get(path), stored].map((reply) => inOneOrder(withoutMended(reply)));
    assert.deepEqual(asThen(now, then), then, path);
  }
  for (const [path, then] of Object.entries(files)) {
    // Sage's file now also clears what the last one held.
    const now = String(await owner.get(path)).replace(/^\d+,\d+,0\.00,0\.00\r\n/gm, '');
    if (path.startsWith('/pay-runs')) assert.equal(now, then, path);
    const [headings] = parse(then, { bom: true });
    const kept = headings.filter((heading) => !['Holiday days', 'Rained-off days'].includes(heading));
    const cellsOf = (text) =>
      parse(text, { bom: true, columns: true })
        .filter((row) => row.Line !== 'Absence')
        .map((row) => kept.map((heading) => row[heading]));
    assert.deepEqual(cellsOf(now).sort(), cellsOf(then).sort(), path);
  }
};

const checkDaysOffComeBack = async (owner) => {
  const { rows } = await owner.get('/pay-runs/preview?to=2026-12-31');
  assert.deepEqual(
    rows.flatMap((row) =>
      row.parts.filter(isDayOff).map((part) => [row.name, part.description, part.half_days, part.pence]),
    ),
    [
      ['Len Leaver', 'weather', -2, 0],
      ['Will Work', 'holiday', -2, 0],
    ],
  );
};

const checkNextRun = async (owner, { number, rows }) => {
  const run = await owner.post('/pay-runs', { id: randomUUID(), to: '2026-12-31' });
  assert.deepEqual([run.number, run.rows.map((row) => [row.name, row.minutes, row.pay_pence])], [number, rows]);
  assert.deepEqual((await owner.get('/pay-runs/preview?to=2026-12-31')).rows, []);
};

const checkOutbox = async (release, will) => {
  const phone = new SimulatedPhone(will);
  phone.stored.set('outbox', readFileSync(fixture(release, 'outbox.json'), 'utf8'));
  phone.restart();
  await phone.sync();
  assert.deepEqual(phone.items, []);
  const entries = await will.get('/clock-entries?from=2026-12-29&to=2026-12-30');
  assert.deepEqual(
    entries.map((entry) => [entry.status, entry.minutes, entry.note]),
    [
      ['submitted', 270, null],
      ['submitted', 450, 'Gate code 1234'],
    ],
  );
};

// The job was closed, Nat left, and the supervisor and the working days were changed, all on 6 January 2027.
const checkThePast = async (owner) => {
  const { roll } = await owner.get('/where-now?date=2027-01-06');
  const users = await owner.get('/users');
  const [gang] = (await owner.get('/gangs')).filter((each) => each.member_ids.length);
  assert.deepEqual(
    gang.leads.map((lead) => [byId(users).get(lead.user_id).name, Boolean(lead.to)]),
    [
      ['Dee Second', true],
      ['Sue Lead', false],
    ],
  );
  assert.equal(roll.gangs.find(({ id }) => id === gang.id).stops[0].start_time, '07:00');
  const before = (await owner.get('/where-now?date=2026-12-19')).roll.gangs.find(({ id }) => id === gang.id);
  assert.deepEqual(
    before.stops.map((stop) => [stop.start_time, stop.due]),
    [
      ['07:30', false],
      ['07:30', false],
    ],
  );
  assert.equal(users.find((user) => user.name === 'Nat New').leavings.length, 1);
};

const RELEASES = {
  '0.1.0': {
    killedDuring: /Upgrading the database: 011-pay-lines/,
    checkMore: checkThePast,
    nextRun: {
      number: 3,
      rows: [
        ['Łukasz Wrona', 450, 17_438],
        ['Will Work', -15, -463],
      ],
    },
  },
  '0.2.0': {
    killedDuring: /Upgrading the database/,
    checkMore: checkDaysOffComeBack,
    nextRun: {
      number: 4,
      rows: [
        ['Bea Boss', -480, -19_550],
        ['Dan Days', 0, 5000],
        ['Len Leaver', 0, 0],
        ['Will Work', 0, 1550],
      ],
    },
  },
};

const checkFirm = async (release, server) => {
  const owner = await server.signIn('owner@example.com');
  await checkFiguresAndFiles(release, owner);
  await RELEASES[release].checkMore?.(owner);
  await checkNextRun(owner, RELEASES[release].nextRun);
  await checkOutbox(release, await server.signIn('will@example.com'));
  assert.doesNotMatch(server.output(), /^ +at /m);
};

for (const [release, { killedDuring }] of Object.entries(RELEASES)) {
  test(`a backup by ${release} restores with every figure the same, and nothing is paid again`, async (t) => {
    const install = await freshInstall(t);
    const { status, output } = await install.restore(fixture(release, 'firm.backup'));
    assert.equal(status, 0, output);
    const server = await install.start();
    await (await server.signIn('owner@example.com')).post('/company/restore-checked');
    await checkFirm(release, server);
  });

  test(
    `${release}’s database, killed as it is upgraded, opens with every figure the same`,
    EMBEDDED_ONLY,
    async (t) => {
      const install = await freshInstall(t);
      execFileSync('tar', ['-xf', '-'], {
        cwd: install.pathOf(),
        input: brotliDecompressSync(readFileSync(fixture(release, 'database.tar.br'))),
      });
      const killed = spawnCommand(install.env);
      await eventually(() => killedDuring.test(killed.output()));
      await killed.stop('SIGKILL');
      await checkFirm(release, await install.start());
    },
  );
}
