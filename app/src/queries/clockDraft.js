import { useKept } from './seen';

const NOTHING = { place_id: null, note: null, noted_at: null, entry_id: null };

/**
 * What no tap has taken yet: where a person will clock in today, and a note, which stays until it has a shift.
 * It is stored and shared, so that Home and Clock agree and a closed app loses nothing.
 */
export const useClockDraft = (date) => {
  const [kept, keep] = useKept('clock-draft');
  const draft = { ...NOTHING, ...kept, ...(kept.date !== date && { place_id: null }) };
  return { draft, change: (values) => keep({ ...draft, ...values, date }), clear: () => 'date' in kept && keep({}) };
};
