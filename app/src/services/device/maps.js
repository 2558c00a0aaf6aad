import { Platform } from 'react-native';

export const usesAppleMaps = Platform.OS === 'ios';
