import { describeDates, describeDays, describeYear } from '../../../../rules/holiday/words.js';
import { Button } from '../../components/Button';
import { Detail } from '../../components/Detail';
import { Across, Card, Column } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { Body, Small, Strong } from '../../components/Type';
import { useWeighedRequest } from '../../queries/holiday';
import { dayName } from '../../utils/format';

const MOST_DATES_NAMED = 3;

const describeEffect = (year) => {
  const effect =
    year.left_days < 0 ? `go ${describeDays(-year.left_days)} over` : `leave ${describeDays(year.left_days)}`;
  return `${describeDays(year.days)}, which would ${effect} in ${describeYear(year)}`;
};

const describeOther = ({ name, dates, is_waiting: isWaiting }) => {
  const when =
    dates.length > MOST_DATES_NAMED
      ? `${dates.length} days, ${dayName(dates[0])} to ${dayName(dates[dates.length - 1])}`
      : dates.map((date) => dayName(date)).join(', ');
  return `${name} ${isWaiting ? 'has asked for' : 'is off'} ${when}`;
};

/** A request, with what its decider needs to know. */
export const RequestCard = ({ request, onApprove, onDecline }) => (
  <Card role="group" aria-label={`${request.name}, ${describeDates(request)}`}>
    <Column $gap={2}>
      <Strong>{request.name}</Strong>
      <Body>{describeDates(request)}</Body>
      {Boolean(request.note) && <Small>“{request.note}”</Small>}
    </Column>
    <Loaded tellsAge query={useWeighedRequest(request.id)}>
      {({ years, others_off: others }) => (
        <>
          <Detail label="Holiday" value={years.map(describeEffect).join('\n') || 'They have no allowance.'} />
          <Detail label="Others in the gang" value={others.map(describeOther).join('\n') || 'Nobody else is off.'} />
          <Across $wrap>
            <Button grow look="secondary" label="Decline" onPress={onDecline} />
            <Button grow label="Approve" onPress={onApprove} />
          </Across>
        </>
      )}
    </Loaded>
  </Card>
);
