import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { toInstant, toMs } from '../../../../rules/basics/time.js';
import { clockOutTap } from '../../../../rules/hours/schemas.js';
import { placeOf } from '../../../../rules/hours/shifts.js';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/form/FormScreen';
import { TickField } from '../../components/form/TickField';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Body } from '../../components/Type';
import { useClocking } from '../../queries/clocking';
import { useClockPlan } from '../../queries/clockPlan';
import { useMe } from '../../queries/core';
import { useOutbox } from '../../queries/outbox';
import { firstName, recently } from '../../utils/format';
import { ShiftFields } from '../Timesheets/ShiftFields';
import { readShift, shiftAsTyped } from '../Timesheets/shiftTimes';

const schema = clockOutTap.partial();

const MISTAKE = {
  title: 'No hours were worked?',
  message: 'The shift ends as it began, and goes to the approver.',
  yes: 'None were',
};

const AlreadyFinished = ({ entryId }) => {
  const navigation = useNavigation();
  const { refusedFinishesOf } = useClocking();
  const { discard } = useOutbox();
  const openShift = () => {
    discard(refusedFinishesOf({ id: entryId }).map((item) => item.id));
    navigation.replace('Entry', { id: entryId });
  };
  return (
    <EmptyState
      title="This shift already has a finish"
      message="Open it to check the time. If it is wrong, query it."
      action={{ label: 'Open the shift', onPress: openShift }}
    />
  );
};

export const FinishForm = ({ route }) => {
  const me = useMe();
  const plan = useClockPlan({ wholeCompany: true });
  const { claimFinish, clockOut, refusedFinishesOf } = useClocking();
  // Held from when it was found, so that the form stays as it is while it saves and closes.
  const held = useRef(null);
  held.current ??= plan.entries.find((entry) => entry.id === route.params.id && !entry.out_at);
  if (!held.current) {
    return (
      <Screen title="Finish time">
        <Loaded tellsAge query={plan.query}>
          {() => <AlreadyFinished entryId={route.params.id} />}
        </Loaded>
      </Screen>
    );
  }

  const entry = { user_name: plan.people.find((person) => person.id === held.current.user_id)?.name, ...held.current };
  const { note, break_minutes: breakMinutes = entry.break_minutes } = refusedFinishesOf(entry).pop()?.body ?? {};
  const save = ({ break_minutes: minutes, ...finish }) => {
    // A break that was not touched is not named, so that it cannot disagree with one chosen on another phone.
    const tap = { ...finish, note, ...(minutes !== entry.break_minutes && { break_minutes: minutes }) };
    if (tap.out_at) claimFinish(entry, tap);
    else clockOut([entry], tap);
  };
  const disown = () =>
    claimFinish(entry, { out_at: toInstant(toMs(entry.in_at) + 1000), break_minutes: 0, note: 'Tapped by mistake.' });
  // Finishing now is a tap like any other, so it has no typed finish.
  const toRequest = (values) =>
    values.finishing_now ? { break_minutes: values.break_minutes ?? 0 } : readShift(values, entry);
  return (
    <FormScreen
      title={`When did ${entry.user_id === me.id ? 'you' : firstName(entry.user_name)} finish?`}
      schema={schema}
      initial={{ ...shiftAsTyped(entry), break_minutes: breakMinutes ?? 0 }}
      toRequest={toRequest}
      onSave={save}
      submitLabel="Send finish time"
      remove={{ label: 'It was tapped by mistake', question: MISTAKE, onRemove: async () => disown() }}
    >
      <Body>
        Clocked in at {placeOf(entry)}, {recently(entry.in_at)}. A typed time is checked by the approver.
      </Body>
      <TickField name="finishing_now" label="Finishing now" hint="The shift has run until this moment." />
      <ShiftFields entry={entry} finishOnly />
    </FormScreen>
  );
};
