import { pounds } from '../../../../rules/basics/money.js';
import { siteName } from '../../../../rules/basics/siteName.js';
import { hoursAndMinutes } from '../../../../rules/basics/time.js';
import { FLAG_WORDS } from '../../../../rules/hours/flags.js';
import { ACTIVITIES } from '../../../../rules/hours/shifts.js';
import { timesOf } from '../../utils/entryWords';
import { daysInWords } from '../../utils/payWords';
import { dateAndTime, dayName, dotted } from '../../utils/format';

const whom = (event) => (event.actor_id === event.user_id ? '' : ' them');
const whose = (event) => (event.detail?.own_hours ? 'their own hours' : 'the hours');
const placeIn = (values, site) => ACTIVITIES[values.activity] ?? (site ? siteName(site) : 'no job');

const breakIn = ({ break_minutes: own, day_break_minutes: gangs }) => {
  if (typeof own === 'number') return `, with a break of ${own} min`;
  return gangs ? `, with the gang’s break of ${gangs} min` : '';
};

const clockedOut = (also) => (event) =>
  `${event.actor_name} ${also}clocked${whom(event)} out, ${dateAndTime(event.detail?.out_at ?? event.after.out_at)}${breakIn(event.detail ?? {})}.`;

const SENTENCES = {
  clocked_in: (event) =>
    `${event.actor_name} clocked${whom(event)} in at ${placeIn(event.after, event.after_site)}, ${dateAndTime(event.after.in_at)}.`,
  claimed: (event) =>
    `${event.actor_name} entered a missed shift at ${placeIn(event.after, event.after_site)}, ${timesOf(event.after)}.`,
  clocked_out: clockedOut(''),
  clocked_out_again: (event) =>
    `${clockedOut('also ')(event)} ${event.detail.stands ? 'This one stands.' : 'No time was changed.'}`,
  break_chosen: (event) => `${event.actor_name} chose a break of ${event.detail.break_minutes} min.`,
  noted: (event) => `${event.actor_name} wrote a note.`,
  approved: (event) => `${event.actor_name} approved ${whose(event)}.`,
  rejected: (event) => `${event.actor_name} rejected ${whose(event)}.`,
  withdrawn: (event) => `${event.actor_name} withdrew the approval.`,
  edited: (event) => `${event.actor_name} edited ${whose(event)}.`,
  dismissed: (event) => `${event.actor_name} dismissed the entry.`,
  break_waived: (event) => `${event.actor_name} had the standard break paid for this day.`,
  break_restored: (event) => `${event.actor_name} had the standard break taken off again.`,
  day_counted: (event) => `${event.actor_name} counted the day as ${daysInWords(event.after.day_count.half_days)}.`,
  queried: (event) => `${event.actor_name} asked about it.`,
  answered: (event) => `${event.actor_name} answered.`,
  late_tap_seen: (event) => `${event.actor_name} saw the late tap.`,
  joined: () => 'Someone else had tapped for the same shift, so this clock-in was joined to theirs.',
  parted: () => 'This clock-in is a shift of its own again.',
  tapped_late: (event) => `A tap by ${event.actor_name} arrived after this was checked. No time was changed.`,
  followed_tap: (event) => `A tap by ${event.actor_name} for the same day changed this shift.`,
  marked_duplicate: () => 'Another clock-in covers this time, so this one became a duplicate.',
  reopened: () => 'No other clock-in covers this time now, so this one is open again.',
  flags_changed: () => 'A change elsewhere altered the flags.',
  repriced: (event) => `A change by ${event.actor_name} repriced this day.`,
};

const orNone = (show) => (value) => (value === null ? 'none' : show(value));

const FIELDS = [
  ['Date', 'work_date', dayName],
  ['Start', 'in_at', dateAndTime],
  ['Finish', 'out_at', orNone(dateAndTime)],
  ['Break', 'break_minutes', (minutes) => `${minutes} min`],
  ['Hours', 'minutes', orNone(hoursAndMinutes)],
  ['Status', 'status', String],
  ['Rate', 'rate_pence', orNone(pounds)],
  ['Pay', 'cost_pence', orNone(pounds)],
  ['Note', 'note', orNone((note) => `“${note}”`)],
  ['Flags', 'flags', (flags) => flags.map((flag) => FLAG_WORDS[flag]).join(', ') || 'none'],
];

export const sentenceFor = (event) => SENTENCES[event.action](event);

// With its reference, since two jobs may share an address.
const jobIn = (values, site, ref) => dotted(placeIn(values, site), ref);

/** "Finish: Tue 5 Jan 16:00 → Tue 5 Jan 15:00", for each value that the event changed. */
export const changesIn = (event) => {
  const { before, after } = event;
  if (!before) return [];
  const pairs = FIELDS.filter(([, field]) => field in after && field in before).map(([label, field, show]) => [
    label,
    show(before[field]),
    show(after[field]),
  ]);
  const job = [
    'Job',
    jobIn(before, event.before_site, event.before_ref),
    jobIn(after, event.after_site, event.after_ref),
  ];
  return [...pairs, job].filter(([, from, to]) => from !== to).map(([label, from, to]) => `${label}: ${from} → ${to}`);
};
