import { memo } from 'react';
import { colours } from '../../utils/theme';
import { AbsenceMark } from './AbsenceMark';
import { Circle, G, Path, Svg } from './shapes';

// Drawn on a grid 44 wide and 52 high, with the boots on the bottom edge.
const OUTLINE =
  'M14 14a8 8 0 0 1 16 0h-2.5a5.5 6 0 0 1-3 7q9 0 9.5 6l.5 10h-4l-1-8v22h-6l-1.5-13-1.5 13h-6v-22l-1 8h-4l.5-10q.5-6 9.5-6a5.5 6 0 0 1-3-7z';
const ARMS = 'M13.5 25l-2 11M30.5 25l2 11';
const LEGS = 'M15 36h14v12h-6l-1-8-1 8h-6z';
const BOOTS = 'M13.5 52q0-4.5 3-4.5h4.5v4.5zM30.5 52q0-4.5-3-4.5h-4.5v4.5z';
const BODY = 'M14 37v-11q0-4.5 5-4.5h6q5 0 5 4.5v11z';
const VEST = 'M14 32.5h16M18.5 22v10M25.5 22v10';
const HAT = 'M15 12.5a7 8 0 0 1 14 0h1.5a1 1 0 0 1 0 2.2h-17a1 1 0 0 1 0-2.2z';
const HAIR = 'M16.5 15a5.5 6 0 1 1 11 0q-5-4.5-11 0z';
const SKIN = '#d6a57c';
const BLACK = '#16181b';

const Drawn = memo(({ state, leads, warned, pending, absence, colour, height }) => {
  const working = state === 'in' || state === 'elsewhere';
  const top = working ? colour : colours.steel;
  return (
    <Svg aria-hidden width={(height * 44) / 52} height={height} viewBox="0 0 44 52">
      {state === 'not_seen' ? (
        <Path
          d={OUTLINE}
          fill={colours.sheet}
          fillOpacity={0.85}
          stroke={colours.muted}
          strokeWidth={1.4}
          strokeDasharray="3 2.2"
          strokeLinejoin="round"
        />
      ) : (
        <G>
          <Path d={LEGS} fill={colours.workwear} />
          <Path d={BOOTS} fill={BLACK} />
          <Path d={ARMS} stroke={top} strokeWidth={4.6} strokeLinecap="round" />
          <Path d={BODY} fill={top} />
          {working && <Path d={VEST} stroke={colours.hiVis} strokeWidth={2.2} />}
          <Circle cx={22} cy={15.5} r={5.4} fill={SKIN} />
          {working ? (
            <Path
              d={HAT}
              fill={leads ? BLACK : colours.hiVis}
              stroke={leads ? colours.steel : colours.timber}
              strokeWidth={0.6}
            />
          ) : (
            <Path d={HAIR} fill={colours.workwear} />
          )}
          {working && leads && (
            <Path d="M22 3.5v7M18 10.8h8" stroke={colours.onBrand} strokeWidth={2} strokeLinecap="round" />
          )}
        </G>
      )}
      {state === 'off' && <AbsenceMark kind={absence} />}
      {warned && (
        <Path
          d="M36 2l7 13h-14z"
          fill={colours.amber}
          stroke={colours.amber}
          strokeWidth={1.6}
          strokeLinejoin="round"
        />
      )}
      {warned && <Path d="M36 6.5v4M36 13v.1" stroke={BLACK} strokeWidth={1.7} strokeLinecap="round" />}
      {pending && <Circle cx={7.5} cy={8} r={6.5} fill={colours.warnFill} stroke={colours.warn} strokeWidth={1.4} />}
      {pending && <Path d="M7.5 4.5v3.8h3" fill="none" stroke={colours.warn} strokeWidth={1.4} strokeLinecap="round" />}
    </Svg>
  );
});

/** Solid in a hard hat when in, a dashed outline when not seen, and bare-headed otherwise. A supervisor's hat is black and crested. */
export const Figure = ({ person, ...props }) => (
  <Drawn
    state={person.state}
    leads={person.leads}
    warned={person.late || person.warnings.length > 0}
    pending={person.pending}
    absence={person.absences?.[0]?.kind}
    {...props}
  />
);
