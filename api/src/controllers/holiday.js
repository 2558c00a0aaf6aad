import * as z from 'zod';
import { confirming, date, optional, paging, yesOrNo } from '../../../rules/basics/fields.js';
import { ADMIN, APPROVERS, EVERYONE, OFFICE } from '../../../rules/basics/roles.js';
import {
  holidayRefusal,
  holidayYear,
  newHolidayAdjustment,
  newHolidayRequest,
} from '../../../rules/holiday/schemas.js';
import { route } from '../middleware/route.js';
import { addAdjustment, amendAdjustment, removeAdjustment } from '../services/holiday/adjustments.js';
import { amendRequest, askForHoliday, listMyRequests, withdrawRequest } from '../services/holiday/asking.js';
import { getBalance, listBalances } from '../services/holiday/balances.js';
import { approveRequest, declineRequest, listRequestsToDecide, weighRequest } from '../services/holiday/deciding.js';
import { exportHoliday } from '../services/holiday/export.js';
import { getHolidayYear, setHolidayYear } from '../services/holiday/years.js';

const inYear = z.object({ date: optional(date) });

export default [
  route(
    'GET /holiday-year',
    { who: OFFICE, query: inYear, summary: 'A holiday year and its allowance' },
    ({ store, query }) => getHolidayYear(store, query.date),
  ),
  route(
    'PUT /holiday-year',
    { who: ADMIN, body: holidayYear, datedFromToday: true, summary: 'Set the holiday year and the allowance' },
    ({ store, body }) => setHolidayYear(store, body),
  ),
  route(
    'GET /users/:id/holiday',
    { who: EVERYONE, query: inYear.extend({ leaving: yesOrNo.optional() }), summary: 'A person’s holiday in a year' },
    ({ store, params, query }) => getBalance(store, params.id, query),
  ),
  route(
    'GET /holiday',
    { who: OFFICE, query: inYear.extend(paging), summary: 'Everyone’s days left' },
    ({ store, query }) => listBalances(store, query),
  ),
  route(
    'GET /holiday/export',
    { who: OFFICE, query: inYear, summary: 'A year’s holiday dates and holiday pay, as CSV' },
    ({ store, query }) => exportHoliday(store, query),
  ),
  route(
    'POST /holiday-adjustments',
    {
      who: OFFICE,
      body: newHolidayAdjustment,
      amend: ({ store, body }) => amendAdjustment(store, body),
      summary: 'Add days to a person’s year, or take some off',
    },
    ({ store, body }) => addAdjustment(store, body),
  ),
  route('DELETE /holiday-adjustments/:id', { who: OFFICE, summary: 'Remove an adjustment' }, ({ store, params }) =>
    removeAdjustment(store, params.id),
  ),

  route(
    'GET /holiday-requests',
    { who: EVERYONE, summary: 'Your requests for time off, and their answers' },
    ({ store }) => listMyRequests(store),
  ),
  route(
    'POST /holiday-requests',
    {
      who: EVERYONE,
      body: newHolidayRequest,
      query: confirming,
      amend: ({ store, body, query }) => amendRequest(store, body, query),
      summary: 'Ask for time off',
    },
    ({ store, body, query }) => askForHoliday(store, body, query),
  ),
  route(
    'POST /holiday-requests/:id/withdraw',
    { who: EVERYONE, summary: 'Take back a request that is still waiting' },
    ({ store, params }) => withdrawRequest(store, params.id),
  ),
  route('GET /holiday-requests/waiting', { who: APPROVERS, summary: 'The requests that you may decide' }, ({ store }) =>
    listRequestsToDecide(store),
  ),
  route(
    'GET /holiday-requests/:id',
    { who: APPROVERS, summary: 'A request, with what it would leave and who else is off' },
    ({ store, params }) => weighRequest(store, params.id),
  ),
  route(
    'POST /holiday-requests/:id/approve',
    { who: APPROVERS, movesPay: true, summary: 'Approve a request, which books the holiday' },
    ({ store, params, query }) => approveRequest(store, params.id, query),
  ),
  route(
    'POST /holiday-requests/:id/decline',
    { who: APPROVERS, body: holidayRefusal, summary: 'Decline a request' },
    ({ store, params, body }) => declineRequest(store, params.id, body),
  ),
];
