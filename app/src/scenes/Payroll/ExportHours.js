import * as z from 'zod';
import { date, datesInOrder } from '../../../../rules/basics/fields.js';
import { today, weekStart } from '../../../../rules/basics/time.js';
import { Banner } from '../../components/Banner';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateRangeFields } from '../../components/form/DateRangeFields';
import { InlineForm } from '../../components/form/InlineForm';
import { Screen } from '../../components/Screen';
import { shareHours } from '../../queries/payroll';

const schema = z.object({ from: date, to: date, detail: z.boolean() }).refine(...datesInOrder);

const LAYOUTS = [
  { value: false, label: 'Each person' },
  { value: true, label: 'Each entry' },
];

export const ExportHours = () => (
  <Screen title="Hours report">
    <Banner
      title="Not for paying wages"
      message="This report records nothing, so the same hours could be paid twice. Use a pay run, which takes each hour once."
    />
    <InlineForm
      schema={schema}
      initial={{ from: weekStart(today()), to: today(), detail: false }}
      onSave={shareHours}
      submitLabel="Export CSV"
    >
      <DateRangeFields />
      <ChoiceField name="detail" label="One row for" options={LAYOUTS} />
    </InlineForm>
  </Screen>
);
