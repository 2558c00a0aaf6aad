import { TriangleAlert } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { isException } from '../../../../rules/flags.js';
import { placeOf } from '../../../../rules/shifts.js';
import { instantsAt, toMs } from '../../../../rules/time.js';
import { Tap } from '../../components/Tap';
import { Body, Tiny } from '../../components/Type';
import { timesOf } from '../../utils/entryWords';
import { dotted } from '../../utils/format';
import { colours, sizes } from '../../utils/theme';
import { captionOf, spokenLabel } from './words';

const THINNEST = 5;
const ROOM_FOR_A_WORD = 46;

const barsOf = (entries, scale) => {
  const bars = entries.map((entry) => ({ entry, x: scale.xOf(toMs(entry.in_at)), end: scale.xOf(scale.endOf(entry)) }));
  return bars.map((bar) => ({
    ...bar,
    width: Math.max(THINNEST, bar.end - bar.x - 1),
    // Entries that overlap share the lane's height, so that neither hides the other.
    half:
      (bars.some((other) => other !== bar && other.x <= bar.x && other.end > bar.x + 1 && bars.indexOf(other) < bars.indexOf(bar)) && 'lower') ||
      (bars.some((other) => bars.indexOf(other) > bars.indexOf(bar) && other.x + 1 < bar.end) && 'upper'),
  }));
};

/** One person's day: a bar for each entry, or a dashed one for the time that they have not been seen. */
export const Lane = ({ person, name, scale, left, dueAt, date, colour, onPress }) => {
  const entries = person.entries.filter((entry) => entry.out_at || entry.status === 'open');
  const bars = barsOf(entries, scale);
  const wordsFor = (entry) =>
    dotted(
      placeOf(entry),
      toMs(entry.in_at) < scale.midnight && `since ${captionOf({ state: 'in', in_at: entry.in_at }, date)}`,
      entry.pending && 'pending',
      entry.status === 'rejected' && 'rejected',
    );
  const lastEnd = Math.max(0, ...bars.map((bar) => bar.x + bar.width));
  const last = bars[bars.length - 1];
  const due = scale.xOf(toMs(instantsAt(date, dueAt)[0] ?? scale.midnight));

  return (
    <Tap
      aria-label={[spokenLabel(person), ...entries.map((entry) => `${placeOf(entry)} ${timesOf(entry)}`)].join(', ')}
      onPress={onPress}
      style={styles.lane}
    >
      <Body bold numberOfLines={1} maxFontSizeMultiplier={1.2} style={[styles.name, { width: left }]}>
        {name}
      </Body>
      <View style={styles.track}>
        {bars.map(({ entry, x, width, half }) => {
          const warned = isException(entry);
          const fill = (warned && colours.rust) || (entry.activity || entry.status === 'rejected' ? colours.slate : colour);
          return (
            <View
              key={entry.id}
              style={[styles.bar, half && styles[half], width >= ROOM_FOR_A_WORD && styles.worded, { left: x, width, backgroundColor: fill }]}
            >
              {warned && width > 16 && <TriangleAlert size={13} strokeWidth={2.6} color={colours.onBrand} />}
              {width >= ROOM_FOR_A_WORD && (
                <Tiny tone="onBrand" numberOfLines={1} maxFontSizeMultiplier={1}>
                  {wordsFor(entry)}
                </Tiny>
              )}
            </View>
          );
        })}
        {last?.width < ROOM_FOR_A_WORD && (
          <Tiny numberOfLines={1} tone={isException(last.entry) ? 'warn' : 'muted'} style={{ marginLeft: lastEnd + 6 }}>
            {wordsFor(last.entry)}
          </Tiny>
        )}
        {!bars.length && person.late && (
          <View style={[styles.bar, styles.unseen, { left: due, width: Math.max(THINNEST, scale.xOf(scale.now ?? scale.end) - due) }]} />
        )}
        {!bars.length && (
          <Tiny
            tone={person.late ? 'warn' : 'muted'}
            numberOfLines={1}
            style={{ marginLeft: (person.late && scale.now && scale.xOf(scale.now) - due < 64 ? scale.xOf(scale.now) : due) + 8 }}
          >
            {person.state === 'elsewhere' ? 'with another gang' : captionOf(person, date)}
          </Tiny>
        )}
      </View>
    </Tap>
  );
};

const styles = StyleSheet.create({
  lane: { height: sizes.target, flexDirection: 'row', alignItems: 'center' },
  name: { paddingLeft: sizes.gutter, paddingRight: 4, flexShrink: 0, fontSize: 15 },
  track: { flex: 1, height: 34, justifyContent: 'center' },
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: 7,
    overflow: 'hidden',
  },
  worded: { justifyContent: 'flex-start', paddingHorizontal: 7 },
  upper: { bottom: 17 },
  lower: { top: 18 },
  unseen: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colours.outline },
});
