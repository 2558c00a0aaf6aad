// The one way that entries change: load a person's entries, let `rules/` decide, and store the outcome with its audit events.
import { changesFrom } from '../../../../rules/settle.js';
import { nowInstant } from '../../../../rules/time.js';
import { inTransaction, transaction } from '../../db/connection.js';
import { announce } from '../live.js';
import { loadLedgers, lockLedgers } from './load.js';
import { saveChanges } from './save.js';

const announceChanges = (companyId, ledgers, changes) => {
  const gangIds = new Set(changes.flatMap(({ before, after }) => [before?.gang_id, after.gang_id]));
  const watchers = ledgers.flatMap(({ person }) => [
    person.id,
    ...person.memberships.filter((membership) => !membership.left_on || gangIds.has(membership.gang_id)).map((each) => each.supervisor_id),
  ]);
  announce(companyId, 'entries', watchers);
};

const attempt = async (store, target, decide, { locked }) => {
  const { actor } = store;
  const now = nowInstant();
  const ledgers = await loadLedgers(store, target);
  const changes = ledgers.flatMap((ledger) => changesFrom(ledger.person.entries, decide({ ...ledger, actor, now }), ledger.person.rates));
  if (changes.length) {
    const stamped = changes.map((change) => ({ ...change, actor_id: actor.id, at: now }));
    if (!(await saveChanges(store, stamped, locked ? null : ledgers[0].person))) return null;
    announceChanges(actor.company_id, ledgers, changes);
  }
  return new Map([...ledgers.flatMap(({ person }) => person.entries), ...changes.map((change) => change.after)].map((entry) => [entry.id, entry]));
};

/**
 * `target` is one person ({ userId or entryId, since?, jobId? }) or many ({ entryIds }).
 * `decide` is called for each with { person, company, job, actor, now } and returns steps. Returns the entries, by id, as they now stand.
 *
 * A lone tap first tries without a transaction, saving only if the person's ledger has not moved since it was read.
 * That takes two round trips rather than five. Everything else, and a tap that lost the race, locks the people first.
 */
export const changeLedger = async (store, target, decide) =>
  (!inTransaction() && !target.entryIds && (await attempt(store, target, decide, { locked: false }))) ||
  transaction(async () => {
    await lockLedgers(store, target);
    return attempt(store, target, decide, { locked: true });
  });
