import { TOPIC } from '../../../rules/basics/topics.js';
import { useList, useRead, useWrite } from './core';

const PROFIT_TOPICS = [TOPIC.jobs, TOPIC.costs, TOPIC.entries];

export const useProfit = (jobId) => useRead(`/jobs/${jobId}/profitability`, { topics: PROFIT_TOPICS });

export const useProfitReport = (dates) => useList('/reports/profitability', { query: dates, topics: PROFIT_TOPICS });

export const useCosts = (jobId) => useList(`/jobs/${jobId}/costs`, { topics: [TOPIC.costs], whole: true });

export const useCostActions = (jobId) => {
  const write = useWrite(TOPIC.costs);
  return {
    save: (id, values) => (id ? write('PUT', `/costs/${id}`, values) : write('POST', `/jobs/${jobId}/costs`, values)),
    remove: (id) => write('DELETE', `/costs/${id}`),
  };
};
