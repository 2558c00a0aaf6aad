import { pounds } from '../../../rules/basics/money.js';
import { hoursAndMinutes } from '../../../rules/basics/time.js';
import { forKind, kindOf } from '../../../rules/pay/kinds.js';
import { exactly, multipliesOut } from '../../../rules/payroll/corrections.js';
import { isUnpricedLine } from '../../../rules/pay/lines.js';
import { BASIC, PAID_DAYS_OFF, TIME_AND_A_THIRD } from '../../../rules/pay/payRules.js';
import { ABSENCE_KINDS } from '../../../rules/rota/absences.js';
import { dayName } from './format';

const MULTIPLIERS = {
  125: 'time and a quarter',
  [TIME_AND_A_THIRD]: 'time and a third',
  150: 'time and a half',
  200: 'double time',
};

export const multiplierName = (pct) => MULTIPLIERS[pct] ?? `${pct}%`;

export const daysInWords = (halves) => {
  if (!halves) return '0 days';
  const size = Math.abs(halves);
  return `${halves < 0 ? '-' : ''}${Math.floor(size / 2) || ''}${size % 2 ? '½' : ''} ${size > 2 ? 'days' : 'day'}`;
};

const at = (rate) => (typeof rate === 'number' ? ` at ${pounds(rate)}` : '');

const times = (pct) => (pct === BASIC ? '' : `, ${multiplierName(pct)}`);

const dayOffName = (part) => PAID_DAYS_OFF[part.description] ?? ABSENCE_KINDS[part.description];

const quantityOf = (part, amount) =>
  kindOf(part).measure === 'minutes' ? hoursAndMinutes(amount) : daysInWords(amount);

/** "8:00 at £20.00, time and a half", or for back pay "7:00 at £3.00 more". */
const measured = (part) => {
  const quantity = quantityOf(part, part.over || part[kindOf(part).measure]);
  if (part.over)
    return `${quantity} at ${pounds(Math.abs(part.rise_pence))} ${part.rise_pence > 0 ? 'more' : 'less'}${times(part.pct)}`;
  return `${quantity}${at(part.rate_pence)}${times(part.pct)}`;
};

const withDayOff = (part) => `${dayOffName(part)}, ${measured(part)}`;

const LABELS = {
  hour: measured,
  day: measured,
  price: (part) => `${hoursAndMinutes(part.minutes)} on price work`,
  share: (part) => ['Share of a price', part.description].filter(Boolean).join(', '),
  off_hours: withDayOff,
  off_days: withDayOff,
  top_up: () => 'Holiday, up to the average week',
  extra: (part) => [part.description, part.date && dayName(part.date, 'dddd')].filter(Boolean).join(', '),
  absence: dayOffName,
};

const valueOf = (part) => {
  if (part.kind === 'absence') return daysInWords(part.half_days);
  if (part.kind === 'price') return 'paid by price';
  if (isUnpricedLine(part) && !part.pence) return 'unpriced';
  return typeof part.pence === 'number' ? pounds(part.pence) : '';
};

// One entry's share of a day, or a correction in a run from before 0.3.0, is no quantity at a rate.
const isPlainSum = (part) => kindOf(part).measure && typeof part.pence === 'number' && !multipliesOut(part);

/** A line of pay, or several added up, as { label, value }. */
export const describePart = (part) => {
  const plain = part.correction ? 'earlier pay' : `Part of a day${at(part.rate_pence)}`;
  const label = isPlainSum(part) ? plain : forKind(LABELS, part)(part);
  return { label: part.correction ? `Correction: ${label}` : label, value: valueOf(part) };
};

/** Parts as lines that each multiply out, and that add up to their total. */
export const describeParts = (given) => {
  const { parts, rounding_pence: rounding } = exactly(given);
  return [
    ...parts.map(describePart),
    ...(rounding ? [{ label: 'Rounding, shift by shift', value: pounds(rounding) }] : []),
  ];
};

export const describeTerms = ({ basis, rate_pence: rate, overtime }) => {
  if (basis === 'price') return 'By price';
  if (rate === null) return 'No rate';
  return basis === 'day' ? `${pounds(rate)} a day` : `${pounds(rate)} an hour${overtime ? '' : ', no overtime'}`;
};

export const describeHint = (hint) =>
  hint.kind === 'short_rest'
    ? `Only ${hoursAndMinutes(hint.minutes)} rest before ${dayName(hint.date, 'dddd')}`
    : `Averages ${hoursAndMinutes(hint.minutes)} a week over ${hint.weeks} weeks`;
