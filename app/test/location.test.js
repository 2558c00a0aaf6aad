import { Platform } from 'react-native';
import { currentPosition, precisePosition } from '../src/services/location';
import { setAppState } from './support/appState';
import { gps } from './support/gps';

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const after = (ms, value) => new Promise((resolve) => setTimeout(resolve, ms, value));

/** The fix's accuracy, or null, and how long it took. */
const outcomeOf = async (find) => {
  const start = Date.now();
  const outcome = find().then((fix) => [fix?.accuracy ?? null, Date.now() - start]);
  await pass(60_000);
  expect(gps.isWatching).toBe(false);
  return outcome;
};

const WARMING_UP = [
  { afterMs: 300, accuracy: 1400 },
  { afterMs: 1000, accuracy: 65 },
  { afterMs: 2000, accuracy: 165 },
  { afterMs: 10_000, accuracy: 5 },
];

beforeEach(() => {
  jest.useFakeTimers();
  gps.reset();
  setAppState('active');
});

test('a phone that needs ten seconds for a precise fix gives a tap its best in five, and a pin the precise one', async () => {
  gps.readings = WARMING_UP;
  expect(await outcomeOf(currentPosition)).toEqual([65, 5000]);
  expect(await outcomeOf(precisePosition)).toEqual([5, 10_000]);
});

test('a good fix ends the wait, though it comes twice, after an error, a stale fix and an invalid one', async () => {
  const good = { afterMs: 900, accuracy: 20 };
  gps.readings = [{ error: 2 }, { ageMs: 600_000, accuracy: 4 }, { accuracy: -1 }, good, good];
  expect(await outcomeOf(currentPosition)).toEqual([20, 900]);
});

test('two taps that overlap each get a fix', async () => {
  gps.readings = [{ afterMs: 3000 }];
  const first = currentPosition();
  await pass(1000);
  expect(await outcomeOf(currentPosition)).toEqual([12, 2000]);
  expect(await first).toEqual({ lat: 53.7997, lng: -1.5492, accuracy: 12 });
});

test('the time spent answering the question is not counted', async () => {
  Object.assign(gps, { permission: 'unasked', answer: after(8000, 'precise'), readings: [{ afterMs: 3000 }] });
  expect(await outcomeOf(currentPosition)).toEqual([12, 11_000]);
});

test('an answer that comes long after the tap does not give it the location of somewhere else', async () => {
  Object.assign(gps, { permission: 'unasked', answer: after(40_000, 'precise') });
  expect(await outcomeOf(currentPosition)).toEqual([null, 20_000]);
});

test('a refusal gives no fix at once', async () => {
  Object.assign(gps, { permission: 'unasked', answer: 'refused' });
  expect(await outcomeOf(currentPosition)).toEqual([null, 0]);
});

test('a rough location is enough, and more is not asked for', async () => {
  Object.assign(gps, { permission: 'rough', readings: [{ accuracy: 2000 }] });
  expect(await outcomeOf(currentPosition)).toEqual([2000, 5000]);
  expect(gps.questions).toBe(0);
});

test('putting the app away ends the wait with the best so far', async () => {
  gps.readings = WARMING_UP;
  setTimeout(setAppState, 1500, 'background');
  expect(await outcomeOf(currentPosition)).toEqual([65, 1500]);
});

if (Platform.OS === 'ios') {
  test('so does putting it away with the question unanswered', async () => {
    Object.assign(gps, { permission: 'unasked', answer: new Promise(() => {}) });
    setTimeout(setAppState, 1500, 'background');
    expect(await outcomeOf(currentPosition)).toEqual([null, 1500]);
  });
}
