import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Small } from '../../components/Type';
import { useMe } from '../../queries/core';
import { dotted, inWords } from '../../utils/format';
import { SyncStatus } from '../Clock/SyncStatus';
import { SCREENS } from '../screens';
import { SignOutButton } from '../SignIn/SignOutButton';

export const Menu = ({ navigation }) => {
  const me = useMe();
  const rows = Object.entries(SCREENS).filter(
    ([, { menu }]) => menu?.who.includes(me.role) && (menu.when?.(me) ?? true),
  );
  return (
    <Screen title="Menu">
      <Small centred>{dotted(me.name, inWords(me.role), me.company.name)}</Small>
      <SyncStatus />
      <Column $gap={8}>
        {rows.map(([name, { menu }]) => (
          <ListRow key={name} title={menu.label} Icon={menu.Icon} onPress={() => navigation.navigate(name)} />
        ))}
      </Column>
      <SignOutButton />
    </Screen>
  );
};
