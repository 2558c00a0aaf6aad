import { useEffect, useRef } from 'react';
import { toast } from '../prompts';

const NOT_KEPT = 'There is no room on this phone to keep a draft. Save before you close the app.';

/** Stores an unsaved form in `draft` at every change. Returns the way to end that, once it is saved or given up. */
export const useKeptDraft = (draft, { id, values, base, isChanged }) => {
  const ended = useRef(false);
  useEffect(() => {
    if (!draft || ended.current) return;
    try {
      draft.keep(isChanged ? { id, values, base } : null);
    } catch {
      toast(NOT_KEPT, 'danger');
    }
  }, [draft, id, values, base, isChanged]);
  return () => {
    ended.current = true;
    draft?.keep(null);
  };
};
