import { pick } from '../../../../../rules/basics/collections.js';
import { AUDITED_FIELDS, auditedValues } from '../../../../../rules/hours/settle.js';
import { prepared } from '../../../db/connection.js';
import { binder } from '../../../models/store.js';

const CHANGING = [...AUDITED_FIELDS, 'version', 'out_lat', 'out_lng', 'distance_m', 'finish_taps', 'checked', 'edited'];
const FIXED = ['id', 'user_id', 'in_lat', 'in_lng', 'in_accuracy_m', 'reason', 'clocked_by', 'received_at'];
const ALL = [...FIXED, ...CHANGING];
const EVENT = 'entity_id, actor_id, action, reason, detail, before, after, at';

const jobTotalChanges = (changes) => {
  const totals = new Map();
  const count = (entry, sign) => {
    if (entry?.status !== 'approved' || !entry.job_id) return;
    if (!totals.has(entry.job_id))
      totals.set(entry.job_id, { job_id: entry.job_id, approved_minutes: 0, labour_pence: 0 });
    totals.get(entry.job_id).approved_minutes += sign * entry.minutes;
    totals.get(entry.job_id).labour_pence += sign * (entry.cost_pence ?? 0);
  };
  for (const { before, after } of changes) {
    count(before, -1);
    count(after, 1);
  }
  return [...totals.values()].filter((total) => total.approved_minutes || total.labour_pence);
};

// A prepared statement is planned afresh each time if the planner can see how long its list is.
const idsIn = (placeholder) => `(SELECT ${placeholder}::uuid[])::uuid[]`;

// Skipping locked people means that a batch never waits for one of them while it holds the others.
const takeTurns = (versions, count) => `
  unmoved AS (
    UPDATE users SET ledger_version = ledger_version + 1 WHERE id = ANY (ARRAY(
      SELECT id FROM users WHERE id = ANY (ARRAY(SELECT jsonb_object_keys(${versions})::uuid)) AND ledger_version = (${versions} ->> id::text)::bigint
      FOR NO KEY UPDATE SKIP LOCKED
    )) RETURNING 1
  ),
  turn AS (SELECT FROM unmoved HAVING count(*) = ${count})`;

/**
 * Stores entries, their audit events and their jobs' totals in one statement. Each change also has `actor_id` and `at`.
 * With `unlockedPeople`, it stores nothing and returns false if the ledger of any of them has moved on or is locked.
 */
export const saveChanges = async (store, changes, unlockedPeople) => {
  const { bind, values } = binder();
  const rowsOf = (table, rows) => `json_populate_recordset(NULL::${table}, ${bind(JSON.stringify(rows))}) given`;
  const readVersions =
    unlockedPeople && Object.fromEntries(unlockedPeople.map((person) => [person.id, person.ledger_version]));
  const turn = readVersions ? takeTurns(bind(readVersions), bind(unlockedPeople.length)) : 'turn AS (SELECT)';
  const ourTurn = 'EXISTS (SELECT FROM turn)';

  const added = changes.filter((change) => !change.before).map((change) => change.after);
  const changed = changes.filter((change) => change.before).map((change) => pick(change.after, ['id', ...CHANGING]));
  const totals = jobTotalChanges(changes);
  const events = changes.map((change) => ({
    ...change,
    entity_id: change.after.id,
    before: auditedValues(change.before),
    after: auditedValues(change.after),
  }));

  // `IS TRUE` keeps the update on the primary key: a plan made before there are statistics would read the company's index instead.
  const writes = [
    added.length &&
      `INSERT INTO clock_entries (company_id, ${ALL}) SELECT $1, ${ALL} FROM ${rowsOf('clock_entries', added)} WHERE ${ourTurn}`,
    changed.length &&
      `UPDATE clock_entries e SET ${CHANGING.map((column) => `${column} = given.${column}`)} FROM ${rowsOf('clock_entries', changed)}
       WHERE e.id = ANY (${idsIn(bind(changed.map((entry) => entry.id)))}) AND e.id = given.id AND (e.company_id = $1) IS TRUE AND ${ourTurn}`,
    totals.length &&
      `INSERT INTO job_totals AS total (company_id, job_id, approved_minutes, labour_pence)
       SELECT $1, job_id, approved_minutes, labour_pence FROM ${rowsOf('job_totals', totals)} WHERE ${ourTurn} ORDER BY job_id
       ON CONFLICT (job_id) DO UPDATE
       SET approved_minutes = total.approved_minutes + excluded.approved_minutes, labour_pence = total.labour_pence + excluded.labour_pence`,
    `INSERT INTO audit_events (company_id, entity, ${EVENT}) SELECT $1, 'clock_entry', ${EVENT} FROM ${rowsOf('audit_events', events)} WHERE ${ourTurn}`,
  ].filter(Boolean);

  const statement = `WITH ${turn}, ${writes.map((write, index) => `write_${index} AS (${write})`)} SELECT FROM turn`;
  return (await store.sql(unlockedPeople ? prepared(statement) : statement, values)).length > 0;
};
