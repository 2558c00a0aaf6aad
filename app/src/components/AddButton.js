import { Plus } from 'lucide-react-native';
import styled from 'styled-components/native';
import { colours } from '../utils/theme';
import { Tap } from './Tap';

export const AddButton = ({ label, onPress }) => (
  <Disc aria-label={label} onPress={onPress}>
    <Plus size={32} color={colours.onBrand} />
  </Disc>
);

const Disc = styled(Tap)`
  position: absolute;
  right: 16px;
  bottom: 16px;
  width: 62px;
  height: 62px;
  border-radius: 31px;
  align-items: center;
  justify-content: center;
  background-color: ${colours.red};
`;
