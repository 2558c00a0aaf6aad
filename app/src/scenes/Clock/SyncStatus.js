import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { Chip } from '../../components/Chip';
import { Tap } from '../../components/Tap';
import { useOutbox } from '../../queries/outbox';
import { isClockItem } from '../../services/outbox/clockItems.js';
import { sizes } from '../../utils/theme';

/** Where the taps are. `whenSent` is what to say once the office has them all, if anything. */
export const SyncStatus = ({ whenSent }) => {
  const navigation = useNavigation();
  const outbox = useOutbox();
  const states = outbox.items.filter(isClockItem).map((item) => item.state);
  const openOutbox = () => navigation.navigate('Outbox');
  const status =
    (states.includes('failed') && {
      label: 'Saved on this phone · failed, tap to retry',
      tone: 'danger',
      onPress: outbox.retry,
    }) ||
    (states.includes('pending') && { label: 'Pending · saved on this phone', tone: 'warn', onPress: openOutbox }) ||
    (states.includes('refused') && { label: 'Not accepted · tap to sort out', tone: 'danger', onPress: openOutbox }) ||
    (whenSent && { label: whenSent, tone: 'good', onPress: openOutbox });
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
