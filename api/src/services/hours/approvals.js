import { byId } from '../../../../rules/basics/collections.js';
import { notFound, refusalOf } from '../../../../rules/basics/refusal.js';
import { nowInstant } from '../../../../rules/basics/time.js';
import { changesFrom } from '../../../../rules/hours/changes.js';
import { answer, approve, dismiss, query, reject, waiveBreak, withdraw } from '../../../../rules/hours/decisions.js';
import { edit } from '../../../../rules/hours/edit.js';
import { priceApproved, priceExpected } from '../../../../rules/pay/priceWeek.js';
import { Job } from '../../models/Job.js';
import { pricesByEntry } from '../pay/lines.js';
import { loadWeeks, weekOfEntry } from '../pay/weeks.js';
import { onEntry } from './clocking.js';
import { getEntry, getPricedEntry, present } from './entries.js';
import { takeDecision } from './ledger/index.js';
import { loadLedgerOfEach } from './ledger/load.js';

const targetOf = async (store, entryId, body) => {
  const jobId = body.job_id ? (await store(Job).get(body.job_id)).id : (await getEntry(store, entryId)).job_id;
  return { entryId, jobId, since: body.in_at };
};

const deciding = (rule) => async (store, entryId, body) => {
  const decide = onEntry(entryId, (entry, context) => [rule(entry, body, context)]);
  const [outcome] = await takeDecision(store, await targetOf(store, entryId, body), decide);
  if (!outcome) throw notFound('entry');
  return getPricedEntry(store, entryId, { justChanged: true });
};

/** The entry as an edit would leave it, with its price. Nothing is stored. */
export const previewEdit = async (store, entryId, change) => {
  const [ledger] = await loadLedgerOfEach([{ store, target: await targetOf(store, entryId, change) }]);
  if (!ledger) throw notFound('entry');
  const step = onEntry(entryId, (entry, context) => edit(entry, change, context))({
    ...ledger,
    actor: store.actor,
    now: nowInstant(),
  });
  const entries = changesFrom(ledger.person, [step]).map(({ after }) => after);
  const edited = byId(entries).get(entryId);
  const [week] = await loadWeeks(store, [weekOfEntry(edited)], { changedEntries: entries });
  const { lines } = (edited.status === 'approved' ? priceApproved : priceExpected)(week);
  return { ...present(edited), ...pricesByEntry(lines)(entryId) };
};

export const approveEntry = deciding(approve);
export const rejectEntry = deciding(reject);
export const withdrawEntry = deciding(withdraw);
export const waiveBreakOn = deciding(waiveBreak);
export const queryEntry = deciding(query);
export const answerEntry = deciding(answer);
export const editEntry = deciding(edit);
export const dismissEntry = deciding(dismiss);

/** Approves what it can, and says why not for each of the rest. */
export const approveEntries = async (store, requested) => {
  const wanted = new Map(requested.map((request) => [request.id, request]));
  const errors = new Map([...wanted.keys()].map((id) => [id, notFound('entry').message]));
  await takeDecision(store, { entryIds: [...wanted.keys()] }, ({ actor, person, now }) => {
    // Each approval counts against the next, so that two overlapping entries in one request cannot both pass.
    const entries = [...person.entries];
    const steps = [];
    for (const entry of person.entries.filter(({ id }) => wanted.has(id))) {
      const refusal = refusalOf(() => {
        steps.push(approve(entry, wanted.get(entry.id), { actor, now, person: { entries } }));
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
