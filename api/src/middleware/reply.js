import { pipeline } from 'node:stream/promises';
import { Page } from '../models/paging.js';
import { Download } from '../services/download.js';
import { redact } from './redact.js';

const sendFile = async (response, { name, type, streams }) => {
  response.attachment(name).type(type);
  await pipeline(...streams, response).catch((error) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
};

export const reply = (response, result, me) => {
  response.setHeader('Cache-Control', 'no-store');
  if (result instanceof Download) return sendFile(response, result);
  if (result instanceof Page) return response.json({ ok: true, data: redact(result.rows, me), next_cursor: result.nextCursor });
  return response.json({ ok: true, data: redact(result ?? null, me) });
};
