// A firm that has run since January 2025, for tests that move the clock through the week of 3 February.
import { randomUUID } from 'node:crypto';
import { sum } from '../../../rules/basics/collections.js';
import { PAY_PRESETS } from '../../../rules/pay/presets.js';
import { asOf } from './clock.js';
import { smallFirm } from './firm.js';
import { addSecondGang, at, FRIDAY, MONDAY } from './hours.js';

export const [SATURDAY, SUNDAY, NEXT_MONDAY] = ['2025-02-08', '2025-02-09', '2025-02-10'];

export const WEEK_39 = { days: PAY_PRESETS.week39.days };

/** A small firm with a `second` gang. Any `rules` are its pay rules from the start. */
export const runningFirm = (server, rules) =>
  asOf(at('09:00', '2025-01-06'), async () => {
    const firm = await smallFirm(server);
    if (rules) await firm.admin.put('/pay-rules', { from: '2024-01-01', ...rules });
    return { ...firm, second: await addSecondGang(firm) };
  });

/** Runs `work` on the Monday after that week. */
export const afterwards = (work) => asOf(at('12:00', NEXT_MONDAY), work);

export const entriesOf = async (firm, person, week = MONDAY) =>
  (await firm.admin.get(`/timesheets?user_id=${person.id}&week=${week}`)).entries.filter((entry) => !entry.twin_of);

export const approveAll = async (firm, person, week) => {
  const waiting = (await entriesOf(firm, person, week)).filter((entry) => entry.status === 'submitted');
  return firm.admin.post('/timesheets/approve', { entries: waiting.map(({ id, version }) => ({ id, version })) });
};

/** The person's row in the next run, with `daysOff(kind)`. */
export const dueTo = async (firm, person, to = SUNDAY) => {
  const row = (await firm.admin.get(`/pay-runs/preview?to=${to}`)).rows.find((each) => each.user_id === person.id);
  const partsOf = (kind) => row?.parts.filter((part) => part.kind === 'absence' && part.description === kind) ?? [];
  return { minutes: 0, pay_pence: 0, ...row, daysOff: (kind) => sum(partsOf(kind), (part) => part.half_days) / 2 };
};

export const makeRun = (firm, to = FRIDAY) => firm.admin.post('/pay-runs', { id: randomUUID(), to });
