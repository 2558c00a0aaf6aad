import { randomUUID } from 'node:crypto';
import { Op } from 'sequelize';
import { byId, pick, unique } from '../../../../rules/basics/collections.js';
import { invalid, Refusal, stale, unconfirmed } from '../../../../rules/basics/refusal.js';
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
import { Gang } from '../../models/Gang.js';
import { JobAssignment } from '../../models/JobAssignment.js';
import { getJob } from '../jobs/jobs.js';
import { loadPayRules } from '../pay/weeks.js';
import { affectPlan, getLiveGang } from '../rota/reach.js';

export const listVisitsOfJob = async (store, jobId, query) => {
  await getJob(store, jobId);
  const page = await store(JobAssignment).page({ job_id: jobId }, query, { by: ['from'], descending: true });
  const gangs = byId(await store(Gang).all({ id: page.rows.map((visit) => visit.gang_id) }));
  return page.withRows(page.rows.map((visit) => ({ ...visit, gang_name: gangs.get(visit.gang_id).name })));
};

const EMPTY = {
  job_id: null,
  activity: null,
  to: null,
  start_time: null,
  task: null,
  note: null,
  part_of_longer: false,
};

const alongside = (store, visit) =>
  store(JobAssignment).all({
    id: { [Op.ne]: visit.id },
    gang_id: visit.gang_id,
    ...(visit.to && { from: { [Op.lte]: visit.to } }),
    [Op.or]: [{ to: null }, { to: { [Op.gte]: visit.from } }],
  });

// Another change may have moved it down the day's order, which is no reason to refuse this one.
const findAsSeen = async (store, seen) => {
  const stored = await store(JobAssignment)
    .get(seen.id)
    .catch((error) => {
      throw error.status === 404
        ? new Refusal(404, 'not_found', 'That visit has just been removed by someone else.')
        : error;
    });
  const compared = VISIT_FIELDS.filter((field) => field !== 'stop_order');
  if (compared.some((field) => stored[field] !== (seen[field] ?? EMPTY[field])))
    throw stale('Someone else has just changed that visit. Check the plan and try again.');
  return stored;
};

const apply = async (store, { before, after }) => {
  const stored = before && (await findAsSeen(store, before));
  if (!after) {
    await store(JobAssignment).remove(stored);
    return { before: stored, after: null };
  }
  const isOnlyShortened =
    after.gang_id === stored?.gang_id && after.from >= stored.from && after.to && !(after.to > stored.to);
  if (!isOnlyShortened) await getLiveGang(store, after.gang_id);
  const values = { ...EMPTY, ...pick(after, VISIT_FIELDS) };
  values.stop_order ??= Math.max(0, ...(await alongside(store, values)).map((other) => other.stop_order)) + 1;
  return {
    before: stored,
    after: await (stored ? store(JobAssignment).update(stored, values) : store(JobAssignment).create(values)),
  };
};

/** Two stops never share a place in a day: the one that was there moves down, and so on. */
const makeWayFor = async (store, visitId) => {
  const [visit] = await store(JobAssignment).all({ id: visitId });
  const changes = [];
  for (const other of visit ? await alongside(store, visit) : []) {
    if (other.stop_order !== visit.stop_order) continue;
    changes.push({
      before: other,
      after: await store(JobAssignment).update(other, { stop_order: other.stop_order + 1 }),
    });
    changes.push(...(await makeWayFor(store, other.id)));
  }
  return changes;
};

const affectVisits = async (store, changes) => {
  const gangIds = unique(changes.flatMap(({ before, after }) => [before?.gang_id, after?.gang_id])).filter(Boolean);
  // Only the early allowance makes pay depend on a visit, so without one no earlier day is reached.
  const reachesBack = (await loadPayRules(store)).some((rules) => rules.early_minutes > 0);
  const from = [today(), ...(reachesBack ? changes.map(firstDayChanged).filter(Boolean) : [])].sort()[0];
  await affectPlan(store, TOPIC.assignments, { gangIds, from, to: today() });
};

/** Makes all the changes or none, and returns what was done, which can be sent back swapped to undo it. */
export const changePlan = async (store, changes) => {
  await affectVisits(store, changes);
  const done = [];
  for (const change of changes) done.push(await apply(store, change));
  for (const { after } of done.filter((change) => change.after)) done.push(...(await makeWayFor(store, after.id)));
  return done.map(({ before, after }) => ({
    before: before && pick(before, VISIT_FIELDS),
    after: after && pick(after, VISIT_FIELDS),
  }));
};

const BOOKED_ALREADY = 'That gang is already booked there on some of those days.';

/** Whether the gang is due at the visit's place twice in a day. A day that is not worked can be booked inside a longer visit. */
const isBookedTwice = async (store, visit) => {
  const others = (await alongside(store, visit)).filter((other) => placeIdOf(other) === placeIdOf(visit));
  if (!others.length) return false;
  const columns = await loadCalendarColumns(store);
  const isRestDay = (each) =>
    isExpectedAnyDay(each) && !readCalendar(calendarRecords(columns, each.from, each.to)).isWorkingDay(each.from);
  return others.some((other) => isRestDay(other) === isRestDay(visit));
};

/** The same, for the week's board, which draws a place once in a gang's day. So a second visit on the same days is refused. */
export const changeBoard = async (store, changes) => {
  const done = await changePlan(store, changes);
  for (const { after } of changes.filter((change) => change.after)) {
    const [visit] = await store(JobAssignment).all({ id: after.id });
    if (visit && (await isBookedTwice(store, visit))) throw invalid(`${BOOKED_ALREADY} Change that visit instead.`);
  }
  return done;
};

export const bookOnBoard = async (store, { id = randomUUID(), ...values }) => {
  if (values.job_id) await getJob(store, values.job_id);
  await changeBoard(store, booking({ ...values, id }));
  return store(JobAssignment).get(id);
};

/** With `confirmed` false, it asks before booking a closed job, or a gang that is there already. */
export const bookVisit = async (store, jobId, values, { confirmed } = {}) => {
  const job = await getJob(store, jobId);
  const id = values.id ?? randomUUID();
  await changePlan(store, booking({ ...values, id, job_id: jobId }));
  const visit = await store(JobAssignment).get(id);
  if (confirmed === false && isClosed(job))
    throw unconfirmed(
      `This job is ${job.archived ? 'archived' : job.stage}, so nobody is due there until it is open again.`,
    );
  if (confirmed === false && (await isBookedTwice(store, visit))) throw unconfirmed(BOOKED_ALREADY);
  return visit;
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
  const visits = await alongside(store, { id: gangId, gang_id: gangId, from: tomorrow });
  const changes = visits.flatMap((visit) => replacingFrom(visit, tomorrow, null));
  if (changes.length) await changePlan(store, changes);
};
