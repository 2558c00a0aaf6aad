import { pick } from '../../../../rules/basics/collections.js';
import { OFFICE } from '../../../../rules/basics/roles.js';
import { addDays, today } from '../../../../rules/basics/time.js';
import { NOTICE_DAYS, noticeDue, WARNING_DAYS } from '../../../../rules/vehicles/vehicles.js';
import { setCurrentNotices } from '../notices/notices.js';
import { expiringBy } from './expiries.js';

const recipientsOf = (store) =>
  store.sql(
    `SELECT u.id, coalesce(s.days_before, $3) AS days_before FROM users u LEFT JOIN notice_settings s ON s.user_id = u.id
     WHERE u.company_id = $1 AND u.active AND u.role = ANY ($2)`,
    [OFFICE, NOTICE_DAYS],
  );

const noticesFor = (person, documents, date) =>
  documents.flatMap((document) => {
    const daysBefore = noticeDue(document.expiry, date, person.days_before);
    if (daysBefore === null) return [];
    return {
      user_id: person.id,
      subject: `${document.expiry} ${document.vehicle_id} ${document.name.toLowerCase()} ${daysBefore}`,
      details: { ...pick(document, ['vehicle_id', 'reg', 'name', 'expiry']), days_before: daysBefore },
    };
  });

/** Gives each person the latest notice whose day has come about each document. One that has been renewed lapses. */
export const sendDueNotices = (store, date = today()) =>
  setCurrentNotices(store, 'vehicle_document', async () => {
    const documents = await expiringBy(store, addDays(date, WARNING_DAYS));
    return (await recipientsOf(store)).flatMap((person) => noticesFor(person, documents, date));
  });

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
