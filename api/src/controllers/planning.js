import * as z from 'zod';
import { date, optional } from '../../../rules/basics/fields.js';
import { APPROVERS, EVERYONE, OFFICE } from '../../../rules/basics/roles.js';
import { today } from '../../../rules/basics/time.js';
import { newAbsence, newLoan, planChanges, seenPlan } from '../../../rules/planning/schemas.js';
import { route } from '../middleware/route.js';
import { addAbsenceWithinAllowance } from '../services/holiday/booking.js';
import { addAbsence, removeAbsence } from '../services/planning/absences.js';
import { amendLoan, endLoan, lend } from '../services/planning/loans.js';
import { changeBoard } from '../services/planning/visits.js';
import { loadPlannedWeek, notePlanSeen } from '../services/planning/week.js';

const amendAbsence = ({ store, body }) => removeAbsence(store, body.id, {}).then(() => addAbsence(store, body));

const DATED = { datedFromToday: true, movesPay: true };

export default [
  route(
    'GET /rota',
    {
      who: APPROVERS,
      query: z.object({ week: optional(date) }),
      summary: 'A week’s gangs, visits, loans and absences',
    },
    ({ store, query }) => loadPlannedWeek(store, query.week ?? today()),
  ),
  route(
    'PUT /me/seen-plan',
    { who: EVERYONE, body: seenPlan, replay: 'natural', summary: 'Say what this phone has shown of your plan' },
    ({ store, body }) => notePlanSeen(store, body.days),
  ),
  route(
    'POST /rota/changes',
    {
      who: OFFICE,

      body: planChanges,
      datedFromToday: true,
      movesPay: { asks: true },
      summary: 'Book, change and remove visits, all or none',
    },
    ({ store, body }) => changeBoard(store, body.changes),
  ),
  route(
    'POST /loans',
    {
      ...DATED,
      who: APPROVERS,
      body: newLoan,
      amend: ({ store, body }) => amendLoan(store, body),
      summary: 'Lend a person to another gang',
    },
    ({ store, body }) => lend(store, body),
  ),
  route(
    'DELETE /loans/:id',
    {
      ...DATED,
      who: APPROVERS,
      query: z.object({ date: optional(date) }),
      summary: 'End a loan from today, or from a date',
    },
    ({ store, params, query }) => endLoan(store, params.id, query.date),
  ),
  route(
    'POST /absences',
    { who: APPROVERS, body: newAbsence, amend: amendAbsence, movesPay: true, summary: 'Mark a person or a gang off' },
    ({ store, body, query }) => addAbsenceWithinAllowance(store, body, query),
  ),
  route(
    'DELETE /absences/:id',
    {
      who: APPROVERS,
      query: z.object({ date: optional(date) }),
      movesPay: true,
      summary: 'Undo an absence, or one day of it',
    },
    ({ store, params, query }) => removeAbsence(store, params.id, query),
  ),
];
