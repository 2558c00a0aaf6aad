import { isAdmin } from '../../../../rules/basics/roles.js';
import { londonDate } from '../../../../rules/basics/time.js';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Detail } from '../../components/Detail';
import { useMe } from '../../queries/core';
import { useEmailActions, useEmailState } from '../../queries/invites';
import { dateAndTime, fullDate } from '../../utils/format';
import { ProveEmail } from './ProveEmail';

const UNDELIVERED = {
  delayed: 'The mail server is busy or cannot be reached. Putlog will try again.',
  failed: 'The mail server did not take it. Check the address.',
  over_allowance: 'Your company had sent too many that day.',
  printed: 'This server sends no mail. Their code is in its log.',
};

const describeInvite = (invite) => {
  if (invite?.state === 'waiting') return 'sending the invite';
  if (invite?.state === 'sent') return `invited on ${dateAndTime(invite.created_at)}, not signed in yet`;
  return 'not signed in yet';
};

/** A person's email, what became of their invite, and on your own record a new email that is waiting for proof. */
export const PersonEmail = ({ person }) => {
  const me = useMe();
  const { invite, unproved_email: unproved } = useEmailState(person.id).data ?? {};
  const { inviteAgain, keepPresentEmail } = useEmailActions(person.id);

  if (person.account_deleted_at)
    return (
      <Banner
        tone="plain"
        title={`They deleted their account on ${fullDate(londonDate(person.account_deleted_at))}`}
        message="Their email and phone number were taken off, so add them again only if they ask. Their hours and pay are kept."
      />
    );
  if (!person.email) return <Detail label="Email" value="None. Their supervisor clocks for them." />;
  if (person.signed_in_at)
    return (
      <>
        <Detail label="Email" value={person.email} />
        {Boolean(unproved) && person.id === me.id && (
          <ProveEmail key={unproved} email={unproved} onCancel={keepPresentEmail} />
        )}
      </>
    );

  const trouble = UNDELIVERED[invite?.will_retry ? 'delayed' : invite?.state];
  return (
    <>
      <Detail label="Email" value={`${person.email} (${describeInvite(invite)})`} />
      {Boolean(trouble) && <Banner title="The invite was not sent" message={trouble} />}
      {isAdmin(me) && person.active && !['waiting', 'printed'].includes(invite?.state) && (
        <Button label={invite ? 'Send the invite again' : 'Send an invite'} look="secondary" onPress={inviteAgain} />
      )}
    </>
  );
};
