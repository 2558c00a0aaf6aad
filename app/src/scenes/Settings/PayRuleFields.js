import { useState } from 'react';
import { pick } from '../../../../rules/basics/collections.js';
import { addDays } from '../../../../rules/basics/time.js';
import { BAND_DAYS, DAY_KEYS, PAID_DAYS_OFF, TIME_AND_A_THIRD } from '../../../../rules/pay/payRules.js';
import { PAY_PRESETS } from '../../../../rules/pay/presets.js';
import { Button } from '../../components/Button';
import { Choices } from '../../components/Choices';
import { useFormState } from '../../components/form/context';
import { Field } from '../../components/form/Field';
import { Labelled } from '../../components/form/Labelled';
import { Stepper } from '../../components/Stepper';
import { TickRow } from '../../components/TickRow';
import { Heading } from '../../components/Type';
import { dayName } from '../../utils/format';
import { BandFields, DayBandFields, HOURS, MultiplierChoices } from './BandFields';
import { presetOf } from './payRuleWords';
import { SampleWeek } from './SampleWeek';

const PRESETS = Object.entries(PAY_PRESETS).map(([value, { name }]) => ({ value, label: name }));
const USUAL_BREAK = { after_minutes: 360, minutes: 30 };
const USUAL_NIGHT = { from: '18:00', pct: TIME_AND_A_THIRD };

/** A tick that gives the form's `name` its `usual` value, or none. */
const Switch = ({ name, usual, ...row }) => {
  const { values, change } = useFormState();
  return <TickRow {...row} ticked={Boolean(values[name])} onChange={(on) => change(name, on ? usual : null)} />;
};

const DaysOff = () => {
  const { values, change } = useFormState();
  const set = (kind, on) =>
    change(
      'paid_off',
      Object.keys(PAID_DAYS_OFF).filter((each) => (each === kind ? on : values.paid_off.includes(each))),
    );
  return (
    <Labelled
      label="Which days off do you pay?"
      hint="A normal day at basic rate, for employees. Holiday is made up to their average week."
    >
      {Object.entries(PAID_DAYS_OFF).map(([kind, title]) => (
        <TickRow key={kind} title={title} ticked={values.paid_off.includes(kind)} onChange={(on) => set(kind, on)} />
      ))}
    </Labelled>
  );
};

const Detail = () => {
  const { values } = useFormState();
  return (
    <>
      <Heading>Overtime</Heading>
      <DayBandFields />
      <Switch
        name="week"
        usual={PAY_PRESETS.over40.week}
        title="After so many hours in the week"
        detail="Hours already paid as a day’s overtime are not counted again."
      />
      {values.week && <BandFields name="week" label="Hours in the week" />}
      <Heading>A normal day, in hours</Heading>
      {DAY_KEYS.map((key) => (
        <Field key={key} name={`normal_minutes.${key}`} label={`A normal ${BAND_DAYS[key]}`} kind={HOURS} />
      ))}
      <Heading>Early starts and half days</Heading>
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

/** A preset, then a few questions. The detail is folded away until it is asked for. */
export const PayRuleFields = () => {
  const { values, change, setValues } = useFormState();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Labelled label="Start from" hint="Overtime is for those paid by the hour whose terms say so.">
        <Choices
          label="Start from"
          options={PRESETS}
          value={presetOf(values)}
          onChange={(key) =>
            setValues({ ...values, ...pick(PAY_PRESETS[key], ['days', 'week', 'paid_off', 'normal_minutes']) })
          }
        />
      </Labelled>
      <SampleWeek />
      <DaysOff />
      <Switch name="nights" usual={USUAL_NIGHT} title="Pay more for nights" detail="For those who get overtime." />
      {values.nights && (
        <>
          <Field name="nights.from" label="A night is a first clock-in from" kind="time" hint="Until 04:00." />
          <MultiplierChoices name="nights" />
        </>
      )}
      <Switch
        name="standard_break"
        usual={USUAL_BREAK}
        title="Take off a standard break"
        detail="On a long enough day, less any rest that was tapped."
      />
      {values.standard_break && (
        <>
          <Field name="standard_break.minutes" label="Minutes of break" kind="number" />
          <Field name="standard_break.after_minutes" label="On days longer than, in hours" kind={HOURS} />
        </>
      )}
      <Labelled label="These rules apply from" hint="A week is priced whole, so they start on a Monday.">
        <Stepper
          unit="week"
          label={dayName(values.from, 'dddd D MMM YYYY')}
          onStep={(direction) => change('from', addDays(values.from, 7 * direction))}
        />
      </Labelled>
      {isOpen ? (
        <Detail />
      ) : (
        <Button look="secondary" label="Overtime bands and other detail" onPress={() => setOpen(true)} />
      )}
    </>
  );
};
