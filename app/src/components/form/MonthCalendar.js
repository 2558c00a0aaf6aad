import { ChevronLeft, ChevronRight } from 'lucide-react-native';
import Calendar from 'react-native-calendars/src/calendar';
import styled from 'styled-components/native';
import { daysBetween, daysFrom, today, weekStart } from '../../../../rules/basics/time.js';
import { dayName } from '../../utils/format';
import { colours, sizes } from '../../utils/theme';
import { IconButton } from '../IconButton';
import { Across, Grow } from '../Layout';
import { Tap } from '../Tap';
import { Body, Small, Strong } from '../Type';

const THEME = { calendarBackground: colours.card, weekVerticalMargin: 0 };
const MONDAY = 1;
const LONGEST_MARKED = 800;

const Header = ({ month, addMonth }) => (
  <>
    <Across>
      <IconButton Icon={ChevronLeft} label="Previous month" onPress={() => addMonth(-1)} />
      <Grow>
        <Strong centred>{month.toString('MMMM yyyy')}</Strong>
      </Grow>
      <IconButton Icon={ChevronRight} label="Next month" onPress={() => addMonth(1)} />
    </Across>
    <Across $gap={0} aria-hidden>
      {daysFrom(weekStart(today()), 7).map((date) => (
        <Grow key={date}>
          <Small centred>{dayName(date, 'dd')}</Small>
        </Grow>
      ))}
    </Across>
  </>
);

const Day = ({ date, marking, onPress }) => (
  <Cell
    aria-label={`${dayName(date.dateString, 'dddd D MMMM YYYY')}${marking ? ', chosen' : ''}`}
    onPress={() => onPress(date)}
    $fill={marking ? (marking.selected ? colours.brand : colours.goodFill) : 'transparent'}
    $today={date.dateString === today()}
  >
    <Body bold={Boolean(marking)} tone={marking?.selected ? 'onBrand' : 'text'} maxFontSizeMultiplier={1.5}>
      {date.day}
    </Body>
  </Cell>
);

const marksFor = (from, to) => {
  const between = from && to ? daysFrom(from, Math.min(daysBetween(from, to), LONGEST_MARKED)) : [];
  const ends = [from, to].filter(Boolean);
  return Object.fromEntries([...between, ...ends].map((date) => [date, { selected: ends.includes(date) }]));
};

/** A month to tap a day in, opening at `month`. It marks `from`, and the days up to `to`. */
export default function MonthCalendar({ month, from, to, onPick }) {
  return (
    <Frame role="group" aria-label="Calendar">
      <Calendar
        initialDate={month ?? today()}
        firstDay={MONDAY}
        hideExtraDays
        disableMonthChange
        markedDates={marksFor(from, to)}
        onDayPress={(day) => onPick(day.dateString)}
        customHeader={Header}
        dayComponent={Day}
        theme={THEME}
      />
    </Frame>
  );
}

const Frame = styled.View`
  max-width: 420px;
  padding-bottom: 6px;
  overflow: hidden;
  border-radius: ${sizes.radius}px;
  background-color: ${colours.card};
`;

const Cell = styled(Tap)`
  align-self: stretch;
  min-height: ${sizes.target}px;
  align-items: center;
  justify-content: center;
  border-radius: 12px;
  border: 2px solid ${({ $today }) => ($today ? colours.good : 'transparent')};
  background-color: ${({ $fill }) => $fill};
`;
