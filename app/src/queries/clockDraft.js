import { useKept } from './seen';

const NOTHING = { place_id: null, note: null, entry_id: null };

/**
 * What a person has chosen today and no tap has taken yet: where they will clock in, and a note as they type it.
 * It is stored and shared, so that Home and Clock agree and a closed app loses nothing.
 */
export const useClockDraft = (date) => {
  const [kept, keep] = useKept('clock-draft');
  const draft = kept.date === date || kept.entry_id ? { ...NOTHING, ...kept } : NOTHING;
  return { draft, change: (values) => keep({ ...draft, ...values, date }), clear: () => 'date' in kept && keep({}) };
};
