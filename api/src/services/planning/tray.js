// What the plan must not forget: won jobs with no visit, missed visits, and scaffolds that are up with no strike booked.
import { today } from '../../../../rules/basics/time.js';
import { CLOSED_STAGES } from '../../../../rules/jobs/jobs.js';
import { JobAssignment } from '../../models/JobAssignment.js';

const MOST = 100;

const JOB = 'j.id, j.id AS job_id, j.ref, j.client_name, j.site_address, j.stage';

const OPEN_VISITS = `jobs j JOIN job_assignments a ON a.job_id = j.id
  WHERE j.company_id = $1 AND NOT j.archived AND j.stage <> ALL ($2) AND a."from" <= $3`;

/** The first date on which anybody clocked on a visit's job during it. */
const firstWorked = (visit) => `(
  SELECT work_date FROM clock_entries
  WHERE company_id = $1 AND job_id = ${visit}.job_id AND status <> 'rejected' AND in_at >= ${visit}."from" - 1
    AND coalesce(in_at < ${visit}."to" + 2, true) AND work_date BETWEEN ${visit}."from" AND coalesce(${visit}."to", $3)
  ORDER BY in_at LIMIT 1
)`;

const WON = `
  SELECT ${JOB}, j.start_date FROM jobs j
  WHERE company_id = $1 AND stage = 'won' AND NOT archived AND NOT EXISTS (SELECT FROM job_assignments WHERE job_id = j.id)
  ORDER BY start_date, created_at LIMIT ${MOST}`;

const MISSED = `
  SELECT ${JOB}, a.id AS visit_id, a.task, a.note, a."to" AS date FROM ${OPEN_VISITS}
    AND a."to" < $3 AND NOT a.dismissed AND NOT EXISTS (
      SELECT FROM job_assignments later WHERE later.job_id = a.job_id AND later.task IS NOT DISTINCT FROM a.task
        AND (coalesce(later."to", 'infinity'), later.id) > (a."to", a.id)
    ) AND ${firstWorked('a')} IS NULL
  ORDER BY a."to", j.ref LIMIT ${MOST}`;

const STANDING = `
  SELECT * FROM (
    SELECT DISTINCT ON (id) * FROM (
      SELECT ${JOB}, a.id AS visit_id, a.dismissed, ${firstWorked('a')} AS date FROM ${OPEN_VISITS} AND a.task = 'erect'
    ) erects WHERE date IS NOT NULL ORDER BY id, date DESC, dismissed DESC
  ) up WHERE NOT dismissed AND NOT EXISTS (
    SELECT FROM job_assignments s WHERE s.job_id = up.id AND s.task = 'strike'
      AND (coalesce(s."to" >= $3, true) OR (s."to" >= up.date AND ${firstWorked('s')} IS NOT NULL))
  ) ORDER BY date, ref LIMIT ${MOST}`;

export const loadTray = async (store) => ({
  missed: await store.sql(MISSED, [CLOSED_STAGES, today()]),
  up: await store.sql(STANDING, [CLOSED_STAGES, today()]),
  won: await store.sql(WON),
});

export const dismissFromTray = async (store, visitId) => {
  await store(JobAssignment).update(
    await store(JobAssignment).get(visitId),
    { dismissed: true },
    { action: 'dismissed' },
  );
};
