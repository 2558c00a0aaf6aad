// With an early allowance, pay depends on when a gang was due. So a change to a day that has passed can move approved pay.
import { groupBy, sum } from '../../../../rules/basics/collections.js';
import { pounds } from '../../../../rules/basics/money.js';
import { forbidden, unconfirmed } from '../../../../rules/basics/refusal.js';
import { isAdmin } from '../../../../rules/basics/roles.js';
import { addDays, today } from '../../../../rules/basics/time.js';
import { totalPence } from '../../../../rules/pay/lines.js';
import { priceApproved } from '../../../../rules/pay/priceWeek.js';
import { isExpectedAnyDay } from '../../../../rules/rota/visits.js';
import { findWeeks } from '../hours/review.js';
import { loadWeeks, storedLinesOf } from '../pay/weeks.js';
import { everInGangs } from '../rota/reach.js';

const ON_EVERY_DAY = ['gang_id', 'job_id', 'from', 'start_time', 'stop_order'];

/** The first date on which a change makes any difference. */
export const firstDayChanged = ({ before, after }) => {
  const onlyEndMoved =
    before &&
    after &&
    ON_EVERY_DAY.every((field) => before[field] === after[field]) &&
    isExpectedAnyDay(before) === isExpectedAnyDay(after);
  if (!onlyEndMoved) return [before?.from, after?.from].filter(Boolean).sort()[0];
  return before.to === after.to ? today() : addDays([before.to, after.to].filter(Boolean).sort()[0], 1);
};

/** Call it once the visits have been changed. Only an admin may move approved pay, and only once they have been told how much. */
export const checkApprovedPay = async (store, { gangIds, from }, confirmed) => {
  const weeks = await findWeeks(store, { userIds: await everInGangs(store, gangIds), from, to: today() });
  if (!weeks.length) return;
  const stored = groupBy(await storedLinesOf(store, weeks), (line) => line.user_id);
  const moves = [...groupBy(await loadWeeks(store, weeks), (week) => week.user_id)]
    .map(
      ([userId, own]) =>
        totalPence(own.flatMap((week) => priceApproved(week).lines)) - totalPence(stored.get(userId) ?? []),
    )
    .filter(Boolean);
  if (!moves.length) return;
  const whom = moves.length === 1 ? 'one person' : `${moves.length} people`;
  const what = `This changes when the gang was due, and so moves ${pounds(sum(moves, Math.abs))} of approved pay for ${whom}.`;
  if (!isAdmin(store.actor)) throw forbidden(`${what} Only an admin can do that.`);
  if (!confirmed) throw unconfirmed(what);
};
