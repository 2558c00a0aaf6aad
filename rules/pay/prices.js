// A price is { id, job_id, from, to, amount_pence, shares }, and a share { user_id, amount_pence }.
import { sum } from '../basics/collections.js';
import { scale } from '../basics/money.js';
import { dateWithin } from '../basics/time.js';

export const LONGEST_PRICE_DAYS = 92;

/** Whether one of a person's `prices` pays for the entry, so that nothing else does. */
export const isOnPrice = (entry, prices) =>
  prices.some((price) => price.job_id === entry.job_id && dateWithin(entry.work_date, price.from, price.to));

export const shareOf = (price, userId) => price.shares.find((share) => share.user_id === userId);

/** `pence` in proportion to `weights`, adding up to the penny. With no weight at all, nobody has any. */
export const shareOut = (pence, weights) => {
  const upTo = (count) => sum(weights.slice(0, count), (weight) => weight);
  const total = upTo(weights.length);
  return weights.map((_, place) => total && scale(pence, upTo(place + 1), total) - scale(pence, upTo(place), total));
};
