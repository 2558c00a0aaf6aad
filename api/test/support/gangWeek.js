// Plays a gang's true week through two phones, tapping only what each phone's screen would offer.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { choiceItem, clockInItem, clockOutItem } from '../../../app/src/services/outbox/clockItems.js';
import { withLocalTaps } from '../../../app/src/services/outbox/localEntries.js';
import { sortBy, sum } from '../../../rules/basics/collections.js';
import { addDays, londonDate, MINUTE, startOfDay, toInstant, toMs, weekday } from '../../../rules/basics/time.js';
import { finishedOn, looksForgotten } from '../../../rules/hours/flags.js';
import { NETWORK, SimulatedPhone } from './simulatedPhone.js';

const oneIn = (count) => fc.nat(count - 1).map((number) => number === count - 1);

const aMoment = fc.record({
  who: fc.constantFrom(['self'], ['supervisor'], ['self', 'supervisor'], ['supervisor', 'self']),
  secondsLate: fc.tuple(fc.nat(295), fc.nat(295)),
  givesBreak: fc.boolean(),
  signal: fc.record({ self: fc.boolean(), supervisor: fc.boolean() }),
  faults: fc.array(fc.constantFrom('fine', 'fine', 'fine', ...Object.keys(NETWORK)), { minLength: 3, maxLength: 6 }),
});

const aDay = (mistakes) =>
  fc.record({
    start: fc.integer({ min: 390, max: 480 }),
    stints: fc.array(fc.integer({ min: 60, max: 220 }), { minLength: 1, maxLength: 3 }),
    firstJob: fc.nat(2),
    breakMinutes: fc.constantFrom(0, 30, 30, 45),
    picksBreakIn: fc.nat(3),
    offline: fc.record({ self: oneIn(3), supervisor: oneIn(3) }),
    moments: fc.array(aMoment, { minLength: 4, maxLength: 4 }),
    mistake: mistakes ? fc.constantFrom(null, null, null, 'forgotten', 'dayOff', 'shorterBreak') : fc.constant(null),
    typesFinish: fc.boolean(),
    clocksOutForLunch: oneIn(4),
  });

export const aWeek = (mistakes) => fc.noBias(fc.array(aDay(mistakes), { minLength: 5, maxLength: 5 }));

const add = (phone, ...items) => phone.outbox.add(items);

const clockInAt = (person, job, at) =>
  clockInItem({ id: randomUUID(), job_id: job.id, in_at: at }, { user_id: person.id, night_visit: job.isAtNight });

const lastFinishOf = (phone, person, date) =>
  sortBy(
    withLocalTaps(phone.plan.entries, phone.plan.sentBefore, phone.outbox.getSnapshot()).filter(
      (entry) => entry.user_id === person.id && finishedOn(entry, date),
    ),
    (entry) => entry.out_at,
  ).pop();

/** Clocks in, moves or clocks out. False if the screen would not offer it. */
const tapFor = async (phone, person, { arriving, job, at, dayBreak }) => {
  const open = phone.openEntryOf(person);
  if (arriving ? open : !open || open.job_id === job?.id || looksForgotten(open, at)) return false;
  const leaving = open ? [clockOutItem(open, { out_at: at, day_break_minutes: dayBreak })] : [];
  await add(phone, ...leaving, ...(job ? [clockInAt(person, job, at)] : []));
  return true;
};

/** The gang's Out also gives its break to someone who has already clocked out. */
const giveBreak = async (phone, person, { at, dayBreak }) => {
  const finished = lastFinishOf(phone, person, londonDate(at));
  if (!finished) return false;
  await add(phone, clockOutItem(finished, { out_at: finished.out_at, day_break_minutes: dayBreak }));
  return true;
};

const pickBreak = async (phone, person, minutes, at) => {
  const open = phone.openEntryOf(person);
  if (open) await add(phone, choiceItem(open, 'break', { break_minutes: minutes, at }));
  return Boolean(open);
};

// The clock plan holds today's entries, and these days are long past. So they are fetched by date.
const refresh = async (phone, date) => {
  const sentBefore = phone.outbox.getSnapshot().sent;
  phone.plan = { entries: await phone.owner.get(`/clock-entries?from=${addDays(date, -1)}&to=${date}`), sentBefore };
};

const LUNCH = 60;
const NIGHTS_ARE_LATER_BY = 13 * 60;

/** A lunch off the clock is the second of three stints. Both phones have signal that day, since one could not clock back in unaware. */
const asPlayed = (day, [{ isAtNight }]) => {
  const hasLunch = day.clocksOutForLunch && day.stints.length === 3 && !day.mistake;
  return {
    ...day,
    hasLunch,
    start: day.start + (isAtNight ? NIGHTS_ARE_LATER_BY : 0),
    stints: hasLunch ? day.stints.with(1, LUNCH) : day.stints,
  };
};

const syncBoth = async (phones, date) => {
  for (const phone of Object.values(phones)) await phone.sync();
  for (const phone of Object.values(phones)) await refresh(phone, date);
};

/** The worker has a phone; the mate is clocked by the supervisor. Returns what each of them truly did. */
const playDay = async ({ phones, worker, mate, jobs, admin }, date, given, unfinished) => {
  const day = asPlayed(given, jobs);
  const moments = [0, ...day.stints].map(
    (_, index) => day.start + sum(day.stints.slice(0, index), (minutes) => minutes),
  );
  const instantOf = (minutes, seconds = 0) => toInstant(toMs(startOfDay(date)) + minutes * MINUTE + seconds * 1000);
  const stops = day.stints.map((_, index) =>
    day.hasLunch && index === 1 ? null : jobs[(day.firstJob + index) % jobs.length],
  );
  const mistake = day.mistake === 'forgotten' && weekday(date) === 5 ? null : day.mistake;

  if (unfinished) {
    const finish = day.typesFinish ? { out_at: unfinished, claimed: true } : { out_at: instantOf(day.start - 1) };
    await add(phones.self, clockOutItem(phones.self.openEntryOf(worker), finish));
  }
  const isOff =
    mistake === 'dayOff' &&
    (await admin.try.post('/absences', { user_id: worker.id, kind: 'sick', from: date, to: date })).ok;

  const said = { picked: day.hasLunch, given: false };
  for (const [index, minutes] of moments.entries()) {
    const moment = day.moments[index];
    const isLast = index === day.stints.length;
    const tapOf = (turn) => ({
      arriving: !stops[index - 1],
      job: stops[index],
      at: instantOf(minutes, [...moment.secondsLate].sort((a, b) => a - b)[turn]),
    });
    await tapFor(phones.supervisor, mate, {
      ...tapOf(0),
      dayBreak: isLast || moment.givesBreak ? day.breakMinutes : 0,
    });

    const tapAs = async (who, tap) => {
      const mustSay = isLast && !said.picked && !said.given;
      if (who === 'self') {
        const supervisorWill =
          moment.who.join() === 'self,supervisor' && phones.supervisor.openEntryOf(worker)?.work_date === date;
        if (mustSay && day.breakMinutes && !supervisorWill)
          said.picked = await pickBreak(phones.self, worker, day.breakMinutes, tap.at);
        return tapFor(phones.self, worker, tap);
      }
      const slips =
        isLast &&
        mistake === 'shorterBreak' &&
        day.breakMinutes > 0 &&
        !said.picked &&
        phones.supervisor.openEntryOf(worker)?.work_date === date;
      if (slips) said.picked = await pickBreak(phones.self, worker, 15, tap.at);
      const dayBreak = index && (mustSay || slips || moment.givesBreak) ? day.breakMinutes : 0;
      const tapped = await tapFor(phones.supervisor, worker, { ...tap, dayBreak });
      said.given ||=
        dayBreak > 0 && (tapped || (isLast && (await giveBreak(phones.supervisor, worker, { ...tap, dayBreak }))));
      return tapped;
    };

    let done = isLast && mistake === 'forgotten';
    for (const [turn, who] of (done ? [] : isOff ? ['supervisor'] : moment.who).entries()) {
      done = (await tapAs(who, tapOf(turn))) || done;
      if (day.hasLunch) await syncBoth(phones, date);
      else if (!day.offline[who] && moment.signal[who])
        await phones[who].sync(moment.faults).then(() => refresh(phones[who], date));
    }
    for (const who of ['self', 'supervisor']) done ||= await tapAs(who, tapOf(1));
    assert.ok(done, 'One of the phones must be able to take each tap.');

    if (index === day.picksBreakIn && !isLast && !day.hasLunch && day.breakMinutes && !isOff)
      said.picked = await pickBreak(phones.self, worker, day.breakMinutes, instantOf(minutes + 30));
  }

  const evening = day.typesFinish ? [phones.self, phones.supervisor] : [phones.supervisor, phones.self];
  for (const phone of evening) await phone.sync(day.moments[0].faults);
  for (const phone of evening) await phone.sync();
  for (const phone of evening) await refresh(phone, date);

  const truth = {
    date,
    minutes: sum(day.stints, (minutes) => minutes) - (day.hasLunch ? LUNCH : day.breakMinutes),
    tapsApart: day.hasLunch ? 10 : 5,
    jobIds: stops.filter(Boolean).map((job) => job.id),
  };
  return {
    days: [
      { ...truth, person: mate },
      { ...truth, person: worker, ...(isOff && { minutes: 0, jobIds: [] }) },
    ],
    unfinished: mistake === 'forgotten' && instantOf(moments.at(-1)),
  };
};

export const playWeek = async (world, monday, week) => {
  const phones = { self: new SimulatedPhone(world.worker), supervisor: new SimulatedPhone(world.supervisor) };
  const days = [];
  let played = {};
  for (const [index, day] of week.entries()) {
    played = await playDay({ ...world, phones }, addDays(monday, index), day, played.unfinished);
    days.push(...played.days);
  }
  assert.deepEqual([...phones.self.items, ...phones.supervisor.items], [], 'Every tap is accepted.');
  return days;
};
