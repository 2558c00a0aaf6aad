// What a person's day off counts as, and what it pays.
import { clamp, sortBy, sum } from '../basics/collections.js';
import { scale } from '../basics/money.js';
import { weekday } from '../basics/time.js';
import { halvesOf } from '../rota/absences.js';
import { newLine } from './lines.js';
import { normalMinutesOn, priceOfHalfDays, priceOfMinutes } from './payRules.js';

const isOverriddenByHours = ({ kind, half }) => !half && ['holiday', 'sick'].includes(kind);

/** Absences count only on a usual working day, and hours worked come before a whole day of holiday or sickness. */
export const countedAbsences = (day, hasWorked) =>
  day.is_usual ? day.absences.filter((absence) => !(hasWorked && isOverriddenByHours(absence))) : [];

const isBankHolidayOff = (day, hasWorked) =>
  day.is_bank_holiday && day.on_books && day.gang_id && day.usual_days.includes(weekday(day.date)) && !hasWorked;

/** In half days. Time on a price fills the day as any other does. */
const halvesPaidIn = (lines, rules) => {
  const minutes = sum(lines, (line) => line.minutes);
  const byHours = lines.some((line) => line.kind === 'price' && line.minutes)
    ? 1 + Number(minutes > rules.half_day_minutes)
    : 0;
  return Math.max(
    byHours,
    sum(lines, (line) => line.half_days),
  );
};

/** Rain only makes up what the day's `earlier` lines leave of a normal day. */
const payFor = (absence, { terms, rules, day }, earlier) => {
  const { rate_pence: rate } = terms;
  const upTo = (wanted, left) => (absence.kind === 'weather' ? clamp(left, 0, wanted) : wanted);
  const halves = halvesOf(absence).length;
  if (terms.basis === 'day') {
    const paid = upTo(halves, 2 - halvesPaidIn(earlier, rules));
    return paid && { kind: 'off_days', half_days: paid, rate_pence: rate, pence: priceOfHalfDays(paid, rate) };
  }
  const normal = normalMinutesOn(rules, weekday(day.date));
  const minutes = upTo(scale(normal, halves, 2), normal - sum(earlier, (line) => line.minutes));
  return minutes && { kind: 'off_hours', minutes, rate_pence: rate, pence: priceOfMinutes(minutes, rate) };
};

const topUpFor = (absence, { terms, rules, day, holiday }) => {
  const fixed = holiday?.fixed.find((each) => each.date === day.date);
  if (fixed) return scale(fixed.pence, halvesOf(absence).length, fixed.half_days);
  if (!holiday?.average_pence) return 0;
  const weekMinutes = sum(day.usual_days, (each) => normalMinutesOn(rules, each));
  const normalPay =
    terms.basis === 'day'
      ? priceOfHalfDays(2 * day.usual_days.length, terms.rate_pence)
      : priceOfMinutes(weekMinutes, terms.rate_pence);
  const share = normalMinutesOn(rules, weekday(day.date)) * halvesOf(absence).length;
  return weekMinutes && scale(Math.max(0, holiday.average_pence - normalPay), share, 2 * weekMinutes);
};

/**
 * The day's absences as counts, and what any of them pay. `facts` are { user_id, day, terms, rules, holiday, hasWorked }, and
 * `holiday` is { average_pence, fixed }: their average week, and the make-up of each day that a run has taken.
 */
export const daysOffLines = (facts, workLines) => {
  const { day, terms, rules, hasWorked } = facts;
  const lineOf = ({ id, kind }, values) => newLine({ source_id: id, date: day.date, description: kind, ...values });
  const absences = countedAbsences(day, hasWorked).filter((absence) => !absence.before_runs);
  const bankHoliday = isBankHolidayOff(day, hasWorked) ? [{ id: facts.user_id, kind: 'bank_holiday' }] : [];
  const payable = [...absences, ...bankHoliday].filter(
    ({ kind }) => terms.is_employee && rules.paid_off.includes(kind),
  );

  const paid = [];
  for (const absence of sortBy(payable, ({ kind }) => kind === 'weather')) {
    const pay = terms.rate_pence !== null && payFor(absence, facts, [...workLines, ...paid]);
    const topUp = absence.kind === 'holiday' && topUpFor(absence, facts);
    if (pay) paid.push(lineOf(absence, pay));
    if (topUp) paid.push(lineOf(absence, { kind: 'top_up', pence: topUp }));
  }
  return [
    ...paid,
    ...absences.map((absence) => lineOf(absence, { kind: 'absence', half_days: halvesOf(absence).length })),
  ];
};
