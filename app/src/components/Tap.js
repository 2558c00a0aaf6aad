import { Pressable } from 'react-native';

const PRESSED = { opacity: 0.6 };
const DISABLED = { opacity: 0.45 };

/** Anything that can be tapped. It dims while pressed. */
export const Tap = ({ style, role = 'button', disabled, ...props }) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [style, pressed && PRESSED, disabled && DISABLED]}
    {...props}
  />
);
