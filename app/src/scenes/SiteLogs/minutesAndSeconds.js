import { hoursAndMinutes } from '../../../../rules/basics/time.js';

/** Seconds make minutes just as minutes make hours. */
export const minutesAndSeconds = hoursAndMinutes;
