import { Op } from 'sequelize';
import { groupBy, pick, sortByName } from '../../../../rules/basics/collections.js';
import { forbidden, invalid, stale } from '../../../../rules/basics/refusal.js';
import { isAdmin, isOffice } from '../../../../rules/basics/roles.js';
import { inDateOrder, nowInstant, today } from '../../../../rules/basics/time.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { changesSides, earlierCisFrom, redatedCis } from '../../../../rules/cis/statuses.js';
import { asPersonFields, sameTerms } from '../../../../rules/pay/terms.js';
import { payrollKey } from '../../../../rules/people/payrollNumbers.js';
import { withSpell } from '../../../../rules/rota/spells.js';
import { matching } from '../../models/store.js';
import { User } from '../../models/User.js';
import { reviewWeeks } from '../hours/review.js';
import { holdPay } from '../pay/lines.js';
import { termsByPerson } from '../pay/weeks.js';
import { announce } from '../plumbing/live.js';
import { peopleLedBy, presentMembers, withSupervisors } from '../rota/reach.js';
import { invite } from '../signIn/invites.js';
import { holdBackOwnEmail } from '../signIn/ownEmail.js';
import { endSessionsOf } from '../signIn/sessions.js';
import { followSupervisor } from './gangs.js';
import { changeTermsByFields, firstTerms, presentTerms, storeFirstTerms, storeTerms } from './terms.js';

const PAY_FIELDS = ['pay_basis', 'hourly_rate_pence', 'day_rate_pence', 'overtime'];
const ADMIN_ONLY = ['role', 'email', 'active', ...PAY_FIELDS];

const withTermsAndGangs = async (store, people) => {
  const userIds = people.map((person) => person.id);
  const termsOf = await termsByPerson(store, userIds);
  const gangsOf = groupBy(await presentMembers(store, { userIds }), (member) => member.id);
  return people.map((person) => {
    const rates = termsOf.get(person.id) ?? [];
    const gangs = (gangsOf.get(person.id) ?? []).map((member) => ({ id: member.gang_id, name: member.gang_name }));
    return { ...person, gangs: sortByName(gangs), rates, ...asPersonFields(presentTerms(person, rates)) };
  });
};

export const getPerson = async (store, id) => (await withTermsAndGangs(store, [await store(User).get(id)]))[0];

export const listPeople = async (store, query) => {
  const visible = isOffice(store.actor) ? {} : { id: [store.actor.id, ...(await peopleLedBy(store, store.actor))] };
  const page = await store(User).page({ [Op.and]: [visible, matching(query.search, ['name'])] }, query, {
    by: ['name'],
  });
  return page.withRows(await withTermsAndGangs(store, page.rows));
};

// Not a constraint, since numbers that already clashed have to stay until someone mends them.
const checkPayrollNumber = async (store, number, id) => {
  const people = await store(User).all(
    { payroll_number: { [Op.ne]: null } },
    { attributes: ['id', 'name', 'payroll_number'] },
  );
  const holder = people.find((person) => person.id !== id && payrollKey(person.payroll_number) === payrollKey(number));
  if (holder) throw invalid(`${holder.name} already has payroll number ${holder.payroll_number}.`, 'payroll_number');
};

export const addPerson = async (store, values) => {
  await holdPay(store);
  if (values.payroll_number) await checkPayrollNumber(store, values.payroll_number);
  const person = await store(User).create(values);
  await storeFirstTerms(store, person, values);
  await invite(store, person);
  return getPerson(store, person.id);
};

// An email that has never signed in may be mistyped, so it does not count when an admin steps down.
const checkAnAdminRemains = async (store, { isSteppingDown }) => {
  const proof = isSteppingDown ? 'signed_in_at' : 'email';
  if (!(await store(User).count({ role: 'admin', active: true, [proof]: { [Op.ne]: null } })))
    throw invalid(
      'The company needs an admin who can sign in. Make someone else an admin, and have them sign in, first.',
    );
};

export const changePerson = async (store, id, given) => {
  await holdPay(store);
  const before = await getPerson(store, id);
  const change = isAdmin(store.actor) ? await holdBackOwnEmail(store, before, given) : given;
  const changes = (field) => change[field] !== undefined && change[field] !== before[field];
  if (!isAdmin(store.actor) && (ADMIN_ONLY.some(changes) || change.rate_from))
    throw forbidden('Only an admin can change roles, rates, emails or who has left.');

  if (changes('payroll_number') && change.payroll_number) await checkPayrollNumber(store, change.payroll_number, id);

  const values = pick(change, Object.keys(User.getAttributes()));
  if (changes('active')) values.left_at = change.active ? null : nowInstant();
  if (changes('email')) values.signed_in_at = null;
  if (changes('cis_status') && changesSides(before, change.cis_status))
    values.earlier_cis = earlierCisFrom(before, change.cis_from);
  else if (change.cis_from) values.earlier_cis = redatedCis(before, change.cis_from);
  const leavings = withSpell(before.leavings, !(change.active ?? before.active), nowInstant());
  const after = await store(User).update(before, values, { derived: { leavings } });
  await checkAnAdminRemains(store, { isSteppingDown: isAdmin(before) && (changes('role') || changes('active')) });
  if (changes('email')) await Promise.all([endSessionsOf(store, id), invite(store, after)]);
  if (changes('role') || changes('active')) await followSupervisor(store, after);
  if (changes('active')) await reviewWeeks(store, { userIds: [id], from: today() });
  await changeTermsByFields(store, before, after, change);
  announce(before.company_id, TOPIC.people, await withSupervisors(store, [id]));
  return getPerson(store, id);
};

export const changeTerms = async (store, id, { terms, seen }) => {
  await holdPay(store);
  const { rates } = await getPerson(store, id);
  const isAsSeen =
    rates.length === seen.length &&
    rates.every((row) => seen.some((other) => other.from === row.from && sameTerms(other, row)));
  if (!isAsSeen) throw stale('Someone else has just changed these terms. Check them and try again.');
  await storeTerms(store, id, inDateOrder(terms));
  announce(store.actor.company_id, TOPIC.people, [id]);
  return getPerson(store, id);
};

/** The same form, saved again with other values. Its terms replace the first ones. */
export const amendPerson = async (store, { id, ...values }) => {
  const details = Object.entries(values).filter(([field]) => !PAY_FIELDS.includes(field));
  const person = await changePerson(store, id, Object.fromEntries(details));
  await storeTerms(store, id, firstTerms(person, values));
  return getPerson(store, id);
};
