// Who is in a gang at present: for deciding what a supervisor sees, and whom to tell of a change.
import { isApprover } from '../../../../rules/basics/roles.js';

const userIds = (rows) => rows.map((row) => row.user_id);

const MEMBERS = 'SELECT DISTINCT user_id FROM gang_members WHERE company_id = $1 AND left_on IS NULL';

const crewOfGangs = async (store, gangIds) => userIds(await store.sql(`${MEMBERS} AND gang_id = ANY ($2)`, [gangIds]));

export const crewLedBy = async (store, user) => (isApprover(user) ? crewOfGangs(store, user.led_gang_ids) : []);

export const crewOfJob = async (store, jobId) =>
  userIds(
    await store.sql(`${MEMBERS} AND gang_id IN (SELECT gang_id FROM job_assignments WHERE job_id = $2)`, [jobId]),
  );

/** A person and their supervisors. */
export const crewAround = async (store, userId) => [
  userId,
  ...userIds(
    await store.sql(
      `SELECT g.supervisor_id AS user_id FROM gang_members m JOIN gangs g ON g.id = m.gang_id
       WHERE m.company_id = $1 AND m.user_id = $2 AND m.left_on IS NULL`,
      [userId],
    ),
  ),
];
