import { Op } from 'sequelize';
import { groupBy, pick, sortByName } from '../../../../rules/basics/collections.js';
import { forbidden, invalid, stale } from '../../../../rules/basics/refusal.js';
import { isAdmin, isOffice } from '../../../../rules/basics/roles.js';
import { inDateOrder, today } from '../../../../rules/basics/time.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { switchesCis } from '../../../../rules/cis/statuses.js';
import { sameTerms } from '../../../../rules/pay/terms.js';
import { matching } from '../../models/store.js';
import { User } from '../../models/User.js';
import { storedTermsOf } from '../pay/weeks.js';
import { announce } from '../plumbing/live.js';
import { peopleLedBy, presentMembers, withSupervisors } from '../rota/reach.js';
import { giveEmailTo, handOverEmail } from '../signIn/handovers.js';
import { invite } from '../signIn/invites.js';
import { holdBackOwnEmail } from '../signIn/ownEmail.js';
import { checkAnAdminRemains } from './admins.js';
import { datedDetails, workingDaysOf, workingWeeksFrom } from './datedDetails.js';
import { followSupervisor } from './gangs.js';
import {
  changeTermsByFields,
  firstTerms,
  keepPastOvertime,
  storeFirstTerms,
  storeTerms,
  termsOfPerson,
  withTerms,
} from './terms.js';

const PAY_FIELDS = ['pay_basis', 'hourly_rate_pence', 'day_rate_pence', 'overtime'];
const ADMIN_ONLY = ['role', 'email', 'active', ...PAY_FIELDS];

export const withTermsAndGangs = async (store, people) => {
  const userIds = people.map((person) => person.id);
  const termsOf = await storedTermsOf(store, userIds);
  const gangsOf = groupBy(await presentMembers(store, { userIds }), (member) => member.id);
  return people.map((person) => {
    const gangs = (gangsOf.get(person.id) ?? []).map((member) => ({ id: member.gang_id, name: member.gang_name }));
    return {
      ...withTerms(person, termsOf.get(person.id) ?? []),
      working_days: workingDaysOf(person, today()),
      gangs: sortByName(gangs),
    };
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
  const [holder] = await store.sql(
    `SELECT name, payroll_number FROM users
     WHERE company_id = $1 AND ltrim(lower(payroll_number), '0') = ltrim(lower($2), '0') AND id IS DISTINCT FROM $3`,
    [number, id],
  );
  if (holder) throw invalid(`${holder.name} already has payroll number ${holder.payroll_number}.`, 'payroll_number');
};

/** The one way that a person is added, by a form or an import. It sends no invite. */
export const createPerson = async (store, values) => {
  if (values.payroll_number) await checkPayrollNumber(store, values.payroll_number);
  const person = await store(User).create({
    ...values,
    ...(values.working_days && { working_weeks: workingWeeksFrom([], values.working_days, null) }),
  });
  await giveEmailTo(person);
  await storeFirstTerms(store, person, values);
  announce(person.company_id, TOPIC.people);
  return person;
};

export const addPerson = async (store, values) => {
  const person = await createPerson(store, values);
  await invite(store, person);
  return getPerson(store, person.id);
};

/** The one way that a person is changed, by a form or an import. It sends no invite. */
export const updatePerson = async (store, id, given) => {
  let rows = await termsOfPerson(store, id);
  const before = withTerms(await store(User).get(id), rows);
  const change = isAdmin(store.actor) ? await holdBackOwnEmail(store, before, given) : given;
  const changes = (field) => change[field] !== undefined && change[field] !== before[field];
  if (!isAdmin(store.actor) && (ADMIN_ONLY.some(changes) || change.rate_from))
    throw forbidden('Only an admin can change roles, rates, emails or who has left.');

  if (changes('payroll_number') && change.payroll_number) await checkPayrollNumber(store, change.payroll_number, id);

  const values = pick(change, Object.keys(User.getAttributes()));
  if (changes('email')) values.signed_in_at = null;
  const dated = datedDetails(before, change, store.actor);
  if (dated.from !== undefined) await store.affects({ userIds: [id], from: dated.from });
  if (changes('cis_status') && switchesCis(before, change.cis_status) && !change.cis_from)
    rows = await keepPastOvertime(store, before, rows);
  const after = await store(User).update(before, { ...values, ...dated.values }, { derived: dated.derived });
  await checkAnAdminRemains(store, before);
  if (changes('email')) await handOverEmail(store, before, after);
  if (changes('role') || changes('active')) await followSupervisor(store, after);
  if (isAdmin(store.actor)) await changeTermsByFields(store, id, rows, change);
  announce(before.company_id, TOPIC.people, await withSupervisors(store, [id]));
  return { before, after };
};

export const changePerson = async (store, id, change) => {
  const { before, after } = await updatePerson(store, id, change);
  if (after.email !== before.email) await invite(store, after);
  return getPerson(store, id);
};

export const changeTerms = async (store, id, { terms, seen }) => {
  const rates = await termsOfPerson(store, (await store(User).get(id)).id);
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
  await changePerson(store, id, Object.fromEntries(details));
  await storeTerms(store, id, firstTerms(values));
  return getPerson(store, id);
};
