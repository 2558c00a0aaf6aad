import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { addDays, datesBetween, dayInWeek } from '../../../../rules/basics/time.js';
import { dayName, dotted } from '../../utils/format';
import { taskName } from '../../utils/planWords';
import { shortener } from '../../utils/shortNames';
import { colours, sizes } from '../../utils/theme';
import { Draggable } from './Draggable';
import { GangName } from './GangName';
import { GridDay } from './GridDay';
import { boxOf, columnAt, GAP, NAME_WIDTH } from './gridLayout';
import { VisitCard } from './VisitCard';
import { clientOf, siteOfVisit, spanOf, timingOf, untilOf } from './words';

const Bar = ({ row, bar, columns, rota, currentDate, drag, open }) => {
  const { visit } = bar;
  const [first, last] = [row.days[bar.first], row.days[bar.last]];
  const endsHere = Boolean(visit.to) && !datesBetween(addDays(last.date, 1), visit.to).some(rota.isWorkingDay);
  const title = siteOfVisit(rota, visit);
  const detail = dotted(
    taskName(visit.task),
    timingOf(visit, first),
    endsHere ? spanOf(first.date, last.date) : untilOf(visit),
    clientOf(rota, visit),
  );
  const box = [styles.placed, boxOf(bar, columns)];
  // The day under the pointer. From the keyboard, the first that has not passed.
  const dateAt = ({ nativeEvent: { pageX } }) => {
    const pointed = pageX && row.days[columnAt(columns, pageX - sizes.sideBar - sizes.gutter)].date;
    return [first.date, pointed || currentDate, last.date].sort()[1];
  };
  const card = (
    <VisitCard
      {...{ title, detail, task: visit.task, gang: row.gang }}
      low
      hasNote={Boolean(visit.note)}
      aria-label={dotted(title, row.gang.name, dayName(first.date), detail)}
      onPress={(event) => drag?.hasJustEnded() || open({ sheet: 'visit', visitId: visit.id, date: dateAt(event) })}
    />
  );
  if (!drag || last.date < currentDate) return <View style={box}>{card}</View>;

  const { left, width, top } = boxOf(bar, columns);
  return (
    <>
      <Draggable style={box} {...drag.moving(row, bar)}>
        {card}
      </Draggable>
      {endsHere && (
        <Draggable
          aria-hidden
          testID={`stretch ${title}`}
          style={[styles.grip, { left: left + width - 14, top: top + 10 }]}
          {...drag.stretching(row, bar)}
        />
      )}
    </>
  );
};

/** A gang's week in the wide grid. Each day comes before the bars that start on it, which is the order for a keyboard. */
export const GridRow = memo(({ row, columns, rota, currentDate, actions, drag, open }) => {
  const shorten = shortener(row.days.flatMap((day) => [...day.people, ...day.lentOut]).map((person) => person.name));
  const date = dayInWeek(row.days[0].date, currentDate);
  return (
    <View role="group" aria-label={row.gang.name} style={{ height: row.height }}>
      <GangName row={row} style={styles.name} onPress={() => open({ sheet: 'gang', gangId: row.id, date })} />
      {row.days.map((day, index) => [
        <GridDay key={day.date} {...{ row, day, rota, shorten, actions, open }} column={columns[index]} />,
        row.bars
          .filter((bar) => bar.first === index)
          .map((bar) => <Bar key={bar.visit.id} {...{ row, bar, columns, rota, currentDate, drag, open }} />),
      ])}
    </View>
  );
});

const styles = StyleSheet.create({
  name: { width: NAME_WIDTH - GAP, paddingTop: GAP },
  placed: { position: 'absolute', zIndex: 1 },
  grip: {
    position: 'absolute',
    zIndex: 2,
    width: 14,
    height: 20,
    borderRightWidth: 5,
    borderRightColor: colours.line,
    cursor: Platform.select({ web: 'ew-resize' }),
  },
});
