// A browser cannot be woken, so "Still on site?" is emailed to anyone whose phone has not said that it will ask.
import { groupBy } from '../../../../rules/basics/collections.js';
import { addDays, HOUR, londonDate, MINUTE, nowInstant, toInstant, toMs } from '../../../../rules/basics/time.js';
import { shiftStartOf, stillOnSite, stillOnSiteAt } from '../../../../rules/reminders/reminders.js';
import { readRota } from '../../../../rules/rota/rota.js';
import { mailReminder } from '../plumbing/mail.js';
import { loadRotaRecords } from '../rota/records.js';
import { markReminded, unmarkReminded } from './marks.js';
import { settingsFrom } from './settings.js';

const WORTH_SENDING_FOR = 2 * HOUR;

// A shift's start comes from a phone's clock, which may be a little ahead of ours.
const CLOCK_DIFFERENCE = 30 * MINUTE;

// Only an address that has signed in is known to be the person's own.
const CLOCKED_IN = `
  SELECT e.user_id, e.in_at, e.work_date, u.email, s.choices, s.reminded_at, (SELECT time FROM reminder_times WHERE company_id = $1)
  FROM clock_entries e JOIN users u ON u.id = e.user_id LEFT JOIN reminder_settings s ON s.user_id = e.user_id
  WHERE e.company_id = $1 AND e.status = 'open' AND u.active AND u.email IS NOT NULL AND u.signed_in_at IS NOT NULL`;

const FINISHED_LATELY = `
  SELECT user_id, in_at, out_at, status FROM clock_entries
  WHERE company_id = $1 AND user_id = ANY ($2) AND out_at > $3::timestamptz - interval '36 hours'`;

const findDue = async (store, now) => {
  const clockedIn = await store.sql(CLOCKED_IN);
  const finished = await store.sql(FINISHED_LATELY, [clockedIn.map((open) => open.user_id), now]);
  const entriesOf = groupBy(finished, (entry) => entry.user_id);
  return clockedIn.flatMap((open) => {
    const [entries, settings] = [entriesOf.get(open.user_id) ?? [], settingsFrom(open)];
    const since = toInstant(toMs(shiftStartOf(open, entries)) - CLOCK_DIFFERENCE);
    const overdue = toMs(now) - toMs(stillOnSiteAt(open, entries, settings.time));
    const isSeenTo = open.reminded_at && open.reminded_at >= since;
    if (isSeenTo || overdue < 0 || overdue > WORTH_SENDING_FOR) return [];
    return { userId: open.user_id, email: open.email, open, entries, settings, since };
  });
};

// Marking comes first, so that two processes cannot both send it.
const send = async (store, { userId, email, since }, reminder) => {
  if (!(await markReminded(store, userId, since))) return;
  if ((await mailReminder(email, reminder)) === 'delayed') await unmarkReminded(store, userId);
};

export const emailDueReminders = async (store, now = nowInstant()) => {
  const due = await findDue(store, now);
  if (!due.length) return;
  const [date, userIds] = [londonDate(now), due.map((person) => person.userId)];
  const rota = readRota(await loadRotaRecords(store, { from: addDays(date, -1), to: date, userIds }), now);
  for (const person of due) {
    const reminder = stillOnSite({ ...person, rota });
    if (reminder) await send(store, person, reminder);
  }
};
