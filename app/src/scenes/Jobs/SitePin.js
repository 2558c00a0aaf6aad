import { MapPin } from 'lucide-react-native';
import { useState } from 'react';
import * as z from 'zod';
import { isApprover } from '../../../../rules/basics/roles.js';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Detail } from '../../components/Detail';
import { Field } from '../../components/form/Field';
import { InlineForm } from '../../components/form/InlineForm';
import { Across } from '../../components/Layout';
import { useMe } from '../../queries/core';
import { useSetSitePin } from '../../queries/jobs';
import { currentFix } from '../../services/location';

const schema = z.object({ pin: z.object({ lat: z.number(), lng: z.number() }).nullable() });

export const SitePin = ({ job }) => {
  const me = useMe();
  const setPin = useSetSitePin(job.id);
  const [typing, setTyping] = useState(false);
  const pin = job.site_lat === null ? null : { lat: job.site_lat, lng: job.site_lng };
  if (!isApprover(me)) return null;

  const pinHere = async () => {
    const fix = await currentFix();
    if (!fix) throw new Error('Your location could not be read. Allow location for Putlog, or type the coordinates.');
    await setPin(fix);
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
