// An iPhone presents one modal at a time from each place, and can freeze if one opens as another closes.
import { useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

const TAKES_TURNS = Platform.OS === 'ios';
const CLOSING_MS = 150;

/** The id of the sheet that holds only a question. */
export const QUESTION = 'question';

const useSheets = create(() => ({ ids: [], closedAt: -Infinity }));

export const isAnySheetOpen = () => useSheets.getState().ids.length > 0;

/** The question's own sheet aside. */
export const useIsAnySheetOpen = () => useSheets(({ ids }) => ids.some((id) => id !== QUESTION));

/** Whether this is the top sheet. With no id: whether there is none, so that the screen itself is on top. */
export const useIsOnTop = (id) => useSheets(({ ids }) => ids[ids.length - 1] === id);

/** Counts a sheet as open for as long as it is rendered. It becomes `visible` once any other has finished closing. */
export const useSheetTurn = (id) => {
  const [visible, setVisible] = useState(!TAKES_TURNS);
  useLayoutEffect(() => {
    const isAnotherClosing = Math.abs(Date.now() - useSheets.getState().closedAt) < CLOSING_MS;
    const timer = TAKES_TURNS && isAnotherClosing ? setTimeout(setVisible, CLOSING_MS, true) : null;
    if (!timer) setVisible(true);
    useSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => {
      clearTimeout(timer);
      useSheets.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id), closedAt: Date.now() }));
    };
  }, [id]);
  return { id, visible };
};
