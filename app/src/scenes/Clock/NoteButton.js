import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { LIMITS } from '../../../../rules/basics/limits.js';
import { noteTap } from '../../../../rules/hours/schemas.js';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { InlineForm } from '../../components/form/InlineForm';

const schema = noteTap.pick({ note: true });

/** The note is kept as it is typed, and goes to the shift when the sheet closes or the app next opens. */
export const NoteButton = ({ clock }) => {
  const [writing, setWriting] = useState(false);
  const { note, open, saveDraft } = clock;
  const inFront = useIsFocused();
  useEffect(() => {
    if (inFront && !writing) saveDraft();
    // Not on every render: `saveDraft` is new each time.
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [inFront, writing, open?.id, clock.entries.length]);

  const close = () => setWriting(false);
  const isOffered = open ? !clock.forgotten : Boolean(clock.place);
  return (
    <>
      {isOffered && (
        <Button
          grow
          look="secondary"
          label={note ? 'Change the note' : 'Add a note'}
          onPress={() => setWriting(true)}
        />
      )}
      {writing && (
        <BottomSheet title="Note" onClose={close}>
          <InlineForm schema={schema} initial={{ note }} onSave={close} submitLabel="Done">
            <Field
              name="note"
              label="Note"
              kind="long"
              hint="It stays with this shift."
              autoFocus
              maxLength={LIMITS.note}
              onValue={clock.typeNote}
            />
          </InlineForm>
        </BottomSheet>
      )}
    </>
  );
};
