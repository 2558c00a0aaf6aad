import { codeKeyOf } from './codes.js';
import { addsNothingTo, keyOf, nameKeyOf } from './words.js';

const digitsOf = (phone) => keyOf(phone).replace(/^440?/, '0');

/** Ways in which a sheet may write what is already stored. */
const SAME = {
  name: (stored, given) => nameKeyOf(stored) === nameKeyOf(given) || addsNothingTo(stored, given),
  phone: (stored, given) => digitsOf(stored) === digitsOf(given),
  payroll_number: (stored, given) => codeKeyOf(stored) === codeKeyOf(given),
};

/** Whether a row's `values` would change this field of the person's. */
export const differs = (field, person, values) => {
  const [stored, given] = [person[field], values[field]];
  return given !== undefined && given !== stored && !(stored && SAME[field]?.(stored, given));
};
