import { useSyncExternalStore } from 'react';
import { today } from '../../../rules/basics/time.js';

// Looked at often rather than timed for midnight, as timers stop while a phone sleeps.
const LOOK_EVERY_MS = 5000;

const listeners = new Set();
let timer;

const subscribe = (listener) => {
  if (!listeners.size) timer = setInterval(() => listeners.forEach((each) => each()), LOOK_EVERY_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (!listeners.size) clearInterval(timer);
  };
};

/** London's date. The component that calls it redraws when that changes. */
export const useToday = () => useSyncExternalStore(subscribe, today);
