import { pipeline } from 'node:stream/promises';
import { Page } from '../models/paging.js';
import { Download } from '../services/plumbing/download.js';
import { redact } from './redact.js';

const BLOCK_BYTES = 64 * 1024;

// A CSV comes a row at a time, and each write would be a trip to the compressor's thread.
async function* inBlocks(source) {
  let [parts, size] = [[], 0];
  for await (const part of source) {
    parts.push(Buffer.from(part));
    size += part.length;
    if (size < BLOCK_BYTES) continue;
    yield Buffer.concat(parts);
    [parts, size] = [[], 0];
  }
  yield Buffer.concat(parts);
}

const sendFile = async (response, { name, type, streams }) => {
  response.attachment(name).type(type);
  await pipeline(...streams, inBlocks, response).catch((error) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
};

export const reply = (response, result, me) => {
  response.setHeader('Cache-Control', 'no-store');
  if (result instanceof Download) return sendFile(response, result);
  if (result instanceof Page)
    return response.json({ ok: true, data: redact(result.rows, me), next_cursor: result.nextCursor });
  return response.json({ ok: true, data: redact(result ?? null, me) });
};
