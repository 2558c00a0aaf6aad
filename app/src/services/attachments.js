import { asSignedIn } from './api';
import { getFile, postFile, uriOfDownload } from './device/files';
import { BadReply, NoSignal, readReply } from './http.js';

const STALLED_MS = 60_000;

// A big file on a weak signal may take minutes, so a transfer is given up only when it stops moving.
const whileMoving = async (transfer, onProgress) => {
  const abort = new AbortController();
  const countdown = () => setTimeout(() => abort.abort(), STALLED_MS);
  let timer = countdown();
  const moved = (done, total) => {
    clearTimeout(timer);
    timer = countdown();
    if (total > 0) onProgress?.(done / total);
  };
  try {
    return await transfer({ signal: abort.signal, onProgress: moved });
  } catch {
    throw abort.signal.aborted
      ? new BadReply('The file stopped moving. Try again where the signal is better.')
      : new NoSignal();
  } finally {
    clearTimeout(timer);
  }
};

/**
 * Posts a file with `fields` now, and resolves with the reply's data.
 * `uri` is a file: address on a phone and a blob: address in a browser. `onProgress` gets a fraction from 0 to 1.
 */
export const uploadFile = (path, fields, { uri }, { owner, onProgress } = {}) =>
  asSignedIn(async ({ server, token }) => {
    const pairs = Object.entries(fields).map(([name, value]) => [name, String(value ?? '')]);
    const reply = await whileMoving(
      (watch) => postFile(server + path, { token, fields: pairs, uri, ...watch }),
      onProgress,
    );
    return readReply(reply.status, reply.text).data;
  }, owner);

export const uploadAttachment = (fields, file, options) => uploadFile('/attachments', fields, file, options);

/** A local URI for a stored attachment. It is downloaded once. */
export const fetchAttachment = async ({ id, object_key: name }) =>
  (await uriOfDownload(name)) ??
  asSignedIn(async ({ server, token }) => {
    const reply = await whileMoving((watch) => getFile(`${server}/attachments/${id}`, { token, name, ...watch }));
    return reply.uri ?? readReply(reply.status, reply.text);
  });
