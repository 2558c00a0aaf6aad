import { HOLIDAY_KINDS } from '../../../../rules/holiday/balance.js';
import { HALVES } from '../../../../rules/rota/absences.js';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Heading } from '../../components/Type';
import { useMe } from '../../queries/core';
import { useHoliday } from '../../queries/holiday';
import { Adjustments } from './Adjustments';
import { BalanceRow } from './BalanceRow';
import { MyRequests } from './MyRequests';
import { YearStepper } from './YearStepper';

/** One person's holiday year, day by day. Params: `userId`, if not the user's own, and a `date` in the year. */
export const Holiday = ({ navigation, route }) => {
  const me = useMe();
  const { userId = me.id, date } = route.params ?? {};
  const isMine = userId === me.id;
  const query = useHoliday(userId, { date });
  return (
    <Screen
      title={isMine ? 'My holiday' : (query.data?.name ?? 'Holiday')}
      pinned={<YearStepper year={query.data} onChange={(other) => navigation.setParams({ date: other })} />}
    >
      <Loaded query={query}>
        {(balance) => (
          <>
            <Column $gap={8}>
              <BalanceRow balance={balance} />
              <Adjustments balance={balance} />
              {isMine && <MyRequests />}
            </Column>
            {balance.dates.length > 0 && <Heading>Days off</Heading>}
            <Column $gap={8}>
              {balance.dates.map((day) => (
                <ListRow
                  key={`${day.date} ${day.half}`}
                  date={day.date}
                  title={HOLIDAY_KINDS[day.kind]}
                  detail={day.name ?? (day.half && `Half a day: the ${HALVES[day.half]}`)}
                />
              ))}
            </Column>
          </>
        )}
      </Loaded>
    </Screen>
  );
};
