// Loads what `readRota` reads. No other service asks the gangs' tables who was where.
import { byId, pick, sortByName, unique } from '../../../../rules/basics/collections.js';
import { isApprover, isOffice } from '../../../../rules/basics/roles.js';
import { rangesOverlap } from '../../../../rules/basics/time.js';
import { NO_RECORDS } from '../../../../rules/rota/rota.js';
import { prepared } from '../../db/connection.js';
import { CALENDAR_COLUMNS, calendarRecords } from './calendar.js';

export const asList = (query) => `(SELECT coalesce(json_agg(found), '[]') FROM (${query}) found)`;

const dateInLondon = (instant) => `(${instant} AT TIME ZONE 'Europe/London')::date`;

const during = (table) => `${table}."from" <= $3 AND coalesce(${table}."to" >= $2, true)`;

// $2 and $3 are the dates. The scope is `everyone`, or some people ($4) and gangs ($5). `spans` are when each gang is in it.
const recordsSql = (everyone) => `
  WITH members AS (
    SELECT gang_id, user_id, joined_on, left_on FROM gang_members
    WHERE company_id = $1 AND (${everyone} OR user_id = ANY ($4::uuid[]) OR gang_id = ANY ($5::uuid[]))
      AND coalesce(joined_on <= $3, true) AND coalesce(left_on >= $2, true)
  ), lent AS (
    SELECT l.id, l.user_id, l.gang_id, l."from", l."to", (SELECT name FROM gangs WHERE id = l.gang_id) AS gang_name FROM loans l
    WHERE l.company_id = $1 AND ${during('l')}
      AND (${everyone} OR l.user_id = ANY ($4) OR l.gang_id = ANY ($5) OR l.user_id IN (SELECT user_id FROM members))
  ), people AS (
    SELECT id, name, phone, role, leavings, ${dateInLondon('created_at')} AS added_on FROM users
    WHERE company_id = $1 AND (active OR left_at >= $2::date - 1)
      AND (${everyone} OR id = ANY (ARRAY(SELECT user_id FROM members UNION SELECT user_id FROM lent) || $4))
  ), spans AS (
    SELECT id AS gang_id, NULL::date AS "from", NULL::date AS "to" FROM gangs
    WHERE company_id = $1 AND (${everyone} OR id = ANY ($5)) AND coalesce(disbanded_on >= $2, true)
    UNION ALL SELECT gang_id, joined_on, left_on FROM members WHERE user_id = ANY ($4)
    UNION ALL SELECT gang_id, "from", "to" FROM lent WHERE user_id = ANY ($4)
  ), visits AS (
    SELECT a.id, a.gang_id, a.job_id, a."from", a."to", a.stop_order, a.start_time, a.task, a.note, a.part_of_longer
    FROM job_assignments a
    WHERE a.company_id = $1 AND ${during('a')} AND a.gang_id = ANY (ARRAY(SELECT gang_id FROM spans)) AND (${everyone} OR EXISTS (
      SELECT FROM spans s WHERE s.gang_id = a.gang_id AND coalesce(a."from" <= s."to", true) AND coalesce(a."to" >= s."from", true)
    )) AND (
      SELECT coalesce(closures -> -1 ->> 'to' IS NOT NULL OR closures -> -1 ->> 'from' >= ($2::date - 1)::text, true) FROM jobs WHERE id = a.job_id
    )
  )
  SELECT ${CALENDAR_COLUMNS},
    ${asList('SELECT * FROM members')} AS memberships,
    ${asList('SELECT * FROM lent')} AS loans,
    ${asList('SELECT * FROM people')} AS people,
    ${asList('SELECT * FROM visits')} AS assignments,
    ${asList(`
      SELECT id, name, colour, supervisor_id, leads, disbanded_on, ${dateInLondon('created_at')} AS formed_on FROM gangs
      WHERE company_id = $1 AND id IN (SELECT gang_id FROM spans)`)} AS gangs,
    ${asList('SELECT id, ref, site_address, site_lat, site_lng, closures FROM jobs WHERE id = ANY (ARRAY(SELECT job_id FROM visits))')} AS jobs,
    ${asList(`
      SELECT id, user_id, gang_id, kind, "from", "to", half, before_runs FROM absences b
      WHERE company_id = $1 AND ${during('b')} AND (user_id IN (SELECT id FROM people) OR gang_id IN (SELECT gang_id FROM spans))
      ORDER BY "from", id`)} AS absences
  FROM companies WHERE id = $1`;

// Planning it takes longer than reading a small firm.
const [OF_EVERYONE, OF_SOME] = [true, false].map((everyone) => prepared(recordsSql(everyone)));

/** The records between two dates, for `everyone`, or for some people and gangs. It asks nobody's permission. */
export const loadRotaRecords = async (store, { from, to, everyone = false, userIds = [], gangIds = [] }) => {
  const [row] = await store.sql(everyone ? OF_EVERYONE : OF_SOME, [from, to, userIds, gangIds]);
  return { ...pick(row, Object.keys(NO_RECORDS)), ...calendarRecords(row, from, to), gangs: sortByName(row.gangs) };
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

/**
 * For the ledger's one statement: the columns that say where the person `user` may work, from the date `since`.
 * Gangs come with the supervisors to tell of a change.
 */
export const rotaColumnsFor = ({ company, user, since, job }) => `
  ${asList(`
    SELECT m.gang_id, m.user_id, m.joined_on, m.left_on, g.supervisor_id, g.leads
    FROM gang_members m, LATERAL (SELECT * FROM gangs WHERE id = m.gang_id LIMIT 1) g WHERE m.user_id = ${user}`)} AS memberships,
  ${asList(`
    SELECT l.gang_id, l.user_id, l."from", l."to", l.created_at, g.supervisor_id, g.leads
    FROM loans l, LATERAL (SELECT * FROM gangs WHERE id = l.gang_id LIMIT 1) g WHERE l.user_id = ${user} AND l."to" >= ${since}`)} AS loans,
  ${asList(`
    SELECT gang_id, job_id, "from", "to", start_time FROM job_assignments WHERE job_id = ${job}
    UNION ALL SELECT gang_id, job_id, "from", "to", start_time FROM job_assignments
    WHERE company_id = ${company} AND start_time >= '16:00' AND coalesce("to" >= ${since}, true)`)} AS assignments,
  ${asList(`
    SELECT user_id, gang_id, kind, "from", "to", half FROM absences WHERE user_id = ${user} AND "to" >= ${since}
    UNION ALL SELECT user_id, gang_id, kind, "from", "to", half FROM absences
    WHERE company_id = ${company} AND gang_id IS NOT NULL AND kind <> 'weather' AND "to" >= ${since}`)} AS absences`;
