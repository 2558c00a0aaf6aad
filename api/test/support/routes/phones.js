import { ADMIN, SIGNED_IN, STAFF } from './who.js';

/** Someone with the caller's standing whom no other test will miss. */
const someoneLike = async ({ caller, callers, admin, addPerson }) => {
  const isLeaver = caller === callers.leaver;
  const role = isLeaver ? 'worker' : ((await caller.get('/me')).role ?? 'worker');
  const sender = await addPerson('Dee Parted', role);
  if (isLeaver) await admin.patch(`/users/${sender.id}`, { active: false });
  return { sender };
};

export default {
  'GET /reminders': [STAFF],
  'PATCH /reminders': [STAFF, () => ({ body: { still_on_site: true, not_clocked_in: false, clocked_in: true } })],
  'PUT /reminders/time': [ADMIN, () => ({ body: { time: '17:00' } })],
  'POST /reminders/set-on-phone': [STAFF],
  'DELETE /me': [[...SIGNED_IN, 'leaver'], someoneLike],
};
