import { TOPIC } from '../../../rules/basics/topics.js';
import { useList, useRead, useWrite } from './core';

export const usePeople = (search) => useList('/users', { query: { search }, topics: [TOPIC.people], whole: true });

export const usePerson = (id) => useRead(`/users/${id}`, { topics: [TOPIC.people], enabled: Boolean(id) });

export const useGangs = () => useList('/gangs', { topics: [TOPIC.gangs, TOPIC.people], whole: true });

export const useSavePerson = (id) => {
  const write = useWrite(TOPIC.people, TOPIC.entries);
  return (values) => (id ? write('PATCH', `/users/${id}`, values) : write('POST', '/users', values));
};

export const useSaveGang = (id) => {
  const write = useWrite(TOPIC.gangs);
  return (values) => (id ? write('PATCH', `/gangs/${id}`, values) : write('POST', '/gangs', values));
};

export const useSetDayOff = () => {
  const write = useWrite(TOPIC.absences);
  return (userId, date, off) => write('PUT', `/users/${userId}/day-off`, { date, off });
};
