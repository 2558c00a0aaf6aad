import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { invalid } from '../../../../rules/basics/refusal.js';
import { londonTime } from '../../../../rules/basics/time.js';
import { placeIdOf } from '../../../../rules/rota/visits.js';
import { useRest } from '../../components/useRest';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Choices } from '../../components/Choices';
import { Labelled } from '../../components/form/Labelled';
import { useClocking } from '../../queries/clocking';
import { counted, recently } from '../../utils/format';
import { colours, sizes } from '../../utils/theme';
import { BreakChoices } from './BreakChoices';
import { EarlierTime } from './EarlierTime';
import { GangMemberRow } from './GangMemberRow';
import { isTickedAtFirst, mayTapFor, membersToday } from './gangMembers';
import { placeOptions, placesAfter } from './shiftState';
import { SyncStatus } from './SyncStatus';

const VERBS = { in: 'Clock in', move: 'Move', out: 'Clock out' };

/** One gang, with the button held below its list. `mode` is in, move or out, and `ticks` are those changed by hand. */
export const GangTap = ({ plan, gang, mode, ticks, setTicks }) => {
  const navigation = useNavigation();
  const { clockIn, clockOut, giveDayBreak } = useClocking();
  const [dayBreak, setDayBreak] = useState(0);
  const [typedAt, setTypedAt] = useState(null);
  const [tapped, setTapped] = useState(false);
  const [resting, rest] = useRest();

  const members = membersToday(plan, gang);
  const atWork = members.find((person) => person.open?.job_id && !person.forgotten)?.open;
  const places = plan.placesOf([gang.id], members.map((person) => person.day.date).sort()[0] ?? plan.date);
  // Fixed when the list opens, so that the destination does not slide on to the next stop once the gang has moved.
  const [placeId, setPlaceId] = useState(() =>
    mode === 'move' ? placesAfter(places, atWork)[0]?.id : placeIdOf(atWork),
  );
  const place = places.find((each) => each.id === placeId) ?? places[0];
  const ticked = members.filter(
    (person) =>
      mayTapFor(person, { mode, place, dayBreak }) && (ticks[person.id] ?? isTickedAtFirst(person, mode, gang, plan)),
  );

  const [gone, tapping] = [true, false].map((isGone) =>
    ticked.filter((person) => (mode === 'out' && Boolean(person.finished)) === isGone),
  );
  const label =
    tapping.length || !gone.length
      ? `${VERBS[mode]} ${counted(tapping.length, 'person', 'people')}${typedAt ? ` at ${londonTime(typedAt)}` : ''}`
      : `Take the break from ${counted(gone.length, 'person', 'people')}`;

  const confirm = () => {
    const tooSoon = mode !== 'in' && typedAt && tapping.find((person) => typedAt <= person.open.in_at);
    if (tooSoon)
      throw invalid(
        `${tooSoon.name} clocked in at ${recently(tooSoon.open.in_at)}, which is after that time. Untick them or change it.`,
      );
    const entries = tapping.map((person) => ({ ...person.open, user_name: person.name }));
    if (mode === 'in') clockIn(ticked, place, { typedAt });
    else clockOut(entries, { typedAt, day_break_minutes: dayBreak, nextPlace: mode === 'move' && place });
    for (const person of gone) giveDayBreak({ ...person.finished, user_name: person.name }, dayBreak);
    setTapped(true);
    rest();
    setTicks(Object.fromEntries(Object.entries(ticks).filter(([, isTicked]) => !isTicked)));
    setDayBreak(0);
    setTypedAt(null);
  };

  return (
    <>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
        {mode !== 'out' && !place && <Banner message={`${gang.name} has no job today. Ask the office to book one.`} />}
        {mode !== 'out' && Boolean(place) && (
          <Labelled label={mode === 'in' ? 'At' : 'Move to'}>
            <Choices label="Site" options={placeOptions(places)} value={place.id} onChange={setPlaceId} />
          </Labelled>
        )}
        {mode !== 'in' && (
          <BreakChoices
            label="Today’s unpaid break, in minutes"
            hint="It is taken once, from everyone who is ticked."
            value={dayBreak}
            onChange={setDayBreak}
          />
        )}
        {members.map((person) => (
          <GangMemberRow
            key={person.id}
            person={person}
            mayTap={mayTapFor(person, { mode, place, dayBreak })}
            ticked={ticked.includes(person)}
            onChange={(on) => setTicks({ ...ticks, [person.id]: on })}
          />
        ))}
        <EarlierTime value={typedAt} onChange={setTypedAt} />
        <Button
          look="quiet"
          label="Add a missed shift for the gang"
          onPress={() => navigation.navigate('MissedShift', { gangId: gang.id })}
        />
      </ScrollView>
      <View style={styles.foot}>
        <SyncStatus whenSent={tapped && 'Sent · the office has it'} />
        <Button label={label} disabled={resting || !ticked.length || (mode !== 'out' && !place)} onPress={confirm} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  list: { padding: sizes.gutter, gap: 8 },
  foot: { paddingHorizontal: sizes.gutter, paddingVertical: 8, borderTopWidth: 1, borderTopColor: colours.line },
});
