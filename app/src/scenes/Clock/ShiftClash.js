import { sortBy } from '../../../../rules/basics/collections.js';
import { refusalOf } from '../../../../rules/basics/refusal.js';
import { londonTime, minuteOf } from '../../../../rules/basics/time.js';
import { timeAsTyped } from '../../../../rules/basics/typed.js';
import { overlap, placeOf } from '../../../../rules/hours/shifts.js';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useFormState } from '../../components/form/context';
import { timesOf } from '../../utils/entryWords';
import { dotted } from '../../utils/format';
import { readShift } from '../Timesheets/shiftTimes';

/** Entries of `userIds` that a typed shift would overlap. */
export const clashesWith = (shift, userIds, entries) =>
  entries.filter((entry) => userIds.includes(entry.user_id) && entry.status !== 'rejected' && overlap(shift, entry));

export const describeClash = (entry) => dotted(entry.user_name, placeOf(entry), timesOf(entry));

/** Names what the shift being typed overlaps, and offers to end it where the next one began. */
export const ShiftClash = ({ entries, userIds }) => {
  const { values, change } = useFormState();
  let shift = null;
  refusalOf(() => (shift = readShift(values)));
  const clashes = shift ? clashesWith(shift, userIds, entries) : [];
  if (!clashes.length) return null;

  const [first] = sortBy(clashes, (entry) => entry.in_at);
  const mayShorten = minuteOf(first.in_at) > minuteOf(shift.in_at);
  return (
    <>
      <Banner
        role="alert"
        title="This overlaps hours already entered"
        message={clashes.map(describeClash).join('\n')}
      />
      {mayShorten && (
        <Button
          look="secondary"
          label={`End it at ${londonTime(first.in_at)}`}
          onPress={() => change('out_at', timeAsTyped(first.in_at))}
        />
      )}
    </>
  );
};
