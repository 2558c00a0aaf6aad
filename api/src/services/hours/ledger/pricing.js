// Keeps the stored lines in step with approved hours, and the audit trail in step with the lines.
import { byId } from '../../../../../rules/basics/collections.js';
import { recordAuditEvents } from '../../../models/audit.js';
import { storeLines } from '../../pay/lines.js';
import { distinctWeeks, loadWeeks, weekOfEntry } from '../../pay/weeks.js';

const approvedVersionsOf = ({ before, after }) => [before, after].filter((entry) => entry?.status === 'approved');

/** An entry's price can move with a rate or a neighbour. That is recorded, but its version stays, so no approval goes stale. */
const recordRepricing = async (store, weeks, prices, alreadyRecorded) => {
  const events = weeks.flatMap((week) =>
    week.entries
      .filter((entry) => entry.status === 'approved' && !alreadyRecorded.has(entry.id))
      .map(({ id }) => ({ entity_id: id, before: prices.before(id), after: prices.after(id) }))
      .filter(({ before, after }) => before.cost_pence !== after.cost_pence || before.rate_pence !== after.rate_pence)
      .map((event) => ({
        ...event,
        entity: 'clock_entry',
        action: 'repriced',
        actor_id: week.actor_id ?? store.actor.id,
      })),
  );
  if (events.length) await recordAuditEvents(store.actor, events);
};

export const repriceWeeks = async (store, weeks) =>
  recordRepricing(store, weeks, await storeLines(store, weeks), new Set());

/** Prices the weeks whose approved hours `changes` touch. Returns the changes, with those entries' prices before and after. */
export const priceChanges = async (store, changes) => {
  const entries = changes.map((change) => change.after);
  const weeks = await loadWeeks(store, distinctWeeks(changes.flatMap(approvedVersionsOf).map(weekOfEntry)), {
    changedEntries: entries,
  });
  const prices = await storeLines(store, weeks);
  await recordRepricing(store, weeks, prices, byId(entries));
  return changes.map((change) => {
    if (!approvedVersionsOf(change).length) return change;
    const { id } = change.after;
    return {
      ...change,
      before: { ...change.before, ...prices.before(id) },
      after: { ...change.after, ...prices.after(id) },
    };
  });
};
