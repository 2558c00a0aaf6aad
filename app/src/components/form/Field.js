import { Minus, Plus } from 'lucide-react-native';
import { useState } from 'react';
import styled from 'styled-components/native';
import { refusalOf } from '../../../../rules/basics/refusal.js';
import { colours, fonts, sizes } from '../../utils/theme';
import { IconButton } from '../IconButton';
import { Across } from '../Layout';
import { useBinding, useFormState } from './context';
import { KINDS } from './kinds';
import { Labelled } from './Labelled';

/** A typed field. `kind` is a name in KINDS, or an object like those. It keeps the text as typed and gives the form the clean value. */
export const Field = ({ name, label, hint, kind = 'text', onValue, ...inputProps }) => {
  const { read = String, show = String, step, input } = KINDS[kind] ?? kind;
  const { submit } = useFormState();
  const [typed, setTyped] = useState(null);
  const { value = null, error, change: store } = useBinding(name, label, typed?.problem);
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

  return (
    <Labelled label={label} hint={hint} error={error}>
      <Box $gap={0} $wrong={Boolean(error)}>
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={typed?.text ?? (value === null ? '' : show(value))}
          onChangeText={onChangeText}
          onSubmitEditing={input?.multiline ? undefined : submit}
          placeholderTextColor={colours.muted}
          style={fonts.medium}
          $tall={input?.multiline}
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
      </Box>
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
  padding: 12px;
  border-radius: 12px;
  font-size: 17px;
  color: ${colours.text};
  text-align-vertical: ${({ $tall }) => ($tall ? 'top' : 'center')};
`;
