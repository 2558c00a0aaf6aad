import { TOPIC } from '../../../rules/basics/topics.js';
import { hoursReportName, payRunFileName } from '../../../rules/payroll/fileNames.js';
import { useList, useRead, useWrite } from './core';
import { shareCsv } from './downloads';

export const usePayRuns = () => useList('/pay-runs', { topics: [TOPIC.payRuns] });

export const usePayRun = (id) => useRead(`/pay-runs/${id}`, { topics: [] });

export const usePayRunPreview = (to) =>
  useRead('/pay-runs/preview', { query: { to }, topics: [TOPIC.entries, TOPIC.payRuns], enabled: Boolean(to) });

export const useMakePayRun = () => {
  const write = useWrite(TOPIC.payRuns);
  return (values) => write('POST', '/pay-runs', values);
};

export const sharePayRun = (run, file) => shareCsv(payRunFileName(run, file), `/pay-runs/${run.id}/export`, file);

export const shareHours = (range) => shareCsv(hoursReportName(range), '/timesheets/export', range);
