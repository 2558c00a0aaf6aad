// The one way that stored lines change, and with them each job's totals.
import { groupBy } from '../../../../rules/basics/collections.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { JOB_TOTALS, jobTotalMoves, LINE_KEY, LINE_VALUES, priceFrom, reconcile } from '../../../../rules/pay/lines.js';
import { isWork } from '../../../../rules/pay/kinds.js';
import { priceApproved } from '../../../../rules/pay/priceWeek.js';
import { announce } from '../plumbing/live.js';
import { nextHolidayWeeks } from './holidayPay.js';
import { loadWeeks, storedLinesOf } from './weeks.js';

const KEY = ['user_id', ...LINE_KEY];
const WRITTEN = [...KEY, ...LINE_VALUES, 'corrects'];

const SAVE = `
  WITH written AS (
    INSERT INTO pay_lines (company_id, ${WRITTEN}) SELECT $1, ${WRITTEN} FROM json_populate_recordset(NULL::pay_lines, $2)
    ON CONFLICT (${KEY}) DO UPDATE SET ${LINE_VALUES.map((column) => `${column} = excluded.${column}`)},
      former_rate_pence = CASE WHEN pay_lines.last_run_id IS NOT NULL THEN coalesce(pay_lines.former_rate_pence, pay_lines.rate_pence, 0) END
  ), removed AS (
    DELETE FROM pay_lines l USING json_populate_recordset(NULL::pay_lines, $3) gone
    WHERE l.company_id = $1 AND ${KEY.map((column) => `l.${column} = gone.${column}`).join(' AND ')}
  )
  INSERT INTO job_totals AS total (company_id, job_id, ${JOB_TOTALS})
  SELECT $1, job_id, ${JOB_TOTALS} FROM json_populate_recordset(NULL::job_totals, $4) ORDER BY job_id
  ON CONFLICT (job_id) DO UPDATE SET ${JOB_TOTALS.map((column) => `${column} = total.${column} + excluded.${column}`)}`;

const byPerson = (rows) => groupBy(rows, (row) => row.user_id);

const pricesByEntry = (lines) => {
  const linesOf = groupBy(
    lines.filter((line) => isWork(line) && line.live !== false),
    (line) => line.source_id,
  );
  return (entryId) => priceFrom(linesOf.get(entryId));
};

const priceAndSave = async (store, weeks) => {
  const stored = weeks.length ? await storedLinesOf(store, weeks) : [];
  const priced = weeks.flatMap((week) => priceApproved(week).lines.map((line) => ({ ...line, user_id: week.user_id })));
  const [storedOf, pricedOf] = [byPerson(stored), byPerson(priced)];
  const edits = [...byPerson(weeks).keys()].map((userId) =>
    reconcile(storedOf.get(userId) ?? [], pricedOf.get(userId) ?? []),
  );
  const [write, remove] = [edits.flatMap((edit) => edit.write), edits.flatMap((edit) => edit.remove)];
  if (write.length || remove.length) {
    await store.sql(
      SAVE,
      [write, remove, jobTotalMoves(stored, priced)].map((rows) => JSON.stringify(rows)),
    );
    announce(
      store.actor.company_id,
      TOPIC.pay,
      [...write, ...remove].map((line) => line.user_id),
    );
  }
  return { stored, priced, changed: [...write, ...remove] };
};

/** `changedEntries` may not be stored yet. */
const followIntoHoliday = async (store, changed, changedEntries) => {
  for (let after = changed; after.length;) {
    const weeks = await nextHolidayWeeks(store, after);
    await priceAndSave(store, await loadWeeks(store, weeks, { changedEntries }));
    after = weeks.map((week) => ({ user_id: week.user_id, date: week.week_start }));
  }
};

/**
 * Prices weeks from `loadWeeks` and stores what differs. Their people's ledgers must be locked.
 * Returns functions that give an entry's price `before` and `after`.
 */
export const storeLines = async (store, weeks) => {
  const { stored, priced, changed } = await priceAndSave(store, weeks);
  await followIntoHoliday(
    store,
    changed,
    weeks.flatMap((week) => week.entries),
  );
  return { before: pricesByEntry(stored), after: pricesByEntry(priced) };
};
