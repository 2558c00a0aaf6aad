import { Banner } from '../../components/Banner';
import { useServerStatus } from '../../queries/serverStatus';
import { describeLastBackup } from '../Settings/LastBackup';
import { RestoreBanner } from './RestoreBanner';

/** For the office: a restore, a wrong clock or a failed backup. */
export const ServerWarnings = () => {
  const server = useServerStatus().data;
  return (
    <>
      <RestoreBanner />
      {server?.clock_in_doubt && (
        <Banner
          tone="danger"
          title="The server’s clock looks wrong"
          message="Clocking still works. Changes to rates, people and gangs wait until it is right. Tell whoever runs the server."
        />
      )}
      {Boolean(server?.backup_failure) && (
        <Banner title="The daily backup failed" message={describeLastBackup(server)} />
      )}
    </>
  );
};
