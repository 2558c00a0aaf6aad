import { Op } from 'sequelize';
import { pick } from '../../../../rules/basics/collections.js';
import { forbidden, invalid } from '../../../../rules/basics/refusal.js';
import { inChargeOf } from '../../../../rules/basics/roles.js';
import { addDays, datesBetween, nowInstant, today } from '../../../../rules/basics/time.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { readRota } from '../../../../rules/rota/rota.js';
import { Gang } from '../../models/Gang.js';
import { Loan } from '../../models/Loan.js';
import { User } from '../../models/User.js';
import { announce } from '../plumbing/live.js';
import { affectPlan, getLiveGang } from '../rota/reach.js';
import { loadRotaRecords } from '../rota/records.js';

const daysOf = async (store, { user_id: userId, from, to }) => {
  const rota = readRota(await loadRotaRecords(store, { from, to, userIds: [userId] }), nowInstant());
  return datesBetween(from, to).map((date) => rota.dayOf(userId, date));
};

const affectLoan = async (store, loan) => {
  const { supervisor_id: borrower } = await store(Gang).get(loan.gang_id);
  announce(store.actor.company_id, TOPIC.gangs, [borrower]);
  await affectPlan(store, TOPIC.gangs, { userIds: [loan.user_id], from: loan.from, to: loan.to });
};

export const lend = async (store, values) => {
  const person = await store(User).get(values.user_id);
  const days = await daysOf(store, values);
  if (!days.every((day) => inChargeOf(store.actor, day.own_gang_id)))
    throw forbidden('You can lend someone only for days on which they are in a gang that you lead.');
  const gang = await getLiveGang(store, values.gang_id);
  if (!person.active) throw invalid(`${person.name} has left the company.`, 'user_id');
  if (days.every((day) => day.own_gang_id === gang.id))
    throw invalid(`${person.name} is already in ${gang.name}.`, 'gang_id');
  const clash = days.find((day) => day.loan)?.loan;
  if (clash)
    throw invalid(
      `${person.name} is already lent to ${clash.gang_name} on some of those days. End that loan first.`,
      'from',
    );
  await affectLoan(store, values);
  return store(Loan).create(values);
};

/** A tap that was made while the loan ran may still be on a phone. */
const rememberEnded = (store, loan) =>
  store.sql('UPDATE users SET ended_loans = ended_loans || $3 WHERE company_id = $1 AND id = $2', [
    loan.user_id,
    JSON.stringify([{ ...pick(loan, ['gang_id', 'from', 'to']), ended_at: nowInstant() }]),
  ]);

/** From `date`, or today. The days before that stay. The office, or the supervisor of either gang, may end it. */
export const endLoan = async (store, id, date) => {
  const loan = await store(Loan).get(id);
  const from = [date ?? today(), loan.from].sort()[1];
  const days = await daysOf(store, { ...loan, from: [from, loan.to].sort()[0] });
  if (!inChargeOf(store.actor, loan.gang_id) && !days.every((day) => inChargeOf(store.actor, day.own_gang_id)))
    throw forbidden('Only the office, or the supervisor of one of the two gangs, can end a loan.');
  if (loan.to < from) throw invalid('That loan has already ended.');
  await affectLoan(store, { ...loan, from });
  if (from <= today()) await rememberEnded(store, { ...loan, from });
  await (from === loan.from
    ? store(Loan).remove(loan)
    : store(Loan).update(loan, { to: addDays(from, -1) }, { action: 'ended' }));
};

/** The same form, saved again with other values. */
export const amendLoan = async (store, values) => {
  await endLoan(store, values.id, (await store(Loan).get(values.id)).from);
  return lend(store, values);
};

/** From tomorrow, so that today's taps are still accepted. */
export const endLoansTo = async (store, gangId) => {
  for (const loan of await store(Loan).all({ gang_id: gangId, to: { [Op.gt]: today() } }))
    await endLoan(store, loan.id, addDays(today(), 1));
};
