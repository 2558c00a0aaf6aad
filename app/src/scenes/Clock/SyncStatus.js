import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { Chip } from '../../components/Chip';
import { Tap } from '../../components/Tap';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useOutbox } from '../../queries/outbox';
import { isClockItem } from '../../services/outbox/clockItems.js';
import { sizes } from '../../utils/theme';

/** Where this phone's taps and site logs are. `whenSent` is what to say once the office has them all, if anything. */
export const SyncStatus = ({ whenSent }) => {
  const navigation = useNavigation();
  const outbox = useOutbox();
  const openOutbox = () => navigation.navigate('Outbox');
  const has = (state) => outbox.items.some((item) => item.state === state);
  const onlyLogsWait = !outbox.items.some((item) => item.state === 'pending' && isClockItem(item));
  const status =
    (has('refused') && { label: 'Not accepted · tap to sort out', tone: 'danger', onPress: openOutbox }) ||
    (has('failed') && { label: 'Saved on this phone · failed, tap to retry', tone: 'danger', onPress: outbox.retry }) ||
    (has('pending') && {
      label: `${onlyLogsWait ? 'Site log pending' : 'Pending'} · saved on this phone`,
      tone: 'warn',
      onPress: openOutbox,
    }) ||
    (whenSent && { label: whenSent, tone: 'good', onPress: openOutbox });
  useAnnouncement(status?.label);
  return (
    Boolean(status) && (
      <Slot aria-live="polite" onPress={() => status.onPress()}>
        <Chip {...status} />
      </Slot>
    )
  );
};

const Slot = styled(Tap)`
  min-height: ${sizes.target}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
`;
