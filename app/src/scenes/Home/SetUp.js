import { useNavigation } from '@react-navigation/native';
import { Circle, CircleCheckBig } from 'lucide-react-native';
import { useState } from 'react';
import { isAdmin } from '../../../../rules/basics/roles.js';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Across, Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Heading, Small } from '../../components/Type';
import { useSetUpProgress } from '../../queries/account';
import { useMe } from '../../queries/core';
import { OpenJobsSheet } from './OpenJobsSheet';

/** Leads a new firm's owner to the point where people can clock in, then goes away. A firm that has not said how it pays is asked until it does. */
export const SetUp = () => {
  const navigation = useNavigation();
  const me = useMe();
  const { data: done } = useSetUpProgress();
  const [isChoosingJob, setChoosingJob] = useState(false);
  if (!done || !isAdmin(me)) return null;
  if (done.assigned)
    return (
      !done.pay_rules && (
        <Banner
          tone="good"
          title="How do you pay?"
          message="Flat rate, a 39-hour week or over 40 hours. Until you say, every hour is paid at basic rate."
          action="Choose"
          onPress={() => navigation.navigate('PayRulesForm')}
        />
      )
    );

  const open = (screen) => () => navigation.navigate(screen);
  const assignTo = (job) => {
    setChoosingJob(false);
    navigation.navigate('AssignmentForm', { jobId: job.id });
  };
  const steps = [
    {
      title: 'Add people',
      detail: 'With their rates. An email invites them.',
      isDone: done.people,
      onPress: open('PersonForm'),
    },
    {
      title: 'Say how you pay',
      detail: 'Flat rate or overtime, and breaks.',
      isDone: done.pay_rules,
      again: 'change it',
      onPress: open('PayRulesForm'),
    },
    { title: 'Form a gang', detail: 'You can lead it yourself.', isDone: done.gang, onPress: open('GangForm') },
    { title: 'Add a job', detail: 'A client and a site are enough.', isDone: done.job_id, onPress: open('JobForm') },
    {
      title: 'Assign the gang',
      detail: 'Then they can clock in.',
      onPress: done.gang && done.job_id ? () => setChoosingJob(true) : undefined,
    },
  ];
  return (
    <Column $gap={8}>
      <Heading>Set up {me.company.name}</Heading>
      {steps.map(({ title, detail, isDone, again = 'add another', onPress }) => (
        <ListRow
          key={title}
          Icon={isDone ? CircleCheckBig : Circle}
          title={title}
          detail={isDone ? `Done. Tap to ${again}.` : detail}
          onPress={onPress}
        />
      ))}
      <Small>Already have them in a spreadsheet or your payroll package?</Small>
      <Across $wrap>
        <Button grow look="secondary" label="Import people" onPress={open('ImportPeople')} />
        <Button grow look="secondary" label="Import jobs" onPress={open('ImportJobs')} />
      </Across>
      {isChoosingJob && <OpenJobsSheet onChoose={assignTo} onClose={() => setChoosingJob(false)} />}
    </Column>
  );
};
