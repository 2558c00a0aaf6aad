import { chunks, pick } from '../../../rules/basics/collections.js';
import { daysBetween, today, weekStart } from '../../../rules/basics/time.js';
import { TOPIC } from '../../../rules/basics/topics.js';
import { APPROVALS_AT_A_TIME } from '../../../rules/hours/timesheets.js';
import { clientHoursName } from '../../../rules/payroll/fileNames.js';
import { shareCsv } from './downloads';
import { withQuery } from '../services/http.js';
import { counted } from '../utils/format';
import { onlyForWeek, readOptions, useConfirmedWrite, useList, useMe, useRead, useWrite } from './core';

const TOPICS = [TOPIC.entries, TOPIC.gangs, TOPIC.people];
const SHEET_TOPICS = [...TOPICS, TOPIC.pay, TOPIC.absences, TOPIC.company];
const GANGS_PER_PAGE = 8;

export const useEntry = (id) => useRead(`/clock-entries/${id}`, { topics: SHEET_TOPICS });

export const useEntries = (filters) => useList('/clock-entries', { query: filters, topics: TOPICS });

export const useHistory = (id) =>
  useList('/audit-events', { query: { entity_id: id }, topics: [TOPIC.entries], whole: true });

const weekUrl = (userId, week) =>
  withQuery('/timesheets', { user_id: userId, week: week === weekStart(today()) ? null : week });

export const ownWeekOptions = (userId) => readOptions(userId, weekUrl(userId), { topics: SHEET_TOPICS, keep: true });

/** The user's own present week and the one before are kept, for when there is no signal. */
export const useWeek = (userId, week) => {
  const keep = userId === useMe().id && daysBetween(week, today()) < 14;
  return onlyForWeek(useRead(weekUrl(userId, week), { topics: SHEET_TOPICS, keep }), week);
};

export const usePendingCount = () => useRead('/timesheets/pending', { topics: TOPICS, keep: true });

export const useBoard = (week, tab) =>
  useList('/timesheets/board', {
    query: { week, tab, limit: GANGS_PER_PAGE },
    topics: [...SHEET_TOPICS, TOPIC.assignments],
  });

export const useClientHours = (jobId, range) =>
  useRead(`/jobs/${jobId}/client-hours`, { query: range, topics: [TOPIC.entries, TOPIC.jobs] });

export const shareClientHours = (jobId, hours) =>
  shareCsv(`${clientHoursName(hours)}.csv`, `/jobs/${jobId}/client-hours`, {
    ...pick(hours, ['from', 'to']),
    csv: true,
  });

export const useExceptions = (week) =>
  useRead('/timesheets/exceptions', {
    query: { week },
    topics: [...TOPICS, TOPIC.assignments, TOPIC.absences, TOPIC.company],
  });

/** Each decision carries the version of the entry that it is given, which is the one on screen. */
export const useDecisions = () => {
  const write = useWrite(TOPIC.entries, TOPIC.pay);
  const confirmedWrite = useConfirmedWrite(TOPIC.entries, TOPIC.pay);
  const deciding = (action) => (entry, more) =>
    write('POST', `/clock-entries/${entry.id}/${action}`, { version: entry.version, ...more });
  const asking = (action, fixed) => (entry, more) =>
    confirmedWrite('POST', `/clock-entries/${entry.id}/${action}`, { version: entry.version, ...more, ...fixed });
  return {
    approve: deciding('approve'),
    reject: deciding('reject'),
    dismiss: deciding('dismiss'),
    withdraw: asking('withdraw'),
    waiveBreak: asking('waive-break', { waived: true }),
    restoreBreak: asking('waive-break', { waived: false }),
    countDay: asking('day-count'),
    query: deciding('query'),
    answer: deciding('answer'),
    edit: (entry, change) => confirmedWrite('PATCH', `/clock-entries/${entry.id}`, change),
    approveAll: async (entries) => {
      const [approved, refused] = [[], []];
      const stop = (error) => {
        if (!approved.length) throw error;
        throw new Error(`Stopped after approving ${counted(approved.length, 'entry', 'entries')}. ${error.message}`);
      };
      for (const batch of chunks(entries, APPROVALS_AT_A_TIME)) {
        const versions = batch.map((entry) => pick(entry, ['id', 'version']));
        const outcome = await write('POST', '/timesheets/approve', { entries: versions }).catch(stop);
        approved.push(...outcome.approved);
        refused.push(...outcome.refused);
      }
      return { approved, refused };
    },
  };
};
