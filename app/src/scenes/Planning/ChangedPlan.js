import { useEffect } from 'react';
import { contentOf, pick } from '../../../../rules/basics/collections.js';
import { daysFrom } from '../../../../rules/basics/time.js';
import { placeOf } from '../../../../rules/hours/shifts.js';
import { Banner } from '../../components/Banner';
import { useMe } from '../../queries/core';
import { useSeen } from '../../queries/seen';
import { dotted, inWords } from '../../utils/format';
import { describeAbsences, onDay } from '../../utils/planWords';

const WORTH_TELLING = ['job_id', 'gang_id', 'task', 'note', 'site_address'];

/** Points out that today or tomorrow is not what this phone last showed, until that is acknowledged. */
export const ChangedPlan = ({ plan }) => {
  const { id } = useMe();
  const [seen, remember] = useSeen('plan');
  const dates = daysFrom(plan.date, 2);
  const stopsOn = (date) => plan.dayOf(id, date).stops;
  const summaryOf = (date) =>
    contentOf(stopsOn(date).map((stop) => [pick(stop, WORTH_TELLING), plan.rota.startTimeOf(stop, date)]));
  const present = Object.fromEntries(dates.map((date) => [date, summaryOf(date)]));

  const hasNewDay = Boolean(plan.query.data) && dates.some((date) => !(date in seen));
  useEffect(() => {
    if (hasNewDay)
      remember({
        ...present,
        ...pick(
          seen,
          dates.filter((date) => date in seen),
        ),
      });
  });

  const inWordsOn = (date) =>
    stopsOn(date)
      .map((stop) => dotted(placeOf(stop), plan.rota.startTimeOf(stop, date)))
      .join(', then ') ||
    describeAbsences(plan.dayOf(id, date).absences) ||
    'Nothing planned';
  return dates
    .filter((date) => plan.query.data && date in seen && seen[date] !== present[date])
    .map((date) => (
      <Banner
        key={date}
        title={`${inWords(onDay(date))}’s plan has changed`}
        message={inWordsOn(date)}
        action="OK"
        onPress={() => remember({ ...seen, [date]: present[date] })}
      />
    ));
};
