// A job has one site address, which a sheet may spread over several columns.
import { addsNothingTo, keyOf } from './words.js';

const POSTCODE = /[\s,]*\b([A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2})$/i;

const split = (address) => ({ lines: address.replace(POSTCODE, ''), postcode: POSTCODE.exec(address)?.[1] });

/** The address that a row gives, or undefined. Whatever it leaves empty is kept from the `stored` one. */
export const siteAddressOf = ({ address, address_2: second, town, postcode }, stored = '') => {
  const [given, old] = [split([address, second, town].filter(Boolean).join(', ')), split(stored)];
  if (!stored && !address && !second) return undefined;
  const lines = addsNothingTo(old.lines, given.lines) ? old.lines : given.lines;
  const code = postcode ?? given.postcode ?? old.postcode;
  if (lines === old.lines && keyOf(code ?? '') === keyOf(old.postcode ?? '')) return stored || code;
  return [lines, code].filter(Boolean).join(', ');
};

/** The same for an address with its postcode and without. */
export const siteKeyOf = (address) => keyOf(split(address).lines);
