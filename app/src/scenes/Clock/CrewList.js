import { useState } from 'react';
import { sortBy } from '../../../../rules/basics/collections.js';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Choices } from '../../components/Choices';
import { Labelled } from '../../components/form/Labelled';
import { Column } from '../../components/Layout';
import { useClocking } from '../../queries/clocking';
import { counted } from '../../utils/format';
import { BreakChoices } from './BreakChoices';
import { CrewRow } from './CrewRow';
import { looksForgotten, placeIdOf, placeOptions, placesAfter } from './shiftState';
import { SyncStatus } from './SyncStatus';

const VERBS = { in: 'Clock in', move: 'Move', out: 'Clock out' };

/** One gang, with everyone that the tap could apply to ticked. `mode` is in, move or out. */
export const CrewList = ({ plan, gang, mode }) => {
  const { clockIn, clockOut } = useClocking();
  const [unticked, setUnticked] = useState([]);
  const [breakMinutes, setBreakMinutes] = useState(0);
  const [tapped, setTapped] = useState(false);

  const crew = sortBy(plan.people, (person) => person.name)
    .filter((person) => plan.gangIdsOf(person.id).includes(gang.id))
    .map((person) => ({ ...person, open: plan.openEntryOf(person.id) }))
    .map((person) => ({ ...person, forgotten: Boolean(person.open) && looksForgotten(person.open, plan.now) }));
  const atWork = crew.find((person) => person.open?.job_id && !person.forgotten)?.open;
  const places = plan.placesOf([gang.id]);
  // Fixed when the list opens, so that the destination does not slide on to the next stop once the gang has moved.
  const [placeId, setPlaceId] = useState(() =>
    mode === 'move' ? placesAfter(places, atWork)[0]?.id : placeIdOf(atWork),
  );
  const place = places.find((each) => each.id === placeId) ?? places[0];

  const applies = ({ open, forgotten }) =>
    mode === 'in' ? !open : Boolean(open) && !forgotten && (mode === 'out' || placeIdOf(open) !== place?.id);
  const ticked = crew.filter((person) => applies(person) && !unticked.includes(person.id));
  const tick = (id, on) => setUnticked(on ? unticked.filter((other) => other !== id) : [...unticked, id]);

  const confirm = () => {
    const entries = ticked.map((person) => ({ ...person.open, user_name: person.name }));
    if (mode === 'in') clockIn(ticked, place);
    else clockOut(entries, { break_minutes: breakMinutes }, mode === 'move' && place);
    setTapped(true);
  };

  return (
    <>
      {mode !== 'out' && !place && <Banner message={`${gang.name} has no job today. Ask the office to assign one.`} />}
      {mode !== 'out' && Boolean(place) && (
        <Labelled label={mode === 'in' ? 'At' : 'Move to'}>
          <Choices label="Site" options={placeOptions(places)} value={place.id} onChange={setPlaceId} />
        </Labelled>
      )}
      <Column $gap={8}>
        {crew.map((person) => (
          <CrewRow
            key={person.id}
            person={person}
            applies={applies(person)}
            ticked={ticked.includes(person)}
            onChange={(on) => tick(person.id, on)}
          />
        ))}
      </Column>
      {mode !== 'in' && <BreakChoices value={breakMinutes} onChange={setBreakMinutes} />}
      <Button
        label={`${VERBS[mode]} ${counted(ticked.length, 'person', 'people')}`}
        disabled={!ticked.length || (mode !== 'out' && !place)}
        onPress={confirm}
      />
      <SyncStatus whenSent={tapped && 'Sent · the office has it'} />
    </>
  );
};
