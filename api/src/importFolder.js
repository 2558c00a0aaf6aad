import { readdir } from 'node:fs/promises';

/** The modules in a folder, in name order, each with its file's `name`. */
export const importFolder = async (folder) => {
  const files = (await readdir(folder)).filter((file) => file.endsWith('.js')).sort();
  return Promise.all(
    files.map(async (file) => ({ name: file.slice(0, -3), ...(await import(new URL(file, folder))) })),
  );
};
