import { invalid } from '../../../rules/basics/refusal.js';
import { ask } from './prompts';

/** Calls `send(confirmed)`. If the server wants to be sure first, asks with its words after any `lead`, and sends again. */
export const askIfNeeded = (send, lead) =>
  send(false).catch(async (error) => {
    if (error.code !== 'unconfirmed') throw error;
    const message = [lead, error.message].filter(Boolean).join('\n\n');
    if (!(await ask({ title: 'Are you sure?', message, yes: 'Yes, go ahead' }))) throw invalid('Nothing was changed.');
    return send(true);
  });
