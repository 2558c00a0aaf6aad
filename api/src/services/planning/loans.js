import { Op } from 'sequelize';
import { forbidden, invalid } from '../../../../rules/basics/refusal.js';
import { inChargeOf, isOffice } from '../../../../rules/basics/roles.js';
import { addDays, datesBetween, nowInstant, today } from '../../../../rules/basics/time.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { readRota } from '../../../../rules/rota/rota.js';
import { Gang } from '../../models/Gang.js';
import { Loan } from '../../models/Loan.js';
import { User } from '../../models/User.js';
import { announce } from '../plumbing/live.js';
import { affectPlan, getLiveGang } from '../rota/reach.js';
import { loadRotaRecords } from '../rota/records.js';

const isOwnOn = (rota, actor, userId, date) =>
  rota.ownGangIdsOf(userId, date).some((gangId) => inChargeOf(actor, gangId));

/** The person's rota over the loan, if the caller may lend them. */
const rotaToLend = async (store, { user_id: userId, from, to }) => {
  await store(User).get(userId);
  const rota = readRota(await loadRotaRecords(store, { from, to, userIds: [userId] }), nowInstant());
  if (!isOffice(store.actor) && !isOwnOn(rota, store.actor, userId, from))
    throw forbidden('You can lend only the people in a gang that you lead.');
  return rota;
};

const affectLoan = async (store, loan) => {
  const { supervisor_id: borrower } = await store(Gang).get(loan.gang_id);
  announce(store.actor.company_id, TOPIC.gangs, [borrower]);
  await affectPlan(store, TOPIC.gangs, { userIds: [loan.user_id], from: loan.from, to: loan.to });
};

export const lend = async (store, values) => {
  const { user_id: userId, from, to } = values;
  const rota = await rotaToLend(store, values);
  const [person, gang] = [await store(User).get(userId), await getLiveGang(store, values.gang_id)];
  if (!person.active) throw invalid(`${person.name} has left the company.`, 'user_id');
  const ownGangIds = rota.ownGangIdsOf(userId, from);
  if (ownGangIds.length === 1 && ownGangIds[0] === gang.id)
    throw invalid(`${person.name} is already in ${gang.name}.`, 'gang_id');
  const clash = datesBetween(from, to)
    .map((date) => rota.loanOf(userId, date))
    .find(Boolean);
  if (clash)
    throw invalid(
      `${person.name} is already lent to ${clash.gang_name} on some of those days. End that loan first.`,
      'from',
    );
  await affectLoan(store, values);
  return store(Loan).create(values);
};

const holdLoan = async (store, id) => {
  const loan = await store(Loan).get(id);
  await rotaToLend(store, loan);
  return loan;
};

export const removeLoan = async (store, id) => {
  const loan = await holdLoan(store, id);
  await affectLoan(store, loan);
  await store(Loan).remove(loan);
};

/** From `date`, or today. The days before that stay. */
export const endLoan = async (store, id, date) => {
  const day = date ?? today();
  const loan = await holdLoan(store, id);
  if (loan.to < day) throw invalid('That loan has already ended.');
  if (loan.from >= day) return removeLoan(store, id);
  await affectLoan(store, loan);
  return store(Loan).update(loan, { to: addDays(day, -1) }, { action: 'ended' });
};

export const endLoansTo = async (store, gangId) => {
  for (const loan of await store(Loan).all({ gang_id: gangId, to: { [Op.gte]: today() } }))
    await endLoan(store, loan.id);
};
