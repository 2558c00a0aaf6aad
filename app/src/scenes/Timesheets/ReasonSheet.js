import { question } from '../../../../rules/hours/schemas.js';
import { BottomSheet } from '../../components/BottomSheet';
import { InlineForm } from '../../components/form/InlineForm';
import { ReasonField } from '../../components/form/ReasonField';
import { Body } from '../../components/Type';

const schema = question;

/** Asks for a reason, then calls `onSave({ reason })`. It holds no version, so it carries on if the entry changes beneath it. */
export const ReasonSheet = ({ title, message, label = 'Reason', common, submitLabel, onSave, onClose }) => (
  <BottomSheet title={title} onClose={onClose}>
    {Boolean(message) && <Body tone="muted">{message}</Body>}
    <InlineForm schema={schema} initial={{}} onSave={onSave} submitLabel={submitLabel}>
      <ReasonField label={label} common={common} />
    </InlineForm>
  </BottomSheet>
);
