import { isApprover, isOffice } from '../../../../rules/basics/roles.js';
import { Button } from '../../components/Button';
import { Detail } from '../../components/Detail';
import { Across } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { useMe } from '../../queries/core';
import { ClockPanel } from './ClockPanel';
import { MoveButton } from './MoveButton';
import { NoteButton } from './NoteButton';
import { placesAfter } from './shiftState';
import { useMyClock } from './useMyClock';
import { WeekSoFar } from './WeekSoFar';

export const Clock = ({ navigation }) => {
  const me = useMe();
  const clock = useMyClock();
  const { open } = clock;
  const working = Boolean(open) && !clock.forgotten;
  const nextPlaces = working ? placesAfter(clock.places, open) : [];

  return (
    <Screen
      title="Clock"
      action={isApprover(me) && { label: 'Clock my gang', onPress: () => navigation.navigate('GangClock') }}
    >
      <ClockPanel clock={clock} />
      <Across $wrap>
        {nextPlaces.length > 0 && <MoveButton places={nextPlaces} onMove={clock.clockOut} />}
        <NoteButton clock={clock} />
      </Across>
      <Detail label={`Note for ${clock.noteIsFor}`} value={clock.note} />
      <WeekSoFar entries={clock.entries} date={clock.plan.date} now={clock.plan.now} />
      <Across $wrap>
        <Button grow look="quiet" label="Add a missed shift" onPress={() => navigation.navigate('MissedShift')} />
        {working && (
          <Button
            grow
            look="quiet"
            label="I finished earlier"
            onPress={() => navigation.navigate('FinishForm', { id: open.id })}
          />
        )}
        {isOffice(me) && (
          <Button grow look="quiet" label="Clock in on any job" onPress={() => navigation.navigate('OverrideForm')} />
        )}
      </Across>
    </Screen>
  );
};
