import { TOPIC } from '../../../rules/basics/topics.js';
import { useRead, useWrite } from './core';

export const useEmailState = (userId) => useRead(`/users/${userId}/email`, { topics: [TOPIC.people] });

export const useUnsentInvites = () => useRead('/invites/unsent', { topics: [TOPIC.people] });

export const useEmailActions = (userId) => {
  const write = useWrite(TOPIC.people);
  return {
    inviteAgain: () => write('POST', `/users/${userId}/invite`),
    keepPresentEmail: () => write('DELETE', '/me/unproved-email'),
  };
};
