import { describeLeft } from '../../../../rules/holiday/words.js';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { shareHolidayRecord, useEveryonesHoliday, useHolidayYear } from '../../queries/holiday';
import { dotted } from '../../utils/format';
import { hasAllowance, workingOf } from './wording';
import { YearStepper } from './YearStepper';

/** Params: a `date` in the year. */
export const EveryonesHoliday = ({ navigation, route }) => {
  const date = route.params?.date;
  const { data: year } = useHolidayYear(date);
  return (
    <Screen
      list
      title="Holiday left"
      pinned={<YearStepper year={year} onChange={(other) => navigation.setParams({ date: other })} />}
    >
      <PagedList
        list={useEveryonesHoliday(date)}
        header={
          year && <Button look="secondary" label="Export dates and pay" onPress={() => shareHolidayRecord(year)} />
        }
        empty={{ title: 'Nobody worked here in this year' }}
        renderRow={(balance) => (
          <ListRow
            title={dotted(balance.name, hasAllowance(balance) ? describeLeft(balance.left_days) : 'no allowance')}
            detail={dotted(!balance.active && 'Has left', workingOf(balance))}
            onPress={() => navigation.navigate('Holiday', { userId: balance.id, date })}
          />
        )}
      />
    </Screen>
  );
};
