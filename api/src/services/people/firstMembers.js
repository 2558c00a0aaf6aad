// A new gang's members count from the beginning, so that a firm can enter the days before it was set up.
// That must not reach into days that they spent in another gang.
import { groupBy } from '../../../../rules/basics/collections.js';
import { startOfDay, today } from '../../../../rules/basics/time.js';
import { GangMember } from '../../models/GangMember.js';
import { updateAll } from '../plumbing/bulk.js';

/**
 * The spells that cover days before `date`, the last to end first. One is `assumed` if its gang was formed on that date and
 * its person has no earlier hours or pay.
 */
const earlierSpellsOf = (store, userIds, date) =>
  store.sql(
    `SELECT m.*,
       (SELECT created_at >= $4 FROM gangs WHERE id = m.gang_id)
         AND NOT EXISTS (SELECT FROM clock_entries WHERE company_id = $1 AND user_id = m.user_id AND in_at < $4)
         AND NOT EXISTS (SELECT FROM pay_lines WHERE user_id = m.user_id AND date < $3) AS assumed
     FROM gang_members m WHERE company_id = $1 AND user_id = ANY ($2) AND (joined_on < coalesce(left_on, $3)) IS NOT FALSE
     ORDER BY left_on DESC NULLS FIRST FOR NO KEY UPDATE`,
    [userIds, date, startOfDay(date)],
  );

/** Call it once they have left their old gangs. Gives each one's `joined_on` by their id: null is the beginning. */
export const settleFirstMembers = async (store, userIds) => {
  const date = today();
  const spells = await earlierSpellsOf(store, userIds, date);

  // Leaving such a gang at once corrects a slip in setting up, so it loses the earlier days.
  const slips = spells.filter((spell) => spell.assumed && spell.left_on);
  await updateAll(
    store,
    GangMember,
    slips.map((row) => ({ row, values: { joined_on: date } })),
  );

  const real = spells.filter((spell) => !spell.assumed);
  const spellsOf = groupBy(real, (spell) => spell.user_id);
  return (id) => (spellsOf.has(id) ? (spellsOf.get(id)[0].left_on ?? date) : null);
};
