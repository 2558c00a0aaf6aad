// Node has one time limit for every request, which a slow but steady upload outlasts. These are used in its place.
const WHOLE_REQUEST_MS = 5 * 60_000;

const timers = new WeakMap();

/** Drops a request that is still arriving after five minutes. */
export const requestDeadline = (request, response, next) => {
  const timer = setTimeout(() => request.complete || request.socket.destroy(), WHOLE_REQUEST_MS).unref();
  timers.set(request, timer);
  request.once('close', () => clearTimeout(timer));
  next();
};

/** From now on the five minutes start again whenever more arrives. Call it once the request is being read. */
export const allowWhileMoving = (request) => request.on('data', () => timers.get(request).refresh());
