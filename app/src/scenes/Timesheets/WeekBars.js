import { StyleSheet, View } from 'react-native';
import { sortBy, sum } from '../../../../rules/basics/collections.js';
import { daysFrom, hoursAndMinutes } from '../../../../rules/basics/time.js';
import { isWork } from '../../../../rules/pay/kinds.js';
import { addUp } from '../../../../rules/pay/lines.js';
import { BASIC } from '../../../../rules/pay/payRules.js';
import { absenceName } from '../../../../rules/rota/absences.js';
import { Tiny } from '../../components/Type';
import { dayName } from '../../utils/format';
import { multiplierName } from '../../utils/payWords';
import { describeAbsence } from '../../utils/planWords';
import { colours, gangColour } from '../../utils/theme';

const TALLEST = 128;
const SHORTEST = 18;
const USUAL_DAY = 10 * 60;

const OVERTIME_FILLS = [gangColour({ colour: 0 }), gangColour({ colour: 1 })];

const blocksOn = (date, lines, absences) => {
  const worked = sortBy(
    addUp(
      lines.filter((line) => isWork(line) && line.date === date && line.minutes),
      ['pct'],
    ),
    (line) => -line.pct,
  );
  const blocks = worked.map(({ pct, minutes }) => ({
    minutes,
    words: pct === BASIC ? hoursAndMinutes(minutes) : `×${Number((pct / 100).toFixed(2))}`,
    spoken: `${hoursAndMinutes(minutes)}${pct === BASIC ? '' : ` at ${multiplierName(pct)}`}`,
    fill: pct === BASIC ? colours.brand : OVERTIME_FILLS[Number(pct >= 200)],
    tone: 'onBrand',
  }));
  const off = absences
    .filter((absence) => absence.date === date)
    .map((absence) => ({
      minutes: absence.half || worked.length ? 180 : 480,
      words: absence.kind === 'weather' ? 'rain' : absenceName(absence).toLowerCase(),
      spoken: describeAbsence(absence),
      fill: colours.line,
      tone: 'text',
    }));
  return [...off, ...blocks];
};

/** The week's paid hours drawn by day, with overtime on top. */
export const WeekBars = ({ week, lines, absences }) => {
  const days = daysFrom(week, 7).map((date) => ({ date, blocks: blocksOn(date, lines, absences) }));
  const longest = Math.max(USUAL_DAY, ...days.map(({ blocks }) => sum(blocks, (block) => block.minutes)));
  const spoken = days
    .filter(({ blocks }) => blocks.length)
    .map(
      ({ date, blocks }) =>
        `${dayName(date, 'dddd')} ${[...blocks]
          .reverse()
          .map((block) => block.spoken)
          .join(' and ')}`,
    );
  return (
    <View accessible role="img" aria-label={spoken.join('. ') || 'No hours this week'} style={styles.chart}>
      {days.map(({ date, blocks }) => (
        <View key={date} style={styles.day}>
          {blocks.map((block) => (
            <View
              key={block.spoken}
              style={[
                styles.block,
                { backgroundColor: block.fill, height: Math.max(SHORTEST, (block.minutes / longest) * TALLEST) },
              ]}
            >
              <Tiny tone={block.tone} numberOfLines={1} maxFontSizeMultiplier={1} style={styles.words}>
                {block.words}
              </Tiny>
            </View>
          ))}
          <Tiny centred tone="text">
            {dayName(date, 'dd')[0]}
          </Tiny>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 5 },
  day: { flex: 1, minWidth: 0, gap: 2 },
  block: { alignItems: 'center', justifyContent: 'center', borderRadius: 5 },
  words: { fontSize: 11, letterSpacing: -0.4 },
});
