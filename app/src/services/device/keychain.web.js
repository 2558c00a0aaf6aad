// A browser has no keychain. The content policy keeps other people's scripts away from this storage.
const KEY = 'keychain';

export const keychain = {
  read: async () => JSON.parse(localStorage.getItem(KEY)),
  write: async (secret) => localStorage.setItem(KEY, JSON.stringify(secret)),
  clear: async () => localStorage.removeItem(KEY),
};
