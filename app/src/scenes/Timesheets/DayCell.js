import { Check, TriangleAlert, X } from 'lucide-react-native';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { hoursAndMinutes } from '../../../../rules/time.js';
import { Across } from '../../components/Layout';
import { Tap } from '../../components/Tap';
import { Small, Tiny } from '../../components/Type';
import { timesOf } from '../../utils/entryWords';
import { dayName } from '../../utils/format';
import { colours, sizes } from '../../utils/theme';

const LOOKS = {
  empty: { fill: 'transparent', edge: colours.line },
  check: { fill: colours.warnFill, edge: colours.amber, tone: 'warn', Mark: TriangleAlert, words: 'to check' },
  rejected: { fill: colours.dangerFill, edge: colours.dangerFill, tone: 'danger', Mark: X, words: 'rejected' },
  approved: { fill: colours.goodFill, edge: colours.goodFill, tone: 'good', Mark: Check, words: 'approved' },
  waiting: { fill: colours.sheet, edge: colours.sheet, tone: 'text' },
};

const lookOf = ({ entries, needsLook }) => {
  if (!entries.length) return LOOKS.empty;
  if (needsLook) return LOOKS.check;
  if (entries.some((entry) => entry.status === 'rejected')) return LOOKS.rejected;
  return entries.every((entry) => entry.status === 'approved') ? LOOKS.approved : LOOKS.waiting;
};

const hoursOf = (day) => (!day.minutes && day.entries.some((entry) => entry.status === 'open') ? 'in' : hoursAndMinutes(day.minutes));

export const describeDay = (day) => [dayName(day.date), hoursOf(day), lookOf(day).words].filter(Boolean).join(' ');

/** With `onPress` it is a cell of the full table, and lists its times. */
export const DayCell = ({ day, name, onPress }) => {
  const { fill, edge, tone, Mark } = lookOf(day);
  const mark = Mark && <Mark size={onPress ? 14 : 11} strokeWidth={3} color={colours[tone]} />;
  if (!onPress) {
    return (
      <Cell as={View} $fill={fill} $edge={edge}>
        {day.entries.length > 0 && <Hours tone={tone}>{hoursOf(day)}</Hours>}
        {mark}
      </Cell>
    );
  }
  return (
    <Cell aria-label={`${name}, ${describeDay(day)}`} onPress={onPress} $fill={fill} $edge={edge}>
      <Across $gap={4}>
        <Small bold tone={tone}>
          {hoursOf(day)}
        </Small>
        {mark}
      </Across>
      {day.entries.map((entry) => (
        <Tiny key={entry.id} centred>
          {timesOf(entry)}
        </Tiny>
      ))}
    </Cell>
  );
};

const Cell = styled(Tap)`
  flex: 1;
  min-width: 0px;
  min-height: ${sizes.target}px;
  padding: 3px 0px;
  align-items: center;
  justify-content: center;
  border-radius: 9px;
  border: 1px solid ${({ $edge }) => $edge};
  background-color: ${({ $fill }) => $fill};
`;

const Hours = styled(Tiny)`
  font-size: 11.5px;
  letter-spacing: -0.4px;
`;
