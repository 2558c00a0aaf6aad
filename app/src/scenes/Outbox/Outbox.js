import { groupBy } from '../../../../rules/basics/collections.js';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useOnline } from '../../queries/connection';
import { useOutbox } from '../../queries/outbox';
import { request } from '../../services/api';
import { RefusedCard } from './RefusedCard';
import { WaitingRow } from './WaitingRow';

export const Outbox = () => {
  const outbox = useOutbox();
  const online = useOnline();
  const waiting = outbox.items.filter((item) => item.state !== 'refused');
  // A refused item and those that needed it are one thing to sort out.
  const isRefused = (id) => outbox.items.some((item) => item.id === id && item.state === 'refused');
  const refused = groupBy(
    outbox.items.filter((item) => item.state === 'refused'),
    (item) => (isRefused(item.needs) ? item.needs : item.id),
  );
  const rows = [...[...refused].map(([id, items]) => ({ id, items })), ...waiting];

  const sendNow = async () => {
    outbox.retry();
    // Sending fails quietly and tries again. This says why.
    await request('/me');
  };

  return (
    <Screen
      list
      title="Outbox"
      note={!online && 'No signal'}
      action={waiting.length > 0 && { label: 'Send now', onPress: sendNow }}
    >
      <PagedList
        list={{ data: rows, rows }}
        empty={{
          title: 'The office has everything',
          message: 'What you clock or log with no signal waits here, and is sent by itself.',
        }}
        renderRow={(row) =>
          row.items ? (
            <RefusedCard items={row.items} />
          ) : (
            <WaitingRow item={row} progress={outbox.progress[row.id]} onRetry={outbox.retry} />
          )
        }
      />
    </Screen>
  );
};
