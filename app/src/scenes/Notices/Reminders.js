import { useMe } from '../../queries/core';
import { useNoReminders, useRemindersOnPhone } from '../../queries/reminders';
import { hasNotifications } from '../../services/device/notifications';

const ForSomeone = () => useRemindersOnPhone();
const ForNobody = () => useNoReminders();

/** Draws nothing. Someone whose session has ended can still clock, so they keep their reminders. */
export const Reminders = () => {
  const me = useMe();
  return hasNotifications && (me?.id ? <ForSomeone /> : <ForNobody />);
};
