import { storage } from './device/storage';

const CACHE = 'cache/';

const read = (key) => JSON.parse(storage.read(key));

const removeAll = (prefix) => {
  for (const key of storage.keys()) if (key.startsWith(prefix)) storage.remove(key);
};

/** For what must not be lost. When storage is full, the cache gives way. */
export const stored = {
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
  read: (path) => read(`${CACHE}${userId}${path}`) ?? undefined,
  write: (path, value) => {
    try {
      storage.write(`${CACHE}${userId}${path}`, JSON.stringify(value));
    } catch {
      // Storage is full. The reply is still on screen; it only misses the next cold start.
    }
  },
  clear: () => removeAll(`${CACHE}${userId}`),
});
