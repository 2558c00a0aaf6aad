import { Pressable } from 'react-native';
import styled from 'styled-components/native';
import { Strong } from '../../components/Type';
import { useAction } from '../../components/useAction';
import { useRest } from '../../components/useRest';
import { colours } from '../../utils/theme';

const REST_MS = 2000;
const PRESSED = { transform: [{ scale: 0.96 }] };

/** It rests for a moment after a tap, so that a double tap in gloves does not clock straight out again. */
export const BigButton = ({ label, fill, onPress, children }) => {
  const [resting, rest] = useRest(REST_MS);
  const [press] = useAction(() => {
    onPress();
    rest();
  });

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={resting}
      onPress={press}
      style={({ pressed }) => pressed && PRESSED}
    >
      <Ring>
        <Disc $fill={fill}>
          {children}
          <Label centred tone="onBrand" maxFontSizeMultiplier={1.2}>
            {label}
          </Label>
        </Disc>
      </Ring>
    </Pressable>
  );
};

const Ring = styled.View`
  padding: 7px;
  border-radius: 120px;
  background-color: ${colours.card};
`;

const Disc = styled.View`
  width: 220px;
  height: 220px;
  padding: 14px;
  border-radius: 110px;
  align-items: center;
  justify-content: center;
  gap: 4px;
  background-color: ${({ $fill }) => $fill};
`;

const Label = styled(Strong)`
  font-size: 27px;
  line-height: 32px;
`;
