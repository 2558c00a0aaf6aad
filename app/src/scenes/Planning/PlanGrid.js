import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { daysFrom } from '../../../../rules/basics/time.js';
import { LongList } from '../../components/LongList';
import { Small } from '../../components/Type';
import { dayName, dotted } from '../../utils/format';
import { colours, sizes } from '../../utils/theme';
import { useSheetWidth } from '../../utils/useWide';
import { boxOf, columnsFor, GAP, placeRows } from './gridLayout';
import { GridRow } from './GridRow';
import { useBarDrag } from './useBarDrag';

const DayHead = ({ date, column, isToday, isHoliday }) => (
  <Small bold numberOfLines={1} tone={isToday ? 'danger' : 'muted'} style={[styles.head, column]}>
    {column.width < 100
      ? dayName(date, 'ddd')
      : dotted(dayName(date, 'ddd D'), isToday && 'today', isHoliday && 'bank holiday')}
  </Small>
);

/** Gangs down the side and days across. With no `actions` it is only looked at. */
export const PlanGrid = ({ board, rota, monday, currentDate, actions, open }) => {
  const width = useSheetWidth() - 2 * sizes.gutter;
  const columns = useMemo(() => columnsFor(board, width), [board, width]);
  const rows = useMemo(() => placeRows(board, columns), [board, columns]);
  const { ghost, handlers } = useBarDrag({ rows, columns, currentDate, actions });

  const drawRow = ({ item: row }) => (
    <>
      <GridRow {...{ row, columns, rota, currentDate, actions, open }} drag={actions && handlers} />
      {ghost?.row.id === row.id && <View style={[styles.ghost, boxOf(ghost, columns)]} />}
    </>
  );
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.heads}>
        {daysFrom(monday, 7).map((date, index) => (
          <DayHead
            key={date}
            date={date}
            column={columns[index]}
            isToday={date === currentDate}
            isHoliday={rota.bankHolidayOn(date)}
          />
        ))}
      </View>
      <LongList data={rows} guessHeight={(row) => row.height} keyExtractor={(row) => row.id} renderItem={drawRow} />
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flex: 1, paddingHorizontal: sizes.gutter },
  heads: { height: 24 },
  head: { position: 'absolute', paddingLeft: GAP },
  ghost: {
    position: 'absolute',
    zIndex: 3,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colours.good,
    backgroundColor: colours.goodFill,
    opacity: 0.8,
    pointerEvents: 'none',
  },
});
