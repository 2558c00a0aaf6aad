// Who and what someone can reach through their gangs: for deciding what they see, and whom to tell of a change.
import { LIMITS } from '../../../../rules/basics/limits.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { isApprover, OFFICE } from '../../../../rules/basics/roles.js';
import { today } from '../../../../rules/basics/time.js';
import { Gang } from '../../models/Gang.js';
import { announce } from '../plumbing/live.js';

const userIds = (rows) => rows.map((row) => row.user_id);

/** A gang's members at present, its supervisor, and anyone whose loan to it has not ended. $2 is today. */
const IN_GANGS = `(
  SELECT gang_id, user_id FROM gang_members WHERE company_id = $1 AND left_on IS NULL
  UNION ALL SELECT gang_id, user_id FROM loans WHERE company_id = $1 AND "to" >= $2
  UNION ALL SELECT id, supervisor_id FROM gangs WHERE company_id = $1 AND disbanded_on IS NULL
) in_gang`;

export const peopleInGangs = async (store, gangIds) =>
  userIds(await store.sql(`SELECT DISTINCT user_id FROM ${IN_GANGS} WHERE gang_id = ANY ($3)`, [today(), gangIds]));

export const peopleLedBy = async (store, user) => (isApprover(user) ? peopleInGangs(store, user.led_gang_ids) : []);

export const peopleOnJob = async (store, jobId) =>
  userIds(
    await store.sql(
      `SELECT DISTINCT user_id FROM ${IN_GANGS} WHERE gang_id IN (SELECT gang_id FROM job_assignments WHERE job_id = $3)`,
      [today(), jobId],
    ),
  );

/** These people and their supervisors. */
export const withSupervisors = async (store, ids) => {
  const supervisors = await store.sql(
    `SELECT DISTINCT g.supervisor_id AS user_id FROM ${IN_GANGS} JOIN gangs g ON g.id = gang_id WHERE user_id = ANY ($3)`,
    [today(), ids],
  );
  return [...ids, ...userIds(supervisors)];
};

/** SQL for everyone who has ever been in a gang, or lent to it. */
export const everInGang = (gang) => `
  SELECT user_id FROM gang_members WHERE company_id = $1 AND gang_id = ${gang}
  UNION SELECT user_id FROM loans WHERE company_id = $1 AND gang_id = ${gang}`;

/** Call it before changing the plan of some people or gangs. It tells them, and the door to pay. */
export const affectPlan = async (store, topic, { gangIds = [], userIds: ids = [], ...reach }) => {
  const everyone = [...new Set([...ids, ...userIds(await store.sql(everInGang('ANY ($2)'), [gangIds]))])];
  announce(store.actor.company_id, topic, [
    ...(await withSupervisors(store, everyone)),
    ...(await peopleInGangs(store, gangIds)),
  ]);
  await store.affects({ ...reach, userIds: everyone });
};

export const getLiveGang = async (store, id) => {
  const gang = await store(Gang).get(id);
  if (gang.disbanded_on) throw invalid(`${gang.name} has been disbanded.`, 'gang_id');
  return gang;
};

/** Each gang's present members, leavers aside, as { gang_id, gang_name, id, name, role }. Give `gangIds` or `userIds`. */
export const presentMembers = (store, { gangIds = [], userIds: ids = [] }) =>
  store.sql(
    `SELECT m.gang_id, g.name AS gang_name, u.id, u.name, u.role
     FROM gang_members m JOIN users u ON u.id = m.user_id JOIN gangs g ON g.id = m.gang_id
     WHERE m.company_id = $1 AND (m.gang_id = ANY ($2) OR m.user_id = ANY ($3)) AND m.left_on IS NULL AND u.active`,
    [gangIds, ids],
  );

/** The jobs of the caller's gangs, now or lately; those where the office clocked them in; and those with their approved hours. */
export const jobIdsInReach = async (store) => {
  const rows = await store.sql(
    `SELECT a.job_id FROM (
       SELECT gang_id, NULL::date AS "from", left_on AS "to" FROM gang_members WHERE user_id = $2
       UNION ALL SELECT gang_id, "from", "to" FROM loans WHERE user_id = $2
       UNION ALL SELECT id, NULL, disbanded_on FROM gangs WHERE company_id = $1 AND supervisor_id = $2
     ) spell JOIN job_assignments a ON a.company_id = $1 AND a.gang_id = spell.gang_id
     WHERE coalesce(spell."to" >= $3::date - $4::int AND a."from" <= spell."to", true) AND coalesce(a."to" >= spell."from", true)
     UNION SELECT job_id FROM clock_entries WHERE company_id = $1 AND user_id = $2 AND job_id IS NOT NULL AND status = 'approved'
     UNION SELECT job_id FROM clock_entries WHERE company_id = $1 AND user_id = $2 AND job_id IS NOT NULL AND status <> 'approved'
       AND NOT dismissed AND (SELECT role FROM users WHERE id = clocked_by) = ANY ($5)`,
    [store.actor.id, today(), LIMITS.leaverDays, OFFICE],
  );
  return rows.map((row) => row.job_id);
};
