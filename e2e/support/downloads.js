import { readFile } from 'node:fs/promises';

/** Taps `target`, and gives the text of the file that it downloads. */
export const downloaded = async (page, target) => {
  const [download] = await Promise.all([page.waitForEvent('download'), target.click()]);
  return readFile(await download.path(), 'utf8');
};
