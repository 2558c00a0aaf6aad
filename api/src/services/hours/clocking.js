import { byId, unique } from '../../../../rules/basics/collections.js';
import { notFound } from '../../../../rules/basics/refusal.js';
import { maySee } from '../../../../rules/hours/access.js';
import { clockIn, clockOut, setBreak, setNote } from '../../../../rules/hours/clocking.js';
import { withPriceAlone } from '../pay/prices.js';
import { present } from './entries.js';
import { takeTap } from './ledger/index.js';

export const entryIn = ({ person }, entryId) => {
  const entry = person.entries.find(({ id }) => id === entryId);
  if (!entry) throw notFound('entry');
  return entry;
};

/** `others` are the person's entries that the tap also changed, and the shift of which it is a twin. */
const entryAfter = (actor, { person, changes }, entryId) => {
  const entries = byId([...person.entries, ...changes.map((change) => change.after)]);
  const entry = entries.get(entryId);
  const others = unique([entry.twin_of, ...changes.map((change) => change.after.id)])
    .filter((id) => id !== entryId && entries.has(id) && maySee(actor, entries.get(id)))
    .map((id) => present(entries.get(id)));
  return { ...present(withPriceAlone(entry, person.terms)), ...(others.length > 0 && { others }) };
};

export const takeClockIn = async (store, tap) => {
  const target = {
    userId: tap.user_id ?? store.actor.id,
    entryId: tap.id,
    since: tap.in_at,
    jobId: tap.job_id,
    wholeDay: Boolean(tap.out_at),
  };
  const outcome = await takeTap(store, target, (ledger) => clockIn(tap, ledger));
  return entryAfter(store.actor, outcome, tap.id);
};

const tapping = (rule) => async (store, entryId, tap) => {
  const target = { entryId, wholeDay: tap.day_break_minutes > 0 };
  const outcome = await takeTap(store, target, (ledger) => rule(entryIn(ledger, entryId), tap, ledger));
  return entryAfter(store.actor, outcome, entryId);
};

export const takeClockOut = tapping(clockOut);
export const takeBreak = tapping(setBreak);
export const takeNote = tapping(setNote);
