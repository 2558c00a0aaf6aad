import { pick } from '../../../../../rules/basics/collections.js';
import { AUDITED_FIELDS, auditedValues } from '../../../../../rules/hours/changes.js';
import { prepared, sql } from '../../../db/connection.js';
import { insertAuditEvents } from '../../../models/audit.js';
import { binder } from '../../../models/store.js';

const CHANGING = [
  ...AUDITED_FIELDS,
  ...['version', 'out_lat', 'out_lng', 'distance_m', 'taps', 'night_visit', 'query', 'answer'],
  ...['checked', 'edited', 'start_edited', 'needs_look', 'shared', 'withdrawn_at', 'news', 'query_met'],
];
const FIXED = [
  'company_id',
  'id',
  'user_id',
  'in_lat',
  'in_lng',
  'in_accuracy_m',
  'reason',
  'place_words',
  'missed',
  'clocked_by',
  'received_at',
];
const EVERY = [...FIXED, ...CHANGING];
const UPDATED = ['company_id', 'id', ...CHANGING];

// The database reads a missing column as null, and has less to parse.
const filledIn = (entry, columns) =>
  pick(
    entry,
    columns.filter((column) => entry[column] !== null),
  );

const entriesIn = (json) => `json_populate_recordset(NULL::clock_entries, ${json}) given`;

// Each write happens only if the `go_ahead` step of the same statement found a row.
const IF_GOING_AHEAD = 'EXISTS (SELECT FROM go_ahead)';

/**
 * Goes ahead only if every ledger is still at the version that was read, and raises them.
 * Skipping locked people means that a batch never waits for one of them while it holds the others.
 */
const goAheadIfUnmoved = (people, bind) => {
  const versions = bind(Object.fromEntries(people.map((person) => [person.id, person.ledger_version])));
  return `
    unmoved AS (
      UPDATE users SET ledger_version = ledger_version + 1 WHERE id = ANY (ARRAY(
        SELECT id FROM users
        WHERE id = ANY (ARRAY(SELECT jsonb_object_keys(${versions})::uuid)) AND ledger_version = (${versions} ->> id::text)::bigint
        FOR NO KEY UPDATE SKIP LOCKED
      )) RETURNING 1
    ),
    go_ahead AS (SELECT FROM unmoved HAVING count(*) = ${bind(people.length)})`;
};

const insertEntries = (entries, bind) => `
  inserted AS (
    INSERT INTO clock_entries (${EVERY})
    SELECT ${EVERY} FROM ${entriesIn(bind(JSON.stringify(entries.map((entry) => filledIn(entry, EVERY)))))} WHERE ${IF_GOING_AHEAD}
  )`;

// The sub-select hides the list's length, which would have the statement planned afresh each time.
// `IS TRUE` keeps it on the primary key: a plan made before there are statistics would read the company's index instead.
const updateEntries = (entries, bind) => `
  updated AS (
    UPDATE clock_entries e SET ${CHANGING.map((column) => `${column} = given.${column}`)}
    FROM ${entriesIn(bind(JSON.stringify(entries.map((entry) => filledIn(entry, UPDATED)))))}
    WHERE e.id = ANY ((SELECT ${bind(entries.map((entry) => entry.id))}::uuid[])::uuid[]) AND e.id = given.id
      AND (e.company_id = given.company_id) IS TRUE AND ${IF_GOING_AHEAD}
  )`;

const eventFor = ({ before, after, ...change }) => ({
  ...change,
  entity: 'clock_entry',
  entity_id: after.id,
  before: auditedValues(before),
  after: auditedValues(after),
});

const insertEvents = (changes, bind) =>
  `audited AS (${insertAuditEvents(bind(JSON.stringify(changes.map(eventFor))))} WHERE ${IF_GOING_AHEAD})`;

/**
 * Stores entries and their audit events in one statement. Each change also has `company_id`, `actor_id` and `at`.
 * `unlocked` are people who were read without a lock. If one has changed since, it stores nothing and resolves false.
 */
export const saveChanges = async (changes, unlocked = []) => {
  const { bind, values } = binder(1);
  const entriesOf = (some) => some.map((change) => ({ ...change.after, company_id: change.company_id }));
  const added = entriesOf(changes.filter((change) => !change.before));
  const changed = entriesOf(changes.filter((change) => change.before));

  const steps = [goAheadIfUnmoved(unlocked, bind)];
  if (added.length) steps.push(insertEntries(added, bind));
  if (changed.length) steps.push(updateEntries(changed, bind));
  steps.push(insertEvents(changes, bind));
  return (await sql(prepared(`WITH ${steps} SELECT FROM go_ahead`), values)).length > 0;
};
