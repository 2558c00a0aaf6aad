import styled from 'styled-components/native';
import { colours, sizes } from '../utils/theme';

export const Column = styled.View`
  gap: ${({ $gap = 12 }) => $gap}px;
`;

/** Side by side. `$wrap` lets items go on to another line; `$spread` pushes them apart. */
export const Across = styled.View`
  flex-direction: row;
  align-items: ${({ $top }) => ($top ? 'flex-start' : 'center')};
  flex-wrap: ${({ $wrap }) => ($wrap ? 'wrap' : 'nowrap')};
  justify-content: ${({ $spread }) => ($spread ? 'space-between' : 'flex-start')};
  gap: ${({ $gap = 10 }) => $gap}px;
`;

/** Takes the room that its neighbours leave. */
export const Grow = styled.View`
  flex: 1;
  min-width: 0px;
`;

export const Card = styled(Column)`
  background-color: ${colours.card};
  border-radius: ${sizes.radius}px;
  padding: 14px;
`;
