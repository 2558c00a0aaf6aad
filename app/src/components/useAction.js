import { useRef, useState } from 'react';
import { toast } from './prompts';

/** Wraps a tap's handler: a second tap is ignored while the first is at work, and a failure is shown. */
export const useAction = (action) => {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const run = async (...given) => {
    if (running.current) return;
    running.current = true;
    try {
      const result = action(...given);
      if (!result?.then) return;
      setBusy(true);
      await result;
    } catch (error) {
      toast(error.message, 'danger');
    } finally {
      running.current = false;
      setBusy(false);
    }
  };
  return [run, busy];
};
