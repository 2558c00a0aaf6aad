import styled from 'styled-components/native';
import { Across, Grow } from '../../components/Layout';
import { Body, Small } from '../../components/Type';

/** One line of an account: what it is on the left, and its figure on the right. */
export const Amount = ({ label, detail, value, bold, tone }) => (
  <Across $top accessible role="group" aria-label={[label, detail, value].filter(Boolean).join(', ')}>
    <Grow>
      <Body bold={bold}>{label}</Body>
      {Boolean(detail) && <Small>{detail}</Small>}
    </Grow>
    <Figure bold={bold} tone={tone}>
      {value}
    </Figure>
  </Across>
);

const Figure = styled(Body)`
  flex-shrink: 0;
  max-width: 60%;
  text-align: right;
  font-variant: tabular-nums;
`;
