import { StyleSheet, View } from 'react-native';
import { pounds } from '../../../../rules/basics/money.js';
import { hoursAndMinutes } from '../../../../rules/basics/time.js';
import { Tap } from '../../components/Tap';
import { Body, Small, Tiny } from '../../components/Type';
import { dayName, dotted } from '../../utils/format';
import { daysInWords, describeHint } from '../../utils/payWords';
import { DayCell, describeDay } from './DayCell';

const howPaid = (person) =>
  dotted(
    person.overtime_minutes > 0 &&
      `${hoursAndMinutes(person.basic_minutes)} basic, ${hoursAndMinutes(person.overtime_minutes)} overtime`,
    person.half_days > 0 && `${daysInWords(person.half_days)} at day rate`,
    person.price_minutes > 0 && 'price work',
    person.unpriced_minutes > 0 && 'unpriced',
  );

const standardBreaksOf = (row) => {
  const days = row.days.filter((day) => day.entries.some((entry) => entry.standard_break_minutes));
  return days.length > 0 && `standard break ${days.map((day) => dayName(day.date, 'ddd')).join(', ')}`;
};

/** One row of the grid. On a phone the row is the target; on a wide screen each cell is. `stacked` puts the name above the days. */
export const PersonDays = ({ row, person, name, layout, onWeek, onDay }) => {
  const { wide, stacked, showPay, nameWidth, totalWidth } = layout;
  const summary = dotted(howPaid(person), !wide && standardBreaksOf(row));
  const hints = person.hints.map(describeHint);
  const busyDays = row.days.filter((day) => day.entries.length || day.absences.length);
  const target = {
    'aria-label': [row.name, `${hoursAndMinutes(row.minutes)} hours`, summary, ...hints, ...busyDays.map(describeDay)]
      .filter(Boolean)
      .join(', '),
    onPress: onWeek,
  };
  const [Row, Name] = wide ? [View, Tap] : [Tap, View];

  const label = (
    <Body bold numberOfLines={2} style={!wide && !stacked && styles.shortName}>
      {name}
    </Body>
  );
  const total = (
    <View style={[styles.total, !stacked && { width: totalWidth }]}>
      <Small bold tone="text">
        {hoursAndMinutes(row.minutes)}
      </Small>
      {showPay && person.pay_pence > 0 && <Small>{pounds(person.pay_pence)}</Small>}
    </View>
  );
  return (
    <Row {...(!wide && target)}>
      {stacked && (
        <View style={styles.heading}>
          {label}
          {total}
        </View>
      )}
      <View style={styles.line}>
        {!stacked && (
          <Name style={[styles.name, { width: nameWidth }]} {...(wide && target)}>
            {label}
          </Name>
        )}
        {row.days.map((day) => (
          <DayCell key={day.date} day={day} name={row.name} onPress={wide ? () => onDay(day) : undefined} />
        ))}
        {!stacked && total}
      </View>
      {Boolean(summary || hints.length) && (
        <Tiny style={[styles.summary, !stacked && { marginLeft: nameWidth + 2 }]}>
          {summary}
          {hints.length > 0 && <Tiny tone="warn">{`${summary ? ' · ' : ''}${dotted(...hints)}`}</Tiny>}
        </Tiny>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 2 },
  heading: { flexDirection: 'row', justifyContent: 'space-between' },
  name: { justifyContent: 'center' },
  shortName: { fontSize: 15 },
  total: { alignItems: 'flex-end', justifyContent: 'center' },
  summary: { paddingTop: 1, paddingBottom: 3 },
});
