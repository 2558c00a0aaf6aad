import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from './theme';

export const useWide = () => useWindowDimensions().width >= sizes.wideFrom;

/** The width of a screen's white sheet, known before it is laid out, so that drawings are right the first time. */
export const useSheetWidth = () => {
  const { left, right } = useSafeAreaInsets();
  return useWindowDimensions().width - left - right - (useWide() ? sizes.sideBar : 0);
};
