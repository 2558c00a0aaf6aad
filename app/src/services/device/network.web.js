export const watchNetwork = (listener) => {
  const listening = new AbortController();
  for (const type of ['online', 'offline']) window.addEventListener(type, listener, { signal: listening.signal });
  return () => listening.abort();
};
