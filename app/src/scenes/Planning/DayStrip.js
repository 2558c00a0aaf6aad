import { StyleSheet, View } from 'react-native';
import { daysFrom, today, weekStart } from '../../../../rules/basics/time.js';
import { Tap } from '../../components/Tap';
import { Small } from '../../components/Type';
import { dayName, dotted } from '../../utils/format';
import { colours, sizes } from '../../utils/theme';

/** The week's seven days, one of them chosen. A dot marks those in `marked`. */
export const DayStrip = ({ date, marked = [], onChange }) => (
  <View role="radiogroup" aria-label="Day" style={styles.strip}>
    {daysFrom(weekStart(date), 7).map((each) => {
      const chosen = each === date;
      return (
        <Tap
          key={each}
          role="radio"
          aria-checked={chosen}
          aria-label={dotted(dayName(each), marked.includes(each) && 'not all planned')}
          onPress={() => onChange(each)}
          style={[styles.day, chosen && styles.chosen]}
        >
          <Small
            bold
            centred
            maxFontSizeMultiplier={1.3}
            tone={(chosen && 'onBrand') || (each === today() ? 'danger' : 'text')}
          >
            {`${dayName(each, 'dd')[0]}\n${dayName(each, 'D')}`}
          </Small>
          {marked.includes(each) && <View style={styles.mark} />}
        </Tap>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 3 },
  day: { flex: 1, minHeight: sizes.target, justifyContent: 'center', borderRadius: 12, backgroundColor: colours.card },
  chosen: { backgroundColor: colours.brand },
  mark: {
    position: 'absolute',
    top: 4,
    right: 4,
    width: 7,
    height: 7,
    borderRadius: 4,
    backgroundColor: colours.amber,
  },
});
