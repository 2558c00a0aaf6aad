import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { TOPIC } from '../../../rules/basics/topics.js';
import { request, useOnline } from '../services/api';
import { watchNetwork } from '../services/device/network';
import { followChanges } from '../services/live';
import { outboxOf } from '../services/outbox';
import { updateSession, useSession } from '../services/session';
import { refetchTopics } from './core';

const OUTBOX_TICK_MS = 1000;

export { useOnline };

const useFreshAccount = (userId) =>
  useQuery({
    queryKey: ['/me'],
    meta: { topics: [TOPIC.people, TOPIC.gangs, TOPIC.company] },
    queryFn: async () => {
      const user = await request('/me', { owner: userId }).then(
        (reply) => reply.data,
        (error) => (error.code === 'left' ? { ...useSession.getState().user, active: false } : Promise.reject(error)),
      );
      const current = useSession.getState().user;
      if (current?.id === userId && JSON.stringify(current) !== JSON.stringify(user)) updateSession({ user });
      return user;
    },
  });

/** While someone is signed in: sends their outbox, follows live updates, and keeps their role and settings current. */
export const useConnection = (userId) => {
  const client = useQueryClient();
  useFreshAccount(userId);

  useEffect(() => {
    const outbox = outboxOf(userId);
    const live = followChanges((topics) => refetchTopics(client, topics));
    const wake = () => {
      live.restart();
      outbox.retry();
    };
    outbox.retry();
    const timer = setInterval(outbox.flush, OUTBOX_TICK_MS);
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && wake());
    const stops = [
      live.stop,
      () => clearInterval(timer),
      () => foreground.remove(),
      watchNetwork(wake),
      useOnline.subscribe((online) => online && outbox.retry()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [client, userId]);
};
