import { Check, Hourglass, TriangleAlert, X } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { unique } from '../../../../rules/basics/collections.js';
import { isWork } from '../../../../rules/pay/kinds.js';
import { BASIC } from '../../../../rules/pay/payRules.js';
import { Tap } from '../../components/Tap';
import { Small, Tiny } from '../../components/Type';
import { colours, fonts, sizes } from '../../utils/theme';
import { WIDE_ROW } from './boardLayout';
import { basisOf, describeDay, hoursOf, offWords, stateOf } from './dayWords';

const LOOKS = {
  empty: {},
  off: { tone: 'off' },
  check: { tone: 'warn', Mark: TriangleAlert },
  rejected: { tone: 'danger', Mark: X },
  approved: { tone: 'good', Mark: Check },
  waiting: { tone: 'text', Mark: Hourglass },
};

const SHORT = {
  'No hours': 'none',
  'No finish': 'no out',
  holiday: 'hol',
  weather: 'rain',
  training: 'train',
  sick: 'sick',
};

const MINUTES_DRAWN = 12 * 60;

/** A bar for each part of the day's pay: green at each site in turn, blue for overtime and gold for price work. */
const Drawing = ({ lines }) => {
  const worked = lines.filter((line) => isWork(line) && line.minutes);
  const sources = unique(worked.map((line) => line.source_id));
  const lookOf = (line) => {
    if (line.kind === 'price') return styles.price;
    return line.pct === BASIC
      ? [styles.basic, sources.indexOf(line.source_id) % 2 && styles.nextSite]
      : styles.overtime;
  };
  return (
    <View style={styles.drawing}>
      {worked.map((line) => (
        <View
          key={`${line.source_id} ${line.pct}`}
          style={[styles.bar, lookOf(line), { width: `${(100 * line.minutes) / MINUTES_DRAWN}%` }]}
        />
      ))}
    </View>
  );
};

/** With `onPress` it is a cell of the wide board. On a phone the whole row is the target. */
export const DayCell = ({ day, name, flex, roomy, onPress }) => {
  const state = stateOf(day);
  const { tone, Mark } = LOOKS[state];
  const hours = hoursOf(day);
  const mark = Mark && (
    <Mark
      size={onPress ? 13 : 10}
      strokeWidth={state === 'waiting' ? 2 : 3}
      color={colours[state === 'waiting' ? 'muted' : tone]}
    />
  );
  if (!onPress)
    return (
      <View style={[styles.small, styles[state]]}>
        {Boolean(hours) && (
          <Tiny tone={tone} numberOfLines={1} style={styles.hours}>
            {SHORT[hours] ?? hours}
          </Tiny>
        )}
        {state === 'off' && (
          <Tiny tone={tone} numberOfLines={1} style={styles.hours}>
            {SHORT[day.absences[0]?.kind] ?? 'off'}
          </Tiny>
        )}
        {mark}
      </View>
    );
  const words = offWords(day) || (roomy && basisOf(day));
  return (
    <Tap aria-label={`${name}, ${describeDay(day)}`} onPress={onPress} style={[styles.cell, flex, styles[state]]}>
      {mark}
      {Boolean(hours) && (
        <Small bold tone={tone} numberOfLines={1} style={styles.figure}>
          {hours}
        </Small>
      )}
      {day.entries.length > 0 && day.minutes > 0 && <Drawing lines={day.lines} />}
      {Boolean(words) && (
        <Tiny tone={state === 'off' ? tone : 'muted'} numberOfLines={1} style={fonts.medium}>
          {words}
        </Tiny>
      )}
    </Tap>
  );
};

// A gang has dozens of cells, so these skip styled-components' work for each.
const styles = StyleSheet.create({
  cell: {
    minWidth: 0,
    minHeight: WIDE_ROW,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 6,
    borderRadius: 8,
    overflow: 'hidden',
  },
  small: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
  },
  empty: {},
  off: { backgroundColor: colours.offFill },
  check: { backgroundColor: colours.warnFill },
  rejected: { backgroundColor: colours.dangerFill },
  approved: { backgroundColor: colours.goodFill },
  waiting: { backgroundColor: colours.card },
  hours: { fontSize: 11.5, letterSpacing: -0.4 },
  figure: { flexShrink: 0 },
  drawing: { flex: 1, minWidth: 16, flexDirection: 'row', gap: 1 },
  bar: { height: 9, minWidth: 4, flexShrink: 1, borderRadius: 3 },
  basic: { backgroundColor: colours.good },
  nextSite: { opacity: 0.55 },
  overtime: { backgroundColor: colours.umbrella },
  price: { backgroundColor: colours.timber },
});
