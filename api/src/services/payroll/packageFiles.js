import { groupBy, sum, unique } from '../../../../rules/basics/collections.js';
import { twoPlaces } from '../../../../rules/basics/money.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { AMOUNTS } from '../../../../rules/pay/lines.js';
import { payRunFileName } from '../../../../rules/payroll/fileNames.js';
import { BRIGHTPAY_HOURS, brightPaySlots } from '../../../../rules/payroll/brightPay.js';
import { packageFor } from '../../../../rules/payroll/packages.js';
import { USUAL_SAGE_NUMBERS } from '../../../../rules/payroll/sage.js';
import { PayRun } from '../../models/PayRun.js';
import { isInRow, PART, partsOf, rowsIn } from '../../../../rules/payroll/run.js';
import { getCompany } from '../company/companies.js';
import { csvDownload, figure } from '../plumbing/download.js';
import { peopleByName } from './items.js';

const hundredths = (value) => figure(twoPlaces(value));

// Sage takes a rate to four places.
const rateCell = (rate) => figure(rate % 100 ? (rate / 10_000).toFixed(4) : twoPlaces(rate / 100));

const sageFile = (name, people, numbers) => {
  const columns = [
    { heading: 'Employee Reference', value: (row) => row.payroll_number },
    { heading: 'Payment Reference', value: (row) => numbers[row.element] },
    { heading: 'Hours', value: (row) => hundredths(row.quantity) },
    { heading: 'Rate', value: (row) => rateCell(row.rate) },
  ];
  const rows = people.flatMap((person) =>
    person.payments
      .filter(({ element }) => numbers[element])
      .map((payment) => ({ ...payment, payroll_number: person.payroll_number })),
  );
  return csvDownload(name, columns, rows, { bom: false });
};

const rateOf = ([payment]) => rateCell(payment.rate);
const descriptionOf = ([payment]) => payment.description;
const quantityOf = (payments) => (payments.length ? hundredths(sum(payments, (payment) => payment.quantity)) : null);
const hoursAt = ([pct, heading]) => [
  heading,
  (slot) => quantityOf(slot.filter((payment) => payment.pct === Number(pct))),
];

const ALWAYS_SENT = [100, 150, 200];

const hourColumns = (isAlwaysSent) =>
  Object.entries(BRIGHTPAY_HOURS)
    .filter(([pct]) => ALWAYS_SENT.includes(Number(pct)) === isAlwaysSent)
    .map(hoursAt);

const BRIGHTPAY_COLUMNS = {
  hourly: [['Rate per hour', rateOf], ['Description', descriptionOf], ...hourColumns(true)],
  daily: [
    ['Rate per day', rateOf],
    ['Daily description', descriptionOf],
    ['Number of normal days', quantityOf],
  ],
  addition: [
    ['Addition description', descriptionOf],
    ['Amount', rateOf],
  ],
};

// One set of each kind always comes first, so that columns which BrightPay has been told to remember stay where they were.
const brightPayFile = (name, people) => {
  const columnsOf = (element, index, cells = BRIGHTPAY_COLUMNS[element]) => {
    const slotOf = (person) => brightPaySlots(person.payments, element)[index];
    if (index && !people.some(slotOf)) return [];
    return cells.map(([heading, cellOf]) => ({
      heading: index ? `${heading} ${index + 1}` : heading,
      value: (person) => slotOf(person) && cellOf(slotOf(person)),
    }));
  };
  const sets = [0, 1, 2, 3, 4];
  const ifUsed = [
    ...sets.flatMap((index) => columnsOf('hourly', index, hourColumns(false))),
    { heading: 'Deduction description', value: (person) => (person.subs_pence ? 'Sub' : null) },
    { heading: 'Deduction amount', value: (person) => (person.subs_pence ? hundredths(person.subs_pence) : null) },
  ];
  const columns = [
    { heading: 'Employee works number', value: (person) => person.payroll_number },
    { heading: 'Employee first name', value: (person) => person.name.split(/\s+/)[0] },
    { heading: 'Employee surname', value: (person) => person.name.split(/\s+/).slice(1).join(' ') },
    ...sets.flatMap((index) => Object.keys(BRIGHTPAY_COLUMNS).flatMap((element) => columnsOf(element, index))),
    ...ifUsed.filter((column) => people.some(column.value)),
  ];
  return csvDownload(name, columns, people);
};

// From the run's items rather than its rows, since a run of format 1 has no parts.
const employeesOf = async (store, run) => {
  const items = await store.sql(
    `SELECT user_id, formerly, ${PART}, ${AMOUNTS.map((field) => `sum(${field}) AS ${field}`)} FROM pay_run_lines
     WHERE company_id = $1 AND pay_run_id = $2 GROUP BY user_id, formerly, ${PART}`,
    [run.id],
  );
  const itemsOf = groupBy(items, (item) => item.user_id);
  const itemsOfRow = (row) => itemsOf.get(row.user_id)?.filter((item) => isInRow(item, row)) ?? [];
  return rowsIn(run.rows, 'employees').map((row) => ({ ...row, parts: partsOf(itemsOfRow(row)) }));
};

/** The employees of the last earlier run that paid any. A run that paid none had no file. */
const lastFileBefore = async (store, { number }) => {
  for (let earlier = number - 1; earlier > 0; earlier -= 1) {
    const [run] = await store(PayRun).all({ number: earlier });
    if (rowsIn(run.rows, 'employees').some((row) => row.pay_pence)) return employeesOf(store, run);
  }
  return [];
};

const loadPackage = async (store, run, layout) =>
  packageFor(layout, {
    rows: await employeesOf(store, run),
    lastRows: layout === 'sage' ? await lastFileBefore(store, run) : [],
    everyone: await peopleByName(store),
    company: await getCompany(store),
  });

/** What a package will make of its file: the total, whose pay differs from the run's, and who cannot go in it. */
export const describePackageFile = async (store, run, layout) => {
  const { people, problems } = await loadPackage(store, run, layout);
  const differing = people.filter((person) => person.file_pence !== person.pay_pence);
  return {
    people: people.filter((person) => person.payments.some((payment) => payment.quantity)).length,
    is_empty: !people.length,
    file_pence: sum(people, (person) => person.file_pence),
    differences: differing.map(({ user_id: userId, name, ...person }) => ({
      user_id: userId,
      name,
      pence: person.file_pence - person.pay_pence,
    })),
    problems,
  };
};

/** Nobody is left out of a file unless the caller has said so. */
export const downloadPackageFile = async (store, run, { layout, leave_out: leaveOut }) => {
  const { people, problems } = await loadPackage(store, run, layout);
  const stopping = problems.filter((problem) => problem.blocks || !leaveOut);
  if (stopping.length) throw invalid(unique(stopping.map((problem) => problem.error)).join(' '));
  const name = payRunFileName(run, { layout });
  if (layout === 'brightpay') return brightPayFile(name, people);
  return sageFile(name, people, (await getCompany(store)).sage_numbers ?? USUAL_SAGE_NUMBERS);
};
