import { useEffect, useState } from 'react';

/** `[resting, rest]`. For disabling, for a moment, a control that would take the second half of a double tap as a new order. */
export const useRest = (ms = 700) => {
  const [resting, setResting] = useState(false);
  useEffect(() => {
    const timer = resting && setTimeout(setResting, ms, false);
    return () => clearTimeout(timer);
  }, [resting, ms]);
  return [resting, () => setResting(true)];
};
