import { create } from 'zustand';
import { stored } from '../services/stored';
import { useMe } from './core';

const NOTHING = { place_id: null, note: null, entry_id: null, break_minutes: 0 };

const useRedraws = create(() => 0);

/**
 * What a person has chosen today and no tap has taken yet: where they will clock in, and a note as they type it.
 * It is stored and shared, so that Home and Clock agree and a closed app loses nothing.
 */
export const useClockDraft = (date) => {
  const key = `clock-draft/${useMe().id}`;
  useRedraws();
  const read = () => {
    const kept = { ...NOTHING, date, ...JSON.parse(stored.read(key)) };
    return kept.date === date || kept.entry_id ? kept : NOTHING;
  };
  const change = (values) => {
    stored.write(key, JSON.stringify({ ...read(), ...values, date }));
    useRedraws.setState((count) => count + 1, true);
  };
  const clear = () => Object.keys(NOTHING).some((field) => read()[field] !== NOTHING[field]) && change(NOTHING);
  return { draft: read(), change, clear };
};
