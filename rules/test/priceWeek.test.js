import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { groupBy, sum } from '../basics/collections.js';
import {
  addDays,
  daysFrom,
  londonDate,
  londonInstant,
  londonTime,
  MINUTE,
  minuteOf,
  toInstant,
  toMs,
  weekStart,
} from '../basics/time.js';
import { totalPence } from '../pay/lines.js';
import { paidTimeOf } from '../pay/paidTime.js';
import { DAY_KEYS, NO_PAY_RULES } from '../pay/payRules.js';
import { priceWeek } from '../pay/priceWeek.js';

const RUNS = { seed: 20270106, numRuns: 300 };

// Both clock changes, the new year and an ordinary week.
const MONDAYS = ['2026-03-23', '2026-10-19', '2026-12-28', '2026-06-08'];

const bands = (most) =>
  fc
    .uniqueArray(fc.nat(most), { maxLength: 3 })
    .map((starts) =>
      starts.sort((a, b) => a - b).map((start, index) => ({ after_minutes: start, pct: [150, 175, 200][index] })),
    );

const someRules = fc.record({
  days: fc.record(Object.fromEntries([...DAY_KEYS, 'bank_holiday'].map((day) => [day, bands(700)])), {
    requiredKeys: [],
  }),
  week: fc.option(fc.record({ after_minutes: fc.nat(2400), pct: fc.constantFrom(125, 150) })),
  standard_break: fc.option(fc.record({ after_minutes: fc.nat(400), minutes: fc.integer({ min: 1, max: 60 }) })),
  nights: fc.option(fc.record({ from: fc.constantFrom('16:00', '20:00'), pct: fc.constantFrom(133.33, 175) })),
  early_minutes: fc.constantFrom(0, 30, 60),
  half_day_minutes: fc.constantFrom(240, 300),
});

const aStint = fc.record({
  gap: fc.constantFrom(1, 1, 20, 90, 700, 930),
  length: fc.integer({ min: 1, max: 600 }),
  pause: fc.constantFrom(0, 0, 15, 45),
});

const entriesFrom = (monday, paidTimes) => {
  let cursor = toMs(londonInstant(monday, '06:40'));
  const entries = paidTimes.map(({ gap, length, pause }, index) => {
    const start = cursor + gap * MINUTE;
    cursor = start + length * MINUTE;
    const breakMinutes = Math.min(pause, length);
    const times = { in_at: toInstant(start), out_at: toInstant(cursor), work_date: londonDate(start) };
    return {
      id: `entry ${index}`,
      job_id: `job ${index % 3}`,
      ...times,
      break_minutes: breakMinutes,
      minutes: length - breakMinutes,
    };
  });
  return entries.filter((entry) => weekStart(entry.work_date) === monday);
};

const aWeekWith = (rate) =>
  fc
    .record({
      monday: fc.constantFrom(...MONDAYS),
      paidTimes: fc.array(aStint, { minLength: 1, maxLength: 16, size: 'max' }),
      rules: someRules,
      holiday: fc.nat(9),
      pricedDays: fc.nat(3),
      terms: fc.record({
        basis: fc.constantFrom('hour', 'hour', 'hour', 'day', 'price'),
        rate_pence: rate,
        overtime: fc.constantFrom(true, true, false),
      }),
    })
    .map(({ monday, paidTimes, rules, holiday, pricedDays, terms }) => ({
      entries: entriesFrom(monday, paidTimes),
      terms: [terms],
      rules,
      week_start: monday,
      prices: pricedDays ? [{ job_id: 'job 0', from: monday, to: addDays(monday, 7 + pricedDays) }] : [],
      bank_holidays: [addDays(monday, holiday)],
      days: daysFrom(monday, 9).map((date) => ({ date, start_at: londonInstant(date, '07:30'), absences: [] })),
    }));

const anyWeek = aWeekWith(fc.integer({ min: 1, max: 30_000 }));

/** The rules, followed a minute at a time. Returns the paid minutes, each as { entry, date, pct }. */
const paidMinutesOf = ({ entries, terms: [terms], rules, prices, bank_holidays: holidays }) => {
  const paid = [];
  let basicInWeek = 0;
  for (const date of new Set(entries.map((entry) => entry.work_date))) {
    const day = entries.filter((entry) => entry.work_date === date);
    const due = Date.parse(londonInstant(date, '07:30'));
    const cameEarly = due - Date.parse(day[0].in_at) <= rules.early_minutes * 60_000;
    const ticks = day.map((entry) =>
      Array.from({ length: entry.minutes }, (_, index) => ({
        entry: entry.id,
        date,
        isOnPrice: prices.length > 0 && entry.job_id === 'job 0',
        at: Date.parse(entry.in_at) + index * 60_000,
      })).filter((tick) => !(cameEarly && tick.at < due)),
    );

    const span = (Date.parse(day.at(-1).out_at) - Date.parse(day[0].in_at)) / 60_000;
    let rested = span - day.reduce((total, entry) => total + entry.minutes, 0);
    const longestFirst = [...ticks].sort((a, b) => b.length - a.length);
    while (
      rules.standard_break &&
      rested++ < rules.standard_break.minutes &&
      ticks.flat().length > rules.standard_break.after_minutes
    )
      longestFirst.find((each) => each.length).pop();

    const earnsOvertime = terms.basis === 'hour' && terms.overtime;
    const weekdayName = new Date(date).toUTCString().slice(0, 3).toLowerCase();
    const dayBands = (holidays.includes(date) && rules.days.bank_holiday) || rules.days[weekdayName] || [];
    const start = londonTime(
      cameEarly
        ? Math.min(Math.max(due, Date.parse(day[0].in_at)), Date.parse(day[0].in_at) + day[0].minutes * 60_000)
        : day[0].in_at,
    );
    const least =
      earnsOvertime && rules.nights && (start >= rules.nights.from || start < '04:00') ? rules.nights.pct : 100;
    paid.push(
      ...ticks
        .flat()
        .filter((tick) => tick.isOnPrice)
        .map((tick) => ({ ...tick, pct: 100 })),
    );
    for (const [index, tick] of ticks
      .flat()
      .filter((each) => !each.isOnPrice)
      .entries()) {
      let pct = (earnsOvertime && dayBands.findLast((band) => band.after_minutes <= index)?.pct) || 100;
      if (pct === 100 && earnsOvertime && rules.week && basicInWeek++ >= rules.week.after_minutes) pct = rules.week.pct;
      paid.push({ ...tick, pct: Math.max(pct, least) });
    }
  }
  return paid;
};

test('each paid minute is in exactly one line, at the multiplier and price that a minute-by-minute reading gives', () => {
  const check = (week) => {
    const [{ basis, rate_pence: rate }] = week.terms;
    const paid = paidMinutesOf(week);
    const lines = priceWeek(week).lines.filter((line) => line.minutes);
    const expected = [...groupBy(paid, (tick) => `${tick.entry} ${tick.pct}`)].map(([key, ticks]) => [
      key,
      ticks.length,
    ]);
    assert.deepEqual(lines.map((line) => [`${line.source_id} ${line.pct}`, line.minutes]).sort(), expected.sort());

    const dayPay = (ticks) => (ticks.length > week.rules.half_day_minutes ? rate : Math.ceil(rate / 2));
    const total = {
      hour: sum(
        lines.filter((line) => line.kind === 'hour'),
        (line) => Math.floor((line.minutes * rate * (line.pct === 133.33 ? 400 : 3 * line.pct) + 9000) / 18_000),
      ),
      day: sum(
        [
          ...groupBy(
            paid.filter((tick) => !tick.isOnPrice),
            (tick) => tick.date,
          ).values(),
        ],
        dayPay,
      ),
      price: 0,
    };
    assert.equal(totalPence(priceWeek(week).lines), total[basis]);
  };
  fc.assert(fc.property(anyWeek, check), RUNS);
});

test('working longer never pays less, prices and the early allowance aside', () => {
  // At these rates no line is rounded. At others, a minute that changes line can move the total by a penny.
  const exactWeek = aWeekWith(fc.integer({ min: 1, max: 40 }).map((step) => step * 720));
  const check = (given, choice, longer) => {
    const week = { ...given, prices: [], rules: { ...given.rules, early_minutes: 0 } };
    const index = choice % week.entries.length;
    const [entry, next] = week.entries.slice(index);
    const added = Math.min(longer, next ? minuteOf(next.in_at) - minuteOf(entry.out_at) : longer);
    const entries = week.entries.with(index, {
      ...entry,
      minutes: entry.minutes + added,
      out_at: toInstant(toMs(entry.out_at) + added * MINUTE),
    });
    assert.ok(totalPence(priceWeek({ ...week, entries }).lines) >= totalPence(priceWeek(week).lines));
  };
  fc.assert(fc.property(exactWeek, fc.nat(), fc.integer({ min: 1, max: 120 }), check), RUNS);
});

test('with no rules, each entry is its minutes times the rate, to the penny', () => {
  const check = ({ entries, terms: [{ rate_pence: rate }] }) => {
    const { lines } = priceWeek({ entries, terms: [{ basis: 'hour', rate_pence: rate, overtime: true }] });
    assert.deepEqual(
      lines.map((line) => line.pence),
      entries.map((entry) => Math.floor((entry.minutes * rate + 30) / 60)),
    );
  };
  fc.assert(fc.property(anyWeek, check), RUNS);
});

test('an edited start is paid as edited, and a waived break is not taken off', () => {
  const rules = { ...NO_PAY_RULES, early_minutes: 30, standard_break: { after_minutes: 360, minutes: 30 } };
  const entry = {
    work_date: '2025-02-03',
    in_at: '2025-02-03T07:15:00Z',
    out_at: '2025-02-03T16:00:00Z',
    break_minutes: 0,
    minutes: 525,
  };
  const paid = (more) => paidTimeOf([{ ...entry, ...more }], rules, '2025-02-03T07:30:00Z')[0].minutes;
  assert.deepEqual([{}, { start_edited: true }, { break_waived: true }].map(paid), [480, 495, 510]);
});
