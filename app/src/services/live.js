import { TOPIC } from '../../../rules/basics/topics.js';
import { request, useOnline } from './api';
import { withQuery } from './http.js';

const POLL_TIMEOUT_MS = 32_000;
const PAUSE_MS = 300;
const RETRY_MS = 3000;

/**
 * Keeps one request waiting on the server, and calls `onChange(topics)`, or `onChange(null)` when anything may have changed.
 * It waits for `onChange` and then pauses, so a burst of changes becomes a few refetches.
 */
export const followChanges = (onChange) => {
  let current;
  const follow = async ({ signal }) => {
    const pause = (ms) =>
      new Promise((resolve) => (signal.aborted ? resolve() : (current.timer = setTimeout(resolve, ms))));
    let cursor;
    while (!signal.aborted) {
      try {
        const { data } = await request(withQuery('/changes', { cursor }), { signal, timeout: POLL_TIMEOUT_MS });
        cursor = data.cursor;
        if (data.everything || data.topics.length) await onChange(data.everything ? null : data.topics);
        await pause(PAUSE_MS);
      } catch (error) {
        if (signal.aborted) return;
        // With no cursor, the first request that gets through is answered at once.
        cursor = null;
        if (!(error.status < 500)) useOnline.setState(false, true);
        // Someone who has just been marked as a leaver learns of it this way.
        if (error.status === 403) await onChange([TOPIC.people]);
        await pause(RETRY_MS);
      }
    }
  };
  const stop = () => {
    current?.abort();
    clearTimeout(current?.timer);
  };
  const restart = () => {
    stop();
    current = new AbortController();
    follow(current);
  };
  restart();
  return { restart, stop };
};
