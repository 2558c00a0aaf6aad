import { randomUUID } from 'node:crypto';
import { literal, Op } from 'sequelize';
import { byId, pick } from '../../../rules/basics/collections.js';
import { notFound } from '../../../rules/basics/refusal.js';
import { searchPatterns } from '../../../rules/basics/search.js';
import { nowInstant } from '../../../rules/basics/time.js';
import { sequelize, sql } from '../db/connection.js';
import { recordAuditEvents } from './audit.js';
import { pageInNameOrder, pageOf, readCursor } from './paging.js';

/** A `where` for rows whose `columns` hold every word of `search`, as `matcherFor` would find them. */
export const matching = (search, columns) => {
  const text = `concat_ws(chr(10), "${columns.join('", "')}")`;
  return { [Op.and]: searchPatterns(search).map((pattern) => literal(`${text} ~ ${sequelize.escape(pattern)}`)) };
};

/** One table, as one company sees it. Rows are plain objects, and every write leaves an audit event. */
class CompanyTable {
  constructor(Model, actor) {
    this.Model = Model;
    this.actor = actor;
  }

  scoped(...wheres) {
    return { company_id: this.actor.company_id, [Op.and]: wheres };
  }

  all(where = {}, options = {}) {
    return this.Model.findAll({ ...options, where: this.scoped(where), raw: true });
  }

  count(where = {}) {
    return this.Model.count({ where: this.scoped(where) });
  }

  /** The row, or a 404. `lock` holds it until the transaction ends. */
  async get(id, { lock } = {}) {
    const [row] = await this.all({ id }, { lock: lock && 'NO KEY UPDATE' });
    if (!row) throw notFound(this.Model.noun);
    return row;
  }

  /** `by` are columns that are never null. `without` are columns to leave unread. */
  async page(where, { limit, cursor }, { by, descending = false, without = [] }) {
    if (by[0] === 'name') return this.pageByName(where, { limit, cursor });
    const keys = [...by, 'id'];
    const values = cursor && readCursor(cursor, keys).map((value) => sequelize.escape(value));
    const after = values ? literal(`("${keys.join('", "')}") ${descending ? '<' : '>'} (${values.join(', ')})`) : {};
    const order = keys.map((key) => [key, descending ? 'DESC' : 'ASC']);
    const rows = await this.all(
      { [Op.and]: [where, after] },
      { attributes: { exclude: without }, order, limit: limit + 1 },
    );
    return pageOf(rows, limit, keys);
  }

  // The two databases order text differently, and neither as people expect, so names are put in order here.
  async pageByName(where, paging) {
    const page = pageInNameOrder(await this.all(where, { attributes: ['id', 'name'] }), paging);
    const whole = byId(await this.all({ id: page.rows.map((row) => row.id) }));
    return page.withRows(page.rows.map((row) => whole.get(row.id)).filter(Boolean));
  }

  async create(values) {
    const row = (
      await this.Model.create({
        created_at: nowInstant(),
        ...values,
        id: values.id ?? randomUUID(),
        company_id: this.actor.company_id,
      })
    ).get({ plain: true });
    await this.audit(row.id, 'created', { after: row });
    return row;
  }

  /** Writes and audits only the values that differ from `row`. `derived` are written with them, but not audited. */
  async update(row, values, { action = 'changed', reason, derived } = {}) {
    const fields = Object.keys(values).filter(
      (field) => values[field] !== undefined && JSON.stringify(values[field]) !== JSON.stringify(row[field]),
    );
    if (!fields.length) return row;
    const stamp = 'updated_at' in row && { updated_at: nowInstant() };
    const [, [updated]] = await this.Model.update(
      { ...pick(values, fields), ...derived, ...stamp },
      { where: this.scoped({ id: row.id }), returning: true },
    );
    if (!updated) throw notFound(this.Model.noun);
    await this.audit(row.id, action, { before: pick(row, fields), after: pick(values, fields), reason });
    return updated.get({ plain: true });
  }

  async remove(row) {
    await this.Model.destroy({ where: this.scoped({ id: row.id }) });
    await this.audit(row.id, 'deleted', { before: row });
  }

  audit(id, action, event) {
    const entity = this.Model.noun.replaceAll(' ', '_');
    return recordAuditEvents(this.actor, [{ entity, entity_id: id, action, ...event }]);
  }
}

/**
 * The way to company data: `store(Job).get(id)`, or `store.sql(text, values)`. The ledger's batches span companies,
 * so there each row names its own.
 * In SQL, $1 is always the company and `values` start at $2. A statement that leaves $1 out does not run.
 */
export const storeFor = (actor) =>
  Object.assign((Model) => new CompanyTable(Model, actor), {
    actor,
    sql: (statement, values = []) => sql(statement, [actor.company_id, ...values]),
  });

/** Collects the values of a statement that is put together in parts: `bind(value)` returns its placeholder. */
export const binder = (first = 2) => {
  const values = [];
  return { values, bind: (value) => `$${values.push(value) + first - 1}` };
};
