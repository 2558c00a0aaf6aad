import { useNavigation } from '@react-navigation/native';
import { LogIn } from 'lucide-react-native';
import styled from 'styled-components/native';
import { startOfDay } from '../../../../rules/basics/time.js';
import { placeOf } from '../../../../rules/hours/shifts.js';
import { placeIdOf } from '../../../../rules/rota/visits.js';
import { Choices } from '../../components/Choices';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { Body, Heading, Small } from '../../components/Type';
import { dotted, recently } from '../../utils/format';
import { describeAbsences, taskName } from '../../utils/planWords';
import { colours } from '../../utils/theme';
import { BigButton } from './BigButton';
import { BreakChoices } from './BreakChoices';
import { Elapsed } from './Elapsed';
import { placeOptions } from './shiftState';
import { SyncStatus } from './SyncStatus';

const buttonFor = (clock, navigation) => {
  const { open } = clock;
  if (clock.forgotten)
    return {
      label: 'When did you finish?',
      fill: colours.rust,
      onPress: () => navigation.navigate('FinishForm', { id: open.id }),
    };
  if (open)
    return {
      label: 'Clock out',
      fill: colours.red,
      onPress: () => clock.clockOut(),
      children: <Elapsed since={open.in_at} />,
    };
  return {
    label: 'Clock in',
    fill: colours.brand,
    onPress: clock.clockIn,
    children: <LogIn size={44} color={colours.onBrand} />,
  };
};

/** The job, the big button and where the taps have got to. `clock` is from `useMyClock`. */
export const ClockPanel = ({ clock }) => {
  const navigation = useNavigation();
  const { plan, open, place, places } = clock;
  const here = open ?? place;
  if (!here) {
    return (
      <>
        <Loaded tellsAge query={plan.query}>
          {() => (
            <EmptyState
              title="No job for you today"
              message="If you are working, ask the office to assign your gang, or add a missed shift afterwards."
            />
          )}
        </Loaded>
        <SyncStatus />
      </>
    );
  }

  const gang = plan.gangs.find((each) => each.id === here.gang_id);
  const visit = places.find((each) => each.from && each.id === placeIdOf(here));
  const absences = clock.day.away;
  const lastOut = clock.entries
    .filter((entry) => entry.out_at >= startOfDay(plan.date) && !entry.dismissed)
    .pop()?.out_at;
  const when = open ? `in since ${recently(open.in_at)}` : lastOut && `out at ${recently(lastOut)}`;
  return (
    <Centred $gap={6}>
      <Centred $gap={0}>
        <SiteName centred>{placeOf(here)}</SiteName>
        <Small centred>
          {dotted(
            taskName(visit?.task),
            when ?? (visit && plan.rota.startTimeOf(visit, clock.day.date)),
            gang?.name,
            here.job_ref,
          )}
        </Small>
        {Boolean(visit?.note) && <Body centred>{visit.note}</Body>}
        {absences.length > 0 && (
          <Small centred tone="warn">
            Marked off today: {describeAbsences(absences).toLowerCase()}
          </Small>
        )}
      </Centred>
      <BigButton {...buttonFor(clock, navigation)} />
      <SyncStatus whenSent={when && !clock.forgotten && 'Sent · the office has it'} />
      {!open && places.length > 1 && (
        <Choices
          centred
          label="Where are you?"
          options={placeOptions(places)}
          value={place.id}
          onChange={clock.choose}
        />
      )}
      {!open && <Small centred>Location is read only at a tap, as proof of site.</Small>}
      {Boolean(open) && !clock.forgotten && (
        <BreakChoices
          hint={clock.breaksSoFar > 0 && `${clock.breaksSoFar} min has been taken off today already.`}
          value={open.break_minutes}
          onChange={clock.chooseBreak}
        />
      )}
    </Centred>
  );
};

const Centred = styled(Column)`
  align-items: center;
`;

const SiteName = styled(Heading)`
  font-size: 23px;
  line-height: 29px;
`;
