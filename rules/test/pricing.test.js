// Worked examples of a week's pay, at £20 an hour unless a row says otherwise.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, toInstant, toMs } from '../basics/time.js';
import { DAY_KEYS, NO_PAY_RULES } from '../pay/payRules.js';
import { PAY_PRESETS } from '../pay/presets.js';
import { priceWeek } from '../pay/priceWeek.js';
import { at } from './support/ledger.js';

const OVER_EIGHT = Object.fromEntries(DAY_KEYS.map((day) => [day, [{ after_minutes: 480, pct: 150 }]]));
const HOURLY = { from: null, basis: 'hour', rate_pence: 2000, overtime: true };

/** `start` is as in "07:30+1", for Tuesday. */
const worked = (start, length, breakMinutes = 0) => ({
  id: start,
  in_at: at(start),
  out_at: toInstant(toMs(at(start)) + length * MINUTE),
  work_date: at(start).slice(0, 10),
  break_minutes: breakMinutes,
  minutes: length - breakMinutes,
});

// Each line is "minutes percent pence".
const CASES = {
  'daily and weekly overtime never count a minute twice': {
    rules: { days: OVER_EIGHT, week: { after_minutes: 2400, pct: 150 } },
    entries: [0, 1, 2, 3, 4].map((day) => worked(`07:30+${day}`, 600)),
    lines: Array(5).fill(['480 100 16000', '120 150 6000']).flat(),
  },
  'a night belongs to the day that it began': {
    rules: { days: OVER_EIGHT },
    entries: [worked('22:00', 720), worked('14:00+1', 240)],
    lines: ['480 100 16000', '240 150 12000', '240 100 8000'],
  },
  'the standard break never makes a longer day pay less, and counts a break taken': {
    rules: { standard_break: { after_minutes: 360, minutes: 30 } },
    entries: [
      worked('07:30', 360),
      worked('07:30+1', 370),
      worked('07:30+2', 400),
      worked('07:30+3', 510, 15),
      worked('07:30+4', 510, 45),
    ],
    lines: ['360 100 12000', '360 100 12000', '370 100 12333', '480 100 16000', '465 100 15500'],
  },
  'a day rate is shared among the day’s jobs to the penny, and a short day is a half': {
    rules: PAY_PRESETS.week39,
    terms: { basis: 'day', rate_pence: 18_000 },
    entries: [worked('07:00', 173), worked('10:00', 211), worked('14:00', 217), worked('08:00+1', 240)],
    lines: ['173 100 5181', '211 100 6320', '217 100 6499', '240 100 9000'],
  },
  'hours by price cost nothing': {
    rules: PAY_PRESETS.week39,
    terms: { basis: 'price', rate_pence: null },
    entries: [worked('08:00', 600)],
    lines: ['600 100 0'],
  },
};

for (const [name, { rules, terms, lines, ...week }] of Object.entries(CASES))
  test(name, () => {
    const priced = priceWeek({ ...week, terms: [{ ...HOURLY, ...terms }], rules: { ...NO_PAY_RULES, ...rules } });
    assert.deepEqual(
      priced.lines.map((line) => `${line.minutes} ${line.pct} ${line.pence}`),
      lines,
    );
  });
