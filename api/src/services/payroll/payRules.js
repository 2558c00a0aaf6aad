import { addDays, today, weekStart } from '../../../../rules/basics/time.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { Page } from '../../models/paging.js';
import { PayRules } from '../../models/PayRules.js';
import { changeCompany, getCompany } from '../company/companies.js';
import { loadPayRules } from '../pay/weeks.js';
import { announce, WHOLE_COMPANY } from '../plumbing/live.js';

export const listPayRules = async (store) => new Page(await loadPayRules(store));

/** Rules from `from` govern up to the day before the next ones. */
const affectRules = async (store, from) => {
  const next = (await loadPayRules(store)).find((rules) => rules.from > from);
  await store.affects({ from, to: next && addDays(next.from, -1) });
  announce(store.actor.company_id, TOPIC.pay, WHOLE_COMPANY);
};

export const cancelPayRules = async (store, id) => {
  const rules = await store(PayRules).get(id);
  await affectRules(store, rules.from);
  await store(PayRules).remove(rules);
};

/** Takes the place of any rules from the same Monday. */
export const setPayRules = async (store, { moved_from: movedFrom, from = weekStart(today()), ...values }) => {
  const [moved] = movedFrom && movedFrom !== from ? await store(PayRules).all({ from: movedFrom }) : [];
  if (moved) await cancelPayRules(store, moved.id);
  await affectRules(store, from);
  const [present] = await store(PayRules).all({ from });
  return present ? store(PayRules).update(present, values) : store(PayRules).create({ ...values, from });
};

export const setMinimumWages = async (store, { year, ...rates }) =>
  changeCompany(store, { minimum_wages: { ...(await getCompany(store)).minimum_wages, [year]: rates } });
