import { TOPIC } from '../../../rules/basics/topics.js';
import { hoursReportName, payRunFileName } from '../../../rules/payroll/fileNames.js';
import { useList, useRead, useWrite } from './core';
import { shareCsv } from './downloads';

export const usePayRuns = () => useList('/pay-runs', { topics: [TOPIC.payRuns] });

export const useRunsToRecord = () => useRead('/pay-runs/to-record', { topics: [TOPIC.payRuns, TOPIC.cis] });

export const usePayRun = (id) => useRead(`/pay-runs/${id}`, { topics: [TOPIC.cis] });

export const usePayRunPreview = (to) =>
  useRead('/pay-runs/preview', {
    query: { to },
    topics: [TOPIC.entries, TOPIC.pay, TOPIC.payRuns, TOPIC.people],
    enabled: Boolean(to),
  });

export const usePackageFile = (run, layout) =>
  useRead(`/pay-runs/${run.id}/package`, {
    query: { layout },
    topics: [TOPIC.people, TOPIC.company],
    enabled: Boolean(layout),
  });

export const useMakePayRun = () => {
  const write = useWrite(TOPIC.payRuns, TOPIC.pay, TOPIC.company);
  return (values) => write('POST', '/pay-runs', values);
};

export const useChoosePackage = () => {
  const write = useWrite(TOPIC.company);
  return (values) => write('PUT', '/payroll-package', values);
};

export const useRecordCisOfRun = (id) => {
  const write = useWrite(TOPIC.cis);
  return (values) => write('POST', `/pay-runs/${id}/cis-payments`, values);
};

// Sage would take a byte-order mark for part of the first heading.
export const sharePayRun = (run, file) =>
  shareCsv(payRunFileName(run, file), `/pay-runs/${run.id}/export`, file, { forExcel: file.layout !== 'sage' });

export const shareHours = (range) => shareCsv(hoursReportName(range), '/timesheets/export', range);
