import { LIMITS } from '../../../../rules/basics/limits.js';
import { addDays, startOfDay, today } from '../../../../rules/basics/time.js';
import { Job } from '../../models/Job.js';
import { Page } from '../../models/paging.js';
import { jobIdsInReach } from '../rota/reach.js';

const DAYS_EACH_WAY = 7;

/** The jobs that a phone keeps: where the caller's gangs are due, or they have clocked in, within a week of today. */
export const listJobsInHand = async (store) => {
  const [from, to] = [addDays(today(), -DAYS_EACH_WAY), addDays(today(), DAYS_EACH_WAY)];
  const rows = await store.sql(
    `SELECT job_id FROM job_assignments
     WHERE company_id = $1 AND "from" <= $4 AND coalesce("to" >= $3, true) AND gang_id IN (
       SELECT gang_id FROM gang_members WHERE user_id = $2 AND coalesce(left_on >= $3, true)
       UNION SELECT gang_id FROM loans WHERE user_id = $2 AND "to" >= $3
       UNION SELECT id FROM gangs WHERE company_id = $1 AND supervisor_id = $2 AND disbanded_on IS NULL
     )
     UNION SELECT job_id FROM clock_entries WHERE company_id = $1 AND user_id = $2 AND in_at >= $5`,
    [store.actor.id, from, to, startOfDay(from)],
  );
  const inReach = new Set(await jobIdsInReach(store));
  const ids = rows.map((row) => row.job_id).filter((id) => inReach.has(id));
  return new Page(await store(Job).all({ id: ids }, { order: [['updated_at', 'DESC']], limit: LIMITS.page }));
};
