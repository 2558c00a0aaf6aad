import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import styled from 'styled-components/native';
import { pounds } from '../../../../rules/basics/money.js';
import { isOffice } from '../../../../rules/basics/roles.js';
import { totalPay } from '../../../../rules/hours/shifts.js';
import { daysFrom, hoursAndMinutes } from '../../../../rules/basics/time.js';
import { weekGrid } from '../../../../rules/hours/timesheets.js';
import { Across, Column, Grow } from '../../components/Layout';
import { Tap } from '../../components/Tap';
import { Body, Small, Tiny } from '../../components/Type';
import { useMe } from '../../queries/core';
import { dayName } from '../../utils/format';
import { shortener } from '../../utils/shortNames';
import { useWide } from '../../utils/useWide';
import { DayCell, describeDay } from './DayCell';

const NARROW = 370;

/** People by days. On a phone the row is the target; on a wide screen each cell is. Where room is short, the name goes above its days. */
export const WeekGrid = ({ entries, week }) => {
  const navigation = useNavigation();
  const wide = useWide();
  const { width, fontScale } = useWindowDimensions();
  const showPay = isOffice(useMe()) && wide;
  const stacked = width / fontScale < NARROW;
  const rows = weekGrid(entries, week);
  const shorten = shortener(rows.map((row) => row.name));
  const [nameWidth, totalWidth] = wide ? [150, 84] : [62, 46];
  const openWeek = (row) => navigation.navigate('Week', { userId: row.user_id, name: row.name, week });
  const openDay = (row, day) =>
    day.entries.length === 1 ? navigation.navigate('Entry', { id: day.entries[0].id }) : openWeek(row);

  const drawRow = (row) => {
    const name = (
      <Body bold numberOfLines={wide ? 2 : 1}>
        {wide || stacked ? row.name : shorten(row.name)}
      </Body>
    );
    const total = (
      <Total $width={stacked ? undefined : totalWidth}>
        <Small bold tone="text">
          {hoursAndMinutes(row.minutes)}
        </Small>
        {showPay && <Small>{pounds(totalPay(row.days.flatMap((day) => day.entries)))}</Small>}
      </Total>
    );
    const cells = row.days.map((day) => (
      <DayCell
        key={day.date}
        day={day}
        name={row.name}
        onPress={wide && day.entries.length ? () => openDay(row, day) : undefined}
      />
    ));
    const spoken = [
      row.name,
      `${hoursAndMinutes(row.minutes)} hours`,
      ...row.days.filter((day) => day.entries.length).map(describeDay),
    ].join(', ');
    const target = { 'aria-label': spoken, onPress: () => openWeek(row) };
    if (stacked) {
      return (
        <Tap key={row.user_id} {...target}>
          <Across $spread>
            {name}
            {total}
          </Across>
          <Across $gap={2}>{cells}</Across>
        </Tap>
      );
    }
    return (
      <Line key={row.user_id} as={wide ? View : Tap} {...(!wide && target)}>
        <Name as={wide ? Tap : View} $width={nameWidth} {...(wide && target)}>
          {name}
        </Name>
        {cells}
        {total}
      </Line>
    );
  };

  return (
    <Column $gap={3}>
      <Line aria-hidden>
        {!stacked && <Name $width={nameWidth} />}
        {daysFrom(week, 7).map((date) => (
          <Grow key={date}>
            <Tiny centred>{wide ? dayName(date) : dayName(date, 'dd')[0]}</Tiny>
          </Grow>
        ))}
        {!stacked && <Total $width={totalWidth} />}
      </Line>
      {rows.map(drawRow)}
    </Column>
  );
};

const Line = styled.View`
  flex-direction: row;
  gap: 2px;
`;

const Name = styled.View`
  width: ${({ $width }) => $width}px;
  justify-content: center;
`;

const Total = styled.View`
  width: ${({ $width }) => ($width ? `${$width}px` : 'auto')};
  align-items: flex-end;
  justify-content: center;
`;
