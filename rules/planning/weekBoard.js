// A week of the rota laid out as the whiteboard has it: a row for each gang, with its days, its people and a bar for each visit.
import { pick, sortBy, sortByName, unique } from '../basics/collections.js';
import { dayInWeek, daysFrom } from '../basics/time.js';
import { fillTheDay, shareOutDay } from '../rota/absences.js';
import { inStopOrder } from '../rota/visits.js';

// Days, bars and people are worked out when first read, as a screen shows only a few of a large firm's gangs.
const once = (work) => {
  let result;
  return () => (result ??= work());
};

/** Those who belong to the gang on a date, or are lent to it. */
const everyoneOn = (rota, gang, date) =>
  sortByName(rota.everyoneOf(gang.id)).flatMap(({ id, name }) => {
    const day = rota.dayOf(id, date);
    if (!day.on_books || ![day.gang_id, day.own_gang_id].includes(gang.id)) return [];
    return {
      id,
      name,
      leads: rota.leaderOf(gang.id, date) === id,
      ...pick(day, ['absences', 'loan', 'own_gang_id', 'is_usual', 'due_at']),
    };
  });

const dayOf = (rota, gang, date, currentDate) => {
  const everyone = once(() => everyoneOn(rota, gang, date));
  const isLentOut = (person) => person.loan && person.loan.gang_id !== gang.id;
  const people = once(() =>
    sortBy(
      everyone().filter((person) => !isLentOut(person)),
      (person) => Boolean(person.loan),
      (person) => !person.leads,
    ),
  );
  const visits = rota.dueVisitsOf(gang.id, date);
  const isWorking = rota.isWorkingDay(date) || visits.length > 0;
  const absences = isWorking ? rota.gangAbsencesOf(gang.id, date) : [];
  const hasHands = () => people().some((person) => person.is_usual && !fillTheDay(person.absences));
  return {
    date,
    visits,
    absences,
    isOff: fillTheDay(shareOutDay(absences)),
    isWorking,
    isOver: gang.disbanded_on <= date,
    isUnplanned: date >= currentDate && rota.isWorkingDay(date) && !visits.length && hasHands(),
    get people() {
      return people();
    },
    get lentOut() {
      return everyone().filter(isLentOut);
    },
  };
};

/** A bar is { visit, first, last, lane }: a run of days, by index, on which a visit is due. Later stops take lower lanes. */
const barsOf = (days) => {
  const bars = [];
  for (const visit of inStopOrder(unique(days.flatMap((day) => day.visits)))) {
    const isOn = (index) => Boolean(days[index]?.visits.includes(visit)) && !days[index].isOff;
    for (const first of [...days.keys()].filter((index) => isOn(index) && !isOn(index - 1))) {
      let last = first;
      while (isOn(last + 1)) last++;
      const above = bars.filter((bar) => bar.first <= last && first <= bar.last);
      bars.push({ visit, first, last, lane: Math.max(-1, ...above.map((bar) => bar.lane)) + 1 });
    }
  }
  return sortBy(
    bars,
    (bar) => bar.first,
    (bar) => bar.lane,
  );
};

/** A row for each of `gangs` that existed in the week. */
export const weekBoard = (rota, gangs, monday, currentDate) => {
  const dates = daysFrom(monday, 7);
  return gangs
    .filter((gang) => !(gang.disbanded_on <= monday) && rota.gangExists(gang.id, dates[6]))
    .map((gang) => {
      const days = once(() => dates.map((date) => dayOf(rota, gang, date, currentDate)));
      const bars = once(() => barsOf(days()));
      const leader = rota.people.get(rota.leaderOf(gang.id, dayInWeek(monday, currentDate)));
      return {
        id: gang.id,
        gang,
        leader,
        get days() {
          return days();
        },
        get bars() {
          return bars();
        },
      };
    });
};
