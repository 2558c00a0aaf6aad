// Ways to drive the app as a person does, by role and label.

/** Puts an API client's session into the page's storage, and opens `path` under /app/. */
export const signInAs = async (page, who, path = '') => {
  const user = await who.get('/me');
  await page.goto(`${who.url}/healthz`);
  await page.evaluate(
    ([session, secret]) =>
      Object.assign(localStorage, { session: JSON.stringify(session), keychain: JSON.stringify(secret) }) && null,
    [{ user }, { owner: user.id ?? user.email, token: who.token }],
  );
  await page.goto(`${who.url}/app/${path}`);
};

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

export const tap = (page, name) => button(page, name).click();

export const field = (page, label) => {
  const named = { name: label, exact: true };
  return page.getByRole('textbox', named).or(page.getByRole('searchbox', named));
};

export const fill = (page, label, value) => field(page, label).fill(value);

/** Text on the screen in front. Screens behind it stay in the page. */
export const text = (page, content) =>
  page.getByText(content).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });

export const goTo = (page, tab) => page.getByRole('link', { name: tab, exact: true }).click();

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

export const openFromMenu = async (page, row) => {
  await goTo(page, 'Menu');
  await tap(page, row);
};

export const choose = (page, name) => page.getByRole('radio', { name }).click();

/** Opens a picker field and chooses one option. */
export const pickOption = async (page, label, option) => {
  await tap(page, new RegExp(`^${label.replace(/[()]/g, '\\$&')}: `));
  await page.getByRole('dialog').getByRole('radio', { name: option }).click();
};

export const signInThroughScreen = async (page, server, email) => {
  await fill(page, 'Email', email);
  await fill(page, 'Code', await server.codeFor(email.trim().toLowerCase(), () => tap(page, 'Email me a code')));
  await tap(page, 'Sign in');
};

/** Waits until the service worker holds the app, so that it opens with no signal. */
export const readyForOffline = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);
