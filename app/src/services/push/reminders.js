import { siteName } from '../../../../rules/basics/siteName.js';
import { londonTime, nowInstant } from '../../../../rules/basics/time.js';
import { remindersFor } from '../../../../rules/reminders/reminders.js';
import { request } from '../api';
import { mayNotify, remindsOnTime, setReminders, setOngoingNotice } from '../device/notifications';

export const NO_REMINDERS = { reminders: [], ongoing: null };

/** What the phone should hold for `person`, who is as `remindersFor` takes them. */
export const planReminders = (person, now) => {
  const { open, rota, settings } = person;
  const address = open?.site_address ?? rota.jobs.get(open?.job_id)?.site_address;
  const ongoing = open && {
    title: `Clocked in since ${londonTime(open.in_at)}`,
    body: address ? `${siteName(address)}. Tap to open Putlog.` : 'Tap to open Putlog.',
    since: open.in_at,
  };
  return { reminders: remindersFor(person, now), ongoing: (settings.clocked_in && ongoing) || null };
};

let toldOf;

/** Until the server hears this, it will email the reminder. A failure is made good the next time. */
const tellServer = async (reminders) => {
  const reminder = reminders.find(({ kind, at }) => kind === 'still_on_site' && at > nowInstant());
  if (!reminder) toldOf = null;
  if (!reminder || toldOf === JSON.stringify(reminder)) return;
  // The phone's may come an hour late, so the email is still needed.
  if (!(await remindsOnTime())) return;
  await request('/reminders/set-on-phone', { method: 'POST' });
  toldOf = JSON.stringify(reminder);
};

let lastChange = Promise.resolve();

/** Changes take turns, so that a slow one cannot bring back a reminder that a later tap removed. */
export const holdReminders = async (plan) => {
  const change = async () => {
    const { reminders, ongoing } = (await mayNotify()) ? plan : NO_REMINDERS;
    await setReminders(reminders);
    await setOngoingNotice(ongoing);
    return reminders;
  };
  lastChange = lastChange.then(change, change);
  await tellServer(await lastChange).catch(() => {});
};
