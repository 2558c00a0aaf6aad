import { useEffect, useState } from 'react';

/** The time in milliseconds, renewed on each whole `interval`. Only the component that calls it redraws. */
export const useNow = (interval) => {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setTimeout(() => setNow(Date.now()), interval - (Date.now() % interval) + 5);
    return () => clearTimeout(timer);
  }, [interval, now]);
  return now;
};
