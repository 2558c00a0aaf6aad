// The native half of react-native-notify-kit. The library's own JavaScript, which checks each call, runs above it.
import { NativeModules, Platform } from 'react-native';

const STATUS = { unasked: Platform.OS === 'ios' ? -1 : 0, refused: 0, allowed: 1 };

const channels = new Set();
const [waiting, showing] = [new Map(), new Map()];

const AS_NEW = {
  permission: 'allowed',
  answer: 'allowed',
  exactAlarms: true,
  questions: 0,
  delay: null,
  failure: null,
};

// Android drops a notification whose channel was never made.
const show = (notification) => {
  const hasChannel = Platform.OS === 'ios' || channels.has(notification.android.channelId);
  if (hasChannel && centre.permission === 'allowed') showing.set(notification.id, notification);
};

const showWhatIsDue = () => {
  for (const [id, { notification, trigger }] of waiting)
    if (trigger.timestamp <= Date.now() && waiting.delete(id)) show(notification);
};

/** `delay` is a promise that each change waits for, and `failure` an error that the next one meets. */
export const centre = {
  ...AS_NEW,
  reset: () => {
    [channels, waiting, showing].forEach((held) => held.clear());
    Object.assign(centre, AS_NEW);
  },
  waiting: () => [...waiting.values()].map(({ notification, trigger }) => ({ ...notification, trigger })),
  showing: () => {
    showWhatIsDue();
    return [...showing.values()];
  },
};

const changing =
  (change) =>
  async (...values) => {
    await centre.delay;
    const { failure } = centre;
    centre.failure = null;
    if (failure) throw failure;
    change(...values);
  };

const cancel = (id) => [waiting, showing].forEach((held) => held.delete(id));
const settings = async () => ({
  authorizationStatus: STATUS[centre.permission],
  ...(Platform.OS === 'android' && { android: { alarm: Number(centre.exactAlarms) } }),
});

NativeModules.NotifeeApiModule = {
  addListener: () => {},
  removeListeners: () => {},
  getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
  getNotificationSettings: settings,
  requestPermission: async () => {
    centre.questions += 1;
    if (centre.permission === 'unasked') centre.permission = await centre.answer;
    return settings();
  },
  createChannels: async (made) => made.forEach(({ id }) => channels.add(id)),
  getDisplayedNotifications: async () =>
    centre.showing().map((notification) => ({ id: notification.id, notification })),
  getTriggerNotificationIds: async () => [...waiting.keys()],
  displayNotification: changing(show),
  createTriggerNotification: changing((notification, trigger) =>
    waiting.set(notification.id, { notification, trigger }),
  ),
  cancelNotification: changing(cancel),
  cancelAllNotificationsWithIds: changing((ids) => ids.forEach(cancel)),
};
