import { useList, useRead, useWrite } from './core';

export const usePeople = (search) => useList('/users', { query: { search }, topics: ['people'], whole: true });

export const usePerson = (id) => useRead(`/users/${id}`, { topics: ['people'], enabled: Boolean(id) });

export const useGangs = () => useList('/gangs', { topics: ['gangs', 'people'], whole: true });

export const useSavePerson = (id) => {
  const write = useWrite('people', 'entries');
  return (values) => (id ? write('PATCH', `/users/${id}`, values) : write('POST', '/users', values));
};

export const useSaveGang = (id) => {
  const write = useWrite('gangs');
  return (values) => (id ? write('PATCH', `/gangs/${id}`, values) : write('POST', '/gangs', values));
};

export const useSetDayOff = () => {
  const write = useWrite('days_off');
  return (userId, date, off) => write('PUT', `/users/${userId}/day-off`, { date, off });
};
