// It also picks up invites that were left waiting by a process that stopped.
export { retryInvites as run } from '../signIn/invites.js';

export const when = '*/5 * * * *';
