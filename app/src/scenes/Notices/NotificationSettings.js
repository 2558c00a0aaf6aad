import { isOffice } from '../../../../rules/basics/roles.js';
import { Screen } from '../../components/Screen';
import { useMe } from '../../queries/core';
import { hasNotifications } from '../../services/device/notifications';
import { ClockingReminders } from './ClockingReminders';
import { NotAllowed } from './NotAllowed';
import { VehicleNotices } from './VehicleNotices';

export const NotificationSettings = () => {
  const me = useMe();
  return (
    <Screen title="Notifications">
      {hasNotifications && <NotAllowed />}
      <ClockingReminders />
      {isOffice(me) && <VehicleNotices />}
    </Screen>
  );
};
