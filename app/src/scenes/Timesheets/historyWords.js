import { pounds } from '../../../../rules/basics/money.js';
import { siteName } from '../../../../rules/basics/siteName.js';
import { hoursAndMinutes } from '../../../../rules/basics/time.js';
import { FLAG_WORDS } from '../../../../rules/hours/flags.js';
import { ACTIVITIES } from '../../../../rules/hours/shifts.js';
import { timesOf } from '../../utils/entryWords';
import { dateAndTime } from '../../utils/format';

const whom = (event) => (event.actor_id === event.user_id ? '' : ' them');
const whose = (event) => (event.detail?.own_hours ? 'their own hours' : 'the hours');
const placeIn = (values, site) => ACTIVITIES[values.activity] ?? (site ? siteName(site) : 'no job');

const SENTENCES = {
  clocked_in: (event) =>
    `${event.actor_name} clocked${whom(event)} in at ${placeIn(event.after, event.after_site)}, ${dateAndTime(event.after.in_at)}.`,
  claimed: (event) =>
    `${event.actor_name} entered a missed shift at ${placeIn(event.after, event.after_site)}, ${timesOf(event.after)}.`,
  clocked_out: (event) => `${event.actor_name} clocked${whom(event)} out, ${dateAndTime(event.after.out_at)}.`,
  clocked_out_again: (event) =>
    `${event.actor_name} also clocked${whom(event)} out, ${dateAndTime(event.detail.out_at)}, with a break of ${event.detail.break_minutes} min. ${event.detail.stands ? 'This one stands.' : 'No time was changed.'}`,
  approved: (event) => `${event.actor_name} approved ${whose(event)}.`,
  rejected: (event) => `${event.actor_name} rejected ${whose(event)}.`,
  edited: (event) => `${event.actor_name} edited ${whose(event)}.`,
  dismissed: (event) => `${event.actor_name} dismissed the entry.`,
  late_tap_seen: (event) => `${event.actor_name} saw the late clock-out.`,
  marked_duplicate: () => 'Another clock-in covers this time, so this one became a duplicate.',
  reopened: () => 'No other clock-in covers this time now, so this one is open again.',
  flags_changed: () => 'A change to another entry altered the flags.',
  repriced: (event) => `${event.actor_name} changed the rate for this day.`,
};

const orNone = (show) => (value) => (value === null ? 'none' : show(value));

const FIELDS = [
  ['Start', 'in_at', dateAndTime],
  ['Finish', 'out_at', orNone(dateAndTime)],
  ['Break', 'break_minutes', (minutes) => `${minutes} min`],
  ['Paid hours', 'minutes', orNone(hoursAndMinutes)],
  ['Status', 'status', String],
  ['Rate', 'rate_pence', orNone(pounds)],
  ['Pay', 'cost_pence', orNone(pounds)],
  ['Note', 'note', orNone((note) => `“${note}”`)],
  ['Flags', 'flags', (flags) => flags.map((flag) => FLAG_WORDS[flag]).join(', ') || 'none'],
];

export const sentenceFor = (event) => SENTENCES[event.action](event);

/** "Finish: Tue 5 Jan 16:00 → Tue 5 Jan 15:00", for each value that the event changed. */
export const changesIn = ({ before, after, before_site: beforeSite, after_site: afterSite }) => {
  if (!before) return [];
  const pairs = FIELDS.filter(([, field]) => field in after).map(([label, field, show]) => [
    label,
    show(before[field]),
    show(after[field]),
  ]);
  return [...pairs, ['Job', placeIn(before, beforeSite), placeIn(after, afterSite)]]
    .filter(([, from, to]) => from !== to)
    .map(([label, from, to]) => `${label}: ${from} → ${to}`);
};
