import { dayCount } from '../../../../rules/hours/schemas.js';
import { askIfNeeded } from '../../components/askIfNeeded';
import { BottomSheet } from '../../components/BottomSheet';
import { ChoiceField } from '../../components/form/ChoiceField';
import { InlineForm } from '../../components/form/InlineForm';
import { ReasonField } from '../../components/form/ReasonField';
import { useDecisions } from '../../queries/entries';
import { daysInWords } from '../../utils/payWords';

const COUNTS = [0, 1, 2, 3, 4].map((halves) => ({ value: halves, label: daysInWords(halves) }));
const REASONS = ['Job and finish', 'A long day', 'Sent home', 'Tapped by mistake'];

export const DayCountSheet = ({ entry, onClose }) => {
  const { countDay } = useDecisions();
  return (
    <BottomSheet title="Count this day as" onClose={onClose}>
      <InlineForm
        schema={dayCount.omit({ version: true })}
        initial={{ half_days: entry.day_count?.half_days ?? 2 }}
        onSave={(values) => askIfNeeded(countDay(entry, values)).then(onClose)}
        submitLabel="Count it"
      >
        <ChoiceField name="half_days" label="At the day rate" options={COUNTS} />
        <ReasonField label="Reason" common={REASONS} />
      </InlineForm>
    </BottomSheet>
  );
};
