import { today } from '../../../../rules/basics/time.js';
import { issueReturn } from '../../../../rules/equipment/schemas.js';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { InlineForm } from '../../components/form/InlineForm';
import { ask } from '../../components/prompts';
import { Body } from '../../components/Type';
import { useEquipmentActions } from '../../queries/equipment';
import { dotted } from '../../utils/format';
import { UndoReturn } from './UndoReturn';
import { datesOf, whatWasIssued } from './wording';

const REMOVE = {
  title: 'Remove this record?',
  message: 'Do this only if it was entered by mistake.',
  yes: 'Remove',
  danger: true,
};

export const ReturnSheet = ({ issue, onClose }) => {
  const { takeBack, removeIssue } = useEquipmentActions();
  const confirmRemove = async () => {
    if (await ask(REMOVE)) await removeIssue(issue.id).then(onClose);
  };
  return (
    <BottomSheet title={whatWasIssued(issue)} onClose={onClose}>
      <Body>{dotted(issue.user_name, datesOf(issue))}</Body>
      {!issue.returned_on && (
        <InlineForm
          schema={issueReturn}
          initial={{ returned_on: today() }}
          onSave={(values) => takeBack(issue.id, values).then(onClose)}
          submitLabel="Record return"
        >
          <Field name="returned_on" label="Returned on" kind="date" />
        </InlineForm>
      )}
      {Boolean(issue.returned_on) && <UndoReturn issue={issue} onDone={onClose} />}
      <Button label="Remove record" look="danger" onPress={confirmRemove} />
    </BottomSheet>
  );
};
