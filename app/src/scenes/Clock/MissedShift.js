import { useState } from 'react';
import { byId, pick } from '../../../../rules/basics/collections.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { addDays } from '../../../../rules/basics/time.js';
import { clockInTap } from '../../../../rules/hours/schemas.js';
import { placeOf } from '../../../../rules/hours/shifts.js';
import { placeIdOf } from '../../../../rules/rota/visits.js';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { ReasonField } from '../../components/form/ReasonField';
import { ask } from '../../components/prompts';
import { useClocking } from '../../queries/clocking';
import { useClockPlan } from '../../queries/clockPlan';
import { useMe } from '../../queries/core';
import { useEntries } from '../../queries/entries';
import { ShiftFields } from '../Timesheets/ShiftFields';
import { readShift, shiftAsTyped } from '../Timesheets/shiftTimes';
import { PlaceField } from './PlaceField';
import { clashesWith, describeClash, ShiftClash } from './ShiftClash';
import { tellOutcome } from './tellOutcome';
import { WhoField } from './WhoField';

const REASONS = ['Forgot to clock in', 'Phone was flat', 'No phone on site'];

const OVERLAPS = { title: 'Send it anyway?', yes: 'Send it', no: 'Change it' };

/** What is known of these people's entries on a date: the server's if there is signal, under this phone's own. */
const useEntriesAround = (plan, date, filter) => {
  const { rows } = useEntries({ from: date && addDays(date, -1), to: date && addDays(date, 1), ...filter });
  const names = byId(plan.people);
  return [...byId([...rows, ...plan.entries]).values()].map((entry) => ({
    user_name: names.get(entry.user_id)?.name,
    ...entry,
  }));
};

/** Params: `userId` or `gangId`, and `date`, to start from; or `entryId` of a clock-in that was not accepted. */
export const MissedShift = ({ route }) => {
  const me = useMe();
  const plan = useClockPlan({ wholeCompany: true });
  const { claimShift } = useClocking();
  const { userId = me.id, gangId, date = plan.date, entryId } = route.params ?? {};
  const refused = plan.entries.find((entry) => entry.id === entryId);
  const [typedDate, setTypedDate] = useState(refused?.work_date ?? date);
  const [personId, setPersonId] = useState(refused?.user_id ?? userId);
  const entries = useEntriesAround(plan, typedDate, gangId ? { gang_id: gangId } : { user_id: personId }).filter(
    (entry) => entry.id !== entryId,
  );
  // Settled once, so that a refetch cannot change the job behind what the field shows.
  const [place, setPlace] = useState();
  if (place === undefined && plan.query.data)
    setPlace(refused ?? plan.stopsOfGang(gangId ?? plan.dayOf(userId, date).gang_id, date)[0] ?? null);

  const members = plan.people.filter(({ id }) => gangId && plan.dayOf(id, date).gang_id === gangId);
  const userIdsIn = (values) => (gangId ? values.user_ids : [values.user_id]);
  const whereIn = (values) =>
    values.place_words?.trim()
      ? { place_words: values.place_words.trim() }
      : pick(place ?? {}, ['job_id', 'activity', 'site_address']);

  const toRequest = (values) => {
    if (!userIdsIn(values).length) throw invalid('Choose at least one person.', 'user_ids');
    return {
      ...(entryId && { id: entryId }),
      reason: values.reason,
      note: refused?.note,
      ...whereIn(values),
      ...readShift(values),
    };
  };
  const save = async (tap, values) => {
    const clashes = clashesWith(tap, userIdsIn(values), entries);
    const message = `It overlaps ${clashes.map(describeClash).join(', and ')}. Only one of them can be paid.`;
    if (clashes.length && !(await ask({ ...OVERLAPS, message })))
      throw invalid('Change the times, or go back.', 'out_at');
    const people = userIdsIn(values).map(
      (id) => plan.people.find((each) => each.id === id) ?? { id, name: refused?.user_name },
    );
    tellOutcome(claimShift(people, whereIn(values), tap));
  };

  return (
    <EditOrCreate id query={plan.query}>
      {() => (
        <FormScreen
          title="Missed shift"
          schema={clockInTap}
          initial={{
            user_id: refused?.user_id ?? userId,
            user_ids: members.filter(({ id }) => !plan.dayOf(id, date).is_off).map(({ id }) => id),
            job_id: placeIdOf(place),
            ...(refused ? shiftAsTyped(refused) : { date, break_minutes: 0 }),
          }}
          toRequest={toRequest}
          onSave={save}
          submitLabel="Send for approval"
        >
          {({ values }) => (
            <>
              {gangId ? (
                <WhoField many name="user_ids" plan={plan} people={members} />
              ) : (
                <WhoField plan={plan} onPick={setPersonId} />
              )}
              <PlaceField plan={plan} onPlace={setPlace} initialTitle={place && placeOf(place)} />
              {Boolean(gangId) && (
                <Field
                  name="place_words"
                  label="Or say where (optional)"
                  hint="For a job that is not listed. The office then chooses it."
                />
              )}
              <ShiftFields onDate={setTypedDate} />
              <ShiftClash entries={entries} userIds={userIdsIn(values)} />
              <ReasonField label="Why was it not clocked?" common={REASONS} />
            </>
          )}
        </FormScreen>
      )}
    </EditOrCreate>
  );
};
