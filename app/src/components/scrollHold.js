import { createContext, useContext } from 'react';

export const ScrollHold = createContext(() => {});

/** Returns `hold(isHeld)`, which keeps the screen from scrolling during a drag. */
export const useScrollHold = () => useContext(ScrollHold);
