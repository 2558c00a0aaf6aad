import { pick } from '../../../../../rules/basics/collections.js';
import { dateWithin, inDateOrder, nowInstant, toInstant } from '../../../../../rules/basics/time.js';
import { NO_RECORDS, readRota } from '../../../../../rules/rota/rota.js';
import { prepared, sql } from '../../../db/connection.js';
import { CALENDAR_COLUMNS, calendarRecords, calendarsOf } from '../../rota/calendar.js';
import { rotaColumnsFor } from '../../rota/records.js';

// Enough of a person's entries to settle them: those that reach the earliest one in question or the open one, and those
// already flagged as overlapping, which brings in both halves of every pair.
//
// Where someone else has tapped, or there is a gang's break, a tap can alter any entry of its day. So that day is settled
// too (`since`), with the day before it as evidence (`earliest`).
const A_DAY = `interval '30 hours'`;

const ledgersOf = (wanted) => `
  SELECT u.id, u.name, u.active, u.left_at, u.ledger_version, horizon.since,
    (SELECT to_json(c) FROM (SELECT activities_enabled, ${CALENDAR_COLUMNS} FROM companies WHERE id = wanted.company_id) c) AS company,
    (SELECT json_agg(r) FROM (SELECT "from", basis, rate_pence, overtime FROM rates WHERE user_id = u.id) r) AS terms,
    ${rotaColumnsFor({ company: 'wanted.company_id', user: 'u.id', since: 'horizon.since::date - 1', job: 'wanted.job_id' })},
    (SELECT to_json(j) FROM (SELECT id, site_lat, site_lng, closures FROM jobs WHERE company_id = wanted.company_id AND id = wanted.job_id) j) AS job,
    (SELECT json_agg(e) FROM (
      SELECT * FROM clock_entries WHERE user_id = u.id AND out_at IS NULL AND in_at >= horizon.earliest
      UNION ALL SELECT * FROM clock_entries WHERE user_id = u.id AND out_at >= horizon.earliest
      UNION ALL SELECT * FROM clock_entries WHERE user_id = u.id AND 'overlap' = ANY (flags) AND (out_at < horizon.earliest) IS TRUE
    ) e) AS entries
  FROM (${wanted}) wanted
  LEFT JOIN LATERAL (SELECT * FROM users WHERE id = wanted.user_id LIMIT 1) u ON u.company_id = wanted.company_id
  CROSS JOIN LATERAL (
    SELECT least(wanted.since, (SELECT in_at FROM clock_entries WHERE user_id = u.id AND status = 'open' LIMIT 1)) AS start OFFSET 0
  ) own
  CROSS JOIN LATERAL (
    SELECT own.start - margin AS since, own.start - 2 * margin AS earliest FROM (
      SELECT CASE WHEN wanted.whole_day OR wanted.tapper_id <> u.id OR EXISTS (
        SELECT FROM clock_entries WHERE user_id = u.id AND shared AND coalesce(out_at, in_at) >= own.start - ${A_DAY}
      ) THEN ${A_DAY} ELSE interval '0' END AS margin OFFSET 0
    ) widened
  ) horizon ORDER BY wanted.position`;

// Its plan is kept, and may be made while the tables are tiny. `LIMIT 1` holds each look-up to the primary key.
const OF_EACH_TARGET = prepared(
  ledgersOf(`
    SELECT position, "companyId" AS company_id, coalesce("userId", e.user_id) AS user_id, least(since, e.in_at) AS since,
      "jobId" AS job_id, "tapperId" AS tapper_id, "wholeDay" AS whole_day
    FROM ROWS FROM (
      json_to_recordset($1) AS (
        "companyId" uuid, "userId" uuid, "entryId" uuid, since timestamptz, "jobId" uuid, "tapperId" uuid, "wholeDay" boolean
      )
    ) WITH ORDINALITY target ("companyId", "userId", "entryId", since, "jobId", "tapperId", "wholeDay", position)
    LEFT JOIN LATERAL (SELECT company_id, user_id, in_at FROM clock_entries WHERE id = "entryId" LIMIT 1) e
      ON e.company_id = "companyId"`),
);

const HOLDING_ENTRIES = ledgersOf(`
  SELECT user_id AS position, company_id, user_id, min(in_at) AS since, NULL::uuid AS job_id, NULL::uuid AS tapper_id, false AS whole_day
  FROM clock_entries
  WHERE company_id = $1 AND id = ANY ($2) GROUP BY company_id, user_id`);

const readEntry = (entry) =>
  Object.assign(entry, {
    in_at: toInstant(entry.in_at),
    out_at: entry.out_at && toInstant(entry.out_at),
    received_at: toInstant(entry.received_at),
  });

const absenceFinder = (company, person) => (date) => {
  const absences = person.absences.filter((absence) => dateWithin(date, absence.from, absence.to));
  if (!absences.length) return [];
  const records = {
    ...NO_RECORDS,
    ...pick(person, ['memberships', 'loans']),
    absences,
    ...calendarRecords(company, date, date),
  };
  return readRota(records, nowInstant()).absencesOf(person.id, date);
};

const readLedger = ({ job, company, ...found }) => {
  if (!found.id) return null;
  const person = {
    ...found,
    terms: inDateOrder(found.terms ?? []),
    memberships: found.memberships ?? [],
    loans: found.loans?.map((loan) => ({ ...loan, created_at: toInstant(loan.created_at) })) ?? [],
    assignments: found.assignments ?? [],
    absences: found.absences ?? [],
    entries: found.entries?.map(readEntry) ?? [],
  };
  person.absencesOn = absenceFinder(company, person);
  return { job, person, company: { activities_enabled: company.activities_enabled, calendars: calendarsOf(company) } };
};

/**
 * A ledger for each ask, { store, target }, or null where that store's company has no such person or entry.
 * A target is { userId or entryId, since?, jobId?, tapperId?, wholeDay? }.
 */
export const loadLedgerOfEach = async (asks) => {
  const targets = asks.map(({ store, target }) => ({ ...target, companyId: store.actor.company_id }));
  return (await sql(OF_EACH_TARGET, [JSON.stringify(targets)])).map(readLedger);
};

export const loadLedgersHolding = async (store, entryIds) =>
  (await store.sql(HOLDING_ENTRIES, [entryIds])).map(readLedger);

/**
 * In id order, so that two callers never wait for each other. Raising the version sends any unlocked attempt round again.
 * It is raised by a statement of its own: done in the one that locks, it deadlocks when several wait for one person.
 */
export const lockLedgers = async (store, { userId, entryId, userIds = [userId], entryIds = [entryId] }) => {
  const people = await store.sql(
    `SELECT id FROM users
     WHERE company_id = $1 AND id = ANY (ARRAY(SELECT user_id FROM clock_entries WHERE id = ANY ($3)) || $2::uuid[])
     ORDER BY id FOR NO KEY UPDATE`,
    [userIds, entryIds],
  );
  await store.sql('UPDATE users SET ledger_version = ledger_version + 1 WHERE company_id = $1 AND id = ANY ($2)', [
    people.map((person) => person.id),
  ]);
};
