import { getIn } from 'formik';
import { Trash2 } from 'lucide-react-native';
import { useState } from 'react';
import { sortBy, unique } from '../../../../rules/basics/collections.js';
import { hoursAndMinutes } from '../../../../rules/basics/time.js';
import { readHours } from '../../../../rules/basics/typed.js';
import { BAND_DAYS, DAY_KEYS, TIME_AND_A_THIRD } from '../../../../rules/pay/payRules.js';
import { Button } from '../../components/Button';
import { Choices } from '../../components/Choices';
import { useFormState } from '../../components/form/context';
import { Field } from '../../components/form/Field';
import { KINDS } from '../../components/form/kinds';
import { IconButton } from '../../components/IconButton';
import { Across, Column, Grow } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { inWords } from '../../utils/format';
import { multiplierName } from '../../utils/payWords';
import { describeBands } from './payRuleWords';

const MOST_BANDS = 4;
const USUAL_MULTIPLIERS = [125, TIME_AND_A_THIRD, 150, 200];

/** A length of time typed in hours, as 8, 7.5 or 7:30. */
export const HOURS = { read: readHours, show: hoursAndMinutes, input: { ...KINDS.time.input, placeholder: 'h:mm' } };

/** The band at `name` in the form. */
export const BandFields = ({ name, label, onRemove }) => {
  return (
    <Column $gap={8}>
      <Across $gap={0} style={AT_THE_FOOT}>
        <Grow>
          <Field name={`${name}.after_minutes`} label={label} kind={HOURS} />
        </Grow>
        <Grow style={PERCENT}>
          <Field name={`${name}.pct`} label="Percent" kind="number" />
        </Grow>
        {onRemove && <IconButton Icon={Trash2} label={`Remove: ${label}`} tone="danger" onPress={onRemove} />}
      </Across>
      <MultiplierChoices name={name} />
    </Column>
  );
};

export const MultiplierChoices = ({ name }) => {
  const { values, change } = useFormState();
  const multipliers = sortBy(unique([...USUAL_MULTIPLIERS, getIn(values, name).pct]).filter(Boolean), (pct) => pct);
  const options = multipliers.map((pct) => ({ value: pct, label: inWords(multiplierName(pct)) }));
  return (
    <Choices
      label="Pay"
      options={options}
      value={getIn(values, name).pct}
      onChange={(pct) => change(`${name}.pct`, pct)}
    />
  );
};

/** Each day's bands in words. A tap opens that day's fields. */
export const DayBandFields = () => {
  const { values, change } = useFormState();
  const [openKey, open] = useState(null);
  const setBands = (keys, bands) =>
    change('days', { ...values.days, ...Object.fromEntries(keys.map((key) => [key, bands])) });

  const fieldsFor = (key, bands = []) => {
    const last = bands[bands.length - 1];
    const next = last
      ? { after_minutes: last.after_minutes + 240, pct: Math.max(200, last.pct) }
      : { after_minutes: 480, pct: 150 };
    const weekdays = DAY_KEYS.slice(0, 5);
    return (
      <Column>
        {bands.map((_, index) => (
          <BandFields
            key={`${index} of ${bands.length}`}
            name={`days.${key}.${index}`}
            label={index ? 'Then, after this many hours' : 'After this many hours'}
            onRemove={() =>
              setBands(
                [key],
                bands.filter((band) => band !== bands[index]),
              )
            }
          />
        ))}
        <Across $wrap>
          {bands.length < MOST_BANDS && (
            <Button grow look="secondary" label="Add a band" onPress={() => setBands([key], [...bands, next])} />
          )}
          {weekdays.includes(key) && (
            <Button grow look="secondary" label="Use Monday to Friday" onPress={() => setBands(weekdays, bands)} />
          )}
        </Across>
      </Column>
    );
  };

  return Object.entries(BAND_DAYS).map(([key, name]) => (
    <Column key={key} $gap={8}>
      <ListRow
        title={name}
        detail={describeBands(key, values.days[key])}
        aria-expanded={key === openKey}
        onPress={() => open(key === openKey ? null : key)}
      />
      {key === openKey && fieldsFor(key, values.days[key])}
    </Column>
  ));
};

const AT_THE_FOOT = { alignItems: 'flex-end' };
const PERCENT = { flexGrow: 0.45, marginLeft: 8 };
