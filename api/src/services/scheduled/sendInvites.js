// Picks up invites that were left waiting by a process that stopped.
export { sendWaitingInvites as run } from '../signIn/invites.js';

export const when = '*/5 * * * *';
