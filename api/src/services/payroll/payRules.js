import { addDays, inDateOrder, today, weekStart } from '../../../../rules/basics/time.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { Page } from '../../models/paging.js';
import { PayRules } from '../../models/PayRules.js';
import { reviewWeeks } from '../hours/review.js';
import { holdPay } from '../pay/lines.js';
import { loadPayRules } from '../pay/weeks.js';
import { announce, WHOLE_COMPANY } from '../plumbing/live.js';

const startOf = (rules) => rules.from ?? weekStart(today());

/** The dates that rules from `from` govern: up to the day before the next ones. */
const spanOf = (datedRules, from) => {
  const next = datedRules.find((rules) => rules.from > from);
  return { from, to: next && addDays(next.from, -1) };
};

export const listPayRules = async (store) => new Page(await loadPayRules(store));

const rulesChanged = async (store, from) => {
  await reviewWeeks(store, spanOf(await loadPayRules(store), from));
  announce(store.actor.company_id, TOPIC.pay, WHOLE_COMPANY);
};

/** Takes the place of any rules from the same Monday. */
export const setPayRules = async (store, { moved_from: movedFrom, ...values }) => {
  await holdPay(store);
  const from = startOf(values);
  const [moved] = movedFrom && movedFrom !== from ? await store(PayRules).all({ from: movedFrom }) : [];
  if (moved) await cancelPayRules(store, moved.id);
  const [present] = await store(PayRules).all({ from });
  const rules = await (present ? store(PayRules).update(present, values) : store(PayRules).create({ ...values, from }));
  await rulesChanged(store, from);
  return rules;
};

export const cancelPayRules = async (store, id) => {
  await holdPay(store);
  const rules = await store(PayRules).get(id);
  await store(PayRules).remove(rules);
  await rulesChanged(store, rules.from);
};

/** What it would be to set `rules`, or with none to cancel those from `from`: the weeks affected, and how they would be loaded. */
export const supposeRules = async (store, rules, from = startOf(rules)) => ({
  scope: rules?.moved_from ? { from: [from, rules.moved_from].sort()[0] } : spanOf(await loadPayRules(store), from),
  suppose: (loaded) => {
    const others = loaded.datedRules.filter((old) => old.from !== from && old.from !== rules?.moved_from);
    return { ...loaded, datedRules: inDateOrder([...others, ...(rules ? [{ ...rules, from }] : [])]) };
  },
});
