import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';

const CHANNELS = [
  { id: 'reminders', name: 'Clocking reminders', importance: AndroidImportance.HIGH, sound: 'default' },
  { id: 'clocked_in', name: 'Clocked in', importance: AndroidImportance.LOW, badge: false },
  { id: 'notices', name: 'Vehicle documents', importance: AndroidImportance.DEFAULT, sound: 'default' },
];

const REMINDER = 'reminder ';
const ONGOING = 'clocked in';

// Where exact alarms are not allowed, the library sets an inexact one by itself.
const EXACT = { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE };

const notification = (channelId, { id, title, body }, android) => ({
  ...(id && { id }),
  title,
  body,
  android: { channelId, smallIcon: 'ic_notification', ...android },
  ios: { sound: 'default' },
});

const isAllowed = ({ authorizationStatus }) => authorizationStatus >= AuthorizationStatus.AUTHORIZED;

// A tap opens the app by itself, but the library warns unless something listens.
notifee.onBackgroundEvent(async () => {});

export const hasNotifications = true;

export const hasOngoingNotice = Platform.OS === 'android';

export const mayNotify = async () => isAllowed(await notifee.getNotificationSettings());

export const askToNotify = async () => isAllowed(await notifee.requestPermission());

/** Android 14 and later hold a reminder back by up to an hour, until the user allows "Alarms and reminders". */
export const remindsOnTime = async () =>
  (await notifee.getNotificationSettings()).android.alarm !== AndroidNotificationSetting.DISABLED;

export const openAlarmSettings = () => notifee.openAlarmPermissionSettings();

export const showNotification = async (title, body) => {
  await notifee.createChannels(CHANNELS);
  await notifee.displayNotification(notification('notices', { title, body }));
};

/** `notice` is { title, body, since }, or null to take it down. */
export const setOngoingNotice = async (notice) => {
  if (!hasOngoingNotice) return;
  if (!notice) return notifee.cancelNotification(ONGOING);
  const running = { ongoing: true, autoCancel: false, showChronometer: true, timestamp: Date.parse(notice.since) };
  await notifee.createChannels(CHANNELS);
  await notifee.displayNotification(notification('clocked_in', { id: ONGOING, ...notice }, running));
};

/** Makes `reminders`, each { kind, at, title, body }, the only ones that are waiting or showing. Those past are not shown again. */
export const setReminders = async (reminders) => {
  const wanted = new Map(reminders.map((reminder) => [`${REMINDER}${reminder.kind} ${reminder.at}`, reminder]));
  const showing = (await notifee.getDisplayedNotifications()).map((shown) => shown.id);
  for (const id of [...(await notifee.getTriggerNotificationIds()), ...showing])
    if (id?.startsWith(REMINDER) && !wanted.has(id)) await notifee.cancelNotification(id);

  await notifee.createChannels(CHANNELS);
  for (const [id, reminder] of wanted) {
    const trigger = { type: TriggerType.TIMESTAMP, timestamp: Date.parse(reminder.at), alarmManager: EXACT };
    if (trigger.timestamp > Date.now())
      await notifee.createTriggerNotification(notification('reminders', { id, ...reminder }), trigger);
  }
};
