// The phone app's entry file, woken with no screen, against the real server.
import { randomUUID } from 'node:crypto';
import { smallFirm } from '../../api/test/support/firm.js';
import { addDays, londonTime, MINUTE, today, toInstant } from '../../rules/basics/time.js';
import { startRealServer } from './support/realServer';

jest.mock('../src/App', () => ({}));

let server;
let firm;
let hasSignal;

// React Native's, over Node's `fetch`.
class XMLHttpRequest {
  headers = {};
  open = (method, url) => Object.assign(this, { method, url });
  setRequestHeader = (name, value) => (this.headers[name] = value);
  abort = () => this.onabort();
  send = async (body) => {
    const { method, headers } = this;
    const response = hasSignal && (await fetch(this.url, { method, headers, body }).catch(() => null));
    if (!response) return this.onerror();
    Object.assign(this, { status: response.status, responseText: await response.text() });
    return this.onload();
  };
}

// The native half of react-native-background-fetch.
const newScheduler = () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  addListener() {},
  removeListeners() {},
});

/** Loads the bundle afresh, as a phone does to wake an app that was closed, with `who` signed in from before. */
const closedPhoneOf = async (who) => {
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } = require('react-native');
  require('./support/gps');
  const { centre } = require('./support/notificationCentre');
  const registered = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const scheduler = newScheduler();
  NativeModules.RNBackgroundFetch = scheduler;

  const user = await who.get('/me');
  await require('../src/services/device/keychain').keychain.write({ owner: user.id, token: who.token });
  require('../src/services/stored').stored.write('session', JSON.stringify({ server: server.url, user }));
  require('../index');

  const [, headlessTask] = registered.mock.calls.find(([name]) => name === 'BackgroundFetch');
  const start = (event) =>
    Platform.OS === 'android' ? headlessTask()(event) : DeviceEventEmitter.emit('fetch', event);
  const wake = (timeout = false) =>
    new Promise((resolve) => {
      scheduler.finish.mockImplementation(resolve);
      start({ taskId: 'turn', timeout });
    });

  const { clockInItem, clockOutItem } = require('../src/services/outbox/clockItems.js');
  const outbox = require('../src/services/outbox').outboxOf(user.id);
  const tapOffline = async (minutesAgo, finishedMinutesAgo) => {
    const ago = (minutes) => toInstant(Date.now() - minutes * MINUTE);
    const entry = { id: randomUUID(), job_id: firm.job.id, in_at: ago(minutesAgo), user_id: user.id };
    const finish = finishedMinutesAgo ? [clockOutItem(entry, { out_at: ago(finishedMinutesAgo) })] : [];
    hasSignal = false;
    await outbox.add([clockInItem(entry, entry), ...finish]);
    hasSignal = true;
    return entry;
  };
  return {
    ...{ wake, tapOffline, centre, scheduler },
    unsent: () => outbox.getSnapshot().items,
    session: require('../src/services/session').useSession.getState,
    readKeychain: require('react-native-keychain/lib/commonjs/NativeKeychainManager').getGenericPasswordForOptions,
  };
};

const statusesOf = async (who) => (await who.get('/clock-entries')).map((entry) => entry.status).sort();

beforeAll(async () => {
  global.XMLHttpRequest = XMLHttpRequest;
  // Compiling takes long enough for a kept connection to time out, so it is done before there is one.
  require('react-native').NativeModules.RNBackgroundFetch = newScheduler();
  require('../index');
  server = await startRealServer();
}, 600_000);

afterAll(() => server.stop());

beforeEach(async () => {
  hasSignal = true;
  firm = await smallFirm(server);
});

test('the outbox drains with no screen, and the phone is told that the turn is over', async () => {
  const phone = await closedPhoneOf(firm.worker);
  await phone.tapOffline(9, 6);
  await phone.tapOffline(3);
  expect(phone.unsent()).toHaveLength(3);

  expect(await phone.wake()).toBe('turn');
  expect(phone.unsent()).toEqual([]);
  expect(await statusesOf(firm.worker)).toEqual(['open', 'submitted']);
  expect(phone.scheduler.configure).toHaveBeenCalledWith(
    expect.objectContaining({ enableHeadless: true, stopOnTerminate: false, startOnBoot: true }),
  );
});

test('a turn that is cut short or has no signal keeps the taps, and two at once send them once', async () => {
  const phone = await closedPhoneOf(firm.worker);
  await phone.tapOffline(9, 6);
  await phone.wake(true);
  hasSignal = false;
  await phone.wake();
  expect(phone.unsent()).toMatchObject([{ attempts: 0 }, { attempts: 0 }]);

  hasSignal = true;
  phone.wake();
  await phone.wake();
  expect(await statusesOf(firm.worker)).toEqual(['submitted']);
});

test('a locked keychain keeps the session, and the taps go once it opens', async () => {
  const phone = await closedPhoneOf(firm.worker);
  const locked = Object.assign(new Error('User interaction is not allowed.'), {
    code: 'E_AUTH_INTERACTION_NOT_ALLOWED',
  });
  await phone.readKeychain.withImplementation(
    () => Promise.reject(locked),
    async () => {
      await phone.tapOffline(3);
      await phone.wake();
    },
  );
  expect(phone.session().expired).toBe(false);
  expect(phone.unsent()).toMatchObject([{ state: 'pending', error: expect.stringContaining('Unlock it') }]);

  await phone.wake();
  expect(await statusesOf(firm.worker)).toEqual(['open']);
});

test('a phone that was never opened learns that its owner has been clocked in, and then out', async () => {
  const phone = await closedPhoneOf(firm.worker);
  const asking = () => phone.centre.waiting().filter(({ title }) => title === 'Still on site?');
  const inAt = toInstant(Date.now() - MINUTE);
  const tap = { id: randomUUID(), job_id: firm.job.id, in_at: inAt, user_id: firm.worker.id };
  await firm.supervisor.post('/clock-entries', tap);
  await phone.wake();
  expect(asking()).toMatchObject([{ body: expect.stringContaining(`since ${londonTime(inAt)}`) }]);

  await firm.supervisor.post(`/clock-entries/${tap.id}/clock-out`, { out_at: toInstant(Date.now()) });
  await phone.wake();
  expect(asking()).toEqual([]);
});

test('the office gets a vehicle notice, once', async () => {
  await firm.office.post('/vehicles', { reg: 'AB12 CDE', make_model: 'Transit', mot_expiry: addDays(today(), 20) });
  const phone = await closedPhoneOf(firm.office);
  await phone.wake();
  await phone.wake();
  expect(phone.centre.showing()).toMatchObject([{ body: 'AB12 CDE: MOT expires in 20 days' }]);
  expect(await firm.office.get('/notices')).toMatchObject([{ delivered_to: expect.any(String) }]);
});
