import { date } from '../../../rules/basics/fields.js';

/** A date from a screen's address, or undefined if it is anything else. */
export const dateParam = (text) => date.safeParse(text).data;
