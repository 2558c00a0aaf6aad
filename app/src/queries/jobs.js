import { TOPIC } from '../../../rules/basics/topics.js';
import { useList, useRead, useWrite } from './core';

const TOPICS = [TOPIC.jobs, TOPIC.assignments, TOPIC.gangs];

export const useJobs = (filters = {}) => useList('/jobs', { query: filters, topics: TOPICS, keep: !filters.search });

export const useJob = (id) => useRead(`/jobs/${id}`, { topics: TOPICS, keep: true, enabled: Boolean(id) });

export const useSaveJob = (id) => {
  const write = useWrite(TOPIC.jobs);
  return (values) => (id ? write('PATCH', `/jobs/${id}`, values) : write('POST', '/jobs', values));
};

export const useJobActions = (job) => {
  const write = useWrite(TOPIC.jobs);
  return {
    move: (stage, reason) => write('POST', `/jobs/${job.id}/stage`, { stage, from: job.stage, reason }),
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
  const write = useWrite(TOPIC.assignments);
  return {
    save: (id, values) =>
      id ? write('PUT', `/assignments/${id}`, values) : write('POST', `/jobs/${jobId}/assignments`, values),
    remove: (id) => write('DELETE', `/assignments/${id}`),
  };
};
