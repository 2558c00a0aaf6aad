import { TOPIC } from '../../../rules/basics/topics.js';
import { useConfirmedWrite, useRead } from './core';

const REPRICED = [TOPIC.pay, TOPIC.entries];

export const usePayRules = () => useRead('/pay-rules', { topics: [TOPIC.pay] });

export const useBankHolidays = (year) => useRead('/bank-holidays', { query: { year }, topics: [TOPIC.company] });

/** Each returns a function for `askIfNeeded`. */
export const usePayActions = () => {
  const write = useConfirmedWrite(...REPRICED, TOPIC.people, TOPIC.company);
  return {
    setRules: (rules) => write('PUT', '/pay-rules', rules),
    cancelRules: (rules) => write('DELETE', `/pay-rules/${rules.id}`),
    setTerms: (person, terms) => write('PUT', `/users/${person.id}/terms`, { terms, seen: person.rates }),
    setBankHoliday: (change) => write('PUT', '/bank-holidays', change),
  };
};

export const useExtraActions = () => {
  const write = useConfirmedWrite(...REPRICED);
  return {
    add: (values) => write('POST', values.user_ids ? '/extras/several' : '/extras', values),
    remove: (id) => write('DELETE', `/extras/${id}`)(true),
  };
};
