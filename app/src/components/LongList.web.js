// In a browser FlashList lays the page out afresh for every second row, and draws every row of a list that is hidden.
import { measureElement, observeElementOffset, observeElementRect, useVirtualizer } from '@tanstack/react-virtual';
import { memo, useDeferredValue, useEffect, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SPARE_ROWS = 2;
const usualHeight = () => 76;

// A screen that is behind another has no size and no scroll position. Its list stays as it was, ready for Back.
const WHILE_SHOWN = {
  observeElementRect: (list, onSize) => observeElementRect(list, (size) => size.height > 0 && onSize(size)),
  observeElementOffset: (list, onScroll) =>
    observeElementOffset(list, (offset, isMoving) =>
      onScroll(list.scrollElement?.offsetParent ? offset : list.scrollOffset, isMoving),
    ),
  measureElement: (cell, entry, list) =>
    measureElement(cell, entry, list) || list.measurementsCache[list.indexFromElement(cell)].size,
};

const Row = memo(({ item, renderItem }) => renderItem({ item }));

const placeOf = ({ start, lane }, top, columns) => ({
  position: 'absolute',
  top: start - top,
  left: `${(100 * lane) / columns}%`,
  width: `${100 / columns}%`,
});

export const LongList = ({
  ref,
  data,
  keyExtractor,
  renderItem,
  guessHeight = usualHeight,
  numColumns = 1,
  onEndReached,
  tabIndex,
  contentContainerStyle,
  ListHeaderComponent,
  ListEmptyComponent,
  ListFooterComponent,
}) => {
  const scroller = useRef(null);
  const body = useRef(null);
  const [top, setTop] = useState(0);
  const findTop = () => body.current?.offsetParent && setTop(body.current.offsetTop);
  useLayoutEffect(() => {
    findTop();
  }, []);

  const list = useVirtualizer({
    ...WHILE_SHOWN,
    count: data.length,
    lanes: numColumns,
    scrollMargin: top,
    overscan: Math.ceil(SPARE_ROWS / numColumns),
    getScrollElement: () => scroller.current,
    getItemKey: (index) => keyExtractor(data[index]),
    estimateSize: (index) => guessHeight(data[index]),
  });
  useImperativeHandle(ref, () => ({
    scrollToOffset: ({ offset }) => list.scrollOffset && list.scrollToOffset(offset),
  }));

  // Otherwise each place in the list keeps its column, whatever row has come to fill it.
  useLayoutEffect(() => {
    if (numColumns === 1) return;
    list.measure();
    list.elementsCache.forEach(list.measureElement);
  }, [list, numColumns, data.length]);

  // What lies beyond the window waits until what is in it has been painted.
  const isOpening = useDeferredValue(false, true);
  const cells = list.getVirtualItems().filter((cell) => !isOpening || cell.start < list.scrollRect.height);
  const isNearEnd = cells.length > 0 && list.getTotalSize() - cells[cells.length - 1].end < list.scrollRect.height;
  useEffect(() => {
    if (isNearEnd) onEndReached?.();
  }, [isNearEnd, onEndReached]);

  return (
    <View ref={scroller} tabIndex={tabIndex} style={styles.scroller}>
      <View style={contentContainerStyle}>
        <View onLayout={findTop}>{ListHeaderComponent}</View>
        <View ref={body} style={{ height: list.getTotalSize() }}>
          {cells.map((cell) => (
            <div
              key={cell.key}
              ref={list.measureElement}
              data-index={cell.index}
              style={placeOf(cell, top, numColumns)}
            >
              <Row item={data[cell.index]} renderItem={renderItem} />
            </div>
          ))}
        </View>
        {!data.length && ListEmptyComponent}
        {!isOpening && ListFooterComponent}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({ scroller: { flex: 1, overflowX: 'hidden', overflowY: 'auto' } });
