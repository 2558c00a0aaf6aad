import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, G, Path, Rect, Svg } from '../../components/drawing/shapes';
import { colours } from '../../utils/theme';

// A lift is a row of figures, the boards that they stand on, and their names below.
export const FIGURE_HEIGHT = 50;
export const BOARD = 6;
export const LIFT = 92;
export const SIDE = 12;
export const TOP = { scaffold: 14, shed: 30, lorry: 58, ground: 0 };
const FOOT = { scaffold: 9, shed: 2, lorry: 2, ground: 2 };

export const sceneryHeight = (kind, lifts) => TOP[kind] + lifts * LIFT + FOOT[kind];

const range = (count) => Array.from({ length: count }, (_, index) => index);
const decksOf = (kind, lifts) => range(lifts).map((level) => TOP[kind] + level * LIFT + FIGURE_HEIGHT);

const brickwork = (left, right, deck) =>
  range(5)
    .map((course) => {
      const y = deck - 10 * (course + 1);
      const joints = range(Math.floor((right - left - 12) / 24)).map(
        (brick) => `M${left + 12 * (1 + (course % 2)) + brick * 24} ${y}v10`,
      );
      return `M${left} ${y}H${right}${joints.join('')}`;
    })
    .join('');

/** `decks` are the heights of the boards. Also used, with one low deck, for the strip on Home. */
export const Scaffold = ({ width, height, decks }) => {
  const [left, right, ground] = [8, width - 8, height - 3];
  const along = (draw) => decks.map(draw).join('');
  const couplers = along((deck) =>
    [left, right].flatMap((x) => [-32, -17, BOARD + 1].map((dy) => `M${x} ${deck + dy}v.1`)).join(''),
  );
  return (
    <G>
      <Rect x={left + 5} y={8} width={right - left - 10} height={ground - 8} rx={2} fill={colours.wall} />
      <Path d={along((deck) => brickwork(left + 5, right - 5, deck))} stroke={colours.card} strokeOpacity={0.7} />
      <Path
        d={along((deck, level) =>
          level % 2 ? `M${left} ${deck - 46}L${right} ${deck}` : `M${left} ${deck}L${right} ${deck - 46}`,
        )}
        stroke={colours.steel}
        strokeOpacity={0.55}
        strokeWidth={2}
      />
      <Path
        d={along(
          (deck) => `M2 ${deck - 32}H${width - 2}M2 ${deck - 17}H${width - 2}M2 ${deck + BOARD + 1}H${width - 2}`,
        )}
        stroke={colours.steel}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Path d={along((deck) => `M4 ${deck + BOARD / 2}H${width - 4}`)} stroke={colours.timber} strokeWidth={BOARD} />
      <Path
        d={`M${left} 3V${ground}M${right} 3V${ground}`}
        stroke={colours.steel}
        strokeWidth={3.6}
        strokeLinecap="round"
      />
      <Path d={couplers} stroke={colours.slate} strokeWidth={6} strokeLinecap="round" />
      <Path d={`M${left - 5} ${ground - 2}h10M${right - 5} ${ground - 2}h10`} stroke={colours.text} strokeWidth={2.6} />
      <Path d={`M0 ${height - 1.5}H${width}`} stroke={colours.timber} strokeWidth={3} />
    </G>
  );
};

const Floors = ({ width, decks }) => (
  <Path
    d={decks.map((deck) => `M10 ${deck + 2}H${width - 10}`).join('')}
    stroke={colours.line}
    strokeWidth={4}
    strokeLinecap="round"
  />
);

const Shed = ({ width, decks }) => {
  const floor = decks[decks.length - 1];
  const sheeting = range(Math.floor((width - 34) / 9)).map((rib) => `M${19 + rib * 9} 30V${floor}`);
  return (
    <G>
      <Path d={`M12 ${floor}V27L${width / 2} 5L${width - 12} 27V${floor}z`} fill={colours.line} />
      <Path d={sheeting.join('')} stroke={colours.card} strokeOpacity={0.6} />
      <Path
        d={`M6 29L${width / 2} 4L${width - 6} 29`}
        fill="none"
        stroke={colours.slate}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d={range(3)
          .map((tube) => `M17 ${floor - 4 - tube * 5}h${30 - tube * 4}`)
          .join('')}
        stroke={colours.steel}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path
        d={range(3)
          .map((board) => `M${width - 45} ${floor - 3 - board * 5}h28`)
          .join('')}
        stroke={colours.timber}
        strokeWidth={3.6}
      />
      <Path
        d={decks.map((deck) => `M8 ${deck + 2}H${width - 8}`).join('')}
        stroke={colours.steel}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </G>
  );
};

const Lorry = ({ width, decks }) => (
  <G>
    <G transform={`translate(${width / 2 - 62} 2)`}>
      <Path d="M4 27l92-19M4 22l88-18" stroke={colours.steel} strokeWidth={2.6} strokeLinecap="round" />
      <Path d="M8 29h68M14 25h60" stroke={colours.timber} strokeWidth={3.4} />
      <Path d="M2 31h80v-21h3v31h-83z" fill={colours.slate} />
      <Path d="M87 14h20q4 0 6 4l7 11v12h-33z" fill={colours.brand} />
      <Path d="M96 18h11l6 10h-17z" fill={colours.goodFill} />
      {[22, 104].map((x) => (
        <Circle key={x} cx={x} cy={43} r={5.5} fill={colours.line} stroke={colours.text} strokeWidth={5} />
      ))}
    </G>
    <Path d={`M10 54H${width - 10}`} stroke={colours.steel} strokeWidth={2} strokeDasharray="10 6" />
    <Floors width={width} decks={decks} />
  </G>
);

const KINDS = { scaffold: Scaffold, shed: Shed, lorry: Lorry, ground: Floors };

/** What stands behind a card's figures. */
export const Scenery = memo(({ kind, width, lifts }) => {
  const Drawing = KINDS[kind];
  const height = sceneryHeight(kind, lifts);
  return (
    <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
      <Drawing width={width} height={height} decks={decksOf(kind, lifts)} />
    </Svg>
  );
});
