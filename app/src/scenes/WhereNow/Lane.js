import { TriangleAlert } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { toMs } from '../../../../rules/basics/time.js';
import { isException } from '../../../../rules/hours/flags.js';
import { overlap, placeOf } from '../../../../rules/hours/shifts.js';
import { Tap } from '../../components/Tap';
import { Body, Tiny } from '../../components/Type';
import { timesOf } from '../../utils/entryWords';
import { dotted } from '../../utils/format';
import { colours, sizes } from '../../utils/theme';
import { captionOf, spokenLabel, startedAt } from './words';

const THINNEST = 5;
const ROOM_FOR_A_MARK = 16;
const ROOM_FOR_WORDS = 70;

// Entries that overlap share the lane's height, so that neither hides the other.
const halfOf = (entry, index, entries) => {
  const clash = entries.findIndex((other) => other !== entry && overlap(entry, other));
  return clash >= 0 && (clash < index ? styles.lower : styles.upper);
};

const fillOf = (entry, gangColour) => {
  if (isException(entry)) return colours.rust;
  return entry.activity || entry.status === 'rejected' ? colours.slate : gangColour;
};

/** One person's day: a bar for each entry, or a dashed one for the time that they have not been seen. */
export const Lane = ({ person, name, scale, left, dueAt, date, colour, onPress }) => {
  const entries = person.entries.filter((entry) => entry.out_at || entry.status === 'open');
  const span = (from, to) => ({
    left: scale.xOf(from),
    width: Math.max(THINNEST, scale.xOf(to) - scale.xOf(from) - 1),
  });
  const bars = entries.map((entry, index) => ({
    entry,
    half: halfOf(entry, index, entries),
    box: span(toMs(entry.in_at), scale.endOf(entry)),
  }));
  const wordsFor = (entry) =>
    dotted(
      placeOf(entry),
      toMs(entry.in_at) < scale.midnight && `since ${startedAt(entry.in_at, date)}`,
      entry.pending && 'pending',
      entry.status === 'rejected' && 'rejected',
    );

  const last = bars[bars.length - 1];
  const isAbsent = !last || ['not_seen', 'off'].includes(person.state);
  const endOf = ({ box }) => box.left + box.width;
  // A bar with no room for its words has them after it, if it is the last and there is room, or else below.
  const wordsAfter =
    !isAbsent && last.box.width < ROOM_FOR_WORDS && scale.xOf(scale.end) - endOf(last) > ROOM_FOR_WORDS;
  const tooShort = bars.filter((bar) => bar.box.width < ROOM_FOR_WORDS && !(wordsAfter && bar === last));
  const unseen = span(dueAt, scale.now ?? scale.end);
  // Clear of the line at now.
  const wordsFrom = (end) => {
    const toNow = scale.now ? scale.xOf(scale.now) - end : 0;
    return { marginLeft: end + (toNow > 0 && toNow < ROOM_FOR_WORDS ? toNow : 0) + 8 };
  };
  const spoken = [spokenLabel(person), ...entries.map((entry) => `${placeOf(entry)} ${timesOf(entry)}`)].join(', ');

  return (
    <Tap aria-label={spoken} onPress={onPress} style={[styles.lane, tooShort.length > 0 && styles.tall]}>
      <Body
        bold
        numberOfLines={name.includes(' ') ? 2 : 1}
        maxFontSizeMultiplier={1.2}
        style={[styles.name, { width: left }]}
      >
        {name}
      </Body>
      <View style={styles.track}>
        {bars.map(({ entry, half, box }) => (
          <View
            key={entry.id}
            style={[
              styles.bar,
              half,
              box.width >= ROOM_FOR_WORDS && styles.worded,
              box,
              { backgroundColor: fillOf(entry, colour) },
            ]}
          >
            {isException(entry) && box.width > ROOM_FOR_A_MARK && (
              <TriangleAlert size={13} strokeWidth={2.6} color={colours.onBrand} style={styles.mark} />
            )}
            {box.width >= ROOM_FOR_WORDS && (
              <Tiny tone="onBrand" numberOfLines={1} maxFontSizeMultiplier={1}>
                {wordsFor(entry)}
              </Tiny>
            )}
          </View>
        ))}
        {wordsAfter && (
          <Tiny numberOfLines={1} style={wordsFrom(endOf(last))}>
            {wordsFor(last.entry)}
          </Tiny>
        )}
        {person.late && <View style={[styles.bar, styles.unseen, unseen]} />}
        {isAbsent && (
          <Tiny
            tone={person.late ? 'warn' : 'muted'}
            numberOfLines={1}
            style={wordsFrom(Math.min(unseen.left, scale.xOf(scale.end) - ROOM_FOR_WORDS))}
          >
            {person.state === 'elsewhere' ? 'with another gang' : captionOf(person, date)}
          </Tiny>
        )}
      </View>
      {tooShort.length > 0 && (
        <Tiny
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={[styles.below, { left: left + Math.min(tooShort[0].box.left, scale.xOf(scale.end) / 2) }]}
        >
          {tooShort.map(({ entry }) => wordsFor(entry)).join(', ')}
        </Tiny>
      )}
    </Tap>
  );
};

const styles = StyleSheet.create({
  lane: { height: sizes.target, flexDirection: 'row', alignItems: 'center' },
  tall: { height: sizes.target + 12, paddingBottom: 12 },
  below: { position: 'absolute', bottom: 3, right: 4 },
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
  mark: { flexShrink: 0 },
  upper: { bottom: 17 },
  lower: { top: 18 },
  unseen: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colours.outline },
});
