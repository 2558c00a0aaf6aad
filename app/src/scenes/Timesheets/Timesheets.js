import { useState } from 'react';
import { isOffice } from '../../../../rules/basics/roles.js';
import { addDays, today, weekStart } from '../../../../rules/basics/time.js';
import { Button } from '../../components/Button';
import { Choices } from '../../components/Choices';
import { Across } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useMe } from '../../queries/core';
import { useBoard, usePendingCount } from '../../queries/entries';
import { dateParam } from '../../utils/dateParam';
import { sizes } from '../../utils/theme';
import { ApproveButton } from './ApproveButton';
import { useBoardLayout, WIDE_ROW } from './boardLayout';
import { EmptyDaySheet } from './EmptyDaySheet';
import { Exceptions } from './Exceptions';
import { GangPaySheet } from './GangPaySheet';
import { GangSheet } from './GangSheet';
import { OtherWeeks } from './OtherWeeks';
import { BoardHeads } from './PersonDays';
import { useBulkApproval } from './useBulkApproval';
import { WeekStepper } from './WeekStepper';

const FILTERS = [
  {
    value: 'all',
    label: 'All',
    empty: { title: 'Nobody was due this week', message: 'People appear here once they are in a gang.' },
  },
  { value: 'pending', label: 'Waiting', empty: { title: 'Nothing to approve this week' } },
  { value: 'rejected', label: 'Rejected', empty: { title: 'Nothing rejected this week' } },
  { value: 'approved', label: 'Approved', empty: { title: 'Nothing approved this week yet' } },
];

/** The approver's week, by gang. The `week` and `tab` params are what is on show, so they survive a reload. */
export const Timesheets = ({ navigation, route }) => {
  const office = isOffice(useMe());
  const { value: tab, empty } = FILTERS.find(({ value }) => value === route.params?.tab) ?? FILTERS[0];
  const filter = { options: FILTERS, value: tab, onChange: (name) => navigation.setParams({ tab: name }) };
  const week = weekStart(dateParam(route.params?.week) ?? today());
  const setWeek = (monday) => navigation.setParams({ week: monday });
  const board = useBoard(week, tab);
  const pending = usePendingCount();
  const layout = useBoardLayout(board.rows, week);
  const { approval, refusals } = useBulkApproval();
  const [sheet, setSheet] = useState(null);
  const paying = board.rows.find((gang) => gang.id === sheet?.gangId);
  const upTo = [addDays(week, 6), today()].sort()[0];

  const otherWeeks = <OtherWeeks weeks={pending.data?.weeks ?? []} week={week} onOpen={setWeek} />;
  const header = (
    <>
      {Boolean(board.error) && (
        <Button look="secondary" label="See my own hours" onPress={() => navigation.navigate('Week', { week })} />
      )}
      {!layout.wide && otherWeeks}
      <Exceptions week={week}>
        {office && board.rows.length > 1 && (
          <ApproveButton
            all
            grow
            partial={board.hasNextPage}
            entries={board.rows.flatMap((gang) => gang.entries)}
            approval={approval}
          />
        )}
      </Exceptions>
      {board.rows.length > 0 && <BoardHeads week={week} layout={layout} />}
    </>
  );
  const stepper = <WeekStepper week={week} onChange={setWeek} />;

  return (
    <Screen
      list
      wide
      title="Timesheets"
      tabs={!layout.wide && filter}
      action={
        office
          ? { label: 'Pay run', onPress: () => navigation.navigate('NewPayRun', { to: upTo }) }
          : { label: 'My hours', onPress: () => navigation.navigate('Week', { week }) }
      }
      pinned={
        layout.wide ? (
          <Across $spread $wrap>
            {stepper}
            {otherWeeks}
            <Choices label="Show" {...filter} />
          </Across>
        ) : (
          stepper
        )
      }
    >
      <PagedList
        key={`${week} ${tab}`}
        list={board}
        tight={layout.wide}
        header={header}
        guessHeight={(gang) =>
          layout.wide ? (gang.people.length + 1) * WIDE_ROW : 140 + gang.people.length * sizes.target
        }
        empty={empty}
        renderRow={(gang) => <GangSheet {...{ gang, week, tab, layout, approval }} onSheet={setSheet} />}
      />
      {sheet?.day && <EmptyDaySheet day={sheet.day} onClose={() => setSheet(null)} />}
      {paying && <GangPaySheet gang={paying} week={week} onClose={() => setSheet(null)} />}
      {refusals}
    </Screen>
  );
};
