// Who may move whose pay. A move is how far one kind of a person's lines changed on one date.
import { groupBy, sum } from '../basics/collections.js';
import { pounds } from '../basics/money.js';
import { forbidden } from '../basics/refusal.js';
import { isAdmin, isOffice } from '../basics/roles.js';
import { addUp, amountsFrom, holdsSomething, totalPence } from './lines.js';
import { isWork } from './kinds.js';

export const movesBetween = (before, after) => {
  const undone = before.map((line) => ({ ...line, ...amountsFrom((field) => -line[field]) }));
  return addUp([...undone, ...after], ['user_id', 'date', 'kind', 'description']).filter(holdsSomething);
};

/** Such as "This changes approved pay for 2 people: £40.00 more." Null if nobody's total moves. */
export const describeMoves = (moves) => {
  const totals = [...groupBy(moves, (move) => move.user_id).values()].map(totalPence).filter(Boolean);
  if (!totals.length) return null;
  const [more, less] = [1, -1].map((sign) => sum(totals, (pence) => Math.max(0, sign * pence)));
  const amounts = [more && `${pounds(more)} more`, less && `${pounds(less)} less`].filter(Boolean);
  return `This changes approved pay for ${totals.length === 1 ? '1 person' : `${totals.length} people`}: ${amounts.join(' and ')}.`;
};

const addsToPayOrHoliday = (moves) =>
  totalPence(moves) > 0 ||
  sum(moves, (move) => (move.kind === 'absence' && move.description === 'holiday' ? move.half_days : 0)) > 0;

/**
 * `moves` are of approved pay, and `own` of the actor's, waiting hours included. `takenUntil` is the last date that a run took.
 * An extra, a price, a sub or a day off `isAddition`. Raining off a whole gang `mayPayActor`.
 */
export const checkMayMove = (actor, { moves, own, takenUntil, isAddition, mayPayActor }) => {
  if (isAdmin(actor)) return;
  if (!mayPayActor && addsToPayOrHoliday(own))
    throw forbidden('That adds to your own pay or holiday. Only an admin can do it.');
  if (!isAddition && moves.some(isWork))
    throw forbidden(
      `${(isOffice(actor) && describeMoves(moves)) || 'This changes approved hours.'} Only an admin can do that.`,
    );
  if (!isOffice(actor) && moves.some((move) => move.date <= takenUntil))
    throw forbidden('A pay run has already taken some of those days. Ask the office to do it.');
};
