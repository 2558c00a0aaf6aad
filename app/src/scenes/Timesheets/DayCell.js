import { Check, TriangleAlert, X } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { hoursAndMinutes } from '../../../../rules/basics/time.js';
import { placeOf } from '../../../../rules/hours/shifts.js';
import { Tap } from '../../components/Tap';
import { Small, Tiny } from '../../components/Type';
import { timesOf } from '../../utils/entryWords';
import { dayName, dotted } from '../../utils/format';
import { describeAbsences } from '../../utils/planWords';
import { colours, fonts, sizes } from '../../utils/theme';

const LOOKS = {
  empty: {},
  off: { tone: 'muted' },
  check: { tone: 'warn', Mark: TriangleAlert, words: 'to check' },
  rejected: { tone: 'danger', Mark: X, words: 'rejected' },
  approved: { tone: 'good', Mark: Check, words: 'approved' },
  waiting: { tone: 'text' },
};

const SHORT_ABSENCES = { holiday: 'hol', sick: 'sick', weather: 'rain', training: 'train' };

const lookOf = ({ entries, absences, needsLook }) => {
  if (!entries.length) return absences.length ? 'off' : 'empty';
  if (needsLook) return 'check';
  if (entries.some((entry) => entry.status === 'rejected')) return 'rejected';
  return entries.every((entry) => entry.status === 'approved') ? 'approved' : 'waiting';
};

const hoursOf = (day) => {
  if (!day.entries.length) return null;
  return !day.minutes && day.entries.some((entry) => entry.status === 'open') ? 'in' : hoursAndMinutes(day.minutes);
};

export const describeDay = (day) =>
  [
    dayName(day.date),
    hoursOf(day) ?? (!day.absences.length && 'no hours'),
    LOOKS[lookOf(day)].words,
    describeAbsences(day.absences),
  ]
    .filter(Boolean)
    .join(' ');

const breakOf = (entry) =>
  dotted(
    entry.break_minutes > 0 && `${entry.break_minutes} break`,
    entry.standard_break_minutes > 0 && `${entry.standard_break_minutes} standard`,
  );

/** With `onPress` it is a cell of the full table, and lists its sites, times and breaks. */
export const DayCell = ({ day, name, onPress }) => {
  const look = lookOf(day);
  const { tone, Mark } = LOOKS[look];
  const mark = Mark && <Mark size={onPress ? 14 : 11} strokeWidth={3} color={colours[tone]} />;
  const cell = [styles.cell, styles[look]];
  if (!onPress) {
    return (
      <View style={cell}>
        {look !== 'empty' && (
          <Tiny tone={tone} style={styles.hours}>
            {hoursOf(day) ?? SHORT_ABSENCES[day.absences[0].kind] ?? 'off'}
          </Tiny>
        )}
        {mark}
      </View>
    );
  }
  const lines = day.entries.flatMap((entry) => [placeOf(entry), timesOf(entry), breakOf(entry)]);
  return (
    <Tap aria-label={`${name}, ${describeDay(day)}`} onPress={onPress} style={cell}>
      {day.entries.length > 0 && (
        <View style={styles.total}>
          <Small bold tone={tone}>
            {hoursOf(day)}
          </Small>
          {mark}
        </View>
      )}
      {look !== 'empty' && (
        <Tiny centred style={styles.lines}>
          {[...lines, describeAbsences(day.absences)].filter(Boolean).join('\n')}
        </Tiny>
      )}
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
  off: { backgroundColor: colours.line },
  check: { backgroundColor: colours.warnFill, borderColor: colours.amber },
  rejected: { backgroundColor: colours.dangerFill },
  approved: { backgroundColor: colours.goodFill },
  waiting: { backgroundColor: colours.sheet },
  total: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  hours: { fontSize: 11.5, letterSpacing: -0.4 },
  lines: { ...fonts.medium, paddingHorizontal: 2 },
});
