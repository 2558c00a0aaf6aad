import { Detail } from '../../components/Detail';
import { useServerStatus } from '../../queries/serverStatus';
import { dateAndTime } from '../../utils/format';

const FAILURES = {
  no_room: 'The server’s disk has too little room for another. Tell whoever runs it.',
  fault: 'The latest try failed. Ask whoever runs the server to read its log.',
};

export const describeLastBackup = ({ backed_up_at: madeAt, backup_failure: failure }) => {
  if (!madeAt) return `None has been made yet. ${FAILURES[failure] ?? 'The first is due within the hour.'}`;
  return `The last was made on ${dateAndTime(madeAt)}. ${FAILURES[failure] ?? ''}`.trim();
};

export const LastBackup = () => {
  const server = useServerStatus().data;
  return <Detail label="Daily backup" value={server && describeLastBackup(server)} />;
};
