// A new gang's members count from the beginning, so that a firm can enter the days before it was set up.
// That must not reach into days that they spent in another gang.
import { startOfDay, today } from '../../../../rules/basics/time.js';
import { GangMember } from '../../models/GangMember.js';

/**
 * The memberships that cover days before `date`, the last to end first. One is `assumed` if its gang was formed on that date
 * and its person has no earlier hours or pay.
 */
const earlierMemberships = (store, userId, date) =>
  store.sql(
    `SELECT m.*,
       (SELECT created_at >= $4 FROM gangs WHERE id = m.gang_id)
         AND NOT EXISTS (SELECT FROM clock_entries WHERE company_id = $1 AND user_id = $2 AND in_at < $4)
         AND NOT EXISTS (SELECT FROM pay_lines WHERE user_id = $2 AND date < $3) AS assumed
     FROM gang_members m WHERE company_id = $1 AND user_id = $2 AND (joined_on < coalesce(left_on, $3)) IS NOT FALSE
     ORDER BY left_on DESC NULLS FIRST`,
    [userId, date, startOfDay(date)],
  );

/** Call it once they have left their old gang. Null is the beginning. */
export const firstDayInNewGang = async (store, userId) => {
  const date = today();
  const earlier = await earlierMemberships(store, userId, date);
  // Leaving such a gang at once corrects a slip in setting up, so it loses the earlier days.
  for (const slip of earlier.filter((each) => each.assumed && each.left_on))
    await store(GangMember).update(slip, { joined_on: date });
  const real = earlier.find((each) => !each.assumed);
  return real ? (real.left_on ?? date) : null;
};
