import { useState } from 'react';
import { sortBy } from '../../../../rules/basics/collections.js';
import { isApprover, isOffice } from '../../../../rules/basics/roles.js';
import { withSiteNames } from '../../../../rules/basics/siteName.js';
import { dayInWeek, daysFrom, hoursAndMinutes, londonDate, MINUTE, weekStart } from '../../../../rules/basics/time.js';
import { totalMinutes } from '../../../../rules/hours/shifts.js';
import { hoursIn } from '../../../../rules/pay/lines.js';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Across, Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Heading, Small, Strong } from '../../components/Type';
import { useClockPlan, useWithLocalTaps } from '../../queries/clockPlan';
import { useMe } from '../../queries/core';
import { useWeek } from '../../queries/entries';
import { dateParam } from '../../utils/dateParam';
import { dayName } from '../../utils/format';
import { describeHint } from '../../utils/payWords';
import { describeAbsences } from '../../utils/planWords';
import { useNow } from '../../utils/useNow';
import { MyHoliday } from '../Holiday/MyHoliday';
import { EmptyDaySheet } from './EmptyDaySheet';
import { EntryRow } from './EntryRow';
import { WeekBars } from './WeekBars';
import { WeekPay } from './WeekPay';
import { WeekStepper } from './WeekStepper';

const NONE = [];

const onTheClock = (entries) =>
  `${hoursAndMinutes(totalMinutes(entries.filter((entry) => !entry.not_accepted)))} on the clock`;

const Day = ({ date, entries, absences, onEmpty }) => (
  <Column $gap={6}>
    {entries.length > 0 && (
      <Across $spread>
        <Strong>{dayName(date, 'dddd D MMM')}</Strong>
        <Small>{onTheClock(entries)}</Small>
      </Across>
    )}
    {entries.map((entry) => (
      <EntryRow key={entry.id} entry={entry} undated />
    ))}
    {(absences.length > 0 || (!entries.length && onEmpty)) && (
      <ListRow
        title={absences.length ? describeAbsences(absences) : 'No hours'}
        date={!entries.length && date}
        onPress={onEmpty}
      />
    )}
  </Column>
);

/** With no signal, and no copy of this week, the clock still knows its shifts. */
const WeekOnThisPhone = ({ week }) => {
  const entries = useClockPlan()
    .entriesOf(useMe().id)
    .filter((entry) => !entry.dismissed);
  return daysFrom(week, 7).map((date) => (
    <Day key={date} date={date} entries={entries.filter((entry) => entry.work_date === date)} absences={NONE} />
  ));
};

/** One person's week. Params: `userId` and `name`, if not the user's own, and `week`. */
export const Week = ({ navigation, route }) => {
  const me = useMe();
  const { userId = me.id, name = 'My hours' } = route.params ?? {};
  const currentDate = londonDate(useNow(MINUTE));
  const week = weekStart(dateParam(route.params?.week) ?? currentDate);
  const query = useWeek(userId, week);
  const known = useWithLocalTaps(query.data?.entries ?? NONE, query.data?.sent_before ?? Infinity);
  const entries = withSiteNames(
    sortBy(known, (entry) => entry.in_at).filter(
      (entry) => entry.user_id === userId && weekStart(entry.work_date) === week && !entry.twin_of,
    ),
  );
  const [emptyDay, setEmptyDay] = useState(null);
  const checks = isApprover(me) && (userId !== me.id || isOffice(me));

  const drawDay = (date, sheet) => {
    const absences = sheet.absences.filter((absence) => absence.date === date);
    const onEmpty =
      checks && (date <= currentDate || absences.length)
        ? () => setEmptyDay({ user_id: userId, name: userId === me.id ? me.name : name, date, absences })
        : undefined;
    const onDay = entries.filter((entry) => entry.work_date === date);
    return (
      Boolean(onDay.length || absences.length || onEmpty) && (
        <Day key={date} date={date} entries={onDay} absences={absences} onEmpty={onEmpty} />
      )
    );
  };

  return (
    <Screen
      title={name}
      pinned={<WeekStepper week={week} onChange={(monday) => navigation.setParams({ week: monday })} />}
    >
      {!query.data && Boolean(query.error) && userId === me.id && <WeekOnThisPhone week={week} />}
      <Loaded query={query}>
        {(sheet) => (
          <>
            <Across $wrap $gap={6}>
              <Heading>{hoursAndMinutes(hoursIn(sheet.lines).paid_minutes)} paid</Heading>
              <Small>{onTheClock(entries)}</Small>
            </Across>
            {sheet.lines.length + sheet.absences.length > 0 && (
              <WeekBars week={week} lines={sheet.lines} absences={sheet.absences} />
            )}
            <WeekPay sheet={sheet} unsent={entries.some((entry) => entry.pending && entry.out_at)} />
            {checks && sheet.hints.length > 0 && <Banner message={sheet.hints.map(describeHint).join('\n')} />}
            {!entries.length && !sheet.absences.length && !checks && <EmptyState title="No hours this week" />}
            {daysFrom(week, 7).map((date) => drawDay(date, sheet))}
          </>
        )}
      </Loaded>
      {userId === me.id && <MyHoliday />}
      <Across $wrap>
        <Button
          grow
          look="secondary"
          label="Add a missed shift"
          onPress={() => navigation.navigate('MissedShift', { userId, date: dayInWeek(week, currentDate) })}
        />
        {isOffice(me) && (
          <Button
            grow
            look="secondary"
            label="Add an extra"
            onPress={() => navigation.navigate('ExtraForm', { userId, date: dayInWeek(week, currentDate) })}
          />
        )}
        {isOffice(me) && (
          <Button grow look="secondary" label="Add a sub" onPress={() => navigation.navigate('SubForm', { userId })} />
        )}
      </Across>
      {emptyDay && <EmptyDaySheet day={emptyDay} onClose={() => setEmptyDay(null)} />}
    </Screen>
  );
};
