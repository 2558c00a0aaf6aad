import { RULES_VERSION } from '../../../rules/basics/version.js';
import { storage } from './device/storage';

const CACHE = 'cache/';

// A kept reply has the shape that one version of the rules expects, so an app with other rules fetches its own.
const readKept = (key) => {
  const kept = JSON.parse(storage.read(key));
  return kept?.rules === RULES_VERSION ? kept.value : undefined;
};

const keysFrom = (prefix) => storage.keys().filter((key) => key.startsWith(prefix));

const removeAll = (prefix) => {
  for (const key of keysFrom(prefix)) storage.remove(key);
};

/** For what must not be lost. When storage is full, the cache gives way. */
export const stored = {
  keysFrom,
  read: storage.read,
  remove: storage.remove,
  write: (key, text) => {
    try {
      storage.write(key, text);
    } catch {
      removeAll(CACHE);
      storage.write(key, text);
    }
  },
};

/** Replies kept for opening with no signal. They belong to one person in one company. */
export const cacheOf = (userId) => ({
  read: (path) => readKept(`${CACHE}${userId}${path}`),
  write: (path, value) => {
    try {
      storage.write(`${CACHE}${userId}${path}`, JSON.stringify({ rules: RULES_VERSION, value }));
    } catch {
      // Storage is full. The reply is still on screen; it only misses the next cold start.
    }
  },
  clear: () => removeAll(`${CACHE}${userId}`),
});
