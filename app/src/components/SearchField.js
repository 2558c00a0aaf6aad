import { Search } from 'lucide-react-native';
import styled from 'styled-components/native';
import { colours, fonts, sizes } from '../utils/theme';
import { Across } from './Layout';

export const SearchField = ({ label, value, onChange }) => (
  <Pill>
    <Search size={20} color={colours.muted} />
    <Input
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colours.muted}
      value={value}
      onChangeText={onChange}
      inputMode="search"
      autoCorrect={false}
      maxLength={200}
      style={fonts.medium}
    />
  </Pill>
);

const Pill = styled(Across)`
  padding-left: 16px;
  border-radius: 24px;
  background-color: ${colours.card};
`;

const Input = styled.TextInput`
  flex: 1;
  min-width: 0px;
  min-height: ${sizes.target}px;
  padding: 0px 8px;
  border-radius: 24px;
  font-size: 16px;
  color: ${colours.text};
`;
