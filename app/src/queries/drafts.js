import { useEffect, useState } from 'react';
import { openDraft } from '../services/drafts';
import { useMe } from './core';

/** For a FormScreen's `draft`. See `openDraft`. */
export const useDraft = (name, filesIn) => {
  const { id: userId } = useMe();
  const [draft] = useState(() => openDraft(userId, name, filesIn));
  useEffect(() => draft.take(), [draft]);
  return draft;
};
