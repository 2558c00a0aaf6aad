// Brings flags and stored lines up to date after a change. It goes a few weeks at a time, so that nobody's tap waits long,
// and from a stored queue, so that a crash loses none.
import { unique } from '../../../../rules/basics/collections.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { reflagged } from '../../../../rules/hours/changes.js';
import { sql, transaction } from '../../db/connection.js';
import { lockLedgers } from '../hours/ledger/load.js';
import { repriceWeeks } from '../hours/ledger/pricing.js';
import { saveChanges } from '../hours/ledger/save.js';
import { pricingHorizon } from '../pay/holidayPay.js';
import { entriesOfWeeks, loadWeeks, weekKey, weekOfEntry } from '../pay/weeks.js';
import { writeInSteps } from '../plumbing/givingWay.js';
import { announce } from '../plumbing/live.js';
import { withSupervisors } from '../rota/reach.js';
import { findWeeks, peopleAtATime } from './findWeeks.js';
import { holdPay, isBehind, queueDatesInView } from './queue.js';

const WEEKS_AT_A_TIME = 25;

const reflag = async (store, weeks) => {
  const weekFor = new Map(weeks.map((week) => [weekKey(week), week]));
  const entries = await entriesOfWeeks(store, weeks, '*');
  const changes = entries.flatMap((entry) => {
    const week = weekFor.get(weekKey(weekOfEntry(entry)));
    const change = reflagged(entry, { ...week, dayOn: (date) => week.days.find((day) => day.date === date) });
    return change ? { ...change, company_id: entry.company_id, actor_id: week.actor_id } : [];
  });
  if (changes.length) await saveChanges(changes);
};

const repriceNextWeeks = async (store) => {
  const next = await store.sql(
    `DELETE FROM weeks_to_review WHERE company_id = $1 AND (week_start, user_id) IN (
       SELECT week_start, user_id FROM weeks_to_review WHERE company_id = $1 ORDER BY week_start, user_id LIMIT $2
     ) RETURNING user_id, week_start, actor_id`,
    [WEEKS_AT_A_TIME],
  );
  if (!next.length) return;
  const userIds = unique(next.map((week) => week.user_id));
  await lockLedgers(store, userIds);
  const weeks = await loadWeeks(store, next);
  await reflag(store, weeks);
  await repriceWeeks(store, weeks);
  announce(store.actor.company_id, TOPIC.entries, await withSupervisors(store, userIds));
};

/** Turns the oldest span, and some others with its dates, into weeks. */
const findNextWeeks = async (store) => {
  const [span] = await store.sql('SELECT * FROM spans_to_review WHERE company_id = $1 ORDER BY id LIMIT 1');
  if (!span) return;
  const alike = await store.sql(
    `DELETE FROM spans_to_review WHERE id IN (
       SELECT id FROM spans_to_review
       WHERE company_id = $1 AND (actor_id, "from", "to") IS NOT DISTINCT FROM ($2::uuid, $3::date, $4::date) ORDER BY id LIMIT $5
     ) RETURNING user_id`,
    [span.actor_id, span.from, span.to, peopleAtATime(span.from)],
  );
  const userIds = alike.map((each) => each.user_id);
  // A tap that read the old terms or absences is sent round again.
  await lockLedgers(store, userIds);
  await store.sql(
    `INSERT INTO weeks_to_review SELECT $1, week_start, user_id, $3 FROM json_populate_recordset(NULL::weeks_to_review, $2)
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(await findWeeks(store, { ...span, userIds })), span.actor_id],
  );
};

const WAITING = 'SELECT company_id FROM weeks_to_review UNION ALL SELECT company_id FROM spans_to_review';

export const companiesToReprice = () =>
  sql(`SELECT company_id FROM (${WAITING}) waiting UNION SELECT id FROM companies WHERE ${isBehind('$1::date')}`, [
    pricingHorizon(),
  ]);

/** One short step, under the pay lock. Resolves with whether any is left. */
export const repriceSome = async (store) => {
  await queueDatesInView(store);
  await findNextWeeks(store);
  await repriceNextWeeks(store);
  return (await store.sql(`SELECT FROM (${WAITING}) waiting WHERE company_id = $1 LIMIT 1`)).length > 0;
};

export const finishRepricing = (store) =>
  writeInSteps(() => transaction(() => holdPay(store).then(() => repriceSome(store))));
