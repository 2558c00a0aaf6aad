import { groupBy } from '../basics/collections.js';
import { payrollKey } from '../people/payrollNumbers.js';

/** For payroll numbers and job references, which a spreadsheet may turn from 0042 into 42 or 42.0. */
export const codeKeyOf = (code) => payrollKey(code.replace(/^(\d+)\.0$/, '$1'));

/** Returns a function from a code to the records whose `field` is just that, or failing those, differs only in case or leading zeros. */
export const codeFinder = (records, field) => {
  const alike = groupBy(
    records.filter((record) => record[field]),
    (record) => codeKeyOf(record[field]),
  );
  return (code) => {
    const found = (code && alike.get(codeKeyOf(code))) || [];
    const exact = found.filter((record) => record[field] === code);
    return exact.length ? exact : found;
  };
};
