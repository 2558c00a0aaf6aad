import { useState } from 'react';
import { groupBy, sortBy } from '../../../../rules/basics/collections.js';
import { pounds } from '../../../../rules/basics/money.js';
import { totalMinutes, totalPay } from '../../../../rules/hours/shifts.js';
import { hoursAndMinutes, today, weekStart } from '../../../../rules/basics/time.js';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Across, Card, Column } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { OutOfDate } from '../../components/OutOfDate';
import { Screen } from '../../components/Screen';
import { Heading, Small, Strong } from '../../components/Type';
import { useWithLocalTaps } from '../../queries/clockPlan';
import { useMe } from '../../queries/core';
import { useWeek } from '../../queries/entries';
import { dayName, dotted } from '../../utils/format';
import { EntryRow } from './EntryRow';
import { WeekStepper } from './WeekStepper';

const NONE = [];

/** One person's week. Params: `userId` and `name`, if not the user's own, and `week`. */
export const Week = ({ navigation, route }) => {
  const me = useMe();
  const { userId = me.id, name = 'My hours' } = route.params ?? {};
  const [week, setWeek] = useState(weekStart(route.params?.week ?? today()));
  const query = useWeek(userId, userId === me.id && week === weekStart(today()) ? null : week);
  const known = useWithLocalTaps(query.data?.entries ?? NONE, query.data?.sent_before ?? Infinity);
  const entries = sortBy(known, (entry) => entry.in_at).filter(
    (entry) => entry.user_id === userId && weekStart(entry.work_date) === week,
  );
  const accepted = entries.filter((entry) => !entry.not_accepted);
  const approved = entries.filter((entry) => entry.status === 'approved');
  const unpriced = accepted.some((entry) => entry.pending && entry.out_at);

  return (
    <Screen title={name} pinned={<WeekStepper week={week} onChange={setWeek} />}>
      <OutOfDate query={query} />
      <Loaded query={query}>
        {(sheet) => (
          <>
            <Card $gap={2}>
              <Across $spread $wrap>
                <Heading>{hoursAndMinutes(totalMinutes(accepted))} hours</Heading>
                {'pay_pence' in sheet && <Strong>{pounds(totalPay(accepted))}</Strong>}
              </Across>
              <Small>
                {dotted(
                  `${hoursAndMinutes(totalMinutes(approved))} approved`,
                  'pay_pence' in sheet && 'pay is at basic rate, before deductions',
                  unpriced && 'pending hours are priced once sent',
                )}
              </Small>
            </Card>
            {!entries.length && <EmptyState title="No hours this week" />}
            {[...groupBy(entries, (entry) => entry.work_date)].map(([date, onDay]) => (
              <Column key={date} $gap={6}>
                <Across $spread>
                  <Strong>{dayName(date, 'dddd D MMM')}</Strong>
                  <Strong>{hoursAndMinutes(totalMinutes(onDay.filter((entry) => !entry.not_accepted)))}</Strong>
                </Across>
                {onDay.map((entry) => (
                  <EntryRow key={entry.id} entry={entry} undated />
                ))}
              </Column>
            ))}
          </>
        )}
      </Loaded>
      <Button
        look="secondary"
        label="Add a missed shift"
        onPress={() => navigation.navigate('MissedShift', { userId })}
      />
    </Screen>
  );
};
