import { useEffect, useState } from 'react';
import { useReducedMotion } from '../../utils/useReducedMotion';

export const MOTION_MS = 400;

const keyOf = (person) => `${person.user_id} ${person.state}`;

const withMotion = (crews, earlierCrews) => {
  const before = new Set(earlierCrews.flat().map(keyOf));
  const present = new Set(crews.flat().map((person) => person.user_id));
  const shown = crews.map((crew) =>
    crew.map((person) => (before.has(keyOf(person)) ? person : { ...person, motion: 'arriving' })),
  );
  earlierCrews.forEach((crew, level) =>
    crew.forEach(
      (person, place) =>
        present.has(person.user_id) || (shown[level] ??= []).splice(place, 0, { ...person, motion: 'leaving' }),
    ),
  );
  return shown.filter(Boolean);
};

/** The crews to draw: for a moment after a change, newcomers are marked as arriving and those who went stay on, marked as leaving. */
export const useComingsAndGoings = (crews) => {
  const still = useReducedMotion();
  const [earlier, setEarlier] = useState(crews);
  const signature = crews.flat().map(keyOf).join();
  const changed = signature !== earlier.flat().map(keyOf).join();
  useEffect(() => {
    const timer = changed && setTimeout(setEarlier, MOTION_MS, crews);
    return () => clearTimeout(timer);
  }, [changed, crews]);
  return changed && !still ? withMotion(crews, earlier) : crews;
};
