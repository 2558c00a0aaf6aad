/** Has the browser ask before the page is closed or reloaded. Returns a function that stops it. */
export const warnBeforeUnload = () => {
  const listening = new AbortController();
  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal: listening.signal });
  return () => listening.abort();
};
