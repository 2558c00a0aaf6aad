// The price form's shares, from its values and the server's draft.
import { sum } from '../../../../rules/basics/collections.js';
import { shareOut } from '../../../../rules/pay/prices.js';

const lastShareOf = (person, draft) =>
  draft.last_shares.find((share) => share.user_id === person.user_id)?.amount_pence ?? 0;

const WEIGHTS = { last: lastShareOf, hours: (person) => person.minutes, equal: () => 1 };

/** The gang's own people are in it to begin with: those who worked there, or before the work all of them. */
export const isInPrice = (person, values, draft) =>
  values.ticks[person.user_id] ??
  (person.in_gang && (person.minutes > 0 || draft.people.every((each) => !each.minutes)));

/** The ways of sharing that give everyone in it something, the likeliest first. */
export const splitsFor = (values, draft) => {
  const people = draft.people.filter((person) => isInPrice(person, values, draft));
  return [
    ...Object.keys(WEIGHTS).filter((split) => people.every((person) => WEIGHTS[split](person, draft) > 0)),
    'typed',
  ];
};

export const splitOf = (values, draft) =>
  [values.split, ...splitsFor(values, draft)].find((split) => splitsFor(values, draft).includes(split));

/** Each person who is in the price, with their `pence` and, unless it was typed, their `percent`. */
export const sharesOf = (values, draft) => {
  const people = draft.people.filter((person) => isInPrice(person, values, draft));
  const weigh = WEIGHTS[splitOf(values, draft)];
  if (!weigh) return people.map((person) => ({ ...person, pence: values.typed[person.user_id] ?? 0 }));
  const weights = people.map((person) => weigh(person, draft));
  const [amounts, total] = [shareOut(values.amount_pence ?? 0, weights), sum(weights, (weight) => weight)];
  return people.map((person, place) => ({
    ...person,
    pence: amounts[place],
    percent: Math.round((100 * weights[place]) / total),
  }));
};
