import { unique } from '../../../../rules/basics/collections.js';
import { CLOSED_STAGES } from '../../../../rules/jobs/jobs.js';
import { isApprover, isOffice } from '../../../../rules/basics/roles.js';

/**
 * Who is in which gang and where the gangs are due, between two dates: { people, gangs, memberships, assignments }.
 * It covers the caller and the gangs that they lead; with `wholeCompany`, office gets everyone.
 */
export const loadRota = async (store, { from, to, wholeCompany }) => {
  const me = store.actor;
  const [rota] = await store.sql(
    `WITH members AS (
       SELECT gang_id, user_id, joined_on, left_on FROM gang_members
       WHERE company_id = $1 AND ($4 OR user_id = $5 OR gang_id = ANY ($6)) AND coalesce(joined_on <= $3, true) AND coalesce(left_on >= $2, true)
     )
     SELECT
       (SELECT coalesce(json_agg(members), '[]') FROM members) AS memberships,
       (SELECT coalesce(json_agg(u), '[]') FROM (
         SELECT id, name, phone, role, (created_at AT TIME ZONE 'UTC')::date AS added_on FROM users
         WHERE company_id = $1 AND active AND ($4 OR id = $5 OR id IN (SELECT user_id FROM members))
       ) u) AS people,
       (SELECT coalesce(json_agg(g ORDER BY g.name), '[]') FROM (
         SELECT id, name, colour, supervisor_id FROM gangs WHERE company_id = $1 AND id IN (SELECT gang_id FROM members)
       ) g) AS gangs,
       (SELECT coalesce(json_agg(a), '[]') FROM (
         SELECT a.gang_id, a.job_id, a."from", a."to", a.stop_order, a.start_time FROM job_assignments a JOIN jobs j ON j.id = a.job_id
         WHERE a.company_id = $1 AND a.gang_id IN (SELECT gang_id FROM members) AND a."from" <= $3 AND coalesce(a."to" >= $2, true)
           AND NOT j.archived AND j.stage <> ALL ($7)
       ) a) AS assignments`,
    [from, to, Boolean(wholeCompany) && isOffice(me), me.id, isApprover(me) ? me.led_gang_ids : [], CLOSED_STAGES],
  );
  return rota;
};

/**
 * SQL for the entries `e` that bear on the caller's crew: those worked in their gangs, and those of their people in any gang.
 * That is more than they may see, so it narrows a read and is not a permission.
 */
export const ofMyCrew = (me, bind) => {
  if (isOffice(me)) return 'true';
  const led = bind(me.led_gang_ids);
  return `(e.gang_id = ANY (${led}) OR e.user_id = ANY (ARRAY(SELECT user_id FROM gang_members WHERE company_id = $1 AND gang_id = ANY (${led})) || ${bind(me.id)}::uuid))`;
};

/** The jobs that these assignments or entries are on. */
export const jobsOf = (store, rows) =>
  store.sql('SELECT id, ref, site_address FROM jobs WHERE company_id = $1 AND id = ANY ($2)', [
    unique(rows.map((row) => row.job_id)),
  ]);

export const daysOffBetween = (store, from, to) =>
  store.sql('SELECT user_id, date FROM days_off WHERE company_id = $1 AND date BETWEEN $2 AND $3', [from, to]);
