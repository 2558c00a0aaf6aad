import { unique } from '../../../../rules/basics/collections.js';
import { dayName } from '../../../../rules/basics/dayNames.js';
import { pounds, scale } from '../../../../rules/basics/money.js';
import { unconfirmed } from '../../../../rules/basics/refusal.js';
import { Extra } from '../../models/Extra.js';
import { Job } from '../../models/Job.js';
import { User } from '../../models/User.js';

import { changeCompany } from '../company/companies.js';

const affectExtras = (store, userIds, date) => store.affects({ userIds, from: date, to: date, isAddition: true });

const checkNoRepeats = async (store, people, { date, description }) => {
  const thatDay = await store(Extra).all({ user_id: people.map((person) => person.id), date });
  const repeats = thatDay.filter((extra) => extra.description.toLowerCase() === description.toLowerCase());
  const inWords = (extra) =>
    `${people.find(({ id }) => id === extra.user_id).name} already has ${extra.description} of ${pounds(extra.amount_pence)} on ${dayName(date)}.`;
  if (repeats.length) throw unconfirmed(repeats.map(inWords).join(' '));
};

/** The same extra for each of several people. The first has the request's id. With `nights`, the rate for one is remembered. */
export const addExtras = async (store, { user_ids: userIds, id, nights, ...values }, { confirmed } = {}) => {
  const [people, extras] = [[], []];
  for (const userId of unique(userIds)) people.push(await store(User).get(userId));
  if (!confirmed) await checkNoRepeats(store, people, values);
  if (values.job_id) await store(Job).get(values.job_id);
  if (nights) await changeCompany(store, { lodging_pence: scale(values.amount_pence, 1, nights) });
  await affectExtras(store, unique(userIds), values.date);
  for (const person of people)
    extras.push(await store(Extra).create({ ...values, user_id: person.id, id: extras.length ? undefined : id }));
  return extras;
};

export const addExtra = async (store, values, options) =>
  (await addExtras(store, { ...values, user_ids: [values.user_id] }, options))[0];

export const removeExtra = async (store, id) => {
  const extra = await store(Extra).get(id);
  await affectExtras(store, [extra.user_id], extra.date);
  await store(Extra).remove(extra);
};

/** The same form, saved again with other values. `earlier` are the extras that it made before. */
export const replaceExtras = async (store, earlier, values) => {
  for (const extra of earlier) await removeExtra(store, extra.id);
  return (values.user_ids ? addExtras : addExtra)(store, values, { confirmed: true });
};
