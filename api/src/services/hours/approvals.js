import { byId } from '../../../../rules/basics/collections.js';
import { notFound, refusalOf } from '../../../../rules/basics/refusal.js';
import { addDays, londonDate } from '../../../../rules/basics/time.js';
import { approve } from '../../../../rules/hours/decisions.js';
import { Job } from '../../models/Job.js';
import { entryIn } from './clocking.js';
import { getEntry, getPricedEntry } from './entries.js';
import { holdLedgers, outcomeOf, storeDecisions } from './ledger/index.js';

/** Applies one of the rules in decisions.js or edit.js to an entry. Call it inside the door to pay. */
export const decideEntry = async (store, entryId, body, rule) => {
  const entry = await getEntry(store, entryId);
  const jobId = body.job_id ? (await store(Job).get(body.job_id)).id : entry.job_id;
  // A new start may belong to the day before its own.
  const [first, to] = [entry.work_date, londonDate(body.in_at ?? entry.in_at)].sort();
  if (entry.status === 'approved') await store.affects({ userIds: [entry.user_id], from: addDays(first, -1), to });
  const [ledger] = await holdLedgers(store, [
    { userId: entry.user_id, entryId, jobId, since: body.in_at, wholeDay: true },
  ]);
  const step = rule(entryIn(ledger, entryId), body, ledger);
  await storeDecisions(store, [outcomeOf(ledger, [step])]);
  return getPricedEntry(store, entryId, { justChanged: true });
};

/** The steps that approve a ledger's `wanted` entries. Why each cannot be approved, or nothing, goes into `errors`. */
const approvalsIn = ({ actor, person, now }, wanted, errors) => {
  const steps = [];
  for (const entry of person.entries.filter(({ id }) => wanted.has(id))) {
    // Each approval counts against the next, so that two overlapping entries in one request cannot both pass.
    const entries = [...person.entries, ...steps.map((step) => step.entry)];
    const refusal = refusalOf(() =>
      steps.push(approve(entry, wanted.get(entry.id), { actor, now, person: { entries } })),
    );
    errors.set(entry.id, refusal?.message);
  }
  return steps;
};

/** Approves what it can, and says why not for each of the rest. */
export const approveEntries = async (store, requested) => {
  const wanted = byId(requested);
  const errors = new Map([...wanted.keys()].map((id) => [id, notFound('entry').message]));
  const targets = await store.sql(
    'SELECT user_id AS "userId", min(in_at) AS since FROM clock_entries WHERE company_id = $1 AND id = ANY ($2) GROUP BY user_id',
    [[...wanted.keys()]],
  );
  const ledgers = await holdLedgers(store, targets);
  const outcomes = ledgers.map((ledger) => outcomeOf(ledger, approvalsIn(ledger, wanted, errors)));
  await storeDecisions(store, outcomes);
  const answers = [...errors].map(([id, error]) => ({ id, error }));
  return {
    approved: answers.filter(({ error }) => !error).map(({ id }) => id),
    refused: answers.filter(({ error }) => error),
  };
};
