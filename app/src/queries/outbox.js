import { useSyncExternalStore } from 'react';
import { outboxOf } from '../services/outbox';
import { useMe } from './core';

/** The signed-in person's outbox: its methods, with its present `items`, `receipts` and upload `progress`. */
export const useOutbox = () => {
  const outbox = outboxOf(useMe().id);
  return { ...outbox, ...useSyncExternalStore(outbox.subscribe, outbox.getSnapshot) };
};
