import { Op } from 'sequelize';
import { byId } from '../../../../rules/basics/collections.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { deductionFor, isSubcontractor, taxMonthOf } from '../../../../rules/cis/cis.js';
import { CisPayment } from '../../models/CisPayment.js';
import { Job } from '../../models/Job.js';
import { User } from '../../models/User.js';
import { announce } from '../plumbing/live.js';

const withNames = async (store, payments) => {
  const people = byId(await store(User).all({ id: payments.map((payment) => payment.user_id) }));
  const jobs = byId(await store(Job).all({ id: payments.map((payment) => payment.job_id).filter(Boolean) }));
  return payments.map((payment) => ({
    ...payment,
    name: people.get(payment.user_id).name,
    site_address: jobs.get(payment.job_id)?.site_address ?? null,
  }));
};

export const getPayment = async (store, id) => (await withNames(store, [await store(CisPayment).get(id)]))[0];

export const listPayments = async (store, query) => {
  const month = query.date && taxMonthOf(query.date);
  const where = month ? { paid_on: { [Op.between]: [month.from, month.to] } } : {};
  const page = await store(CisPayment).page(where, query, { by: ['paid_on', 'created_at'], descending: true });
  return page.withRows(await withNames(store, page.rows));
};

export const paymentsOfRun = async (store, runId) =>
  withNames(store, await store(CisPayment).all({ pay_run_id: runId }));

/**
 * The rate is copied, so that a later change to the person leaves the record alone. It is that of their present status, unless
 * `rate` is given, or they have stopped being a subcontractor since `formerStatus`.
 */
export const recordPayment = async (store, values, { rate, formerStatus } = {}) => {
  const person = await store(User).get(values.user_id);
  if (values.job_id) await store(Job).get(values.job_id);
  const payment = { ...values, materials_pence: values.materials_pence ?? 0, utr: person.utr };
  const payee = isSubcontractor(person) ? person : { ...person, cis_status: formerStatus };
  announce(person.company_id, TOPIC.cis, [person.id]);
  return store(CisPayment).create({ ...payment, ...deductionFor(payee, payment, rate) });
};

export const voidPayment = async (store, id, reason) => {
  const payment = await store(CisPayment).get(id, { lock: true });
  if (payment.void_reason) throw invalid('That payment has already been voided.');
  announce(payment.company_id, TOPIC.cis, [payment.user_id]);
  return store(CisPayment).update(payment, { void_reason: reason }, { action: 'voided', reason });
};

/** Voids a payment and records another in its place. What was withheld was at the old rate, so that stays unless told otherwise. */
export const correctPayment = async (store, id, { reason, use_present_rate: usePresentRate, ...values }) => {
  const old = await voidPayment(store, id, reason);
  const keepsRate = !usePresentRate && values.user_id === old.user_id;
  return recordPayment(
    store,
    { ...values, pay_run_id: old.pay_run_id, replaces_id: id },
    { rate: keepsRate ? old.rate_pct : undefined },
  );
};
