import { byId } from '../../../../rules/basics/collections.js';
import { notFound, Refusal } from '../../../../rules/basics/refusal.js';
import { clockIn, clockOut } from '../../../../rules/hours/clocking.js';
import { withPriceAlone } from '../pay/prices.js';
import { present } from './entries.js';
import { takeTap } from './ledger/index.js';

/** Turns a rule for one entry into a ledger's `decide`. */
export const onEntry = (entryId, rule) => (context) =>
  rule(
    context.person.entries.find((entry) => entry.id === entryId),
    context,
  );

const entryAfter = ({ person, changes }, entryId) => {
  const entries = byId([...person.entries, ...changes.map((change) => change.after)]);
  return present(withPriceAlone(entries.get(entryId), person.terms));
};

const wasDeleted = async (store, jobId) => {
  const events = await store.sql(
    `SELECT FROM audit_events WHERE company_id = $1 AND entity_id = $2 AND entity = 'job' AND action = 'deleted'`,
    [jobId],
  );
  return events.length > 0;
};

export const takeClockIn = async (store, tap) => {
  const target = { userId: tap.user_id ?? store.actor.id, entryId: tap.id, since: tap.in_at, jobId: tap.job_id };
  const take = (deletedJob) =>
    takeTap(store, target, (context) => clockIn(tap, { ...context, job: context.job ?? deletedJob }));
  const outcome = await take(null).catch(async (error) => {
    if (error instanceof Refusal && error.status === 404 && (await wasDeleted(store, tap.job_id)))
      return take({ deleted: true });
    throw error;
  });
  if (!outcome) throw notFound('person');
  return entryAfter(outcome, tap.id);
};

const tapping = (rule) => async (store, entryId, tap) => {
  const outcome = await takeTap(
    store,
    { entryId },
    onEntry(entryId, (entry, context) => rule(entry, tap, context)),
  );
  if (!outcome) throw notFound('entry');
  return entryAfter(outcome, entryId);
};

export const takeClockOut = tapping(clockOut);
