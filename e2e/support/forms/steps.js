// What a row's `enter` can do besides typing. Each is given the page and the field's label.
import { choose, pickOption, tap } from '../app.js';

export const picked = (option) => (page, label) => pickOption(page, label, option);

export const chosen = (option) => (page) => choose(page, option);

export const tickedIn = (option) => async (page, label) => {
  await tap(page, new RegExp(`^${label}: `));
  await page.getByRole('checkbox', { name: option }).click();
  await tap(page, 'Done');
};

export const file = (name, buffer) => async (page, label) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, label)]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
};

/** For `stored`: the one record at a path. */
export const one = async (who, path) => [await who.get(path)];
