// The store's `create`, `update` and `remove` for many rows in one statement, leaving the same audit events.
import { randomUUID } from 'node:crypto';
import { byId, pick, unique } from '../../../../rules/basics/collections.js';
import { notFound } from '../../../../rules/basics/refusal.js';
import { nowInstant } from '../../../../rules/basics/time.js';
import { recordAuditEvents } from '../../models/audit.js';

const quoted = (column) => `"${column}"`;

const columnsOf = (Model) => Object.keys(Model.getAttributes()).map(quoted).join(', ');

const fromJson = (Model) => `json_populate_recordset(NULL::${Model.tableName}, $2)`;

// Just after an import the database knows nothing of its rows, and would find them by reading the whole company's.
const IN_COMPANY = '(t.company_id = $1) IS TRUE';

const fieldsIn = (rows) => unique(rows.flatMap(Object.keys));

const audit = (store, Model, events) =>
  recordAuditEvents(
    store.actor,
    events.map((event) => ({ entity: Model.noun.replaceAll(' ', '_'), ...event })),
  );

/** A field that any row has must be in every row, unless it may be null. */
export const createAll = async (store, Model, values) => {
  if (!values.length) return [];
  const stamp = 'created_at' in Model.getAttributes() && { created_at: nowInstant() };
  const rows = values.map((each) => ({ id: randomUUID(), ...stamp, ...each }));
  const columns = fieldsIn(rows).map(quoted).join(', ');
  const created = await store.sql(
    `INSERT INTO ${Model.tableName} (company_id, ${columns}) SELECT $1, ${columns} FROM ${fromJson(Model)}
     RETURNING ${columnsOf(Model)}`,
    [JSON.stringify(rows)],
  );
  const events = created.map((row) => ({ entity_id: row.id, action: 'created', after: row }));
  await audit(store, Model, events);
  return created;
};

/** The rows by id, held until the transaction ends; or a 404. */
export const lockAll = async (store, Model, ids) => {
  const rows = await store.sql(
    `SELECT ${columnsOf(Model)} FROM ${Model.tableName} t WHERE ${IN_COMPANY} AND id = ANY ($2) ORDER BY id FOR NO KEY UPDATE`,
    [ids],
  );
  if (rows.length < ids.length) throw notFound(Model.noun);
  return byId(rows);
};

/** `changes` are { row, values, action?, derived? }, and each `row` must be locked. `derived` are written but not audited. */
export const updateAll = async (store, Model, changes) => {
  const differing = ({ row, values }) => Object.keys(values).filter((field) => values[field] !== row[field]);
  const real = changes.filter((change) => differing(change).length);
  if (!real.length) return;
  const stamp = 'updated_at' in Model.getAttributes() && { updated_at: nowInstant() };
  const written = new Map();
  for (const { row, values, derived } of real)
    written.set(row, { ...written.get(row), ...values, ...derived, ...stamp });
  const fields = fieldsIn([...written.values()]);
  const rows = [...written].map(([row, values]) => pick({ ...row, ...values }, ['id', ...fields]));
  await store.sql(
    `UPDATE ${Model.tableName} t SET ${fields.map((field) => `${quoted(field)} = given.${quoted(field)}`).join(', ')}
     FROM ${fromJson(Model)} given WHERE ${IN_COMPANY} AND t.id = given.id`,
    [JSON.stringify(rows)],
  );
  const events = real.map((change) => ({
    entity_id: change.row.id,
    action: change.action ?? 'changed',
    before: pick(change.row, differing(change)),
    after: pick(change.values, differing(change)),
  }));
  await audit(store, Model, events);
};

export const removeAll = async (store, Model, rows) => {
  if (!rows.length) return;
  const ids = rows.map((row) => row.id);
  await store.sql(`DELETE FROM ${Model.tableName} WHERE company_id = $1 AND id = ANY ($2)`, [ids]);
  const events = rows.map((row) => ({ entity_id: row.id, action: 'deleted', before: row }));
  await audit(store, Model, events);
};

const ROWS_PER_READ = 500;

/** Every row of the company's, read a few hundred at a time so that no tap waits long. */
export const readAll = async (store, table, columns) => {
  const rows = [];
  let page;
  do {
    page = await store.sql(
      `SELECT id, ${columns} FROM ${table} WHERE company_id = $1 AND ($2::uuid IS NULL OR id > $2) ORDER BY id LIMIT $3`,
      [rows.at(-1)?.id, ROWS_PER_READ],
    );
    rows.push(...page);
  } while (page.length === ROWS_PER_READ);
  return rows;
};
