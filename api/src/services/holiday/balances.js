import { Op } from 'sequelize';
import { chunks, groupBy, pick } from '../../../../rules/basics/collections.js';
import { forbidden } from '../../../../rules/basics/refusal.js';
import { isOffice } from '../../../../rules/basics/roles.js';
import { nowInstant, today } from '../../../../rules/basics/time.js';
import { isSubcontractor } from '../../../../rules/cis/cis.js';
import { balanceOf, daysAsEmployee, holidayOn } from '../../../../rules/holiday/balance.js';
import { readRota } from '../../../../rules/rota/rota.js';
import { withSpell } from '../../../../rules/rota/spells.js';
import { HolidayAdjustment } from '../../models/HolidayAdjustment.js';
import { User } from '../../models/User.js';
import { LOOKING_BACK } from '../pay/weeks.js';
import { letOthersFinish } from '../plumbing/givingWay.js';
import { peopleLedBy } from '../rota/reach.js';
import { loadRotaRecords } from '../rota/records.js';
import { getHolidayYear } from './years.js';

const PEOPLE_AT_A_TIME = 30;

/** Those of `days`, each a { user_id, date }, that have approved hours. */
const daysWorked = (store, days) =>
  store.sql(
    `SELECT wanted.* FROM json_to_recordset($2) AS wanted (user_id uuid, date date), LATERAL (
       SELECT FROM clock_entries WHERE company_id = $1 AND user_id = wanted.user_id AND work_date = wanted.date
         AND in_at >= wanted.date - 1 AND in_at < wanted.date + 3 AND status = 'approved' AND minutes > 0 LIMIT 1
     ) worked`,
    [JSON.stringify(days)],
  );

const byPerson = (rows) => groupBy(rows, (row) => row.user_id);

/** Each person's balance for a year. `suppose(records)` gives the rota's records as they would be after some change. */
export const loadBalances = async (store, people, year, suppose = (records) => records) => {
  const userIds = people.map((person) => person.id);
  // Read as pay reads it, so that the days counted here are the days that are paid.
  const rota = readRota(suppose(await loadRotaRecords(store, { ...year, userIds })), LOOKING_BACK);
  const daysOf = new Map(people.map((person) => [person.id, daysAsEmployee(rota, person, year)]));
  const daysOff = [...daysOf].flatMap(([id, days]) =>
    days.filter((day) => holidayOn(rota, day, false).length).map(({ date }) => ({ user_id: id, date })),
  );
  const workedBy = byPerson(await daysWorked(store, daysOff));
  const adjustmentsOf = byPerson(
    await store(HolidayAdjustment).all(
      { user_id: userIds, date: { [Op.between]: [year.from, year.to] } },
      { order: ['created_at', 'id'] },
    ),
  );
  return people.map(({ id, name }) => ({
    user_id: id,
    name,
    ...balanceOf({
      rota,
      year,
      days: daysOf.get(id),
      workedDates: workedBy.get(id)?.map((day) => day.date) ?? [],
      adjustments: adjustmentsOf.get(id) ?? [],
      today: today(),
    }),
  }));
};

/** The same for many people, a few at a time, so that no tap waits long behind it. */
export const loadManyBalances = async (store, people, year) => {
  const balances = [];
  for (const some of chunks(people, PEOPLE_AT_A_TIME)) {
    if (balances.length) await letOthersFinish();
    balances.push(...(await loadBalances(store, some, year)));
  }
  return balances;
};

const leavingNow = (records) => ({
  ...records,
  people: records.people.map((person) => ({ ...person, leavings: withSpell(person.leavings, true, nowInstant()) })),
});

/** With `leaving`, it is what the balance would be if they were marked as a leaver now. */
export const getBalance = async (store, id, { date, leaving }) => {
  const person = await store(User).get(id);
  const me = store.actor;
  if (id !== me.id && !isOffice(me) && !(await peopleLedBy(store, me)).includes(id))
    throw forbidden('You can see only your own holiday, and that of people whom you lead.');
  const year = await getHolidayYear(store, date);
  const [balance] = await loadBalances(store, [person], year, leaving ? leavingNow : undefined);
  return { ...balance, is_subcontractor: isSubcontractor(person) };
};

/** A `where` for those who had not left before the year began. */
export const onBooksIn = (year) => ({ [Op.or]: [{ active: true }, { left_at: { [Op.gte]: year.from } }] });

export const listBalances = async (store, query) => {
  const year = await getHolidayYear(store, query.date);
  const page = await store(User).page(onBooksIn(year), query, { by: ['name'] });
  const balances = await loadManyBalances(store, page.rows, year);
  return page.withRows(
    balances.map(({ dates, adjustments, ...totals }, place) => ({
      ...totals,
      ...pick(page.rows[place], ['id', 'active']),
      is_subcontractor: isSubcontractor(page.rows[place]),
    })),
  );
};
