import { useEffect } from 'react';
import { contentOf } from '../../../../rules/basics/collections.js';
import { daysFrom } from '../../../../rules/basics/time.js';
import { placeOf } from '../../../../rules/hours/shifts.js';
import { Banner } from '../../components/Banner';
import { useMe } from '../../queries/core';
import { sendSeenPlan } from '../../queries/rota';
import { useSeen } from '../../queries/seen';
import { dotted, inWords } from '../../utils/format';
import { describeAbsences, onDay } from '../../utils/planWords';
import { useOnScreen } from '../../utils/useOnScreen';
import { markOf } from './planMark';

/** Tells the office what is on this screen. If that fails, it is tried again with the next reply. */
const useTellingOffice = (marks, query) => {
  const [told, remember] = useSeen('plan-told');
  const untold = useOnScreen() && Boolean(query.data) && contentOf(told) !== contentOf(marks) && contentOf(marks);
  useEffect(() => {
    if (!untold) return;
    const days = Object.entries(JSON.parse(untold)).map(([date, mark]) => ({ date, mark }));
    sendSeenPlan(days).then(
      () => remember(JSON.parse(untold)),
      () => {},
    );
  }, [untold, remember, query.dataUpdatedAt]);
};

/** Points out that today or tomorrow is not what this phone last showed, until that is acknowledged. */
export const ChangedPlan = ({ plan }) => {
  const { id } = useMe();
  const [seen, remember] = useSeen('plan-marks');
  const days = daysFrom(plan.date, 2).map((date) => plan.dayOf(id, date));
  const marks = Object.fromEntries(days.map((day) => [day.date, markOf(day)]));
  useTellingOffice(marks, plan.query);

  const hasNewDay = Boolean(plan.query.data) && days.some(({ date }) => !(date in seen));
  useEffect(() => {
    if (hasNewDay) remember(Object.fromEntries(days.map(({ date }) => [date, seen[date] ?? marks[date]])));
  });

  const inWordsOn = (day) =>
    day.stops.map((stop) => dotted(placeOf(stop), stop.start_time)).join(', then ') ||
    describeAbsences(day.absences) ||
    'Nothing planned';
  return days
    .filter(({ date }) => plan.query.data && date in seen && seen[date] !== marks[date])
    .map((day) => (
      <Banner
        key={day.date}
        title={`${inWords(onDay(day.date))}’s plan has changed`}
        message={inWordsOn(day)}
        action="OK"
        onPress={() => remember({ ...seen, [day.date]: marks[day.date] })}
      />
    ));
};
