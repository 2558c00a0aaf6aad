import { Button } from '../../components/Button';
import { ask, toast } from '../../components/prompts';
import { deleteAccount } from '../../queries/accountDeletion';
import { useMe } from '../../queries/core';
import { outboxOf } from '../../services/outbox';

const WARNING = {
  title: 'Delete your account?',
  message:
    'You are signed out everywhere, and your email, phone number and passkeys are taken off your account. ' +
    'Each company keeps its wage records: your name, hours, pay and their history. ' +
    'A company in which only you can sign in can never be opened again.',
  yes: 'Delete my account',
  no: 'Keep it',
  danger: true,
};

export const DeleteAccountButton = () => {
  const me = useMe();
  const confirm = async () => {
    if (me.id && outboxOf(me.id).getSnapshot().items.length)
      throw new Error('Your Outbox has things that the office has not got. Send or discard them first.');
    if (!(await ask(WARNING))) return;
    await deleteAccount();
    toast('Your account has been deleted.');
  };
  return <Button label="Delete account" look="quiet" onPress={confirm} />;
};
