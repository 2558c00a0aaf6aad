import { v4 as uuid } from 'uuid';
import { Refusal } from '../../../rules/basics/refusal.js';

const FIND_OUT_TIMEOUT_MS = 8000;

const asAmendment = (path) => `${path}${path.includes('?') ? '&' : '?'}amend=true`;

const wasRefused = (error) => error instanceof Refusal && error.status < 500;

/**
 * Returns `write(method, path, body) => data`, for writes that need the server now.
 * When a reply is lost, the server is asked what became of the write. If that fails too, the error has `findOut()`, which asks
 * again and resolves to { done, reply }, calling `onFoundSaved` if it was done.
 * Only this writer remembers the doubt, so it ends with the screen that holds the writer.
 */
export const createWriter = (request, onFoundSaved) => {
  const unanswered = new Map();

  const findOut = async ({ key }) =>
    (await request('/writes/settle', { method: 'POST', body: { key }, timeout: FIND_OUT_TIMEOUT_MS })).data;

  const findOutLater = async (attempt) => {
    const outcome = await findOut(attempt);
    if (outcome.done) onFoundSaved?.();
    return outcome;
  };

  const resolveDoubt = async (attempt) => {
    const outcome = await findOut(attempt).catch((error) => {
      throw Object.assign(error, { findOut: () => findOutLater(attempt) });
    });
    unanswered.delete(attempt.target);
    return outcome;
  };

  const send = async (path, { method, body, target, content }) => {
    const key = uuid();
    try {
      return (await request(path, { method, body, key })).data;
    } catch (error) {
      if (wasRefused(error)) throw error;
      unanswered.set(target, { target, content, key });
      const { done, reply } = await resolveDoubt(unanswered.get(target));
      if (done) return reply;
      throw error;
    }
  };

  return async (method, path, body) => {
    const write = { method, body, target: `${method} ${path.split('?')[0]}`, content: JSON.stringify([path, body]) };
    const earlier = unanswered.get(write.target);
    const outcome = earlier && (await resolveDoubt(earlier));
    if (outcome?.done && earlier.content === write.content) return outcome.reply;
    try {
      return await send(path, write);
    } catch (error) {
      // The id is this form's own, so the record is the one that it saved before.
      if (error.code !== 'known_id') throw error;
      return send(asAmendment(path), write);
    }
  };
};
