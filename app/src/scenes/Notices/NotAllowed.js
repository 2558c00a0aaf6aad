import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Banner } from '../../components/Banner';
import { mayNotify } from '../../services/device/notifications';
import { openSettings } from '../../services/device/permissions';

/** Says so while the phone refuses Putlog's notifications. */
export const NotAllowed = () => {
  const [allowed, setAllowed] = useState(true);
  useEffect(() => {
    const check = () => mayNotify().then(setAllowed);
    check();
    const watch = AppState.addEventListener('change', check);
    return () => watch.remove();
  }, []);
  return (
    !allowed && (
      <Banner
        title="Notifications are not allowed"
        message="This phone cannot remind you. “Still on site?” comes by email instead."
        action="Settings"
        onPress={openSettings}
      />
    )
  );
};
