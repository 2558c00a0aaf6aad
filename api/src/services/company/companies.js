import { randomUUID } from 'node:crypto';
import { pick } from '../../../../rules/basics/collections.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { nowInstant } from '../../../../rules/basics/time.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { CLOSED_STAGES } from '../../../../rules/jobs/jobs.js';
import { recordAuditEvents } from '../../models/audit.js';
import { storeFor } from '../../models/store.js';
import { User } from '../../models/User.js';
import { announce, WHOLE_COMPANY } from '../plumbing/live.js';
import { bindSession } from '../signIn/sessions.js';
import { checkMayStartCompany } from '../signIn/signUp.js';
import { startNewCalendar } from './calendar.js';

const COLUMNS = `id, name, utr, employer_reference, working_days, start_time, nation, activities_enabled,
  payroll_package, sage_numbers, brightpay_items, minimum_wages, lodging_pence, restored_from, restore_checked, created_at`;

export const auditCompany = (store, action, before, after) =>
  recordAuditEvents(store.actor, [{ entity: 'company', entity_id: store.actor.company_id, action, before, after }]);

export const getCompany = async (store) => (await store.sql(`SELECT ${COLUMNS} FROM companies WHERE id = $1`))[0];

/** Makes the company and its first admin, and returns that admin's store. */
export const foundCompany = async ({ name, utr, owner_name: ownerName }, email) => {
  const store = storeFor({ id: randomUUID(), company_id: randomUUID(), role: 'admin', active: true, led_gang_ids: [] });
  await store.sql('INSERT INTO companies (id, name, utr) VALUES ($1, $2, $3)', [name, utr]);
  await auditCompany(store, 'created', null, { name, utr });
  await store(User).create({
    id: store.actor.id,
    name: ownerName ?? email.split('@')[0],
    email,
    role: 'admin',
    signed_in_at: nowInstant(),
  });
  return store;
};

export const createCompany = async (session, values) => {
  await checkMayStartCompany(session.email);
  const store = await foundCompany(values, session.email);
  if (!(await bindSession(session, store.actor)))
    throw invalid('You are already signed in to a company. Switch company to start another.');
  return getCompany(store);
};

/** The keys of `change` are columns, so it must come from a schema or from code. */
export const changeCompany = async (store, change) => {
  const before = await getCompany(store);
  const fields = Object.keys(change).filter((field) => change[field] !== undefined);
  if (!fields.length) return before;
  await startNewCalendar(store, change);
  await store.sql(
    `UPDATE companies SET (${fields}) = (SELECT ${fields} FROM json_populate_record(NULL::companies, $2)) WHERE id = $1`,
    [change],
  );
  await auditCompany(store, 'changed', pick(before, fields), change);
  announce(before.id, TOPIC.company, WHOLE_COMPANY);
  return getCompany(store);
};

const IS_OPEN = 'NOT archived AND stage <> ALL ($2)';

/** How far a new firm has got with setting up. Until someone has clocked in, a finished job does not count. */
export const setUpProgress = async (store) => {
  const [progress] = await store.sql(
    `SELECT (SELECT count(*) > 1 FROM (SELECT FROM users WHERE company_id = $1 LIMIT 2) two) AS people,
       EXISTS (SELECT FROM gangs WHERE company_id = $1) AS gang,
       EXISTS (
         SELECT FROM job_assignments a WHERE company_id = $1
           AND (EXISTS (SELECT FROM clock_entries WHERE company_id = $1)
             OR EXISTS (SELECT FROM jobs WHERE id = a.job_id AND ${IS_OPEN}))
       ) AS assigned,
       EXISTS (SELECT FROM pay_rules WHERE company_id = $1) AS pay_rules,
       (SELECT id FROM jobs WHERE company_id = $1 AND ${IS_OPEN} ORDER BY created_at DESC LIMIT 1) AS job_id`,
    [CLOSED_STAGES],
  );
  return progress;
};
