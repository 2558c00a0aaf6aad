// People whom the plan has not reached.
import { useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { CallButton } from '../../components/CallButton';
import { Across, Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Small } from '../../components/Type';
import { useGangs, useJoinGang } from '../../queries/workforce';

export const UnseenSheet = ({ people, onClose }) => (
  <BottomSheet title="Not seen the plan" onClose={onClose}>
    <Small>Their phones have not shown today’s and tomorrow’s plan as it now stands.</Small>
    {people.map((person) => (
      <ListRow
        key={person.id}
        title={person.name}
        detail={!person.phone && 'No phone number'}
        end={<CallButton person={person} />}
      />
    ))}
  </BottomSheet>
);

export const NoGangSheet = ({ people, onClose }) => {
  const [gangs, join] = [useGangs(), useJoinGang()];
  const [chosenId, choose] = useState(null);
  return (
    <BottomSheet title="In no gang" onClose={onClose}>
      <Small>
        {people.length
          ? 'They are never due anywhere, so a day that they miss raises nothing. The yard and the drivers can be gangs too.'
          : 'Everyone is in a gang.'}
      </Small>
      {people.map((person) => (
        <Column key={person.id} $gap={8}>
          <ListRow
            title={person.name}
            detail="Put them in a gang"
            aria-expanded={person.id === chosenId}
            onPress={() => choose(person.id)}
          />
          {person.id === chosenId && (
            <Across $wrap $gap={8}>
              {gangs.rows.map((gang) => (
                <Button key={gang.id} grow label={gang.name} onPress={() => join(gang, person.id)} />
              ))}
            </Across>
          )}
        </Column>
      ))}
    </BottomSheet>
  );
};
