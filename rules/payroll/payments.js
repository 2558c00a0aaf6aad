// A payment is { element, description, quantity, rate, pct }: `quantity` in hundredths, and `rate` in hundredths of a penny.
// A package multiplies hours by rate itself, so its total can be pence away from the run's.
import { sum } from '../basics/collections.js';
import { scale } from '../basics/money.js';
import { atMultiplier, BASIC } from '../pay/payRules.js';

export const paymentPence = ({ quantity, rate, pct = BASIC }) => atMultiplier(quantity, rate, pct, 10_000);

export const hoursOf = (parts) =>
  scale(
    sum(parts, (part) => part.minutes),
    100,
    60,
  );

export const daysOf = (parts) => 50 * sum(parts, (part) => part.half_days);

export const lumpSum = (element, description, pence) => ({ element, description, quantity: 100, rate: pence * 100 });
