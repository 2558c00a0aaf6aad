import { unavailable } from '../../../rules/basics/refusal.js';
import { today } from '../../../rules/basics/time.js';
import { isClockInDoubt, noteWrite } from '../services/plumbing/clock.js';

// These date a rate, a leaving, the rota, pay rules or a job's closing from the server's "today".
const DATED_FROM_TODAY = [
  /^PATCH \/(users\/:id|company)$/,
  /^\w+ \/(gangs|assignments|rota|loans|imports|pay-rules|users\/:id\/terms)\b/,
  /^POST \/jobs\/:id\/(stage|restore)$/,
  /^DELETE \/jobs\/:id$/,
];

/** For each write by someone in a company. */
export const heedClock = (signature) => {
  if (isClockInDoubt() && DATED_FROM_TODAY.some((pattern) => pattern.test(signature)))
    throw unavailable(
      `The server’s clock says ${today()}, which looks wrong, so this was not saved. Tell whoever runs the server.`,
    );
  return noteWrite();
};
