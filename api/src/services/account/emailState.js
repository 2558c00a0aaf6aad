import { User } from '../../models/User.js';
import { lastInviteOf } from '../signIn/invites.js';
import { unprovedEmailOf } from '../signIn/ownEmail.js';

export const describeEmailOf = async (store, userId) => {
  const person = await store(User).get(userId);
  return { invite: await lastInviteOf(store, person), unproved_email: await unprovedEmailOf(store, person) };
};
