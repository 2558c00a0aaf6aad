import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import styled from 'styled-components/native';
import { inChargeOf, isOffice } from '../../../../rules/basics/roles.js';
import { addDays, dayInWeek, daysFrom, weekday, weekStart } from '../../../../rules/basics/time.js';
import { weekBoard } from '../../../../rules/planning/weekBoard.js';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Across, Grow } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { PagedList } from '../../components/PagedList';
import { toast } from '../../components/prompts';
import { Screen } from '../../components/Screen';
import { Stepper } from '../../components/Stepper';
import { Small } from '../../components/Type';
import { useMe } from '../../queries/core';
import { usePlannedWeek, useTray } from '../../queries/rota';
import { dateParam } from '../../utils/dateParam';
import { counted, dayName } from '../../utils/format';
import { colours, sizes } from '../../utils/theme';
import { useToday } from '../../utils/useToday';
import { useSheetWidth, useWide } from '../../utils/useWide';
import { RequestsWaiting } from '../Holiday/RequestsWaiting';
import { DayStrip } from './DayStrip';
import { GangDayCard } from './GangDayCard';
import { PlanGrid } from './PlanGrid';
import { PlanSheets } from './PlanSheets';
import { Tray, trayItemsOf } from './Tray';
import { useUnreached } from './useUnreached';
import { usePlanActions } from './usePlanActions';

const NO_ROWS = [];
const NO_GANGS = { title: 'No gangs to plan', message: 'The office forms gangs in Workforce.' };

/** The Week view of Where now. It shows the week of `date`, and on a phone that day alone. */
export const WeekPlan = ({ tabs, date: asked, onDate }) => {
  const me = useMe();
  const wide = useWide();
  const narrow = useSheetWidth() < 360;
  const currentDate = useToday();
  const date = asked ?? currentDate;
  const monday = weekStart(date);
  const { query, rota } = usePlannedWeek(monday);
  const records = query.data;
  const { actions: officeActions, last } = usePlanActions(rota);
  const actions = isOffice(me) ? officeActions : null;
  const [opened, setOpened] = useState(null);
  const [heldKey, hold] = useState(null);
  const waiting = useTray().data;
  const trayItems = useMemo(() => trayItemsOf(waiting), [waiting]);
  const held = trayItems.find((item) => item.key === heldKey);
  const unreached = useUnreached(records, rota, currentDate);

  const board = useMemo(
    () =>
      records
        ? weekBoard(
            rota,
            records.gangs.filter((gang) => inChargeOf(me, gang.id)),
            monday,
            currentDate,
          )
        : [],
    [records, rota, me, monday, currentDate],
  );
  const open = useCallback(
    (target) =>
      target.sheet === 'book' && held
        ? actions.book(held, target).catch((error) => toast(error.message, 'danger'))
        : setOpened(target),
    [held, actions],
  );
  // Counting goes through every gang, so it waits until those on show have been painted.
  const countedRows = useDeferredValue(board, NO_ROWS);
  const unplanned = countedRows.flatMap((row) => row.days.filter((day) => day.isUnplanned).map((day) => day.date));
  const mayRepeat = actions && records && addDays(monday, 6) >= currentDate;

  const tray = records && <Tray items={trayItems} held={held} onHold={hold} />;
  const opener = (sheet, label, look = 'quiet') => (
    <Button grow={!wide} look={look} label={label} onPress={() => open({ sheet })} />
  );
  const buttons = (
    <>
      {unreached.noGang.length > 0 && opener('noGang', `${unreached.noGang.length} in no gang`)}
      {unreached.unseen.length > 0 && opener('unseen', `${unreached.unseen.length} not seen the plan`)}
      {board.length > 0 && opener('share', 'Share the plan', 'secondary')}
    </>
  );
  const drawBoard = () => {
    if (!board.length) return <EmptyState {...NO_GANGS} />;
    if (wide) return <PlanGrid {...{ board, rota, monday, currentDate, actions, open }} />;
    const drawCard = (row) => (
      <GangDayCard
        row={row}
        day={row.days[weekday(date) - 1]}
        {...{ rota, actions, open }}
        unseen={daysFrom(currentDate, 2).includes(date) ? unreached.unseen : NO_ROWS}
      />
    );
    return (
      <PagedList
        list={{ data: records, refetch: query.refetch }}
        rows={board}
        guessHeight={() => 220}
        header={
          <Across $wrap $gap={8}>
            {buttons}
          </Across>
        }
        ListFooterComponent={held ? null : tray}
        renderRow={drawCard}
      />
    );
  };

  return (
    <Screen
      list
      wide
      title={tabs ? 'Where now' : 'Week'}
      tabs={tabs}
      action={
        mayRepeat && {
          label: narrow ? 'Repeat' : 'Repeat last week',
          'aria-label': 'Repeat last week',
          onPress: () => actions.repeatLastWeek(records, currentDate),
        }
      }
      pinned={
        <>
          {!wide && <RequestsWaiting />}
          <Across $spread $gap={0}>
            <Stepper
              unit="week"
              label={`Week of ${dayName(monday, 'D MMM')}`}
              onStep={(direction) => onDate(dayInWeek(addDays(monday, 7 * direction), currentDate))}
            />
            {unplanned.length > 0 && (
              <Small bold tone="warn">
                {wide ? `${counted(unplanned.length, 'gang day')} not planned` : `${unplanned.length} to plan`}
              </Small>
            )}
            {wide && <RequestsWaiting />}
            {wide && <Across>{buttons}</Across>}
          </Across>
          {!wide && <DayStrip date={date} marked={unplanned} onChange={onDate} />}
        </>
      }
    >
      <Loaded query={query}>{drawBoard}</Loaded>
      {last?.date === currentDate && (
        <UndoBar aria-live="polite">
          <Grow>
            <Small tone="text">{last.words}</Small>
          </Grow>
          <Button look="quiet" label="Undo" onPress={() => actions.undo(last.changes)} />
        </UndoBar>
      )}
      {(wide || held) && tray}
      {records && opened && (
        <PlanSheets
          {...{ opened, records, board, rota, actions, unreached, trayItems, currentDate, open }}
          onClose={() => setOpened(null)}
        />
      )}
    </Screen>
  );
};

/** Week by itself, for the side bar. Params: the `date`. */
export const WeekTab = ({ navigation, route }) => (
  <WeekPlan date={dateParam(route.params?.date)} onDate={(date) => navigation.setParams({ date })} />
);

const UndoBar = styled(Across)`
  padding-left: ${sizes.gutter}px;
  background-color: ${colours.goodFill};
`;
