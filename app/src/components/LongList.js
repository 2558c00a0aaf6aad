import { FlashList } from '@shopify/flash-list';

// New rows at the top come into view.
const NO_ANCHOR = { disabled: true };

/**
 * Draws only the rows that are in view or near it. It takes FlashList's props, as far as its browser twin knows them.
 * `guessHeight(row)` is for the twin, which draws a first windowful by it.
 */
export const LongList = ({ guessHeight, numColumns = 1, ...props }) => (
  <FlashList
    masonry={numColumns > 1}
    numColumns={numColumns}
    drawDistance={120}
    maintainVisibleContentPosition={NO_ANCHOR}
    onEndReachedThreshold={1}
    keyboardShouldPersistTaps="handled"
    {...props}
  />
);
