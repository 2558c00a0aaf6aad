// A firm's holiday year through the real API, checked against a separate count. `SEED` and `YEARS` pick other years.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { asOf } from './support/clock.js';
import { approve, emptyFirm } from './support/firm.js';
import { BANK_HOLIDAYS, countHoliday, later, span, wouldWork } from './support/holidayCount.js';
import { at, readCsv, workDay } from './support/hours.js';

const server = await startApi();

const FIRST_SEED = Number(process.env.SEED ?? 1);
const YEARS = Number(process.env.YEARS ?? 1);
const WEEKS = [
  [1, 2, 3, 4, 5],
  [1, 2, 3, 4, 5],
  [1, 2, 3],
  [2, 4],
  [2, 3, 4, 5],
  [1, 2, 3, 4, 5, 6],
];
const YEAR_STARTS = ['2025-01-01', '2025-04-06'];
const DAYS_BETWEEN_TURNS = 12;

const diceFrom = (seed) => {
  let state = (seed * 2_654_435_761) % 2_147_483_647;
  const roll = (sides) => (state = (state * 48_271) % 2_147_483_647) % sides;
  return { roll, oneOf: (items) => items[roll(items.length)] };
};

const hire = async ({ firm, book, dice }, start) => {
  const [days, isSubcontractor] = [dice.oneOf(WEEKS), dice.roll(10) === 0];
  const details = { started_on: start, working_days: days, cis_status: isSubcontractor ? 'registered' : 'none' };
  const client = await firm.addPerson(`Hand ${book.people.length}`, 'worker', details);
  const facts = { off: new Map(), worked: new Set(), adjustments: [], weeks: [{ from: '', days }] };
  book.people.push({ client, start, isSubcontractor, ...facts });
};

const someDates = ({ dice, date }) => {
  const [from, half] = [later(date, dice.roll(60) - 5), dice.oneOf(['am', 'pm', null, null, null])];
  return { from, to: half ? from : later(from, dice.roll(9)), half };
};

const isFree = (person, { from, to }) => span(from, to).every((date) => !person.off.has(date));
const holdsWork = (book, person, { from, to }) => span(from, to).some((date) => wouldWork(book, person, date));
const noteOff = (person, { from, to, half }, more) =>
  span(from, to).forEach((date) => person.off.set(date, { half, ...more }));

const askAndAnswer = async (turn, person) => {
  const dates = someDates(turn);
  if (!isFree(person, dates)) return;
  const { status, data: request } = await person.client.try.post('/holiday-requests', dates);
  assert.equal(status, holdsWork(turn.book, person, dates) ? 200 : 422);
  if (!request) return;
  const verb = turn.dice.oneOf(['approve', 'approve', 'approve', 'decline', 'withdraw']);
  const who = verb === 'withdraw' ? person.client : turn.firm.admin;
  const answered = await who.post(`/holiday-requests/${request.id}/${verb}`);
  if (verb === 'approve') noteOff(person, dates, { kind: 'holiday' });
  const isUndone = verb === 'approve' && turn.dice.roll(5) === 0;
  if (!isUndone) return;
  const day = turn.dice.oneOf(span(dates.from, dates.to));
  await turn.firm.admin.delete(`/absences/${answered.absence_id}?date=${day}`);
  person.off.delete(day);
};

const markOff = async (turn, person) => {
  const [dates, kind] = [someDates(turn), turn.dice.oneOf(['holiday', 'sick', 'training'])];
  if (!isFree(person, dates) || !holdsWork(turn.book, person, dates)) return;
  await turn.firm.admin.post('/absences', { user_id: person.client.id, kind, ...dates });
  noteOff(person, dates, { kind });
};

const workADayOff = async ({ firm, book, date, job }, person) => {
  const day = span(later(date, -10), later(date, -1)).find(
    (each) =>
      (person.off.has(each) || book.bankHolidays.has(each)) && !person.worked.has(each) && !(each < person.start),
  );
  if (!day) return;
  await approve(firm.admin, await workDay(firm.admin, job, day, { user_id: person.client.id, reason: 'Called in' }));
  person.worked.add(day);
};

const changeWeek = async ({ firm, dice, date }, person) => {
  const days = dice.oneOf(WEEKS);
  await firm.admin.patch(`/users/${person.client.id}`, { working_days: days, working_days_from: date });
  person.weeks.push({ from: date, days });
};

const adjust = async ({ firm, dice, date }, person) => {
  const adjustment = { date, days: dice.oneOf([-3, -0.5, 1.2, 2]) };
  await firm.admin.post('/holiday-adjustments', { ...adjustment, user_id: person.client.id, reason: 'Agreed' });
  person.adjustments.push(adjustment);
};

const changeBankHolidays = async ({ firm, book, dice, date }) => {
  const day = dice.roll(2) ? dice.oneOf(BANK_HOLIDAYS) : later(date, dice.roll(60) - 30);
  const isRemoved = book.bankHolidays.delete(day);
  if (!isRemoved) book.bankHolidays.add(day);
  await firm.admin.put('/bank-holidays', { date: day, name: isRemoved ? null : 'Trades day' });
};

const leave = async ({ firm, date }, person) => {
  await firm.admin.patch(`/users/${person.client.id}`, { active: false });
  person.lastDay = date;
};

const playTurn = async (turn, number) => {
  const { book, dice, date } = turn;
  const present = book.people.filter((person) => !person.lastDay);
  for (const person of present) await person.client.get('/me');
  for (const event of [askAndAnswer, askAndAnswer, markOff, dice.oneOf([changeWeek, adjust])])
    await event(turn, dice.oneOf(present));
  for (const person of present.filter(() => dice.roll(3) === 0)) await workADayOff(turn, person);
  if (number % 4 === 1) await changeBankHolidays(turn);
  if (number % 6 === 2) await hire(turn, later(date, dice.roll(10)));
  if (number % 8 === 5) await leave(turn, dice.oneOf(present));
};

const checkBalances = async ({ firm, book }, year) => {
  const listed = await firm.admin.get(`/holiday?date=${year.from}`);
  for (const person of book.people) {
    const { allowance_days: allowance = null, left_days: left = null } =
      listed.find(({ id }) => id === person.client.id) ?? {};
    assert.deepEqual({ allowance, left }, countHoliday(book, person, year), `Hand ${book.people.indexOf(person)}`);
  }
  return listed;
};

for (let seed = FIRST_SEED; seed < FIRST_SEED + YEARS; seed += 1)
  test(`every balance equals its own count, through year ${seed}`, async (t) => {
    const dice = diceFrom(seed);
    const from = YEAR_STARTS[seed % YEAR_STARTS.length];
    const years = [2025, 2026].map((number) => ({
      from: number + from.slice(4),
      to: later(number + 1 + from.slice(4), -1),
    }));
    const book = { allowance: dice.oneOf([28, 30]), bankHolidays: new Set(BANK_HOLIDAYS), people: [] };
    const world = { book, dice };
    await asOf(at('09:00', from), async () => {
      world.firm = await emptyFirm(server);
      world.job = await world.firm.addJob('Mill Lane, Leeds');
      await world.firm.admin.put('/holiday-year', { from, allowance_days: book.allowance });
      for (const start of [undefined, undefined, undefined, '2019-06-10', from, later(from, 1)])
        await hire(world, start);
    });

    const dates = span(later(from, 11), years[0].to).filter((date, place) => place % DAYS_BETWEEN_TURNS === 0);
    let checked = 0;
    for (const [number, date] of dates.entries())
      await asOf(at('18:00', date), async () => {
        await playTurn({ ...world, date }, number);
        for (const year of years) await checkBalances(world, year);
        checked += years.length * book.people.length;
      });
    t.diagnostic(`${checked} balances checked`);

    await asOf(at('18:00', years[0].to), async () => {
      const record = await readCsv(world.firm.admin, '/holiday/export');
      for (const balance of await checkBalances(world, years[0]))
        assert.equal(
          record.reduce((days, row) => days + (row.Name === balance.name ? Number(row['Days off']) : 0), 0),
          balance.taken_days + balance.booked_days + balance.bank_holiday_days,
        );
    });
  });
