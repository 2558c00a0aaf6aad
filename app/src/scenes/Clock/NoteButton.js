import { useState } from 'react';
import { LIMITS } from '../../../../rules/basics/limits.js';
import { clockOutTap } from '../../../../rules/hours/schemas.js';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { InlineForm } from '../../components/form/InlineForm';

const schema = clockOutTap.pick({ note: true });

/** The note is kept as it is typed, so closing the sheet loses nothing. */
export const NoteButton = ({ note, onChange }) => {
  const [writing, setWriting] = useState(false);
  const close = () => setWriting(false);
  return (
    <>
      <Button grow look="secondary" label={note ? 'Change the note' : 'Add a note'} onPress={() => setWriting(true)} />
      {writing && (
        <BottomSheet title="Note" onClose={close}>
          <InlineForm schema={schema} initial={{ note }} onSave={close} submitLabel="Done">
            <Field
              name="note"
              label="Note"
              kind="long"
              hint="It goes with your next tap."
              autoFocus
              maxLength={LIMITS.note}
              onValue={onChange}
            />
          </InlineForm>
        </BottomSheet>
      )}
    </>
  );
};
