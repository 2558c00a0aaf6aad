// The one way that entries change: load a person's ledger, let `rules/` give the steps, settle them, and store what changed.
import { groupBy } from '../../../../../rules/basics/collections.js';
import { Refusal } from '../../../../../rules/basics/refusal.js';
import { DAY, toMs } from '../../../../../rules/basics/time.js';
import { TOPIC } from '../../../../../rules/basics/topics.js';
import { changesFrom } from '../../../../../rules/hours/changes.js';
import { inTransaction, transaction } from '../../../db/connection.js';
import { breaksConstraint } from '../../../db/outage.js';
import { inBatches } from '../../plumbing/batches.js';
import { reportFault } from '../../plumbing/faults.js';
import { announce } from '../../plumbing/live.js';
import { loadLedgers, lockLedgers } from './load.js';
import { priceChanges } from './pricing.js';
import { saveChanges } from './save.js';

/** What `steps` make of a ledger, as { person, changes, supervisorIds }. */
export const outcomeOf = ({ actor, person, rota, now }, steps) => {
  const made = { company_id: actor.company_id, actor_id: actor.id, at: now };
  const supervisorIds = [...rota.gangs.values()].map((gang) => gang.supervisor_id);
  return { person, supervisorIds, changes: changesFrom(person, steps).map((change) => ({ ...change, ...made })) };
};

const announceOutcome = ({ person, supervisorIds, changes }) =>
  announce(changes[0].company_id, TOPIC.entries, [person.id, ...supervisorIds]);

const loadTogether = inBatches(loadLedgers);

/** Whether each outcome was stored. Of two for one person, the second was worked out without the first, so it is not. */
const saveTogether = inBatches(async (outcomes) => {
  const firsts = [...groupBy(outcomes, ({ person }) => person.id).values()].map(([first]) => first);
  const saved = await saveChanges(
    firsts.flatMap((outcome) => outcome.changes),
    firsts.map((outcome) => outcome.person),
  );
  return outcomes.map((outcome) => saved && firsts.includes(outcome));
});

const RECENT = 14 * DAY;

// A tap from long ago loads every entry since, so it goes in batches of its own company's.
const batchOf = (store, { since }) => (Date.now() - toMs(since) > RECENT ? store.actor.company_id : 'recent');

/** Resolves with nothing if the ledger changed after it was read. */
const tryTap = async (store, target, stepsFor) => {
  const ledger = await loadTogether(batchOf(store, target), { store, target });
  const outcome = outcomeOf(ledger, stepsFor(ledger));
  if (!outcome.changes.length) return outcome;
  if (!(await saveTogether(batchOf(store, target), outcome))) return undefined;
  announceOutcome(outcome);
  return outcome;
};

// What failed a batch may be another tap's doing, such as an id that is in use. Trying alone shows whose it was.
const allowSecondTry = (error) => {
  if (error instanceof Refusal || inTransaction()) throw error;
  if (!breaksConstraint(error)) reportFault(error, 'Taking taps together');
};

const tryTapAlone = (store, target, stepsFor) =>
  transaction(async () => {
    await lockLedgers(store, [target.userId], [target.entryId]);
    return tryTap(store, target, stepsFor);
  });

/**
 * Takes a tap, which never changes approved hours, and resolves with its outcome. The first try takes no lock, and shares
 * two trips to the database with the taps that arrived beside it. A second holds the lock, so it cannot be overtaken.
 */
export const takeTap = async (store, target, stepsFor) =>
  (await tryTap(store, target, stepsFor).catch(allowSecondTry)) ?? tryTapAlone(store, target, stepsFor);

/** The first step of a decision: the ledgers, which are the caller's until the transaction ends. Each target has a `userId`. */
export const holdLedgers = async (store, targets) => {
  await lockLedgers(
    store,
    targets.map((target) => target.userId),
  );
  return loadLedgers(targets.map((target) => ({ store, target })));
};

/** The last step of a decision. It may have changed approved hours, so their pay is stored with it. */
export const storeDecisions = async (store, outcomes) => {
  const changed = outcomes.filter((outcome) => outcome.changes.length);
  if (!changed.length) return;
  const changes = changed.flatMap((outcome) => outcome.changes);
  await saveChanges(await priceChanges(store, changes));
  changed.forEach(announceOutcome);
};
