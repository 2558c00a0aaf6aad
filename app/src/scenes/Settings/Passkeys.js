import { KeyRound } from 'lucide-react-native';
import { londonDate } from '../../../../rules/basics/time.js';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { ask, toast } from '../../components/prompts';
import { Screen } from '../../components/Screen';
import { Body } from '../../components/Type';
import { usePasskeyActions, usePasskeys } from '../../queries/passkeys';
import { supportsPasskeys } from '../../services/device/passkey';
import { fullDate } from '../../utils/format';

const REMOVE = {
  title: 'Remove this passkey?',
  message: 'It will no longer sign you in. A code still will.',
  yes: 'Remove passkey',
  danger: true,
};

const day = (instant) => fullDate(londonDate(instant));

export const Passkeys = () => {
  const { add, remove } = usePasskeyActions();
  const row = ({ id, name, created_at: added, last_used_at: used }) => (
    <ListRow
      key={id}
      Icon={KeyRound}
      title={name}
      detail={`Added ${day(added)}\n${used ? `Last used ${day(used)}` : 'Not used yet'}`}
      end={<Button label="Remove" look="quiet" onPress={async () => (await ask(REMOVE)) && remove(id)} />}
    />
  );
  return (
    <Screen title="Passkeys">
      <Body tone="muted">
        A passkey signs you in with your face, fingerprint or screen lock, to every company that you work for. Add one
        only on a device that nobody else can unlock.
      </Body>
      <Loaded query={usePasskeys()}>
        {(passkeys) => (passkeys.length ? passkeys.map(row) : <EmptyState title="No passkeys yet" />)}
      </Loaded>
      {supportsPasskeys() ? (
        <Button label="Add a passkey" onPress={async () => (await add()) && toast('Passkey added')} />
      ) : (
        <Banner message="A passkey cannot be made here. It needs a newer phone, or a browser on an https address." />
      )}
    </Screen>
  );
};
