import { useNavigation } from '@react-navigation/native';
import { siteName } from '../../../../rules/basics/siteName.js';
import { Banner } from '../../components/Banner';
import { useJob } from '../../queries/jobs';
import { useJobsWithLogDrafts } from '../../queries/siteLogs';

const WaitingLog = ({ jobId }) => {
  const navigation = useNavigation();
  const address = useJob(jobId).data?.site_address;
  return (
    <Banner
      title="Your site log is not saved yet"
      message={address && siteName(address)}
      action="Carry on"
      onPress={() => navigation.navigate('SiteLogEditor', { jobId })}
    />
  );
};

export const WaitingLogs = () => useJobsWithLogDrafts().map((jobId) => <WaitingLog key={jobId} jobId={jobId} />);
