import { Dimensions, Keyboard } from 'react-native';

/** How much of the foot of the screen the keyboard covers. Android's own figure leaves out its navigation bar. */
export const keyboardHeight = () =>
  Keyboard.isVisible() ? Dimensions.get('screen').height - Keyboard.metrics().screenY : 0;

export const watchKeyboard = (listener) => {
  const watches = ['keyboardDidShow', 'keyboardDidHide'].map((event) => Keyboard.addListener(event, listener));
  return () => watches.forEach((watch) => watch.remove());
};
