import { toInstant } from '../../../../rules/time.js';
import { prepared } from '../../db/connection.js';

// Enough of a person's entries to settle them: the unfinished, those that end after the earliest one in question starts,
// and those already flagged as overlapping, which brings in both halves of every pair.
const ledgersOf = (wanted, jobId) => `
  SELECT u.id, u.name, u.active, u.left_at, u.ledger_version,
    (SELECT activities_enabled FROM companies WHERE id = $1),
    (SELECT json_agg(r ORDER BY r."from" NULLS FIRST) FROM (SELECT "from", rate_pence FROM rates WHERE user_id = u.id) r) AS rates,
    (SELECT json_agg(m) FROM (
      SELECT m.gang_id, m.joined_on, m.left_on, (SELECT supervisor_id FROM gangs WHERE id = m.gang_id) FROM gang_members m WHERE m.user_id = u.id
    ) m) AS memberships,
    (SELECT json_agg(a) FROM (SELECT gang_id, job_id, "from", "to" FROM job_assignments WHERE job_id = ${jobId}) a) AS assignments,
    (SELECT to_json(j) FROM (SELECT id, site_lat, site_lng FROM jobs WHERE company_id = $1 AND id = ${jobId}) j) AS job,
    (SELECT json_agg(e) FROM (
      SELECT * FROM clock_entries WHERE user_id = u.id AND out_at IS NULL
      UNION ALL SELECT * FROM clock_entries WHERE user_id = u.id AND out_at >= horizon.since
      UNION ALL SELECT * FROM clock_entries WHERE user_id = u.id AND 'overlap' = ANY (flags) AND (out_at < horizon.since) IS TRUE
    ) e) AS entries
  FROM (${wanted}) wanted
  JOIN users u ON u.company_id = $1 AND u.id = wanted.user_id
  CROSS JOIN LATERAL (
    SELECT least(wanted.since, (array_agg(in_at ORDER BY in_at))[1]) AS since FROM clock_entries WHERE user_id = u.id AND out_at IS NULL AND NOT dismissed
  ) horizon`;

const ONE_PERSON = prepared(
  ledgersOf(
    `SELECT coalesce($2::uuid, e.user_id) AS user_id, least($4::timestamptz, e.in_at) AS since
     FROM (SELECT) one LEFT JOIN clock_entries e ON e.id = $3 AND e.company_id = $1`,
    '$5',
  ),
);

const MANY_PEOPLE = ledgersOf(
  'SELECT user_id, min(in_at) AS since FROM clock_entries WHERE company_id = $1 AND id = ANY ($2) GROUP BY user_id',
  'NULL',
);

const readEntry = (entry) =>
  Object.assign(entry, { in_at: toInstant(entry.in_at), out_at: entry.out_at && toInstant(entry.out_at), received_at: toInstant(entry.received_at) });

export const loadLedgers = async (store, { userId, entryId, since, jobId, entryIds }) => {
  const rows = await (entryIds ? store.sql(MANY_PEOPLE, [entryIds]) : store.sql(ONE_PERSON, [userId, entryId, since, jobId]));
  return rows.map(({ job, activities_enabled: activitiesEnabled, rates, memberships, assignments, entries, ...user }) => ({
    job,
    company: { activities_enabled: activitiesEnabled },
    person: { ...user, rates: rates ?? [], memberships: memberships ?? [], assignments: assignments ?? [], entries: (entries ?? []).map(readEntry) },
  }));
};

/** In id order, so that two callers never wait for each other. Raising the version sends any unlocked attempt round again. */
export const lockLedgers = (store, { userId, entryId, entryIds }) =>
  store.sql(
    `UPDATE users SET ledger_version = ledger_version + 1 WHERE id = ANY (ARRAY(
       SELECT id FROM users WHERE company_id = $1 AND id = ANY (ARRAY(SELECT user_id FROM clock_entries WHERE id = ANY ($3)) || $2::uuid)
       ORDER BY id FOR NO KEY UPDATE))`,
    [userId, entryIds ?? [entryId]],
  );
