import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

const isAllowed = async () => {
  if (Platform.OS === 'ios') return (await Geolocation.requestAuthorization('whenInUse')) === 'granted';
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  return Object.values(
    await PermissionsAndroid.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]),
  ).includes('granted');
};

// No dialog interrupts a clock tap. Forcing the request lets plain GPS answer when Google's location accuracy is off.
const ANDROID = { showLocationDialog: false, forceRequestLocation: true };

export const readPosition = async (options) => {
  if (!(await isAllowed())) throw new Error('Location is not allowed.');
  return new Promise((resolve, reject) => Geolocation.getCurrentPosition(resolve, reject, { ...options, ...ANDROID }));
};
