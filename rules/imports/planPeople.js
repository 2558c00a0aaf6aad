// Works out what importing people would do. `firm` is { people, gangs, actor, date, newId }.
import { pick, sortBy } from '../basics/collections.js';
import { LIMITS } from '../basics/limits.js';
import { invalid } from '../basics/refusal.js';
import { isOffice } from '../basics/roles.js';
import { switchesCis } from '../cis/statuses.js';
import { describeDays } from '../holiday/words.js';
import { dateInWords } from './dates.js';
import { differs } from './differs.js';
import { matchPeople } from './matchPeople.js';
import { inPlaceOf, outcomeOf } from './outcomes.js';
import { planGangs } from './planGangs.js';
import { planPay } from './planPay.js';

const LABELS = {
  name: 'Name',
  role: 'Role',
  email: 'Email',
  phone: 'Phone',
  cis_status: 'CIS',
  utr: 'UTR',
  payroll_number: 'Payroll number',
  started_on: 'Start date',
  holiday_taken: 'Holiday taken',
};
const FIELDS = Object.keys(LABELS);

const WORDED = { started_on: dateInWords, holiday_taken: describeDays };

const describeChange = (field, before, after) => {
  const inWords = WORDED[field] ?? String;
  return inPlaceOf(LABELS[field], before && inWords(before), inWords(after));
};

/** These decide who can sign in and what they see, so they change only when asked. */
const GUARDED = ['role', 'email'];

const DELETED_WITH_ACCOUNT = ['email', 'phone'];

const adding = ({ values: given, has_namesake: hasNamesake }, { date, newId }) => {
  if (!given.name) throw invalid('This row has no name.');
  const values = { role: 'worker', ...pick(given, FIELDS) };
  const pay = planPay(given, null, date);
  const facts = FIELDS.filter((field) => field !== 'name' && values[field]);
  return {
    outcome: 'added',
    details: [...facts.map((field) => describeChange(field, null, values[field])), ...pay.details],
    notes: [...pay.notes, ...(hasNamesake ? ['Someone of this name, with another payroll number, is in Putlog.'] : [])],
    step: { id: newId(), is_new: true, values, pay: pay.fields },
    gang_ids: [],
  };
};

const changing = ({ values: given, person }, { actor, date }, mayChangeGuarded) => {
  const inSheet = FIELDS.filter((field) => differs(field, person, given));
  const different = inSheet.filter((field) => !(person.account_deleted_at && DELETED_WITH_ACCOUNT.includes(field)));
  if (person.has_pay && different.includes('cis_status') && switchesCis(person, given.cis_status))
    throw invalid(
      `${person.name} has approved pay, so change between employee and CIS on their page, which asks from when.`,
    );
  const guarded = different.filter((field) => GUARDED.includes(field));
  // The admin who imports stays an admin who can sign in, so the firm always has one.
  const isActor = person.id === actor.id;
  const held = mayChangeGuarded && !isActor ? [] : guarded;
  const fields = different.filter((field) => !held.includes(field));
  const pay = planPay(given, person, date);
  const notes = [...pay.notes, ...held.map((field) => `${LABELS[field]} is not changed to ${given[field]}.`)];
  if (different.length < inSheet.length) notes.push('They deleted their account, so their contact details stay off.');
  return {
    title: person.name,
    outcome: fields.length || pay.fields ? 'changed' : 'unchanged',
    details: [...fields.map((field) => describeChange(field, person[field], given[field])), ...pay.details],
    notes,
    step: { id: person.id, values: pick(given, fields), pay: pay.fields },
    gang_ids: person.gangs.map((gang) => gang.id),
    is_guarded: guarded.length > 0 && !isActor,
  };
};

const planPerson = (row, firm, choices) => {
  const { person } = row;
  if (person && !person.active)
    return { title: person.name, outcome: 'unchanged', notes: ['They have left, so they are not changed.'] };
  const plan = person ? changing(row, firm, choices.change_roles_and_emails) : adding(row, firm);
  const { values } = plan.step;
  const after = { ...person, ...values };
  return {
    ...plan,
    role: after.role,
    gang_name: row.values.gang,
    can_be_invited: Boolean(values.email || (after.email && !after.signed_in_at && !after.was_invited)),
    given_the_office: (values.role || values.email) && isOffice(after) && pick(after, ['name', 'role', 'email']),
  };
};

/** Nothing else in a leaver's row matters, and its number or email may since have gone to another row. */
const leftAlone = ({ row, title, values }) => {
  const note = `The sheet says that they left on ${dateInWords(values.left_on)}, so they are not added or changed.`;
  return { row, title, outcome: 'unchanged', details: [], notes: [note] };
};

const outcomesOf = (rows, firm, choices) => {
  const hasLeft = (row) => row.values.left_on < firm.date;
  const staying = matchPeople(
    rows.filter((row) => !hasLeft(row)),
    firm.people,
    choices,
  );
  const planned = staying.map((row) => outcomeOf(row, () => planPerson(row, firm, choices)));
  return sortBy([...planned, ...rows.filter(hasLeft).map(leftAlone)], ({ row }) => row);
};

const leadsNewGang = (step) => step.gang?.is_new && step.gang.supervisor_id === step.id;

/** Returns each row's outcome, the `steps` to take, the `invitees`' ids, and the `offers`: what the admin may choose or must be asked. */
export const planPeople = (table, firm, choices) => {
  const { rows, notes } = planGangs(outcomesOf(table.rows, firm, choices), firm);
  const steps = rows
    .filter((row) => ['added', 'changed'].includes(row.outcome))
    .map(({ row, outcome, step }) => ({ row, outcome, ...step }));
  const uninvited = rows.filter((row) => row.can_be_invited).map((row) => row.step.id);
  const invitees = uninvited.slice(0, LIMITS.invitesPerDay);
  return {
    rows,
    notes,
    // A gang's supervisor must be stored before the gang is.
    steps: [...steps.filter(leadsNewGang), ...steps.filter((step) => !leadsNewGang(step))],
    invitees: choices.invite ? invitees : [],
    offers: {
      invites: invitees.length,
      invites_for_later: uninvited.length - invitees.length,
      roles_and_emails: rows.filter((row) => row.is_guarded).length,
      unknown_titles: table.unknownTitles,
      office: rows.flatMap((row) => row.given_the_office || []),
    },
  };
};
