import { byId } from '../../../../rules/basics/collections.js';
import { notFound, refusalOf } from '../../../../rules/basics/refusal.js';
import { answer, approve, dismiss, query, reject, waiveBreak, withdraw } from '../../../../rules/hours/decisions.js';
import { edit } from '../../../../rules/hours/edit.js';
import { priceApproved, priceExpected } from '../../../../rules/pay/priceWeek.js';
import { Job } from '../../models/Job.js';
import { pricesByEntry } from '../pay/lines.js';
import { loadWeeks, weekOfEntry } from '../pay/weeks.js';
import { entryIn } from './clocking.js';
import { getEntry, getPricedEntry, present } from './entries.js';
import { holdLedgers, outcomeOf, storeDecisions } from './ledger/index.js';
import { loadLedgers } from './ledger/load.js';

const targetOf = async (store, entryId, body) => {
  const entry = await getEntry(store, entryId);
  const job = body.job_id && (await store(Job).get(body.job_id));
  return { userId: entry.user_id, entryId, jobId: job?.id ?? entry.job_id, since: body.in_at };
};

const deciding = (rule) => async (store, entryId, body) => {
  const [ledger] = await holdLedgers(store, [await targetOf(store, entryId, body)]);
  const step = rule(entryIn(ledger, entryId), body, ledger);
  await storeDecisions(store, [outcomeOf(ledger, [step])]);
  return getPricedEntry(store, entryId, { justChanged: true });
};

/** The entry as an edit would leave it, with its price. Nothing is stored. */
export const previewEdit = async (store, entryId, change) => {
  const [ledger] = await loadLedgers([{ store, target: await targetOf(store, entryId, change) }]);
  const step = edit(entryIn(ledger, entryId), change, ledger);
  const entries = outcomeOf(ledger, [step]).changes.map(({ after }) => after);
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
