import { useState } from 'react';
import { placeOf } from '../../../../rules/hours/shifts.js';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';

export const MoveButton = ({ places, onMove }) => {
  const [choosing, setChoosing] = useState(false);
  const move = (place) => {
    setChoosing(false);
    onMove(place);
  };
  return (
    <>
      <Button grow look="secondary" label="Move to next site" onPress={() => setChoosing(true)} />
      {choosing && (
        <BottomSheet title="Where to?" onClose={() => setChoosing(false)}>
          {places.map((place, index) => (
            <Button
              key={place.id}
              look={index ? 'secondary' : 'primary'}
              label={placeOf(place)}
              onPress={() => move(place)}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
};
