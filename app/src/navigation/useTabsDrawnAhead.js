import { useEffect, useState } from 'react';

const AFTER_OPENING_MS = 100;
const BETWEEN_TABS_MS = 400;
const MOST_WANTED_FIRST = ['Clock', 'Where', 'Plan', 'Jobs', 'Hours', 'Menu', 'Home'].map((name) => `${name}Tab`);

/** Draws the tabs on show that have not been opened, one at a time and behind the one in front, so that each opens at once. */
export const useTabsDrawnAhead = (navigation, namesOnShow) => {
  const [wanted] = useState(() => MOST_WANTED_FIRST.filter((name) => namesOnShow.includes(name)));
  useEffect(() => {
    const drawIfUnopened = (name) => {
      const route = navigation.getState().routes.find((each) => each.name === name);
      if (!route.state && !route.params) navigation.preload(name);
    };
    const timers = wanted.map((name, place) =>
      setTimeout(drawIfUnopened, AFTER_OPENING_MS + place * BETWEEN_TABS_MS, name),
    );
    return () => timers.forEach(clearTimeout);
  }, [navigation, wanted]);
};
