import { daysBetween, hoursAndMinutes, londonDate, londonTime } from '../../../rules/basics/time.js';
import { warningsOf } from '../../../rules/hours/flags.js';
import { dateAndTime, dotted } from './format';

const finishOf = ({ in_at: start, out_at: finish, status }) => {
  if (!finish) return status === 'open' ? 'now' : 'no finish';
  const daysLater = daysBetween(londonDate(start), londonDate(finish));
  return [londonTime(finish), `${londonTime(finish)} next day`][daysLater] ?? dateAndTime(finish);
};

/** "07:30 – 16:00" */
export const timesOf = (entry) => `${londonTime(entry.in_at)} – ${finishOf(entry)}`;

/** "07:30 – 16:00 · 8:00" */
export const timesAndHours = (entry) =>
  dotted(timesOf(entry), entry.out_at && entry.minutes >= 0 && hoursAndMinutes(entry.minutes));

export const distanceInWords = (metres) => (metres < 1000 ? `${metres} m` : `${(metres / 1000).toFixed(1)} km`);

const STATUS = {
  open: { label: 'Open', tone: 'plain' },
  submitted: { label: 'Submitted', tone: 'plain' },
  approved: { label: 'Approved', tone: 'good' },
  rejected: { label: 'Rejected', tone: 'danger' },
};

/** A Chip's props. What is still on the phone never reads as submitted. */
export const statusOf = (entry) => {
  if (entry.not_accepted) return { label: 'Not accepted', tone: 'danger' };
  if (entry.pending) return { label: 'Pending', tone: 'warn' };
  if (entry.twin_of) return { label: 'Same shift', tone: 'plain' };
  if (entry.withdrawn_at && entry.status === 'rejected') return { label: 'Withdrawn', tone: 'danger' };
  if (entry.dismissed) return { label: 'Dismissed', tone: 'plain' };
  return STATUS[entry.status];
};

export const warningWords = (entry) => warningsOf(entry).join(' · ');

/** What the firm's pay rules took off an entry. */
export const deductionsOf = ({ early_minutes: early, standard_break_minutes: standard, lines }) =>
  dotted(
    early > 0 && !lines?.some((line) => line.kind !== 'hour') && `${early} min before the start not paid`,
    standard > 0 && `${standard} min standard break taken off`,
  );
