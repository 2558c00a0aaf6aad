import { holidayRefusal } from '../../../../rules/holiday/schemas.js';
import { describeDates } from '../../../../rules/holiday/words.js';
import { BottomSheet } from '../../components/BottomSheet';
import { InlineForm } from '../../components/form/InlineForm';
import { ReasonField } from '../../components/form/ReasonField';
import { Body } from '../../components/Type';
import { dotted } from '../../utils/format';

const COMMON = ['Too many are off', 'We are too busy then', 'Not enough days left'];

export const DeclineSheet = ({ request, onSave, onClose }) => (
  <BottomSheet title="Decline time off" onClose={onClose}>
    <Body tone="muted">{dotted(request.name, describeDates(request))}</Body>
    <InlineForm schema={holidayRefusal} initial={{}} onSave={onSave} submitLabel="Send the answer">
      <ReasonField label="Reason (optional)" common={COMMON} />
    </InlineForm>
  </BottomSheet>
);
