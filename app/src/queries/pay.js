import { TOPIC } from '../../../rules/basics/topics.js';
import { useConfirmedWrite, useRead, useWrite } from './core';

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

export const usePriceDraft = (scope) =>
  useRead('/prices/draft', { query: scope, topics: REPRICED, placeholderData: (last) => last });

export const usePriceActions = () => {
  const write = useConfirmedWrite(...REPRICED, TOPIC.jobs);
  return {
    add: (values) => write('POST', '/prices', values),
    remove: (price) => write('DELETE', `/prices/${price.id}`)(true),
  };
};

export const useSubActions = () => {
  const write = useConfirmedWrite(TOPIC.pay);
  return { add: (values) => write('POST', '/subs', values), remove: (id) => write('DELETE', `/subs/${id}`)(true) };
};

export const useSetMinimumWages = () => {
  const write = useWrite(TOPIC.company, TOPIC.pay);
  return (values) => write('PUT', '/minimum-wages', values);
};

export const useExtraActions = () => {
  const write = useConfirmedWrite(...REPRICED, TOPIC.company);
  return {
    add: (values) => write('POST', values.user_ids ? '/extras/several' : '/extras', values),
    remove: (id) => write('DELETE', `/extras/${id}`)(true),
  };
};
