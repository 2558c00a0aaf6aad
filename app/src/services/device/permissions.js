import { Linking, Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

const NAMES = Platform.select({
  ios: { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE },
  android: { camera: PERMISSIONS.ANDROID.CAMERA, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO },
});

/** Asks, if it has not been settled, whether the app may use the 'camera' or the 'microphone'. */
export const mayUse = async (device) => {
  const result = await request(NAMES[device]);
  if (result === RESULTS.UNAVAILABLE) throw new Error(`No ${device} is available on this phone.`);
  return result === RESULTS.GRANTED;
};

export const openSettings = () => Linking.openSettings();
