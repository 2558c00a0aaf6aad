import { useNavigation } from '@react-navigation/native';
import { pick, unique } from '../../../../rules/basics/collections.js';
import { inChargeOf, isOffice } from '../../../../rules/basics/roles.js';
import { today } from '../../../../rules/basics/time.js';
import { FLAG_WORDS, looksForgotten } from '../../../../rules/hours/flags.js';
import { may } from '../../../../rules/hours/mayDecide.js';
import { placeOf } from '../../../../rules/hours/shifts.js';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { placeIdOf } from '../../../../rules/rota/visits.js';
import { CallButton } from '../../components/CallButton';
import { Figure } from '../../components/drawing/Figure';
import { Across, Grow } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Body, Small } from '../../components/Type';
import { useClocking } from '../../queries/clocking';
import { useMe } from '../../queries/core';
import { distanceInWords, statusOf, timesAndHours } from '../../utils/entryWords';
import { dotted } from '../../utils/format';
import { gangColour } from '../../utils/theme';
import { tellOutcome } from '../Clock/tellOutcome';
import { LoanActions } from '../Planning/LoanActions';
import { AbsenceActions } from '../Workforce/AbsenceActions';
import { stateOf } from './words';

const whereClocked = (entry) =>
  typeof entry.distance_m === 'number'
    ? `${distanceInWords(entry.distance_m)} from the site`
    : entry.flags.includes('no_location') && FLAG_WORDS.no_location;

export const PersonSheet = ({ person, view, onClose }) => {
  const navigation = useNavigation();
  const me = useMe();
  const { clockIn, clockOut } = useClocking();

  const { user_id: userId, name, entry, state } = person;
  const gang = view.gangs.get(person.gang_id);
  const inCharge = inChargeOf(me, person.gang_id);
  const mayClock = view.date === today() && (inCharge || userId === me.id);
  const isOut = state !== 'in' && state !== 'elsewhere';
  const stops = unique([gang?.stop, ...(gang?.stops ?? [])])
    .filter((stop) => stop?.due)
    .map((stop) => ({
      ...pick(stop, ['job_id', 'activity']),
      gang_id: gang.id,
      ...pick(view.jobs.get(stop.job_id) ?? {}, ['site_address', 'site_name']),
    }));
  const forgotten = state === 'in' && looksForgotten(entry, Date.now());

  const closing = (action) => async () => {
    await action();
    onClose();
  };
  const going = (...to) => closing(() => navigation.navigate(...to));

  return (
    <BottomSheet title={name} onClose={onClose}>
      <Across>
        <Figure person={person} colour={gangColour(gang)} height={56} />
        <Grow>
          <Body bold>{stateOf(person)}</Body>
          <Small>
            {dotted(
              gang?.name,
              person.leads && 'supervisor',
              state === 'not_seen' && 'A phone with no signal may be holding a clock-in.',
            )}
          </Small>
        </Grow>
      </Across>
      {person.warnings.length > 0 && <Banner message={dotted(...person.warnings)} />}
      {person.entries.map((each) => (
        <ListRow
          key={each.id}
          title={placeOf(each)}
          detail={dotted(timesAndHours(each), statusOf(each).label, whereClocked(each))}
          onPress={each.pending ? going('Outbox') : going('Entry', { id: each.id })}
        />
      ))}
      {mayClock &&
        isOut &&
        stops.map((stop, turn) => (
          <Button
            key={placeIdOf(stop)}
            look={turn ? 'secondary' : 'primary'}
            label={`Clock in at ${placeOf(stop)}`}
            onPress={closing(() => tellOutcome(clockIn([{ id: userId, name }], stop)))}
          />
        ))}
      {mayClock && isOut && !stops.length && isOffice(me) && (
        <Button label="Clock in on any job" onPress={going('OverrideForm', { userId })} />
      )}
      {mayClock && state === 'in' && !forgotten && (
        <Button label="Clock out" onPress={closing(() => tellOutcome(clockOut([{ ...entry, user_name: name }])))} />
      )}
      {mayClock && forgotten && (
        <Button
          label="Enter the finish"
          onPress={going(may('edit', me, entry) ? 'EntryForm' : 'FinishForm', { id: entry.id })}
        />
      )}
      <CallButton person={person} />
      <LoanActions
        userId={userId}
        ownGangId={person.loan?.own_gang_id ?? gang?.id}
        loan={person.loan}
        date={view.date}
        onDone={onClose}
      />
      {inCharge && <AbsenceActions userId={userId} date={view.date} absences={person.absences} onDone={onClose} />}
    </BottomSheet>
  );
};
