import { useNavigation } from '@react-navigation/native';
import { isOffice } from '../../../../rules/basics/roles.js';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Small } from '../../components/Type';
import { useMe } from '../../queries/core';
import { useAssignments } from '../../queries/jobs';
import { dotted, fullDate } from '../../utils/format';
import { taskName } from '../../utils/planWords';

const describe = ({ from, to, stop_order: stop, start_time: time, task }) =>
  dotted(
    to ? `${fullDate(from)} to ${fullDate(to)}` : `From ${fullDate(from)}`,
    taskName(task),
    `stop ${stop}`,
    time && `starts ${time}`,
  );

export const GangTab = ({ job }) => {
  const navigation = useNavigation();
  const office = isOffice(useMe());
  const assignments = useAssignments(job.id);
  const open = (id) => navigation.navigate('AssignmentForm', { jobId: job.id, ...(id && { id }) });
  return (
    <>
      <Loaded query={assignments}>
        {() =>
          assignments.rows.length ? (
            assignments.rows.map((row) => (
              <ListRow
                key={row.id}
                title={row.gang_name}
                detail={describe(row)}
                onPress={office ? () => open(row.id) : undefined}
              >
                {Boolean(row.note) && <Small tone="text">{row.note}</Small>}
              </ListRow>
            ))
          ) : (
            <EmptyState title="No gang on this job" message="People can clock in here once their gang is assigned." />
          )
        }
      </Loaded>
      {office && <Button label="Assign a gang" onPress={() => open()} />}
      <Button
        look="secondary"
        label="Hours on this job"
        onPress={() => navigation.navigate('JobHours', { jobId: job.id })}
      />
      {office && (
        <Button
          look="secondary"
          label="Hours for the client"
          onPress={() => navigation.navigate('ClientHours', { jobId: job.id })}
        />
      )}
    </>
  );
};
