import { useList, useRead, useWrite } from './core';
import { shareCsv } from './downloads';

export const usePayRuns = () => useList('/pay-runs', { topics: ['pay_runs'] });

export const usePayRun = (id) => useRead(`/pay-runs/${id}`, { topics: [] });

export const usePayRunPreview = (to) =>
  useRead('/pay-runs/preview', { query: { to }, topics: ['entries', 'pay_runs'], enabled: Boolean(to) });

export const useMakePayRun = () => {
  const write = useWrite('pay_runs');
  return (values) => write('POST', '/pay-runs', values);
};

const kind = (detail) => (detail ? 'detail' : 'summary');

export const sharePayRun = (run, detail) =>
  shareCsv(`pay-run-to-${run.to}-${kind(detail)}`, `/pay-runs/${run.id}/export`, { detail });

export const shareHours = (range) =>
  shareCsv(`hours-${range.from}-to-${range.to}-${kind(range.detail)}`, '/timesheets/export', range);
