import { ADMIN, OFFICE } from '../../../rules/basics/roles.js';
import { TOPIC } from '../../../rules/basics/topics.js';
import { route } from '../middleware/route.js';
import { describeEmailOf } from '../services/account/emailState.js';
import { countUnsentInvites, inviteAgain } from '../services/signIn/invites.js';
import { dropUnprovedEmail } from '../services/signIn/ownEmail.js';

export default [
  route(
    'GET /users/:id/email',
    { who: OFFICE, summary: 'What became of a person’s invite, and any new email that they have yet to prove' },
    ({ store, params }) => describeEmailOf(store, params.id),
  ),
  route(
    'GET /invites/unsent',
    { who: ADMIN, summary: 'How many invites are waiting, delayed or failed' },
    ({ store }) => countUnsentInvites(store),
  ),
  route(
    'POST /users/:id/invite',
    { who: ADMIN, changes: [TOPIC.people], summary: 'Send a person’s invite again' },
    ({ store, params }) => inviteAgain(store, params.id),
  ),
  route(
    'DELETE /me/unproved-email',
    { who: ADMIN, changes: [TOPIC.people], summary: 'Give up a change to your own email' },
    async ({ store, me }) => {
      await dropUnprovedEmail(store, me.id);
    },
  ),
];
