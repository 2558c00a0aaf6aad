import { Button } from '../../components/Button';
import { signOut } from '../../queries/account';
import { useUnsentWarning } from './useUnsentWarning';

const WARNING = {
  message: 'What is unsent stays on this phone. It reaches the office only after you sign in here again.',
  yes: 'Sign out anyway',
  no: 'Stay signed in',
};

export const SignOutButton = () => {
  const mayLeave = useUnsentWarning();
  return <Button label="Sign out" look="danger" onPress={async () => (await mayLeave(WARNING)) && signOut()} />;
};
