import { pick, unique } from '../../../../rules/basics/collections.js';
import { dayName } from '../../../../rules/basics/dayNames.js';
import { pounds } from '../../../../rules/basics/money.js';
import { unconfirmed } from '../../../../rules/basics/refusal.js';
import { Extra } from '../../models/Extra.js';
import { Job } from '../../models/Job.js';
import { User } from '../../models/User.js';
import { reviewWeeks } from '../hours/review.js';
import { holdPay } from '../pay/lines.js';

const extrasChanged = (store, userIds, date) => reviewWeeks(store, { userIds, from: date, to: date });

const storeExtra = async (store, values, { confirmed } = {}) => {
  const person = await store(User).get(values.user_id);
  const thatDay = confirmed ? [] : await store(Extra).all(pick(values, ['user_id', 'date']));
  const same = thatDay.find((extra) => extra.description.toLowerCase() === values.description.toLowerCase());
  if (same)
    throw unconfirmed(
      `${person.name} already has ${same.description} of ${pounds(same.amount_pence)} on ${dayName(same.date)}.`,
    );
  if (values.job_id) await store(Job).get(values.job_id);
  return store(Extra).create(values);
};

export const addExtra = async (store, values, options) => {
  await holdPay(store);
  const extra = await storeExtra(store, values, options);
  await extrasChanged(store, [extra.user_id], extra.date);
  return extra;
};

/** The same extra for each of several people. The first has the request's id. */
export const addExtras = async (store, { user_ids: userIds, id, ...values }, options) => {
  await holdPay(store);
  const extras = [];
  for (const userId of unique(userIds))
    extras.push(await storeExtra(store, { ...values, user_id: userId, id: extras.length ? undefined : id }, options));
  await extrasChanged(store, userIds, values.date);
  return extras;
};

export const removeExtra = async (store, id) => {
  await holdPay(store);
  const extra = await store(Extra).get(id);
  await store(Extra).remove(extra);
  await extrasChanged(store, [extra.user_id], extra.date);
};

/** The same form, saved again with other values. `earlier` are the extras that it made before. */
export const replaceExtras = async (store, earlier, values) => {
  for (const extra of earlier) await removeExtra(store, extra.id);
  return (values.user_ids ? addExtras : addExtra)(store, values, { confirmed: true });
};
