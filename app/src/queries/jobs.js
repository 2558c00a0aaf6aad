import { useQuery, useQueryClient } from '@tanstack/react-query';
import { byId, sortBy } from '../../../rules/basics/collections.js';
import { isApprover } from '../../../rules/basics/roles.js';
import { TOPIC } from '../../../rules/basics/topics.js';
import { cacheOf } from '../services/stored';
import { useToday } from '../utils/useToday';
import { readOptions, rowsLoaded, useConfirmedWrite, useList, useMe, useRead, useWrite } from './core';

const TOPICS = [TOPIC.jobs, TOPIC.assignments, TOPIC.gangs];

const IN_HAND = '/jobs-in-hand';

const keptInHand = (userId) => cacheOf(userId).read(IN_HAND);

/** Keeps the person's jobs of the past and coming week on the phone, so that each opens with no signal. */
export const useJobsInHand = () => {
  const me = useMe();
  // The office may clock a worker in anywhere. Others hear of too many entries to ask at each.
  const topics = isApprover(me) ? TOPICS : [...TOPICS, TOPIC.entries];
  const date = useToday();
  useQuery({
    ...readOptions(me.id, IN_HAND, { topics, keep: true }),
    queryKey: [IN_HAND, date],
    notifyOnChangeProps: [],
  });
};

/** The newest copy of each job, filtered and ordered as the server would. */
const listedFrom = (copies, { stage, archived = false }) =>
  sortBy(
    [...byId(sortBy(copies, (job) => job.updated_at)).values()].filter(
      (job) => job.archived === archived && (!stage || job.stage === stage),
    ),
    (job) => job.created_at,
  ).reverse();

export const useJobs = (filters = {}) => {
  const me = useMe();
  const keep = !filters.search;
  const withInHand = (rows) => listedFrom([...rows, ...(keptInHand(me.id) ?? [])], filters);
  const list = useList('/jobs', { query: filters, topics: TOPICS, keep, standIn: () => withInHand([]) });
  // A list is renewed only while it is on screen, so the jobs in hand can be newer than one that the server has not confirmed.
  const isUnconfirmed = Boolean(list.error) || !list.dataUpdatedAt;
  return keep && isUnconfirmed ? { ...list, rows: withInHand(list.rows) } : list;
};

export const useJob = (id) => {
  const me = useMe();
  const client = useQueryClient();
  const standIn = (kept) => {
    const held = [...(keptInHand(me.id) ?? []), ...rowsLoaded(client, '/jobs'), kept];
    return sortBy(
      held.filter((job) => job?.id === id),
      (job) => job.updated_at,
    ).pop();
  };
  return useRead(`/jobs/${id}`, { topics: TOPICS, keep: true, standIn, enabled: Boolean(id) });
};

export const useSaveJob = (id) => {
  const write = useWrite(TOPIC.jobs);
  return (values) => (id ? write('PATCH', `/jobs/${id}`, values) : write('POST', '/jobs', values));
};

export const useJobActions = (job) => {
  const write = useWrite(TOPIC.jobs);
  return {
    move: (values) => write('POST', `/jobs/${job.id}/stage`, { ...values, from: job.stage }),
    remove: () => write('DELETE', `/jobs/${job.id}`),
    restore: () => write('POST', `/jobs/${job.id}/restore`),
  };
};

export const useJobHistory = (id) =>
  useList('/audit-events', { query: { entity_id: id }, topics: [TOPIC.jobs], whole: true });

export const useSetSitePin = (id) => {
  const write = useWrite(TOPIC.jobs);
  return (pin) => write('PUT', `/jobs/${id}/pin`, { site_lat: pin?.lat ?? null, site_lng: pin?.lng ?? null });
};

export const useAssignments = (jobId) =>
  useList(`/jobs/${jobId}/assignments`, { topics: [TOPIC.assignments, TOPIC.gangs], whole: true });

export const useAssignmentActions = (jobId) => {
  const write = useConfirmedWrite(TOPIC.assignments);
  return {
    save: (id, values) => write(id ? 'PUT' : 'POST', id ? `/assignments/${id}` : `/jobs/${jobId}/assignments`, values),
    remove: (id) => write('DELETE', `/assignments/${id}`),
  };
};
