import { approvedDay, MONDAY } from '../../../api/test/support/hours.js';
import { addDays, today, weekStart } from '../../../rules/basics/time.js';
import { USUAL_SAGE_NUMBERS } from '../../../rules/payroll/sage.js';
import { one, picked } from './steps.js';

const YEAR = Number(today().slice(0, 4));
const NEXT_MONTH = addDays(today(), 30);
const PRICED_DAY = `${YEAR - 1}-12-21`;
const NEXT_WEEK = addDays(weekStart(today()), 7);

const withSubcontractor = async ({ addPerson }) => ({
  sub: await addPerson('Sid Sub', 'worker', { cis_status: 'registered' }),
});
const withPayment = async (firm) => {
  const { sub } = await withSubcontractor(firm);
  return {
    payment: await firm.admin.post('/cis/payments', { user_id: sub.id, paid_on: today(), gross_pence: 50_000 }),
  };
};
const payments = ({ admin }) => admin.get('/cis/payments');
const livePayments = async (firm) => (await payments(firm)).filter((payment) => !payment.void_reason);

const datedTerms = async ({ admin, worker }) =>
  (await admin.get(`/users/${worker.id}`)).rates.filter((row) => row.from);
const setRise = ({ admin, worker }, pence) =>
  admin.patch(`/users/${worker.id}`, { hourly_rate_pence: pence, rate_from: NEXT_MONTH });

const setRules = ({ admin }, more) => admin.put('/pay-rules', { from: NEXT_WEEK, ...more });

const subsOfLastFortnight = async ({ admin, worker }) => {
  const weekOf = (days) => admin.get(`/timesheets?week=${addDays(NEXT_WEEK, days)}&user_id=${worker.id}`);
  return (await Promise.all([-14, -7].map(weekOf))).flatMap((week) => week.subs);
};

const sageNumbers = async ({ admin }) => [(await admin.get('/company')).sage_numbers].filter(Boolean);
const setSageNumbers = async (firm, change) =>
  firm.office.put('/payroll-package', { payroll_package: 'sage', sage_numbers: { ...USUAL_SAGE_NUMBERS, ...change } });

export default [
  {
    form: 'Workforce/TermsForm',
    use: 'give a rise',
    path: ({ worker }) => `menu/terms-form?userId=${worker.id}`,
    enter: { 'Hourly rate': '22' },
    stored: datedTerms,
    saved: { rate_pence: 2200 },
    change: { enter: { 'Hourly rate': '23' }, saved: { rate_pence: 2300 } },
    dates: { 'Starts on': 'from' },
  },
  {
    form: 'Workforce/TermsForm',
    use: 'change a scheduled rise',
    setUp: (firm) => setRise(firm, 2100).then(() => ({})),
    path: ({ worker }) => `menu/terms-form?userId=${worker.id}&from=${NEXT_MONTH}`,
    enter: { 'Hourly rate': '22' },
    stored: datedTerms,
    saved: { rate_pence: 2200 },
    change: { enter: { 'Hourly rate': '23' }, saved: { rate_pence: 2300 } },
    colleague: { same: (firm) => setRise(firm, 2900) },
  },
  {
    form: 'Settings/PayRulesForm',
    use: 'change the pay rules',
    setUp: (firm) => setRules(firm).then(() => ({})),
    path: () => `menu/pay-rules-form?from=${NEXT_WEEK}`,
    taps: ['Overtime bands and other detail'],
    enter: { 'Early minutes not paid': '30' },
    stored: ({ admin }) => admin.get('/pay-rules'),
    saved: { early_minutes: 30 },
    change: { enter: { 'Early minutes not paid': '45' }, saved: { early_minutes: 45 } },
    colleague: {
      other: (firm) => setRules(firm, { half_day_minutes: 240 }),
      kept: { half_day_minutes: 240 },
      same: (firm) => setRules(firm, { half_day_minutes: 240, early_minutes: 5 }),
    },
  },
  {
    form: 'Settings/BankHolidays',
    use: 'add a bank holiday',
    path: () => 'menu/bank-holidays',
    taps: ['Add a bank holiday'],
    enter: { Date: `14/7/${YEAR}`, Name: 'Trades fair' },
    save: 'Add it',
    stored: async ({ admin }) =>
      (await admin.get(`/bank-holidays?year=${YEAR}`)).filter(({ name }) => /Trades/.test(name)),
    saved: { date: `${YEAR}-07-14` },
    change: { enter: { Date: `15/7/${YEAR}` }, saved: { date: `${YEAR}-07-15` } },
    dates: { Date: null },
  },
  {
    form: 'Timesheets/ExtraForm',
    use: 'add an extra',
    path: ({ worker }) => `menu/extra-form?userId=${worker.id}`,
    enter: { 'What it is for': 'Fares', Amount: '40' },
    stored: async ({ admin }) => (await admin.get(`/pay-runs/preview?to=${today()}`)).rows,
    saved: { pay_pence: 4000 },
    change: { enter: { Amount: '45' }, saved: { pay_pence: 4500 } },
    dates: { Date: null },
  },
  {
    form: 'Timesheets/PriceForm',
    use: 'add a price',
    setUp: (firm) => approvedDay(firm, PRICED_DAY).then(() => ({})),
    path: ({ job, gang }) => `hours/price-form?jobId=${job.id}&gangId=${gang.id}&from=${PRICED_DAY}&to=${PRICED_DAY}`,
    enter: { Price: '500' },
    save: 'Save price',
    stored: async ({ admin, job }) =>
      (await admin.get(`/prices/draft?job_id=${job.id}&from=${PRICED_DAY}&to=${PRICED_DAY}`)).earlier,
    saved: { amount_pence: 50_000 },
    change: { enter: { Price: '600' }, saved: { amount_pence: 60_000 } },
    dates: { 'Last day': 'to' },
  },
  {
    form: 'Timesheets/SubForm',
    use: 'add a sub',
    path: ({ worker }) => `menu/sub-form?userId=${worker.id}`,
    enter: { Amount: '100' },
    stored: subsOfLastFortnight,
    saved: { amount_pence: 10_000 },
    change: { enter: { Amount: '120' }, saved: { amount_pence: 12_000 } },
    dates: { 'Handed over on': 'date' },
  },
  {
    form: 'Payroll/MinimumWageForm',
    use: 'add a year’s minimum wage',
    path: () => `menu/minimum-wage-form?year=${YEAR}`,
    enter: { '21 and over': '13', '18 to 20': '11', 'Under 18, or an apprentice': '8.50' },
    stored: async ({ admin }) => Object.values((await admin.get('/company')).minimum_wages),
    saved: { adult: 1300, young: 1100, apprentice: 850 },
    change: { enter: { '21 and over': '13.10' }, saved: { adult: 1310 } },
  },
  {
    form: 'Payroll/NewPayRun',
    use: 'make a pay run',
    setUp: (firm) => approvedDay(firm, MONDAY).then(() => ({})),
    path: () => 'menu/new-pay-run',
    enter: { Totals: (page) => page.getByText('£160.00').first().waitFor() },
    save: 'Make pay run',
    confirm: 'Yes, make it',
    opensRecord: true,
    stored: ({ admin }) => admin.get('/pay-runs'),
    saved: { pay_pence: 16_000 },
    change: {
      enter: { 'Hours up to and including': 'yesterday' },
      saved: { to: today() },
    },
    dates: { 'Hours up to and including': 'to' },
  },
  {
    form: 'Payroll/RunCisForm',
    use: 'record a run’s CIS payments',
    setUp: async (firm) => {
      await firm.admin.patch(`/users/${firm.worker.id}`, { cis_status: 'registered' });
      await approvedDay(firm, MONDAY);
      return { run: await firm.admin.post('/pay-runs', { id: crypto.randomUUID(), to: MONDAY }) };
    },
    path: ({ run }) => `menu/run-cis-form?id=${run.id}`,
    enter: { Materials: '10' },
    stored: livePayments,
    saved: { materials_pence: 1000 },
    change: { enter: { Materials: '20' }, refused: /already been recorded/ },
    dates: { 'Paid on': 'paid_on' },
  },
  {
    form: 'Payroll/SageNumbersForm',
    use: 'set Sage’s numbers',
    path: () => 'menu/sage-numbers-form',
    enter: { 'Basic hours': '71' },
    stored: sageNumbers,
    saved: { basic: 71 },
    change: { enter: { 'Basic hours': '72' }, saved: { basic: 72 } },
    colleague: {
      other: (firm) => setSageNumbers(firm, { double_time: 80 }),
      kept: { double_time: 80 },
      same: (firm) => setSageNumbers(firm, { double_time: 80, basic: 81 }),
    },
  },
  {
    form: 'Payroll/ExportHours',
    use: 'export hours',
    storesNothing: 'It downloads a file',
    path: () => 'menu/export-hours',
    dates: { 'First day': null, 'Last day': null },
  },
  {
    form: 'Cis/PaymentForm',
    use: 'record a CIS payment',
    setUp: withSubcontractor,
    path: () => 'menu/cis-payment-form',
    enter: { Subcontractor: picked('Sid Sub'), Gross: '1000' },
    stored: livePayments,
    saved: { deduction_pence: 20_000 },
    change: { enter: { Materials: '200' }, saved: { deduction_pence: 16_000 } },
    dates: { 'Paid on': 'paid_on' },
  },
  {
    form: 'Cis/PaymentForm',
    use: 'correct a CIS payment',
    setUp: withPayment,
    path: ({ payment }) => `menu/cis-payment-form?id=${payment.id}`,
    enter: { Gross: '600', 'Reason for the correction': 'Wrong amount' },
    stored: livePayments,
    saved: { gross_pence: 60_000 },
    change: { enter: { Gross: '650' }, saved: { gross_pence: 65_000 } },
    colleague: {
      same: ({ office, payment }) =>
        office.post(`/cis/payments/${payment.id}/correct`, {
          ...payment,
          id: undefined,
          gross_pence: 100,
          reason: 'Theirs',
        }),
      refused: /already been voided/,
    },
  },
  {
    form: 'Cis/VoidForm',
    use: 'void a CIS payment',
    setUp: withPayment,
    path: ({ payment }) => `menu/cis-void-form?id=${payment.id}`,
    enter: { Reason: 'Entered twice' },
    save: 'Void payment',
    stored: ({ admin, payment }) => one(admin, `/cis/payments/${payment.id}`),
    saved: { void_reason: 'Entered twice' },
    change: { enter: { Reason: 'Never paid' }, refused: /already been voided/ },
  },
];
