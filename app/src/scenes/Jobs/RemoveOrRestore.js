import { useNavigation } from '@react-navigation/native';
import { isDeletable } from '../../../../rules/jobs/stages.js';
import { Button } from '../../components/Button';
import { ask, toast } from '../../components/prompts';
import { useJobActions } from '../../queries/jobs';

const DELETE = {
  title: 'Delete this job?',
  message: 'Its quotes go with it, for good. If it holds hours, logs, costs or payments, it is archived instead.',
  yes: 'Delete',
  danger: true,
};

const ARCHIVE = {
  title: 'Archive this job?',
  message: 'It comes off the jobs list and its gangs’ rota, and stays in reports and timesheets. You can restore it.',
  yes: 'Archive',
};

export const RemoveOrRestore = ({ job }) => {
  const navigation = useNavigation();
  const { remove, restore } = useJobActions(job);
  if (job.archived) return <Button label="Restore job" onPress={restore} />;

  const question = isDeletable(job.stage) ? DELETE : ARCHIVE;
  const confirmRemove = async () => {
    if (!(await ask(question))) return;
    const { deleted } = await remove();
    toast(deleted ? 'Job deleted' : 'Job archived. Find it in Jobs, under Archived.');
    navigation.goBack();
  };
  return <Button label={`${question.yes} job`} look="danger" onPress={confirmRemove} />;
};
