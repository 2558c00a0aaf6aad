import { CalendarDays, Minus, Plus } from 'lucide-react-native';
import { useState } from 'react';
import styled from 'styled-components/native';
import { refusalOf } from '../../../../rules/basics/refusal.js';
import { colours, fonts, sizes } from '../../utils/theme';
import { IconButton } from '../IconButton';
import { Across } from '../Layout';
import { CalendarPicker } from './CalendarPicker';
import { useBinding, useFormState } from './context';
import { KINDS } from './kinds';
import { Labelled } from './Labelled';

/**
 * A typed field. `kind` is a name in KINDS, or an object like those. It keeps the text as typed and gives the form the clean value.
 * A date has a calendar, unless `onCalendar` opens another.
 */
export const Field = ({ name, label, hint, kind = 'text', onValue, onCalendar, ...inputProps }) => {
  const { read = String, show = String, step, calendar, input } = KINDS[kind] ?? kind;
  const { submit } = useFormState();
  const [typed, setTyped] = useState(null);
  const [picking, setPicking] = useState(false);
  const { value = null, error, change: store } = useBinding(name, label, typed?.problem, show);
  const change = (next) => {
    store(next);
    onValue?.(next);
  };
  // A value set from outside, by an arrow or a one-tap choice, replaces what was typed.
  if (typed && typed.value !== value) setTyped(null);

  const onChangeText = (text) => {
    let clean = null;
    const refusal = text.trim() ? refusalOf(() => (clean = read(text))) : null;
    setTyped({ text, value: clean, problem: refusal?.message });
    change(clean);
  };
  // Once left, a date shows how it was read, year and all.
  const onBlur = () => calendar && !typed?.problem && setTyped(null);
  const pick = (date) => {
    change(date);
    setPicking(false);
  };

  return (
    <Labelled label={label} hint={hint} error={error}>
      <Box $gap={0} $wrong={Boolean(error)}>
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={typed?.text ?? (value === null ? '' : show(value))}
          onChangeText={onChangeText}
          onBlur={onBlur}
          onSubmitEditing={input?.multiline ? undefined : submit}
          placeholderTextColor={colours.muted}
          style={fonts.medium}
          $tall={input?.multiline}
          $crowded={calendar}
          {...input}
          {...inputProps}
        />
        {step && (
          <IconButton
            Icon={Minus}
            label={`${label}: a ${step.unit} ${step.words?.[0] ?? 'earlier'}`}
            onPress={() => change(step.by(value, -1))}
          />
        )}
        {step && (
          <IconButton
            Icon={Plus}
            label={`${label}: a ${step.unit} ${step.words?.[1] ?? 'later'}`}
            onPress={() => change(step.by(value, 1))}
          />
        )}
        {calendar && (
          <IconButton
            Icon={CalendarDays}
            label={`${label}: calendar`}
            onPress={onCalendar ?? (() => setPicking(!picking))}
          />
        )}
      </Box>
      {picking && <CalendarPicker month={value} from={value} onPick={pick} />}
    </Labelled>
  );
};

export const Box = styled(Across)`
  border-radius: 12px;
  border: 1px solid ${({ $wrong }) => ($wrong ? colours.danger : colours.outline)};
`;

const Input = styled.TextInput`
  flex: 1;
  min-width: 0px;
  min-height: ${({ $tall }) => ($tall ? 96 : sizes.target + 2)}px;
  padding: 12px ${({ $crowded }) => ($crowded ? 0 : 12)}px 12px 12px;
  border-radius: 12px;
  font-size: 17px;
  color: ${colours.text};
  text-align-vertical: ${({ $tall }) => ($tall ? 'top' : 'center')};
`;
