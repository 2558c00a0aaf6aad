// A position is { lat, lng, accuracy }. An iPhone takes some ten seconds over a single precise reading, so we watch instead.
import { AppState } from 'react-native';
import { mayLocate, questionHidesApp, watchPosition } from './device/position';

// The outbox holds a tap for longer than the question and a tap's wait together.
const QUESTION_MS = 20_000;
const FOR_A_TAP = { waitMs: 5000, enoughMetres: 50 };
const FOR_A_PIN = { waitMs: 20_000, enoughMetres: 15 };

// A watch may begin with wherever the phone last was.
const OLDEST_MS = 30_000;

/** Runs `start(finish)`, which may return a way to stop. After `ms`, or when the app is put away, it finishes with `soFar()`. */
const within = ({ ms, soFar, outlastsBackground }, start) => {
  const stops = [];
  return new Promise((finish) => {
    const giveUp = () => finish(soFar());
    const timer = setTimeout(giveUp, ms);
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'background' && !outlastsBackground) giveUp();
    });
    stops.push(() => clearTimeout(timer));
    stops.push(() => watch.remove());
    stops.push(start(finish));
  }).finally(() => stops.forEach((stop) => stop?.()));
};

const isAllowed = () =>
  within({ ms: QUESTION_MS, soFar: () => false, outlastsBackground: questionHidesApp }, (finish) => {
    mayLocate().then(finish, () => finish(false));
  });

// An iPhone marks a position that it does not trust with a negative accuracy.
const isUsable = ({ coords, timestamp }) => coords.accuracy >= 0 && Date.now() - timestamp <= OLDEST_MS;

const bestPosition = ({ waitMs, enoughMetres }) => {
  let best = null;
  return within({ ms: waitMs, soFar: () => best }, (finish) =>
    watchPosition((position) => {
      const { latitude: lat, longitude: lng, accuracy } = position.coords;
      if (!isUsable(position) || best?.accuracy < accuracy) return;
      best = { lat, lng, accuracy };
      if (accuracy <= enoughMetres) finish(best);
    }),
  );
};

const findPosition = async (effort) => ((await isAllowed()) ? bestPosition(effort) : null);

/** For a clock tap: the best position within five seconds of being allowed one, or null. */
export const currentPosition = () => findPosition(FOR_A_TAP);

/** For a site's pin, which every later clock-in is measured from. */
export const precisePosition = () => findPosition(FOR_A_PIN);
