import { MapPin } from 'lucide-react-native';
import { useState } from 'react';
import * as z from 'zod';
import { metresBetween } from '../../../../rules/basics/distance.js';
import { isApprover } from '../../../../rules/basics/roles.js';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Detail } from '../../components/Detail';
import { Field } from '../../components/form/Field';
import { InlineForm } from '../../components/form/InlineForm';
import { Across } from '../../components/Layout';
import { ask } from '../../components/prompts';
import { useMe } from '../../queries/core';
import { useSetSitePin } from '../../queries/jobs';
import { precisePosition } from '../../services/location';

const schema = z.object({ pin: z.object({ lat: z.number(), lng: z.number() }).nullable() });

// A pin is judged against at every clock-in, so a rough one would flag them all.
const WORST_ACCURACY_M = 100;

const distanceText = (metres) => (metres < 1000 ? `${Math.ceil(metres)} m` : `${(metres / 1000).toFixed(1)} km`);

const askToMove = (pin, position) =>
  ask({
    title: 'Move the site pin?',
    message: `You are ${distanceText(metresBetween(pin, position))} from the present one. Clock-ins will be checked against the new one.`,
    yes: 'Move the pin',
  });

export const SitePin = ({ job }) => {
  const me = useMe();
  const setPin = useSetSitePin(job.id);
  const [typing, setTyping] = useState(false);
  const pin = job.site_lat === null ? null : { lat: job.site_lat, lng: job.site_lng };
  if (!isApprover(me)) return null;

  const pinHere = async () => {
    const position = await precisePosition();
    if (!position)
      throw new Error('Your location could not be read. Allow location for Putlog, or type the coordinates.');
    if (position.accuracy > WORST_ACCURACY_M)
      throw new Error(
        `Your location is only known to ${distanceText(position.accuracy)}. Try again in the open, or type the coordinates.`,
      );
    if (!pin || (await askToMove(pin, position))) await setPin(position);
  };
  return (
    <>
      <Detail
        label="Site pin"
        value={
          pin
            ? `${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}`
            : 'None. With a pin, clock-ins over 300 m away are flagged.'
        }
      />
      <Across $wrap>
        <Button grow look="secondary" Icon={MapPin} label="Pin where I stand" onPress={pinHere} />
        <Button grow look="secondary" label="Type coordinates" onPress={() => setTyping(true)} />
      </Across>
      {typing && (
        <BottomSheet title="Site pin" onClose={() => setTyping(false)}>
          <InlineForm
            schema={schema}
            initial={{ pin }}
            onSave={(values) => setPin(values.pin).then(() => setTyping(false))}
            submitLabel="Save pin"
          >
            <Field
              name="pin"
              label="Latitude, longitude"
              kind="coordinates"
              hint="Paste them from a map. Leave it empty to remove the pin."
            />
          </InlineForm>
        </BottomSheet>
      )}
    </>
  );
};
