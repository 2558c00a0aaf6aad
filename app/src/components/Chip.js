import styled from 'styled-components/native';
import { tones } from '../utils/theme';
import { Small } from './Type';

/** A word or two of status. `tone` is plain, good, warn or danger. */
export const Chip = ({ label, tone = 'plain' }) => (
  <Pill $fill={tones[tone].fill}>
    <Small bold centred style={{ color: tones[tone].text }}>
      {label}
    </Small>
  </Pill>
);

const Pill = styled.View`
  padding: 4px 10px;
  flex-shrink: 1;
  border-radius: 14px;
  background-color: ${({ $fill }) => $fill};
`;
