// Every kind of pay line, and how each is worded, exported and counted.
//
// from       what its source is. Only a line from an entry holds hours worked
// measure    what its rate multiplies, if it has one
// name       the word for it in the detail file
// column     which total of the summary file holds its money
// wage       whether it counts towards the minimum wage
// average    whether it counts towards the average that holiday is made up to
const WORK = { from: 'entry', name: 'Shift', column: 'work', wage: true, average: true };
const DAY_OFF = { from: 'day off', name: 'Paid day off', column: 'days_off', wage: false, average: true };

export const LINE_KINDS = {
  hour: { ...WORK, measure: 'minutes' },
  day: { ...WORK, measure: 'half_days' },
  price: WORK,
  share: { from: 'price', name: 'Price', column: 'prices', wage: true, average: true },
  off_hours: { ...DAY_OFF, measure: 'minutes' },
  off_days: { ...DAY_OFF, measure: 'half_days' },
  top_up: { ...DAY_OFF, name: 'Holiday make-up', column: 'top_ups' },
  extra: { from: 'extra', name: 'Extra', column: 'extras', wage: false, average: false },
  absence: { from: 'absence', name: 'Absence', column: null, wage: false, average: false },
};

/** What a reader's `table` has for a line's kind. One that it leaves out is a fault, so that no money is dropped unseen. */
export const forKind = (table, { kind }) => {
  if (!(kind in table)) throw new Error(`Nothing here handles a line of the kind ${kind}.`);
  return table[kind];
};

export const kindOf = (line) => forKind(LINE_KINDS, line);

export const kindsWhere = (test) => Object.keys(LINE_KINDS).filter((kind) => test(LINE_KINDS[kind]));

export const WORK_KINDS = kindsWhere((kind) => kind.from === 'entry');

export const isWork = (line) => kindOf(line).from === 'entry';

export const isPaidDayOff = (line) => kindOf(line).from === 'day off';
