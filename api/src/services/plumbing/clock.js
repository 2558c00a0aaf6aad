// Notices a server clock that has jumped against the times that the database remembers.
import { unavailable } from '../../../../rules/basics/refusal.js';
import { DAY, HOUR, londonDate, nowInstant, today, toMs } from '../../../../rules/basics/time.js';
import { config } from '../../config.js';
import { readServerState, updateServerState } from '../../db/serverState.js';
import { log, logTrouble } from '../../log.js';
import { reportFault } from './faults.js';

/** A server that is off for longer cannot tell that from a clock that is ahead. */
export const LONGEST_SLEEP_DAYS = 120;

const CHECK_EVERY_MS = 60_000;

let known = null;
let wasInDoubt = false;

export const isClockInDoubt = () => {
  if (!known || config.CLOCK_IS_RIGHT === today()) return false;
  const isBehind = Boolean(known.wrote_at) && toMs(known.wrote_at) - Date.now() > DAY;
  const isAhead = Boolean(known.ran_at) && Date.now() - toMs(known.ran_at) > LONGEST_SLEEP_DAYS * DAY;
  return isBehind || isAhead;
};

/** While the clock is in doubt, the last time that was believed. Otherwise null. */
export const timeBeforeJump = () => (isClockInDoubt() ? known.ran_at : null);

const remember = (times) => {
  Object.assign(known, times);
  return updateServerState(times);
};

/** Only a write makes an earlier time suspect, so a clock that ran fast while nothing happened can simply be put back. */
export const noteWrite = async ({ datedFromToday }) => {
  if (datedFromToday && isClockInDoubt())
    throw unavailable(
      `The server’s clock says ${today()}, which looks wrong, so this was not saved. Tell whoever runs it.`,
    );
  if (!known || isClockInDoubt() || Date.now() - toMs(known.wrote_at) < HOUR) return;
  await remember({ ran_at: nowInstant(), wrote_at: nowInstant() });
};

const reportChange = () => {
  if (isClockInDoubt() === wasInDoubt) return;
  wasInDoubt = isClockInDoubt();
  if (!wasInDoubt) return log('The clock agrees with the database again.');
  return logTrouble(
    `The clock looks wrong: it says ${today()}, and the database was last used on ${londonDate(known.ran_at)}. ` +
      'Taps are still taken. Nothing expires, and changes that are dated from today are refused, until it is put right. ' +
      `If it is right, restart with CLOCK_IS_RIGHT=${today()}.`,
  );
};

const check = async () => {
  known = await readServerState();
  reportChange();
  if (isClockInDoubt()) return;
  const wroteInTheFuture = config.CLOCK_IS_RIGHT === today() && toMs(known.wrote_at) > Date.now();
  await remember({ ran_at: nowInstant(), ...(wroteInTheFuture && { wrote_at: nowInstant() }) });
};

/** Returns a function that stops watching. */
export const watchClock = async () => {
  let checking = await check();
  const timer = setInterval(() => {
    checking = check().catch((error) => reportFault(error, 'Checking the clock'));
  }, CHECK_EVERY_MS);
  return async () => {
    clearInterval(timer);
    await checking;
  };
};
