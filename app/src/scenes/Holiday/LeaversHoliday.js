import { describeDays } from '../../../../rules/holiday/words.js';
import { Banner } from '../../components/Banner';
import { Loaded } from '../../components/Loaded';
import { useHoliday } from '../../queries/holiday';
import { hasAllowance, workingOf } from './wording';

const titleFor = (left) =>
  left < 0
    ? `They have taken ${describeDays(-left)} more holiday than they earned`
    : `They leave with ${describeDays(left)} of holiday not taken`;

/** What someone who is being marked as a leaver has left, or has overtaken. */
export const LeaversHoliday = ({ userId }) => (
  <Loaded query={useHoliday(userId, { leaving: true })}>
    {(balance) =>
      hasAllowance(balance) && (
        <Banner
          title={titleFor(balance.left_days)}
          message={`${workingOf(balance)}\nPutlog does not put this in their last pay.`}
        />
      )
    }
  </Loaded>
);
