import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;

const WATCH = {
  enableHighAccuracy: true,
  // Left alone, it reports only after 100 metres, and on Android only every 10 seconds.
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 500,
  // No dialog interrupts a clock tap. Forcing the request lets plain GPS answer when Google's location accuracy is off.
  showLocationDialog: false,
  forceRequestLocation: true,
};

/** Android reports the app as in the background for as long as its own question is up. */
export const questionHidesApp = Platform.OS === 'android';

/** Asks, if it has not been settled. Someone who allowed only a rough location is not asked for more at each tap. */
export const mayLocate = async () => {
  if (Platform.OS === 'ios') return (await Geolocation.requestAuthorization('whenInUse')) === 'granted';
  if (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION)) return true;
  const answers = await PermissionsAndroid.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  return Object.values(answers).includes('granted');
};

/** Returns the way to stop. An error does not end a watch: an iPhone reports one while it is still looking. */
export const watchPosition = (onPosition) => {
  const id = Geolocation.watchPosition(onPosition, null, WATCH);
  return () => Geolocation.clearWatch(id);
};
