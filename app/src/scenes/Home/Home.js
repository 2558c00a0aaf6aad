import { isApprover, isOffice } from '../../../../rules/basics/roles.js';
import { Button } from '../../components/Button';
import { Across } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { useMe } from '../../queries/core';
import { dayName, firstName } from '../../utils/format';
import { ClockPanel } from '../Clock/ClockPanel';
import { useMyClock } from '../Clock/useMyClock';
import { ExpiringDocuments } from '../Vehicles/ExpiringDocuments';
import { LiveStrip } from '../WhereNow/LiveStrip';
import { ActiveJobs } from './ActiveJobs';
import { PendingTimesheets } from './PendingTimesheets';
import { Rejections } from './Rejections';
import { ServerWarnings } from './ServerWarnings';
import { SetUp } from './SetUp';
import { UpdatePrompt } from './UpdatePrompt';

export const Home = ({ navigation }) => {
  const me = useMe();
  const clock = useMyClock();
  const jobId = (clock.open ?? clock.place)?.job_id;
  // An owner who works in a gang gets the clock too.
  const clocks = !isOffice(me) || Boolean(clock.open) || clock.places.some((place) => place.job_id);

  return (
    <Screen title={`Hello, ${firstName(me.name)}`} note={dayName(clock.plan.date)}>
      <UpdatePrompt />
      {isOffice(me) && <ServerWarnings />}
      {isOffice(me) && <SetUp />}
      <Rejections entries={clock.entries.filter((entry) => entry !== clock.open)} />
      {clocks && <ClockPanel clock={clock} />}
      {clocks && (
        <Across $wrap>
          {me.led_gang_ids.length > 0 && isApprover(me) && (
            <Button grow look="secondary" label="Clock my gang" onPress={() => navigation.navigate('GangClock')} />
          )}
          {Boolean(jobId) && (
            <Button
              grow
              look="secondary"
              label="Add a site log"
              onPress={() => navigation.navigate('SiteLogEditor', { jobId })}
            />
          )}
        </Across>
      )}
      {isApprover(me) && (
        <>
          <LiveStrip />
          <PendingTimesheets />
          <ExpiringDocuments />
          <ActiveJobs />
        </>
      )}
    </Screen>
  );
};
