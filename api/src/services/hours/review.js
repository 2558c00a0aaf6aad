// A change of terms, pay rules or the rota can alter the flags and lines of many weeks. It notes them in its own transaction,
// and they are then worked through a few at a time, so that nobody's tap waits long and a crash loses none.
import { chunks, groupBy, unique } from '../../../../rules/basics/collections.js';
import { daysBetween, endOfDay, startOfDay, today } from '../../../../rules/basics/time.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { reflagged } from '../../../../rules/hours/changes.js';
import { followUp, transaction } from '../../db/connection.js';
import { sharePay } from '../pay/lines.js';
import { entriesOfWeeks, loadWeeks, weekKey, weekOfEntry } from '../pay/weeks.js';
import { reportFault } from '../plumbing/faults.js';
import { writeInSteps } from '../plumbing/givingWay.js';
import { announce } from '../plumbing/live.js';
import { everInGang, withSupervisors } from '../rota/reach.js';
import { lockLedgers } from './ledger/load.js';
import { repriceWeeks } from './ledger/pricing.js';
import { saveChanges } from './ledger/save.js';

const WEEKS_AT_A_TIME = 25;
const SPANS_AT_A_TIME = 10;

const mondayOf = (date) => `${date} + 1 - extract(isodow FROM ${date})::int`;

// $2 is the people. $3 and $4 are the dates, and $5 and $6 their instants.
const WEEKS_WITH_PAY = `
  WITH people AS (SELECT id FROM users WHERE company_id = $1 AND id = ANY ($2))
  SELECT DISTINCT user_id, ${mondayOf('date')} AS week_start FROM (
    SELECT user_id, work_date AS date FROM clock_entries
    WHERE company_id = $1 AND user_id = ANY ($2) AND in_at >= $5 AND in_at < $6 AND status <> 'approved'
    UNION ALL SELECT user_id, date FROM pay_lines WHERE user_id = ANY ($2) AND date BETWEEN $3 AND $4
    UNION ALL SELECT user_id, date FROM extras WHERE user_id = ANY ($2) AND date BETWEEN $3 AND $4
    UNION ALL SELECT p.id, day::date FROM absences b
    JOIN people p ON p.id = b.user_id OR p.id IN (${everInGang('b.gang_id')}),
    generate_series(greatest(b."from", $3)::timestamp, least(b."to", $4)::timestamp, '1 day') day
    WHERE b.company_id = $1 AND b."to" >= $3 AND b."from" <= $4
  ) dated`;

// Everyone's last few days are quickly read, and so are a few people's years.
const peopleAtATime = (from) => (daysBetween(from, today()) < 14 ? 500 : 20);

/** The weeks between two dates, of which either may be open, that hold hours, extras or absences. With no `userIds`, everyone's. */
export const findWeeks = async (store, { userIds, from, to }) => {
  const [first, last] = [from ?? '2000-01-01', to ?? '2099-12-31'];
  const ids = userIds ?? (await store.sql('SELECT id FROM users WHERE company_id = $1')).map((user) => user.id);
  const weeks = [];
  for (const some of chunks(ids, peopleAtATime(first)))
    weeks.push(...(await store.sql(WEEKS_WITH_PAY, [some, first, last, startOfDay(first), endOfDay(last)])));
  return weeks;
};

const reflag = async (store, weeks) => {
  const weekFor = new Map(weeks.map((week) => [weekKey(week), week]));
  const entries = await entriesOfWeeks(store, weeks, '*');
  const changes = entries.flatMap((entry) => {
    const week = weekFor.get(weekKey(weekOfEntry(entry)));
    const absencesOn = (date) => week.days_off.filter((absence) => absence.date === date);
    const change = reflagged(entry, { terms: week.terms, absencesOn });
    return change ? { ...change, company_id: entry.company_id, actor_id: week.actor_id } : [];
  });
  if (changes.length) await saveChanges(changes);
};

/** Resolves false once none is left. */
const reviewSome = (store) =>
  transaction(async () => {
    await sharePay(store);
    const next = await store.sql(
      'SELECT user_id, week_start FROM weeks_to_review WHERE company_id = $1 ORDER BY week_start, user_id LIMIT $2',
      [WEEKS_AT_A_TIME],
    );
    if (!next.length) return false;
    await lockLedgers(
      store,
      next.map((week) => week.user_id),
    );
    const claimed = await store.sql(
      `DELETE FROM weeks_to_review w USING json_populate_recordset(NULL::weeks_to_review, $2) next
       WHERE w.company_id = $1 AND (w.week_start, w.user_id) = (next.week_start, next.user_id)
       RETURNING w.user_id, w.week_start, w.actor_id`,
      [JSON.stringify(next)],
    );
    const weeks = await loadWeeks(store, claimed);
    await reflag(store, weeks);
    await repriceWeeks(store, weeks);
    announce(
      store.actor.company_id,
      TOPIC.entries,
      await withSupervisors(store, unique(next.map((week) => week.user_id))),
    );
    return true;
  });

const noteWeeks = (store, weeks, actorId) =>
  store.sql(
    `INSERT INTO weeks_to_review SELECT $1, week_start, user_id, $3 FROM json_populate_recordset(NULL::weeks_to_review, $2)
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(weeks), actorId],
  );

/** Turns a few people's spans into weeks. Resolves false once none is left. */
const findSomeWeeks = (store) =>
  transaction(async () => {
    await sharePay(store);
    const spans = await store.sql(
      `DELETE FROM spans_to_review WHERE id IN (
         SELECT id FROM spans_to_review WHERE company_id = $1 ORDER BY id LIMIT $2 FOR UPDATE
       ) RETURNING *`,
      [SPANS_AT_A_TIME],
    );
    for (const alike of groupBy(spans, (span) => [span.from, span.to, span.actor_id].join()).values()) {
      const weeks = await findWeeks(store, { ...alike[0], userIds: alike.map((span) => span.user_id) });
      await noteWeeks(store, weeks, alike[0].actor_id);
    }
    return spans.length > 0;
  });

export const finishReviews = async (store) => {
  for (const step of [findSomeWeeks, reviewSome]) await writeInSteps(() => step(store));
};

/**
 * Notes the weeks that a change affects (see `findWeeks`). They are reviewed after the commit and before the reply.
 * The transaction must have begun with `holdPay`.
 */
export const reviewWeeks = async (store, scope) => {
  if (scope.userIds) {
    // A tap that read the old terms or absences is sent round again.
    await lockLedgers(store, scope.userIds);
    const weeks = await findWeeks(store, scope);
    if (!weeks.length) return;
    await noteWeeks(store, weeks, store.actor.id);
  } else {
    // Even finding everyone's takes too long for one transaction.
    await store.sql(
      `INSERT INTO spans_to_review (company_id, user_id, actor_id, "from", "to")
       SELECT $1, id, $2, $3, $4 FROM users WHERE company_id = $1`,
      [store.actor.id, scope.from, scope.to],
    );
  }
  followUp(() => finishReviews(store).catch((error) => reportFault(error, 'Reviewing weeks')));
};
