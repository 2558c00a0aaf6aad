/** The phone's files: a path, and its content. */
export const files = new Map();

const contentOf = (path) => {
  if (!files.has(path)) throw Object.assign(new Error(`No such file '${path}'`), { code: 'ENOENT' });
  return files.get(path);
};

const fs = {
  dirs: { CacheDir: '/cache', DocumentDir: '/documents' },
  exists: async (path) => files.has(path),
  mkdir: async () => true,
  writeFile: async (path, content, encoding) => files.set(path, Buffer.from(content, encoding)).get(path).length,
  readFile: async (path, encoding) => contentOf(path).toString(encoding),
  stat: async (path) => ({ path, size: contentOf(path).length }),
  cp: async (from, to) => Boolean(files.set(to, contentOf(from))),
  mv: async (from, to) => files.set(to, contentOf(from)).delete(from),
  unlink: async (path) => files.delete(path),
};

/** Stands in for react-native-blob-util. A test that uploads or downloads says what `fetch` answers. */
export const blobUtil = {
  fs,
  wrap: (path) => `ReactNativeBlobUtil-file://${path}`,
  config: () => blobUtil,
  fetch: jest.fn(),
  ios: { excludeFromBackupKey: jest.fn(async () => {}), openDocument: jest.fn(async () => {}) },
  android: { actionViewIntent: jest.fn(async () => true) },
};
