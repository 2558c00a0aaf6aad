import { randomUUID } from 'node:crypto';
import { Op } from 'sequelize';
import { byId, pick, unique } from '../../../../rules/basics/collections.js';
import { invalid, notFound, unconfirmed } from '../../../../rules/basics/refusal.js';
import { addDays, today } from '../../../../rules/basics/time.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import {
  booking,
  changingFrom,
  firstDayChanged,
  replacingFrom,
  VISIT_FIELDS,
} from '../../../../rules/planning/changes.js';
import { readCalendar } from '../../../../rules/rota/calendar.js';
import { isClosed } from '../../../../rules/jobs/jobs.js';
import { isExpectedAnyDay, placeIdOf } from '../../../../rules/rota/visits.js';
import { calendarRecords, loadCalendarColumns } from '../rota/calendar.js';
import { applyChanges } from '../../../../rules/planning/applyChanges.js';
import { recordAuditEvents } from '../../models/audit.js';
import { Job } from '../../models/Job.js';
import { Gang } from '../../models/Gang.js';
import { JobAssignment } from '../../models/JobAssignment.js';
import { getJob } from '../jobs/jobs.js';
import { loadPayRules } from '../pay/weeks.js';
import { affectPlan } from '../rota/reach.js';

export const listVisitsOfJob = async (store, jobId, query) => {
  await getJob(store, jobId);
  const page = await store(JobAssignment).page({ job_id: jobId }, query, { by: ['from'], descending: true });
  const gangs = byId(await store(Gang).all({ id: page.rows.map((visit) => visit.gang_id) }));
  return page.withRows(page.rows.map((visit) => ({ ...visit, gang_name: gangs.get(visit.gang_id).name })));
};

const visitsFrom = (store, gangIds, from, ids = []) =>
  store(JobAssignment).all({
    [Op.or]: [{ id: ids }, { gang_id: gangIds, [Op.or]: [{ to: null }, { to: { [Op.gte]: from } }] }],
  });

/** A visit that makes way moves down on all of its days, so the visits that share its earlier days are wanted too, and so on back. */
const visitsInReach = async (store, gangIds, from, ids) => {
  const visits = await visitsFrom(store, gangIds, from, ids);
  const [earliest] = visits.map((visit) => visit.from).sort();
  return earliest < from ? visitsInReach(store, gangIds, earliest, ids) : visits;
};

const COLUMNS = VISIT_FIELDS.map((field) => `"${field}"`);

const SAVE = `
  WITH removed AS (
    DELETE FROM job_assignments WHERE company_id = $1 AND id = ANY ($2)
  ), added AS (
    INSERT INTO job_assignments (company_id, ${COLUMNS}) SELECT $1, ${COLUMNS} FROM json_populate_recordset(NULL::job_assignments, $3)
  )
  UPDATE job_assignments a SET (${COLUMNS}) = (${COLUMNS.map((column) => `given.${column}`)})
  FROM json_populate_recordset(NULL::job_assignments, $4) given WHERE a.company_id = $1 AND a.id = given.id`;

const auditEventOf = ({ before, after }) => {
  const event = { entity: 'assignment', entity_id: (before ?? after).id, before, after };
  if (!before || !after) return { ...event, action: after ? 'created' : 'deleted' };
  const changed = VISIT_FIELDS.filter((field) => before[field] !== after[field]);
  return changed.length
    ? { ...event, action: 'changed', before: pick(before, changed), after: pick(after, changed) }
    : [];
};

const save = async (store, stored, { done, visits }) => {
  const ids = unique(done.map(({ before, after }) => (before ?? after).id));
  const [wasStored, kept] = [byId(stored), ids.flatMap((id) => visits.get(id) ?? [])];
  const [added, changed] = [false, true].map((isOld) =>
    JSON.stringify(kept.filter(({ id }) => wasStored.has(id) === isOld)),
  );
  await store.sql(SAVE, [ids.filter((id) => !visits.has(id)), added, changed]);
  await recordAuditEvents(store.actor, done.flatMap(auditEventOf));
};

const allNamed = async (table, ids, noun) => {
  const wanted = unique(ids).filter(Boolean);
  const found = await table.all({ id: wanted });
  if (found.length < wanted.length) throw notFound(noun);
  return byId(found);
};

const affectVisits = async (store, changes) => {
  const gangIds = unique(changes.flatMap(({ before, after }) => [before?.gang_id, after?.gang_id])).filter(Boolean);
  // Only the early allowance makes pay depend on a visit, so without one no earlier day is reached.
  const reachesBack = (await loadPayRules(store)).some((rules) => rules.early_minutes > 0);
  const from = [today(), ...(reachesBack ? changes.map(firstDayChanged).filter(Boolean) : [])].sort()[0];
  await affectPlan(store, TOPIC.assignments, { gangIds, from, to: today() });
};

/** Makes all the changes or none. Returns what was `done`, and whether a gang `isBookedTwice` at one place in a day. */
const changePlan = async (store, changes) => {
  const named = changes.flatMap(({ before, after }) => [before, after]).filter(Boolean);
  const gangs = await allNamed(
    store(Gang),
    named.map((visit) => visit.gang_id),
    'gang',
  );
  await allNamed(
    store(Job),
    changes.map(({ after }) => after?.job_id),
    'job',
  );
  await affectVisits(store, changes);
  const [first] = named.map((visit) => visit.from).sort();
  const stored = await visitsInReach(
    store,
    [...gangs.keys()],
    first,
    named.map((visit) => visit.id),
  );
  const outcome = applyChanges(stored, changes, gangs);
  await save(store, stored, outcome);

  // A day that is not worked can be booked inside a longer visit.
  const calendar = readCalendar(calendarRecords(await loadCalendarColumns(store), first));
  const isRestDay = (visit) => isExpectedAnyDay(visit) && !calendar.isWorkingDay(visit.from);
  const hasDouble = (visit) =>
    outcome
      .alongside(visit)
      .some((other) => placeIdOf(other) === placeIdOf(visit) && isRestDay(other) === isRestDay(visit));
  return {
    done: outcome.done,
    isBookedTwice: changes.flatMap(({ after }) => outcome.visits.get(after?.id) ?? []).some(hasDouble),
  };
};

const BOOKED_ALREADY = 'That gang is already booked there on some of those days.';

/** The week's board draws a place once in a gang's day, so a second visit on the same days is refused. */
export const changeBoard = async (store, changes) => {
  const { done, isBookedTwice } = await changePlan(store, changes);
  if (isBookedTwice) throw invalid(`${BOOKED_ALREADY} Change that visit instead.`);
  return done;
};

export const bookOnBoard = async (store, { id = randomUUID(), ...values }) => {
  await changeBoard(store, booking({ ...values, id }));
  return store(JobAssignment).get(id);
};

/** With `confirmed` false, it asks before booking a closed job, or a gang that is there already. */
export const bookVisit = async (store, jobId, values, { confirmed } = {}) => {
  const job = await getJob(store, jobId);
  const id = values.id ?? randomUUID();
  const { isBookedTwice } = await changePlan(store, booking({ ...values, id, job_id: jobId }));
  if (confirmed === false && isClosed(job))
    throw unconfirmed(
      `This job is ${job.archived ? 'archived' : job.stage}, so nobody is due there until it is open again.`,
    );
  if (confirmed === false && isBookedTwice) throw unconfirmed(BOOKED_ALREADY);
  return store(JobAssignment).get(id);
};

/** Returns the visit as it goes on, which is a new one if it was running. */
export const changeVisit = async (store, id, { applies_from: day, ...values }) => {
  const visit = await store(JobAssignment).get(id);
  const wanted = { to: null, start_time: null, ...values, stop_order: values.stop_order ?? visit.stop_order };
  const changes = changingFrom(visit, day ?? today(), wanted, randomUUID());
  await changePlan(store, changes);
  return store(JobAssignment).get(changes.at(-1).after.id);
};

export const removeVisit = async (store, id) => {
  await changePlan(store, [{ before: await store(JobAssignment).get(id), after: null }]);
};

/** Ends a gang's visits with today, whose taps may still be on their way, and removes those that had not begun. */
export const endVisitsOf = async (store, gangId) => {
  const tomorrow = addDays(today(), 1);
  const visits = await visitsFrom(store, [gangId], tomorrow);
  const changes = visits.flatMap((visit) => replacingFrom(visit, tomorrow, null));
  if (changes.length) await changePlan(store, changes);
};
