import { pounds } from '../../../../rules/basics/money.js';
import { hoursAndMinutes, londonTime } from '../../../../rules/basics/time.js';
import { ACTIVITIES } from '../../../../rules/hours/shifts.js';
import { Chip } from '../../components/Chip';
import { Detail } from '../../components/Detail';
import { Across, Card, Grow } from '../../components/Layout';
import { Body, Heading, Small } from '../../components/Type';
import { deductionsOf, distanceInWords, statusOf, timesOf } from '../../utils/entryWords';
import { dateAndTime, dayName, dotted } from '../../utils/format';
import { daysInWords, describePart } from '../../utils/payWords';
import { EntryActions } from './EntryActions';
import { EntryNotices } from './EntryNotices';
import { TimeLine } from './TimeLine';

const whereClocked = (entry) => {
  if (entry.in_lat === null) return 'No location';
  const accuracy = entry.in_accuracy_m !== null && `to within ${distanceInWords(Math.round(entry.in_accuracy_m))}`;
  const place =
    entry.distance_m === null
      ? `${entry.in_lat.toFixed(5)}, ${entry.in_lng.toFixed(5)}`
      : `${distanceInWords(entry.distance_m)} from the site`;
  return dotted(place, accuracy);
};

const payOf = (entry) => {
  if (!('cost_pence' in entry) || !['submitted', 'approved'].includes(entry.status)) return null;
  if (entry.cost_pence === null) return 'Unpriced: there is no rate for this day';
  const lines = entry.lines
    .map(describePart)
    .map(({ label, value }) => (entry.lines.length > 1 ? `${label}: ${value}` : label));
  return [pounds(entry.cost_pence), ...lines].join('\n');
};

const siteOf = (entry) =>
  ACTIVITIES[entry.activity] ?? entry.site_address ?? entry.place_words ?? 'No job: it was deleted';

const describeTwin = (twin) => `${twin.clocked_by_name} also clocked in, at ${londonTime(twin.in_at)}`;

export const EntryDetails = ({ entry, events }) => (
  <>
    <Card $gap={6}>
      <Across>
        <Grow>
          <Small>{dayName(entry.work_date, 'dddd D MMMM YYYY')}</Small>
        </Grow>
        <Chip {...statusOf(entry)} />
      </Across>
      <Heading>{timesOf(entry)}</Heading>
      {entry.minutes !== null && !entry.twin_of && (
        <Body>
          {dotted(
            `${hoursAndMinutes(entry.minutes)} ${entry.status === 'rejected' ? 'not paid' : 'on the clock'}`,
            entry.day_count && `counted as ${daysInWords(entry.day_count.half_days)}`,
            entry.break_minutes
              ? `${entry.break_minutes} min unpaid break`
              : !entry.standard_break_minutes && 'no break',
          )}
        </Body>
      )}
      {Boolean(deductionsOf(entry)) && <Small>{deductionsOf(entry)}</Small>}
      <TimeLine entry={entry} />
    </Card>
    <EntryNotices entry={entry} events={events} />
    <EntryActions entry={entry} />
    <Detail label="Where" value={dotted(siteOf(entry), entry.job_ref, entry.gang_name)} />
    <Detail label={entry.status === 'approved' ? 'Pay' : 'Pay, once approved'} value={payOf(entry)} />
    <Detail label="Note" value={entry.note} />
    <Detail label="Reason given" value={entry.reason} />
    <Detail label="Clocked by" value={[entry.clocked_by_name, ...entry.twins.map(describeTwin)].join('\n')} />
    <Detail label="Reached the office" value={dateAndTime(entry.received_at)} />
    <Detail
      label="Location at clock-in"
      value={whereClocked([entry, ...entry.twins].find((each) => each.in_lat !== null) ?? entry)}
    />
  </>
);
