import { addDays, today, weekStart } from '../../../rules/basics/time.js';
import { chosen, one } from './steps.js';

const MONDAY = addDays(weekStart(today()), 14);
const [THURSDAY, FRIDAY] = [addDays(MONDAY, 3), addDays(MONDAY, 4)];
const THIS_YEAR = `${today().slice(0, 4)}-01-01`;

const requests = ({ worker }) => worker.get('/holiday-requests');

export default [
  {
    form: 'Holiday/HolidayRequestForm',
    use: 'ask for time off',
    who: 'worker',
    path: () => 'menu/holiday-request-form',
    enter: { 'First day': MONDAY, 'Last day': THURSDAY },
    save: 'Send request',
    stored: requests,
    saved: { from: MONDAY, to: THURSDAY, status: 'waiting' },
    change: { enter: { 'Last day': FRIDAY }, saved: { to: FRIDAY } },
    upcoming: { 'First day': null, 'Last day': null },
  },
  {
    form: 'Holiday/DeclineSheet',
    use: 'decline time off',
    setUp: async ({ worker }) => ({ request: await worker.post('/holiday-requests', { from: MONDAY, to: FRIDAY }) }),
    path: () => 'menu/holiday-requests',
    taps: ['Decline'],
    enter: { 'Reason (optional)': 'Too busy' },
    save: 'Send the answer',
    stored: requests,
    saved: { status: 'declined', reason: 'Too busy' },
    change: { enter: { 'Reason (optional)': 'Ask for March' }, saved: { reason: 'Ask for March' } },
  },
  {
    form: 'Holiday/HolidayAdjustmentForm',
    use: 'adjust a holiday year',
    path: ({ worker }) => `menu/holiday-adjustment-form?userId=${worker.id}&date=${today()}`,
    enter: { Days: '2.5', Reason: 'Carried over' },
    stored: async ({ admin, worker }) => (await admin.get(`/users/${worker.id}/holiday`)).adjustments,
    saved: { days: 2.5 },
    change: { enter: { 'Which way': chosen('Take days off') }, saved: { days: -2.5 } },
  },
  {
    form: 'Holiday/HolidayYearForm',
    use: 'set the holiday allowance',
    path: () => 'menu/holiday-year-form',
    enter: { 'Days a year': '30' },
    stored: ({ admin }) => one(admin, '/holiday-year'),
    saved: { allowance_days: 30 },
    change: { enter: { 'Days a year': '31' }, saved: { allowance_days: 31 } },
    dates: { 'This holiday year began on': 'from' },
    colleague: { same: ({ admin }) => admin.put('/holiday-year', { from: THIS_YEAR, allowance_days: 29 }) },
  },
];
