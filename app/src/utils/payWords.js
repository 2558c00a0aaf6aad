import { pounds } from '../../../rules/basics/money.js';
import { hoursAndMinutes } from '../../../rules/basics/time.js';
import { AVERAGED_WEEKS } from '../../../rules/hours/hints.js';
import { isUnpricedLine, isWork } from '../../../rules/pay/lines.js';
import { BASIC } from '../../../rules/pay/payRules.js';
import { ABSENCE_KINDS } from '../../../rules/rota/absences.js';
import { dayName } from './format';

const MULTIPLIERS = { 125: 'time and a quarter', 150: 'time and a half', 200: 'double time' };

export const multiplierName = (pct) => MULTIPLIERS[pct] ?? `${pct}%`;

export const daysInWords = (halves) => {
  const size = Math.abs(halves);
  return `${halves < 0 ? '-' : ''}${Math.floor(size / 2) || ''}${size % 2 ? '½' : ''} ${size > 2 ? 'days' : 'day'}`;
};

const at = (rate) => (typeof rate === 'number' ? ` at ${pounds(rate)}` : '');

const LABELS = {
  hour: (part) =>
    `${hoursAndMinutes(part.minutes)}${part.pct === BASIC ? at(part.rate_pence) || ' basic' : ` at ${multiplierName(part.pct)}`}`,
  day: (part) => `${part.half_days ? daysInWords(part.half_days) : 'Days'}${at(part.rate_pence)}`,
  price: (part) => `${hoursAndMinutes(part.minutes)} on price work`,
  extra: (part) => [part.description, part.date && dayName(part.date, 'dddd')].filter(Boolean).join(', '),
  absence: (part) => ABSENCE_KINDS[part.description],
};

const valueOf = (part) => {
  if (part.kind === 'absence') return daysInWords(part.half_days);
  if (part.kind === 'price') return 'paid by price';
  if (isUnpricedLine(part)) return 'unpriced';
  return typeof part.pence === 'number' ? pounds(part.pence) : '';
};

/** A line of pay, or several added up, as { label, value }. */
export const describePart = (part) => {
  const isBackPay = isWork(part) && !part.minutes && !part.half_days;
  const label = isBackPay ? `Change of rate, now${at(part.rate_pence) || ' by price'}` : LABELS[part.kind](part);
  return {
    label: part.correction ? `Correction: ${label}` : label,
    value: isBackPay ? pounds(part.pence) : valueOf(part),
  };
};

export const describeTerms = ({ basis, rate_pence: rate, overtime }) => {
  if (basis === 'price') return 'By price';
  if (rate === null) return 'No rate';
  return basis === 'day' ? `${pounds(rate)} a day` : `${pounds(rate)} an hour${overtime ? '' : ', no overtime'}`;
};

export const describeHint = (hint) =>
  hint.kind === 'short_rest'
    ? `Only ${hoursAndMinutes(hint.minutes)} rest before ${dayName(hint.date, 'dddd')}`
    : `Averages ${hoursAndMinutes(hint.minutes)} a week over ${AVERAGED_WEEKS} weeks`;
