// Files on this device. A kept file is known by its name alone, because iOS moves the app's folder at every update.
import BlobUtil from 'react-native-blob-util';
import { v4 as uuid } from 'uuid';

export const pathOf = (uri) => decodeURI(uri.replace(/^file:\/\//, ''));
const uriOf = (path) => encodeURI(`file://${path}`);
const keptPath = (name) => `${BlobUtil.fs.dirs.DocumentDir}/${name}`;

const keep = async (extension, writeTo) => {
  const name = `${uuid()}.${extension}`;
  await writeTo(keptPath(name));
  return { name, size: (await BlobUtil.fs.stat(keptPath(name))).size };
};

/** Moves a file out of temporary storage. Resolves with { name, size }. */
export const keepFile = (uri, extension) => keep(extension, (path) => BlobUtil.fs.mv(pathOf(uri), path));

export const keepText = (text, extension) => keep(extension, (path) => BlobUtil.fs.writeFile(path, text, 'utf8'));

/** Null if the file has gone. */
export const uriOfKept = async ({ name }) =>
  (await BlobUtil.fs.exists(keptPath(name))) ? uriOf(keptPath(name)) : null;

export const dropKept = ({ name }) => BlobUtil.fs.unlink(keptPath(name));

export const readText = (uri) => BlobUtil.fs.readFile(pathOf(uri), 'utf8');

const untilAborted = (task, signal) => {
  signal.addEventListener('abort', () => task.cancel());
  return task;
};

/** Posts `fields` (pairs of text) and the file at `uri` as a multipart form. Resolves with the reply's { status, text }. */
export const postFile = async (url, { token, fields, uri, signal, onProgress }) => {
  const parts = [
    ...fields.map(([name, data]) => ({ name, data })),
    { name: 'file', filename: 'file', data: BlobUtil.wrap(pathOf(uri)) },
  ];
  const task = BlobUtil.fetch(
    'POST',
    url,
    { Authorization: `Bearer ${token}`, 'Content-Type': 'multipart/form-data' },
    parts,
  );
  const response = await untilAborted(task.uploadProgress(onProgress), signal);
  return { status: response.info().status, text: await response.text() };
};

const cachePath = (name) => `${BlobUtil.fs.dirs.CacheDir}/${name}`;

/** The URI of an earlier download, or null. */
export const uriOfDownload = async (name) =>
  (await BlobUtil.fs.exists(cachePath(name))) ? uriOf(cachePath(name)) : null;

const isDownload = ({ status, headers }) =>
  status === 200 && Object.keys(headers).some((header) => /^content-disposition$/i.test(header));

/** Resolves with { uri }, or with { status, text } if the reply was not a file. Only a whole file ever takes `name`. */
export const getFile = async (url, { token, name, signal, onProgress }) => {
  const part = cachePath(uuid());
  const task = BlobUtil.config({ path: part }).fetch('GET', url, { Authorization: `Bearer ${token}` });
  const info = (await untilAborted(task.progress(onProgress), signal)).info();
  if (!isDownload(info)) return { status: info.status, text: await BlobUtil.fs.readFile(part, 'utf8') };
  await BlobUtil.fs.mv(part, cachePath(name));
  return { uri: uriOf(cachePath(name)) };
};
