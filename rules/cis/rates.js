import { cisRateOf, isSubcontractor } from './cis.js';
import { cisStatusOn } from './statuses.js';

const timesUnderCis = (person) => [...(person.earlier_cis ?? []), person].filter(isSubcontractor);

export const hasBeenSubcontractor = (person) => timesUnderCis(person).length > 0;

/**
 * The status that sets the rate of a payment on `date`. If they were not a subcontractor then, it is the last that they had
 * before, or else their first. It is undefined for someone who has never been one.
 */
export const statusForPayment = (person, date) => {
  const onDate = { cis_status: cisStatusOn(person, date) };
  const times = timesUnderCis(person);
  const nearest = times.filter(({ until }) => until <= date).pop() ?? times[0];
  return (isSubcontractor(onDate) ? onDate : nearest)?.cis_status;
};

/** Refuses someone who has never been a subcontractor, unless a pay run knows their `formerStatus`. */
export const cisRateOn = (person, date, formerStatus) =>
  cisRateOf({ ...person, cis_status: statusForPayment(person, date) ?? formerStatus });

/** A payment's rate unless the office chooses another. A correction keeps that of the payment `corrected`, as it was withheld. */
export const usualRateOf = (person, date, { corrected, formerStatus } = {}) =>
  corrected?.user_id === person.id ? corrected.rate_pct : cisRateOn(person, date, formerStatus);
