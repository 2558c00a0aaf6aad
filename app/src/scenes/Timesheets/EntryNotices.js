import { useNavigation } from '@react-navigation/native';
import { flagInWords } from '../../../../rules/hours/flags.js';
import { placeOf } from '../../../../rules/hours/shifts.js';
import { Banner } from '../../components/Banner';
import { timesOf } from '../../utils/entryWords';
import { dateAndTime, dayName, dotted } from '../../utils/format';

const ADVICE = {
  over_16h: 'A clock-out may have been forgotten.',
  duplicate: 'Another clock-in covers this time, so this one is not paid. Dismiss it, or give it its own times.',
  overlap: 'Only one of them can be approved. Change the times or reject one.',
  clock_skew: 'It was more than 5 minutes out, so check these times.',
  claimed: 'A time was typed, a rejected entry was sent again, or it came after they left.',
  unassigned: 'Only the office can approve it.',
  second_start: 'It is one shift. Check which start is right: both are in the history.',
  withdrawn: 'They were sent again after an admin withdrew them, so only an admin can approve them.',
  short_day: 'It would be paid as half a day. Count the day, or approve it as it is.',
  second_finish: 'Every tap is in the history.',
  far_from_site: 'More than 300 m from the site’s pin.',
  no_rate: 'An admin can set one in Workforce, and these hours are then priced.',
  absent: 'They have a whole day’s absence too. Once these hours are approved, that day off is not counted.',
  overnight: 'The visit was not planned for the night, so a clock-out may have been forgotten.',
  job_closed: 'Check that these hours belong on this job.',
};

const lastOf = (events, ...actions) => events.filter((event) => actions.includes(event.action)).pop();

const whatTapSaid = ({ detail }) =>
  dotted(
    detail?.in_at && `in at ${dateAndTime(detail.in_at)}`,
    detail?.out_at && `out at ${dateAndTime(detail.out_at)}`,
    typeof (detail?.break_minutes ?? detail?.day_break_minutes) === 'number' &&
      `a break of ${detail.break_minutes ?? detail.day_break_minutes} min`,
  );

const Originally = ({ events }) => {
  const edits = events.filter((event) => event.action === 'edited');
  const { before, before_site: site, before_ref: ref } = edits[0];
  const tapped = dotted(
    dayName(before.work_date),
    placeOf({ ...before, site_address: site }),
    edits.some((edit) => edit.after.job_id !== before.job_id) && ref,
    timesOf({ ...before, status: null }),
    before.break_minutes > 0 && `${before.break_minutes} min break`,
  );
  const said = (event) =>
    `${event.action === 'edited' ? 'Changed' : 'Rejected'} by ${event.actor_name}: ${event.reason}`;
  return (
    <Banner
      tone="plain"
      title={`Originally ${tapped}`}
      message={events
        .filter((event) => ['edited', 'rejected'].includes(event.action))
        .map(said)
        .join('\n')}
    />
  );
};

/** What an approver needs beside the buttons: the flags, what was first tapped, and what has been said. */
export const EntryNotices = ({ entry, events }) => {
  const navigation = useNavigation();
  if (entry.twin_of)
    return (
      <Banner
        tone="plain"
        title="A second tap for the same shift"
        message="The shift is paid once."
        action="Open it"
        onPress={() => navigation.push('Entry', { id: entry.twin_of })}
      />
    );

  const lateTap = events.filter((event) => event.after?.late_tap && whatTapSaid(event)).pop();
  return (
    <>
      {entry.status === 'rejected' && !entry.flags.includes('duplicate') && (
        <Banner
          tone="danger"
          title={lastOf(events, 'withdrawn', 'rejected')?.action === 'withdrawn' ? 'Withdrawn' : 'Rejected'}
          message={entry.rejected_reason}
        />
      )}
      {entry.late_tap && (
        <Banner
          title="The day changed after this was checked"
          message={lateTap && `It says ${whatTapSaid(lateTap)}. No time was changed.`}
        />
      )}
      {entry.flags
        .filter((flag) => flag in ADVICE)
        .map((flag) => (
          <Banner key={flag} title={flagInWords(flag, entry)} message={ADVICE[flag]} />
        ))}
      {Boolean(entry.query) && (
        <Banner
          tone={entry.answer ? 'plain' : 'warn'}
          title={`Queried: ${entry.query}`}
          message={entry.answer ? `Answer: ${entry.answer}` : 'Waiting for an answer.'}
        />
      )}
      {Boolean(lastOf(events, 'edited')) && <Originally events={events} />}
    </>
  );
};
