import { Button } from '../../components/Button';
import { ask } from '../../components/prompts';
import { signOut } from '../../queries/account';
import { useOutbox } from '../../queries/outbox';
import { counted } from '../../utils/format';

export const SignOutButton = () => {
  const { items } = useOutbox();
  const warning = {
    title: `${counted(items.length, 'thing')} not sent yet`,
    message: 'What is unsent stays on this phone. It reaches the office only after you sign in here again.',
    yes: 'Sign out anyway',
    no: 'Stay signed in',
    danger: true,
  };
  return <Button label="Sign out" look="danger" onPress={async () => (!items.length || (await ask(warning))) && signOut()} />;
};
