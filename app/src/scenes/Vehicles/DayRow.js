import styled from 'styled-components/native';
import { Grow } from '../../components/Layout';
import { Tiny } from '../../components/Type';
import { colours, sizes } from '../../utils/theme';
import { HOURS_SHOWN, overlaps, placeOn } from './calendar';

export const DayRow = ({ date, bookings, dragged }) => {
  const outline = dragged && placeOn(date, dragged);
  return (
    <Row>
      {Array.from({ length: HOURS_SHOWN }, (_, hour) => (
        <Hour key={hour} $marked={hour % 2 === 0} />
      ))}
      {bookings.map((booking) => {
        const place = placeOn(date, booking);
        return (
          place && (
            <Booked key={booking.id} style={place}>
              <Driver tone="onBrand" numberOfLines={1}>
                {booking.driver_name}
              </Driver>
            </Booked>
          )
        );
      })}
      {outline && <Dragged style={outline} $clashes={bookings.some((booking) => overlaps(booking, dragged))} />}
    </Row>
  );
};

const Row = styled.View`
  height: ${sizes.target}px;
  flex-direction: row;
  border-top-width: 1px;
  border-color: ${colours.line};
  background-color: ${colours.card};
`;

const Hour = styled(Grow)`
  border-left-width: 1px;
  border-color: ${({ $marked }) => ($marked ? colours.line : colours.sheet)};
`;

const Bar = styled.View`
  position: absolute;
  top: 5px;
  bottom: 5px;
  overflow: hidden;
  justify-content: center;
  border-radius: 8px;
`;

const Booked = styled(Bar)`
  border: 1px solid ${colours.card};
  background-color: ${colours.brand};
`;

const Driver = styled(Tiny)`
  padding-left: 6px;
`;

const Dragged = styled(Bar)`
  opacity: 0.85;
  border: 2px dashed ${({ $clashes }) => ($clashes ? colours.danger : colours.good)};
  background-color: ${({ $clashes }) => ($clashes ? colours.dangerFill : colours.goodFill)};
`;
