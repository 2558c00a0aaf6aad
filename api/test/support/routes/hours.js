import { randomUUID } from 'node:crypto';
import { addDays } from '../../../../rules/basics/time.js';
import { anEmail, approve, clockIn } from '../firm.js';
import { at, reject, tap, workDay } from '../hours.js';
import { ADMIN, APPROVERS, CONCERNED, IN_CHARGE, OFFICE, STAFF } from './who.js';

let days = 0;
let numbers = 1;
const freeDay = () => addDays('2021-01-04', days++);

const submitted = ({ subject, job }, more) => workDay(subject, job, freeDay(), more);
const rejected = async (firm) => reject(firm.admin, await submitted(firm));
const approved = async (firm) => approve(firm.admin, await submitted(firm));
const colleagueDay = async (firm) => (await approved({ ...firm, subject: firm.colleague })).work_date;

const choice = (entry, more) => ({ id: entry.id, body: { at: entry.out_at, ...more } });
const decision = (entry, more) => ({ id: entry.id, body: { version: entry.version, ...more } });

const details = () => ({
  name: 'Nat New',
  phone: '07700 900123',
  cis_status: 'gross',
  utr: '2234567890',
  payroll_number: `P${numbers++}`,
});
const newPerson = () => ({ id: randomUUID(), ...details(), email: anEmail(), role: 'worker', hourly_rate_pence: 1850 });
const newGang = ({ callers }) => ({
  name: `Gang ${numbers++}`,
  supervisor_id: callers.office.id,
  member_ids: [callers.admin.id],
});

const page = { limit: 200, cursor: '' };

export default {
  'GET /users': [STAFF, () => ({ query: { ...page, search: 'l' } })],
  'GET /users/:id': [OFFICE, ({ colleague }) => ({ id: colleague.id })],
  'POST /users': [ADMIN, () => ({ body: newPerson() })],
  'PATCH /users/:id': [
    OFFICE,
    async ({ admin, caller }) => ({
      id: (await admin.post('/users', newPerson())).id,
      body: caller === admin ? { ...newPerson(), id: undefined, active: false, rate_from: '2025-01-01' } : details(),
    }),
  ],
  'GET /gangs': [APPROVERS, () => ({ query: page })],
  'POST /gangs': [OFFICE, (firm) => ({ body: { id: randomUUID(), ...newGang(firm) } })],
  'PATCH /gangs/:id': [
    OFFICE,
    async (firm) => ({ id: (await firm.admin.post('/gangs', newGang(firm))).id, body: newGang(firm) }),
  ],

  'DELETE /gangs/:id': [OFFICE, async (firm) => ({ id: (await firm.admin.post('/gangs', newGang(firm))).id })],

  'POST /clock-entries': [
    [...CONCERNED, 'leaver'],
    ({ subject, job }) => {
      const date = freeDay();
      const fix = { in_lat: 53.8, in_lng: -1.55, in_accuracy_m: 12 };
      const missed = { out_at: at('16:00', date), break_minutes: 30, reason: 'No signal' };
      return {
        body: tap(job, at('08:00', date), {
          user_id: subject.id,
          activity: null,
          note: 'Wet',
          sent_at: new Date().toJSON(),
          ...fix,
          ...missed,
        }),
      };
    },
  ],
  'POST /clock-entries/:id/clock-out': [
    [...CONCERNED, 'leaver'],
    async ({ subject, job }) => {
      const entry = await clockIn(subject, job, at('08:00', freeDay()));
      const more = {
        out_lat: 53.8,
        out_lng: -1.55,
        break_minutes: 30,
        note: 'Wet',
        claimed: false,
        sent_at: new Date().toJSON(),
      };
      return { id: entry.id, body: { out_at: at('16:00', entry.work_date), ...more } };
    },
  ],
  'GET /clock-entries': [
    STAFF,
    async (firm) => {
      const date = await colleagueDay(firm);
      return {
        query: {
          ...page,
          user_id: firm.colleague.id,
          job_id: firm.job.id,
          gang_id: firm.gang.id,
          status: 'approved',
          from: date,
          to: date,
        },
      };
    },
  ],
  'GET /clock-entries/:id': [CONCERNED, async (firm) => ({ id: (await submitted(firm)).id })],
  'PATCH /clock-entries/:id': [
    CONCERNED,
    async (firm) => {
      const entry = await rejected(firm);
      return decision(entry, {
        reason: 'Checked',
        in_at: entry.in_at,
        out_at: entry.out_at,
        break_minutes: 30,
        job_id: firm.job.id,
      });
    },
  ],
  'POST /clock-entries/:id/approve': [
    IN_CHARGE,
    async (firm) => decision(await submitted(firm), { job_id: firm.job.id }),
  ],
  'POST /clock-entries/:id/reject': [
    IN_CHARGE,
    async (firm) => decision(await submitted(firm), { reason: 'Left early' }),
  ],
  'POST /clock-entries/:id/dismiss': [CONCERNED, async (firm) => decision(await rejected(firm))],
  'POST /clock-entries/:id/break': [
    [...CONCERNED, 'leaver'],
    async (firm) => choice(await submitted(firm), { break_minutes: 30 }),
  ],
  'POST /clock-entries/:id/note': [
    [...CONCERNED, 'leaver'],
    async (firm) => choice(await submitted(firm), { note: 'Wet' }),
  ],
  'POST /clock-entries/:id/withdraw': [
    ADMIN,
    async (firm) => decision(await approved(firm), { reason: 'Not on site' }),
  ],
  'POST /clock-entries/:id/waive-break': [
    IN_CHARGE,
    async (firm) => decision(await submitted(firm), { reason: 'Worked through', waived: true }),
  ],
  'POST /clock-entries/:id/answer': [
    IN_CHARGE,
    async (firm) =>
      decision(await firm.subject.post(`/clock-entries/${(await submitted(firm)).id}/query`, { reason: 'Why?' }), {
        reason: 'Because',
      }),
  ],
  'POST /clock-entries/:id/query': [
    ['worker'],
    async (firm) => ({ id: (await submitted(firm)).id, body: { reason: 'I stayed till five' }, sender: firm.subject }),
  ],
  'GET /clock-plan': [STAFF, () => ({ query: { whole_company: true } })],
  'GET /audit-events': [CONCERNED, async (firm) => ({ query: { ...page, entity_id: (await approved(firm)).id } })],
  'GET /where-now': [STAFF, async (firm) => ({ query: { date: await colleagueDay(firm) } })],

  'GET /timesheets': [
    [...CONCERNED, 'other supervisor'],
    async (firm) => ({ query: { week: (await approved(firm)).work_date, user_id: firm.subject.id } }),
  ],
  'GET /timesheets/pending': [APPROVERS],
  'GET /timesheets/board': [
    APPROVERS,
    async (firm) => ({ query: { ...page, week: await colleagueDay(firm), tab: 'approved' } }),
  ],
  'GET /timesheets/exceptions': [
    APPROVERS,
    async (firm) => ({ query: { week: (await submitted(firm, { sent_at: at('08:00') })).work_date } }),
  ],
  'POST /timesheets/approve': [
    APPROVERS,
    async (firm) => {
      const { id, version } = await submitted(firm);
      return { body: { entries: [{ id, version }] } };
    },
  ],
  'GET /timesheets/export': [
    STAFF,
    async (firm) => ({ query: { from: '2021-01-01', to: await colleagueDay(firm), detail: true } }),
  ],
};
