import { Check, TriangleAlert, X } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { hoursAndMinutes } from '../../../../rules/basics/time.js';
import { Across } from '../../components/Layout';
import { Tap } from '../../components/Tap';
import { Small, Tiny } from '../../components/Type';
import { timesOf } from '../../utils/entryWords';
import { dayName } from '../../utils/format';
import { colours, sizes } from '../../utils/theme';

const LOOKS = {
  empty: {},
  check: { tone: 'warn', Mark: TriangleAlert, words: 'to check' },
  rejected: { tone: 'danger', Mark: X, words: 'rejected' },
  approved: { tone: 'good', Mark: Check, words: 'approved' },
  waiting: { tone: 'text' },
};

const lookOf = ({ entries, needsLook }) => {
  if (!entries.length) return 'empty';
  if (needsLook) return 'check';
  if (entries.some((entry) => entry.status === 'rejected')) return 'rejected';
  return entries.every((entry) => entry.status === 'approved') ? 'approved' : 'waiting';
};

const hoursOf = (day) =>
  !day.minutes && day.entries.some((entry) => entry.status === 'open') ? 'in' : hoursAndMinutes(day.minutes);

export const describeDay = (day) =>
  [dayName(day.date), hoursOf(day), LOOKS[lookOf(day)].words].filter(Boolean).join(' ');

/** With `onPress` it is a cell of the full table, and lists its times. */
export const DayCell = ({ day, name, onPress }) => {
  const look = lookOf(day);
  const { tone, Mark } = LOOKS[look];
  const mark = Mark && <Mark size={onPress ? 14 : 11} strokeWidth={3} color={colours[tone]} />;
  const cell = [styles.cell, styles[look]];
  if (!onPress) {
    return (
      <View style={cell}>
        {day.entries.length > 0 && (
          <Tiny tone={tone} style={styles.hours}>
            {hoursOf(day)}
          </Tiny>
        )}
        {mark}
      </View>
    );
  }
  return (
    <Tap aria-label={`${name}, ${describeDay(day)}`} onPress={onPress} style={cell}>
      <Across $gap={4}>
        <Small bold tone={tone}>
          {hoursOf(day)}
        </Small>
        {mark}
      </Across>
      {day.entries.map((entry) => (
        <Tiny key={entry.id} centred>
          {timesOf(entry)}
        </Tiny>
      ))}
    </Tap>
  );
};

// A gang has dozens of cells, so these skip styled-components' work for each.
const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingVertical: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  empty: { borderColor: colours.line },
  check: { backgroundColor: colours.warnFill, borderColor: colours.amber },
  rejected: { backgroundColor: colours.dangerFill },
  approved: { backgroundColor: colours.goodFill },
  waiting: { backgroundColor: colours.sheet },
  hours: { fontSize: 11.5, letterSpacing: -0.4 },
});
