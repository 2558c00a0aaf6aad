import { TOPIC } from '../../../rules/basics/topics.js';
import { useList, useRead, useWrite } from './core';
import { shareCsv } from './downloads';

const TOPICS = [TOPIC.cis, TOPIC.people, TOPIC.company];

export const useCisSummary = (date) => useRead('/cis/summary', { query: { date }, topics: TOPICS });

// Another month's payments must not stand in while these load.
export const useCisPayments = (date) =>
  useList('/cis/payments', { query: { date }, topics: TOPICS, placeholderData: undefined });

export const useCisPayment = (id) => useRead(`/cis/payments/${id}`, { topics: TOPICS });

export const useCisActions = () => {
  const write = useWrite(TOPIC.cis);
  return {
    record: (values) => write('POST', '/cis/payments', values),
    voidPayment: (id, values) => write('POST', `/cis/payments/${id}/void`, values),
  };
};

export const shareCisCsv = (name, date) => shareCsv(`${name}.csv`, '/cis/summary/export', { date });
