// The server, read as its screens read it, against the model.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { weekBoard } from '../../../../rules/planning/weekBoard.js';
import { DEFAULT_SETTINGS, remindersFor } from '../../../../rules/reminders/reminders.js';
import { readRota } from '../../../../rules/rota/rota.js';
import { dateAfter, datesFrom, dayOf, grossOf, halvesOff, mondayOf, payOf, total } from './model.js';
import { instantOf } from './world.js';

const standingOf = (day) => ({
  due: Boolean(day?.due_at),
  off: total(day?.absences ?? [], (absence) => (absence.half ? 1 : 2)),
});

const expectedOf = (firm, person, date) => {
  const { isDue, off } = dayOf(firm, person, date);
  return { due: isDue, off: off.length };
};

const inGangs = (firm, date) => firm.people.filter((person) => dayOf(firm, person, date).gang);

/** For today, or for an earlier day, which must still read as it did. */
export const checkWhereNow = async (firm, date) => {
  const { roll } = await firm.admin.get(`/where-now?date=${date}`);
  for (const person of firm.people.filter((each) => each !== firm.office))
    assert.deepEqual(
      standingOf(roll.people.find(({ id }) => id === person.id)),
      expectedOf(firm, person, date),
      `Where now, ${date}`,
    );
};

export const checkWeekAndPhone = async (firm, date) => {
  const now = new Date().toISOString();
  const records = await firm.admin.get('/rota');
  const drawn = weekBoard(readRota(records, now), records.gangs, mondayOf(date), date).flatMap(
    (row) => row.days.find((day) => day.date === date).people,
  );
  for (const person of inGangs(firm, date))
    assert.deepEqual(
      standingOf(drawn.find(({ id }) => id === person.id)),
      expectedOf(firm, person, date),
      `Week, ${date}`,
    );

  const person = firm.dice.oneOf(inGangs(firm, date));
  const rota = readRota(await person.client.get('/clock-plan'), now);
  const reminders = remindersFor({ userId: person.id, rota, entries: [], settings: DEFAULT_SETTINGS }, now);
  for (const day of datesFrom(date, dateAfter(date, 6))) {
    assert.deepEqual(standingOf(rota.dayOf(person.id, day)), expectedOf(firm, person, day), `the phone, ${day}`);
    const isReminded = reminders.some(({ at }) => at >= instantOf(day, 0) && at < instantOf(day, 1440));
    assert.equal(isReminded, expectedOf(firm, person, day).due, `reminders, ${day}`);
  }
};

export const checkMissingDays = async (firm, monday) => {
  const { missing } = await firm.admin.get(`/timesheets/exceptions?week=${monday}`);
  const came = (person, date) =>
    firm.shifts.some((shift) => shift.person === person && shift.date === date && shift.status !== 'rejected');
  const expected = firm.people.flatMap((person) =>
    datesFrom(monday, dateAfter(monday, 6))
      .filter((date) => dayOf(firm, person, date).isDue && !came(person, date))
      .map((date) => `${person.id} ${date}`),
  );
  assert.deepEqual(missing.map(({ id }) => id).sort(), expected.sort(), 'missing days');
};

/** Every visit to a job was worked, is to come, was booked again, was dismissed, or is in the tray. */
export const checkTray = async (firm, date) => {
  const { missed } = await firm.admin.get('/rota/tray');
  for (const visit of firm.visits.filter(({ job }) => job)) {
    const isWorked = firm.shifts.some(
      (shift) =>
        shift.job === visit.job && visit.from <= shift.date && shift.date <= visit.to && shift.status !== 'rejected',
    );
    const isLater = (other) => other.to > visit.to || (other.to === visit.to && other.row.id > visit.row.id);
    const isRebooked = firm.visits.some(
      (other) => other.job === visit.job && other.task === visit.task && isLater(other),
    );
    const isMissed = !(isWorked || visit.to >= date || isRebooked || visit.isDismissed);
    assert.equal(
      missed.some((item) => item.visit_id === visit.row.id),
      isMissed,
      'the tray',
    );
  }
};

const checkMultipliesOut = (row) => {
  assert.equal(
    total(row.parts, (part) => part.pence),
    row.pay_pence,
    'the lines add up',
  );
  for (const part of row.parts.filter(({ rate_pence: rate }) => rate !== null)) {
    const [quantity, divisor] = ['hour', 'off_hours'].includes(part.kind) ? [part.minutes, 60] : [part.half_days, 2];
    const worked =
      ((part.over ?? quantity) * (part.rise_pence ?? part.rate_pence) * Math.round(part.pct * 3)) / (300 * divisor);
    assert.equal(part.pence + 0, worked + 0, `each line multiplies out: ${JSON.stringify(part)}`);
  }
};

/** The first day on which the server's lines and the model differ, for a failure's message. */
const firstDifference = async (firm, person, days) => {
  const stored = await firm.sql('SELECT * FROM pay_lines WHERE user_id = $1', [person.id]);
  const linesOn = ({ date }) => stored.filter((line) => line.date === date);
  const day = days.find((each) => total(linesOn(each), (line) => line.pence) !== grossOf([each]));
  return JSON.stringify({ day, lines: day && linesOn(day) }, (key, value) => (key === 'absence' ? undefined : value));
};

/** Makes a run up to `date`. With the earlier ones, and what is held over, it must have paid what the model says. */
export const runAndCheck = async (firm, date) => {
  const { data: run, error } = await firm.office.client.try.post('/pay-runs', { id: randomUUID(), to: date });
  if (run) firm.runs.push(run);
  else assert.match(error, /already in a pay run/);
  run?.rows.forEach(checkMultipliesOut);
  const { held_over: held } = await firm.admin.get(`/pay-runs/preview?to=${date}`);

  for (const person of firm.people) {
    const days = payOf(firm, person, date);
    const rows = [...firm.runs.flatMap((each) => each.rows), ...held].filter((row) => row.user_id === person.id);
    const paid = total(rows, (row) => row.pay_pence);
    if (paid !== grossOf(days))
      assert.fail(`Runs to ${date} paid ${paid}, not ${grossOf(days)}. ${await firstDifference(firm, person, days)}`);
    for (const kind of ['holiday', 'sick', 'weather', 'training']) {
      const counts = rows
        .flatMap((row) => row.parts)
        .filter((part) => part.kind === 'absence' && part.description === kind);
      assert.equal(
        total(counts, (part) => part.half_days),
        halvesOff(days, kind),
        `days of ${kind}`,
      );
    }
    const last = run?.rows.findLast((row) => row.user_id === person.id);
    if (last) assert.equal(total(rows, (row) => row.subs_pence ?? 0) + last.subs_waiting_pence, person.subs, 'subs');
    const holidays = days
      .map(({ date: day, daysOff }) => [day, daysOff.filter((off) => 'topUp' in off)])
      .filter(([, paid]) => paid.length);
    person.fixed = new Map(
      holidays.map(([day, paid]) => [
        day,
        { topUp: total(paid, (off) => off.topUp), halves: total(paid, (off) => off.halves) },
      ]),
    );
  }
};

/** Each run's part of each week adds up to that run. */
export const checkRunsByWeek = async (firm, lastDay) => {
  const parts = [];
  for (const person of firm.people)
    for (let monday = firm.firstDay; monday <= lastDay; monday = dateAfter(monday, 7)) {
      const { runs, pay } = await firm.admin.get(`/timesheets?week=${monday}&user_id=${person.id}`);
      assert.equal(
        total(runs, (run) => run.pence),
        pay.in_runs_pence,
      );
      parts.push(...runs);
    }
  for (const run of firm.runs)
    assert.equal(
      total(
        parts.filter(({ number }) => number === run.number),
        (part) => part.pence,
      ),
      run.pay_pence,
    );
};
