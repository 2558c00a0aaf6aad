import { groupBy, sum } from '../../../../rules/basics/collections.js';
import { hoursAndMinutes, londonTime } from '../../../../rules/basics/time.js';
import { clientHoursName } from '../../../../rules/payroll/fileNames.js';
import { dayName, dotted, fullDate } from '../../utils/format';
import { printable, tableRow, tag } from '../../utils/html';

export const hoursOf = (shifts) => hoursAndMinutes(sum(shifts, (shift) => shift.minutes));

export const daysOf = (hours) => [...groupBy(hours.shifts, (shift) => shift.work_date)];

const shiftRow = (shift) =>
  tableRow('td', [
    shift.user_name,
    londonTime(shift.in_at),
    londonTime(shift.out_at),
    `${shift.break_minutes} min`,
    hoursOf([shift]),
    shift.status === 'approved' ? 'Yes' : 'Not yet',
  ]);

const dayRows = ([date, shifts]) =>
  tableRow('th', [dayName(date, 'dddd D MMMM YYYY'), '', '', '', hoursOf(shifts), '']) + shifts.map(shiftRow).join('');

const LINE = '_'.repeat(44);

/** A daywork sheet, to be printed or made into a PDF. */
export const clientHoursPage = (hours, firm) =>
  printable(clientHoursName(hours), [
    tag('h1', 'Hours on site'),
    tag('p', dotted(firm, `for ${hours.client_name}`)),
    tag('p', dotted(hours.ref, hours.site_address, `${fullDate(hours.from)} to ${fullDate(hours.to)}`)),
    `<table><thead>${tableRow('th', ['Name', 'Start', 'Finish', 'Break', 'Hours', 'Approved'])}</thead><tbody>`,
    ...daysOf(hours).map(dayRows),
    `${tableRow('th', ['Total', '', '', '', hoursOf(hours.shifts), ''])}</tbody></table>`,
    tag('h2', 'For the client'),
    ...['Work done', 'Name', 'Signature', 'Date'].map((label) => `<br>${tag('p', `${label} ${LINE}`)}`),
  ]);
