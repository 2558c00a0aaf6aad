// The native half of react-native-geolocation-service, and the question that each platform asks before it.
import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { setAppState } from './appState';

const LEEDS = { latitude: 53.7997, longitude: -1.5492, accuracy: 12 };

const AS_NEW = {
  /** 'unasked', 'precise', 'rough' or 'refused'. */
  permission: 'precise',
  /** What the person answers, or a promise of it. */
  answer: 'precise',
  /** What a watch reports: { afterMs, ageMs, error } with any of the coordinates. */
  readings: [{}],
  questions: 0,
  isWatching: false,
};

export const gps = { ...AS_NEW, reset: () => Object.assign(gps, AS_NEW) };

const ask = async () => {
  gps.questions += 1;
  setAppState(Platform.OS === 'ios' ? 'inactive' : 'background');
  gps.permission = await gps.answer;
  setAppState('active');
};

const isAllowed = () => ['precise', 'rough'].includes(gps.permission);
const isGranted = (name) => (name.endsWith('FINE_LOCATION') ? gps.permission === 'precise' : isAllowed());

PermissionsAndroid.check = async (name) => isGranted(name);
PermissionsAndroid.requestMultiple = async (names) => {
  if (gps.permission !== 'refused' && !names.every(isGranted)) await ask();
  return Object.fromEntries(names.map((name) => [name, isGranted(name) ? 'granted' : 'never_ask_again']));
};

const report = ({ error, ageMs = 0, afterMs: _afterMs, ...coords }) =>
  error
    ? DeviceEventEmitter.emit('geolocationError', { code: error, message: '' })
    : DeviceEventEmitter.emit('geolocationDidChange', {
        coords: { ...LEEDS, ...coords },
        timestamp: Date.now() - ageMs,
      });

NativeModules.RNFusedLocation = {
  addListener: () => {},
  removeListeners: () => {},
  requestAuthorization: async () => {
    if (gps.permission === 'unasked') await ask();
    return isAllowed() ? 'granted' : 'denied';
  },
  // Readings on their way still arrive after a stop. Until the filter is lifted, a phone that stands still reports once.
  startObserving: ({ distanceFilter = 100 }) => {
    gps.isWatching = true;
    for (const reading of distanceFilter ? gps.readings.slice(0, 1) : gps.readings) {
      if (reading.afterMs) setTimeout(report, reading.afterMs, reading);
      else Promise.resolve(reading).then(report);
    }
  },
  stopObserving: () => (gps.isWatching = false),
};
