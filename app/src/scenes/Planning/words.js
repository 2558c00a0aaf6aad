import { datesBetween } from '../../../../rules/basics/time.js';
import { placeOf } from '../../../../rules/hours/shifts.js';
import { isNightStart } from '../../../../rules/rota/visits.js';
import { dayName } from '../../utils/format';
import { describeAbsence, describeAbsences, ordinal } from '../../utils/planWords';

const weekdayOf = (date) => dayName(date, 'dddd');

export const siteOfVisit = (rota, visit) => placeOf(rota.jobs.get(visit.job_id) ?? visit);

export const clientOf = (rota, visit) => rota.jobs.get(visit.job_id)?.client_name;

/** Its place in the day, if there are several, and its time, if it has one of its own. */
export const timingOf = (visit, day) => {
  const place = day.visits.length > 1 && ordinal(day.visits.indexOf(visit) + 1);
  return [place, isNightStart(visit.start_time) && 'nights', visit.start_time].filter(Boolean).join(', ');
};

export const spanOf = (from, to) => from !== to && `${weekdayOf(from)} to ${weekdayOf(to)}`;

/** "day 3 of 4", counting working days. */
export const progressOf = (rota, visit, date) => {
  if (!visit.to || visit.from === visit.to) return null;
  const dates = datesBetween(visit.from, visit.to).filter(rota.isWorkingDay);
  return `day ${dates.indexOf(date) + 1} of ${dates.length}`;
};

/** What a day's figures cannot show: half of it off, and who is lent out. */
export const undrawnOn = (day, shorten) => [
  ...(day.isOff ? [] : day.absences.map(describeAbsence)),
  ...day.lentOut.map((person) => `${shorten(person.name)} → ${person.loan.gang_name.replace(/^gang /i, '')}`),
];

/** Who is lent or off, in the few words that fit under a day's figures. */
export const movesOn = (day, shorten) => {
  const ownAbsences = (person) => person.absences.filter((absence) => !absence.gang_id);
  return [
    ...undrawnOn(day, shorten),
    ...day.people.filter((person) => person.loan).map((person) => `+ ${shorten(person.name)}`),
    ...day.people
      .filter((person) => ownAbsences(person).length)
      .map((person) => `${shorten(person.name)}, ${describeAbsences(ownAbsences(person)).toLowerCase()}`),
  ];
};

export const spokenPerson = (person, date) =>
  [
    person.name,
    dayName(date),
    person.leads && 'supervisor',
    person.loan && `lent to ${person.loan.gang_name}`,
    describeAbsences(person.absences),
  ]
    .filter(Boolean)
    .join(', ');

export const untilOf = (visit) => (visit.to ? `until ${dayName(visit.to, 'D MMM')}` : 'no last day');
