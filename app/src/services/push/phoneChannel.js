import { askToNotify, mayNotify, showNotification } from '../device/notifications';
import { stored } from '../stored';
import { createLocalChannel } from './localChannel';

const ASKED = 'asked to notify';

/** Android would put its question a second time. After the first, the way to allow them is on the Notifications screen. */
export const askOnceToNotify = async () => {
  if (stored.read(ASKED)) return;
  stored.write(ASKED, 'true');
  await askToNotify();
};

/** The PushChannel on the phone's own notifications. Where those are refused, or in a browser, `showInApp` takes the message. */
export const createPhoneChannel = (showInApp) =>
  createLocalChannel(async (title, body) => ((await mayNotify()) ? showNotification : showInApp)(title, body));
