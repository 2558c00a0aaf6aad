import { askIfNeeded } from '../../components/askIfNeeded';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IT_IS_CHANGED } from '../../../../rules/hours/decisions.js';
import { may, whyNot } from '../../../../rules/hours/mayDecide.js';
import { approval } from '../../../../rules/hours/schemas.js';
import { Button } from '../../components/Button';
import { InlineForm } from '../../components/form/InlineForm';
import { Across } from '../../components/Layout';
import { ask, toast } from '../../components/prompts';
import { Small } from '../../components/Type';
import { useMe } from '../../queries/core';
import { useDecisions } from '../../queries/entries';
import { statusOf, timesAndHours } from '../../utils/entryWords';
import { dotted } from '../../utils/format';
import { JobField } from '../Jobs/JobField';
import { DayCountSheet } from './DayCountSheet';
import { ReasonSheet } from './ReasonSheet';

const DISMISS = {
  title: 'Dismiss this entry?',
  message: 'It stays rejected and is not paid.',
  yes: 'Dismiss',
  danger: true,
};

const SHEETS = {
  reject: {
    title: 'Reject these hours',
    common: ['Wrong start time', 'Wrong finish time', 'Break not taken off', 'Wrong job', 'Not on site'],
    submitLabel: 'Send back',
    done: 'Sent back to be corrected',
  },
  rejectOpen: {
    title: 'Reject this clock-in',
    message: 'It stops running and is not paid.',
    common: ['Tapped by mistake', 'Not on site'],
    submitLabel: 'Reject it',
    done: 'Rejected',
  },
  withdraw: {
    title: 'Withdraw these hours',
    message: 'They will not be paid. If a pay run has taken them, the next one takes them back.',
    common: ['Approved by mistake', 'Not on site', 'Entered twice'],
    submitLabel: 'Withdraw them',
    done: 'Withdrawn',
    movesPay: true,
  },
  waiveBreak: {
    title: 'Pay the standard break',
    common: ['Worked through', 'Break was on the road'],
    submitLabel: 'Pay it',
    done: 'The break is paid for this day',
    movesPay: true,
  },
  restoreBreak: {
    title: 'Take the standard break off',
    common: ['They did stop'],
    submitLabel: 'Take it off',
    done: 'The standard break applies again',
    movesPay: true,
  },
  query: {
    title: 'Query this',
    label: 'Your question',
    common: ['I started earlier', 'I finished later', 'I did not take that break', 'The pay looks wrong'],
    submitLabel: 'Send my question',
    done: 'Sent. The answer will show on Home',
  },
  answer: {
    title: 'Answer the query',
    label: 'Your answer',
    common: [IT_IS_CHANGED, 'It is right as it stands'],
    submitLabel: 'Send the answer',
    done: 'Answered',
  },
};

/** Only what the server would accept from this user is offered. */
export const EntryActions = ({ entry }) => {
  const navigation = useNavigation();
  const me = useMe();
  const decisions = useDecisions();
  const [sheet, setSheet] = useState(null);
  const allowed = (action) => may(action, me, entry);
  const approve = (values) => decisions.approve(entry, values).then(() => toast('Approved'));
  const decide = async (values) => {
    const decided = decisions[sheet === 'rejectOpen' ? 'reject' : sheet](entry, values);
    await (SHEETS[sheet].movesPay ? askIfNeeded(decided) : decided);
    setSheet(null);
    toast(SHEETS[sheet].done);
  };
  const needsJob = !entry.job_id && !entry.activity;
  const unapprovable = entry.status === 'submitted' && allowed('reject') && whyNot('approve', me, entry);
  const openForm = () => navigation.navigate('EntryForm', { id: entry.id });
  const opens = (name, label, look = 'secondary') => (
    <Button grow look={look} label={label} onPress={() => setSheet(name)} />
  );

  return (
    <>
      {allowed('approve') && needsJob && (
        <InlineForm schema={approval.omit({ version: true })} initial={{}} onSave={approve} submitLabel="Approve">
          <JobField name="job_id" label="Job" />
        </InlineForm>
      )}
      {Boolean(unapprovable) && <Small tone="warn">{unapprovable.message}</Small>}
      <Across $wrap>
        {allowed('answer') && opens('answer', 'Answer', 'primary')}
        {allowed('approve') && !needsJob && <Button grow label="Approve" onPress={() => approve()} />}
        {allowed('edit') && entry.status === 'open' && <Button grow label="Enter the finish" onPress={openForm} />}
        {allowed('reject') && opens(entry.status === 'open' ? 'rejectOpen' : 'reject', 'Reject', 'danger')}
        {allowed('edit') && entry.status === 'rejected' && (
          <Button grow label="Correct and resubmit" onPress={openForm} />
        )}
        {allowed('dismiss') && entry.late_tap && (
          <Button grow look="secondary" label="Mark as seen" onPress={() => decisions.dismiss(entry)} />
        )}
        {allowed('dismiss') && !entry.late_tap && (
          <Button
            grow
            look="secondary"
            label="Dismiss"
            onPress={async () => (await ask(DISMISS)) && decisions.dismiss(entry)}
          />
        )}
        {allowed('waiveBreak') && entry.standard_break_minutes > 0 && opens('waiveBreak', 'Pay the break')}
        {allowed('waiveBreak') && entry.break_waived && opens('restoreBreak', 'Take the break off')}
        {allowed('countDay') && entry.lines.some((line) => line.kind === 'day') && opens('countDay', 'Count the day')}
        {allowed('withdraw') && opens('withdraw', 'Withdraw', 'danger')}
        {allowed('query') && opens('query', 'Query this')}
      </Across>
      {entry.status === 'submitted' && entry.user_id === me.id && !allowed('reject') && (
        <Small>Waiting for someone else to check it.</Small>
      )}
      {sheet === 'countDay' && <DayCountSheet entry={entry} onClose={() => setSheet(null)} />}
      {sheet in SHEETS && (
        <ReasonSheet
          {...SHEETS[sheet]}
          common={SHEETS[sheet].common.filter((words) => words !== IT_IS_CHANGED || entry.query_met)}
          message={[dotted(timesAndHours(entry), statusOf(entry).label), SHEETS[sheet].message]
            .filter(Boolean)
            .join('\n')}
          onSave={decide}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
};
