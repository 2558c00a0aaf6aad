// Prices one person's week into lines. A line is { source_id, date, kind, pct, job_id, minutes, half_days, rate_pence, pence,
// premium_pence, description }. kinds.js lists the kinds.
import { groupBy, pick, sortBy } from '../basics/collections.js';
import { addDays, MINUTE, toMs } from '../basics/time.js';
import { daysOffLines } from './daysOff.js';
import { newLine } from './lines.js';
import { paidTimeOf } from './paidTime.js';
import { bandsOn, BASIC, NO_PAY_RULES } from './payRules.js';
import { isOnPrice, shareOf } from './prices.js';
import { countedHalvesOf, entryLine, leastPctFrom, priceByDay, priceByHour } from './priceWork.js';
import { termsOn } from './terms.js';

const BY_PRICE = { basis: 'price', rate_pence: null };

const NO_OVERTIME = { dayBands: [], weekBands: [], leastPct: BASIC };

// Someone who clocks in early for a night, and is paid from its start, is still on that night.
const overtimeOn = ([{ entry: first, early_minutes: early }], rules, bankHolidays) => ({
  dayBands: bandsOn(rules, first.work_date, bankHolidays.includes(first.work_date)),
  weekBands: rules.week ? [rules.week] : [],
  leastPct: leastPctFrom(toMs(first.in_at) + early * MINUTE, rules.nights),
});

const priceWork = ({ entries, terms: datedTerms, rules, prices, days, bank_holidays: bankHolidays }) => {
  const inOrder = sortBy(
    entries,
    (entry) => entry.in_at,
    (entry) => entry.id,
  );
  const [lines, paidTimes] = [[], []];
  let basicSoFar = 0;
  for (const [date, onDay] of groupBy(inOrder, (entry) => entry.work_date)) {
    const terms = termsOn(datedTerms, date);
    const dayTimes = paidTimeOf(
      onDay,
      rules,
      rules.early_minutes ? days.find((day) => day.date === date)?.start_at : null,
    );
    const byPrice = dayTimes.filter(({ entry }) => terms.basis === 'price' || isOnPrice(entry, prices));
    const rest = dayTimes.filter((paid) => !byPrice.includes(paid));
    paidTimes.push(...dayTimes);
    lines.push(...byPrice.map((paid) => entryLine(paid, BY_PRICE)));
    if (terms.basis === 'day') lines.push(...priceByDay(rest, terms, rules, countedHalvesOf(onDay, prices)));
    if (terms.basis === 'hour') {
      const overtime = terms.overtime ? overtimeOn(dayTimes, rules, bankHolidays) : NO_OVERTIME;
      const priced = priceByHour(rest, terms, { ...overtime, basicSoFar });
      lines.push(...priced.lines);
      basicSoFar = priced.basicSoFar;
    }
  }
  return { lines, paidTimes };
};

const shareLines = ({ prices, user_id: userId, week_start: monday }) =>
  prices
    .filter((price) => price.to <= addDays(monday, 6))
    .map((price) =>
      newLine({
        kind: 'share',
        source_id: price.id,
        date: price.to,
        job_id: price.job_id,
        pence: shareOf(price, userId).amount_pence,
        description: price.description ?? null,
      }),
    );

const extraLine = (extra) =>
  newLine({
    ...pick(extra, ['date', 'job_id', 'description']),
    source_id: extra.id,
    kind: 'extra',
    pence: extra.amount_pence,
  });

const NOTHING_MORE = { rules: NO_PAY_RULES, extras: [], prices: [], days: [], bank_holidays: [] };

/**
 * The week has the `entries` to pay for, the person's dated `terms`, their `days` from the rota, and the `prices` that they share in.
 * Returns the `lines`, and in `paidTimes` what came off each entry.
 */
export const priceWeek = (given) => {
  const week = { ...NOTHING_MORE, ...given };
  const work = priceWork(week);
  const offOn = (day) => {
    const hasWorked = week.entries.some((entry) => entry.work_date === day.date && entry.minutes > 0);
    const facts = {
      ...pick(week, ['user_id', 'rules', 'holiday']),
      day,
      hasWorked,
      terms: termsOn(week.terms, day.date),
    };
    return daysOffLines(
      facts,
      work.lines.filter((line) => line.date === day.date),
    );
  };
  const daysOff = week.days.filter((day) => day.absences.length || day.is_bank_holiday).flatMap(offOn);
  return { ...work, lines: [...work.lines, ...shareLines(week), ...week.extras.map(extraLine), ...daysOff] };
};

const withStatus = (week, statuses) => ({
  ...week,
  entries: week.entries.filter((entry) => statuses.includes(entry.status)),
});

/** What is owed, and so what is stored. */
export const priceApproved = (week) => priceWeek(withStatus(week, ['approved']));

/** What the week will come to if everything submitted is approved. */
export const priceExpected = (week) => priceWeek(withStatus(week, ['approved', 'submitted']));
