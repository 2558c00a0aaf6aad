import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';

const LINGER_MS = 1500;

/**
 * Whether the screen is in front. A move does not wait for the redrawing that this causes: it is done in the background, and
 * for the screen being left, a moment late.
 */
export const useOnScreen = () => {
  const navigation = useNavigation();
  const [onScreen, setOnScreen] = useState(navigation.isFocused);
  useEffect(() => {
    let timer;
    const redraw = (inFront) => startTransition(() => setOnScreen(inFront));
    const follow = (inFront) => {
      clearTimeout(timer);
      if (inFront) redraw(true);
      else timer = setTimeout(redraw, LINGER_MS, false);
    };
    follow(navigation.isFocused());
    const stops = [
      navigation.addListener('focus', () => follow(true)),
      navigation.addListener('blur', () => follow(false)),
      () => clearTimeout(timer),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
  return onScreen;
};
