import { daysBetween, today } from '../../../rules/basics/time.js';
import { expiryState } from '../../../rules/vehicles/vehicles.js';
import { counted, fullDate } from './format';

const countdown = (days) => (days ? `expires in ${counted(days, 'day')}` : 'expires today');

/** A document's `tone`, and the `words` that follow its name, so that colour is never the only sign. */
export const describeExpiry = (expiry, date = today()) =>
  ({
    unknown: () => ({ tone: 'plain', words: 'unknown' }),
    valid: () => ({ tone: 'good', words: `to ${fullDate(expiry)}` }),
    expiring: () => ({ tone: 'warn', words: countdown(daysBetween(date, expiry)) }),
    expired: () => ({ tone: 'danger', words: `expired ${fullDate(expiry)}` }),
  })[expiryState(expiry, date)]();
