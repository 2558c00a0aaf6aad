import { clockIn, clockOut } from '../../../../rules/hours/clocking.js';
import { notFound, Refusal } from '../../../../rules/basics/refusal.js';
import { present } from './entries.js';
import { changeLedger } from './ledger/index.js';

/** Runs `rule` on one existing entry, and returns the entry as it then stands. `rule` returns steps. */
export const changeEntry = async (store, target, rule) => {
  const entries = await changeLedger(store, target, (context) =>
    rule(
      context.person.entries.find((entry) => entry.id === target.entryId),
      context,
    ),
  );
  if (!entries.has(target.entryId)) throw notFound('entry');
  return present(entries.get(target.entryId));
};

const wasDeleted = async (store, jobId) =>
  (
    await store.sql(
      `SELECT FROM audit_events WHERE company_id = $1 AND entity_id = $2 AND entity = 'job' AND action = 'deleted'`,
      [jobId],
    )
  ).length > 0;

export const takeClockIn = async (store, tap) => {
  const target = { userId: tap.user_id ?? store.actor.id, entryId: tap.id, since: tap.in_at, jobId: tap.job_id };
  const take = (deletedJob) =>
    changeLedger(store, target, (context) => clockIn(tap, { ...context, job: context.job ?? deletedJob }));
  const entries = await take(null).catch(async (error) => {
    if (error instanceof Refusal && error.status === 404 && (await wasDeleted(store, tap.job_id)))
      return take({ deleted: true });
    throw error;
  });
  if (!entries.has(tap.id)) throw notFound('person');
  return present(entries.get(tap.id));
};

export const takeClockOut = (store, entryId, tap) =>
  changeEntry(store, { entryId }, (entry, context) => clockOut(entry, tap, context));
