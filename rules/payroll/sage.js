import { groupBy } from '../basics/collections.js';
import { scale } from '../basics/money.js';
import { forKind } from '../pay/kinds.js';
import { totalPence } from '../pay/lines.js';
import { atMultiplier } from '../pay/payRules.js';
import { daysOf, hoursOf, lumpSum } from './payments.js';

/** What Sage is sent for each person, at most one row of each. Their payment numbers are the firm's own. */
export const SAGE_ELEMENTS = {
  basic: 'Basic hours',
  time_and_half: 'Time and a half',
  double_time: 'Double time',
  other_overtime: 'Other overtime',
  days: 'Day rate',
  extras: 'Extras',
  corrections: 'Corrections',
  prices: 'Price work',
  holiday: 'Holiday pay',
  days_off: 'Other paid days off',
};

export const USUAL_SAGE_NUMBERS = Object.fromEntries(
  Object.keys(SAGE_ELEMENTS).map((element, index) => [element, index + 1]),
);

const dayOffElement = (part) => (part.description === 'holiday' ? 'holiday' : 'days_off');

const ELEMENT_OF = {
  hour: (part) => ({ 100: 'basic', 150: 'time_and_half', 200: 'double_time' })[part.pct] ?? 'other_overtime',
  day: () => 'days',
  share: () => 'prices',
  off_hours: dayOffElement,
  off_days: dayOffElement,
  top_up: dayOffElement,
  extra: () => 'extras',
};

const QUANTITY_OF = { hour: hoursOf, day: daysOf };

// Two rates in one element go as their average.
const paymentOf = (element, parts) => {
  const quantity = element !== 'corrections' && QUANTITY_OF[parts[0].kind]?.(parts);
  if (!quantity) return lumpSum(element, null, totalPence(parts));
  const rate =
    parts.length > 1
      ? scale(totalPence(parts), 10_000, quantity)
      : atMultiplier(100, parts[0].rate_pence, parts[0].pct, 1);
  return { element, quantity, rate };
};

/** `parts` all hold money. Corrections go as one sum: back pay has no hours, and a package may refuse hours below nothing. */
export const sagePayments = (parts) => {
  const partsOf = groupBy(parts, (part) => (part.correction ? 'corrections' : forKind(ELEMENT_OF, part)(part)));
  return Object.keys(SAGE_ELEMENTS)
    .filter((element) => partsOf.has(element))
    .map((element) => paymentOf(element, partsOf.get(element)));
};

/** Sage keeps any value that a file does not mention, so whatever the last file held is set to nothing. */
export const clearing = (payments, lastPayments) =>
  lastPayments
    .filter((last) => !payments.some((payment) => payment.element === last.element))
    .map(({ element }) => ({ element, quantity: 0, rate: 0 }));
