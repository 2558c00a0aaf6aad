import { memo } from 'react';
import { Path, Svg } from './shapes';

// A bay of scaffold on a grid 36 wide and 30 high. The dashed lift is the one that goes up, changes or comes down.
const BAY = 'M6 10v18M20 10v18M3 13h20M3 24h20M6 24l14-11';
const TOP_LIFT = 'M6 10V3h14v7';
const ARROWS = {
  erect: 'M30 26V6M25.5 10.5L30 6l4.5 4.5',
  strike: 'M30 5v20M25.5 20.5L30 25l4.5-4.5',
  inspect: 'M25.5 17l3.5 4 6-10',
  adapt: 'M26 11h9M31.5 7.5L35 11l-3.5 3.5M35 21h-9M29.5 17.5L26 21l3.5 3.5',
};

export const TaskIcon = memo(({ task, colour }) => (
  <Svg
    aria-hidden
    width={36}
    height={30}
    viewBox="0 0 36 30"
    fill="none"
    stroke={colour}
    strokeWidth={1.7}
    strokeLinecap="round"
    strokeLinejoin="round"
  >
    <Path d={BAY + (ARROWS[task] ?? TOP_LIFT)} />
    {task in ARROWS && <Path d={TOP_LIFT} strokeDasharray={task === 'inspect' ? undefined : '2 3'} />}
  </Svg>
));
