import { ADMIN, EVERYONE } from '../../../rules/basics/roles.js';
import { TOPIC } from '../../../rules/basics/topics.js';
import { reminderChoices, reminderTime } from '../../../rules/reminders/schemas.js';
import { route } from '../middleware/route.js';
import { markReminded } from '../services/reminders/marks.js';
import { chooseReminders, getReminderSettings, setReminderTime } from '../services/reminders/settings.js';

export default [
  route('GET /reminders', { who: EVERYONE, summary: 'Which clocking reminders you get, and when' }, ({ store }) =>
    getReminderSettings(store),
  ),
  route(
    'PATCH /reminders',
    { who: EVERYONE, body: reminderChoices, changes: [TOPIC.notices], summary: 'Turn your reminders on or off' },
    ({ store, body }) => chooseReminders(store, body),
  ),
  route(
    'PUT /reminders/time',
    { who: ADMIN, body: reminderTime, summary: 'Set when the firm asks “Still on site?”' },
    ({ store, body }) => setReminderTime(store, body),
  ),
  route(
    'POST /reminders/set-on-phone',
    { who: EVERYONE, summary: 'Say that your phone will ask about this shift, so that no email does' },
    async ({ store, me }) => {
      await markReminded(store, me.id);
    },
  ),
];
