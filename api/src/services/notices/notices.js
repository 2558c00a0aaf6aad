// With no push vendor, a notice is stored, and the app collects it when it hears the `notices` topic or is next opened.
import { OFFICE } from '../../../../rules/basics/roles.js';
import { addDays, today } from '../../../../rules/basics/time.js';
import { NOTICE_DAYS, noticeDue, WARNING_DAYS } from '../../../../rules/vehicles/vehicles.js';
import { announce } from '../plumbing/live.js';
import { EXPIRIES, expiringBy } from '../vehicles/expiries.js';

const recipientsOf = (store) =>
  store.sql(
    `SELECT u.id, coalesce(s.days_before, $3) AS days_before FROM users u LEFT JOIN notice_settings s ON s.user_id = u.id
     WHERE u.company_id = $1 AND u.active AND u.role = ANY ($2)`,
    [OFFICE, NOTICE_DAYS],
  );

/** Stores every notice whose day has come. One that was stored before is left alone, so this may run at any time and in many processes. */
export const sendDueNotices = async (store, date = today()) => {
  const expiring = await expiringBy(store, addDays(date, WARNING_DAYS));
  const due = (await recipientsOf(store)).flatMap((person) =>
    expiring.map((item) => ({
      ...item,
      user_id: person.id,
      days_before: noticeDue(item.expiry, date, person.days_before),
    })),
  );
  // In one order, so that two processes cannot each wait for the other.
  const stored = await store.sql(
    `INSERT INTO notices (company_id, user_id, vehicle_id, document, expiry, days_before)
     SELECT $1, user_id, vehicle_id, document, expiry, days_before FROM json_populate_recordset(NULL::notices, $2)
     WHERE days_before IS NOT NULL ORDER BY 2, 3, 4, 5, 6 ON CONFLICT DO NOTHING RETURNING id`,
    [JSON.stringify(due)],
  );
  if (stored.length) announce(store.actor.company_id, 'notices');
};

export const getNoticeSettings = async (store) => {
  const [settings] = await store.sql('SELECT days_before FROM notice_settings WHERE company_id = $1 AND user_id = $2', [
    store.actor.id,
  ]);
  return settings ?? { days_before: NOTICE_DAYS };
};

export const setNoticeSettings = async (store, { days_before: days }) => {
  await store.sql(
    `INSERT INTO notice_settings (company_id, user_id, days_before) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET days_before = excluded.days_before`,
    [store.actor.id, NOTICE_DAYS.filter((option) => days.includes(option))],
  );
  await sendDueNotices(store);
  return getNoticeSettings(store);
};

/** The caller's latest notice about each document. One that has been renewed since, or that they no longer want, is left out. */
export const listNotices = async (store) =>
  store.sql(
    `SELECT * FROM (
       SELECT DISTINCT ON (n.vehicle_id, n.document) n.id, n.vehicle_id, v.reg, e.name, n.expiry, n.days_before, n.delivered_to, n.created_at
       FROM notices n JOIN ${EXPIRIES} e USING (vehicle_id, document, expiry) JOIN vehicles v ON v.id = n.vehicle_id
       WHERE n.company_id = $1 AND n.user_id = $2 AND n.days_before = ANY ($3) AND NOT v.retired
       ORDER BY n.vehicle_id, n.document, n.days_before
     ) latest ORDER BY expiry, reg, name`,
    [store.actor.id, (await getNoticeSettings(store)).days_before],
  );

export const markDelivered = async (store, { ids, device }) => {
  await store.sql(
    'UPDATE notices SET delivered_to = $4 WHERE company_id = $1 AND user_id = $2 AND id = ANY ($3) AND delivered_to IS NULL',
    [store.actor.id, ids, device],
  );
};
