import { toInstant } from '../../../../../rules/basics/time.js';
import { prepared } from '../../../db/connection.js';

// Enough of a person's entries to settle them: the unfinished, those that end after the earliest one in question starts,
// and those already flagged as overlapping, which brings in both halves of every pair.
const ledgersOf = (wanted) => `
  SELECT u.id, u.name, u.active, u.left_at, u.ledger_version,
    (SELECT activities_enabled FROM companies WHERE id = $1),
    (SELECT json_agg(r ORDER BY r."from" NULLS FIRST) FROM (SELECT "from", rate_pence FROM rates WHERE user_id = u.id) r) AS rates,
    (SELECT json_agg(m) FROM (
      SELECT m.gang_id, m.joined_on, m.left_on, (SELECT supervisor_id FROM gangs WHERE id = m.gang_id) FROM gang_members m WHERE m.user_id = u.id
    ) m) AS memberships,
    (SELECT json_agg(a) FROM (SELECT gang_id, job_id, "from", "to" FROM job_assignments WHERE job_id = wanted.job_id) a) AS assignments,
    (SELECT to_json(j) FROM (SELECT id, site_lat, site_lng FROM jobs WHERE company_id = $1 AND id = wanted.job_id) j) AS job,
    (SELECT json_agg(e) FROM (
      SELECT * FROM clock_entries WHERE user_id = u.id AND out_at IS NULL
      UNION ALL SELECT * FROM clock_entries WHERE user_id = u.id AND out_at >= horizon.since
      UNION ALL SELECT * FROM clock_entries WHERE user_id = u.id AND 'overlap' = ANY (flags) AND (out_at < horizon.since) IS TRUE
    ) e) AS entries
  FROM (${wanted}) wanted
  LEFT JOIN LATERAL (SELECT * FROM users WHERE id = wanted.user_id LIMIT 1) u ON u.company_id = $1
  CROSS JOIN LATERAL (
    SELECT least(wanted.since, (array_agg(in_at ORDER BY in_at))[1]) AS since FROM clock_entries WHERE user_id = u.id AND out_at IS NULL AND NOT dismissed
  ) horizon ORDER BY wanted.place`;

// Its plan is kept, and may be made while the tables are tiny. `LIMIT 1` holds each look-up to the primary key.
const OF_EACH_TARGET = prepared(
  ledgersOf(`
    SELECT place, coalesce("userId", e.user_id) AS user_id, least(since, e.in_at) AS since, "jobId" AS job_id
    FROM ROWS FROM (json_to_recordset($2) AS ("userId" uuid, "entryId" uuid, since timestamptz, "jobId" uuid))
      WITH ORDINALITY target ("userId", "entryId", since, "jobId", place)
    LEFT JOIN LATERAL (SELECT company_id, user_id, in_at FROM clock_entries WHERE id = "entryId" LIMIT 1) e ON e.company_id = $1`),
);

const HOLDING_ENTRIES = ledgersOf(`
  SELECT user_id AS place, user_id, min(in_at) AS since, NULL::uuid AS job_id FROM clock_entries
  WHERE company_id = $1 AND id = ANY ($2) GROUP BY user_id`);

const readEntry = (entry) =>
  Object.assign(entry, {
    in_at: toInstant(entry.in_at),
    out_at: entry.out_at && toInstant(entry.out_at),
    received_at: toInstant(entry.received_at),
  });

const readLedger = ({
  job,
  activities_enabled: activitiesEnabled,
  rates,
  memberships,
  assignments,
  entries,
  ...user
}) =>
  user.id && {
    job,
    company: { activities_enabled: activitiesEnabled },
    person: {
      ...user,
      rates: rates ?? [],
      memberships: memberships ?? [],
      assignments: assignments ?? [],
      entries: (entries ?? []).map(readEntry),
    },
  };

/** A ledger for each target ({ userId or entryId, since?, jobId? }), or null where the company has no such person or entry. */
export const loadLedgerOfEach = async (store, targets) =>
  (await store.sql(OF_EACH_TARGET, [JSON.stringify(targets)])).map(readLedger);

export const loadLedgersHolding = async (store, entryIds) =>
  (await store.sql(HOLDING_ENTRIES, [entryIds])).map(readLedger);

/** In id order, so that two callers never wait for each other. Raising the version sends any unlocked attempt round again. */
export const lockLedgers = (store, { userId, entryId, entryIds }) =>
  store.sql(
    `UPDATE users SET ledger_version = ledger_version + 1 WHERE id = ANY (ARRAY(
       SELECT id FROM users WHERE company_id = $1 AND id = ANY (ARRAY(SELECT user_id FROM clock_entries WHERE id = ANY ($3)) || $2::uuid)
       ORDER BY id FOR NO KEY UPDATE))`,
    [userId, entryIds ?? [entryId]],
  );
