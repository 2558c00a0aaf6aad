import { TOPIC } from '../../../../rules/basics/topics.js';
import { DEFAULT_SETTINGS } from '../../../../rules/reminders/reminders.js';
import { announce, WHOLE_COMPANY } from '../plumbing/live.js';

export const settingsFrom = ({ time, choices }) => ({ ...DEFAULT_SETTINGS, ...choices, ...(time && { time }) });

export const getReminderSettings = async (store) => {
  const [row] = await store.sql(
    `SELECT (SELECT time FROM reminder_times WHERE company_id = $1) AS time,
       (SELECT choices FROM reminder_settings WHERE company_id = $1 AND user_id = $2) AS choices`,
    [store.actor.id],
  );
  return settingsFrom(row);
};

export const chooseReminders = async (store, choices) => {
  await store.sql(
    `INSERT INTO reminder_settings AS stored (company_id, user_id, choices) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET choices = stored.choices || excluded.choices`,
    [store.actor.id, JSON.stringify(choices)],
  );
  return getReminderSettings(store);
};

export const setReminderTime = async (store, { time }) => {
  await store.sql(
    `INSERT INTO reminder_times (company_id, time) VALUES ($1, $2)
     ON CONFLICT (company_id) DO UPDATE SET time = excluded.time`,
    [time],
  );
  announce(store.actor.company_id, TOPIC.notices, WHOLE_COMPANY);
  return getReminderSettings(store);
};
