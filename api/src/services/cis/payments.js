import { Op } from 'sequelize';
import { deductionFor, taxMonthOf } from '../../../../rules/cis/cis.js';
import { byId } from '../../../../rules/basics/collections.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { CisPayment } from '../../models/CisPayment.js';
import { Job } from '../../models/Job.js';
import { User } from '../../models/User.js';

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

/** The rate and the UTR are copied, so that a later change to the person leaves the record alone. */
export const recordPayment = async (store, values) => {
  const person = await store(User).get(values.user_id);
  if (values.job_id) await store(Job).get(values.job_id);
  const payment = { ...values, materials_pence: values.materials_pence ?? 0, utr: person.utr };
  return store(CisPayment).create({ ...payment, ...deductionFor(person, payment) });
};

export const voidPayment = async (store, id, reason) => {
  const payment = await store(CisPayment).get(id, { lock: true });
  if (payment.void_reason) throw invalid('That payment has already been voided.');
  return store(CisPayment).update(payment, { void_reason: reason }, { action: 'voided', reason });
};
