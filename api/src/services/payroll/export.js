// The plain export: a report of approved hours between two dates. It records nothing.
import { chunks, pick } from '../../../../rules/basics/collections.js';
import { isOffice } from '../../../../rules/basics/roles.js';
import { daysBetween } from '../../../../rules/basics/time.js';
import { binder } from '../../models/store.js';
import { entryConditions } from '../hours/entries.js';
import { detailCsv, summaryCsv } from './csv.js';
import { FROM_ENTRY, givingWay, inPages, totalByPerson } from './lines.js';

const PERSON_DAYS_PER_QUERY = 2000;

const approvedLines = (me, { from, to }, userIds) => {
  const { bind, values } = binder();
  const conditions = entryConditions(
    me,
    { from, to, status: 'approved', where: () => `e.user_id = ANY (${bind(userIds)})` },
    bind,
  );
  return [
    `SELECT ${FROM_ENTRY}, e.minutes, e.cost_pence AS pay_pence, false AS correction FROM clock_entries e WHERE ${conditions}`,
    values,
  ];
};

export const exportHours = async (store, range) => {
  const me = store.actor;
  const maySeePay = (row) => isOffice(me) || row.user_id === me.id;
  const everyone = (await store.sql('SELECT id FROM users WHERE company_id = $1 ORDER BY name, id')).map(
    (user) => user.id,
  );
  const people = [];
  for (const userIds of chunks(everyone, Math.ceil(PERSON_DAYS_PER_QUERY / (daysBetween(range.from, range.to) + 1)))) {
    const totals = await givingWay(() => totalByPerson(store, ...approvedLines(me, range, userIds)));
    people.push(...totals.map((person) => (maySeePay(person) ? person : pick(person, ['user_id', 'name', 'minutes']))));
  }

  const name = `hours-${range.from}-to-${range.to}`;
  if (!range.detail) return summaryCsv(name, people);
  return detailCsv(name, people, async function* linesOf(person) {
    for await (const line of inPages(store, ...approvedLines(me, range, [person.user_id])))
      yield maySeePay(line) ? line : { ...line, rate_pence: null, pay_pence: null };
  });
};
