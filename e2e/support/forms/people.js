import { anEmail } from '../../../api/test/support/firm.js';
import { addSecondGang } from '../../../api/test/support/hours.js';
import { addDays, today, weekStart } from '../../../rules/basics/time.js';
import { chosen, one, picked, tickedIn } from './steps.js';

const MONDAY = addDays(weekStart(today()), 14);
const [THURSDAY, FRIDAY] = [addDays(MONDAY, 3), addDays(MONDAY, 4)];
const WEEK = { 'First day': MONDAY, 'Last day': THURSDAY };
const RANGE = { 'First day': null, 'Last day': null };

const theWorker = ({ admin, worker }) => one(admin, `/users/${worker.id}`);
const theCompany = ({ admin }) => one(admin, '/company');
const gangs = ({ admin }) => admin.get('/gangs');
const planned = (records) => async (firm) => (await firm.admin.get(`/rota?week=${MONDAY}`))[records];

const withSpareJob = async ({ addJob }) => ({ spare: await addJob('Elm Road') });
const visits = ({ admin, spare }) => admin.get(`/jobs/${spare.id}/assignments`);
const VISIT = { from: MONDAY, to: THURSDAY };

export default [
  {
    form: 'Workforce/PersonForm',
    use: 'add a person',
    path: () => 'menu/person-form',
    enter: { Name: 'Kit Lowe', 'Hourly rate': '18' },
    stored: ({ admin }) => admin.get('/users?search=Kit'),
    saved: { hourly_rate_pence: 1800 },
    change: { enter: { 'Hourly rate': '19' }, saved: { rates: [{ from: null, rate_pence: 1900 }] } },
  },
  {
    form: 'Workforce/PersonForm',
    use: 'edit a person',
    path: ({ worker }) => `menu/person-form?id=${worker.id}`,
    enter: { Phone: '07700 900123' },
    stored: theWorker,
    saved: { phone: '07700 900123' },
    change: { enter: { Phone: '' }, saved: { phone: null } },
    colleague: {
      other: ({ admin, worker }) => admin.patch(`/users/${worker.id}`, { active: false, hourly_rate_pence: 2500 }),
      kept: { active: false, hourly_rate_pence: 2500 },
      same: ({ office, worker }) => office.patch(`/users/${worker.id}`, { phone: '07700 900999' }),
    },
  },
  {
    form: 'Workforce/PersonForm',
    use: 'make an employee a subcontractor',
    path: ({ worker }) => `menu/person-form?id=${worker.id}`,
    taps: [chosen('CIS registered')],
    enter: { 'First day under CIS': '2/6/2025' },
    stored: theWorker,
    saved: { cis_status: 'registered', earlier_cis: [{ cis_status: 'none' }] },
    change: {
      enter: { 'First day under CIS': '1/6/2025', 'Paid as': chosen('CIS gross') },
      saved: { cis_status: 'gross', earlier_cis: [{ cis_status: 'none', until: '2025-06-01' }] },
    },
    dates: { 'First day under CIS': null },
  },
  {
    form: 'Workforce/GangForm',
    use: 'form a gang',
    path: () => 'menu/gang-form',
    enter: { 'Gang name': 'Gang C', Supervisor: picked('Sue Lead') },
    stored: async (firm) => (await gangs(firm)).filter((gang) => gang.id !== firm.gang.id),
    saved: { name: 'Gang C' },
    change: { enter: { 'Gang name': 'Gang D' }, saved: { name: 'Gang D' } },
  },
  {
    form: 'Workforce/GangForm',
    use: 'rename a gang',
    path: ({ gang }) => `menu/gang-form?id=${gang.id}`,
    enter: { 'Gang name': 'Reds' },
    stored: gangs,
    saved: { name: 'Reds' },
    change: { enter: { Members: tickedIn('Olive Office') }, saved: { member_names: ['Olive Office', 'Will Work'] } },
    colleague: {
      other: ({ office, gang }) => office.patch(`/gangs/${gang.id}`, { member_ids: [] }),
      kept: { member_ids: [] },
      same: ({ office, gang }) => office.patch(`/gangs/${gang.id}`, { name: 'Blues' }),
    },
  },
  {
    form: 'Workforce/AbsenceForm',
    use: 'book time off',
    path: ({ worker }) => `menu/absence-form?userId=${worker.id}`,
    enter: WEEK,
    stored: planned('absences'),
    saved: { kind: 'holiday' },
    change: { enter: { Why: chosen('Training') }, saved: { kind: 'training' } },
    dates: RANGE,
  },
  {
    form: 'Planning/LoanForm',
    use: 'lend a person',
    setUp: async (firm) => ({ other: await addSecondGang(firm) }),
    path: ({ worker }) => `menu/loan-form?userId=${worker.id}`,
    enter: { To: picked('Gang B'), ...WEEK },
    stored: planned('loans'),
    saved: { to: THURSDAY },
    change: { enter: { 'Last day': FRIDAY }, saved: { to: FRIDAY } },
    dates: RANGE,
  },
  {
    form: 'Jobs/AssignmentForm',
    use: 'assign a gang',
    setUp: withSpareJob,
    path: ({ spare }) => `jobs/assignment-form?jobId=${spare.id}`,
    enter: { Gang: picked('Gang A'), 'Last day (optional)': THURSDAY },
    stored: visits,
    saved: { to: THURSDAY },
    change: { enter: { 'Last day (optional)': FRIDAY }, saved: { to: FRIDAY } },
    dates: { 'First day': 'from', 'Last day (optional)': null },
  },
  {
    form: 'Jobs/AssignmentForm',
    use: 'change a visit',
    setUp: async (firm) => {
      const { spare } = await withSpareJob(firm);
      return {
        spare,
        visit: await firm.admin.post(`/jobs/${spare.id}/assignments`, { ...VISIT, gang_id: firm.gang.id }),
      };
    },
    path: ({ spare, visit }) => `jobs/assignment-form?jobId=${spare.id}&id=${visit.id}`,
    enter: { 'Last day (optional)': FRIDAY },
    stored: visits,
    saved: { to: FRIDAY },
    change: { enter: { 'Last day (optional)': THURSDAY }, saved: { to: THURSDAY } },
    colleague: {
      other: ({ office, visit }) => office.put(`/assignments/${visit.id}`, { ...VISIT, note: 'Bring a hoist' }),
      kept: { note: 'Bring a hoist' },
      same: ({ office, visit }) =>
        office.put(`/assignments/${visit.id}`, { ...VISIT, note: 'Bring a hoist', to: MONDAY }),
    },
  },
  {
    form: 'Settings/CompanyForm',
    use: 'edit the company',
    path: () => 'menu/company-form',
    enter: { 'Company name': 'Southgate' },
    stored: theCompany,
    saved: { name: 'Southgate' },
    change: { enter: { 'Company name': 'Eastgate' }, saved: { name: 'Eastgate' } },
    colleague: {
      other: ({ admin }) => admin.patch('/company', { start_time: '06:30' }),
      kept: { start_time: '06:30' },
      same: ({ admin }) => admin.patch('/company', { name: 'Westgate' }),
    },
  },
  {
    form: 'Notices/ClockingReminders',
    use: 'set the reminder’s time',
    path: () => 'menu/notification-settings',
    taps: ['Change the firm’s time'],
    enter: { 'Ask at': '18:15' },
    save: 'Save time',
    stored: ({ admin }) => one(admin, '/reminders'),
    saved: { time: '18:15' },
    change: { enter: { 'Ask at': '19:15' }, saved: { time: '19:15' } },
  },
  {
    form: 'SignIn/CreateCompany',
    use: 'create a company',
    who: 'newcomer',
    setUp: async ({ server }) => ({ newcomer: await server.signIn(anEmail()) }),
    path: () => '',
    enter: { 'Company name': 'Ridge Access', 'Your name': 'Robin Ridge' },
    save: 'Create company',
    stored: ({ newcomer }) => one(newcomer, '/me'),
    saved: { company: { name: 'Ridge Access' } },
    change: {
      enter: { 'Company name': 'Ridge Scaffolding', 'Your name': 'Rob Ridge' },
      saved: { name: 'Rob Ridge', company: { name: 'Ridge Scaffolding' } },
    },
  },
];
