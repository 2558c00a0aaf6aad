import { useCallback } from 'react';
import { create } from 'zustand';
import { stored } from '../services/stored';
import { useMe } from './core';

const useRedraws = create(() => 0);

/** Something of this person's on this phone, as `[kept, keep]`. `keep` replaces it all, so it stays small. */
export const useKept = (folder, name) => {
  const key = [folder, useMe().id, name].filter(Boolean).join('/');
  useRedraws();
  const keep = useCallback(
    (kept) => {
      stored.write(key, JSON.stringify(kept));
      useRedraws.setState((count) => count + 1, true);
    },
    [key],
  );
  return [JSON.parse(stored.read(key)) ?? {}, keep];
};

/** What this person has been shown, by name. */
export const useSeen = (name) => useKept('seen', name);
