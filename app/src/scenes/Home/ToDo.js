import { useNavigation } from '@react-navigation/native';
import { CalendarRange, CalendarX, Receipt } from 'lucide-react-native';
import { useDeferredValue, useMemo } from 'react';
import { sum } from '../../../../rules/basics/collections.js';
import { weekBoard } from '../../../../rules/planning/weekBoard.js';
import { ListRow } from '../../components/ListRow';
import { useRunsToRecord } from '../../queries/payroll';
import { usePlannedWeek, useTray } from '../../queries/rota';
import { counted } from '../../utils/format';
import { useToday } from '../../utils/useToday';

/** What the plan and the pay runs need from the office. */
export const ToDo = () => {
  const navigation = useNavigation();
  const currentDate = useToday();
  const { query, rota } = usePlannedWeek();
  const records = useDeferredValue(query.data, null);
  const unplanned = useMemo(
    () =>
      records
        ? weekBoard(rota, records.gangs, records.week_start, currentDate).flatMap((row) =>
            row.days.filter((day) => day.isUnplanned),
          ).length
        : 0,
    [records, rota, currentDate],
  );
  const missed = useTray().data?.missed.length;
  const runs = useRunsToRecord().data ?? [];
  const openWeek = () => navigation.navigate('WhereNow', { view: 'week' });
  return (
    <>
      {unplanned > 0 && (
        <ListRow
          Icon={CalendarRange}
          title={`${counted(unplanned, 'gang day')} not planned this week`}
          onPress={openWeek}
        />
      )}
      {missed > 0 && <ListRow Icon={CalendarX} title={counted(missed, 'missed visit')} onPress={openWeek} />}
      {runs.length > 0 && (
        <ListRow
          Icon={Receipt}
          title={`${counted(
            sum(runs, (run) => run.people),
            'CIS payment',
          )} to record`}
          detail={`From pay run ${runs.map((run) => run.number).join(', ')}`}
          onPress={() => navigation.navigate('PayRun', { id: runs[0].id })}
        />
      )}
    </>
  );
};
