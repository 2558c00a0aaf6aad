import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Banner } from '../../components/Banner';
import { mayNotify, openAlarmSettings, remindsOnTime } from '../../services/device/notifications';
import { openSettings } from '../../services/device/permissions';

const REFUSED = {
  title: 'Notifications are not allowed',
  message: 'This phone cannot remind you. “Still on site?” comes by email instead.',
  onPress: openSettings,
};

const LATE = {
  title: 'Reminders may be an hour late',
  message: 'Allow “Alarms and reminders” for Putlog. Until then, “Still on site?” comes by email too.',
  onPress: openAlarmSettings,
};

const findHindrance = async () => {
  if (!(await mayNotify())) return REFUSED;
  return (await remindsOnTime()) ? null : LATE;
};

/** Says so while the phone refuses Putlog's notifications, or may delay them. */
export const NotAllowed = () => {
  const [hindrance, setHindrance] = useState(null);
  useEffect(() => {
    const check = () => findHindrance().then(setHindrance);
    check();
    const watch = AppState.addEventListener('change', check);
    return () => watch.remove();
  }, []);
  return hindrance && <Banner {...hindrance} action="Settings" />;
};
