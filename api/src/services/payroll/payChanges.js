// What a change that reprices the past would move, worked out without storing anything.
import { chunks, groupBy, sortBy, sum } from '../../../../rules/basics/collections.js';
import { inDateOrder } from '../../../../rules/basics/time.js';
import { totalPence } from '../../../../rules/pay/lines.js';
import { priceExpected } from '../../../../rules/pay/priceWeek.js';
import { firstDifference } from '../../../../rules/pay/terms.js';
import { User } from '../../models/User.js';
import { findWeeks } from '../hours/review.js';
import { loadWeeks } from '../pay/weeks.js';
import { termsOfPerson } from '../people/terms.js';
import { supposeRules } from './payRules.js';

const WEEKS_AT_A_TIME = 100;

const supposeTerms = async (store, { user_id: userId, rows }) => {
  await store(User).get(userId);
  const terms = inDateOrder(rows);
  return {
    scope: { userIds: [userId], from: firstDifference(await termsOfPerson(store, userId), terms) },
    suppose: (loaded) => ({ ...loaded, termsOf: new Map([[userId, terms]]) }),
  };
};

const supposeBankHoliday = ({ date, name }) => ({
  scope: { from: date, to: date },
  suppose: ({ records, ...loaded }) => {
    const others = records.bank_holidays.filter((holiday) => holiday.date !== date);
    return { ...loaded, records: { ...records, bank_holidays: [...others, ...(name ? [{ date, name }] : [])] } };
  },
});

const supposing = (store, change) => {
  if (change.terms) return supposeTerms(store, change.terms);
  if (change.bank_holiday) return supposeBankHoliday(change.bank_holiday);
  return supposeRules(store, change.rules, change.cancelled_rules_from);
};

/** How many people's pay it moves for hours already worked, and by how much up and down. */
export const previewPayChange = async (store, change) => {
  const { scope, suppose } = await supposing(store, change);
  const payFor = (week) => totalPence(priceExpected(week).lines);
  const moves = [];
  for (const weeks of chunks(
    sortBy(await findWeeks(store, scope), (week) => week.week_start),
    WEEKS_AT_A_TIME,
  )) {
    const [before, after] = [await loadWeeks(store, weeks), await loadWeeks(store, weeks, { suppose })];
    moves.push(
      ...weeks.map((week, index) => ({ user_id: week.user_id, pence: payFor(after[index]) - payFor(before[index]) })),
    );
  }
  const byPerson = [
    ...groupBy(
      moves.filter((move) => move.pence),
      (move) => move.user_id,
    ).values(),
  ].map(totalPence);
  return {
    people: byPerson.length,
    more_pence: sum(byPerson, (pence) => Math.max(0, pence)),
    less_pence: sum(byPerson, (pence) => Math.max(0, -pence)),
  };
};
