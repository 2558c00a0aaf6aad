import styled from 'styled-components/native';
import { colours, sizes } from '../utils/theme';
import { Tap } from './Tap';
import { Small } from './Type';

export const PillTabs = ({ options, value, onChange }) => (
  <Track role="tablist">
    {options.map((option) => (
      <Thumb
        key={option.value}
        role="tab"
        aria-selected={option.value === value}
        $on={option.value === value}
        onPress={() => onChange(option.value)}
      >
        <Small bold tone={option.value === value ? 'red' : 'onBrand'} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {option.label}
        </Small>
      </Thumb>
    ))}
  </Track>
);

const Track = styled.View`
  flex-direction: row;
  max-width: 560px;
  margin: 0px ${sizes.gutter}px 10px;
  border-radius: 24px;
  background-color: ${colours.brandDark};
`;

const Thumb = styled(Tap)`
  flex-grow: 1;
  min-height: ${sizes.target}px;
  align-items: center;
  justify-content: center;
  padding: 0px 3px;
  border-radius: 24px;
  border: 4px solid ${colours.brandDark};
  background-color: ${({ $on }) => ($on ? colours.onBrand : colours.brandDark)};
`;
