import { Banner } from '../../components/Banner';
import { useUnsentInvites } from '../../queries/invites';
import { counted } from '../../utils/format';

const WORDS = {
  waiting: { tone: 'plain', title: 'still to send', message: 'They go one at a time. You need not wait here.' },
  delayed: {
    title: 'held up',
    message: 'The mail server is busy or cannot be reached. Putlog tries again for two days.',
  },
  failed: { title: 'not sent', message: 'Each person’s page says why. They can sign in without one.' },
};

/** Invites go after an import has been stored, so this follows them as they do. */
export const InviteProgress = () => {
  const unsent = useUnsentInvites().data ?? {};
  return Object.entries(WORDS)
    .filter(([state]) => unsent[state] > 0)
    .map(([state, { title, ...rest }]) => (
      <Banner key={state} title={`${counted(unsent[state], 'invite')} ${title}`} {...rest} />
    ));
};
