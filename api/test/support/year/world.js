// A small firm, both on the server and in the model, with a clock and seeded dice.
import { mock } from 'node:test';
import fc from 'fast-check';
import { londonInstant } from '../../../../rules/basics/time.js';
import { PAY_PRESETS } from '../../../../rules/pay/presets.js';
import { emptyFirm } from '../firm.js';
import { dateAfter } from './model.js';

// Each has a bank holiday or a change of the clocks in its first three weeks.
const FIRST_DAYS = ['2025-12-15', '2026-03-23', '2025-10-13', '2026-04-27'];

export const RATES = [1800, 2160, 2520];

/** `minutes` after that date's midnight, which may run into the next day. */
export const instantOf = (date, minutes) =>
  londonInstant(
    dateAfter(date, Math.floor(minutes / 1440)),
    new Date((minutes % 1440) * 60_000).toISOString().slice(11, 16),
  );

export const moveClock = (date, minutes) => mock.timers.setTime(Date.parse(instantOf(date, minutes)));

const diceFor = (seed) => {
  const rolls = fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: 30_000 });
  let turn = 0;
  const below = (limit) => rolls[turn++ % rolls.length] % limit;
  return { below, oneIn: (count) => below(count) === 0, oneOf: (items) => items[below(items.length || 1)] };
};

export const hire = async (firm, role, date) => {
  const { dice } = firm;
  const terms = dice.oneIn(4) ? { basis: 'day', rate: 18_000 } : { basis: 'hour', rate: dice.oneOf(RATES) };
  const isEmployee = !dice.oneIn(4);
  const client = await firm.addPerson(`Person ${firm.people.length}`, role, {
    ...{
      pay_basis: terms.basis,
      hourly_rate_pence: null,
      [`${terms.basis === 'day' ? 'day' : 'hourly'}_rate_pence`]: terms.rate,
    },
    cis_status: isEmployee ? 'none' : 'registered',
    started_on: date,
  });
  const person = {
    ...{ id: client.id, client, role, added: date, left: '9999', gangs: [], fixed: new Map(), subs: 0 },
    ...{
      terms: [{ from: '', ...terms }],
      statuses: [{ from: '', isEmployee }],
      weeks: [{ from: '', days: [1, 2, 3, 4, 5] }],
    },
  };
  firm.people.push(person);
  return person;
};

/** With `paysMore` it pays for nights and every kind of day off. */
export const foundFirm = async (server, seed) => {
  const firstDay = FIRST_DAYS[seed % FIRST_DAYS.length];
  moveClock(firstDay, 300);
  const firm = {
    ...(await emptyFirm(server)),
    ...{
      sql: server.sql,
      firstDay,
      dice: diceFor(seed),
      paysMore: seed % 3 > 0,
      people: [],
      gangs: [],
      jobs: [],
      runs: [],
    },
    ...{ visits: [], loans: [], absences: [], shifts: [], prices: [], extras: [] },
  };
  const { admin } = firm;
  const { days, normal_minutes: normal } = PAY_PRESETS.week39;
  const more = {
    normal_minutes: normal,
    nights: { from: '18:00', pct: 133.33 },
    paid_off: ['holiday', 'bank_holiday', 'weather', 'training'],
  };
  await admin.put('/pay-rules', { from: firstDay, days, early_minutes: 30, ...(firm.paysMore && more) });
  const years = await Promise.all([2025, 2026, 2027].map((year) => admin.get(`/bank-holidays?year=${year}`)));
  firm.bankHolidays = years.flat().map(({ date }) => date);

  firm.owner = { id: admin.id, client: admin, role: 'admin' };
  firm.office = await hire(firm, 'office', firstDay);
  for (const name of ['Red', 'Blue']) {
    const crew = [await hire(firm, 'supervisor', firstDay), await hire(firm, 'worker', firstDay)];
    const { id } = await admin.post('/gangs', { name, supervisor_id: crew[0].id, member_ids: [crew[1].id] });
    const gang = { id, leader: crew[0] };
    for (const person of crew) person.gangs.push({ from: '', gang });
    firm.gangs.push(gang);
  }
  for (const site of ['Mill Lane', 'Dock Road', 'Park View']) firm.jobs.push((await firm.addJob(site)).id);
  return firm;
};
