import { useState } from 'react';
import * as z from 'zod';
import { invalid } from '../../../../rules/basics/refusal.js';
import { addDays, HOUR, londonTime, nowInstant, today, toMs } from '../../../../rules/basics/time.js';
import { readInstant } from '../../../../rules/basics/typed.js';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { InlineForm } from '../../components/form/InlineForm';
import { KINDS } from '../../components/form/kinds';
import { recently } from '../../utils/format';

const schema = z.object({ at: z.string() });

// A time later than now is last night's, for a gang that is being clocked out after midnight.
const readEarlier = (text) => {
  const at = readInstant(today(), text ?? '');
  if (at <= nowInstant()) return at;
  const yesterday = readInstant(addDays(today(), -1), text);
  if (Date.now() - toMs(yesterday) > 12 * HOUR)
    throw invalid('That time has not happened yet. Type an afternoon time as 16:30 or 4.30pm.');
  return yesterday;
};

const EARLIER = { ...KINDS.time, read: readEarlier, show: londonTime };

/** Lets a gang's tap be for a time that has passed. `value` is null for now. */
export const EarlierTime = ({ value, onChange }) => {
  const [typing, setTyping] = useState(false);
  const choose = (at) => {
    setTyping(false);
    onChange(at);
  };
  return (
    <>
      {value ? (
        <Banner
          title={`At ${recently(value)}`}
          message="A typed time is checked by the approver."
          action="Make it now"
          onPress={() => choose(null)}
        />
      ) : (
        <Button look="quiet" label="It was earlier" onPress={() => setTyping(true)} />
      )}
      {typing && (
        <BottomSheet title="When was it?" onClose={() => setTyping(false)}>
          <InlineForm schema={schema} initial={{}} onSave={({ at }) => choose(at)} submitLabel="Use this time">
            <Field name="at" label="Time" kind={EARLIER} autoFocus />
          </InlineForm>
        </BottomSheet>
      )}
    </>
  );
};
