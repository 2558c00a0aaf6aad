import { byId, chunks, groupBy, unique } from '../../../../rules/basics/collections.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { today } from '../../../../rules/basics/time.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { payrollKey } from '../../../../rules/people/payrollNumbers.js';
import { Gang } from '../../models/Gang.js';
import { User } from '../../models/User.js';
import { reviewWeeks } from '../hours/review.js';
import { termsByPerson } from '../pay/weeks.js';
import { followSupervisor } from '../people/gangs.js';
import { createAll, lockAll, readAll, updateAll } from '../plumbing/bulk.js';
import { announce, WHOLE_COMPANY } from '../plumbing/live.js';
import { invite } from '../signIn/invites.js';
import { endSessionsOf } from '../signIn/sessions.js';
import { joinGangs } from './gangs.js';
import { startAllTerms } from './terms.js';

const COMPARED = `name, email, phone, role, cis_status, utr, payroll_number, active, signed_in_at, EXISTS (
  SELECT FROM invites WHERE user_id = users.id AND email = users.email AND state IN ('waiting', 'sent', 'printed')
) AS was_invited, EXISTS (SELECT FROM pay_lines WHERE user_id = users.id) AS has_pay`;
const PEOPLE_PER_READ = 500;

export const loadWorkforce = async (store) => {
  const people = [];
  for (const some of chunks(await readAll(store, 'users', COMPARED), PEOPLE_PER_READ)) {
    const ids = some.map((person) => person.id);
    const termsOf = await termsByPerson(store, ids);
    const spells = await store.sql(
      'SELECT user_id, gang_id FROM gang_members WHERE company_id = $1 AND user_id = ANY ($2) AND left_on IS NULL',
      [ids],
    );
    const spellsOf = groupBy(spells, (spell) => spell.user_id);
    for (const person of some) {
      const gangIds = spellsOf.get(person.id)?.map((spell) => spell.gang_id) ?? [];
      people.push({ ...person, rates: termsOf.get(person.id) ?? [], gang_ids: gangIds.sort() });
    }
  }
  const gangs = await readAll(store, 'gangs', 'name, supervisor_id, disbanded_on');
  return { people, gangs: gangs.filter((gang) => !gang.disbanded_on), actor: store.actor, date: today() };
};

const addPeople = async (store, steps) => {
  const rows = steps.map(({ id, values }) => ({ id, cis_status: 'none', ...values }));
  const people = byId(await createAll(store, User, rows));
  return steps.map((step) => ({ ...step, before: people.get(step.id), after: people.get(step.id) }));
};

const followSupervisors = async (store, people) => {
  if (!people.length) return;
  const gangs = await store(Gang).all({ supervisor_id: people.map((person) => person.id) });
  for (const person of people)
    if (gangs.some((gang) => gang.supervisor_id === person.id)) await followSupervisor(store, person);
};

const changePeople = async (store, steps) => {
  if (!steps.length) return [];
  const ids = steps.map((step) => step.id);
  const people = await lockAll(store, User, ids);
  const changes = steps.map((step) => {
    const values = step.values.email ? { ...step.values, signed_in_at: null } : step.values;
    return { ...step, values, before: people.get(step.id), after: { ...people.get(step.id), ...values } };
  });
  await updateAll(
    store,
    User,
    changes.map(({ before, values }) => ({ row: before, values })),
  );
  for (const { before, values } of changes) if (values.email && before.email) await endSessionsOf(store, before.id);
  await followSupervisors(
    store,
    changes.filter(({ values }) => values.role).map(({ after }) => after),
  );
  return changes;
};

/** Checked again here, as no constraint guards them and someone may have taken one since the plan was made. */
const checkPayrollNumbers = async (store, steps) => {
  const numbered = steps.filter((step) => step.values.payroll_number);
  if (!numbered.length) return;
  const holders = await store.sql(
    `SELECT 1 FROM users WHERE company_id = $1 AND id <> ALL ($2) AND ltrim(lower(payroll_number), '0') = ANY ($3)`,
    [
      numbered.map((step) => step.id),
      numbered.map((step) => payrollKey(step.values.payroll_number).replace(/^0$/, '')),
    ],
  );
  if (holders.length) throw invalid('Someone already has that payroll number.');
};

/** A gang's absences are its members' too. Someone new in a new gang has neither those nor any hours. */
const reviewPay = async (store, repriced, joining) => {
  const moved = joining.filter((step) => !step.is_new || !step.gang.is_new);
  const affected = [...repriced, ...moved.map((step) => ({ userId: step.id, from: today() }))];
  for (const [from, people] of groupBy(affected, (person) => person.from))
    await reviewWeeks(store, { userIds: unique(people.map((person) => person.userId)), from });
};

export const storePeople = async (store, steps) => {
  const [added, changed] = [steps.filter((step) => step.is_new), steps.filter((step) => !step.is_new)];
  const joining = steps.filter((step) => step.gang);
  await checkPayrollNumbers(store, steps);
  const changes = [...(await addPeople(store, added)), ...(await changePeople(store, changed))];
  const repriced = await startAllTerms(store, changes);
  await joinGangs(store, joining);
  await reviewPay(store, repriced, joining);
  announce(store.actor.company_id, TOPIC.people, changed.length ? WHOLE_COMPANY : []);
};

export const invitePeople = async (store, ids) => {
  for (const person of await store(User).all({ id: ids, active: true })) await invite(store, person);
};
