import { useWindowDimensions } from 'react-native';
import { sizes } from './theme';

export const useWide = () => useWindowDimensions().width >= sizes.wideFrom;
