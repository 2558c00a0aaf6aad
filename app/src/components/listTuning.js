import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

// A browser reports a row's size a moment late, and FlashList throws if the row has left the list by then.
const Cell = ({ onLayout, index, ...props }) => {
  const listener = useRef(null);
  useLayoutEffect(() => {
    listener.current = onLayout;
    return () => {
      listener.current = null;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => listener.current?.(event)} />;
};

/** For every FlashList: new rows at the top come into view, and little is drawn beyond the window, so that a list opens quickly. */
export const LIST_TUNING = {
  maintainVisibleContentPosition: { disabled: true },
  drawDistance: 120,
  CellRendererComponent: Cell,
};
