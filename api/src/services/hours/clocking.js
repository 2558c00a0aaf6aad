import { byId, unique } from '../../../../rules/basics/collections.js';
import { notFound, Refusal } from '../../../../rules/basics/refusal.js';
import { maySee } from '../../../../rules/hours/access.js';
import { clockIn, clockOut, setBreak, setNote } from '../../../../rules/hours/clocking.js';
import { withPriceAlone } from '../pay/prices.js';
import { present } from './entries.js';
import { takeTap } from './ledger/index.js';

/** Turns a rule for one entry into a ledger's `decide`. */
export const onEntry = (entryId, rule) => (context) =>
  rule(
    context.person.entries.find((entry) => entry.id === entryId),
    context,
  );

/** `others` are the person's entries that the tap also changed, and the shift of which it is a twin. */
const entryAfter = (actor, { person, changes }, entryId) => {
  const entries = byId([...person.entries, ...changes.map((change) => change.after)]);
  const entry = entries.get(entryId);
  const others = unique([entry.twin_of, ...changes.map((change) => change.after.id)])
    .filter((id) => id !== entryId && entries.has(id) && maySee(actor, entries.get(id)))
    .map((id) => present(entries.get(id)));
  return { ...present(withPriceAlone(entry, person.terms)), ...(others.length > 0 && { others }) };
};

const wasDeleted = async (store, jobId) => {
  const events = await store.sql(
    `SELECT FROM audit_events WHERE company_id = $1 AND entity_id = $2 AND entity = 'job' AND action = 'deleted'`,
    [jobId],
  );
  return events.length > 0;
};

export const takeClockIn = async (store, tap) => {
  const target = {
    userId: tap.user_id ?? store.actor.id,
    entryId: tap.id,
    since: tap.in_at,
    jobId: tap.job_id,
    tapperId: store.actor.id,
  };
  const take = (deletedJob) =>
    takeTap(store, target, (context) => clockIn(tap, { ...context, job: context.job ?? deletedJob }));
  const outcome = await take(null).catch(async (error) => {
    if (error instanceof Refusal && error.status === 404 && (await wasDeleted(store, tap.job_id)))
      return take({ deleted: true });
    throw error;
  });
  if (!outcome) throw notFound('person');
  return entryAfter(store.actor, outcome, tap.id);
};

const tapping = (rule) => async (store, entryId, tap) => {
  const target = { entryId, tapperId: store.actor.id, wholeDay: tap.day_break_minutes > 0 };
  const outcome = await takeTap(
    store,
    target,
    onEntry(entryId, (entry, context) => rule(entry, tap, context)),
  );
  if (!outcome) throw notFound('entry');
  return entryAfter(store.actor, outcome, entryId);
};

export const takeClockOut = tapping(clockOut);
export const takeBreak = tapping(setBreak);
export const takeNote = tapping(setNote);
