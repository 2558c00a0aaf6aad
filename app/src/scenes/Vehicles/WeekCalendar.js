import { useState } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { daysFrom, today } from '../../../../rules/basics/time.js';
import { describeRange } from '../../../../rules/vehicles/bookings.js';
import { Across, Column, Grow } from '../../components/Layout';
import { Small, Tiny } from '../../components/Type';
import { dayName } from '../../utils/format';
import { colours, sizes } from '../../utils/theme';
import { bookingAt, FIRST_HOUR, hourAt, HOURS_SHOWN, rangeBetween } from './calendar';
import { DayRow } from './DayRow';
import { DragArea } from './DragArea';

const MARKED_HOURS = Array.from({ length: HOURS_SHOWN / 2 }, (_, index) =>
  String(FIRST_HOUR + 2 * index).padStart(2, '0'),
);

/** With `onChoose` and `onOpen`, dragging or tapping free hours chooses a range, and tapping a booking opens it. */
export const WeekCalendar = ({ monday, bookings, onChoose, onOpen }) => {
  const [size, setSize] = useState(null);
  const [dragged, setDragged] = useState(null);
  const frame = { monday, ...size };
  const days = daysFrom(monday, 7);

  const tap = (point) => {
    const booking = bookingAt(point, frame, bookings);
    return booking ? onOpen(booking) : onChoose(hourAt(point, frame));
  };
  const drop = (from, to) => {
    setDragged(null);
    onChoose(rangeBetween(from, to, frame));
  };

  return (
    <Column $gap={6}>
      {Boolean(onChoose) && (
        <Small centred bold={Boolean(dragged)} tone={dragged ? 'good' : 'muted'} numberOfLines={1}>
          {dragged ? describeRange(dragged) : 'Drag across the hours to book'}
        </Small>
      )}
      <Days $gap={4} role="img" aria-label="Booking calendar. The week’s bookings are listed below it.">
        <View>
          {days.map((date) => (
            <DayLabel key={date}>
              <Tiny tone={date === today() ? 'danger' : 'muted'}>{dayName(date, 'ddd').toUpperCase()}</Tiny>
              <Tiny tone={date === today() ? 'danger' : 'text'}>{dayName(date, 'D')}</Tiny>
            </DayLabel>
          ))}
        </View>
        <Grow>
          <Across $gap={0}>
            {MARKED_HOURS.map((hour) => (
              <HourMark key={hour}>
                <Tiny>{hour}</Tiny>
              </HourMark>
            ))}
          </Across>
          <View testID="calendar-hours" onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
            {days.map((date) => (
              <DayRow key={date} date={date} bookings={bookings} dragged={dragged} />
            ))}
            {Boolean(onChoose && size) && (
              <DragArea
                onTap={tap}
                onDrag={(from, to) => setDragged(rangeBetween(from, to, frame))}
                onDrop={drop}
                onCancel={() => setDragged(null)}
              />
            )}
          </View>
        </Grow>
      </Days>
    </Column>
  );
};

const Days = styled(Across)`
  align-items: flex-end;
`;

const DayLabel = styled.View`
  min-width: 34px;
  height: ${sizes.target}px;
  align-items: center;
  justify-content: center;
`;

const HourMark = styled(Grow)`
  padding-left: 3px;
  border-left-width: 1px;
  border-color: ${colours.line};
`;
