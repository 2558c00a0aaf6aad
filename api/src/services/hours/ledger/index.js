// The one way that entries change: load a person's entries, let `rules/` decide, and store the outcome with its audit events.
import { groupBy } from '../../../../../rules/basics/collections.js';
import { refusalOf } from '../../../../../rules/basics/refusal.js';
import { DAY, nowInstant, toMs } from '../../../../../rules/basics/time.js';
import { TOPIC } from '../../../../../rules/basics/topics.js';
import { changesFrom } from '../../../../../rules/hours/changes.js';
import { inTransaction, transaction } from '../../../db/connection.js';
import { breaksConstraint } from '../../../db/outage.js';
import { sharePay } from '../../pay/lines.js';
import { inBatches } from '../../plumbing/batches.js';
import { reportFault } from '../../plumbing/faults.js';
import { announce } from '../../plumbing/live.js';
import { loadLedgerOfEach, loadLedgersHolding, lockLedgers } from './load.js';
import { priceChanges } from './pricing.js';
import { saveChanges, saveIfUnmoved } from './save.js';

const workOut = ({ actor }, ledger, decide) => {
  const [{ person }, now] = [ledger, nowInstant()];
  const changes = changesFrom(person, decide({ ...ledger, actor, now }));
  const made = { company_id: actor.company_id, actor_id: actor.id, at: now };
  return { person, changes: changes.map((change) => ({ ...change, ...made })) };
};

const watchersOf = ({ person, changes }) => {
  const gangIds = changes.flatMap(({ before, after }) => [before?.gang_id, after.gang_id]);
  const gangs = [...person.memberships, ...person.loans].filter(
    (spell) => !spell.left_on || gangIds.includes(spell.gang_id),
  );
  return [person.id, ...gangs.map((gang) => gang.supervisor_id)];
};

const withChanges = (outcomes) => outcomes.filter((outcome) => outcome?.changes.length);

const announceChanges = (changed) => {
  for (const outcome of changed) announce(outcome.changes[0].company_id, TOPIC.entries, watchersOf(outcome));
};

// Whatever stops a batch, each of its taps is tried again alone, so a failure reaches only the tap that caused it.
// A broken constraint is one tap's own doing, such as an id that is in use. Anything else is a fault here.
const together = (runMany) =>
  inBatches((items) =>
    runMany(items).catch((error) => {
      if (!breaksConstraint(error)) reportFault(error, 'Taking taps together');
      return [];
    }),
  );

const loadTogether = together(loadLedgerOfEach);

/** Whether each outcome was stored. Of two for one person, the second was worked out without the first, so it is not. */
const saveTogether = together(async (outcomes) => {
  const firsts = [...groupBy(outcomes, ({ person }) => person.id).values()].map(([first]) => first);
  const saved = await saveIfUnmoved(
    firsts.flatMap((outcome) => outcome.changes),
    firsts.map((outcome) => outcome.person),
  );
  return outcomes.map((outcome) => saved && firsts.includes(outcome));
});

const RECENT = 14 * DAY;

// A tap from long ago loads every entry since, so it waits in its own company's lane.
const laneOf = (store, { since }) => (Date.now() - toMs(since) > RECENT ? store.actor.company_id : 'recent');

/** The outcome once stored, or nothing if the tap has to go the slow way, as one that is refused does. */
const tryWithoutLocking = async (store, target, decide) => {
  const lane = laneOf(store, target);
  const ledger = await loadTogether(lane, { store, target });
  let outcome;
  if (!ledger || refusalOf(() => (outcome = workOut(store, ledger, decide)))) return undefined;
  if (!outcome.changes.length) return outcome;
  if (!(await saveTogether(lane, outcome))) return undefined;
  announceChanges([outcome]);
  return outcome;
};

const changeLocked = (store, target, decide, prepare = (changes) => changes) =>
  transaction(async () => {
    await lockLedgers(store, target);
    const ledgers = await (target.entryIds
      ? loadLedgersHolding(store, target.entryIds)
      : loadLedgerOfEach([{ store, target }]));
    const outcomes = ledgers.filter(Boolean).map((ledger) => workOut(store, ledger, decide));
    const changed = withChanges(outcomes);
    if (changed.length) {
      await saveChanges(store, await prepare(changed.flatMap((outcome) => outcome.changes)));
      announceChanges(changed);
    }
    return outcomes;
  });

/**
 * Takes a tap for one person: `target` is { userId or entryId, since?, jobId? }, and `decide` turns their ledger into steps.
 * Returns { person, changes }, or nothing if there is no such person or entry. A tap never changes approved hours, so prices nothing.
 *
 * It is first tried without a transaction, along with others that arrive with it, saving only if no ledger has moved since it was read.
 * That takes two round trips and one commit for them all.
 */
export const takeTap = async (store, target, decide) => {
  const outcome = !inTransaction() && (await tryWithoutLocking(store, target, decide));
  return outcome || (await changeLocked(store, target, decide))[0];
};

/** Like `takeTap`, for what may change approved hours and so their lines. `target` may also be { entryIds }. */
export const takeDecision = (store, target, decide) =>
  transaction(async () => {
    await sharePay(store);
    return changeLocked(store, target, decide, (changes) => priceChanges(store, changes));
  });
