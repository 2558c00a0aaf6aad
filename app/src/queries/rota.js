import { useMemo } from 'react';
import { pick } from '../../../rules/basics/collections.js';
import { isOffice } from '../../../rules/basics/roles.js';
import { withSiteNames } from '../../../rules/basics/siteName.js';
import { londonDate, startOfDay, today, weekStart } from '../../../rules/basics/time.js';
import { ROTA_TOPICS, TOPIC } from '../../../rules/basics/topics.js';
import { CLOSED_STAGES } from '../../../rules/jobs/jobs.js';
import { NO_RECORDS, readRota } from '../../../rules/rota/rota.js';
import { request } from '../services/api';
import { withQuery } from '../services/http.js';
import { onlyForWeek, useConfirmedWrite, useList, useMe, useRead, useWrite } from './core';

const ROTA_RECORDS = Object.keys(NO_RECORDS);

const named = (records) => ({ ...pick(records, ROTA_RECORDS), jobs: withSiteNames(records.jobs) });

/** The rota in a reply that holds its records. It is read afresh when the date changes, not each minute. */
export const useRota = (records, now) => {
  const date = londonDate(now);
  return useMemo(() => readRota(records ? named(records) : NO_RECORDS, startOfDay(date)), [records, date]);
};

/** The present week is kept, for when there is no signal. */
export const usePlannedWeek = (monday = weekStart(today())) => {
  const isPresent = monday === weekStart(today());
  const read = useRead('/rota', {
    query: { week: isPresent ? null : monday },
    topics: [...ROTA_TOPICS, TOPIC.seenPlans],
    keep: isPresent,
  });
  const query = onlyForWeek(read, monday);
  return { query, rota: useRota(query.data, Date.now()) };
};

export const fetchPlannedWeek = async (week) => (await request(`/rota?week=${week}`)).data;

export const useChangePlan = () => {
  const write = useConfirmedWrite(TOPIC.assignments);
  return (changes) => write('POST', '/rota/changes', { changes });
};

export const useTray = () =>
  useRead('/rota/tray', { topics: [TOPIC.assignments, TOPIC.jobs], enabled: isOffice(useMe()) });

export const useBookVisit = () => {
  const write = useConfirmedWrite(TOPIC.assignments);
  return (visit) => write('POST', '/assignments', visit);
};

export const useDismissFromTray = () => {
  const write = useWrite(TOPIC.assignments);
  return (visitId) => write('POST', `/assignments/${visitId}/dismiss`);
};

export const sendSeenPlan = (days) => request('/me/seen-plan', { method: 'PUT', body: { days } });

export const useAbsenceActions = () => {
  const write = useConfirmedWrite(TOPIC.absences, TOPIC.entries, TOPIC.pay);
  return {
    add: (values) => write('POST', '/absences', values),
    /** With a `date`, only that day of it. */
    remove: (absence, date) => write('DELETE', withQuery(`/absences/${absence.id}`, { date })),
  };
};

export const useLoanActions = () => {
  const write = useConfirmedWrite(TOPIC.gangs, TOPIC.pay);
  return {
    lend: (values) => write('POST', '/loans', values),
    end: (loan, date) => write('DELETE', `/loans/${loan.id}?date=${date}`),
  };
};

export const useArchivedJobs = (search) =>
  useList('/jobs', { query: { search, archived: true }, topics: [TOPIC.jobs], enabled: Boolean(search) });

/** Makes a closed or archived job one that can be clocked on. */
export const useReopenJob = () => {
  const write = useWrite(TOPIC.jobs);
  return async ({ id, stage, archived }) => {
    if (archived) await write('POST', `/jobs/${id}/restore`);
    const reopening = { stage: stage === 'lost' ? 'quoted' : 'in_progress', from: stage, reason: 'A visit was booked' };
    if (CLOSED_STAGES.includes(stage)) await write('POST', `/jobs/${id}/stage`, reopening);
  };
};
