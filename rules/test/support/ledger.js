// One person's ledger in memory, changed by the same rules as on the server. Will works in the gang that Sue leads.
import { byId, sortBy } from '../../basics/collections.js';
import { addDays } from '../../basics/time.js';
import { changesFrom } from '../../hours/changes.js';
import { clockIn, clockOut, setBreak, setNote } from '../../hours/clocking.js';
import { approve, reject } from '../../hours/decisions.js';
import { edit } from '../../hours/edit.js';
import { isException } from '../../hours/flags.js';
import { NO_RECORDS, readRota } from '../../rota/rota.js';

export const MONDAY = '2025-02-03';
const NOW = '2025-02-10T12:00:00.000Z';

const ACTORS = {
  will: { id: 'will', role: 'worker', active: true, led_gang_ids: [] },
  sue: { id: 'sue', role: 'supervisor', active: true, led_gang_ids: ['red'] },
  owner: { id: 'owner', role: 'admin', active: true, led_gang_ids: [] },
};

const visitTo = (jobId) => ({ id: jobId, gang_id: 'red', job_id: jobId, from: '2025-01-01', to: null, stop_order: 1 });

/** "07:30" is on Monday, and "01:00+1" on Tuesday. */
export const at = (time) => {
  const [clock, days = 0] = time.split('+');
  return new Date(`${addDays(MONDAY, Number(days))}T${clock}Z`).toISOString();
};

const rotaWith = ({ visits = [visitTo('mill'), visitTo('quay')] }) =>
  readRota(
    {
      ...NO_RECORDS,
      calendars: [{ from: null, working_days: [1, 2, 3, 4, 5], start_time: '07:30' }],
      people: [{ id: 'will', added_on: '2025-01-01' }],
      gangs: [{ id: 'red', leads: [{ user_id: 'sue', from: null, to: null }] }],
      memberships: [{ gang_id: 'red', user_id: 'will' }],
      assignments: visits,
    },
    NOW,
  );

const contextFor = (who, entries, jobId, rota) => ({
  ...{ actor: ACTORS[who], now: NOW, rota, company: { activities_enabled: true } },
  job: jobId && { id: jobId, closures: [] },
  person: {
    ...{ id: 'will', name: 'Will', active: true, entries, dayOn: (date) => rota.dayOf('will', date) },
    terms: [{ from: null, basis: 'hour', rate_pence: 2000 }],
  },
});

const decision = (rule) => (entry, _, more, context) => [
  rule(entry, { version: entry.version, reason: 'Checked', ...more }, context),
];

const ACTS = {
  in: ({ id }, time, more, context) =>
    clockIn({ id, user_id: 'will', job_id: 'mill', in_at: at(time), ...more }, context),
  out: (entry, time, more, context) => clockOut(entry, { out_at: at(time), ...more }, context),
  break: (entry, time, more, context) => setBreak(entry, { at: at(time), ...more }, context),
  note: (entry, time, more, context) => setNote(entry, { at: at(time), ...more }, context),
  approve: decision(approve),
  reject: decision(reject),
  edit: decision(edit),
};

/** The entries, in start order, after `acts` such as ['sue', 'out', 'first', '16:00', { day_break_minutes: 30 }]. */
export const play = (acts, plan = {}) => {
  const rota = rotaWith(plan);
  let entries = [];
  for (const [who, what, id, time, more = {}] of acts) {
    const entry = byId(entries).get(id) ?? { id, job_id: 'mill' };
    const context = contextFor(who, entries, { ...entry, ...more }.job_id, rota);
    const changes = changesFrom(context.person, ACTS[what](entry, time, more, context));
    entries = [...byId([...entries, ...changes.map((change) => change.after)]).values()];
  }
  return sortBy(entries, (entry) => entry.in_at);
};

function* interleavings(a, b) {
  if (!a.length || !b.length) return yield [...a, ...b];
  for (const rest of interleavings(a.slice(1), b)) yield [a[0], ...rest];
  for (const rest of interleavings(a, b.slice(1))) yield [b[0], ...rest];
}

/** Every order in which Will's phone and Sue's could sync their taps. A clock-in comes before the other taps on its entry. */
export const everyOrder = (wills, sues) => {
  const isPossible = (order) =>
    order.every(([, , id], index) => order.slice(0, index + 1).some((act) => act[1] === 'in' && act[2] === id));
  const by = (who) => (act) => [who, ...act];
  return [...interleavings(wills.map(by('will')), sues.map(by('sue')))].filter(isPossible);
};

/** Each entry that stands, as "07:30-16:00 480", or "07:30-open". */
export const shiftsIn = (entries) =>
  entries
    .filter((entry) => entry.status !== 'rejected')
    .map(
      ({ in_at: from, out_at: to, minutes }) =>
        `${from.slice(11, 16)}-${to ? `${to.slice(11, 16)} ${minutes}` : 'open'}`,
    );

/** What an approver would be asked to look at. */
export const exceptionsIn = (entries) =>
  entries
    .filter(isException)
    .flatMap((entry) => [
      ...entry.flags.filter((flag) => flag !== 'no_location'),
      ...(entry.late_tap ? ['late_tap'] : []),
    ]);
