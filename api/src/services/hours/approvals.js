import { notFound, refusalOf } from '../../../../rules/basics/refusal.js';
import { approve, dismiss, edit, reject } from '../../../../rules/hours/decisions.js';
import { Job } from '../../models/Job.js';
import { onEntry } from './clocking.js';
import { getEntry, getPricedEntry } from './entries.js';
import { takeDecision } from './ledger/index.js';

const deciding = (rule) => async (store, entryId, body) => {
  const jobId = body.job_id ? (await store(Job).get(body.job_id)).id : (await getEntry(store, entryId)).job_id;
  const decide = onEntry(entryId, (entry, context) => [rule(entry, body, context)]);
  const [outcome] = await takeDecision(store, { entryId, jobId, since: body.in_at }, decide);
  if (!outcome) throw notFound('entry');
  return getPricedEntry(store, entryId, { justChanged: true });
};

export const approveEntry = deciding(approve);
export const rejectEntry = deciding(reject);
export const editEntry = deciding(edit);
export const dismissEntry = deciding(dismiss);

/** Approves what it can, and says why not for each of the rest. */
export const approveEntries = async (store, requested) => {
  const wanted = new Map(requested.map((request) => [request.id, request]));
  const errors = new Map([...wanted.keys()].map((id) => [id, notFound('entry').message]));
  await takeDecision(store, { entryIds: [...wanted.keys()] }, ({ actor, person }) => {
    // Each approval counts against the next, so that two overlapping entries in one request cannot both pass.
    const entries = [...person.entries];
    const steps = [];
    for (const entry of person.entries.filter(({ id }) => wanted.has(id))) {
      const refusal = refusalOf(() => {
        steps.push(approve(entry, wanted.get(entry.id), { actor, person: { entries } }));
        entries.push(steps.at(-1).entry);
      });
      errors.set(entry.id, refusal?.message);
    }
    return steps;
  });
  const outcomes = [...errors].map(([id, error]) => ({ id, error }));
  return {
    approved: outcomes.filter(({ error }) => !error).map(({ id }) => id),
    refused: outcomes.filter(({ error }) => error),
  };
};
