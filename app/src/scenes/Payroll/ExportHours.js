import * as z from 'zod';
import { date, datesInOrder } from '../../../../rules/basics/fields.js';
import { today, weekStart } from '../../../../rules/basics/time.js';
import { ChoiceField } from '../../components/form/ChoiceField';
import { Field } from '../../components/form/Field';
import { InlineForm } from '../../components/form/InlineForm';
import { Screen } from '../../components/Screen';
import { Body } from '../../components/Type';
import { shareHours } from '../../queries/payroll';

const schema = z.object({ from: date, to: date, detail: z.boolean() }).refine(...datesInOrder);

const LAYOUTS = [
  { value: false, label: 'Each person' },
  { value: true, label: 'Each entry' },
];

export const ExportHours = () => (
  <Screen title="Export hours">
    <Body tone="muted">
      A report of approved hours. It records nothing, so for wages use a pay run, which takes each hour once.
    </Body>
    <InlineForm
      schema={schema}
      initial={{ from: weekStart(today()), to: today(), detail: false }}
      onSave={shareHours}
      submitLabel="Export CSV"
    >
      <Field name="from" label="First day" kind="date" />
      <Field name="to" label="Last day" kind="date" />
      <ChoiceField name="detail" label="One row for" options={LAYOUTS} />
    </InlineForm>
  </Screen>
);
