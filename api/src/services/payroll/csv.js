import { decimalHours, twoPlaces } from '../../../../rules/basics/money.js';
import { ACTIVITIES } from '../../../../rules/hours/shifts.js';
import { londonDate, londonTime } from '../../../../rules/basics/time.js';
import { csvDownload, figure } from '../plumbing/download.js';

const PERSON = ['Name', 'Payroll number', 'Type'];
const SUMMARY = [...PERSON, 'Approved hours', 'Rate', 'Pay at basic rate', 'Of which corrections'];
const DETAIL = [
  ...PERSON,
  'Date',
  'Job',
  'Site',
  'Start',
  'Finish',
  'Break minutes',
  'Paid minutes',
  'Hours',
  'Rate',
  'Pay at basic rate',
  'Line',
  'Note',
];

// Only a minus sign could be taken for a formula, and marking every cell doubles the time that a long export takes.
const number = (value) => (value < 0 ? figure(String(value)) : value);
const amount = (pence) => (typeof pence === 'number' ? number(twoPlaces(pence)) : null);
const personCells = (person) => [
  person.name,
  person.payroll_number,
  person.cis_status && (person.cis_status === 'none' ? 'Employee' : 'CIS'),
];

/** `people` are rows of { name, payroll_number, cis_status, minutes, rates_pence, pay_pence, corrections_pence }. What a caller may not see is left out of them. */
export const summaryCsv = (name, people) =>
  csvDownload(
    `${name}-summary.csv`,
    SUMMARY,
    people.map((person) => [
      ...personCells(person),
      number(decimalHours(person.minutes)),
      person.rates_pence?.map(twoPlaces).join(' and '),
      amount(person.pay_pence),
      amount(person.corrections_pence || null),
    ]),
  );

async function* detailRows(people, linesOf) {
  for (const person of people) {
    for await (const line of linesOf(person)) {
      yield [
        ...personCells(person),
        londonDate(line.in_at),
        line.job_ref,
        ACTIVITIES[line.activity] ?? line.site_address,
        londonTime(line.in_at),
        londonTime(line.out_at),
        line.break_minutes,
        number(line.minutes),
        number(decimalHours(line.minutes)),
        amount(line.rate_pence),
        amount(line.pay_pence),
        line.correction ? 'Correction' : 'Shift',
        line.note,
      ];
    }
  }
}

/** `linesOf(person)` yields that person's lines, so that only a page of them is ever in memory. */
export const detailCsv = (name, people, linesOf) =>
  csvDownload(`${name}-detail.csv`, DETAIL, detailRows(people, linesOf));
