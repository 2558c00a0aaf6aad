/**
 * An app on a home screen can stay open for weeks. This looks for a new version whenever it comes to the front, and reloads into
 * one as the app is put away, if `isSafe()`. Returns the way to stop.
 */
export const takeUpdatesWhen = (isSafe) => {
  const workers = navigator.serviceWorker;
  if (!workers) return undefined;
  const listening = new AbortController();
  let loadedBy = workers.controller;
  const takeUpdate = () => {
    // On a first visit the first worker to take over holds this same version.
    loadedBy ??= workers.controller;
    if (document.hidden && workers.controller !== loadedBy && isSafe()) window.location.reload();
  };
  const lookForUpdate = async () => (await workers.getRegistration())?.update();
  // With no signal the look fails, and is made again next time.
  const onShownOrHidden = () => (document.hidden ? takeUpdate() : lookForUpdate().catch(() => {}));
  workers.addEventListener('controllerchange', takeUpdate, { signal: listening.signal });
  document.addEventListener('visibilitychange', onShownOrHidden, { signal: listening.signal });
  return () => listening.abort();
};
