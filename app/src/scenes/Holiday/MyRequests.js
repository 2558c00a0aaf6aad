import { describeDates } from '../../../../rules/holiday/words.js';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { ask, toast } from '../../components/prompts';
import { useMyHolidayRequests, useRequestActions } from '../../queries/holiday';
import { answerOf, STATUSES } from './wording';

export const MyRequests = ({ onlyWaiting }) => {
  const { data: requests = [] } = useMyHolidayRequests();
  const { withdraw } = useRequestActions();
  const takeBack = async (request) => {
    const question = { title: 'Take back this request?', message: describeDates(request) };
    if (!(await ask({ ...question, yes: 'Take it back', no: 'Keep it' }))) return;
    await withdraw(request);
    toast('Request taken back');
  };
  return requests
    .filter((request) => request.status === 'waiting' || !onlyWaiting)
    .map((request) => (
      <ListRow
        key={request.id}
        title={describeDates(request)}
        detail={[STATUSES[request.status].label, answerOf(request)].filter(Boolean).join(' ')}
        end={
          request.status === 'waiting' && (
            <Button
              look="quiet"
              label="Take back"
              aria-label={`Take back ${describeDates(request)}`}
              onPress={() => takeBack(request)}
            />
          )
        }
      />
    ));
};
