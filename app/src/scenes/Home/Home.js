import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import styled from 'styled-components/native';
import { isApprover, isOffice } from '../../../../rules/basics/roles.js';
import { Button } from '../../components/Button';
import { Across, Card, Grow } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { useMe } from '../../queries/core';
import { dayName, firstName } from '../../utils/format';
import { useWide } from '../../utils/useWide';
import { ClockPanel } from '../Clock/ClockPanel';
import { NoteButton } from '../Clock/NoteButton';
import { SyncStatus } from '../Clock/SyncStatus';
import { useMyClock } from '../Clock/useMyClock';
import { HolidayAnswers } from '../Holiday/HolidayAnswers';
import { RequestsWaiting } from '../Holiday/RequestsWaiting';
import { ChangedPlan } from '../Planning/ChangedPlan';
import { DirectionsButton } from '../Planning/DirectionsButton';
import { MyDayPlan } from '../Planning/MyDayPlan';
import { Tomorrow } from '../Planning/Tomorrow';
import { WaitingLogs } from '../SiteLogs/WaitingLogs';
import { ExpiringDocuments } from '../Vehicles/ExpiringDocuments';
import { LiveStrip } from '../WhereNow/LiveStrip';
import { ActiveJobs } from './ActiveJobs';
import { Answers } from './Answers';
import { PendingTimesheets } from './PendingTimesheets';
import { Rejections } from './Rejections';
import { ServerWarnings } from './ServerWarnings';
import { SetUp } from './SetUp';
import { ToDo } from './ToDo';
import { UpdatePrompt } from './UpdatePrompt';

const MyDay = ({ clock }) => {
  const navigation = useNavigation();
  const me = useMe();
  const here = clock.open ?? clock.place;
  const openLog = () => navigation.navigate('SiteLogEditor', { jobId: here.job_id, site: here.site_address });
  if (clock.isDayOff && clock.plan.query.data)
    return (
      <>
        <ChangedPlan plan={clock.plan} />
        <Card $gap={8}>
          <MyDayPlan plan={clock.plan} date={clock.day.date} />
          <Button look="secondary" label="I am working today" onPress={() => navigation.navigate('ClockTab')} />
        </Card>
        <SyncStatus />
        <Tomorrow plan={clock.plan} />
      </>
    );
  return (
    <>
      <ChangedPlan plan={clock.plan} />
      <ClockPanel clock={clock} />
      <Across $wrap>
        {me.led_gang_ids.length > 0 && isApprover(me) && (
          <Button grow look="secondary" label="Clock my gang" onPress={() => navigation.navigate('GangClock')} />
        )}
        <NoteButton clock={clock} />
        {Boolean(here?.job_id) && <Button grow look="secondary" label="Add a site log" onPress={openLog} />}
        {Boolean(here?.job_id) && !clock.open && <DirectionsButton stop={here} label="Directions for today" />}
      </Across>
      <Tomorrow plan={clock.plan} />
    </>
  );
};

export const Home = () => {
  const me = useMe();
  const clock = useMyClock();
  const sideBySide = useWide() && isOffice(me);
  // An owner who works in a gang gets the clock too.
  const clocks = !isOffice(me) || Boolean(clock.open) || clock.places.some((place) => place.from);
  const Half = sideBySide ? WideHalf : Fragment;
  const Halves = sideBySide ? Across : Fragment;

  return (
    <Screen wide={sideBySide} title={`Hello, ${firstName(me.name)}`} note={dayName(clock.plan.date)}>
      <UpdatePrompt />
      {isOffice(me) && <ServerWarnings />}
      {isOffice(me) && <SetUp />}
      <Rejections entries={clock.entries.filter((entry) => entry !== clock.open)} />
      <Answers entries={clock.entries} />
      <WaitingLogs />
      <HolidayAnswers />
      {!clocks && <SyncStatus />}
      {isApprover(me) ? (
        <Halves {...(sideBySide && { $top: true, $gap: 14 })}>
          <Half>
            {clocks && <MyDay clock={clock} />}
            <RequestsWaiting />
            <LiveStrip halfWidth={sideBySide} />
            <PendingTimesheets />
            {isOffice(me) && <ToDo />}
            <ExpiringDocuments />
          </Half>
          <Half>
            <ActiveJobs />
          </Half>
        </Halves>
      ) : (
        <MyDay clock={clock} />
      )}
    </Screen>
  );
};

const WideHalf = styled(Grow)`
  gap: 14px;
`;
