import { ActivityIndicator } from 'react-native';
import styled from 'styled-components/native';
import { colours, sizes } from '../utils/theme';
import { Tap } from './Tap';
import { Small, Strong } from './Type';
import { useAction } from './useAction';

const LOOKS = {
  primary: { fill: colours.brand, edge: colours.brand, tone: 'onBrand' },
  secondary: { fill: colours.sheet, edge: colours.outline, tone: 'good' },
  danger: { fill: colours.sheet, edge: colours.danger, tone: 'danger' },
  quiet: { fill: 'transparent', edge: 'transparent', tone: 'good' },
  header: { fill: 'transparent', edge: 'transparent', tone: 'onBrand' },
};

/** `onPress` may be async: the button spins meanwhile and shows any failure. `grow` shares a wrapping row with its neighbours.
 * `slim` is for a wide screen's tables. */
export const Button = ({ label, onPress, look = 'primary', Icon, grow, slim, ...props }) => {
  const [run, busy] = useAction(onPress);
  const { fill, edge, tone } = LOOKS[look];
  const Label = slim ? Small : Strong;
  return (
    <Frame
      onPress={() => run()}
      aria-label={label}
      aria-busy={busy}
      $fill={fill}
      $edge={edge}
      $grow={grow}
      $slim={slim}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[tone]} />
      ) : (
        Icon && <Icon size={20} color={colours[tone]} />
      )}
      <Label bold tone={tone} centred>
        {label}
      </Label>
    </Frame>
  );
};

const Frame = styled(Tap)`
  min-height: ${({ $slim }) => ($slim ? 24 : sizes.target + 4)}px;
  padding: ${({ $slim }) => ($slim ? '0px 4px' : '6px 12px')};
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
  border-radius: ${sizes.radius}px;
  border: 1px solid ${({ $edge }) => $edge};
  background-color: ${({ $fill }) => $fill};
  ${({ $grow }) => ($grow ? 'flex-grow: 1; flex-basis: 140px;' : '')}
`;
