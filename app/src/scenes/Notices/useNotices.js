import { useEffect } from 'react';
import { AppState } from 'react-native';
import { toast } from '../../components/prompts';
import { useMyNotices } from '../../queries/notices';
import { noticesThrough } from '../../services/push/notices';
import { createPhoneChannel } from '../../services/push/phoneChannel';

export const deliverNotices = noticesThrough(createPhoneChannel((title, body) => toast(`${title}\n${body}`, 'danger')));

/** Shows the server's notices while the app is open. */
export const useNotices = (deliver = deliverNotices) => {
  const { data: notices, dataUpdatedAt } = useMyNotices();
  useEffect(() => {
    // Nobody would see a toast in the background. Coming to the front refetches, which brings us back here.
    if (!notices || AppState.currentState === 'background') return;
    // After a failure the notices stay on the server for the next fetch. The badges do not depend on them.
    deliver(notices).catch(() => {});
  }, [deliver, notices, dataUpdatedAt]);
};
