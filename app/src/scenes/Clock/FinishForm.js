import { useRef } from 'react';
import { clockOutTap } from '../../../../rules/hours/schemas.js';
import { placeOf } from '../../../../rules/hours/shifts.js';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/form/FormScreen';
import { TickField } from '../../components/form/TickField';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Body } from '../../components/Type';
import { useClockDraft } from '../../queries/clockDraft';
import { useClocking } from '../../queries/clocking';
import { useClockPlan } from '../../queries/clockPlan';
import { useMe } from '../../queries/core';
import { firstName, recently } from '../../utils/format';
import { ShiftFields } from '../Timesheets/ShiftFields';
import { readShift, shiftAsTyped } from '../Timesheets/shiftTimes';

const schema = clockOutTap.partial();

export const FinishForm = ({ route }) => {
  const me = useMe();
  const plan = useClockPlan({ wholeCompany: true });
  const { claimFinish, clockOut, refusedFinishesOf } = useClocking();
  const { draft, clear } = useClockDraft();
  // Held from when it was found, so that the form stays as it is while it saves and closes.
  const held = useRef(null);
  held.current ??= plan.entries.find((entry) => entry.id === route.params.id && !entry.out_at);
  if (!held.current) {
    return (
      <Screen title="Finish time">
        <Loaded query={plan.query}>{() => <EmptyState title="This shift already has a finish" />}</Loaded>
      </Screen>
    );
  }

  const mine = held.current.user_id === me.id;
  const entry = { user_name: plan.people.find((person) => person.id === held.current.user_id)?.name, ...held.current };
  const { note, break_minutes: breakMinutes } = refusedFinishesOf(entry).pop()?.body ?? (mine ? draft : {});
  const save = (tap) => {
    if (tap.out_at) claimFinish(entry, { ...tap, note });
    else clockOut([entry], { ...tap, note });
    if (mine) clear();
  };
  // Finishing now is a tap like any other, so it has no typed finish.
  const toRequest = (values) =>
    values.finishing_now ? { break_minutes: values.break_minutes } : readShift(values, entry);
  return (
    <FormScreen
      title={`When did ${mine ? 'you' : firstName(entry.user_name)} finish?`}
      schema={schema}
      initial={{ ...shiftAsTyped(entry), break_minutes: breakMinutes ?? 0 }}
      toRequest={toRequest}
      onSave={save}
      submitLabel="Send finish time"
    >
      <Body>
        Clocked in at {placeOf(entry)}, {recently(entry.in_at)}. A typed time is checked by the approver.
      </Body>
      <TickField name="finishing_now" label="Finishing now" hint="The shift has run until this moment." />
      <ShiftFields entry={entry} finishOnly />
    </FormScreen>
  );
};
