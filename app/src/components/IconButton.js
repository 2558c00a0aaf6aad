import styled from 'styled-components/native';
import { colours, sizes } from '../utils/theme';
import { Tap } from './Tap';

export const IconButton = ({ Icon, label, tone = 'good', ...props }) => (
  <Square aria-label={label} {...props}>
    <Icon size={26} color={colours[tone]} />
  </Square>
);

const Square = styled(Tap)`
  width: ${sizes.target}px;
  height: ${sizes.target}px;
  align-items: center;
  justify-content: center;
`;
