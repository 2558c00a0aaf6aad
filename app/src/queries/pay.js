import { TOPIC } from '../../../rules/basics/topics.js';
import { request } from '../services/api';
import { withQuery } from '../services/http.js';
import { useRead, useWrite } from './core';

const REPRICED = [TOPIC.pay, TOPIC.entries];

export const usePayRules = () => useRead('/pay-rules', { topics: [TOPIC.pay] });

export const useBankHolidays = (year) => useRead('/bank-holidays', { query: { year }, topics: [TOPIC.company] });

export const previewPayChange = async (change) =>
  (await request('/pay-changes/preview', { method: 'POST', body: change })).data;

export const usePayActions = () => {
  const write = useWrite(...REPRICED, TOPIC.people, TOPIC.company);
  return {
    setRules: (rules) => write('PUT', '/pay-rules', rules),
    cancelRules: (rules) => write('DELETE', `/pay-rules/${rules.id}`),
    setTerms: (person, terms) => write('PUT', `/users/${person.id}/terms`, { terms, seen: person.rates }),
    setBankHoliday: (change) => write('PUT', '/bank-holidays', change),
  };
};

export const useExtraActions = () => {
  const write = useWrite(...REPRICED);
  return {
    add: (values, confirmed) =>
      write('POST', withQuery(values.user_ids ? '/extras/several' : '/extras', { confirmed }), values),
    remove: (id) => write('DELETE', `/extras/${id}`),
  };
};
