import NetInfo from '@react-native-community/netinfo';
import Share from 'react-native-share';
import { keychain } from '../src/services/device/keychain';
import { watchNetwork } from '../src/services/device/network';
import { shareText } from '../src/services/device/shareFile';
import { files } from './support/blobUtil';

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

test('a change of connection prompts a retry, Wi-Fi to mobile included, and nothing is probed', () => {
  const retry = jest.fn();
  watchNetwork(retry);
  const [report] = NetInfo.addEventListener.mock.lastCall;
  const retriesAfter = (type, isConnected) => {
    report({ type, isConnected });
    return retry.mock.calls.length;
  };
  const connections = [
    ['wifi', true],
    ['wifi', true],
    ['cellular', true],
    ['none', false],
    ['cellular', true],
  ];
  expect(connections.map((connection) => retriesAfter(...connection))).toEqual([0, 0, 1, 2, 3]);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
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
