import { useMemo, useRef, useState } from 'react';
import { toast } from '../../components/prompts';
import { BAR, columnAt, laneTop, rowAt } from './gridLayout';

/**
 * Moving and stretching bars. `ghost` is where the one being dragged would land: { row, first, last, lane }.
 * Nothing lands before today, and the days that have passed stay where they were.
 */
export const useBarDrag = ({ rows, columns, currentDate, actions }) => {
  const [ghost, setGhost] = useState(null);
  const endedAt = useRef(0);

  const handlers = useMemo(() => {
    const firstFree = (row) => row.days.findIndex((day) => day.date >= currentDate);
    const stepsOf = (index, dx) => columnAt(columns, columns[index].left + columns[index].width / 2 + dx) - index;

    const moved = (row, bar, { dx, dy }) => {
      const from = Math.max(bar.first, firstFree(row));
      const first = Math.max(firstFree(row), from + stepsOf(from, dx));
      const target = rowAt(rows, row.top + laneTop(bar.lane) + BAR / 2 + dy);
      const landing = {
        row: target,
        first,
        last: Math.min(6, first + bar.last - from),
        lane: target === row ? bar.lane : 0,
      };
      const isMoved = target !== row || first !== from;
      return {
        ...landing,
        save:
          isMoved && (() => actions.move(bar.visit, row.days[from].date, { gang: target.gang, days: first - from })),
      };
    };

    const stretched = (row, bar, { dx }) => {
      const last = Math.max(bar.first, firstFree(row) - 1, bar.last + stepsOf(bar.last, dx));
      return {
        ...bar,
        row,
        last,
        save: last !== bar.last && (() => actions.stretch(bar.visit, currentDate, row.days[last].date)),
      };
    };

    const isSame = (a, b) => a && ['row', 'first', 'last'].every((field) => a[field] === b[field]);
    const dragging = (landingOf) => (row, bar) => ({
      onMove: (drag) =>
        setGhost((shown) => (isSame(shown, landingOf(row, bar, drag)) ? shown : landingOf(row, bar, drag))),
      onEnd: async (drag) => {
        if (drag) endedAt.current = Date.now();
        const { save } = drag ? landingOf(row, bar, drag) : {};
        if (save) await save().catch((error) => toast(error.message, 'danger'));
        setGhost(null);
      },
    });

    // A browser sends a click after a drag that ends over the bar.
    return {
      moving: dragging(moved),
      stretching: dragging(stretched),
      hasJustEnded: () => Date.now() - endedAt.current < 100,
    };
  }, [rows, columns, currentDate, actions]);

  return { ghost, handlers };
};
