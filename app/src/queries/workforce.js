import { nowInstant } from '../../../rules/basics/time.js';
import { TOPIC } from '../../../rules/basics/topics.js';
import { request } from '../services/api';
import { withQuery } from '../services/http.js';
import { useConfirmedWrite, useList, useRead, useWrite } from './core';

export const usePeople = (search) =>
  useList('/users', { query: { search }, topics: [TOPIC.people, TOPIC.gangs], whole: true });

export const usePerson = (id) => useRead(`/users/${id}`, { topics: [TOPIC.people, TOPIC.gangs], enabled: Boolean(id) });

export const useGangs = () => useList('/gangs', { topics: [TOPIC.gangs, TOPIC.people], whole: true });

export const useSavePerson = (id) => {
  const write = useConfirmedWrite(TOPIC.people, TOPIC.entries, TOPIC.pay);
  return (values) => (id ? write('PATCH', `/users/${id}`, values) : write('POST', '/users', values));
};

export const useSaveGang = (id) => {
  const write = useWrite(TOPIC.gangs);
  return (values) => (id ? write('PATCH', `/gangs/${id}`, values) : write('POST', '/gangs', values));
};

export const useJoinGang = () => {
  const write = useWrite(TOPIC.gangs);
  return (gang, userId) =>
    write('PATCH', `/gangs/${gang.id}`, { member_ids: [...gang.member_ids, userId], seen_member_ids: gang.member_ids });
};

export const useDisbandGang = (id) => {
  const write = useWrite(TOPIC.gangs, TOPIC.assignments);
  return () => write('DELETE', `/gangs/${id}`);
};

/** Not through the outbox: the shift must have ended before the person is marked as gone. */
export const useLeaverClock = (userId) => {
  const write = useWrite(TOPIC.entries);
  return {
    findOpenEntry: async () =>
      (await request(withQuery('/clock-entries', { user_id: userId, status: 'open' }))).data[0],
    clockOutNow: (entry) =>
      write('POST', `/clock-entries/${entry.id}/clock-out`, { out_at: nowInstant(), claimed: true }),
  };
};
