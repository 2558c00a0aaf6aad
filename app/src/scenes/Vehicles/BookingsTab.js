import { useNavigation, useRoute } from '@react-navigation/native';
import { date } from '../../../../rules/basics/fields.js';
import { isOffice } from '../../../../rules/basics/roles.js';
import { siteName } from '../../../../rules/basics/siteName.js';
import { addDays, today, weekStart } from '../../../../rules/basics/time.js';
import { describeRange } from '../../../../rules/vehicles/bookings.js';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Stepper } from '../../components/Stepper';
import { Small } from '../../components/Type';
import { useMe } from '../../queries/core';
import { useWeekOfBookings } from '../../queries/vehicles';
import { dotted, fullDate } from '../../utils/format';
import { WeekCalendar } from './WeekCalendar';

export const BookingsTab = ({ vehicle }) => {
  const navigation = useNavigation();
  const office = isOffice(useMe());
  const monday = weekStart(date.safeParse(useRoute().params.date).data ?? today());
  const bookings = useWeekOfBookings(vehicle.id, monday);
  const openForm = (params) => navigation.navigate('BookingForm', { vehicleId: vehicle.id, ...params });
  const open = ({ id }) => openForm({ id });
  const canBook = office && !vehicle.retired;

  return (
    <Column $gap={8}>
      <Stepper
        label={`Week of ${fullDate(monday)}`}
        unit="week"
        onStep={(step) => navigation.setParams({ date: addDays(monday, 7 * step) })}
      />
      <Loaded query={bookings}>
        {() => (
          <>
            <WeekCalendar monday={monday} bookings={bookings.rows} onChoose={canBook && openForm} onOpen={open} />
            {!bookings.rows.length && !bookings.error && <Small centred>Free all week.</Small>}
            {bookings.rows.map((booking) => (
              <ListRow
                key={booking.id}
                title={dotted(booking.driver_name, booking.site_address && siteName(booking.site_address))}
                detail={describeRange(booking)}
                end={booking.driver_active ? undefined : <Chip label="Driver has left" tone="warn" />}
                onPress={office ? () => open(booking) : undefined}
              />
            ))}
          </>
        )}
      </Loaded>
      {canBook && (
        <Button
          label="Book by typing the times"
          look="secondary"
          onPress={() => openForm({ date: monday === weekStart(today()) ? today() : monday })}
        />
      )}
    </Column>
  );
};
