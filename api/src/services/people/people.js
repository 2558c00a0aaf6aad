import { Op } from 'sequelize';
import { groupBy, sortBy } from '../../../../rules/basics/collections.js';
import { rateOn } from '../../../../rules/basics/money.js';
import { forbidden, invalid } from '../../../../rules/basics/refusal.js';
import { isAdmin, isOffice } from '../../../../rules/basics/roles.js';
import { nowInstant, today } from '../../../../rules/basics/time.js';
import { afterCommit, takeTurn } from '../../db/connection.js';
import { Rate } from '../../models/Rate.js';
import { matching } from '../../models/store.js';
import { User } from '../../models/User.js';
import { crewAround, crewLedBy } from '../rota/crews.js';
import { reportFault } from '../plumbing/faults.js';
import { announce } from '../plumbing/live.js';
import { mailInvite } from '../plumbing/mail.js';
import { setRate } from '../payroll/rates.js';
import { endSessionsOf } from '../signIn/sessions.js';

const ADMIN_ONLY = ['role', 'email', 'active', 'hourly_rate_pence'];

const withRates = async (store, people) => {
  const rows = await store.sql(
    'SELECT user_id, "from", rate_pence FROM rates WHERE company_id = $1 AND user_id = ANY ($2)',
    [people.map((person) => person.id)],
  );
  const ratesOf = groupBy(
    sortBy(rows, (rate) => rate.from ?? ''),
    (rate) => rate.user_id,
  );
  const date = today();
  return people.map((person) => {
    const rates = ratesOf.get(person.id) ?? [];
    return { ...person, rates, hourly_rate_pence: rateOn(rates, date) };
  });
};

export const getPerson = async (store, id) => (await withRates(store, [await store(User).get(id)]))[0];

export const listPeople = async (store, query) => {
  const visible = isOffice(store.actor) ? {} : { id: [store.actor.id, ...(await crewLedBy(store, store.actor))] };
  const page = await store(User).page({ [Op.and]: [visible, matching(query.search, ['name'])] }, query, {
    by: ['name'],
  });
  return page.withRows(await withRates(store, page.rows));
};

// Signing in does not depend on the invite, so a dead mail server does not undo the change.
const invite = async (store, person) => {
  if (!person.email) return;
  const [company] = await store.sql('SELECT name FROM companies WHERE id = $1');
  afterCommit(() => mailInvite(person, company.name).catch((error) => reportFault(error, 'Sending an invite')));
};

export const addPerson = async (store, { hourly_rate_pence: rate = null, ...values }) => {
  const person = await store(User).create(values);
  if (rate !== null) await store(Rate).create({ user_id: person.id, from: null, rate_pence: rate });
  await invite(store, person);
  return getPerson(store, person.id);
};

const checkAnAdminRemains = async (store) => {
  if (!(await store(User).count({ role: 'admin', active: true, email: { [Op.ne]: null } })))
    throw invalid('The company needs an admin who can sign in. Make someone else an admin first.');
};

export const changePerson = async (store, id, change) => {
  const { hourly_rate_pence: rate, rate_from: rateFrom, ...values } = change;
  await takeTurn(`people of ${store.actor.company_id}`);
  const before = await getPerson(store, id);
  const changes = (field) => change[field] !== undefined && change[field] !== before[field];
  if (!isAdmin(store.actor) && (ADMIN_ONLY.some(changes) || rateFrom))
    throw forbidden('Only an admin can change roles, rates, emails or who has left.');
  if (rate === null && before.rates.length)
    throw invalid('A rate cannot be removed. Enter a new one instead.', 'hourly_rate_pence');

  if (changes('active')) values.left_at = change.active ? null : nowInstant();
  if (changes('email')) values.signed_in_at = null;
  const after = await store(User).update(before, values);
  await checkAnAdminRemains(store);
  if (changes('email')) await Promise.all([endSessionsOf(store, id), invite(store, after)]);
  const newRate = rate ?? before.hourly_rate_pence;
  if (newRate !== null && (changes('hourly_rate_pence') || rateFrom))
    await setRate(store, before, newRate, rateFrom ?? today());
  announce(before.company_id, 'people', await crewAround(store, id));
  return getPerson(store, id);
};
