// A job has one site address, which a sheet may spread over several columns.
import { addsNothingTo, keyOf } from './words.js';

const POSTCODE = /[\s,]*\b([A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2})$/i;

const split = (address) => ({ lines: address.replace(POSTCODE, ''), postcode: POSTCODE.exec(address)?.[1] });

export const siteLinesOf = (address) => split(address).lines;

/** The same for an address with its postcode and without. */
export const siteKeyOf = (address) => keyOf(siteLinesOf(address));

/** The address that a row gives, or undefined. A `stored` one keeps what the row leaves empty, unless the site has moved. */
export const siteAddressOf = ({ address, address_2: second, town, postcode }, stored = '') => {
  if (!stored && !address && !second) return undefined;
  const old = split(stored);
  const given = split([address, second, town].filter(Boolean).join(', '));
  const whole = address ? given.lines : [old.lines, given.lines].filter(Boolean).join(', ');
  const lines = addsNothingTo(old.lines, given.lines) ? old.lines : whole;
  const hasMoved = !addsNothingTo(lines, old.lines);
  const code = postcode ?? given.postcode ?? (hasMoved ? undefined : old.postcode);
  if (lines === old.lines && keyOf(code ?? '') === keyOf(old.postcode ?? '')) return stored || code;
  return [lines, code].filter(Boolean).join(', ');
};
