// Who was on a job, for its client. It holds no pay.
import { pick, sum } from '../../../../rules/basics/collections.js';
import { decimalHours } from '../../../../rules/basics/money.js';
import { londonTime } from '../../../../rules/basics/time.js';
import { clientHoursName } from '../../../../rules/payroll/fileNames.js';
import { findEntries, NAMED } from '../hours/entries.js';
import { csvDownload, figure } from '../plumbing/download.js';
import { getJob } from './jobs.js';

const SHOWN = ['id', 'user_name', 'work_date', 'in_at', 'out_at', 'break_minutes', 'minutes', 'status'];

const COLUMNS = [
  { heading: 'Date', value: (shift) => shift.work_date },
  { heading: 'Name', value: (shift) => shift.user_name },
  { heading: 'Start', value: (shift) => londonTime(shift.in_at) },
  { heading: 'Finish', value: (shift) => londonTime(shift.out_at) },
  { heading: 'Break minutes', value: (shift) => shift.break_minutes },
  { heading: 'Hours', value: (shift) => figure(decimalHours(shift.minutes)) },
  { heading: 'Approved', value: (shift) => (shift.status === 'approved' ? 'Yes' : 'No') },
];

export const loadClientHours = async (store, jobId, { from, to, csv }) => {
  const job = pick(await getJob(store, jobId), ['ref', 'site_address', 'client_name']);
  const where = () => `e.status IN ('submitted', 'approved')`;
  const found = await findEntries(
    store,
    { job_id: jobId, from, to, where },
    { columns: NAMED, order: 'e.work_date, user_name, e.in_at' },
  );
  const shifts = found.map((entry) => pick(entry, SHOWN));
  if (csv) return csvDownload(`${clientHoursName({ ...job, from, to })}.csv`, COLUMNS, shifts);
  return { ...job, from, to, shifts, minutes: sum(shifts, (shift) => shift.minutes) };
};
