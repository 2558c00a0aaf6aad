// The phone app's reminders and held taps, against the in-memory stand-in.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { clientFor } from '../../api/test/support/client.js';
import { smallFirm } from '../../api/test/support/firm.js';
import { londonDate, londonInstant, londonTime } from '../../rules/basics/time.js';
import { App } from '../src/App';
import { beginSession, forgetSession } from '../src/services/session';
import { stored } from '../src/services/stored';
import { setAppState } from './support/appState';
import { gps } from './support/gps';
import { centre } from './support/notificationCentre';
import { createStandIn, STAND_IN_CODE } from './support/standIn/index.js';

const SERVER = 'https://putlog.test';
const MONDAY = '2026-06-08';
const STANDING = Platform.OS === 'android' ? ['Clocked in since 07:30'] : [];

let api;
let toldServer;

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const setTime = (time) => jest.setSystemTime(new Date(londonInstant(MONDAY, time)));

const press = async (name) => {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
  await pass(3000);
};

const waitingToday = () =>
  centre
    .waiting()
    .filter(({ trigger }) => londonDate(trigger.timestamp) === MONDAY)
    .map(({ title, trigger }) => `${londonTime(trigger.timestamp)} ${title}`);

const showing = () => centre.showing().map(({ title }) => title);

const WEEKDAYS = [{ from: null, working_days: [1, 2, 3, 4, 5], start_time: '07:30' }];

const withReminderRoutes = async (url, options) => {
  const reply = await api.fetch(url, options);
  const ok = (data) => Response.json({ ok: true, data });
  if (url.endsWith('/clock-plan')) return ok({ ...(await reply.json()).data, calendars: WEEKDAYS });
  if (!url.endsWith('/reminders/set-on-phone')) return reply;
  toldServer += 1;
  return ok(null);
};

const openApp = async () => {
  const signIn = async (email) => {
    const session = await clientFor(SERVER).post('/auth/verify', { email, code: STAND_IN_CODE });
    return Object.assign(clientFor(SERVER, session.token), { id: session.user.id, session });
  };
  await beginSession((await smallFirm({ signIn })).worker.session);
  render(<App />);
  await screen.findByRole('button', { name: 'Clock in' });
  await pass(100);
};

beforeEach(() => {
  jest.useFakeTimers();
  setTime('07:30');
  [gps, centre].forEach((part) => part.reset());
  setAppState('active');
  api = createStandIn();
  toldServer = 0;
  global.fetch = withReminderRoutes;
});

afterEach(async () => {
  await act(forgetSession);
  jest.clearAllTimers();
});

test('with no signal, a clock-in swaps one reminder for the other, and a clock-out clears them', async () => {
  await openApp();
  expect(waitingToday()).toEqual(['07:45 Not clocked in yet']);

  api.trouble = { offline: true };
  await press('Clock in');
  expect([waitingToday(), showing()]).toEqual([['17:30 Still on site?'], STANDING]);

  setTime('17:31');
  expect(showing()).toEqual([...STANDING, 'Still on site?']);
  await press('Clock out');
  expect([waitingToday(), showing()]).toEqual([[], []]);
});

test('the server hears once that the phone will ask, when the signal returns', async () => {
  await openApp();
  api.trouble = { offline: true };
  await press('Clock in');
  api.trouble = null;
  await pass(10_000);
  await act(async () => setAppState('active'));
  expect(toldServer).toBe(1);
});

test('where Android may hold the reminder back, the email is left to come until exact alarms are allowed', async () => {
  centre.exactAlarms = false;
  await openApp();
  await press('Clock in');
  expect([toldServer, waitingToday()]).toEqual([Platform.OS === 'android' ? 0 : 1, ['17:30 Still on site?']]);
  centre.exactAlarms = true;
  await act(async () => setAppState('active'));
  await waitFor(() => expect(toldServer).toBe(1));
});

test('a slow change does not bring back the reminder of a finished shift', async () => {
  await openApp();
  centre.delay = new Promise((resolve) => setTimeout(resolve, 10_000));
  await press('Clock in');
  centre.delay = null;
  await press('Clock out');
  await pass(10_000);
  expect([waitingToday(), showing()]).toEqual([[], []]);
});

test('a change that fails is made good when the app next comes to the front', async () => {
  await openApp();
  centre.failure = new Error('The notification service died');
  await press('Clock in');
  expect(toldServer).toBe(0);
  await act(async () => setAppState('active'));
  await waitFor(() => expect([toldServer, waitingToday()]).toEqual([1, ['17:30 Still on site?']]));
});

test('signing out leaves nothing for the next person', async () => {
  await openApp();
  await press('Clock in');
  await act(forgetSession);
  await waitFor(() => expect([centre.waiting(), showing()]).toEqual([[], []]));
});

test('a refusal is asked for once, leaves the reminder to email, and can be undone in the phone’s settings', async () => {
  stored.remove('asked to notify');
  Object.assign(centre, { permission: 'unasked', answer: 'refused' });
  await openApp();
  await press('Clock in');
  screen.unmount();
  render(<App />);
  await pass(1000);
  expect([centre.questions, toldServer, centre.waiting()]).toEqual([1, 0, []]);

  centre.permission = 'allowed';
  await act(async () => setAppState('active'));
  await waitFor(() => expect([toldServer, waitingToday()]).toEqual([1, ['17:30 Still on site?']]));
});

test('a tap is sent as the app is put away, with the fix so far and with no timer', async () => {
  await openApp();
  gps.readings = [{ accuracy: 90 }];
  await press('Clock in');
  expect(api.data.entries).toEqual([]);
  await act(async () => setAppState('background'));
  expect(api.data.entries).toMatchObject([{ in_accuracy_m: 90 }]);
});

test('a first tap has its location, though the question takes ten seconds to answer', async () => {
  await openApp();
  const answer = new Promise((resolve) => setTimeout(resolve, 10_000, 'precise'));
  Object.assign(gps, { permission: 'unasked', answer });
  await press('Clock in');
  await pass(8000);
  expect(api.data.entries).toMatchObject([{ in_lat: 53.7997 }]);
});

test('a screen reader hears which tab is open', async () => {
  await openApp();
  expect(screen.getByRole('link', { selected: true })).toHaveAccessibleName('Home');
});
