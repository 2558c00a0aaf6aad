import { Check } from 'lucide-react-native';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { colours, sizes } from '../utils/theme';
import { Across } from './Layout';
import { Tap } from './Tap';
import { Body } from './Type';

const CENTRED = { justifyContent: 'center' };

/** One of a few options ({ value, label }), each a single tap. `scrolls` keeps them on one line. */
export const Choices = ({ label, options, value, onChange, scrolls, centred }) => {
  const group = (
    <Across role="radiogroup" aria-label={label} $wrap={!scrolls} $gap={8} style={centred && CENTRED}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Option
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            $chosen={chosen}
            onPress={() => onChange(option.value)}
          >
            {chosen && <Check size={16} strokeWidth={3} color={colours.onBrand} />}
            <Body bold tone={chosen ? 'onBrand' : 'text'}>
              {option.label}
            </Body>
          </Option>
        );
      })}
    </Across>
  );
  if (!scrolls) return group;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
      {group}
    </ScrollView>
  );
};

const Option = styled(Tap)`
  min-height: ${sizes.target}px;
  min-width: ${sizes.target}px;
  max-width: 100%;
  padding: 4px 14px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 5px;
  border-radius: 24px;
  background-color: ${({ $chosen }) => ($chosen ? colours.brand : colours.card)};
`;
