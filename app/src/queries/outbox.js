import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { outboxOf } from '../services/outbox';
import { useMe } from './core';

// So that a tap waits for only the screen in front to be drawn.
const BEHIND_HEARS_AFTER_MS = 200;

/** The signed-in person's outbox: its methods, with its present `items`, `receipts` and upload `progress`. */
export const useOutbox = () => {
  const outbox = outboxOf(useMe().id);
  const navigation = useNavigation();
  const subscribe = useCallback(
    (redraw) => outbox.subscribe(() => (navigation.isFocused() ? redraw() : setTimeout(redraw, BEHIND_HEARS_AFTER_MS))),
    [outbox, navigation],
  );
  return { ...outbox, ...useSyncExternalStore(subscribe, outbox.getSnapshot) };
};
