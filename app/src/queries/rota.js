import { useMemo } from 'react';
import { pick } from '../../../rules/basics/collections.js';
import { londonDate, startOfDay } from '../../../rules/basics/time.js';
import { NO_RECORDS, readRota } from '../../../rules/rota/rota.js';

const ROTA_RECORDS = Object.keys(NO_RECORDS);

/** The rota in a reply that holds its records. It is read afresh when the date changes, not each minute. */
export const useRota = (records, now) => {
  const date = londonDate(now);
  return useMemo(() => readRota(records ? pick(records, ROTA_RECORDS) : NO_RECORDS, startOfDay(date)), [records, date]);
};
