// The plan for people outside the app. It never says why anyone is off.
import { placeOf } from '../../../../rules/hours/shifts.js';
import { dueTimeWith, fillTheDay } from '../../../../rules/rota/absences.js';
import { dayName } from '../../utils/format';
import { printable, tableRow, tag } from '../../utils/html';
import { taskName } from '../../utils/planWords';
import { shortener } from '../../utils/shortNames';

const describeVisit = (rota, day) => (visit, turn) => {
  const time = turn ? visit.start_time : dueTimeWith(day.absences, rota.startTimeOf(visit, day.date));
  const place = rota.jobs.get(visit.job_id)?.site_address ?? placeOf(visit);
  return [turn > 0 && 'then', time, place, taskName(visit.task) && `(${visit.task})`, visit.note && `– ${visit.note}`]
    .filter(Boolean)
    .join(' ');
};

/** A gang's day as lines of text, or none on a day that it does not work. */
const linesOf = (rota, day) => {
  if (!day.isWorking || day.isOver) return [];
  if (day.isOff) return ['Not working'];
  const working = day.people.filter((person) => !fillTheDay(person.absences) && (person.due_at || !day.visits.length));
  const shorten = shortener(day.people.map((person) => person.name));
  const visits = day.visits.map(describeVisit(rota, day));
  return [
    ...(visits.length ? visits : ['Nothing planned yet']),
    working.map((person) => shorten(person.name)).join(', '),
  ].filter(Boolean);
};

export const planAsText = (rota, rows, dates) =>
  dates
    .flatMap((date) => {
      const gangs = rows.flatMap((row) => {
        const lines = linesOf(
          rota,
          row.days.find((day) => day.date === date),
        );
        return lines.length ? [row.gang.name, ...lines.map((line) => `  ${line}`)] : [];
      });
      return gangs.length ? [dayName(date, 'dddd D MMMM').toUpperCase(), ...gangs].join('\n') : [];
    })
    .join('\n\n');

const ROWS_AT_FULL_SIZE = 8;

/** The week as one table, whose type gets smaller as the gangs get more, so that it keeps to a page. */
export const planAsPage = (rota, rows, title) => {
  const worked = [...rows[0].days.keys()].filter((index) => rows.some((row) => row.days[index].isWorking));
  const size = Math.max(4, 8 * Math.min(1, Math.sqrt(ROWS_AT_FULL_SIZE / rows.length)));
  const cells = (row) => [row.gang.name, ...worked.map((index) => linesOf(rota, row.days[index]).join('\n'))];
  return printable(title, [
    `<style>table { table-layout: fixed; font-size: ${size}pt; } th, td { padding: 2pt 4pt; text-align: left; vertical-align: top; white-space: pre-line; }</style>`,
    tag('h1', title),
    `<table><thead>${tableRow('th', ['', ...worked.map((index) => dayName(rows[0].days[index].date))])}</thead>`,
    `<tbody>${rows.map((row) => tableRow('td', cells(row))).join('')}</tbody></table>`,
  ]);
};
