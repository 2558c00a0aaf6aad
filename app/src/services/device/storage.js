import { createMMKV } from 'react-native-mmkv';

// Left alone, MMKV answers a damaged file by discarding all of it, outbox included.
const mmkv = createMMKV({ id: 'putlog', recoveryStrategy: 'recover-on-error' });

/** Text by key. A write is stored when it returns, or it throws. */
export const storage = {
  read: (key) => mmkv.getString(key) ?? null,
  write: (key, text) => mmkv.set(key, text),
  remove: (key) => mmkv.remove(key),
  keys: () => mmkv.getAllKeys(),
  // Tells of writes made by another copy of the app, and a phone runs only one.
  watch: () => () => {},
};
