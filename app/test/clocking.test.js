// The phone app, with its native adapters, against the in-memory stand-in.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { clientFor } from '../../api/test/support/client.js';
import { smallFirm } from '../../api/test/support/firm.js';
import { App } from '../src/App';
import { WeekSoFar } from '../src/scenes/Clock/WeekSoFar';
import { outboxOf } from '../src/services/outbox';
import { beginSession, forgetSession } from '../src/services/session';
import { gps } from './support/gps';
import { createStandIn, STAND_IN_CODE } from './support/standIn/index.js';

jest.mock('../src/scenes/Clock/WeekSoFar', () => ({
  WeekSoFar: jest.fn(jest.requireActual('../src/scenes/Clock/WeekSoFar').WeekSoFar),
}));

const SERVER = 'https://putlog.test';
const PENDING = 'Pending · saved on this phone';
const SENT = 'Sent · the office has it';
const TAPS = /^POST \/clock-entries/;

let api;
let worker;

const press = async (name) => {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
};
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2026-06-08T06:30:00Z') });
  gps.reset();
  api = createStandIn();
  global.fetch = api.fetch;
  const signIn = async (email) => {
    const session = await clientFor(SERVER).post('/auth/verify', { email, code: STAND_IN_CODE });
    return Object.assign(clientFor(SERVER, session.token), { id: session.user.id, session });
  };
  ({ worker } = await smallFirm({ signIn }));
  await beginSession(worker.session);
  render(<App />);
  await screen.findByRole('button', { name: 'Clock in' });
});

afterEach(async () => {
  await forgetSession();
  jest.clearAllTimers();
});

test('three quick taps with a GPS that never answers make one entry, at the first tap', async () => {
  gps.readings = [];
  const button = screen.getByRole('button', { name: 'Clock in' });
  const firstTap = new Date().toISOString();
  for (let tap = 0; tap < 3; tap++) {
    fireEvent.press(button);
    expect(screen.getByText(PENDING)).toBeOnTheScreen();
    await pass(300);
  }
  expect(api.data.entries).toEqual([]);
  await pass(5000);
  expect(api.data.entries).toMatchObject([{ status: 'open', in_at: firstTap, flags: ['no_location'] }]);
  expect(screen.getByText(SENT)).toBeOnTheScreen();
});

test('Monday’s fix is not used on Tuesday', async () => {
  await press('Clock in');
  await pass(3000);
  await press('Clock out');
  await screen.findByText(SENT);
  jest.setSystemTime(new Date('2026-06-09T06:30:00Z'));
  gps.readings = [{ ageMs: 24 * 60 * 60 * 1000 }, { error: 2 }];
  await press('Clock in');
  await waitFor(() => expect(api.data.entries.map((entry) => entry.in_lat)).toEqual([53.7997, null]));
});

test('a slow server leaves the tap pending, never shown as sent', async () => {
  api.trouble = { on: TAPS, delay: new Promise((resolve) => setTimeout(resolve, 10_000)) };
  await press('Clock in');
  await pass(9000);
  expect(screen.getByText(PENDING)).toBeOnTheScreen();
  await pass(2000);
  expect(screen.getByText(SENT)).toBeOnTheScreen();
});

test('a failing server is retried with backoff, then waits for a tap', async () => {
  api.trouble = { on: TAPS, fail: 503 };
  await press('Clock in');
  await pass(10_000);
  expect(outboxOf(worker.id).getSnapshot().items).toMatchObject([{ state: 'pending', attempts: 4 }]);
  await pass(10_000);
  api.trouble = null;
  await press(/failed, tap to retry/);
  await screen.findByText(SENT);
  expect(api.data.entries).toHaveLength(1);
});

test('signal that returns with no word from the network is found by the timer', async () => {
  api.trouble = { offline: true };
  await press('Clock in');
  await pass(120_000);
  expect(screen.getByText(PENDING)).toBeOnTheScreen();
  api.trouble = null;
  await pass(5000);
  expect(screen.getByText(SENT)).toBeOnTheScreen();
});

test('a refusal shows the server’s message, and stays until it is discarded', async () => {
  api.trouble = { on: TAPS, refuse: 'That job is closed.' };
  await press('Clock in');
  await press(/^Not accepted/);
  await screen.findByText('That job is closed.');
  await press('Discard');
  await screen.findByText('Discard this?');
  fireEvent.press(screen.getAllByLabelText('Discard').pop());
  await screen.findByText('The office has everything');
});

test('the ticking timer redraws only itself', async () => {
  fireEvent.press(screen.getByRole('link', { name: 'Clock' }));
  await press('Clock in');
  await pass(5000);
  WeekSoFar.mockClear();
  for (let second = 0; second < 20; second++) await pass(1000);
  expect(screen.getByText(/^0:00:2[45]$/)).toBeOnTheScreen();
  expect(WeekSoFar).not.toHaveBeenCalled();
});
