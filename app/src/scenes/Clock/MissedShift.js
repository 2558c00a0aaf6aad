import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { clockInTap } from '../../../../rules/hours/schemas.js';
import { placeOf } from '../../../../rules/hours/shifts.js';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { FormScreen } from '../../components/form/FormScreen';
import { ReasonField } from '../../components/form/ReasonField';
import { toast } from '../../components/prompts';
import { useClocking } from '../../queries/clocking';
import { useClockPlan } from '../../queries/clockPlan';
import { useMe } from '../../queries/core';
import { ShiftFields } from '../Timesheets/ShiftFields';
import { readShift, shiftAsTyped } from '../Timesheets/shiftTimes';
import { PlaceField } from './PlaceField';
import { placeIdOf } from './shiftState';
import { WhoField } from './WhoField';

const REASONS = ['Forgot to clock in', 'Phone was flat', 'No phone on site'];

const likelyPlace = (plan, userId, date) => {
  const [stop] = plan.rota.gangIdsOf(userId, date).flatMap((gangId) => plan.rota.visitsOf(gangId, date));
  return stop && { job_id: stop.job_id, site_address: plan.jobs.find((job) => job.id === stop.job_id).site_address };
};

/** Params: `userId` and `date` to start from, or `entryId` of a clock-in that was not accepted. */
export const MissedShift = ({ route }) => {
  const me = useMe();
  const plan = useClockPlan({ wholeCompany: true });
  const { claimShift } = useClocking();
  const { userId = me.id, date = plan.date, entryId } = route.params ?? {};
  const [id] = useState(entryId ?? uuid);
  const refused = plan.entries.find((entry) => entry.id === entryId);
  // Settled once, so that a refetch cannot change the job behind what the field shows.
  const [place, setPlace] = useState();
  if (place === undefined && plan.query.data) setPlace(refused ?? likelyPlace(plan, userId, date) ?? null);
  const where = { job_id: place?.job_id, activity: place?.activity };

  const save = (tap) => {
    const person = plan.people.find((each) => each.id === tap.user_id) ?? { id: tap.user_id, name: refused?.user_name };
    claimShift(person, { ...where, site_address: place.site_address }, tap);
    toast('Saved on this phone. It goes for approval once it is sent.');
  };

  return (
    <EditOrCreate id query={plan.query}>
      {() => (
        <FormScreen
          title="Missed shift"
          schema={clockInTap}
          initial={{
            user_id: refused?.user_id ?? userId,
            job_id: placeIdOf(place),
            ...(refused ? shiftAsTyped(refused) : { date, break_minutes: 0 }),
          }}
          toRequest={(values) => ({
            id,
            user_id: values.user_id,
            reason: values.reason,
            note: refused?.note,
            ...where,
            ...readShift(values),
          })}
          onSave={save}
          submitLabel="Send for approval"
        >
          <WhoField plan={plan} />
          <PlaceField plan={plan} onPlace={setPlace} initialTitle={place && placeOf(place)} />
          <ShiftFields />
          <ReasonField label="Why was it not clocked?" common={REASONS} />
        </FormScreen>
      )}
    </EditOrCreate>
  );
};
