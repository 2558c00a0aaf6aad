import { isOffice } from '../../../../rules/basics/roles.js';
import { addDays, today, weekStart } from '../../../../rules/basics/time.js';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useMe } from '../../queries/core';
import { useBoard, usePendingCount } from '../../queries/entries';
import { optionsFrom } from '../../utils/format';
import { sizes } from '../../utils/theme';
import { ApproveButton } from './ApproveButton';
import { Exceptions } from './Exceptions';
import { GangSheet } from './GangSheet';
import { OtherWeeks } from './OtherWeeks';
import { useBulkApproval } from './useBulkApproval';
import { WeekStepper } from './WeekStepper';

const TABS = optionsFrom(['pending', 'rejected', 'approved']);

const EMPTY = {
  pending: { title: 'Nothing to approve this week', message: 'Hours appear here as people clock out.' },
  rejected: { title: 'Nothing rejected this week' },
  approved: { title: 'Nothing approved this week yet' },
};

/** The approver's week, by gang. The `week` and `tab` params are what is on show, so they survive a reload. */
export const Timesheets = ({ navigation, route }) => {
  const office = isOffice(useMe());
  const tab = route.params?.tab in EMPTY ? route.params.tab : 'pending';
  const setTab = (name) => navigation.setParams({ tab: name });
  const week = weekStart(route.params?.week ?? today());
  const setWeek = (monday) => navigation.setParams({ week: monday });
  const board = useBoard(week, tab);
  const pending = usePendingCount();
  const { approval, refusals } = useBulkApproval();
  const upTo = [addDays(week, 6), today()].sort()[0];

  const header = tab === 'pending' && (
    <>
      {Boolean(board.error) && (
        <Button look="secondary" label="See my own hours" onPress={() => navigation.navigate('Week', { week })} />
      )}
      <OtherWeeks weeks={pending.data?.weeks ?? []} week={week} onOpen={setWeek} />
      <Exceptions week={week} />
      {office && board.rows.length > 1 && (
        <ApproveButton
          all
          partial={board.hasNextPage}
          entries={board.rows.flatMap((gang) => gang.entries)}
          approval={approval}
        />
      )}
    </>
  );

  return (
    <Screen
      list
      wide
      title="Timesheets"
      tabs={{ options: TABS, value: tab, onChange: setTab }}
      action={
        office
          ? { label: 'Pay run', onPress: () => navigation.navigate('NewPayRun', { to: upTo }) }
          : { label: 'My hours', onPress: () => navigation.navigate('Week', { week }) }
      }
      pinned={<WeekStepper week={week} onChange={setWeek} />}
    >
      <PagedList
        key={`${week} ${tab}`}
        list={board}
        header={header}
        guessHeight={(gang) => 160 + gang.people.length * sizes.target}
        empty={EMPTY[tab]}
        renderRow={(gang) => <GangSheet gang={gang} week={week} tab={tab} approval={approval} />}
      />
      {refusals}
    </Screen>
  );
};
