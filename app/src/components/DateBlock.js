import styled from 'styled-components/native';
import { dayName } from '../utils/format';
import { Strong, Tiny } from './Type';

export const DateBlock = ({ date }) => (
  <Block>
    <Tiny>{dayName(date, 'ddd').toUpperCase()}</Tiny>
    <Day>{dayName(date, 'D')}</Day>
    <Tiny tone="danger">{dayName(date, 'MMM').toUpperCase()}</Tiny>
  </Block>
);

const Block = styled.View`
  min-width: 36px;
  align-items: center;
`;

const Day = styled(Strong)`
  font-size: 21px;
  line-height: 23px;
`;
