// Gathers one person's entries into shifts, whoever tapped them. A shift is { entry, twins, taps, finishes, disputed }.
import { sortBy } from '../basics/collections.js';
import { HOUR, MINUTE, minuteOf, toMs } from '../basics/time.js';
import { FOR_NOW } from '../rota/spells.js';
import { hasFinalTimes } from './shifts.js';
import { TOLERANCE } from './taps.js';

// Any later, and it is another shift after a forgotten clock-out.
const TWINS_START_WITHIN = 8 * HOUR;

/** A clock-out this soon after someone else moved the person on may be about the same moment. A later one is about the next site. */
export const SAME_MOMENT = 30 * MINUTE;

const samePlace = (a, b) => a.job_id === b.job_id && a.activity === b.activity;

const gap = (earlier, later) => toMs(later) - toMs(earlier);

const isTyped = (tap) => Boolean(tap.flags?.includes('claimed'));

/** The first is the one that stands: the earliest that was really tapped, or else the earliest that was typed. */
const finishesIn = (taps) =>
  sortBy(
    taps.filter((tap) => tap.kind === 'finish'),
    isTyped,
    (tap) => tap.at,
    (tap) => tap.break_minutes ?? 0,
    (tap) => tap.by,
  );

const finishIn = (taps) => finishesIn(taps)[0]?.at ?? FOR_NOW;

/** One person can clock a shift twice from two phones. The clock-in that was never finished is then the same shift. */
const isLeftByOtherPhone = (unfinished, finished) =>
  unfinished.in_at < finished.in_at &&
  finishIn(unfinished.taps) === FOR_NOW &&
  finishIn(finished.taps) !== FOR_NOW &&
  gap(unfinished.in_at, finished.in_at) <= SAME_MOMENT;

const isFromAnotherPhone = (a, b) =>
  a.clocked_by !== b.clocked_by || isLeftByOtherPhone(a, b) || isLeftByOtherPhone(b, a);

const couldBeTwins = (shift, other) =>
  samePlace(shift, other) &&
  isFromAnotherPhone(shift, other) &&
  !shift.missed &&
  !other.missed &&
  !other.checked &&
  Math.abs(gap(shift.in_at, other.in_at)) <= TWINS_START_WITHIN;

// A shift that has been edited or decided keeps its twins. Only an entry that has just arrived can join a final one,
// so that an edit never swallows a neighbour.
const isBoundTo = (entry, shift) => {
  if (entry.twin_of === shift.id || !hasFinalTimes(shift)) return entry.twin_of === shift.id;
  const overlaps = entry.in_at < shift.out_at && shift.in_at < finishIn(entry.taps);
  return entry.version === undefined && !shift.dismissed && couldBeTwins(shift, entry) && overlaps;
};

const joins = (entry, shift) =>
  entry.in_at < finishIn(shift.taps) &&
  couldBeTwins(shift.entry, entry) &&
  shift.twins.every((twin) => twin.clocked_by !== entry.clocked_by);

/**
 * Sorts out the finishes that came over five minutes after the first. When the first was a move, a phone that had not
 * heard of it was still showing this site: its clock-out is passed on to the entry that the move began.
 */
const weighFinishes = (shift, entries, passOn) => {
  const members = [shift.entry, ...shift.twins];
  const begunBy = (tap) =>
    entries.find(
      (entry) =>
        entry.clocked_by === tap.by &&
        minuteOf(entry.in_at) === minuteOf(tap.at) &&
        !entry.missed &&
        !members.includes(entry),
    );

  const finishes = finishesIn(shift.taps);
  const isLate = (tap) => Math.abs(gap(finishes[0].at, tap.at)) > TOLERANCE;
  const onward =
    finishes.some(isLate) &&
    finishes
      .filter((tap) => !isLate(tap))
      .map(begunBy)
      .find(Boolean);
  const isSameMove = (tap) =>
    Boolean(begunBy(tap)) && samePlace(begunBy(tap), onward) && tap.at < finishIn(onward.taps);

  shift.finishes = finishes.filter((tap) => {
    if (!isLate(tap) || (onward && isSameMove(tap))) return true;
    const isAllOnePhone = [shift.entry, onward].every((entry) => entry?.clocked_by === tap.by);
    const passed = Boolean(onward) && tap.at > onward.in_at && !isAllOnePhone && passOn(tap, onward);
    shift.disputed ||= !passed || gap(finishes[0].at, tap.at) <= SAME_MOMENT;
    return !passed;
  });
};

export const joinTaps = (entries) => {
  const inOrder = sortBy(
    entries,
    (entry) => entry.in_at,
    (entry) => entry.id,
  );
  const checked = inOrder.filter((entry) => hasFinalTimes(entry) || entry.checked);
  const boundShiftOf = new Map(
    inOrder
      .filter((entry) => !hasFinalTimes(entry))
      .map((entry) => [entry, checked.find((shift) => isBoundTo(entry, shift))]),
  );
  const waiting = new Set(inOrder.filter((entry) => !boundShiftOf.get(entry)));
  const passedOn = new Map();
  const tapsOf = (entry) => [...entry.taps, ...(passedOn.get(entry) ?? [])];

  const passOn = (tap, begun) => {
    const receiver = boundShiftOf.get(begun) ?? begun;
    if (waiting.has(receiver)) passedOn.set(receiver, [...(passedOn.get(receiver) ?? []), tap]);
    return waiting.has(receiver);
  };

  const shifts = [];
  for (const entry of waiting) {
    waiting.delete(entry);
    const shift = { entry, twins: [], taps: tapsOf(entry), disputed: false };
    const take = (twin) => {
      waiting.delete(twin);
      shift.twins.push(twin);
      shift.taps.push(...tapsOf(twin));
    };
    if (checked.includes(entry)) for (const [other, bound] of boundShiftOf) if (bound === entry) take(other);
    if (!hasFinalTimes(entry))
      for (const other of waiting) if (!hasFinalTimes(other) && joins(other, shift)) take(other);
    weighFinishes(shift, inOrder, passOn);
    shifts.push(shift);
  }
  return shifts;
};
