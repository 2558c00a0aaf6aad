import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { colours } from '../../utils/theme';
import { Path, Svg } from './shapes';

const SPACING = 14;

/** Slanting rain over whatever it is put in. */
export const Rain = memo(({ width, height }) => {
  const streaks = Array.from(
    { length: Math.ceil((width + height / 3) / SPACING) },
    (_, index) => `M${index * SPACING} ${-(index % 3) * 7}l${-height / 3} ${height + 14}`,
  );
  return (
    <Svg aria-hidden width={width} height={height} style={styles.over}>
      <Path d={streaks.join('')} stroke={colours.rain} strokeWidth={1.5} strokeDasharray="11 9" strokeLinecap="round" />
    </Svg>
  );
});

const styles = StyleSheet.create({ over: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' } });
