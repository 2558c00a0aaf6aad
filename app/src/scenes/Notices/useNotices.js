import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { toast } from '../../components/prompts';
import { confirmDelivery, useMyNotices } from '../../queries/notices';
import { createLocalChannel } from '../../services/push/localChannel';
import { messageFor } from './messageFor';

const appChannel = createLocalChannel((title, body) => toast(`${title}\n${body}`, 'danger'));

/** Passes the server's notices through the PushChannel. Each is confirmed only after it is shown, so none is lost on the way. */
export const useNotices = (channel = appChannel) => {
  const { data: notices, dataUpdatedAt } = useMyNotices();
  const shown = useRef(new Set()).current;

  useEffect(() => channel.onMessage(({ title, body }) => channel.showLocal(title, body)), [channel]);

  useEffect(() => {
    const waiting = notices?.filter((notice) => !notice.delivered_to) ?? [];
    // Nobody would see it in the background. Coming to the front refetches, which brings us back here.
    if (!waiting.length || AppState.currentState === 'background') return;
    const deliver = async () => {
      const device = await channel.register();
      const fresh = waiting.filter((notice) => !shown.has(notice.id));
      fresh.forEach((notice) => shown.add(notice.id));
      if (fresh.length) channel.fire(messageFor(fresh));
      await confirmDelivery(waiting, device);
    };
    // After a failure the notices stay on the server for the next fetch. The badges do not depend on them.
    deliver().catch(() => {});
  }, [channel, notices, dataUpdatedAt, shown]);
};
