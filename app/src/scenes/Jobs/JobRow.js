import { useNavigation } from '@react-navigation/native';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { dotted, inWords } from '../../utils/format';

export const JobRow = ({ job }) => {
  const navigation = useNavigation();
  return (
    <ListRow
      title={job.site_address}
      detail={dotted(job.ref, job.client_name)}
      end={<Chip label={inWords(job.stage)} tone={job.stage === 'in_progress' ? 'good' : 'plain'} />}
      onPress={() => navigation.navigate('Job', { id: job.id })}
    />
  );
};
