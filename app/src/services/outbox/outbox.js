import { LIMITS } from '../../../../rules/basics/limits.js';
import { DAY, toMs } from '../../../../rules/basics/time.js';
import { isFinal, NoSignal } from '../http.js';
import { isClockItem } from './clockItems.js';
import { openQueue } from './queue.js';
import { openSentTaps } from './sentTaps.js';

const ATTEMPTS = 5;
const OFFLINE_RETRY_MS = 3000;
const FAILED_RETRY_MS = 60_000;
const QUIET_MS = 250;
// Long enough for the question about location to be answered, and then for a position.
const LONGEST_HOLD_MS = 30_000;

/**
 * Sends stored writes. Each lane goes one item at a time, in order, and no lane waits for another.
 * `send(item, onProgress)` resolves with a receipt, if it has one, or throws what `callApi` throws.
 * `lastRestore()` resolves with when the server was last restored from a backup, or null.
 */
export const createOutbox = ({ storage, key, send, lastRestore, onFailed, onGone }) => {
  const listeners = new Set();
  const retryAt = new Map();
  const busyLanes = new Map();
  let progress = {};
  let snapshot;

  // Screens hear of a tap at once, but of a backlog being sent only a few times a second: drawing would take longer than sending.
  let quietTimer = null;
  let told;
  const tell = () => {
    clearTimeout(quietTimer);
    quietTimer = told !== snapshot && listeners.size ? setTimeout(tell, QUIET_MS) : null;
    told = snapshot;
    if (quietTimer) listeners.forEach((listener) => listener());
  };
  const refresh = () => {
    snapshot = { ...queue.read(), progress };
    if (!quietTimer) tell();
  };
  const sentTaps = openSentTaps(storage, key);
  const queue = openQueue(sentTaps.givingWay, key, refresh);
  refresh();

  // A hold is stored, so that the app's other tabs respect it. One left by a restart has nobody to end it.
  const heldSince = new Map(snapshot.items.map((item) => [item.id, -Infinity]));
  const isHeld = (item) => {
    if (item.held && !heldSince.has(item.id)) heldSince.set(item.id, performance.now());
    return Boolean(item.held) && performance.now() - heldSince.get(item.id) < LONGEST_HOLD_MS;
  };

  const nextIn = (lane) => {
    const { items } = queue.read();
    const waiting = items.filter((item) => item.lane === lane && item.state !== 'refused');
    const isReady = (item) =>
      !isHeld(item) && !(retryAt.get(item.id) > performance.now()) && !items.some((other) => other.id === item.needs);
    return (waiting[0]?.unordered ? waiting : waiting.slice(0, 1)).find(isReady);
  };

  const noteFailure = (item, error) => {
    if (isFinal(error)) return queue.update(item.id, () => ({ state: 'refused', error: error.message }));
    // Neither being offline nor being signed out uses up an attempt.
    if (error instanceof NoSignal || error.status === 401)
      return retryAt.set(item.id, performance.now() + OFFLINE_RETRY_MS);
    const attempts = item.attempts + 1;
    retryAt.set(item.id, performance.now() + (attempts < ATTEMPTS ? 500 * 2 ** attempts : FAILED_RETRY_MS));
    if (attempts === ATTEMPTS) onFailed?.(item, error);
    return queue.update(item.id, () => ({
      attempts,
      state: attempts < ATTEMPTS ? 'pending' : 'failed',
      error: error.message,
    }));
  };

  const attempt = async (item) => {
    const showProgress = (fraction) => {
      progress = { ...progress, [item.id]: fraction };
      refresh();
    };
    try {
      const receipt = await send(item, showProgress);
      if (isClockItem(item)) sentTaps.keep(item, queue.read().sent);
      queue.complete(item.id, receipt);
      retryAt.delete(item.id);
      onGone?.(item);
    } catch (error) {
      noteFailure(item, error);
    }
    if (item.id in progress) showProgress(undefined);
  };

  const drain = async (lane) => {
    for (let item = nextIn(lane); item; item = nextIn(lane)) await attempt(item);
  };

  /** Sends whatever is due, and resolves when nothing more is. */
  const flush = async () => {
    for (const lane of new Set(queue.read().items.map((item) => item.lane))) {
      if (busyLanes.has(lane)) continue;
      const draining = drain(lane).finally(() => busyLanes.delete(lane));
      busyLanes.set(lane, draining);
    }
    await Promise.allSettled(busyLanes.values());
  };

  const isClockLane = (lane) => queue.read().items.some((item) => item.lane === lane && isClockItem(item));

  // What a refused tap needs may yet come back, from another phone or from the office, so it is tried again for 14 days.
  const makeGoodRestore = async () => {
    const restoredAt = await lastRestore?.().catch(() => null);
    if (!restoredAt) return;
    // A tap that is on its way may yet be refused.
    await Promise.allSettled([...busyLanes].filter(([lane]) => isClockLane(lane)).map(([, draining]) => draining));
    const { restored_at: known, items } = queue.read();
    const isRecent = Date.now() - toMs(restoredAt) < LIMITS.resendDays * DAY;
    const retryIds = items
      .filter((item) => isRecent && item.state === 'refused' && isClockItem(item))
      .map(({ id }) => id);
    if (restoredAt === known && !retryIds.length) return;
    queue.afterRestore(restoredAt, restoredAt === known ? [] : sentTaps.all(), retryIds);
    await flush();
  };

  const replace = (oldIds, items) => {
    const before = queue.read().items;
    queue.swap(oldIds, items);
    tell();
    for (const item of before) if (!queue.read().items.some((kept) => kept.id === item.id)) onGone?.(item);
    flush();
  };

  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getSnapshot: () => snapshot,
    refresh,
    flush,
    replace,
    discard: (ids) => replace(ids, []),

    /** Stores the items in one write, or throws. `extra` may promise more of each one's body, such as a position; a restart goes without it. */
    add: (items, extra) => {
      queue.swap([], extra ? items.map((item) => ({ ...item, held: true })) : items);
      tell();
      if (!extra) return flush();
      const release = (moreFor) =>
        items.forEach((item) =>
          queue.update(item.id, ({ body }) => ({ held: false, body: { ...body, ...moreFor(item) } })),
        );
      return extra.then(release).then(flush, flush);
    },

    /** Tries everything now, failed items too, and finds out whether the server has lost any to a restore. */
    retry: async () => {
      retryAt.clear();
      await Promise.all([flush(), makeGoodRestore()]);
    },
  };
};
