import { createMMKV } from 'react-native-mmkv';

const mmkv = createMMKV();

/** Text by key. A write is stored when it returns, or it throws. */
export const storage = {
  read: (key) => mmkv.getString(key) ?? null,
  write: (key, text) => mmkv.set(key, text),
  remove: (key) => mmkv.remove(key),
  keys: () => mmkv.getAllKeys(),
  watch: (listener) => mmkv.addOnValueChangedListener(listener).remove,
};
