import { TOPIC } from '../../../rules/basics/topics.js';
import { request } from '../services/api';
import { withQuery } from '../services/http.js';
import { useList, useRead, useWrite } from './core';
import { shareCsv } from './downloads';

const TOPICS = [TOPIC.cis, TOPIC.people, TOPIC.company];

export const useCisSummary = (date) => useRead('/cis/summary', { query: { date }, topics: TOPICS });

export const useCisPayments = (date) => useList('/cis/payments', { query: { date }, topics: TOPICS });

export const useCisPayment = (id) => useRead(`/cis/payments/${id}`, { topics: TOPICS, enabled: Boolean(id) });

export const useMyStatement = (date) => useRead('/cis/statement', { query: { date }, topics: TOPICS });

/** Every payment in the tax month of `date`. */
export const fetchPaymentsAround = async (date, cursor) => {
  const page = await request(withQuery('/cis/payments', { date, cursor }));
  return [...page.data, ...(page.next_cursor ? await fetchPaymentsAround(date, page.next_cursor) : [])];
};

export const useCisActions = () => {
  const write = useWrite(TOPIC.cis);
  return {
    record: (values) => write('POST', '/cis/payments', values),
    correct: (id, values) => write('POST', `/cis/payments/${id}/correct`, values),
    voidPayment: (id, values) => write('POST', `/cis/payments/${id}/void`, values),
  };
};

export const shareCisCsv = (name, date) => shareCsv(`${name}.csv`, '/cis/summary/export', { date });
