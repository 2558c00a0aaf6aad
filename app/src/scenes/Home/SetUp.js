import { useNavigation } from '@react-navigation/native';
import { Circle, CircleCheckBig } from 'lucide-react-native';
import { isAdmin } from '../../../../rules/basics/roles.js';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Heading } from '../../components/Type';
import { useSetUpProgress } from '../../queries/account';
import { useMe } from '../../queries/core';

/** Leads a new firm's owner to the point where people can clock in, then goes away. */
export const SetUp = () => {
  const navigation = useNavigation();
  const me = useMe();
  const { data: done } = useSetUpProgress();
  if (!done || done.assigned || !isAdmin(me)) return null;

  const steps = [
    {
      title: 'Add people',
      detail: 'With their rates. An email invites them.',
      isDone: done.people,
      to: ['PersonForm'],
    },
    { title: 'Form a gang', detail: 'You can lead it yourself.', isDone: done.gang, to: ['GangForm'] },
    { title: 'Add a job', detail: 'A client and a site are enough.', isDone: done.job_id, to: ['JobForm'] },
    {
      title: 'Assign the gang',
      detail: 'Then they can clock in.',
      to: done.gang && done.job_id && ['AssignmentForm', { jobId: done.job_id }],
    },
  ];
  return (
    <Column $gap={8}>
      <Heading>Set up {me.company.name}</Heading>
      {steps.map(({ title, detail, isDone, to }) => (
        <ListRow
          key={title}
          Icon={isDone ? CircleCheckBig : Circle}
          title={title}
          detail={isDone ? 'Done. Tap to add another.' : detail}
          onPress={to ? () => navigation.navigate(...to) : undefined}
        />
      ))}
    </Column>
  );
};
