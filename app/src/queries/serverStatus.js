import { TOPIC } from '../../../rules/basics/topics.js';
import { useRead, useWrite } from './core';

export const useServerStatus = () => useRead('/server', { topics: [] });

export const useConfirmRestore = () => {
  const write = useWrite(TOPIC.company);
  return () => write('POST', '/company/restore-checked');
};
