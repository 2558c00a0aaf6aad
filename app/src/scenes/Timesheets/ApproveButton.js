import { isClean } from '../../../../rules/hours/flags.js';
import { may } from '../../../../rules/hours/mayDecide.js';
import { Button } from '../../components/Button';
import { useMe } from '../../queries/core';
import { counted } from '../../utils/format';

/** Approves those of `entries` that are clean and the user's to approve. `partial` says that more gangs are still to load. */
export const ApproveButton = ({ entries, all, partial, approval, ...look }) => {
  const me = useMe();
  const clean = entries.filter((entry) => isClean(entry) && may('approve', me, entry));
  const label = `Approve ${all ? 'all ' : ''}${counted(clean.length, 'clean entry', 'clean entries')}${partial ? ' shown' : ''}`;
  return (
    clean.length > 0 && (
      <Button {...look} label={label} disabled={approval.resting} onPress={() => approval.approve(clean)} />
    )
  );
};
