import { Op } from 'sequelize';
import { byId } from '../../../../rules/basics/collections.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { today } from '../../../../rules/basics/time.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { deductionFor, taxMonthOf } from '../../../../rules/cis/cis.js';
import { cisRateOn, usualRateOf } from '../../../../rules/cis/rates.js';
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

/** The rate is copied, so that a later change to the person leaves the record alone. `options` are those of `usualRateOf`. */
export const recordPayment = async (store, { use_present_rate: usePresentRate, ...values }, options) => {
  const person = await store(User).get(values.user_id);
  if (values.job_id) await store(Job).get(values.job_id);
  const usualRate = usePresentRate ? cisRateOn(person, today()) : usualRateOf(person, values.paid_on, options);
  const payment = { ...values, materials_pence: values.materials_pence ?? 0, utr: person.utr };
  announce(person.company_id, TOPIC.cis, [person.id]);
  return store(CisPayment).create({ ...payment, ...deductionFor(person, payment, values.rate_pct ?? usualRate) });
};

export const voidPayment = async (store, id, reason) => {
  const payment = await store(CisPayment).get(id, { lock: true });
  if (payment.void_reason) throw invalid('That payment has already been voided.');
  announce(payment.company_id, TOPIC.cis, [payment.user_id]);
  return store(CisPayment).update(payment, { void_reason: reason }, { action: 'voided', reason });
};

/** Voids the payment `id` and records another in its place. `correctedId` is the payment whose rate it keeps, if any. */
export const replacePayment = async (store, id, { reason, ...values }, correctedId) => {
  const old = await voidPayment(store, id, reason);
  const corrected = correctedId && (await store(CisPayment).get(correctedId));
  return recordPayment(store, { ...values, pay_run_id: old.pay_run_id, replaces_id: id }, { corrected });
};
