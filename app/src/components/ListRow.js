import { ChevronRight } from 'lucide-react-native';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { colours, sizes } from '../utils/theme';
import { DateBlock } from './DateBlock';
import { Grow } from './Layout';
import { Tap } from './Tap';
import { Small, Strong } from './Type';

/** A pale card in a list. `date` or `Icon` goes on the left, `end` on the right, and children under the text. */
export const ListRow = ({ title, detail, date, Icon, end, onPress, children, ...props }) => (
  <Frame as={onPress ? Tap : View} onPress={onPress} {...props}>
    {Boolean(date) && <DateBlock date={date} />}
    {Icon && <Icon size={24} color={colours.good} />}
    <Grow>
      <Strong>{title}</Strong>
      {Boolean(detail) && <Small>{detail}</Small>}
      {children}
    </Grow>
    {end ?? (onPress && <ChevronRight size={22} color={colours.muted} />)}
  </Frame>
);

const Frame = styled.View`
  min-height: 60px;
  padding: 10px 14px;
  flex-direction: row;
  align-items: center;
  gap: 12px;
  border-radius: ${sizes.radius}px;
  background-color: ${colours.card};
`;
