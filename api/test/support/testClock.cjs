// Every suite loads this first. Its clock then starts on a Thursday morning and runs on, whatever the real time is.
// The embedded database's thread, and each process that a test starts, inherit the same clock.
const { readFileSync } = require('node:fs');

const START = '2027-01-07T10:00:00Z';

/** Stands alone, so that a browser can run it too. */
const shiftClock = (aheadMs) => {
  globalThis.clockAheadMs = aheadMs;
  // The mark is on Date, since Jest copies other globals into a sandbox that has a Date of its own.
  if (Date.isShifted) return;
  Date.isShifted = true;
  const realNow = Date.now;
  const now = () => realNow() + globalThis.clockAheadMs;
  globalThis.Date = new Proxy(Date, {
    construct: (RealDate, given, Kind) => Reflect.construct(RealDate, given.length ? given : [now()], Kind),
    get: (RealDate, name) => (name === 'now' ? now : RealDate[name]),
  });
};

const { env } = process;
const preload = `--require ${JSON.stringify(__filename)}`;
if (!env.NODE_OPTIONS?.includes(preload)) env.NODE_OPTIONS = `${env.NODE_OPTIONS ?? ''} ${preload}`;
env.TEST_CLOCK_AHEAD_MS ??= Date.parse(START) - Date.now();
shiftClock(Number(env.TEST_CLOCK_AHEAD_MS));

// A server that is given a CLOCK_FILE jumps to the instant in it, at its start and on each SIGUSR2.
const jump = () => {
  const instant = readFileSync(env.CLOCK_FILE, 'utf8');
  shiftClock(globalThis.clockAheadMs + Date.parse(instant) - Date.now());
  console.log(`Clock moved to ${instant}`);
};
if (env.CLOCK_FILE) {
  jump();
  process.on('SIGUSR2', jump);
}

module.exports = { shiftClock };
