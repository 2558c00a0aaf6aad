// Loads what `readRota` reads. No other service asks the gangs' tables who was where.
import { byId, pick, sortByName, unique } from '../../../../rules/basics/collections.js';
import { isApprover, isOffice } from '../../../../rules/basics/roles.js';
import { rangesOverlap, toInstant } from '../../../../rules/basics/time.js';
import { NO_RECORDS } from '../../../../rules/rota/rota.js';
import { prepared } from '../../db/connection.js';
import { CALENDAR_COLUMNS, calendarRecords } from './calendar.js';

export const asList = (query) => `(SELECT coalesce(json_agg(found), '[]') FROM (${query}) found)`;

const dateInLondon = (instant) => `(${instant} AT TIME ZONE 'Europe/London')::date`;

const during = (table) => `${table}."from" <= $3 AND coalesce(${table}."to" >= $2, true)`;

const MEMBERSHIP = 'gang_id, user_id, joined_on, left_on, left_at';
const VISIT = 'id, gang_id, job_id, activity, "from", "to", stop_order, start_time, part_of_longer';
const ABSENCE = 'id, user_id, gang_id, kind, "from", "to", half, before_runs, created_at';
const GANG = `id, name, colour, supervisor_id, leads, disbanded_on, ${dateInLondon('created_at')} AS formed_on`;

/** The columns of `users` that the rota reads. */
export const personColumns = (table) =>
  `${table}.leavings, ${table}.started_on, ${table}.working_weeks, ${dateInLondon(`${table}.created_at`)} AS added_on`;

const IN_DATES = 'coalesce(joined_on <= $3, true) AND coalesce(left_on >= $2, true)';

// $2 and $3 are the dates. The scope is `everyone`, or some people ($4) and gangs ($5). `spans` are when each gang is in it.
// Each person comes with all of their memberships, loans and absences, so that their day is the same in any scope.
const recordsSql = (everyone) => `
  WITH people AS (
    SELECT id, name, phone, role, ${personColumns('users')} FROM users
    WHERE company_id = $1 AND (active OR left_at >= $2::date - 1) AND (${everyone} OR id = ANY (ARRAY(
      SELECT user_id FROM gang_members WHERE company_id = $1 AND gang_id = ANY ($5::uuid[]) AND ${IN_DATES}
      UNION SELECT user_id FROM loans l WHERE company_id = $1 AND gang_id = ANY ($5) AND ${during('l')}
    ) || $4::uuid[]))
  ), members AS (
    SELECT ${MEMBERSHIP} FROM gang_members
    WHERE company_id = $1 AND ${IN_DATES} AND (${everyone} OR user_id = ANY (ARRAY(SELECT id FROM people)))
  ), lent AS (
    SELECT id, user_id, gang_id, "from", "to", created_at, (SELECT name FROM gangs WHERE id = l.gang_id) AS gang_name FROM loans l
    WHERE company_id = $1 AND ${during('l')} AND (${everyone} OR user_id = ANY (ARRAY(SELECT id FROM people)))
  ), spans AS (
    SELECT id AS gang_id, NULL::date AS "from", NULL::date AS "to" FROM gangs
    WHERE company_id = $1 AND (${everyone} OR id = ANY ($5)) AND coalesce(disbanded_on >= $2, true)
    UNION ALL SELECT gang_id, joined_on, left_on FROM members WHERE user_id = ANY ($4)
    UNION ALL SELECT gang_id, "from", "to" FROM lent WHERE user_id = ANY ($4)
  ), visits AS (
    SELECT ${VISIT}, task, note FROM job_assignments a
    WHERE a.company_id = $1 AND ${during('a')} AND a.gang_id = ANY (ARRAY(SELECT gang_id FROM spans)) AND (${everyone} OR EXISTS (
      SELECT FROM spans s WHERE s.gang_id = a.gang_id AND coalesce(a."from" <= s."to", true) AND coalesce(a."to" >= s."from", true)
    )) AND (a.job_id IS NULL OR (
      SELECT coalesce(closures -> -1 ->> 'to' IS NOT NULL OR closures -> -1 ->> 'from' >= ($2::date - 1)::text, true) FROM jobs WHERE id = a.job_id
    ))
  )
  SELECT ${CALENDAR_COLUMNS},
    ${asList('SELECT * FROM members')} AS memberships,
    ${asList('SELECT * FROM lent')} AS loans,
    ${asList('SELECT * FROM people')} AS people,
    ${asList('SELECT * FROM visits')} AS assignments,
    ${asList(`
      SELECT ${GANG} FROM gangs WHERE company_id = $1 AND id IN (SELECT gang_id FROM spans)`)} AS gangs,
    ${asList('SELECT id, ref, client_name, site_address, site_lat, site_lng, closures FROM jobs WHERE id = ANY (ARRAY(SELECT job_id FROM visits))')} AS jobs,
    ${asList(`
      SELECT ${ABSENCE} FROM absences b
      WHERE company_id = $1 AND ${during('b')} AND (user_id IN (SELECT id FROM people) OR gang_id IN (SELECT gang_id FROM spans))
      ORDER BY "from", id`)} AS absences
  FROM companies WHERE id = $1`;

// Planning it takes longer than reading a small firm.
const [OF_EVERYONE, OF_SOME] = [true, false].map((everyone) => prepared(recordsSql(everyone)));

const withInstants = (rows, field) =>
  rows.map((row) => (row[field] ? { ...row, [field]: toInstant(row[field]) } : row));

/** The records in a row that has the company's calendar columns too. In JSON the database writes instants in its own way. */
export const recordsIn = (row, from, to) => ({
  ...pick(row, Object.keys(NO_RECORDS)),
  ...calendarRecords(row, from, to),
  memberships: withInstants(row.memberships, 'left_at'),
  loans: withInstants(row.loans, 'created_at'),
  absences: withInstants(row.absences, 'created_at'),
});

/** The records between two dates, for `everyone`, or for some people and gangs. It asks nobody's permission. */
export const loadRotaRecords = async (store, { from, to, everyone = false, userIds = [], gangIds = [] }) => {
  const [row] = await store.sql(everyone ? OF_EVERYONE : OF_SOME, [from, to, userIds, gangIds]);
  return { ...recordsIn(row, from, to), gangs: sortByName(row.gangs) };
};

// A supervisor is told why someone is off only while that person is theirs.
const withPrivateKinds = (records, me) => {
  const leads = (row) => me.led_gang_ids.includes(row.gang_id);
  const isTheirs = (absence) =>
    records.memberships.some(
      (member) => member.user_id === absence.user_id && leads(member) && !(member.left_on <= absence.from),
    ) || records.loans.some((loan) => loan.user_id === absence.user_id && leads(loan) && rangesOverlap(loan, absence));
  const maySeeKind = (absence) => absence.gang_id || absence.user_id === me.id || isTheirs(absence);
  return {
    ...records,
    absences: records.absences.map((absence) => (maySeeKind(absence) ? absence : { ...absence, kind: null })),
  };
};

/** The records for the caller and the gangs that they lead. With `wholeCompany`, the office gets everyone. */
export const loadMyRota = async (store, { from, to, wholeCompany }) => {
  const me = store.actor;
  if (wholeCompany && isOffice(me)) return loadRotaRecords(store, { from, to, everyone: true });
  const records = await loadRotaRecords(store, {
    from,
    to,
    userIds: [me.id],
    gangIds: isApprover(me) ? me.led_gang_ids : [],
  });
  return isOffice(me) ? records : withPrivateKinds(records, me);
};

/** `jobs`, with any others that `entries` are on. */
export const withJobsOf = async (store, jobs, entries) => {
  const known = byId(jobs);
  const wanted = unique(entries.map((entry) => entry.job_id)).filter((id) => id && !known.has(id));
  if (!wanted.length) return jobs;
  return [
    ...jobs,
    ...(await store.sql('SELECT id, ref, site_address FROM jobs WHERE company_id = $1 AND id = ANY ($2)', [wanted])),
  ];
};

/** For the ledger's one statement: the gangs that the row `person` of `users` is in, was lent to or leads, from the date `since`. */
export const gangIdsOfPerson = ({ person, since }) => `
  ARRAY(
    SELECT gang_id FROM gang_members WHERE user_id = ${person}.id AND coalesce(left_on >= ${since}, true)
    UNION ALL SELECT gang_id FROM loans WHERE user_id = ${person}.id AND "to" >= ${since}
    UNION ALL SELECT gang_id FROM jsonb_to_recordset(${person}.ended_loans) AS ended (gang_id uuid, "to" date) WHERE "to" >= ${since}
    UNION ALL SELECT id FROM gangs WHERE supervisor_id = ${person}.id
  )`;

/** The same: that person's records between two dates, as columns. Each visit has its job's `closures`. */
export const recordsOfPerson = ({ user, gangIds, since, until }) => `
  ${asList(`SELECT ${MEMBERSHIP} FROM gang_members WHERE user_id = ${user} AND coalesce(left_on >= ${since}, true)`)} AS memberships,
  ${asList(`SELECT gang_id, user_id, "from", "to", created_at FROM loans WHERE user_id = ${user} AND "to" >= ${since}`)} AS loans,
  ${asList(`SELECT g.* FROM unnest(${gangIds}) wanted, LATERAL (SELECT ${GANG} FROM gangs WHERE id = wanted LIMIT 1) g`)} AS gangs,
  ${asList(`
    SELECT ${VISIT}, (SELECT closures FROM jobs WHERE id = job_id) FROM job_assignments
    WHERE gang_id = ANY (${gangIds}) AND coalesce("to", 'infinity') >= ${since} AND "from" <= ${until}`)} AS assignments,
  ${asList(`
    SELECT ${ABSENCE} FROM absences WHERE user_id = ${user} AND "to" >= ${since}
    UNION ALL SELECT ${ABSENCE} FROM absences WHERE gang_id = ANY (${gangIds}) AND "to" >= ${since}
    ORDER BY "from", id`)} AS absences`;
