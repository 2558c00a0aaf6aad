// A ledger is { actor, now, company, rota, job, person }. The person has their terms, and the entries that a change could
// bear on. Many are read in one statement, whose plan is kept and may be made while the tables are tiny: each `LIMIT 1`
// holds a look-up to its primary key, and each `OFFSET 0` has a value worked out once.
import { pick } from '../../../../../rules/basics/collections.js';
import { inDateOrder, nowInstant, toInstant } from '../../../../../rules/basics/time.js';
import { termsWithStatus } from '../../../../../rules/pay/terms.js';
import { readRota } from '../../../../../rules/rota/rota.js';
import { prepared, sql } from '../../../db/connection.js';
import { hasShareOf } from '../../pay/weeks.js';
import { CALENDAR_COLUMNS } from '../../rota/calendar.js';
import { asList, gangIdsOfPerson, personColumns, recordsIn, recordsOfPerson } from '../../rota/records.js';

const TARGETS = `
  ROWS FROM (json_to_recordset($1) AS (
    "companyId" uuid, "actorId" uuid, "userId" uuid, "entryId" uuid, since timestamptz, "jobId" uuid, "wholeDay" boolean,
    now timestamptz
  )) WITH ORDINALITY target`;

const TARGET_ENTRY = `SELECT user_id, in_at FROM clock_entries WHERE id = "entryId" LIMIT 1`;

const PERSON = `SELECT * FROM users WHERE id = coalesce("userId", entry.user_id) LIMIT 1`;

/** The earliest moment in question: the target's, its entry's, or that of the person's open entry. */
const FIRST_MOMENT = `
  SELECT least(target.since, entry.in_at, (SELECT in_at FROM clock_entries WHERE user_id = u.id AND status = 'open' LIMIT 1)) AS at
  OFFSET 0`;

const A_DAY = `interval '30 hours'`;

const HAS_DAY_RATE = `EXISTS (SELECT FROM rates WHERE user_id = u.id AND basis = 'day')`;

/** Where someone else has tapped, there is a gang's break or a day rate, or the work runs late, a tap can alter any entry of its day. */
const MARGIN = `
  SELECT CASE WHEN "wholeDay" OR "actorId" <> u.id OR ${HAS_DAY_RATE} OR EXISTS (
    SELECT FROM clock_entries WHERE user_id = u.id AND shared AND coalesce(out_at, in_at) >= first.at - ${A_DAY}
  ) THEN ${A_DAY} ELSE interval '0' END AS width OFFSET 0`;

/** Entries are settled from `since`, with those back to `earliest` as evidence. */
const HORIZON = `SELECT first.at - margin.width AS since, first.at - 2 * margin.width AS earliest`;

/** The dates for which the rota is needed, and the person's gangs in them. */
const REACH = `
  SELECT dates.*, ${gangIdsOfPerson({ person: 'u', since: 'first_date' })} AS gang_ids FROM (
    SELECT horizon.earliest::date - 1 AS first_date, greatest(target.now, target.since, entry.in_at)::date + 1 AS last_date
  ) dates OFFSET 0`;

/** Older ones come too if they are flagged as overlapping, which brings in both halves of every pair. */
const ENTRIES = `
  SELECT * FROM clock_entries WHERE user_id = u.id AND out_at IS NULL AND in_at >= horizon.earliest
  UNION ALL SELECT * FROM clock_entries WHERE user_id = u.id AND out_at >= horizon.earliest
  UNION ALL SELECT * FROM clock_entries WHERE user_id = u.id AND 'overlap' = ANY (flags) AND (out_at < horizon.earliest) IS TRUE`;

const COMPANY = `SELECT activities_enabled, ${CALENDAR_COLUMNS} FROM companies WHERE id = "companyId"`;

const TERMS = `SELECT "from", basis, rate_pence, overtime FROM rates WHERE user_id = u.id`;

const PRICES = `
  SELECT job_id, "from", "to" FROM prices
  WHERE ${HAS_DAY_RATE} AND company_id = "companyId" AND "to" >= first_date AND ${hasShareOf('u.id')}`;

const JOB = `SELECT id, site_lat, site_lng, closures FROM jobs WHERE company_id = "companyId" AND id = "jobId"`;

const DELETED_JOB = `
  SELECT true AS deleted FROM audit_events
  WHERE company_id = "companyId" AND entity_id = "jobId" AND entity = 'job' AND action = 'deleted' LIMIT 1`;

const asRow = (select) => `(SELECT to_json(found) FROM (${select}) found)`;

const LEDGERS = prepared(`
  SELECT u.id, u.name, u.active, u.left_at, u.cis_status, u.earlier_cis, u.ledger_version, u.ended_loans, ${personColumns('u')},
    horizon.since, first_date, last_date,
    ${asRow(COMPANY)} AS company, coalesce(${asRow(JOB)}, ${asRow(DELETED_JOB)}) AS job,
    ${asList(TERMS)} AS terms, ${asList(PRICES)} AS prices, ${asList(ENTRIES)} AS entries,
    ${recordsOfPerson({ user: 'u.id', gangIds: 'gang_ids', since: 'first_date', until: 'last_date' })}
  FROM ${TARGETS}
  LEFT JOIN LATERAL (${TARGET_ENTRY}) entry ON true
  LEFT JOIN LATERAL (${PERSON}) u ON u.company_id = "companyId"
  CROSS JOIN LATERAL (${FIRST_MOMENT}) first
  CROSS JOIN LATERAL (${MARGIN}) margin
  CROSS JOIN LATERAL (${HORIZON}) horizon
  CROSS JOIN LATERAL (${REACH}) reach
  ORDER BY target.ordinality`);

const readEntry = (entry) =>
  Object.assign(entry, {
    in_at: toInstant(entry.in_at),
    out_at: entry.out_at && toInstant(entry.out_at),
    received_at: toInstant(entry.received_at),
    withdrawn_at: entry.withdrawn_at && toInstant(entry.withdrawn_at),
  });

const readLedger = (row, actor) => {
  const now = nowInstant();
  const jobs = row.assignments.map((visit) => ({ id: visit.job_id, closures: visit.closures }));
  const records = recordsIn({ ...row, ...row.company, people: [row], jobs }, row.first_date, row.last_date);
  const rota = readRota(records, now);
  const person = {
    ...pick(row, ['id', 'name', 'active', 'left_at', 'ledger_version', 'since', 'prices']),
    terms: row.id ? termsWithStatus(row, inDateOrder(row.terms)) : [],
    entries: row.entries.map(readEntry),
    dayOn: (date) => rota.dayOf(row.id, date),
  };
  return { actor, now, company: row.company, rota, job: row.job, person };
};

/**
 * A ledger for each ask, { store, target }. A target is { userId or entryId, since?, jobId?, wholeDay? }.
 * Where the store's company has no such person or entry, the ledger's person has no id and no entries.
 */
export const loadLedgers = async (asks) => {
  const targets = asks.map(({ store: { actor }, target }) => ({
    ...target,
    companyId: actor.company_id,
    actorId: actor.id,
    now: nowInstant(),
  }));
  const rows = await sql(LEDGERS, [JSON.stringify(targets)]);
  return rows.map((row, place) => readLedger(row, asks[place].store.actor));
};

/**
 * Locks these people and those of these entries, in id order, so that two callers never wait for each other.
 * Raising the version sends any unlocked tap round again. Done in the statement that locks, that would deadlock.
 */
export const lockLedgers = async (store, userIds, entryIds = []) => {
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
