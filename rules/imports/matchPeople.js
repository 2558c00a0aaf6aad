// Says which of the firm's people each row is: by payroll number, then email, then a name that fits only one.
import { groupBy } from '../basics/collections.js';
import { codeFinder, codeKeyOf } from './codes.js';
import { differs } from './differs.js';
import { earlierRowFinder, withError } from './outcomes.js';
import { asking } from './questions.js';
import { nameKeyOf } from './words.js';

const WORDS = { name: 'name', payroll_number: 'payroll number', email: 'email', phone: 'phone', utr: 'UTR' };

/** For each field that a person can be found by, those that cast doubt on it by being different. */
const CHECKED = {
  payroll_number: ['name'],
  email: ['name', 'payroll_number'],
  name: ['email', 'phone', 'utr'],
};

/** The row as that of `person`, who was found by the field `by`. It asks first if the row may be someone else's. */
const matching = (row, person, by, choices) => {
  const doubts = CHECKED[by].filter((field) => person[field] && differs(field, person, row.values));
  if (!doubts.length) return { ...row, person };
  const others = doubts.map((field) => `${WORDS[field]} (${person[field]})`).join(' and ');
  const fact = doubts.includes('name')
    ? `${person.name} has this ${WORDS[by]} in Putlog.`
    : `The ${person.name} in Putlog has another ${others}.`;
  const ifOther = by === 'name' ? row : withError(row, `Give them their own ${WORDS[by]} in the sheet.`);
  return asking(row, `${fact} Is this the same person?`, choices, { ifSame: { ...row, person }, ifOther });
};

const byNumberOrEmail = (rows, people, choices) => {
  const withNumber = codeFinder(people, 'payroll_number');
  const withEmail = new Map(people.filter((person) => person.email).map((person) => [person.email, person]));
  return rows.map((row) => {
    const [numbered, emailed] = [withNumber(row.values.payroll_number), withEmail.get(row.values.email)];
    if (emailed && numbered.length && !numbered.includes(emailed))
      return withError(row, `The payroll number is ${numbered[0].name}’s, but the email is ${emailed.name}’s.`);
    if (!emailed && numbered.length > 1)
      return withError(row, `${numbered[0].name} and ${numbered[1].name} both have this payroll number. Change one.`);
    if (emailed) return matching(row, emailed, 'email', choices);
    return numbered.length ? matching(row, numbered[0], 'payroll_number', choices) : row;
  });
};

const byName = (rows, people, choices) => {
  const matched = new Set(rows.map((row) => row.person));
  const peopleCalled = groupBy(
    people.filter((person) => !matched.has(person)),
    (person) => nameKeyOf(person.name),
  );
  const rowsCalled = groupBy(rows, (row) => nameKeyOf(row.values.name ?? ''));
  const unclear = (row, who) => withError(row, `${who} Give each a payroll number or an email.`);

  return rows.map((row) => {
    const { name, email, payroll_number: number } = row.values;
    if (row.person || row.errors.length || !name) return row;
    const key = nameKeyOf(name);
    const namesake = rowsCalled.get(key).find((other) => other !== row);
    if (namesake && !number && !email) return unclear(row, `Row ${namesake.row} has the same name.`);
    // Someone with another payroll number is someone else.
    const fitting = (peopleCalled.get(key) ?? []).filter((person) => !number || !person.payroll_number);
    if (!fitting.length) return { ...row, has_namesake: peopleCalled.has(key) };
    if (fitting.length > 1) return unclear(row, `More than one person in Putlog is called ${name}.`);
    if (rowsCalled.get(key).some((other) => other !== row && !other.person))
      return withError(row, `More than one row could be the ${name} in Putlog. Give them their payroll number there.`);
    return matching(row, fitting[0], 'name', choices);
  });
};

const refuseRepeats = (rows) => {
  const [withNumber, withEmail, forPerson] = [earlierRowFinder(), earlierRowFinder(), earlierRowFinder()];
  return rows.map((row) => {
    const { email, payroll_number: number } = row.values;
    const repeats = [
      [withNumber(number && codeKeyOf(number), row.row), 'has the same payroll number'],
      [withEmail(email, row.row), 'has the same email'],
      [forPerson(row.person, row.row), 'is the same person'],
    ];
    const repeat = repeats.find(([earlier]) => earlier);
    return repeat ? withError(row, `Row ${repeat.join(' ')}.`) : row;
  });
};

/** The rows, each with its `person` if it has one, or an error if that is unclear. */
export const matchPeople = (rows, people, choices) =>
  refuseRepeats(byName(byNumberOrEmail(rows, people, choices), people, choices));
