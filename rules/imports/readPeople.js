// Turns a table's records into people, as { row, title, values, errors }. Nothing here knows who is in the firm.
import { unique } from '../basics/collections.js';
import { name } from '../basics/fields.js';
import { invalid, refusalOf } from '../basics/refusal.js';
import { readNumber } from '../basics/typed.js';
import { dayCount } from '../holiday/schemas.js';
import { rate as rateSchema } from '../pay/schemas.js';
import { newPerson } from '../people/schemas.js';
import { checked, isEmpty, oneLine, readAmount, readCells, readCode, spellings, textOf } from './cells.js';
import { dateColumn } from './dates.js';
import { IMPORT_KINDS } from './fields.js';
import { addsNothingTo, wordsOf } from './words.js';

const FORM = newPerson.shape;

// A title that only may mean the office, such as Manager, is not here: those roles see everyone's pay.
const officeRoleOf = spellings({ admin: 'admin, owner', office: 'office, office staff, office manager, office admin' });
const LEADS = /\b(supervisor|foreman|forewoman|charge ?hand|ganger|(gang|team) leader|lead ?hand)\b/;
const WORKS = /\b(worker|scaffolder|labou?rer|operative|trainee|apprentice|improver|driver|fixer|yard ?(man|hand))\b/;
const WORKS_TOO = /^(sub ?contractor|subbie|employee|advanced|basic|part (1|2|one|two))$/;

const basisOf = spellings({
  hour: 'hour, hours, hourly, hourly rate, hr, h, ph, per hour, per hr, an hour, by the hour',
  day: 'day, days, daily, day rate, pd, per day, a day, by the day, shift, per shift',
  price: 'price, priced, price work, by price, on price, piece work, piece rate',
});

const cisStatusOf = spellings({
  none: 'none, no, n, false, not cis, non cis, paye, employee, employed',
  gross: 'gross, cis gross, gross status',
  registered: 'registered, cis registered, net, standard, standard rate, cis 20',
  unregistered: 'unregistered, cis unregistered, not registered, unmatched, higher, higher rate, cis 30',
});

// A cell that shows 20% holds 0.2.
const CIS_RATES = { 0: 'gross', 20: 'registered', 0.2: 'registered', 30: 'unregistered', 0.3: 'unregistered' };

const readName = (text) => {
  if (!/\p{L}/u.test(text)) throw invalid('This is not a name.');
  return checked(name, oneLine(text));
};

/** A spreadsheet that takes a phone number for a number drops its 0 or its +. */
const readPhone = (text) => {
  const whole = text.replace(/^[1-9]\d{9}$/, '0$&').replace(/^44\d{10}$/, '+$&');
  return checked(FORM.phone, readCode(whole));
};

const roleOf = (text) => {
  const words = wordsOf(text).join(' ');
  if (officeRoleOf(text)) return officeRoleOf(text);
  if (LEADS.test(words)) return 'supervisor';
  return WORKS.test(words) || WORKS_TOO.test(words) ? 'worker' : undefined;
};

/** A title that is taken for a worker's gives no role. So someone new is a worker, and anyone else keeps theirs. */
const readRole = (text, { unknown_titles_are_workers: areWorkers }) => {
  if (!roleOf(text) && !areWorkers) throw invalid('Use Worker, Supervisor, Office or Admin.');
  return roleOf(text);
};

const readBasis = (text) => {
  if (!basisOf(text)) throw invalid('Use Hour, Day or Price.');
  return basisOf(text);
};

/** "£20.50", "£180 a day" or "Price", as { rate_pence?, basis? }. */
const readRate = (text, cell) => {
  if (basisOf(text) === 'price' && !/\d/.test(text)) return { basis: 'price' };
  const [, amount, unit] = /^(.*\d)([^\d]*)$/s.exec(text) ?? [];
  const basis = unit && basisOf(unit);
  return { rate_pence: checked(rateSchema, readAmount(basis ? amount : text, cell)), basis };
};

const readCisStatus = (text, cells) => {
  if (text === '0' && !textOf(cells.utr)) throw invalid('That could mean gross, or not CIS. Use Gross or None.');
  const status = /^[\d.]+ ?%?$/.test(text) ? CIS_RATES[parseFloat(text)] : cisStatusOf(text);
  if (!status) throw invalid('Use None, Gross, 20% or 30%.');
  return status;
};

const readersFor = (cells, { startDates, leavingDates, choices }) => ({
  payroll_number: (text, cell) => checked(FORM.payroll_number, readCode(text, cell)),
  name: readName,
  forename: readName,
  surname: readName,
  phone: readPhone,
  email: (text) => checked(FORM.email, text),
  role: (text) => readRole(text, choices),
  gang: (text) => checked(name, oneLine(text)),
  rate: readRate,
  basis: readBasis,
  hourly_rate: readRate,
  day_rate: readRate,
  cis_status: (text) => readCisStatus(text, cells),
  utr: (text) => checked(FORM.utr, text),
  started_on: (text) => checked(FORM.started_on, startDates.read(text)),
  holiday_taken: (text) => checked(dayCount, readNumber(text.replace(/ ?days?$/i, ''))),
  left_on: leavingDates.read,
});

/** Beside a Surname column, a Name column may hold the forename alone. */
const wholeNameOf = ({ name: given, forename, surname }) => {
  if (forename && surname) return `${forename} ${surname}`;
  if (given && surname && !addsNothingTo(given, surname)) return `${given} ${surname}`;
  return given ?? forename ?? surname;
};

/** The one { rate_pence?, basis? } that the pay columns give. A 0 in a column of its own means "not paid this way". */
const payOf = ({ rate, basis, hourly_rate: hourly, day_rate: daily }) => {
  const inOwnColumn = (given, usual) => given && given.rate_pence !== 0 && { ...given, basis: given.basis || usual };
  const rates = [rate, inOwnColumn(hourly, 'hour'), inOwnColumn(daily, 'day')].filter(Boolean);
  const fitting = rates.filter((each) => !basis || !each.basis || each.basis === basis);
  if (fitting.length > 1) throw invalid('This row has two rates. Keep the one that they are paid by.');
  if (rates.length && !fitting.length && basis !== 'price')
    throw invalid('The rate and what it is per do not agree. Correct one of them.');
  return { rate_pence: fitting[0]?.rate_pence, basis: basis || fitting[0]?.basis || undefined };
};

const readPerson = ({ row, cells, fault }, sheet) => {
  const { values: read, errors } = readCells(cells, readersFor(cells, sheet), IMPORT_KINDS.people.fields);
  const { forename, surname, rate, hourly_rate: hourly, day_rate: daily, ...values } = read;
  const refusal = refusalOf(() => {
    values.name = wholeNameOf(read) && checked(name, wholeNameOf(read));
    Object.assign(values, payOf(read));
  });
  if (refusal) errors.push(refusal.message);
  return { row, title: values.name, values, errors: fault ? [fault] : errors };
};

export const readPeople = (records, choices) => {
  const [startDates, leavingDates] = ['started_on', 'left_on'].map((field) => dateColumn(records, field));
  const titles = unique(records.map(({ cells }) => textOf(cells.role)));
  return {
    rows: records.map((record) => readPerson(record, { startDates, leavingDates, choices })),
    notes: [...startDates.notes, ...leavingDates.notes].slice(0, 1),
    unknownTitles: titles.filter((title) => !isEmpty(title) && !roleOf(title)),
  };
};
