// A firm's year through the real API, against a model of its own. YEARS, WEEKS and SEED change how many run, how long, and which.
import assert from 'node:assert/strict';
import { after, before, mock, test } from 'node:test';
import { startApi } from './support/api.js';
import { book, EARLY, LATE, wetMorning } from './support/year/acts.js';
import {
  checkMissingDays,
  checkRunsByWeek,
  checkTray,
  checkWeekAndPhone,
  checkWhereNow,
  runAndCheck,
} from './support/year/checks.js';
import { dateAfter, datesFrom, dayOfWeek, grossOf, halvesOff, payOf } from './support/year/model.js';
import { approveSome, tapTheDay } from './support/year/work.js';
import { foundFirm, moveClock } from './support/year/world.js';

const [YEARS, WEEKS, SEED] = [process.env.YEARS ?? 2, process.env.WEEKS ?? 4, process.env.SEED ?? 1].map(Number);
const ACTS_A_DAY = 3;

const server = await startApi();
before(() => mock.timers.enable({ apis: ['Date'] }));
after(() => mock.timers.reset());

const done = new Set();

/** Whatever the server lets anyone but an admin do must move no approved work, and add nothing to their own pay or holiday. */
const attempt = async (firm, date, [name, act]) => {
  const { by, send, apply, adds, mayPayActor } = (await act(firm, date)) || {};
  if (!by) return;
  const [method, ...request] = send;
  const reply = await by.client.try[method](...request);
  assert.ok(reply.status < 500 && (by.role !== 'admin' || reply.status !== 403), `${name}: ${reply.error}`);
  if (!reply.ok) return;

  const payNow = () => new Map(firm.people.map((person) => [person, payOf(firm, person, dateAfter(date, 14))]));
  const was = by.role !== 'admin' && payNow();
  apply(reply.data);
  done.add(name);
  if (!was) return;
  const is = payNow();
  const workOf = (pay) => [...pay.values()].map((days) => days.map((day) => day.work));
  if (!adds) assert.deepEqual(workOf(is), workOf(was), `${by.role} moved approved pay by ${name}`);
  if (mayPayActor) return;
  const hasWaiting = firm.shifts.some((shift) => shift.person === by && shift.status === 'submitted');
  const gained = (measure) => measure(is.get(by)) > measure(was.get(by));
  assert.ok(
    hasWaiting || !(gained(grossOf) || gained((days) => halvesOff(days, 'holiday'))),
    `${by.role} added to their own by ${name}`,
  );
};

const liveThrough = async (firm, date) => {
  const { dice } = firm;
  moveClock(date, 5 * 60 + 30);
  await tapTheDay(firm, dateAfter(date, -1), true);
  moveClock(date, 6 * 60);
  if (dice.oneIn(4)) await attempt(firm, date, dice.oneOf(Object.entries(EARLY)));
  for (const gang of firm.gangs) await attempt(firm, date, ['book', () => book(firm, date, gang)]);
  moveClock(date, 6 * 60 + 30);
  if (dice.oneIn(6)) for (const act of Object.entries(wetMorning(firm))) await attempt(firm, date, act);
  await checkWhereNow(firm, date);
  if (dice.oneIn(2)) await checkWeekAndPhone(firm, date);

  moveClock(date, 19 * 60);
  await tapTheDay(firm, date, false);
  if (dice.oneIn(2)) await approveSome(firm);
  for (let turn = 0; turn < ACTS_A_DAY; turn++) await attempt(firm, date, dice.oneOf(Object.entries(LATE)));
  if (dayOfWeek(date) === 5 || dice.oneIn(10)) await runAndCheck(firm, date);
  if (dayOfWeek(date) !== 2 || date < dateAfter(firm.firstDay, 7)) return;
  await checkMissingDays(firm, dateAfter(date, -8));
  await checkTray(firm, date);
  await checkWhereNow(firm, dice.oneOf(datesFrom(firm.firstDay, dateAfter(date, -1))));
};

for (let seed = SEED; seed < SEED + YEARS; seed++)
  test(`seed ${seed}, ${WEEKS} weeks`, async () => {
    const firm = await foundFirm(server, seed);
    const dates = datesFrom(firm.firstDay, dateAfter(firm.firstDay, 7 * WEEKS - 1));
    for (const date of dates) await liveThrough(firm, date);
    await runAndCheck(firm, dates.at(-1));
    await checkRunsByWeek(firm, dates.at(-1));
  });

test('the server let most kinds of act through', () =>
  assert.ok(done.size > Object.keys(LATE).length * 0.8, [...done].join()));
