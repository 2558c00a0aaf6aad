import { unavailable } from '../../../rules/basics/refusal.js';
import { today } from '../../../rules/basics/time.js';
import { isClockInDoubt, noteWrite } from '../services/plumbing/clock.js';

/** For each write by someone in a company. */
export const heedClock = ({ datedFromToday }) => {
  if (datedFromToday && isClockInDoubt())
    throw unavailable(
      `The server’s clock says ${today()}, which looks wrong, so this was not saved. Tell whoever runs the server.`,
    );
  return noteWrite();
};
