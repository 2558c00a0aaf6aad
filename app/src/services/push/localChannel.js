import { v4 as uuid } from 'uuid';

/**
 * A PushChannel has three methods:
 *   register()              resolves to this device's token
 *   onMessage(handler)      calls `handler({ title, body })` for each message, and returns a way to stop
 *   showLocal(title, body)  shows a notification
 *
 * This one needs no vendor. It keeps its token in memory, and `fire` hands it a message: the app does so for each notice from
 * the server, and a test may too.
 */
export const createLocalChannel = (showLocal) => {
  const handlers = new Set();
  let token;
  return {
    register: async () => (token ??= uuid()),
    onMessage: (handler) => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    showLocal,
    fire: (message) => Promise.all([...handlers].map((handler) => handler(message))),
  };
};
