import { randomUUID } from 'node:crypto';
import { pick } from '../../../../rules/basics/collections.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { nowInstant } from '../../../../rules/basics/time.js';
import { storeFor } from '../../models/store.js';
import { User } from '../../models/User.js';
import { announce, WHOLE_COMPANY } from '../plumbing/live.js';
import { bindSession } from '../signIn/sessions.js';

const COLUMNS = 'id, name, utr, working_days, start_time, activities_enabled, created_at';
const AUDIT = `INSERT INTO audit_events (company_id, entity, entity_id, actor_id, action, before, after) VALUES ($1, 'company', $1, $2, $3, $4, $5)`;

export const getCompany = async (store) => (await store.sql(`SELECT ${COLUMNS} FROM companies WHERE id = $1`))[0];

/** Makes the company and its first admin, and returns that admin's store. */
export const foundCompany = async ({ name, utr, owner_name: ownerName }, email) => {
  const store = storeFor({ id: randomUUID(), company_id: randomUUID(), role: 'admin', active: true, led_gang_ids: [] });
  await store.sql('INSERT INTO companies (id, name, utr) VALUES ($1, $2, $3)', [name, utr]);
  await store.sql(AUDIT, [store.actor.id, 'created', null, { name, utr }]);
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
  const store = await foundCompany(values, session.email);
  if (!(await bindSession(session, store.actor)))
    throw invalid('You are already signed in to a company. Switch company to start another.');
  return getCompany(store);
};

export const changeCompany = async (store, change) => {
  const [before] = await store.sql(`SELECT ${COLUMNS} FROM companies WHERE id = $1 FOR NO KEY UPDATE`);
  const after = { ...before, ...pick(change, Object.keys(change)) };
  await store.sql(
    'UPDATE companies SET name = $2, utr = $3, working_days = $4, start_time = $5, activities_enabled = $6 WHERE id = $1',
    [after.name, after.utr, after.working_days, after.start_time, after.activities_enabled],
  );
  await store.sql(AUDIT, [store.actor.id, 'changed', pick(before, Object.keys(change)), change]);
  announce(before.id, 'company', WHOLE_COMPANY);
  return after;
};

/** How far a new firm has got with setting up. */
export const setUpProgress = async (store) =>
  (
    await store.sql(`
      SELECT (SELECT count(*) > 1 FROM (SELECT FROM users WHERE company_id = $1 LIMIT 2) two) AS people,
        EXISTS (SELECT FROM gangs WHERE company_id = $1) AS gang,
        EXISTS (SELECT FROM job_assignments WHERE company_id = $1) AS assigned,
        (SELECT id FROM jobs WHERE company_id = $1 ORDER BY created_at DESC LIMIT 1) AS job_id`)
  )[0];
