import { flagInWords, WARNING_FLAGS } from '../../../../rules/hours/flags.js';
import { pounds } from '../../../../rules/basics/money.js';
import { ACTIVITIES } from '../../../../rules/hours/shifts.js';
import { hoursAndMinutes } from '../../../../rules/basics/time.js';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { Detail } from '../../components/Detail';
import { Across, Card, Grow } from '../../components/Layout';
import { Body, Heading, Small } from '../../components/Type';
import { distanceInWords, statusOf, timesOf } from '../../utils/entryWords';
import { dateAndTime, dayName, dotted } from '../../utils/format';
import { EntryActions } from './EntryActions';
import { TimeLine } from './TimeLine';

const ADVICE = {
  over_16h: 'A clock-out may have been forgotten.',
  duplicate: 'Another clock-in covers this time, so this one is not paid. Dismiss it, or give it its own times.',
  overlap: 'Only one of them can be approved. Change the times or reject one.',
  clock_skew: 'It was more than 5 minutes out, so check these times.',
  claimed: 'A time was typed, a rejected entry was sent again, or it came after they left.',
  unassigned: 'Only the office can approve it.',
  second_finish: 'Both are in the history.',
  far_from_site: 'More than 300 m from the site’s pin.',
  no_rate: 'An admin can set one in Workforce, and these hours are then priced.',
};

const whereClocked = (entry) => {
  if (entry.in_lat === null) return 'No location';
  const accuracy = entry.in_accuracy_m !== null && `to within ${distanceInWords(Math.round(entry.in_accuracy_m))}`;
  return dotted(
    entry.distance_m === null
      ? `${entry.in_lat.toFixed(5)}, ${entry.in_lng.toFixed(5)}`
      : `${distanceInWords(entry.distance_m)} from the site`,
    accuracy,
  );
};

const payOf = (entry) =>
  typeof entry.cost_pence === 'number' && `${pounds(entry.cost_pence)} at ${pounds(entry.rate_pence)} an hour`;

export const EntryDetails = ({ entry, events }) => {
  const edits = events.filter((event) => event.action === 'edited');
  const lateTap = events.filter((event) => event.action === 'clocked_out_again').pop();
  return (
    <>
      <Card $gap={6}>
        <Across>
          <Grow>
            <Small>{dayName(entry.work_date, 'dddd D MMMM YYYY')}</Small>
          </Grow>
          <Chip {...statusOf(entry)} />
        </Across>
        <Heading>{timesOf(entry)}</Heading>
        {entry.minutes !== null && (
          <Body>
            {dotted(
              `${hoursAndMinutes(entry.minutes)} paid`,
              entry.break_minutes ? `${entry.break_minutes} min unpaid break` : 'no break',
            )}
          </Body>
        )}
        <TimeLine entry={entry} />
      </Card>
      {entry.status === 'rejected' && !entry.flags.includes('duplicate') && (
        <Banner tone="danger" title="Rejected" message={entry.rejected_reason} />
      )}
      {entry.late_tap && (
        <Banner
          title="A clock-out arrived after this was checked"
          message={lateTap && `It says ${dateAndTime(lateTap.detail.out_at)}. No time was changed.`}
        />
      )}
      {entry.flags
        .filter((flag) => WARNING_FLAGS.includes(flag))
        .map((flag) => (
          <Banner key={flag} title={flagInWords(flag, entry)} message={ADVICE[flag]} />
        ))}
      {entry.edited && edits.length > 0 && (
        <Banner
          tone="plain"
          title={`Originally ${timesOf({ ...edits[0].before, status: null })}`}
          message={edits.map((edit) => `Changed by ${edit.actor_name}: ${edit.reason}`).join('\n')}
        />
      )}
      <EntryActions entry={entry} />
      <Detail
        label="Where"
        value={dotted(
          ACTIVITIES[entry.activity] ?? entry.site_address ?? 'No job: it was deleted',
          entry.job_ref,
          entry.gang_name,
        )}
      />
      <Detail label="Pay at basic rate" value={payOf(entry)} />
      <Detail label="Note" value={entry.note} />
      <Detail label="Reason given" value={entry.reason} />
      <Detail label="Clocked by" value={entry.clocked_by_name} />
      <Detail label="Reached the office" value={dateAndTime(entry.received_at)} />
      <Detail label="Location at clock-in" value={whereClocked(entry)} />
    </>
  );
};
