import { TriangleAlert } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { pounds } from '../../../../rules/basics/money.js';
import { daysFrom, hoursAndMinutes } from '../../../../rules/basics/time.js';
import { Tap } from '../../components/Tap';
import { Body, Small, Tiny } from '../../components/Type';
import { dayName, dotted } from '../../utils/format';
import { daysInWords, describeHint } from '../../utils/payWords';
import { colours } from '../../utils/theme';
import { WIDE_ROW } from './boardLayout';
import { DayCell } from './DayCell';
import { describeDay, stateOf } from './dayWords';

const howPaid = (row) =>
  dotted(
    row.overtime_minutes > 0 && `${hoursAndMinutes(row.overtime_minutes)} overtime`,
    row.half_days > 0 && `${daysInWords(row.half_days)} at day rate`,
    row.price_minutes > 0 && 'price work',
    row.unpriced_minutes > 0 && 'unpriced',
  );

const spoken = (row) =>
  [row.name, `${hoursAndMinutes(row.paid_minutes)} paid`, howPaid(row), ...row.hints.map(describeHint)].filter(Boolean);

const payOf = (row) => (row.unpriced_minutes && !row.pay_pence ? 'unpriced' : pounds(row.pay_pence));

export const BoardHeads = ({ week, layout: { wide, stacked, showPay, nameWidth, flexes } }) => (
  <View aria-hidden style={styles.line}>
    {!stacked && <View style={{ width: nameWidth }} />}
    {daysFrom(week, 7).map((date, index) => (
      <Tiny key={date} centred={!wide} numberOfLines={1} style={[flexes[index], wide && styles.head]}>
        {wide ? dayName(date, flexes[index].flex < 1 ? 'dd' : 'ddd D') : dayName(date, 'dd')[0]}
      </Tiny>
    ))}
    {!stacked && <Tiny style={styles.hours}>Paid</Tiny>}
    {wide && <Tiny style={styles.overtime}>Overtime</Tiny>}
    {showPay && <Tiny style={styles.pay}>Pay</Tiny>}
  </View>
);

/** A row of the wide board, in which the name and each day are targets. */
export const WideRow = ({ row, layout, onWeek, onDay }) => (
  <View role="group" aria-label={row.name} style={styles.line}>
    <Tap aria-label={spoken(row).join(', ')} onPress={onWeek} style={[styles.name, { width: layout.nameWidth }]}>
      <Body bold numberOfLines={1} style={styles.shortName}>
        {row.name}
      </Body>
      {row.hints.length > 0 && <TriangleAlert size={13} color={colours.warn} />}
    </Tap>
    {row.days.map((day, index) => (
      <DayCell
        key={day.date}
        day={day}
        name={row.name}
        flex={layout.flexes[index]}
        roomy={layout.roomy}
        onPress={() => onDay(day)}
      />
    ))}
    <Small bold tone="text" style={styles.hours}>
      {hoursAndMinutes(row.paid_minutes)}
    </Small>
    <Small style={styles.overtime}>{row.overtime_minutes > 0 && hoursAndMinutes(row.overtime_minutes)}</Small>
    {layout.showPay && (
      <Small bold tone="text" style={styles.pay}>
        {payOf(row)}
      </Small>
    )}
  </View>
);

/** On a phone the row is the target. */
export const NarrowRow = ({ row, name, layout: { stacked, nameWidth }, onWeek }) => {
  const busyDays = row.days.filter((day) => stateOf(day) !== 'empty');
  const hints = row.hints.map(describeHint);
  const label = (
    <Body bold numberOfLines={1} style={styles.shortName}>
      {name}
    </Body>
  );
  const total = (
    <Small bold tone="text" style={styles.hours}>
      {hoursAndMinutes(row.paid_minutes)}
    </Small>
  );
  return (
    <Tap aria-label={[...spoken(row), ...busyDays.map(describeDay)].join(', ')} onPress={onWeek}>
      {stacked && (
        <View style={styles.heading}>
          {label}
          {total}
        </View>
      )}
      <View style={styles.line}>
        {!stacked && <View style={{ width: nameWidth }}>{label}</View>}
        {row.days.map((day) => (
          <DayCell key={day.date} day={day} />
        ))}
        {!stacked && total}
      </View>
      {Boolean(howPaid(row) || hints.length) && (
        <Tiny tone={hints.length ? 'warn' : 'muted'} style={!stacked && { marginLeft: nameWidth + 2 }}>
          {dotted(howPaid(row), ...hints)}
        </Tiny>
      )}
    </Tap>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  heading: { flexDirection: 'row', justifyContent: 'space-between' },
  head: { paddingHorizontal: 6 },
  name: { minHeight: WIDE_ROW, flexDirection: 'row', alignItems: 'center', gap: 4 },
  shortName: { fontSize: 15 },
  hours: { width: 48, flexShrink: 0, textAlign: 'right' },
  overtime: { width: 64, textAlign: 'right' },
  pay: { width: 84, textAlign: 'right' },
});
