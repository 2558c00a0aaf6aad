import { storeFor } from '../../models/store.js';
import { getCompany } from '../company/companies.js';
import { getPerson } from '../people/people.js';
import { findSession, membershipsOf, startSession } from '../signIn/sessions.js';

/** The signed-in person as the app knows them. */
export const describeAccount = async ({ email, user }) => {
  if (!user) return { id: null, company_id: null, role: null, email };
  const store = storeFor(user);
  const { utr: _utr, ...company } = await getCompany(store);
  return { ...(await getPerson(store, user.id)), led_gang_ids: user.led_gang_ids, company };
};

export const openCompany = async (email, membership) => {
  const token = await startSession(email, membership);
  return { token, user: await describeAccount(await findSession(token)) };
};

/** For an email that has just been proved, by code or by passkey. */
export const signIn = async (email) => openCompany(email, (await membershipsOf(email))[0]);
