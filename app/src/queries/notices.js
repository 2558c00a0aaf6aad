import { useQuery } from '@tanstack/react-query';
import { isOffice } from '../../../rules/basics/roles.js';
import { TOPIC } from '../../../rules/basics/topics.js';
import { readOptions, useMe, useRead, useWrite } from './core';

/** Follows the person's notices whichever screen is in front. */
export const useMyNotices = () => {
  const me = useMe();
  return useQuery({
    ...readOptions(me.id, '/notices', { topics: [TOPIC.notices, TOPIC.vehicles] }),
    enabled: isOffice(me) && me.active,
  });
};

export const useNoticeSettings = () => useRead('/notice-settings', { topics: [TOPIC.notices] });

export const useSaveNoticeSettings = () => {
  const write = useWrite(TOPIC.notices);
  return (days) => write('PUT', '/notice-settings', { days_before: days });
};
