import { Op } from 'sequelize';
import { groupBy, pick, sum } from '../../../../rules/basics/collections.js';
import { forbidden } from '../../../../rules/basics/refusal.js';
import { isOffice } from '../../../../rules/basics/roles.js';
import { nowInstant, today, weekOf, weekStart } from '../../../../rules/basics/time.js';
import { totalMinutes, totalPay } from '../../../../rules/hours/shifts.js';
import { totalPence } from '../../../../rules/pay/lines.js';
import { cisStatusOn } from '../../../../rules/cis/statuses.js';
import { priceApproved, priceExpected } from '../../../../rules/pay/priceWeek.js';
import { cisDeductionOf } from '../../../../rules/payroll/toPay.js';
import { Sub } from '../../models/Sub.js';
import { readRota } from '../../../../rules/rota/rota.js';
import { User } from '../../models/User.js';
import { withPrices } from '../pay/prices.js';
import { distinctWeeks, loadWeeks, storedLinesOf, weekOfEntry } from '../pay/weeks.js';
import { loadMyRota, loadRotaRecords } from '../rota/records.js';
import { BRIEF, findEntries } from './entries.js';
import { absencesIn, loadWeekSheets } from './weekSheets.js';

const untakenPence = (line) => line.pence - line.taken_pence;

const MOST_WAITING = 200;

/** What the next runs hold for a person, over every week so far, and what their hours that are waiting would add. */
const loadOutstanding = async (store, userId) => {
  const [totals] = await store.sql(
    `SELECT coalesce(sum(greatest(pence, 0)), 0) AS due_pence, coalesce(sum(least(pence, 0)), 0) AS back_pence FROM (
       SELECT sum(pence - taken_pence) AS pence FROM pay_lines WHERE company_id = $1 AND user_id = $2 AND untaken AND date <= $3
       GROUP BY date_trunc('week', date)
     ) weeks`,
    [userId, weekOf(today()).to],
  );
  const waiting = await findEntries(
    store,
    { user_id: userId, status: 'submitted' },
    { columns: BRIEF, limit: MOST_WAITING },
  );
  const weeks = await loadWeeks(store, distinctWeeks(waiting.map(weekOfEntry)));
  return {
    ...totals,
    waiting_pence: sum(weeks, (week) => totalPence(priceExpected(week).lines) - totalPence(priceApproved(week).lines)),
  };
};

/** What would be kept back from the lines that were earned under CIS, at the rate of each one's date. */
const deductionOn = (person, lines) =>
  sum([...groupBy(lines, (line) => cisStatusOn(person, line.date))], ([status, earned]) =>
    cisDeductionOf({ cis_status: status, pay_pence: totalPence(earned) }),
  );

const payOf = async (store, userId, monday, { lines }) => {
  const stored = await storedLinesOf(store, [{ user_id: userId, week_start: monday }]);
  const { from, to } = weekOf(monday);
  return {
    pay_pence: totalPence(lines),
    pay: {
      waiting_pence: totalPence(lines) - totalPence(stored),
      due_pence: sum(stored, untakenPence),
      in_runs_pence: sum(stored, (line) => line.taken_pence),
    },
    deduction_pence: deductionOn(await store(User).get(userId), lines),
    runs: await store.sql(
      `SELECT number, created_at, pence FROM pay_run_weeks w JOIN pay_runs r ON r.id = pay_run_id
       WHERE w.company_id = $1 AND user_id = $2 AND week_start = $3 ORDER BY number`,
      [userId, monday],
    ),
    subs: await store(Sub).all({ user_id: userId, date: { [Op.between]: [from, to] } }, { order: [['date']] }),
    outstanding: await loadOutstanding(store, userId),
  };
};

const loadPersonWeek = async (store, userId, monday, found) => {
  const me = store.actor;
  const { entries, sheetOf } = await loadWeekSheets(store, { monday, userIds: [userId], entries: found });
  const sheet = sheetOf(userId);
  const seesPay = isOffice(me) || userId === me.id;
  const range = weekOf(monday);
  const rota = readRota(
    await (seesPay ? loadRotaRecords(store, { ...range, userIds: [userId] }) : loadMyRota(store, range)),
    nowInstant(),
  );
  return {
    entries,
    ...pick(sheet, ['lines', 'hints']),
    absences: absencesIn(rota, userId, monday),
    ...(seesPay && (await payOf(store, userId, monday, sheet))),
  };
};

/** A week's entries and totals. For one person, also their lines of pay and where those have got to. */
export const loadWeek = async (store, { week, user_id: userId }) => {
  const me = store.actor;
  if (userId && userId !== me.id) {
    await store(User).get(userId);
    if (me.role === 'worker') throw forbidden('You can see only your own hours.');
  }
  const found = await findEntries(store, { ...weekOf(week), user_id: userId });
  const owner = userId ?? (me.role === 'worker' ? me.id : null);
  const totals = { week_start: weekStart(week), user_id: owner, minutes: totalMinutes(found) };
  if (owner) return { ...totals, ...(await loadPersonWeek(store, owner, weekStart(week), found)) };
  const entries = await withPrices(store, found);
  return { ...totals, pay_pence: totalPay(entries), entries };
};
