// Measures what a change moves by pricing the weeks in its reach before it and after it. A wide reach is measured in steps.
import { chunks } from '../../../../rules/basics/collections.js';
import { addDays, today } from '../../../../rules/basics/time.js';
import { movesBetween } from '../../../../rules/pay/moves.js';
import { priceApproved, priceExpected } from '../../../../rules/pay/priceWeek.js';
import { distinctWeeks, loadWeeks, weekKey } from '../pay/weeks.js';
import { findWeeks, peopleAtATime } from './findWeeks.js';

const linesOf = (price, week) => (week ? price(week).lines.map((line) => ({ ...line, user_id: week.user_id })) : []);

/** The actor's own bank holidays are looked at however far off they are, or a distant one could be gained unseen. */
const weeksIn = async (store, part) => {
  const own = { ...part, userIds: part.userIds.filter((id) => id === store.actor.id) };
  const horizon = part.to ?? addDays([part.from ?? '', today()].sort()[1], 366);
  return distinctWeeks([
    ...(await findWeeks(store, part)),
    ...(own.userIds.length ? await findWeeks(store, own, horizon) : []),
  ]);
};

/** For the people of the `step`th part of each reach. `results` gathers each week's moves, by its key, over all steps. */
export const startMeasuring = (store, step, results) => {
  const [parts, before] = [[], new Map()];
  let isLastStep = true;

  const add = async (reach) => {
    const groups = chunks(reach.userIds, peopleAtATime(reach.from));
    isLastStep &&= groups.length <= step + 1;
    if (!groups[step]) return;
    parts.push({ ...reach, userIds: groups[step] });
    for (const week of await loadWeeks(store, await weeksIn(store, parts.at(-1))))
      if (!before.has(weekKey(week))) before.set(weekKey(week), week);
  };

  const finish = async () => {
    const weeks = [...before.values()];
    for (const part of parts) weeks.push(...(await weeksIn(store, part)));
    for (const week of await loadWeeks(store, distinctWeeks(weeks))) {
      const movesBy = (price) => movesBetween(linesOf(price, before.get(weekKey(week))), linesOf(price, week));
      const own = week.user_id === store.actor.id ? movesBy(priceExpected) : [];
      if (!results.has(weekKey(week))) results.set(weekKey(week), { moves: movesBy(priceApproved), own });
    }
    return isLastStep;
  };

  return { add, finish };
};
