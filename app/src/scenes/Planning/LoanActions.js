import { askIfNeeded } from '../../components/askIfNeeded';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { inChargeOf } from '../../../../rules/basics/roles.js';
import { useMe } from '../../queries/core';
import { Button } from '../../components/Button';
import { Labelled } from '../../components/form/Labelled';
import { Across, Card } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { Body, Small } from '../../components/Type';
import { useLoanActions, usePlannedWeek } from '../../queries/rota';
import { dayName, dotted } from '../../utils/format';
import { describeDates, onDay } from '../../utils/planWords';

const GangButtons = ({ except, onChoose }) => {
  const { query } = usePlannedWeek();
  const others = (week) => week.live_gangs.filter((gang) => gang.id !== except);
  return (
    <Loaded query={query}>
      {(week) => (
        <Across $wrap $gap={8}>
          {others(week).map((gang) => (
            <Button key={gang.id} grow label={gang.name} onPress={() => onChoose(gang)} />
          ))}
          {!others(week).length && <Small>There is no other gang.</Small>}
        </Across>
      )}
    </Loaded>
  );
};

/** For a sheet: lends someone for `date`, or ends the `loan` that they are on. It offers only what the user may do. */
export const LoanActions = ({ userId, ownGangId, loan, date, onDone }) => {
  const navigation = useNavigation();
  const me = useMe();
  const { lend, end } = useLoanActions();
  const [choosing, setChoosing] = useState(false);
  const openForm = () => {
    onDone();
    navigation.navigate('LoanForm', { userId, date });
  };

  if (![ownGangId, loan?.gang_id].some((gangId) => gangId && inChargeOf(me, gangId))) return null;
  if (loan)
    return (
      <Card $gap={8}>
        <Body bold>{dotted(`Lent to ${loan.gang_name}`, describeDates(loan))}</Body>
        <Button
          look="secondary"
          label={loan.from < date ? `End the loan from ${dayName(date)}` : 'Cancel the loan'}
          onPress={() => askIfNeeded(end(loan, date)).then(onDone)}
        />
      </Card>
    );
  if (!choosing) return <Button look="secondary" label="Lend to another gang" onPress={() => setChoosing(true)} />;
  return (
    <Labelled label={`Lend ${onDay(date)} to`}>
      <GangButtons
        except={ownGangId}
        onChoose={(gang) => askIfNeeded(lend({ user_id: userId, gang_id: gang.id, from: date, to: date })).then(onDone)}
      />
      <Button look="quiet" label="Lend for more than a day" onPress={openForm} />
    </Labelled>
  );
};
