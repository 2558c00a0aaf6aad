// Stand-ins for the libraries that need a phone, so that the app's own adapters in services/device run as written.
// A test changes what one does by importing the library: `launchCamera.mockResolvedValueOnce(…)`.
import 'react-native-gesture-handler/jestSetup.js';
import '@shopify/flash-list/jestSetup.js';
import '../../../node_modules/@react-native-documents/picker/jest/build/jest/setup.js';
import './gps';
import './notificationCentre';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock.js'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-blob-util', () => require('./blobUtil').blobUtil);
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-config', () => ({ PUTLOG_SERVER: 'https://putlog.test' }));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn(async () => {}) }));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true, message: '' })) }));
jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async ({ fileName }) => ({ filePath: `/cache/${fileName}.pdf` })),
}));
jest.mock('react-native-passkey', () => ({
  Passkey: { isSupported: jest.fn(() => true), create: jest.fn(), get: jest.fn() },
}));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn(), captureMessage: jest.fn() }));

jest.mock('react-native-keychain/lib/commonjs/NativeKeychainManager', () => {
  const secrets = new Map();
  return {
    getGenericPasswordForOptions: jest.fn(async ({ service }) => secrets.get(service) ?? false),
    setGenericPasswordForOptions: async ({ service }, username, password) =>
      secrets.set(service, { username, password }) && { service },
    resetGenericPasswordForOptions: async ({ service }) => secrets.delete(service),
  };
});

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(async () => ({ didCancel: true })),
  launchImageLibrary: jest.fn(async () => ({ didCancel: true })),
}));

// The sound library's native half. MMKV, which also runs on Nitro, keeps its values in memory by itself under Jest.
jest.mock('react-native-nitro-modules', () => {
  const calls = ['startRecorder', 'stopRecorder', 'startPlayer', 'stopPlayer'].map((name) => [
    name,
    jest.fn(async (uri = '') => uri),
  ]);
  const listeners = ['RecordBack', 'PlayBack', 'PlaybackEnd'].flatMap((event) => [
    `add${event}Listener`,
    `remove${event}Listener`,
  ]);
  const sound = Object.fromEntries([
    ...calls,
    ...[...listeners, 'setSubscriptionDuration'].map((name) => [name, jest.fn()]),
  ]);
  return { NitroModules: { createHybridObject: () => sound } };
});

// awake.js's way to the iPhone's AppDelegate.
jest.mock('react-native/Libraries/Settings/Settings', () => ({ default: { set: jest.fn() } }));

// React Navigation's stack reads this deprecated module as it loads, which would print a warning in every test file.
Object.defineProperty(require('react-native'), 'InteractionManager', {
  value: require('react-native/Libraries/Interaction/InteractionManager').default,
});
