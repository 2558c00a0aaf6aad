import { Card } from '../../components/Layout';
import { Body, Small } from '../../components/Type';
import { dateAndTime } from '../../utils/format';
import { changesIn, sentenceFor } from './historyWords';

const SAID = { queried: 'Question', answered: 'Answer' };

export const History = ({ events }) =>
  events.map((event) => (
    <Card key={event.id} $gap={3}>
      <Small>{dateAndTime(event.at)}</Small>
      <Body bold>{sentenceFor(event)}</Body>
      {Boolean(event.reason) && (
        <Body>
          {SAID[event.action] ?? 'Reason'}: {event.reason}
        </Body>
      )}
      {changesIn(event).map((change) => (
        <Small key={change} tone="good">
          {change}
        </Small>
      ))}
    </Card>
  ));
