import { TOPIC } from '../../../rules/basics/topics.js';
import { useList, useWrite } from './core';

export const useQuotes = (jobId) => useList(`/jobs/${jobId}/quotes`, { topics: [TOPIC.quotes], whole: true });

export const useQuoteActions = (jobId) => {
  const write = useWrite(TOPIC.quotes, TOPIC.jobs);
  return {
    save: (draft, values) =>
      draft
        ? write('PUT', `/quotes/${draft.id}`, { ...values, seen_line_ids: draft.lines.map((line) => line.id) })
        : write('POST', `/jobs/${jobId}/quotes`, values),
    mark: (quote, status, replaceValue) =>
      write('POST', `/quotes/${quote.id}/status`, {
        status,
        total_pence: quote.total_pence,
        replace_value: replaceValue,
      }),
  };
};
