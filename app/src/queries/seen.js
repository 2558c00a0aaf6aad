import { useCallback } from 'react';
import { create } from 'zustand';
import { stored } from '../services/stored';
import { useMe } from './core';

const useRedraws = create(() => 0);

/** What this person has been shown on this phone, by name: `[seen, remember]`. `remember` replaces it all, so it stays small. */
export const useSeen = (name) => {
  const key = `seen/${useMe().id}/${name}`;
  useRedraws();
  const remember = useCallback(
    (seen) => {
      stored.write(key, JSON.stringify(seen));
      useRedraws.setState((count) => count + 1, true);
    },
    [key],
  );
  return [JSON.parse(stored.read(key)) ?? {}, remember];
};
