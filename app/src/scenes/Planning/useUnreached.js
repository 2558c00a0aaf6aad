import { useDeferredValue, useMemo } from 'react';
import { sortByName } from '../../../../rules/basics/collections.js';
import { inChargeOf, isOffice } from '../../../../rules/basics/roles.js';
import { dayInWeek, daysFrom, weekStart } from '../../../../rules/basics/time.js';
import { useMe } from '../../queries/core';
import { whoHasNotSeen } from './planMark';

const NOBODY = { unseen: [], noGang: [] };

/** Who has not seen today's or tomorrow's plan, if that is in this week, and who works and is in no gang. Worked out after the paint. */
export const useUnreached = (records, rota, currentDate) => {
  const me = useMe();
  const settled = useDeferredValue(rota, null) === rota && records;
  return useMemo(() => {
    if (!settled) return NOBODY;
    const monday = settled.week_start;
    const dayOf = (person) => rota.dayOf(person.id, dayInWeek(monday, currentDate));
    const others = sortByName(settled.people).filter((person) => person.id !== me.id && dayOf(person).employed);
    const dates = daysFrom(currentDate, 2).filter((date) => weekStart(date) === monday);
    const theirs = others.filter((person) => inChargeOf(me, dayOf(person).gang_id));
    const isLeftOut = (person) => !isOffice(person) && !dayOf(person).own_gang_id;
    return {
      unseen: whoHasNotSeen(theirs, dates, { rota, seenPlans: settled.seen_plans }),
      noGang: isOffice(me) && monday >= weekStart(currentDate) ? others.filter(isLeftOut) : [],
    };
  }, [settled, rota, me, currentDate]);
};
