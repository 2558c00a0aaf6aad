import styled from 'styled-components/native';
import { colours } from '../../utils/theme';

/** What a signature is drawn and shown on. It is white in dark mode too, as the ink is part of the stored file. */
export const Paper = styled.View`
  width: ${({ $small }) => ($small ? '200px' : '100%')};
  aspect-ratio: 1.5;
  justify-content: center;
  overflow: hidden;
  border-radius: 12px;
  border: 1px solid ${colours.outline};
  background-color: ${colours.onBrand};
`;
