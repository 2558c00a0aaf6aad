import { ChevronRight } from 'lucide-react-native';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { sizes, tones } from '../utils/theme';
import { Grow } from './Layout';
import { Tap } from './Tap';
import { Body, Small } from './Type';
import { useAnnouncement } from './useAnnouncement';

/** Something that needs attention. With `onPress` it is a button, and `action` names what that does. */
export const Banner = ({ title, message, tone = 'warn', action, onPress, children, ...props }) => {
  const ink = { color: tones[tone].text };
  const isSpoken = props.role === 'alert' || 'aria-live' in props;
  useAnnouncement(isSpoken && [title, message].filter(Boolean).join('. '));
  return (
    <Frame
      as={onPress ? Tap : View}
      aria-live={isSpoken ? 'polite' : undefined}
      onPress={onPress}
      $fill={tones[tone].fill}
      {...props}
    >
      <Grow>
        {Boolean(title) && <Body bold>{title}</Body>}
        {Boolean(message) && <Small style={ink}>{message}</Small>}
        {children}
      </Grow>
      {Boolean(action) && (
        <Small bold style={ink}>
          {action}
        </Small>
      )}
      {onPress && <ChevronRight size={20} color={ink.color} />}
    </Frame>
  );
};

const Frame = styled.View`
  min-height: ${sizes.target}px;
  padding: 11px 14px;
  flex-direction: row;
  align-items: center;
  gap: 4px;
  border-radius: ${sizes.radius}px;
  background-color: ${({ $fill }) => $fill};
`;
