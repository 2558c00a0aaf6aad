import { useNavigation } from '@react-navigation/native';
import { isOffice } from '../../../../rules/basics/roles.js';
import { dateWithin, today } from '../../../../rules/basics/time.js';
import { describeDays } from '../../../../rules/holiday/words.js';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { ask } from '../../components/prompts';
import { useMe } from '../../queries/core';
import { useAdjustmentActions } from '../../queries/holiday';
import { hasAllowance } from './wording';

const describeAdjustment = ({ days }) => `${describeDays(Math.abs(days))} ${days > 0 ? 'added' : 'taken off'}`;

export const Adjustments = ({ balance }) => {
  const navigation = useNavigation();
  const mayAdjust = isOffice(useMe());
  const { remove } = useAdjustmentActions();
  const confirmRemove = async (adjustment) => {
    const message = `${describeAdjustment(adjustment)}: ${adjustment.reason}`;
    if (await ask({ title: 'Remove this adjustment?', message, yes: 'Remove', danger: true })) await remove(adjustment);
  };
  const date = dateWithin(today(), balance.from, balance.to) ? today() : balance.from;
  return (
    <>
      {balance.adjustments.map((adjustment) => (
        <ListRow
          key={adjustment.id}
          title={describeAdjustment(adjustment)}
          detail={adjustment.reason}
          end={
            mayAdjust && (
              <Button
                look="quiet"
                label="Remove"
                aria-label={`Remove ${describeAdjustment(adjustment)}`}
                onPress={() => confirmRemove(adjustment)}
              />
            )
          }
        />
      ))}
      {mayAdjust && hasAllowance(balance) && (
        <Button
          look="secondary"
          label="Adjust this year"
          onPress={() => navigation.navigate('HolidayAdjustmentForm', { userId: balance.user_id, date })}
        />
      )}
    </>
  );
};
