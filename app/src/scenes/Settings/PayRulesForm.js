import { pick } from '../../../../rules/basics/collections.js';
import { addDays, today, weekStart } from '../../../../rules/basics/time.js';
import { NO_PAY_RULES, payRulesOn } from '../../../../rules/pay/payRules.js';
import { PAY_PRESETS } from '../../../../rules/pay/presets.js';
import { payRulesChange } from '../../../../rules/pay/schemas.js';
import { Choices } from '../../components/Choices';
import { useFormState } from '../../components/form/context';
import { askIfNeeded } from '../../components/askIfNeeded';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { Labelled } from '../../components/form/Labelled';
import { toast } from '../../components/prompts';
import { Stepper } from '../../components/Stepper';
import { TickRow } from '../../components/TickRow';
import { Heading } from '../../components/Type';
import { useMe } from '../../queries/core';
import { usePayActions, usePayRules } from '../../queries/pay';
import { dayName } from '../../utils/format';
import { BandFields, DayBandFields, HOURS } from './BandFields';
import { presetOf } from './payRuleWords';
import { SampleWeek } from './SampleWeek';

const PRESETS = Object.entries(PAY_PRESETS).map(([value, { name }]) => ({ value, label: name }));
const USUAL_BREAK = { after_minutes: 360, minutes: 30 };

const Fields = () => {
  const { values, change, setValues } = useFormState();
  const toggle = (name, usual) => ({
    ticked: Boolean(values[name]),
    onChange: (on) => change(name, on ? usual : null),
  });
  return (
    <>
      <Labelled label="Start from" hint="Overtime is for those paid by the hour whose terms say so.">
        <Choices
          label="Start from"
          options={PRESETS}
          value={presetOf(values)}
          onChange={(key) => setValues({ ...values, ...pick(PAY_PRESETS[key], ['days', 'week']) })}
        />
      </Labelled>
      <SampleWeek />
      <Labelled label="These rules apply from" hint="A week is priced whole, so they start on a Monday.">
        <Stepper
          unit="week"
          label={dayName(values.from, 'dddd D MMM YYYY')}
          onStep={(direction) => change('from', addDays(values.from, 7 * direction))}
        />
      </Labelled>

      <Heading>Overtime</Heading>
      <DayBandFields />
      <TickRow
        title="After so many hours in the week"
        detail="Hours already paid as a day’s overtime are not counted again."
        {...toggle('week', PAY_PRESETS.over40.week)}
      />
      {values.week && <BandFields name="week" label="Hours in the week" />}

      <Heading>Breaks and early starts</Heading>
      <TickRow
        title="Take off a standard break"
        detail="On a long enough day, less any break that was tapped."
        {...toggle('standard_break', USUAL_BREAK)}
      />
      {values.standard_break && (
        <>
          <Field name="standard_break.minutes" label="Minutes of break" kind="number" />
          <Field name="standard_break.after_minutes" label="On days longer than, in hours" kind={HOURS} />
        </>
      )}
      <Field
        name="early_minutes"
        label="Early minutes not paid"
        kind="number"
        hint="Someone who clocks in up to this early is paid from their start time. 0 pays from the tap."
      />
      <Field
        name="half_day_minutes"
        label="Half a day is up to, in hours"
        kind={HOURS}
        hint="For those on a day rate."
      />
      <SampleWeek brief />
    </>
  );
};

/** With a `from` param it changes the rules that start then. Otherwise it starts new ones from the present rules. */
export const PayRulesForm = ({ route }) => {
  const { setRules, cancelRules } = usePayActions();
  const save = async (rules) => {
    await askIfNeeded(setRules(rules));
    toast('Saved. Hours are priced this way from now on');
  };
  const cancel = (rules) => askIfNeeded(cancelRules(rules));

  return (
    <EditOrCreate id={useMe().company_id} query={usePayRules()}>
      {(dated) => {
        const stored = dated.find((rules) => rules.from === route.params.from);
        const from = stored?.from ?? weekStart(today());
        const question = {
          title: 'Cancel these rules?',
          message: 'The rules before them carry on instead.',
          yes: 'Cancel them',
          no: 'Keep them',
        };
        return (
          <FormScreen
            title="How you pay"
            schema={payRulesChange}
            initial={{ ...pick(payRulesOn(dated, from), Object.keys(NO_PAY_RULES)), from }}
            toRequest={(values) => ({ ...values, moved_from: stored?.from, early_minutes: values.early_minutes ?? 0 })}
            onSave={save}
            remove={stored && { label: 'Cancel these rules', question, onRemove: () => cancel(stored) }}
          >
            <Fields />
          </FormScreen>
        );
      }}
    </EditOrCreate>
  );
};
