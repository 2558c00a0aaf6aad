import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/ListRow';
import { dotted } from '../../utils/format';
import { StageChip } from './StageChip';

export const JobRow = ({ job }) => {
  const navigation = useNavigation();
  return (
    <ListRow
      title={job.site_address}
      detail={dotted(job.ref, job.client_name)}
      end={<StageChip stage={job.stage} />}
      onPress={() => navigation.navigate('Job', { id: job.id })}
    />
  );
};
