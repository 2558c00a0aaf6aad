import { useEffect, useState } from 'react';

const ASK_EVERY_MS = 2000;

/**
 * A save that may or may not have happened. `begin(findOut, values)` keeps asking the server until it knows.
 * `outcome` is then 'unknown', 'saved' or 'not_saved'.
 */
export const useLostReply = () => {
  const [doubt, setDoubt] = useState(null);
  useEffect(() => {
    if (doubt?.outcome !== 'unknown') return undefined;
    const record = (change) => setDoubt((present) => (present === doubt ? { ...doubt, ...change } : present));
    const timer = setTimeout(
      () =>
        doubt.findOut().then(
          ({ done }) => record({ outcome: done ? 'saved' : 'not_saved' }),
          () => record({ outcome: 'unknown' }),
        ),
      ASK_EVERY_MS,
    );
    return () => clearTimeout(timer);
  }, [doubt]);
  return {
    outcome: doubt?.outcome,
    values: doubt?.values,
    // A second save waits on the first one's outcome, so the values in doubt are still the first one's.
    begin: (findOut, values) =>
      setDoubt((present) => ({
        findOut,
        values: present?.outcome === 'unknown' ? present.values : values,
        outcome: 'unknown',
      })),
    end: () => setDoubt(null),
  };
};
