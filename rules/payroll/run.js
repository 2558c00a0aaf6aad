// A run takes the difference between the lines as they stand and what earlier runs took, so nothing is paid twice.
import { groupBy, pick, sortBy, sum, unique } from '../basics/collections.js';
import { isSubcontractor } from '../cis/cis.js';
import { formerStatusOf } from '../cis/statuses.js';
import { isWork, LINE_KINDS } from '../pay/kinds.js';
import { addUp, amountsFrom, holdsSomething, totalPence, workMinutes } from '../pay/lines.js';
import { piecesOf } from './corrections.js';

/** Lines that agree in these make one part of a person's pay. */
export const PART = ['kind', 'pct', 'rate_pence', 'description', 'correction'];

const KINDS_IN_ORDER = Object.keys(LINE_KINDS);

/** What a run would take of a stored line, or of several added together. */
export const untakenOf = (line) => {
  const change = {
    ...line,
    ...amountsFrom((field) => line[field] - line[`taken_${field}`]),
    correction: line.corrects,
  };
  return { ...change, pieces: piecesOf(line, change) };
};

/** What an item has in common with the lines that it is made of. A gang's absence is one source for several people. */
export const keyOfItem = (line) =>
  pick(line, ['user_id', 'source_id', 'kind', 'pct', ...(isWork(line) ? [] : ['date'])]);

/** A run's items. An entry that has only moved to another date makes none. */
export const itemsFor = (lines) => {
  const identity = (line) => Object.values(keyOfItem(line)).join(' ');
  return [...groupBy(lines.map(untakenOf), identity).values()]
    .map((alike) => ({
      ...(alike.find((line) => line.live) ?? alike[0]),
      ...addUp(alike, [])[0],
      pieces: alike.flatMap((line) => line.pieces),
    }))
    .filter(holdsSomething);
};

const addedUp = (alike) => ({
  ...addUp(alike, PART)[0],
  ...(alike[0].over && { over: sum(alike, (piece) => piece.over), rise_pence: alike[0].rise_pence }),
});

export const partsOf = (items) =>
  sortBy(
    [
      ...groupBy(
        items.flatMap((item) => item.pieces ?? item),
        (piece) => JSON.stringify(pick(piece, [...PART, 'rise_pence'])),
      ).values(),
    ]
      .map(addedUp)
      .filter(holdsSomething),
    (part) => Boolean(part.correction),
    (part) => KINDS_IN_ORDER.indexOf(part.kind),
    (part) => Boolean(part.over),
    (part) => part.pct,
    (part) => part.rate_pence,
    (part) => part.description,
  );

const rowFor = (person, items) => ({
  user_id: person.id,
  ...pick(person, ['name', 'payroll_number', 'cis_status']),
  minutes: workMinutes(items),
  rates_pence: sortBy(
    unique(items.filter(isWork).map((item) => item.rate_pence)).filter((rate) => rate !== null),
    (rate) => rate,
  ),
  pay_pence: totalPence(items),
  corrections_pence: totalPence(items.filter((item) => item.correction)),
  parts: partsOf(items),
});

const rowsOfPerson = (person, items) => {
  const [former, present] = [items.filter((item) => item.formerly), items.filter((item) => !item.formerly)];
  return [
    ...(former.length ? [{ ...rowFor(person, former), cis_status: formerStatusOf(person), formerly: true }] : []),
    ...(present.length ? [rowFor(person, present)] : []),
  ];
};

/** A row for each of `people`, in their order, who has any items. Someone paid both as an employee and under CIS has two. */
export const rowsFor = (people, items) => {
  const itemsOf = groupBy(items, (item) => item.user_id);
  return people.flatMap((person) => rowsOfPerson(person, itemsOf.get(person.id) ?? []));
};

export const totalsOf = (rows) => ({
  minutes: sum(rows, (row) => row.minutes),
  pay_pence: sum(rows, (row) => row.pay_pence),
});

/** A run's `employees`, its `cis` subcontractors, or with no group everyone. */
export const rowsIn = (rows, group) => rows.filter((row) => !group || isSubcontractor(row) === (group === 'cis'));

/** A subcontractor cannot be paid less than nothing, so what they owe back waits for a run in which they have earned it. */
export const isHeldOver = (row) => isSubcontractor(row) && row.pay_pence < 0;

export const isInRow = (item, row) => item.user_id === row.user_id && Boolean(item.formerly) === Boolean(row.formerly);
