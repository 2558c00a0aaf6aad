// Putlog's own two files. Columns are only ever added at the end, and a run keeps those of the format that it was made in.
import { pick, sum } from '../../../../rules/basics/collections.js';
import { decimalHours, twoPlaces } from '../../../../rules/basics/money.js';
import { londonDate, londonTime } from '../../../../rules/basics/time.js';
import { isSubcontractor } from '../../../../rules/cis/cis.js';
import { ACTIVITIES } from '../../../../rules/hours/shifts.js';
import { isPaidDayOff, isWork, kindOf } from '../../../../rules/pay/kinds.js';
import { isUnpricedLine } from '../../../../rules/pay/lines.js';
import { PAID_DAYS_OFF } from '../../../../rules/pay/payRules.js';
import { ABSENCE_KINDS } from '../../../../rules/rota/absences.js';
import { amount, csvDownload, figure } from '../plumbing/download.js';

export const RUN_FORMAT = 3;

const hours = (minutes) => figure(decimalHours(minutes));
const days = (halves) => (halves ? figure(halves / 2) : null);
const total = (row, field, test = () => true) => sum(row.parts?.filter(test) ?? [], (part) => part[field]);

const typeOf = (person) => person.cis_status && (isSubcontractor(person) ? 'CIS' : 'Employee');

const PERSON = [
  { heading: 'Name', value: (row) => row.name },
  { heading: 'Payroll number', value: (row) => row.payroll_number },
  { heading: 'Type', value: typeOf },
];

// Money that the caller may not see is left out of the row, and its cells stay empty.
const money = (heading, penceOf) => ({ heading, value: (row) => (row.hides_pay ? null : amount(penceOf(row))) });

const inColumn = (column) => (row) => total(row, 'pence', (part) => kindOf(part).column === column);

const otherThanWork = (row) => total(row, 'pence', (part) => !isWork(part));

const SUMMARY_1 = [
  ...PERSON,
  { heading: 'Approved hours', value: (row) => hours(row.minutes) },
  { heading: 'Rate', value: (row) => (row.hides_pay ? null : row.rates_pence.map(twoPlaces).join(' and ')) },
  money('Pay at basic rate', (row) =>
    isAllUnpriced(row) ? null : row.pay_pence - total(row, 'premium_pence') - otherThanWork(row),
  ),
  money('Of which corrections', (row) => row.corrections_pence || null),
];

const isAllUnpriced = (row) => Boolean(row.parts?.length) && row.parts.every(isUnpricedLine);

const hoursAt = (heading, test) => ({
  heading,
  value: (row) => hours(total(row, 'minutes', (part) => isWork(part) && test(part.pct))),
});

const absenceDays = (heading, kind) => ({
  heading,
  value: (row) => days(total(row, 'half_days', (part) => part.kind === 'absence' && part.description === kind)),
});

const SUMMARY_2 = [
  ...SUMMARY_1,
  money('Overtime premium', (row) => total(row, 'premium_pence')),
  money('Extras', inColumn('extras')),
  money('Total pay', (row) => (isAllUnpriced(row) ? null : row.pay_pence)),
  hoursAt('Basic hours', (pct) => pct === 100),
  hoursAt('Hours at 150%', (pct) => pct === 150),
  hoursAt('Hours at 200%', (pct) => pct === 200),
  hoursAt('Other overtime hours', (pct) => ![100, 150, 200].includes(pct)),
  { heading: 'Days at day rate', value: (row) => days(total(row, 'half_days', (part) => part.kind === 'day')) },
  absenceDays('Holiday days', 'holiday'),
  absenceDays('Sick days', 'sick'),
  absenceDays('Rained-off days', 'weather'),
  absenceDays('Training days', 'training'),
  absenceDays('Other days off', 'other'),
];

const SUMMARY_3 = [
  ...SUMMARY_2,
  money('Prices', inColumn('prices')),
  money('Paid days off', inColumn('days_off')),
  money('Holiday make-up', inColumn('top_ups')),
  { heading: 'Paid hours off', value: (row) => hours(total(row, 'minutes', isPaidDayOff)) },
  money('CIS deduction', (row) => row.deduction_pence || null),
  money('Subs', (row) => row.subs_pence || null),
  money('Left to pay', (row) => row.to_pay_pence ?? null),
];

const ofShift = (show) => (item) => (item.out_at ? show(item) : null);

const lineName = (item) => (item.correction ? 'Correction' : kindOf(item).name);

const DETAIL_1 = [
  ...PERSON,
  { heading: 'Date', value: (item) => londonDate(item.in_at) },
  { heading: 'Job', value: (item) => item.job_ref },
  { heading: 'Site', value: (item) => ACTIVITIES[item.activity] ?? item.site_address },
  { heading: 'Start', value: ofShift((item) => londonTime(item.in_at)) },
  { heading: 'Finish', value: ofShift((item) => londonTime(item.out_at)) },
  { heading: 'Break minutes', value: (item) => item.break_minutes },
  { heading: 'Paid minutes', value: (item) => figure(item.minutes) },
  { heading: 'Hours', value: (item) => hours(item.minutes) },
  money('Rate', (item) => item.rate_pence),
  money('Pay at basic rate', (item) => (isWork(item) ? item.pence && item.pence - item.premium_pence : 0)),
  { heading: 'Line', value: lineName },
  { heading: 'Note', value: (item) => item.note },
];

const DETAIL_2 = [
  ...DETAIL_1,
  { heading: 'Finish date', value: ofShift((item) => londonDate(item.out_at)) },
  { heading: 'Paid by', value: (item) => (isWork(item) ? item.kind : null) },
  { heading: 'Percent', value: (item) => (item.kind === 'hour' ? item.pct : null) },
  { heading: 'Days', value: (item) => days(item.half_days) },
  {
    heading: 'Description',
    value: (item) =>
      ['extra', 'share'].includes(item.kind)
        ? item.description
        : { ...PAID_DAYS_OFF, ...ABSENCE_KINDS }[item.description],
  },
  money('Total pay', (item) => item.pence),
];

const COLUMNS = {
  1: { summary: SUMMARY_1, detail: DETAIL_1 },
  2: { summary: SUMMARY_2, detail: DETAIL_2 },
  3: { summary: SUMMARY_3, detail: DETAIL_2 },
};

export const summaryCsv = (name, rows, format = RUN_FORMAT) => csvDownload(name, COLUMNS[format].summary, rows);

async function* detailRows(rows, itemsOf) {
  for (const row of rows) {
    const person = pick(row, ['name', 'payroll_number', 'cis_status', 'hides_pay']);
    for await (const item of await itemsOf(row)) yield Object.assign(item, person);
  }
}

/** `itemsOf(row)` gives that person's items, so that few are ever in memory. */
export const detailCsv = (name, rows, itemsOf, format = RUN_FORMAT) =>
  csvDownload(name, COLUMNS[format].detail, detailRows(rows, itemsOf));
