import { memo, useDeferredValue } from 'react';
import { sum } from '../../../../rules/basics/collections.js';
import { hoursAndMinutes, minuteOf, weekStart } from '../../../../rules/basics/time.js';
import { looksForgotten } from '../../../../rules/hours/flags.js';
import { totalMinutes } from '../../../../rules/hours/shifts.js';
import { Across, Column } from '../../components/Layout';
import { Heading, Small, Strong } from '../../components/Type';
import { EntryRow } from '../Timesheets/EntryRow';

const Shifts = memo(({ entries, date, now }) => {
  const week = entries.filter((entry) => entry.work_date >= weekStart(date) && !entry.dismissed).reverse();
  const counted = week.filter((entry) => !entry.not_accepted);
  const running = counted.filter((entry) => entry.status === 'open' && !looksForgotten(entry, now));
  const minutes = totalMinutes(counted) + sum(running, (entry) => Math.max(0, minuteOf(now) - minuteOf(entry.in_at)));
  return (
    <Column $gap={8}>
      <Across $spread>
        <Heading>This week</Heading>
        <Strong>{hoursAndMinutes(minutes)}</Strong>
      </Across>
      {!week.length && <Small>Your shifts appear here as you clock them.</Small>}
      {week.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
    </Column>
  );
});

/** Drawn after the big button, so that a tap never waits for it. */
export const WeekSoFar = ({ entries, ...props }) => {
  const shown = useDeferredValue(entries, null);
  return shown && <Shifts entries={shown} {...props} />;
};
