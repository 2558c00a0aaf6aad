// Prices, paid days off, nights, day counts, subs and the minimum wage, on the 39-hour week with every kind of day off paid.
import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { addDays, daysFrom, MINUTE } from '../../rules/basics/time.js';
import { isException } from '../../rules/hours/flags.js';
import { PAID_DAYS_OFF, TIME_AND_A_THIRD } from '../../rules/pay/payRules.js';
import { PAY_PRESETS } from '../../rules/pay/presets.js';
import { startApi } from './support/api.js';
import { asOf } from './support/clock.js';
import { approve, clockIn } from './support/firm.js';
import {
  assertHas,
  assertRefused,
  at,
  clockOut,
  edit,
  FRIDAY,
  labourOn,
  MONDAY,
  readCsv,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from './support/hours.js';
import { afterwards, dueTo, entriesOf, makeRun, runningFirm, WEEK_39 } from './support/workedWeek.js';

const server = await startApi();

const RULES = {
  ...WEEK_39,
  normal_minutes: PAY_PRESETS.week39.normal_minutes,
  paid_off: Object.keys(PAID_DAYS_OFF),
  nights: { from: '18:00', pct: TIME_AND_A_THIRD },
};

const scenario = (name, play, now = at('12:00', '2025-02-10')) =>
  test(name, async () => {
    const firm = await runningFirm(server, RULES);
    const elsewhere = await asOf(at('10:00', '2025-01-06'), () => firm.addJob('Dock Road', firm.gang));
    await asOf(now, () => play({ ...firm, elsewhere }, firm.worker));
  });

const tapShift = async (firm, person, date, [from, to, breakMinutes = 0], job = firm.job) => {
  const entry = await clockIn(firm.admin, job, at(from, date), { user_id: person.id });
  return clockOut(firm.admin, entry, at(to, to > from ? date : addDays(date, 1)), { break_minutes: breakMinutes });
};

const work = async (firm, ...shift) => approve(firm.admin, await tapShift(firm, ...shift));

const setTerms = (firm, person, terms) =>
  firm.admin.patch(`/users/${person.id}`, { ...terms, rate_from: '2025-01-06' });
const payOf = async (...given) => (await dueTo(...given)).pay_pence;
const markOff = (firm, person, kind, from, to = from) =>
  firm.admin.post('/absences', { user_id: person.id, kind, from, to });

const priceFor = (firm, shares, more) => ({
  ...{ job_id: firm.job.id, from: MONDAY, to: WEDNESDAY, ...more },
  amount_pence: shares.reduce((total, [, pence]) => total + pence, 0),
  shares: shares.map(([person, pence]) => ({ user_id: person.id, amount_pence: pence })),
});

const EIGHT_HOURS = ['08:00', '16:00'];

const gangOnDayRates = async (firm) => {
  const people = [firm.supervisor, firm.worker, firm.second.worker];
  await firm.admin.post('/loans', { user_id: people[2].id, gang_id: firm.gang.id, from: MONDAY, to: FRIDAY });
  for (const [place, person] of people.entries()) {
    await setTerms(firm, person, { day_rate_pence: [22_000, 18_000, 15_000][place] });
    for (const date of daysFrom(MONDAY, 5))
      await work(firm, person, date, EIGHT_HOURS, date < THURSDAY ? firm.job : firm.elsewhere);
  }
  const book = () =>
    firm.office.post(
      '/prices',
      priceFor(
        firm,
        people.map((person, place) => [person, [96_000, 84_000, 60_000][place]]),
      ),
    );
  return { book, due: () => Promise.all(people.map((person) => payOf(firm, person))) };
};

scenario('a price pays for its hours in place of the day rate, and is the job’s labour', async (firm) => {
  const { book, due } = await gangOnDayRates(firm);
  const price = await book();
  assert.deepEqual([await due(), await labourOn(firm.admin, firm.job)], [[140_000, 120_000, 90_000], 240_000]);
  await firm.office.delete(`/prices/${price.id}`);
  assert.deepEqual(await due(), [110_000, 90_000, 75_000]);
});

scenario('a price that comes after a run is paid as the difference', async (firm) => {
  const { book, due } = await gangOnDayRates(firm);
  await makeRun(firm);
  await book();
  assert.deepEqual(await due(), [30_000, 30_000, 15_000]);
});

scenario('hours on a price count towards neither overtime nor a day rate', async (firm, will) => {
  const sue = firm.supervisor;
  await setTerms(firm, sue, { day_rate_pence: 18_000 });
  await firm.admin.post(
    '/prices',
    priceFor(firm, [
      [will, 20_000],
      [sue, 20_000],
    ]),
  );
  for (const [person, moved, finish] of [
    [will, '14:00', '18:00'],
    [sue, '13:00', '16:00'],
  ]) {
    await work(firm, person, MONDAY, ['08:00', moved]);
    await work(firm, person, MONDAY, [moved, finish], firm.elsewhere);
  }
  assert.deepEqual([await payOf(firm, will), await payOf(firm, sue)], [28_000, 29_000]);
});

scenario('a price is checked, asked about, and seen only by those it pays', async (firm, will) => {
  const price = priceFor(firm, [
    [will, 30_000],
    [firm.supervisor, 20_000],
  ]);
  await assertRefused(firm.office.try.post('/prices', { ...price, amount_pence: 60_000 }), 422, /come to £500.00/);
  await assertRefused(firm.office.try.post('/prices?confirmed=false', price), 409, /Will Work has no hours/);
  await assertRefused(firm.office.try.post('/prices', priceFor(firm, [[firm.office, 100]])), 403, /your own/);
  await firm.office.post('/prices', price);
  await assertRefused(firm.office.try.post('/prices', price), 409, /already booked/);
  const { warnings } = await firm.admin.get(`/pay-runs/preview?to=${FRIDAY}`);
  assert.deepEqual(
    warnings.map(({ kind }) => kind),
    ['share_without_hours', 'share_without_hours'],
  );

  const sharesSeenBy = async (who) =>
    (await who.get(`/timesheets?week=${MONDAY}&user_id=${will.id}`)).lines.map((line) => line.pence);
  assert.deepEqual([await sharesSeenBy(will), await sharesSeenBy(firm.supervisor)], [[30_000], []]);
  assert.doesNotMatch(
    JSON.stringify(await firm.supervisor.get(`/timesheets/board?week=${MONDAY}&tab=all`)),
    /30000|50000/,
  );
});

scenario(
  'a long price counts in the weeks that it was worked, for holiday and the minimum wage',
  async (firm, will) => {
    const first = addDays(MONDAY, -21);
    for (const weeks of [0, 1, 2]) await work(firm, will, addDays(first, 7 * weeks), EIGHT_HOURS);
    await firm.admin.post('/prices', priceFor(firm, [[will, 270_000]], { from: first, to: addDays(MONDAY, -3) }));
    await markOff(firm, will, 'holiday', MONDAY, FRIDAY);
    assert.ok(Math.abs((await payOf(firm, will)) - 270_000 - 90_000) <= 3);
    assert.deepEqual((await dueTo(firm, will, '2025-04-06')).below_minimum, []);
  },
);

scenario('rain adds nothing to a whole day on a price, for someone on a day rate', async (firm, will) => {
  await setTerms(firm, will, { day_rate_pence: 18_000 });
  await work(firm, will, TUESDAY, ['08:00', '15:00']);
  await firm.admin.post('/prices', priceFor(firm, [[will, 30_000]]));
  await firm.admin.post('/absences', { gang_id: firm.gang.id, kind: 'weather', from: TUESDAY, to: TUESDAY });
  assert.equal(await payOf(firm, will), 30_000);
});

scenario('the office cannot gain a distant bank holiday by joining a gang for it', async (firm) => {
  const easter = { user_id: firm.office.id, gang_id: firm.gang.id, from: '2025-04-18', to: '2025-04-21' };
  await assertRefused(firm.office.try.post('/loans', easter), 403, /your own/);
});

scenario('rain makes a day up to a normal one, and training is paid as well as any hours', async (firm, will) => {
  await work(firm, will, TUESDAY, ['07:30', '09:30']);
  await firm.admin.post('/absences', { gang_id: firm.gang.id, kind: 'weather', from: TUESDAY, to: TUESDAY });
  assert.deepEqual([await payOf(firm, will), await labourOn(firm.admin, firm.job)], [16_000, 4000]);
  await work(firm, will, WEDNESDAY, ['07:30', '09:30']);
  await markOff(firm, will, 'training', WEDNESDAY);
  assert.equal(await payOf(firm, will), 16_000 + 20_000);
});

/** Two weeks of 39 hours and a Saturday morning, at £900 each, which a run has paid. Returns the last entry. */
const averageOf900 = async (firm, will) => {
  let last;
  for (const monday of [addDays(MONDAY, -14), addDays(MONDAY, -7)])
    for (const [place, finish] of ['16:00', '16:00', '16:00', '16:00', '15:00', '12:00'].entries())
      last = await work(firm, will, addDays(monday, place), ['08:00', finish]);
  await makeRun(firm, addDays(MONDAY, -1));
  return last;
};

scenario('holiday with no earlier weeks is a normal week', async (firm, will) => {
  await markOff(firm, will, 'holiday', MONDAY, FRIDAY);
  assert.equal(await payOf(firm, will), 78_000);
});

scenario(
  'holiday is made up to the average week, also one that is approved after it was booked',
  async (firm, will) => {
    await markOff(firm, will, 'holiday', MONDAY, FRIDAY);
    await averageOf900(firm, will);
    assert.ok(Math.abs((await payOf(firm, will)) - 90_000) <= 3);
  },
);

scenario(
  'a Friday’s holiday has its own share of the make-up, which is fixed once a run takes it',
  async (firm, will) => {
    const saturday = await averageOf900(firm, will);
    await markOff(firm, will, 'holiday', FRIDAY);
    assert.deepEqual(
      (await dueTo(firm, will)).parts.map((part) => part.pence),
      [14_000, 2154, 0],
    );
    await makeRun(firm);
    await edit(firm.admin, saturday, { out_at: at('11:00', saturday.work_date) });
    await firm.admin.post('/extras', { user_id: will.id, date: FRIDAY, description: 'Fares', amount_pence: 500 });
    assert.equal(await payOf(firm, will), -3000 + 500);
  },
);

scenario(
  'hours that are approved together with an earlier week’s keep their pay, in a week with a holiday',
  async (firm, will) => {
    await markOff(firm, will, 'holiday', FRIDAY);
    const entries = [
      await tapShift(firm, will, addDays(MONDAY, -7), EIGHT_HOURS),
      await tapShift(firm, will, MONDAY, EIGHT_HOURS),
    ];
    await firm.admin.post('/timesheets/approve', { entries: entries.map(({ id, version }) => ({ id, version })) });
    assert.equal(await payOf(firm, will), 16_000 + 16_000 + 14_000);
  },
);

scenario('undoing one day of a paid holiday leaves the make-up of the others', async (firm, will) => {
  const saturday = await averageOf900(firm, will);
  const holiday = await markOff(firm, will, 'holiday', MONDAY, FRIDAY);
  await makeRun(firm);
  await edit(firm.admin, saturday, { out_at: at('11:00', saturday.work_date) });
  await firm.admin.delete(`/absences/${holiday.id}?date=${WEDNESDAY}`);
  assert.equal(await payOf(firm, will), -3000 - 18_462);
});

scenario(
  'bank holidays that come into view are paid to employees, and not to subcontractors',
  async (firm, will) => {
    await firm.admin.patch(`/users/${firm.supervisor.id}`, { cis_status: 'registered' });
    await makeRun(firm, '2026-12-20');
    const rows = (await makeRun(firm, '2026-12-28')).rows;
    assert.deepEqual(
      [will, firm.supervisor].map(({ id }) => rows.find((row) => row.user_id === id)?.pay_pence),
      [14_000 + 16_000, undefined],
    );
  },
  at('12:00', '2026-12-29'),
);

scenario('a night is raised to four thirds, after overtime', async (firm, will) => {
  await setTerms(firm, will, { hourly_rate_pence: 2200 });
  await work(firm, will, TUESDAY, ['22:00', '06:00', 30]);
  await work(firm, firm.supervisor, TUESDAY, ['20:00', '06:00']);
  assert.deepEqual([await payOf(firm, will), await payOf(firm, firm.supervisor)], [22_000, 27_333]);
});

scenario('a minute on a day rate is an exception, until the day grows or is counted', async (firm, will) => {
  await setTerms(firm, will, { day_rate_pence: 18_000 });
  const [minute] = [
    await tapShift(firm, will, MONDAY, ['09:00', '09:01']),
    await tapShift(firm, will, TUESDAY, ['09:00', '09:01']),
  ];
  await clockOut(will, await clockIn(will, firm.job, at('10:00', TUESDAY)), at('16:00', TUESDAY));
  assert.deepEqual((await entriesOf(firm, will)).map(isException), [true, false, false]);
  const count = { version: minute.version, half_days: 3, reason: 'Job and finish' };
  const counted = await firm.supervisor.post(`/clock-entries/${minute.id}/day-count`, count);
  assert.equal(isException(counted), false);
  const approved = await approve(firm.supervisor, counted);
  assert.equal(await payOf(firm, will), 27_000);
  await assertRefused(
    firm.office.try.post(`/clock-entries/${minute.id}/day-count`, { ...count, version: approved.version }),
    403,
  );
});

scenario('a price on part of a counted day sets the count aside, until the rest is counted', async (firm, will) => {
  await setTerms(firm, will, { day_rate_pence: 18_000 });
  await work(firm, will, MONDAY, ['07:30', '16:00']);
  const evening = await work(firm, will, MONDAY, ['16:30', '18:30'], firm.elsewhere);
  const countAs = ({ version }, halves) =>
    firm.admin.post(`/clock-entries/${evening.id}/day-count`, { version, half_days: halves, reason: 'Long day' });
  const counted = await countAs(evening, 3);
  assert.equal(await payOf(firm, will), 27_000);
  mock.timers.tick(MINUTE);
  await firm.admin.post('/prices', priceFor(firm, [[will, 30_000]]));
  assert.equal(await payOf(firm, will), 39_000);
  const countShown = async () => (await firm.admin.get(`/clock-entries/${evening.id}`)).day_count?.half_days;
  assert.equal(await countShown(), undefined);
  await countAs(counted, 0);
  assert.equal(await countShown(), 0);
  assert.equal(await payOf(firm, will), 30_000);
});

scenario('a sub comes off what is left after CIS, and what does not fit waits', async (firm, will) => {
  await firm.admin.patch(`/users/${will.id}`, {
    cis_status: 'registered',
    day_rate_pence: 18_000,
    rate_from: '2025-01-06',
  });
  for (const date of daysFrom(MONDAY, 5)) await work(firm, will, date, EIGHT_HOURS);
  const sub = await firm.office.post('/subs', { user_id: will.id, date: TUESDAY, amount_pence: 10_000 });
  const run = await makeRun(firm);
  assertHas(run.rows[0], { pay_pence: 90_000, deduction_pence: 18_000, subs_pence: 10_000, to_pay_pence: 62_000 });
  assert.equal((await readCsv(firm.admin, `/pay-runs/${run.id}/export`))[0]['Left to pay'], '620.00');
  assert.equal(await labourOn(firm.admin, firm.job), 90_000);
  await assertRefused(firm.office.try.delete(`/subs/${sub.id}`), 422, /already taken/);

  await firm.office.post('/subs', { user_id: will.id, date: FRIDAY, amount_pence: 5000 });
  for (const [amount, taken] of [
    [2500, 2000],
    [10_000, 3000],
    [7500, 0],
  ]) {
    await firm.office.post('/extras?confirmed=true', {
      user_id: will.id,
      date: FRIDAY,
      description: 'Fares',
      amount_pence: amount,
    });
    assert.equal((await makeRun(firm)).rows[0].subs_pence, taken);
  }
});

scenario('a subcontractor stays to record until a payment stands, also after a void', async (firm, will) => {
  for (const person of [will, firm.supervisor]) {
    await firm.admin.patch(`/users/${person.id}`, { cis_status: 'registered' });
    await work(firm, person, MONDAY, EIGHT_HOURS);
  }
  const path = `/pay-runs/${(await makeRun(firm)).id}/cis-payments`;
  const waiting = async () => (await firm.office.get('/pay-runs/to-record'))[0]?.people ?? 0;
  await assertRefused(firm.office.try.post(path, { paid_on: '2024-02-07' }), 422, /before the work/);
  const [first] = await firm.office.post(path, { paid_on: FRIDAY, rows: [{ user_id: will.id, gross_pence: 0 }] });
  assert.equal(await waiting(), 1);
  await firm.office.post(`/cis/payments/${first.id}/void`, { reason: 'Wrong day' });
  assert.equal(await waiting(), 2);
  await firm.office.post(path, { paid_on: FRIDAY });
  assert.equal(await waiting(), 0);
  await assertRefused(firm.office.try.post(path, { paid_on: FRIDAY }), 409);
});

scenario(
  'a run warns of a week below the minimum wage of the person’s band, and of hours with no pay',
  async (firm, will) => {
    const date = '2026-11-03';
    await setTerms(firm, will, { day_rate_pence: 8000 });
    await work(firm, will, date, ['07:30', '16:30']);
    assert.deepEqual((await dueTo(firm, will, date)).below_minimum, [
      { week_start: '2026-11-02', hourly_pence: 889, least_pence: 1271 },
    ]);
    const kinds = async () =>
      (await firm.admin.get(`/pay-runs/preview?to=${date}`)).warnings
        .filter((each) => each.user_id === will.id)
        .map(({ kind }) => kind);
    assert.deepEqual(await kinds(), ['minimum_wage']);
    await firm.admin.patch(`/users/${will.id}`, { wage_band: 'apprentice' });
    assert.deepEqual(await kinds(), []);
    await setTerms(firm, will, { pay_basis: 'price' });
    await firm.admin.post('/extras', { user_id: will.id, date, description: 'Lodging', amount_pence: 4500 });
    assert.ok((await kinds()).includes('no_pay'));
  },
  at('12:00', '2026-11-06'),
);

scenario(
  'an admin is asked for the minimum wage once the last known year has ended',
  async (firm) => {
    const wanted = async () => (await firm.admin.get('/pay-runs/preview?to=2027-04-02')).wage_year_to_add;
    assert.equal(await wanted(), 2027);
    await firm.admin.put('/minimum-wages', { year: 2027, adult: 1300, young: 1100, apprentice: 850 });
    assert.equal(await wanted(), null);
  },
  at('12:00', '2027-04-02'),
);

test('the 48-hour hint leaves out holiday, and weeks before someone started', async () => {
  const firm = await runningFirm(server);
  const last = '2025-05-05';
  await asOf(at('12:00', '2025-05-12'), async () => {
    const weeksBack = (weeks) => addDays(last, -7 * weeks);
    const longWeek = async (person, weeks, finish) => {
      for (const date of daysFrom(weeksBack(weeks), 3))
        await firm.admin.post('/clock-entries', {
          id: crypto.randomUUID(),
          user_id: person.id,
          job_id: firm.job.id,
          in_at: at('01:00', date),
          out_at: at(finish, date),
          reason: 'No phone',
        });
    };
    for (let weeks = 0; weeks < 17; weeks++) {
      if (![12, 13].includes(weeks)) await longWeek(firm.worker, weeks, '19:00');
      if (weeks < 13) await longWeek(firm.supervisor, weeks, '21:00');
    }
    await markOff(firm, firm.worker, 'holiday', weeksBack(13), addDays(weeksBack(12), 4));
    const hintOf = async ({ id }) =>
      (await firm.admin.get(`/timesheets?week=${last}&user_id=${id}`)).hints.find(({ kind }) => kind === 'long_weeks');
    assertHas(await hintOf(firm.worker), { minutes: 54 * 60, weeks: 15 });
    assertHas(await hintOf(firm.supervisor), { minutes: 60 * 60, weeks: 13 });
  });
});

test('a normal day of 30 hours, and a bad percent, are refused by name', async () => {
  const { admin } = await runningFirm(server);
  await afterwards(async () => {
    await assertRefused(admin.try.put('/pay-rules', { normal_minutes: { mon: 1800 } }), 422, /normal day cannot/);
    await assertRefused(
      admin.try.put('/pay-rules', { days: { wed: [{ after_minutes: 0, pct: 15 }] } }),
      422,
      /Wednesday/,
    );
  });
});
