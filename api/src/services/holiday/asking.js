// A person's own requests for time off.
import { Op } from 'sequelize';
import { forbidden, stale, unconfirmed } from '../../../../rules/basics/refusal.js';
import { nowInstant, today } from '../../../../rules/basics/time.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { checkRequest } from '../../../../rules/holiday/requests.js';
import { readRota } from '../../../../rules/rota/rota.js';
import { lockName } from '../../db/connection.js';
import { HolidayRequest } from '../../models/HolidayRequest.js';
import { Page } from '../../models/paging.js';
import { User } from '../../models/User.js';
import { announce } from '../plumbing/live.js';
import { withSupervisors } from '../rota/reach.js';
import { loadRotaRecords } from '../rota/records.js';
import { asHoliday, describeOvertaking } from './booking.js';

const ANSWER_KEPT_DAYS = 14;

export const announceRequest = async (store, request) =>
  announce(store.actor.company_id, TOPIC.holiday, await withSupervisors(store, [request.user_id]));

export const checkStillWaiting = async (store, request) => {
  if (request.status === 'withdrawn') throw stale('This request has been taken back.');
  if (request.status !== 'waiting')
    throw stale(`${(await store(User).get(request.decided_by)).name} has already ${request.status} this.`);
  const person = await store(User).get(request.user_id);
  if (!person.active) throw stale(`${person.name} has left.`);
};

const checkMayAsk = async (store, request, { confirmed }) => {
  const { user_id: userId, from, to } = request;
  // Without it, two phones could each find the dates free.
  await lockName(`holiday of ${userId}`);
  const rota = readRota(await loadRotaRecords(store, { from, to, userIds: [userId] }), nowInstant());
  const others = { user_id: userId, status: 'waiting', id: { [Op.ne]: request.id ?? null } };
  checkRequest(rota, request, await store(HolidayRequest).all(others));
  const overtaking = confirmed === false && (await describeOvertaking(store, asHoliday(request)));
  if (overtaking) throw unconfirmed(overtaking);
};

export const askForHoliday = async (store, values, query) => {
  const request = { ...values, user_id: store.actor.id, status: 'waiting' };
  await checkMayAsk(store, request, query);
  await announceRequest(store, request);
  return store(HolidayRequest).create(request);
};

const lockOwnRequest = async (store, id) => {
  const request = await store(HolidayRequest).get(id, { lock: true });
  if (request.user_id !== store.actor.id) throw forbidden('Only the person who asked can do that.');
  return request;
};

export const amendRequest = async (store, { id, ...values }, query) => {
  const request = await lockOwnRequest(store, id);
  await checkStillWaiting(store, request);
  const change = { half: null, note: null, ...values };
  await checkMayAsk(store, { ...request, ...change }, query);
  await announceRequest(store, request);
  return store(HolidayRequest).update(request, change);
};

export const withdrawRequest = async (store, id) => {
  const request = await lockOwnRequest(store, id);
  if (request.status === 'withdrawn') return request;
  await checkStillWaiting(store, request);
  await announceRequest(store, request);
  return store(HolidayRequest).update(request, { status: 'withdrawn' }, { action: 'withdrawn' });
};

/** Those that wait, are still to come or were lately answered. One whose absence has since been undone is `cancelled` or `changed`. */
export const listMyRequests = async (store) =>
  new Page(
    await store.sql(
      `SELECT r.id, r."from", r."to", r.half, r.note, r.reason, decider.name AS decided_by_name,
         CASE WHEN r.status <> 'approved' THEN r.status WHEN a.id IS NULL THEN 'cancelled'
           WHEN (a."from", a."to") <> (r."from", r."to") THEN 'changed' ELSE 'approved' END AS status
       FROM holiday_requests r LEFT JOIN users decider ON decider.id = r.decided_by LEFT JOIN absences a ON a.id = r.absence_id
       WHERE r.company_id = $1 AND r.user_id = $2 AND r.status <> 'withdrawn'
         AND (r.status = 'waiting' OR greatest(r."to", r.decided_at::date + $4::int) >= $3)
       ORDER BY r."from", r.created_at`,
      [store.actor.id, today(), ANSWER_KEPT_DAYS],
    ),
  );
