// The one way that entries change: load a person's entries, let `rules/` decide, and store the outcome with its audit events.
import { byId } from '../../../../../rules/basics/collections.js';
import { changesFrom } from '../../../../../rules/hours/settle.js';
import { nowInstant } from '../../../../../rules/basics/time.js';
import { inTransaction, transaction } from '../../../db/connection.js';
import { inBatches } from '../../plumbing/batches.js';
import { announce } from '../../plumbing/live.js';
import { loadLedgerOfEach, loadLedgersHolding, lockLedgers } from './load.js';
import { saveChanges } from './save.js';

const workOut = ({ actor }, ledger, decide) => {
  const [{ person }, now] = [ledger, nowInstant()];
  const changes = changesFrom(person.entries, decide({ ...ledger, actor, now }), person.rates);
  return { person, changes: changes.map((change) => ({ ...change, actor_id: actor.id, at: now })) };
};

const watchersOf = ({ person, changes }) => {
  const gangIds = changes.flatMap(({ before, after }) => [before?.gang_id, after.gang_id]);
  const gangs = person.memberships.filter((membership) => !membership.left_on || gangIds.includes(membership.gang_id));
  return [person.id, ...gangs.map((membership) => membership.supervisor_id)];
};

const save = async (store, outcomes, { locked }) => {
  const changed = outcomes.filter(({ changes }) => changes.length);
  if (!changed.length) return true;
  const changes = changed.flatMap((outcome) => outcome.changes);
  const saved = await saveChanges(store, changes, locked ? null : changed.map(({ person }) => person));
  if (saved) announce(store.actor.company_id, 'entries', changed.flatMap(watchersOf));
  return saved;
};

const entriesAfter = (outcomes) =>
  byId(outcomes.flatMap(({ person, changes }) => [...person.entries, ...changes.map((change) => change.after)]));

/** For each tap, its outcome once stored, or null if it has to go the slow way: a person's second tap, or one that is refused. */
const takeTogether = async (taps) => {
  const { store } = taps[0];
  const targets = taps.map((tap) => tap.target);
  const taken = new Set();
  const outcomes = (await loadLedgerOfEach(store, targets)).map((ledger, place) => {
    if (!ledger || taken.has(ledger.person.id)) return null;
    taken.add(ledger.person.id);
    try {
      return workOut(taps[place].store, ledger, taps[place].decide);
    } catch {
      return null;
    }
  });
  return (await save(store, outcomes.filter(Boolean), { locked: false })) ? outcomes : [];
};

// Whatever stops a batch, each of its taps is tried again alone, so a failure reaches only the tap that caused it.
const tryWithoutLocking = inBatches((taps) => takeTogether(taps).catch(() => []));

const changeLocked = (store, target, decide) =>
  transaction(async () => {
    await lockLedgers(store, target);
    const ledgers = await (target.entryIds
      ? loadLedgersHolding(store, target.entryIds)
      : loadLedgerOfEach(store, [target]));
    const outcomes = ledgers.filter(Boolean).map((ledger) => workOut(store, ledger, decide));
    await save(store, outcomes, { locked: true });
    return outcomes;
  });

/**
 * `target` is one person ({ userId or entryId, since?, jobId? }) or many ({ entryIds }).
 * `decide` is called for each with { person, company, job, actor, now } and returns steps. Returns the entries, by id, as they now stand.
 *
 * A tap first tries without a transaction, along with any others of its company, saving only if no ledger has moved since it was read.
 * That takes two round trips and one commit for them all. Everything else, and a tap that did not get through, locks the people first.
 */
export const changeLedger = async (store, target, decide) => {
  const outcome =
    !inTransaction() &&
    !target.entryIds &&
    (await tryWithoutLocking(store.actor.company_id, { store, target, decide }));
  return entriesAfter(outcome ? [outcome] : await changeLocked(store, target, decide));
};
