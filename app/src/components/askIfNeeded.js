import { invalid } from '../../../rules/basics/refusal.js';
import { ask } from './prompts';

/** Calls `send(confirmed)`. If the server wants to be sure first, asks with its words, and sends again. */
export const askIfNeeded = (send) =>
  send(false).catch(async (error) => {
    if (error.code !== 'unconfirmed') throw error;
    if (!(await ask({ title: 'Are you sure?', message: error.message, yes: 'Yes, go ahead' })))
      throw invalid('Nothing was changed.');
    return send(true);
  });
