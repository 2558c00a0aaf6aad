import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { outboxOf } from '../services/outbox';
import { useMe } from './core';

const QUIET_MS = 600;

// So that a tap waits for only the screen in front. One behind catches up once the outbox is quiet, or on coming to the front.
const follow = (outbox, navigation, redraw) => {
  let timer;
  const onChange = () => {
    clearTimeout(timer);
    if (navigation.isFocused()) redraw();
    else timer = setTimeout(redraw, QUIET_MS);
  };
  const stops = [outbox.subscribe(onChange), navigation.addListener('focus', redraw), () => clearTimeout(timer)];
  return () => stops.forEach((stop) => stop());
};

/** The signed-in person's outbox: its methods, with its present `items`, `receipts` and upload `progress`. */
export const useOutbox = () => {
  const outbox = outboxOf(useMe().id);
  const navigation = useNavigation();
  const subscribe = useCallback((redraw) => follow(outbox, navigation, redraw), [outbox, navigation]);
  return { ...outbox, ...useSyncExternalStore(subscribe, outbox.getSnapshot) };
};
