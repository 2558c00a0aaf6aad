import { notFound } from '../../../../rules/basics/refusal.js';
import { RULES_VERSION } from '../../../../rules/basics/version.js';
import { isSubcontractor } from '../../../../rules/cis/cis.js';
import { transaction } from '../../db/connection.js';
import { CisPayment } from '../../models/CisPayment.js';
import { storeFor } from '../../models/store.js';
import { getCompany } from '../company/companies.js';
import { getPerson } from '../people/people.js';
import { takeProvedEmail } from '../signIn/ownEmail.js';
import { findSession, membershipsOf, startSession } from '../signIn/sessions.js';
import { isSignUpOpen } from '../signIn/signUp.js';

/** The signed-in person as the app knows them. `outdated_rules` repeats the app's version of the rules if it is too old. */
export const describeAccount = async ({ email, user }, appRules) => {
  if (!user) return { id: null, company_id: null, role: null, email, may_create_company: isSignUpOpen() };
  const store = storeFor(user);
  const { utr: _utr, ...company } = await getCompany(store);
  const person = await getPerson(store, user.id);
  return {
    ...person,
    has_cis_statements: isSubcontractor(person) || (await store(CisPayment).count({ user_id: user.id })) > 0,
    led_gang_ids: user.led_gang_ids,
    company,
    outdated_rules: appRules < RULES_VERSION ? appRules : null,
  };
};

const openCompany = async (proof, membership) => {
  const token = await transaction(async () => {
    if (membership?.unproved) await takeProvedEmail(proof, membership);
    return startSession(proof, membership);
  });
  return { token, user: await describeAccount(await findSession(token)) };
};

/** `proof` is from a code or a passkey. Someone with only invites, and several, has to choose. */
export const signIn = async (proof) => {
  const [first, second] = await membershipsOf(proof.holderId);
  const mustChoose = Boolean(second?.active) && !first.opened;
  if (!mustChoose) return openCompany(proof, first);
  const { token, user } = await openCompany(proof, null);
  return { token, user: { ...user, must_choose: true } };
};

/** With null, to no company, from where a new one can be made. */
export const switchCompany = async (proof, companyId) => {
  const membership = (await membershipsOf(proof.holderId)).find((each) => each.company_id === companyId);
  if (companyId && !membership) throw notFound('company');
  return openCompany(proof, membership);
};
