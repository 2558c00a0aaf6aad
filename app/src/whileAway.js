// What the phone app does when it is woken with no screen: send the outbox, then bring reminders and notices up to date.
import { sortBy } from '../../rules/basics/collections.js';
import { isOffice } from '../../rules/basics/roles.js';
import { nowInstant } from '../../rules/basics/time.js';
import { readRota } from '../../rules/rota/rota.js';
import { readOptions } from './queries/core';
import { deliverNotices } from './scenes/Notices/useNotices';
import { request } from './services/api';
import { mayNotify } from './services/device/notifications';
import { outboxOf } from './services/outbox';
import { runningEntry, withLocalTaps } from './services/outbox/localEntries.js';
import { holdReminders, NO_REMINDERS, planReminders } from './services/push/reminders';
import { useSession } from './services/session';

/** A fresh reply, which is kept for the screens too; or with no signal, the one kept before. */
const latest = (user, path) => {
  const { queryFn: fetchAndKeep, initialData: readKept } = readOptions(user.id, path, { keep: true });
  return fetchAndKeep({}).catch(readKept);
};

const refreshReminders = async (user) => {
  if (!user.active) return holdReminders(NO_REMINDERS);
  const [plan, settings] = await Promise.all([latest(user, '/clock-plan'), latest(user, '/reminders')]);
  const hasSignedOutSince = useSession.getState().user?.id !== user.id;
  if (!plan || !settings || hasSignedOutSince) return;
  const now = nowInstant();
  const known = withLocalTaps(plan.entries, plan.sent_before, outboxOf(user.id).getSnapshot());
  const own = known.filter((entry) => entry.user_id === user.id);
  const entries = sortBy(own, (entry) => entry.in_at);
  const person = { userId: user.id, rota: readRota(plan, now), entries, open: runningEntry(entries, now), settings };
  await holdReminders(planReminders(person, now));
};

const collectNotices = async (user) => {
  if (isOffice(user) && user.active && (await mayNotify())) await deliverNotices((await request('/notices')).data);
};

export const catchUpWhileAway = async () => {
  const { user } = useSession.getState();
  if (!user?.id) return;
  // A long upload must not keep a reminder waiting, and unsent taps count either way.
  await Promise.allSettled([outboxOf(user.id).retry(), refreshReminders(user), collectNotices(user)]);
};
