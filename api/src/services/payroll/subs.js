// A sub is money already handed over. It changes no line of pay, and comes off what runs leave to pay.
import { pounds } from '../../../../rules/basics/money.js';
import { forbidden, invalid, unconfirmed } from '../../../../rules/basics/refusal.js';
import { isAdmin } from '../../../../rules/basics/roles.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { Sub } from '../../models/Sub.js';
import { User } from '../../models/User.js';
import { announce } from '../plumbing/live.js';

/** With `confirmed` false, it asks before a second sub on one day. */
export const addSub = async (store, values, { confirmed } = {}) => {
  const person = await store(User).get(values.user_id);
  const [other] = confirmed === false ? await store(Sub).all({ user_id: person.id, date: values.date }) : [];
  if (other) throw unconfirmed(`${person.name} already has a sub of ${pounds(other.amount_pence)} on that day.`);
  announce(person.company_id, TOPIC.pay, [person.id]);
  return store(Sub).create(values);
};

export const removeSub = async (store, id) => {
  const sub = await store(Sub).get(id);
  if (sub.user_id === store.actor.id && !isAdmin(store.actor))
    throw forbidden('Only an admin can remove a sub of yours.');
  if (sub.taken_pence) throw invalid('A pay run has already taken this sub off. To give it back, add an extra.');
  announce(sub.company_id, TOPIC.pay, [sub.user_id]);
  await store(Sub).remove(sub);
};

/** The same form, saved again with other values. */
export const amendSub = (store, values) => removeSub(store, values.id).then(() => addSub(store, values));

export const waitingSubs = (store) =>
  store.sql('SELECT * FROM subs WHERE company_id = $1 AND taken_pence < amount_pence ORDER BY date, id');

export const markSubsTaken = (store, subs) =>
  store.sql(
    `UPDATE subs SET taken_pence = given.taken_pence FROM json_populate_recordset(NULL::subs, $2) given
     WHERE subs.company_id = $1 AND subs.id = given.id`,
    [JSON.stringify(subs)],
  );
