import { KeyRound } from 'lucide-react-native';
import { Button } from '../../components/Button';
import { toast } from '../../components/prompts';
import { signInWithPasskey } from '../../queries/passkeys';
import { supportsPasskeys } from '../../services/device/passkey';

const signIn = async () => {
  if (!(await signInWithPasskey()))
    toast('No passkey was used. You can add one in Settings after signing in with a code.');
};

export const PasskeyButton = () =>
  supportsPasskeys() && <Button label="Use a passkey" look="secondary" Icon={KeyRound} onPress={signIn} />;
