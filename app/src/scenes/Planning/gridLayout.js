// Where everything in the wide grid goes. It is worked out, not measured, so that a drag knows what it is over.
import { sum } from '../../../../rules/basics/collections.js';
import { undrawnOn } from './words';

export const NAME_WIDTH = 112;
export const GAP = 4;
export const BAR = 40;
export const FIGURE = { width: 28, height: 24 };
export const BOARDS = 3;
export const CAPTION = 14;
export const ADD_BUTTON = 24;
export const PERSON_HEIGHT = FIGURE.height + BOARDS + CAPTION;

const REST_DAY_WIDTH = 44;

/** { left, width } for each day. One on which nobody works is narrow. */
export const columnsFor = (rows, width) => {
  const isBusy = Array.from({ length: 7 }, (_, index) => rows.some((row) => row.days[index].isWorking));
  const busyCount = isBusy.filter(Boolean).length;
  const busyWidth = (width - NAME_WIDTH - (7 - busyCount) * REST_DAY_WIDTH) / busyCount;
  const widths = isBusy.map((busy) => (busy ? busyWidth : REST_DAY_WIDTH));
  return widths.map((own, index) => ({
    left: NAME_WIDTH + sum(widths.slice(0, index), (each) => each),
    width: own - GAP,
  }));
};

export const figuresPerLine = (column) => Math.max(1, Math.floor((column.width - GAP - ADD_BUTTON) / FIGURE.width));

export const laneTop = (lane) => GAP + lane * (BAR + GAP);

/** The rows, each with its `top`, its `height`, and the heights that its bars and its people take. */
export const placeRows = (rows, columns) => {
  let top = 0;
  return rows.map((row) => {
    const barsHeight = laneTop(Math.max(1, ...row.bars.map((bar) => bar.lane + 1)));
    const lines = Math.max(
      1,
      ...row.days.map((day, index) =>
        day.isWorking ? Math.ceil(day.people.length / figuresPerLine(columns[index])) : 0,
      ),
    );
    const peopleHeight = lines * PERSON_HEIGHT;
    const hasMoves = row.days.some((day) => day.isWorking && undrawnOn(day, String).length);
    const placed = {
      ...row,
      top,
      barsHeight,
      peopleHeight,
      height: barsHeight + peopleHeight + (hasMoves ? CAPTION : 0) + GAP,
    };
    top += placed.height;
    return placed;
  });
};

export const boxOf = ({ first, last, lane }, columns) => ({
  left: columns[first].left + GAP,
  width: columns[last].left + columns[last].width - columns[first].left - 2 * GAP,
  top: laneTop(lane),
  height: BAR,
});

export const columnAt = (columns, x) => Math.max(0, columns.filter((column) => column.left <= x).length - 1);

export const rowAt = (rows, y) => rows.filter((row) => row.top <= y).pop() ?? rows[0];
