import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

const LINGER_MS = 1500;

/** Whether the screen is in front. It turns false a moment late, so that the screen being left does not redraw while the next one opens. */
export const useOnScreen = () => {
  const navigation = useNavigation();
  const [onScreen, setOnScreen] = useState(navigation.isFocused);
  useEffect(() => {
    let timer;
    const follow = (inFront) => {
      clearTimeout(timer);
      if (inFront) setOnScreen(true);
      else timer = setTimeout(setOnScreen, LINGER_MS, false);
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
