import { useNavigation } from '@react-navigation/native';
import { isAdmin } from '../../../../rules/basics/roles.js';
import { today } from '../../../../rules/basics/time.js';
import { lacksRate, termsOn } from '../../../../rules/pay/terms.js';
import { Button } from '../../components/Button';
import { Labelled } from '../../components/form/Labelled';
import { ListRow } from '../../components/ListRow';
import { Body } from '../../components/Type';
import { useMe } from '../../queries/core';
import { dotted, fullDate } from '../../utils/format';
import { describeTerms } from '../../utils/payWords';

const whenOf = ({ from }) => {
  if (!from) return 'From the start';
  return `${from > today() ? 'Scheduled from' : 'From'} ${fullDate(from)}`;
};

/** A person's dated terms, newest first. An admin can open each to change or cancel it. */
export const TermsHistory = ({ person }) => {
  const navigation = useNavigation();
  const admin = isAdmin(useMe());
  const rows = person.rates.filter((row) => !lacksRate(row)).reverse();
  const open = (params) => navigation.navigate('TermsForm', { userId: person.id, ...params });
  return (
    <Labelled label="Pay">
      {!rows.length && <Body>No rate yet. Their hours are flagged until one is set.</Body>}
      {rows.map((row) => (
        <ListRow
          key={row.from ?? 'start'}
          title={describeTerms(row)}
          detail={dotted(whenOf(row), row === termsOn(person.rates, today()) && rows.length > 1 && 'in force')}
          onPress={admin ? () => open({ from: row.from ?? 'start' }) : undefined}
        />
      ))}
      {admin && (
        <Button look="secondary" label={rows.length ? 'Change their pay' : 'Set their pay'} onPress={() => open()} />
      )}
    </Labelled>
  );
};
