// Weeks as timesheets show them: each entry's price and what came off it, and each person's lines, absences and hints.
import { byId, pick } from '../../../../rules/basics/collections.js';
import { isOffice } from '../../../../rules/basics/roles.js';
import { addDays, daysBetween, daysFrom, startOfDay, toInstant, weekStart } from '../../../../rules/basics/time.js';
import { AVERAGED_WEEKS, hintsFor } from '../../../../rules/hours/hints.js';
import { readTogether } from '../../db/connection.js';
import { priceEntries, withPricings } from '../pay/prices.js';
import { loadWeeks } from '../pay/weeks.js';

const WORKED = `status IN ('submitted', 'approved')`;

const loadHistories = (store, userIds, monday) =>
  store.sql(
    `SELECT person AS id,
       (SELECT sum(minutes) FROM clock_entries WHERE company_id = $1 AND user_id = person AND in_at >= $3 AND in_at < $5 AND ${WORKED}) AS minutes,
       (SELECT work_date FROM clock_entries WHERE company_id = $1 AND user_id = person AND ${WORKED} ORDER BY in_at LIMIT 1) AS first_date,
       (SELECT sum(half_days) FROM pay_lines WHERE user_id = person AND date BETWEEN $6::date - ${7 * (AVERAGED_WEEKS - 1)} AND $6::date + 6
         AND kind = 'absence' AND description IN ('holiday', 'sick')) AS half_days_off,
       (SELECT to_json(e) FROM (
         SELECT in_at, out_at, work_date FROM clock_entries
         WHERE company_id = $1 AND user_id = person AND in_at >= $3 AND in_at < $4 AND ${WORKED} ORDER BY in_at DESC LIMIT 1
       ) e) AS last_before
     FROM unnest($2::uuid[]) person`,
    [
      userIds,
      startOfDay(addDays(monday, -7 * (AVERAGED_WEEKS - 1))),
      startOfDay(monday),
      startOfDay(addDays(monday, 7)),
      monday,
    ],
  );

const hintsOf = (week, { minutes, last_before: last, first_date: first, half_days_off: halvesOff }) => {
  const weeksHere = Math.min(AVERAGED_WEEKS, daysBetween(weekStart(first ?? week.week_start), week.week_start) / 7 + 1);
  const weeks = weeksHere - halvesOff / 2 / (week.days[6].usual_days.length || 5);
  const worked = week.entries.filter((entry) => entry.status === 'submitted' || entry.status === 'approved');
  return hintsFor([...(last ? [{ ...last, in_at: toInstant(last.in_at) }] : []), ...worked], { minutes, weeks });
};

/** Each day's absences of one person, from a rota that the caller may see. */
export const absencesIn = (rota, userId, monday) =>
  daysFrom(monday, 7).flatMap((date) =>
    rota
      .dayOf(userId, date)
      .absences.map((absence) => ({ date, ...pick(absence, ['id', 'kind', 'half', 'gang_id', 'from', 'to']) })),
  );

/**
 * Prices one week for `userIds`. `entries` are theirs that the caller may see.
 * Returns those entries with their prices, and `sheetOf(userId)`: { lines, datesWorked, hints }.
 */
export const loadWeekSheets = async (store, { monday, userIds, entries }) => {
  const wanted = userIds.map((userId) => ({ user_id: userId, week_start: monday }));
  const [weeks, histories] = await readTogether(
    async () => (await loadWeeks(store, wanted)).map(withPricings),
    async () => byId(await loadHistories(store, userIds, monday)),
  );
  const weekFor = new Map(weeks.map((week) => [week.user_id, week]));
  const seen = byId(entries);
  const sheetOf = (userId) => {
    const week = weekFor.get(userId);
    const seesAll = isOffice(store.actor) || userId === store.actor.id;
    return {
      lines: week.expected.lines.filter((line) => seesAll || seen.has(line.source_id)),
      datesWorked: week.entries.filter((entry) => !entry.dismissed).map((entry) => entry.work_date),
      hints: hintsOf(week, histories.get(userId)),
    };
  };
  return { entries: priceEntries(entries, weeks), sheetOf };
};
