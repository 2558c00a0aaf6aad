import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { NOTICE_DAYS } from '../../../../rules/vehicles/vehicles.js';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { toast } from '../../components/prompts';
import { TickRow } from '../../components/TickRow';
import { Heading, Small } from '../../components/Type';
import { useMyNotices, useNoticeSettings, useSaveNoticeSettings } from '../../queries/notices';
import { hasNotifications } from '../../services/device/notifications';
import { describeNotice } from '../../services/push/noticeWords';
import { dateAndTime } from '../../utils/format';

const WHEN = hasNotifications
  ? 'Notices arrive when the phone next wakes Putlog, or when you open it.'
  : 'Notices appear while Putlog is open, or when you next open it.';

export const VehicleNotices = () => {
  const navigation = useNavigation();
  const save = useSaveNoticeSettings();
  const [saving, setSaving] = useState(null);
  const choose = (wanted) => {
    setSaving(wanted);
    save(wanted)
      .catch((error) => toast(error.message, 'danger'))
      .finally(() => setSaving(null));
  };

  const toggles = ({ days_before: saved }) =>
    NOTICE_DAYS.map((days) => (
      <TickRow
        key={days}
        title={`${days} days before it expires`}
        ticked={(saving ?? saved).includes(days)}
        disabled={Boolean(saving)}
        onChange={(on) => choose(on ? [...saved, days] : saved.filter((other) => other !== days))}
      />
    ));
  const row = (notice) => (
    <ListRow
      key={notice.id}
      title={describeNotice(notice)}
      detail={`Sent ${dateAndTime(notice.created_at)}`}
      onPress={() => navigation.navigate('Vehicle', { id: notice.vehicle_id, tab: 'documents' })}
    />
  );

  return (
    <>
      <Column $gap={8}>
        <Heading>Tell me about a vehicle document</Heading>
        <Loaded query={useNoticeSettings()}>{toggles}</Loaded>
        <Small>{WHEN} The badges and Home warn you either way.</Small>
      </Column>
      <Column $gap={8}>
        <Heading>Your notices</Heading>
        <Loaded query={useMyNotices()}>
          {(notices) => (notices.length ? notices.map(row) : <Small>None at the moment.</Small>)}
        </Loaded>
      </Column>
    </>
  );
};
