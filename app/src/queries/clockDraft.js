import { useState } from 'react';
import { stored } from '../services/stored';
import { useMe } from './core';

/** The note and break for the person's next tap. They are stored, so they last the shift and show on Home and Clock alike. */
export const useClockDraft = () => {
  const key = `clock-draft/${useMe().id}`;
  const [, redraw] = useState(null);
  const draft = { note: null, break_minutes: 0, ...JSON.parse(stored.read(key)) };
  return {
    draft,
    change: (values) => {
      stored.write(key, JSON.stringify({ ...draft, ...values }));
      redraw({});
    },
    clear: () => {
      stored.remove(key);
      redraw({});
    },
  };
};
