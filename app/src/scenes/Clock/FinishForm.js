import { useRef } from 'react';
import { clockOutTap } from '../../../../rules/schemas/entries.js';
import { placeOf } from '../../../../rules/shifts.js';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/form/FormScreen';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Body } from '../../components/Type';
import { useClocking } from '../../queries/clocking';
import { useClockPlan } from '../../queries/clockPlan';
import { useMe } from '../../queries/core';
import { firstName, recently } from '../../utils/format';
import { ShiftFields } from '../Timesheets/ShiftFields';
import { readShift, shiftAsTyped } from '../Timesheets/shiftTimes';

export const FinishForm = ({ navigation, route }) => {
  const me = useMe();
  const plan = useClockPlan({ wholeCompany: true });
  const { claimFinish, clockOut } = useClocking();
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
  const finishNow = () => {
    clockOut([entry]);
    navigation.goBack();
  };
  return (
    <FormScreen
      title={`When did ${mine ? 'you' : firstName(entry.user_name)} finish?`}
      schema={clockOutTap}
      initial={shiftAsTyped(entry)}
      toRequest={(values) => readShift(values, entry)}
      onSave={(tap) => claimFinish(entry, tap)}
      submitLabel="Send finish time"
      footer={<Button look="quiet" label="Still working: clock out now" onPress={finishNow} />}
    >
      <Body>
        Clocked in at {placeOf(entry)}, {recently(entry.in_at)}. A typed time is checked by the approver.
      </Body>
      <ShiftFields entry={entry} finishOnly />
    </FormScreen>
  );
};
