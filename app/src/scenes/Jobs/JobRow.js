import { useNavigation } from '@react-navigation/native';
import { Chip } from '../../components/Chip';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { dotted } from '../../utils/format';
import { StageChip } from './StageChip';

export const JobRow = ({ job }) => {
  const navigation = useNavigation();
  return (
    <ListRow
      title={job.site_address}
      detail={dotted(job.ref, job.client_name)}
      end={
        <Column $gap={4}>
          <StageChip stage={job.stage} />
          {job.archived && <Chip label="Archived" tone="warn" />}
        </Column>
      }
      onPress={() => navigation.navigate('Job', { id: job.id })}
    />
  );
};
