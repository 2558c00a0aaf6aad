import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import Share from 'react-native-share';
import { keychain } from '../src/services/device/keychain';
import { shareText } from '../src/services/device/shareFile';
import { currentFix } from '../src/services/location';
import { files } from './support/blobUtil';

const answerLocationQuestion = (answer) =>
  Platform.OS === 'ios'
    ? Geolocation.requestAuthorization.mockResolvedValueOnce(answer.ios)
    : PermissionsAndroid.requestMultiple.mockImplementationOnce(async ([fine, coarse]) => ({
        [fine]: 'denied',
        [coarse]: answer.coarse,
      }));

const serverOfReleaseBuild = (address) => {
  let server;
  jest.replaceProperty(global, '__DEV__', false);
  jest.isolateModules(() => {
    require('react-native-config').PUTLOG_SERVER = address;
    server = require('../src/services/device/host').defaultServer;
  });
  jest.replaceProperty(global, '__DEV__', true);
  return server;
};

beforeEach(() => Geolocation.getCurrentPosition.mockClear());

test('a rough location is enough for a fix', async () => {
  answerLocationQuestion({ ios: 'granted', coarse: 'granted' });
  expect(await currentFix()).toEqual({ lat: 53.7997, lng: -1.5492, accuracy: 12 });
});

test('with location refused, the position is never read', async () => {
  answerLocationQuestion({ ios: 'denied', coarse: 'never_ask_again' });
  expect(await currentFix()).toBeNull();
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});

test('the keychain keeps a token with its owner until it is cleared', async () => {
  await keychain.write({ owner: 'tom', token: 'secret' });
  expect(await keychain.read()).toEqual({ owner: 'tom', token: 'secret' });
  await keychain.clear();
  expect(await keychain.read()).toBeNull();
});

test('an export is shared from the cache, the one folder that other apps may be lent', async () => {
  await shareText({ name: 'hours.csv', type: 'text/csv', text: 'Łukasz,£20' });
  expect(files.get('/cache/hours.csv').toString()).toBe('Łukasz,£20');
  expect(Share.open).toHaveBeenCalledWith({ url: 'file:///cache/hours.csv', type: 'text/csv', failOnCancel: false });
});

test('a release build takes its server only over https', () => {
  expect(serverOfReleaseBuild('https://putlog.example.com/app/')).toBe('https://putlog.example.com');
  expect(serverOfReleaseBuild('http://putlog.example.com')).toBe('');
});
