import { invalid } from '../../../../rules/basics/refusal.js';
import { londonDate } from '../../../../rules/basics/time.js';
import { bookingChange, newBooking } from '../../../../rules/vehicles/schemas.js';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { KINDS } from '../../components/form/kinds';
import { ask } from '../../components/prompts';
import { fetchBookingWarnings, useBooking, useBookingActions } from '../../queries/vehicles';
import { JobField } from '../Jobs/JobField';
import { PersonField } from '../Workforce/PersonField';
import { timesAsTyped, withInstants } from './bookingTimes';
import { VehicleName } from './VehicleName';

const CANCEL = {
  title: 'Cancel this booking?',
  message: 'The vehicle will be free at that time.',
  yes: 'Yes, cancel it',
  no: 'Keep it',
};

// Read on saving, together with its day.
const TYPED_TIME = { input: KINDS.time.input };

const confirmWarnings = async (vehicleId, booking) => {
  const message = (await fetchBookingWarnings(vehicleId, booking)).join('\n');
  if (message && !(await ask({ title: 'Book it anyway?', message, yes: 'Book it anyway', no: 'Change it' })))
    throw invalid(message);
};

/** Opens with a booking's `id`, a dragged `starts_at` and `ends_at`, or just a `date`. */
export const BookingForm = ({ navigation, route }) => {
  const { vehicleId, id, date, ...dragged } = route.params;
  const { save, remove } = useBookingActions(vehicleId);
  return (
    <EditOrCreate query={useBooking(id)} id={id}>
      {(booking) => (
        <FormScreen
          title={booking ? 'Edit booking' : 'New booking'}
          schema={booking ? bookingChange : newBooking}
          initial={date ? { first_day: date } : { ...booking, ...timesAsTyped(booking ?? dragged) }}
          toRequest={withInstants}
          onSave={(values) => confirmWarnings(vehicleId, values).then(() => save(id, values))}
          onSaved={(saved) => navigation.popTo('Vehicle', { id: vehicleId, date: londonDate(saved.starts_at) })}
          remove={booking && { label: 'Cancel booking', question: CANCEL, onRemove: () => remove(id) }}
        >
          <VehicleName id={vehicleId} />
          <PersonField name="driver_id" label="Driver" initialTitle={booking?.driver_name} />
          <Field name="first_day" label="Day" kind="upcoming" />
          <Field name="starts_at" label="From" kind={TYPED_TIME} />
          <Field name="ends_at" label="Until" kind={TYPED_TIME} />
          <Field name="last_day" label="Back on (optional)" kind="upcoming" hint="The same day if empty." />
          <JobField name="job_id" label="Job (optional)" optional initialTitle={booking?.site_address} />
        </FormScreen>
      )}
    </EditOrCreate>
  );
};
