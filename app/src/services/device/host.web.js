export const defaultServer = window.location.origin;

export const requiresHttps = false;

/** A page may talk only to the server that it came from, so another server means that server's page. */
export const goToServer = (server) => {
  if (server !== defaultServer) window.location.assign(`${server}/app/`);
  return true;
};

/** The email and code in the address's fragment, which is never sent to a server. They are removed as they are read. */
export const takeSignInLink = () => {
  const link = Object.fromEntries(new URLSearchParams(window.location.hash.slice(1)));
  if (!link.email || !link.code) return null;
  window.history.replaceState(null, '', window.location.pathname);
  return link;
};

export const takeUpdate = async () => {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.unregister();
  window.location.reload();
};
