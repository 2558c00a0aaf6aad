// Kept files are in IndexedDB, since localStorage holds only about 5 MB. A URI here is a blob: address.
import { del, get, set } from 'idb-keyval';
import { v4 as uuid } from 'uuid';

const uris = new Map();

const remember = (name, blob) => uris.set(name, URL.createObjectURL(blob)).get(name);

const blobAt = async (uri) => (await fetch(uri)).blob();

const keep = async (blob, extension) => {
  const name = `${uuid()}.${extension}`;
  // As bytes, because Safari cannot always read back a stored Blob.
  await set(name, { type: blob.type, bytes: await blob.arrayBuffer() });
  return { name, size: blob.size };
};

export const keepFile = async (uri, extension) =>
  keep(await blobAt(uri), extension).finally(() => URL.revokeObjectURL(uri));

export const keepText = (text, extension) => keep(new Blob([text]), extension);

export const uriOfKept = async ({ name }) => {
  const kept = await get(name);
  return kept ? (uris.get(name) ?? remember(name, new Blob([kept.bytes], { type: kept.type }))) : null;
};

export const dropKept = ({ name }) => {
  URL.revokeObjectURL(uris.get(name));
  uris.delete(name);
  return del(name);
};

export const readText = async (uri) => (await blobAt(uri)).text();

// XMLHttpRequest, because fetch does not report an upload's progress.
const transfer = (url, { token, form, signal, onProgress }) =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(form ? 'POST' : 'GET', url);
    request.setRequestHeader('Authorization', `Bearer ${token}`);
    (form ? request.upload : request).onprogress = ({ loaded, total }) => onProgress(loaded, total);
    Object.assign(request, { responseType: 'blob', onload: () => resolve(request), onerror: reject, onabort: reject });
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });

const asText = async ({ status, response }) => ({ status, text: await response.text() });

export const postFile = async (url, { fields, uri, ...options }) => {
  const form = new FormData();
  for (const [name, value] of [...fields, ['file', await blobAt(uri)]]) form.append(name, value);
  return asText(await transfer(url, { ...options, form }));
};

export const uriOfDownload = async (name) => uris.get(name) ?? null;

export const getFile = async (url, { name, ...options }) => {
  const reply = await transfer(url, options);
  return reply.status === 200 && reply.getResponseHeader('Content-Disposition')
    ? { uri: remember(name, reply.response) }
    : asText(reply);
};
