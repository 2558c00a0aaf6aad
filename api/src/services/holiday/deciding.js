// Whoever may mark a person off on all of a request's dates decides it.
import { sortByName } from '../../../../rules/basics/collections.js';
import { forbidden } from '../../../../rules/basics/refusal.js';
import { isAdmin, isOffice } from '../../../../rules/basics/roles.js';
import { nowInstant } from '../../../../rules/basics/time.js';
import { gangIdsDuring, othersOff } from '../../../../rules/holiday/requests.js';
import { readRota } from '../../../../rules/rota/rota.js';
import { HolidayRequest } from '../../models/HolidayRequest.js';
import { Page } from '../../models/paging.js';
import { mayMarkOff } from '../planning/absences.js';
import { peopleLedBy } from '../rota/reach.js';
import { loadRotaRecords } from '../rota/records.js';
import { announceRequest, checkStillWaiting } from './asking.js';
import { addAbsenceWithinAllowance, asHoliday, balancesAfter } from './booking.js';

const rotaOver = async (store, { user_id: userId, from, to }, gangIds) =>
  readRota(await loadRotaRecords(store, { from, to, userIds: [userId], gangIds }), nowInstant());

const mayDecide = async (store, request) => {
  const me = store.actor;
  if (request.user_id === me.id) return isAdmin(me);
  return isOffice(me) || mayMarkOff(me, await rotaOver(store, request), request);
};

const getToDecide = async (store, id, options) => {
  const request = await store(HolidayRequest).get(id, options);
  if (await mayDecide(store, request)) return request;
  throw forbidden(
    request.user_id === store.actor.id
      ? 'Only an admin can decide their own time off.'
      : 'You can decide only for people who are in your gang on all of those days.',
  );
};

const loadWaiting = (store, userIds) =>
  store.sql(
    `SELECT r.id, r.user_id, u.name, r."from", r."to", r.half, r.note FROM holiday_requests r JOIN users u ON u.id = r.user_id
     WHERE r.company_id = $1 AND r.status = 'waiting' AND u.active AND coalesce(r.user_id = ANY ($2::uuid[]), true)
     ORDER BY r."from", r.created_at`,
    [userIds],
  );

export const listRequestsToDecide = async (store) => {
  const me = store.actor;
  const theirs = [];
  for (const request of await loadWaiting(store, isOffice(me) ? null : await peopleLedBy(store, me)))
    if (await mayDecide(store, request)) theirs.push(request);
  return new Page(theirs);
};

/** A request, with what it would leave in each of its `years`, and the `others_off` in that gang. */
export const weighRequest = async (store, id) => {
  const request = await getToDecide(store, id);
  const rota = await rotaOver(store, request, gangIdsDuring(await rotaOver(store, request), request));
  return {
    ...request,
    years: await balancesAfter(store, asHoliday(request)),
    others_off: sortByName(othersOff(rota, request, await loadWaiting(store, [...rota.people.keys()]))),
  };
};

// An answer that is sent again, after a lost reply, is not refused as someone else's would be.
const isOwnAnswer = (store, request, status) => request.status === status && request.decided_by === store.actor.id;

const storeAnswer = async (store, request, answer) => {
  await announceRequest(store, request);
  const decision = { ...answer, decided_by: store.actor.id, decided_at: nowInstant() };
  return store(HolidayRequest).update(request, decision, { action: answer.status });
};

export const approveRequest = async (store, id, query) => {
  const request = await getToDecide(store, id, { lock: true });
  if (isOwnAnswer(store, request, 'approved')) return request;
  await checkStillWaiting(store, request);
  const absence = await addAbsenceWithinAllowance(store, asHoliday(request), query);
  return storeAnswer(store, request, { status: 'approved', absence_id: absence.id });
};

export const declineRequest = async (store, id, { reason = null }) => {
  const request = await getToDecide(store, id, { lock: true });
  if (!isOwnAnswer(store, request, 'declined')) await checkStillWaiting(store, request);
  return storeAnswer(store, request, { status: 'declined', reason });
};
