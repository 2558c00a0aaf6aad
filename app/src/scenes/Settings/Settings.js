import { Banknote, Bell, Building2, CalendarOff, CalendarRange, KeyRound, UserPlus } from 'lucide-react-native';
import { ADMIN, EVERYONE, isAdmin, OFFICE } from '../../../../rules/basics/roles.js';
import { Detail } from '../../components/Detail';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useMe } from '../../queries/core';
import { dotted, inWords } from '../../utils/format';
import { CompanySwitcher } from '../SignIn/CompanySwitcher';
import { DeleteAccountButton } from '../SignIn/DeleteAccountButton';
import { SignOutButton } from '../SignIn/SignOutButton';
import { LastBackup } from './LastBackup';

const ROWS = [
  {
    screen: 'Company',
    who: OFFICE,
    title: 'Company details',
    detail: 'Name, UTR, working days and start time',
    Icon: Building2,
  },
  {
    screen: 'PayRules',
    who: OFFICE,
    title: 'How you pay',
    detail: 'Overtime, the standard break and early starts',
    Icon: Banknote,
  },
  { screen: 'BankHolidays', who: OFFICE, title: 'Bank holidays', detail: 'Add and remove dates', Icon: CalendarOff },
  {
    screen: 'HolidayYearForm',
    who: ADMIN,
    title: 'Holiday allowance',
    detail: 'Days a year, and when the year begins',
    Icon: CalendarRange,
  },
  {
    screen: 'Workforce',
    who: ADMIN,
    title: 'Roles and invites',
    detail: 'Add people and say what they may do',
    Icon: UserPlus,
  },
  {
    screen: 'NotificationSettings',
    who: EVERYONE,
    title: 'Notifications',
    detail: 'Choose your reminders',
    Icon: Bell,
  },
  { screen: 'Passkeys', who: EVERYONE, title: 'Passkeys', detail: 'Sign in without an emailed code', Icon: KeyRound },
];

export const Settings = ({ navigation }) => {
  const me = useMe();
  return (
    <Screen title="Settings">
      <Detail label="Signed in as" value={`${me.email}\n${dotted(inWords(me.role), me.company.name)}`} />
      <Column $gap={8}>
        {ROWS.filter((row) => row.who.includes(me.role)).map(({ screen, who, ...row }) => (
          <ListRow key={screen} {...row} onPress={() => navigation.navigate(screen)} />
        ))}
      </Column>
      {isAdmin(me) && <LastBackup />}
      <CompanySwitcher />
      <SignOutButton />
      <DeleteAccountButton />
    </Screen>
  );
};
