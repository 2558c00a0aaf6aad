// Otherwise a browser that is short of space may delete the outbox.
navigator.storage?.persist();

export const storage = {
  read: (key) => localStorage.getItem(key),
  write: (key, text) => localStorage.setItem(key, text),
  remove: (key) => localStorage.removeItem(key),
  keys: () => Object.keys(localStorage),
  // Tells of writes made by the app's other tabs.
  watch: (listener) => {
    const onStorage = (event) => listener(event.key);
    window.addEventListener('storage', onStorage);
    return () => window.removeEventListener('storage', onStorage);
  },
};
