import { TOPIC } from '../../../rules/basics/topics.js';
import { useList, useWrite } from './core';

export const useItems = (search) =>
  useList('/equipment/items', { query: { search }, topics: [TOPIC.equipment], whole: true });

export const useIssues = (filters) =>
  useList('/equipment/issues', { query: filters, topics: [TOPIC.equipment, TOPIC.people], keep: !filters.search });

export const useKitHeldBy = (userId) =>
  useList('/equipment/issues', { query: { user_id: userId }, topics: [TOPIC.equipment], whole: true });

export const useEquipmentActions = () => {
  const write = useWrite(TOPIC.equipment);
  return {
    saveItem: (id, values) =>
      id ? write('PUT', `/equipment/items/${id}`, values) : write('POST', '/equipment/items', values),
    removeItem: (id) => write('DELETE', `/equipment/items/${id}`),
    issue: (values) => write('POST', '/equipment/issues', values),
    takeBack: (id, values) => write('POST', `/equipment/issues/${id}/return`, values),
    undoReturn: (id) => write('DELETE', `/equipment/issues/${id}/return`),
    removeIssue: (id) => write('DELETE', `/equipment/issues/${id}`),
  };
};
