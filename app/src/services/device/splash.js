import BootSplash from 'react-native-bootsplash';

export const hideSplash = () => BootSplash.hide({ fade: true });
