import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { sum } from '../../rules/basics/collections.js';
import { datesBetween } from '../../rules/basics/time.js';
import { startApi } from './support/api.js';
import { approve, clockIn, smallFirm, workShift } from './support/firm.js';
import {
  approvedDay,
  assertHas,
  assertRefused,
  at,
  edit,
  FRIDAY,
  labourOn,
  MONDAY,
  readCsv,
  reject,
  reread,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
  workDay,
} from './support/hours.js';

const server = await startApi({ TZ: 'Asia/Tokyo' });

const WEEK = `/timesheets/export?from=${MONDAY}&to=${FRIDAY}`;
const payRun = (who, to = FRIDAY) => who.post('/pay-runs', { id: randomUUID(), to });

describe('the plain export', () => {
  test('a night shift belongs whole to the day it starts, on a range’s last day too', async () => {
    const { office, worker, job } = await smallFirm(server);
    await approve(office, await workShift(worker, job, '2026-06-30T22:00+01:00', '2026-07-01T06:00+01:00'));
    const [line] = await readCsv(office, '/timesheets/export?from=2026-06-01&to=2026-06-30&detail=true');
    assertHas(line, {
      Date: '2026-06-30',
      Start: '22:00',
      Finish: '06:00',
      Hours: '8.00',
      Rate: '20.00',
      'Pay at basic rate': '160.00',
    });
    assert.deepEqual(await readCsv(office, '/timesheets/export?from=2026-07-01&to=2026-07-31'), []);
    await assertRefused(office.try.get('/timesheets/export?from=2026-07-01&to=2026-06-30'), 422, /before the first/);
  });

  test('three approved entries of 20 minutes total 1.00, and nothing is recorded', async () => {
    const { admin, worker, job } = await smallFirm(server);
    await admin.patch(`/users/${worker.id}`, { payroll_number: 'P17', cis_status: 'registered' });
    for (const hour of ['08', '09', '10'])
      await approve(admin, await workShift(worker, job, at(`${hour}:00`), at(`${hour}:20`)));
    await workDay(worker, job, TUESDAY);
    const [row] = await readCsv(admin, WEEK);
    assert.deepEqual(
      Object.entries(row).slice(0, 7),
      Object.entries({
        Name: 'Will Work',
        'Payroll number': 'P17',
        Type: 'CIS',
        'Approved hours': '1.00',
        Rate: '20.00',
        'Pay at basic rate': '20.01',
        'Of which corrections': '',
      }),
    );
    assertHas(await payRun(admin), { minutes: 60, pay_pence: 2001 });
  });

  test('a name opens intact in Excel', async () => {
    const firm = await smallFirm(server);
    await firm.admin.patch(`/users/${firm.worker.id}`, { name: 'Łukasz Ó Sé' });
    await approvedDay(firm, MONDAY);
    const file = await firm.office.get(WEEK);
    assert.deepEqual([...file.subarray(0, 3)], [0xef, 0xbb, 0xbf]);
    assert.match(file.toString(), /\r\nŁukasz Ó Sé,/);
  });

  test('text that looks like a formula stays text', async () => {
    const { admin, worker, job } = await smallFirm(server);
    await admin.patch(`/users/${worker.id}`, { name: '=1+1' });
    const notes = ['=SUM(A1)', '+44 7700', '-2 boards', '@gate, "north"\n=side'];
    for (const [day, note] of notes.entries())
      await approve(admin, await workDay(worker, job, `2025-02-0${day + 3}`, { note }));
    const lines = await readCsv(admin, `${WEEK}&detail=true`);
    assert.deepEqual(
      lines.map((line) => [line.Name, line.Note]),
      notes.map((note) => ["'=1+1", `'${note}`]),
    );
  });

  test('a supervisor’s copy has their own pay and nobody else’s', async () => {
    const firm = await smallFirm(server);
    for (const who of [firm.supervisor, firm.worker]) await approvedDay(firm, MONDAY, who);
    for (const path of [WEEK, `${WEEK}&detail=true`]) {
      const rows = (await readCsv(firm.supervisor, path)).map((row) => [
        row.Name,
        row.Type,
        row.Rate,
        row['Pay at basic rate'],
      ]);
      assert.deepEqual(rows, [
        ['Sue Lead', 'Employee', '20.00', '160.00'],
        ['Will Work', '', '', ''],
      ]);
    }
    assert.deepEqual(
      (await readCsv(firm.worker, WEEK)).map((row) => row.Name),
      ['Will Work'],
    );
  });
});

describe('pay runs', () => {
  test('the preview shows what a run would take and what is still open or unapproved', async () => {
    const firm = await smallFirm(server);
    const { office, worker, job } = firm;
    await approvedDay(firm, MONDAY);
    await workDay(worker, job, TUESDAY);
    await reject(office, await workDay(worker, job, WEDNESDAY));
    await clockIn(worker, job, at('08:00', THURSDAY));
    assertHas(await office.get(`/pay-runs/preview?to=${THURSDAY}`), {
      minutes: 480,
      pay_pence: 16000,
      left: { open: 1, submitted: 1, rejected: 1 },
    });
  });

  test('each hour goes once, with late approvals in the next run', async () => {
    const firm = await smallFirm(server);
    const { office, worker, job } = firm;
    const late = await workDay(worker, job, MONDAY);
    await approvedDay(firm, TUESDAY);
    await approvedDay(firm, WEDNESDAY);
    assertHas((await payRun(office, TUESDAY)).rows[0], { user_id: worker.id, minutes: 480, pay_pence: 16000 });
    await assertRefused(office.try.post('/pay-runs', { id: randomUUID(), to: TUESDAY }), 422, /already in a pay run/);
    await approve(office, late);
    assertHas(await payRun(office), { minutes: 960, pay_pence: 32000 });
  });

  test('a correction goes as a difference, and the first run downloads as it did', async () => {
    const firm = await smallFirm(server);
    const { admin, worker, job } = firm;
    const entry = await approvedDay(firm, MONDAY);
    const first = await payRun(admin);
    const download = () =>
      Promise.all(
        ['', '?detail=true'].map(async (query) => String(await admin.get(`/pay-runs/${first.id}/export${query}`))),
      );
    const files = await download();

    await edit(admin, entry, { out_at: at('15:00') });
    const shorter = await payRun(admin);
    assertHas((await readCsv(admin, `/pay-runs/${shorter.id}/export`))[0], {
      'Approved hours': '-1.00',
      'Pay at basic rate': '-20.00',
      'Of which corrections': '-20.00',
    });
    assertHas((await readCsv(admin, `/pay-runs/${shorter.id}/export?detail=true`))[0], {
      'Paid minutes': '-60',
      Line: 'Correction',
    });

    await admin.patch(`/users/${worker.id}`, { name: 'William Work', hourly_rate_pence: 2200, rate_from: MONDAY });
    await admin.patch(`/jobs/${job.id}`, { site_address: 'Renamed Road' });
    assertHas(await payRun(admin), { minutes: 0, pay_pence: 1400 });
    assert.deepEqual(await download(), files);
  });

  test('runs made at the same moment take each hour once between them', async () => {
    const firm = await smallFirm(server);
    for (const date of [MONDAY, TUESDAY]) await approvedDay(firm, date);
    const replies = await Promise.all([firm.admin, firm.office, firm.admin, firm.office].map((who) => payRun(who.try)));
    assert.deepEqual(replies.map((reply) => reply.status).sort(), [200, 422, 422, 422]);
    assert.equal(replies.find((reply) => reply.ok).data.minutes, 960);
  });

  test('a run made while hours are being corrected and repriced loses nothing', async () => {
    const firm = await smallFirm(server);
    let entry = await approvedDay(firm, MONDAY);
    for (const [round, time] of ['15:00', '17:00', '14:00', '18:00'].entries()) {
      await Promise.all([payRun(firm.office.try), edit(firm.admin, entry, { out_at: at(time) })]);
      const rate = { hourly_rate_pence: 2100 + round * 100, rate_from: MONDAY };
      await Promise.all([payRun(firm.office.try), firm.admin.patch(`/users/${firm.worker.id}`, rate)]);
      entry = await reread(firm.admin, entry);
    }
    await payRun(firm.office.try);
    const runs = await firm.office.get('/pay-runs');
    assert.deepEqual([sum(runs, (run) => run.minutes), sum(runs, (run) => run.pay_pence)], [600, 24000]);
  });

  test('totals pass 32 bits in the job, the export and the run', async () => {
    const { admin, worker, job } = await smallFirm(server);
    await admin.patch(`/users/${worker.id}`, { hourly_rate_pence: 1_000_000, rate_from: '2023-01-01' });
    for (const date of datesBetween('2023-04-01', '2023-07-29'))
      await approve(admin, await workShift(worker, job, `${date}T01:00Z`, `${date}T21:00Z`));
    assert.equal(await labourOn(admin, job), 2_400_000_000);
    assert.equal(
      (await readCsv(admin, '/timesheets/export?from=2023-01-01&to=2023-12-31'))[0]['Pay at basic rate'],
      '24000000.00',
    );
    assert.equal((await payRun(admin)).pay_pence, 2_400_000_000);
  });
});
