import { today } from '../../../../rules/basics/time.js';
import { Rate } from '../../models/Rate.js';
import { changeLedger } from '../hours/ledger/index.js';

/** Starts a rate on `from`, in place of any that started between then and today, and reprices the entries that it covers. */
export const setRate = async (store, person, ratePence, from) => {
  const isFirst = !person.rates.length;
  for (const rate of await store(Rate).all({ user_id: person.id })) {
    if (rate.from === from || (rate.from > from && rate.from <= today())) await store(Rate).remove(rate);
  }
  await store(Rate).create({ user_id: person.id, from: isFirst ? null : from, rate_pence: ratePence });
  await changeLedger(store, { userId: person.id, since: isFirst ? '-infinity' : `${from}T00:00+01:00` }, () => []);
};
