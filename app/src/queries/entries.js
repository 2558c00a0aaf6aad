import { chunks, pick } from '../../../rules/basics/collections.js';
import { LIMITS } from '../../../rules/basics/limits.js';
import { TOPIC } from '../../../rules/basics/topics.js';
import { useList, useRead, useWrite } from './core';

const TOPICS = [TOPIC.entries, TOPIC.gangs, TOPIC.people];
const GANGS_PER_PAGE = 8;

export const useEntry = (id) => useRead(`/clock-entries/${id}`, { topics: TOPICS });

export const useEntries = (filters) => useList('/clock-entries', { query: filters, topics: TOPICS });

export const useHistory = (id) =>
  useList('/audit-events', { query: { entity_id: id }, topics: [TOPIC.entries], whole: true });

/** With no `week`, the present one, which is kept for when there is no signal. */
export const useWeek = (userId, week) =>
  useRead('/timesheets', { query: { user_id: userId, week }, topics: TOPICS, keep: !week });

export const usePendingCount = () => useRead('/timesheets/pending', { topics: TOPICS, keep: true });

export const useBoard = (week, tab) =>
  useList('/timesheets/board', {
    query: { week, tab, limit: GANGS_PER_PAGE },
    topics: TOPICS,
    placeholderData: undefined,
  });

export const useExceptions = (week) =>
  useRead('/timesheets/exceptions', {
    query: { week },
    topics: [...TOPICS, TOPIC.assignments, TOPIC.absences, TOPIC.company],
  });

/** Each decision carries the version of the entry that it is given, which is the one on screen. */
export const useDecisions = () => {
  const write = useWrite(TOPIC.entries);
  const deciding = (action) => (entry, more) =>
    write('POST', `/clock-entries/${entry.id}/${action}`, { version: entry.version, ...more });
  return {
    approve: deciding('approve'),
    reject: deciding('reject'),
    dismiss: deciding('dismiss'),
    edit: (entry, change) => write('PATCH', `/clock-entries/${entry.id}`, change),
    approveAll: async (entries) => {
      const outcomes = [];
      for (const batch of chunks(entries, LIMITS.bulkApproval))
        outcomes.push(
          await write('POST', '/timesheets/approve', { entries: batch.map((entry) => pick(entry, ['id', 'version'])) }),
        );
      return {
        approved: outcomes.flatMap((outcome) => outcome.approved),
        refused: outcomes.flatMap((outcome) => outcome.refused),
      };
    },
  };
};
