import { TOPIC } from '../../../rules/basics/topics.js';
import { useConfirmedWrite, useList, useMe, useRead, useWrite } from './core';
import { shareCsv } from './downloads';

// Approved hours on a day off give the day back, and are announced as pay.
const BALANCE = [TOPIC.holiday, TOPIC.absences, TOPIC.company, TOPIC.gangs, TOPIC.pay, TOPIC.people];

export const useHolidayYear = (date) => useRead('/holiday-year', { query: { date }, topics: [TOPIC.holiday] });

export const useSaveHolidayYear = () => {
  const write = useWrite(TOPIC.holiday);
  return (values) => write('PUT', '/holiday-year', values);
};

/** `query` is { date?, leaving? }. The user's own present year is kept, for when there is no signal. */
export const useHoliday = (userId, query = {}) =>
  useRead(`/users/${userId}/holiday`, {
    query,
    topics: BALANCE,
    keep: useMe().id === userId && !query.date && !query.leaving,
  });

export const useEveryonesHoliday = (date) => useList('/holiday', { query: { date }, topics: BALANCE });

export const shareHolidayRecord = (year) =>
  shareCsv(`holiday-${year.from}.csv`, '/holiday/export', { date: year.from });

export const useAdjustmentActions = () => {
  const write = useWrite(TOPIC.holiday);
  return {
    add: (values) => write('POST', '/holiday-adjustments', values),
    remove: ({ id }) => write('DELETE', `/holiday-adjustments/${id}`),
  };
};

export const useMyHolidayRequests = () =>
  useRead('/holiday-requests', { topics: [TOPIC.holiday, TOPIC.absences], keep: true });

export const useRequestsToDecide = () =>
  useRead('/holiday-requests/waiting', { topics: [TOPIC.holiday, TOPIC.gangs, TOPIC.people] });

export const useWeighedRequest = (id) => useRead(`/holiday-requests/${id}`, { topics: BALANCE });

export const useRequestActions = () => {
  const write = useWrite(TOPIC.holiday);
  const writeConfirmed = useConfirmedWrite(TOPIC.holiday, TOPIC.absences, TOPIC.pay);
  return {
    send: (values) => writeConfirmed('POST', '/holiday-requests', values),
    withdraw: ({ id }) => write('POST', `/holiday-requests/${id}/withdraw`),
    approve: ({ id }) => writeConfirmed('POST', `/holiday-requests/${id}/approve`),
    decline: ({ id }, values) => write('POST', `/holiday-requests/${id}/decline`, values),
  };
};
