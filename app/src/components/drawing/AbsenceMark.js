import { colours } from '../../utils/theme';
import { Circle, G, Path } from './shapes';

// Beside a figure's head, on its grid: a sun, a cross, an umbrella and a mortarboard.
const MARKS = {
  holiday: (
    <G>
      <Circle cx={35.5} cy={8.5} r={4} fill={colours.amber} />
      <Path
        d="M35.5 1v1.5M35.5 14.5V16M28 8.5h1.5M41.5 8.5H43M30.2 3.2l1 1M39.8 12.8l1 1M30.2 13.8l1-1M39.8 4.2l1-1"
        stroke={colours.amber}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </G>
  ),
  sick: <Path d="M35.5 2v13M29 8.5h13" stroke={colours.danger} strokeWidth={4.6} />,
  weather: (
    <G>
      <Path d="M33 9v25" stroke={colours.muted} strokeWidth={1.5} />
      <Path d="M14 7q17-13 29.5 6q-5-4-8-1q-3-5-9-3q-5-5-12.5-2z" fill={colours.umbrella} />
    </G>
  ),
  training: <Path d="M11 8l11-5 11 5-11 4.5zM32 8h1.2v8H32z" fill={colours.text} />,
};

export const AbsenceMark = ({ kind }) => MARKS[kind] ?? null;
