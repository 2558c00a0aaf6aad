// An upload waits on disk while it arrives, however slowly. Only a few whole ones are in memory at a time.
import { randomUUID } from 'node:crypto';
import { open, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import multer from 'multer';
import { LIMITS } from '../../../rules/basics/limits.js';
import { invalid, Refusal, tooLarge, tooMany } from '../../../rules/basics/refusal.js';
import { ATTACHMENT_TYPES, checkFileSize, megabytes } from '../../../rules/siteLogs/attachments.js';
import { config } from '../config.js';
import { checkDiskRoom } from '../services/plumbing/fileStore.js';
import { fairTurns } from '../services/plumbing/turns.js';
import { allowWhileMoving } from './deadline.js';

const limits = { fileSize: LIMITS.documentBytes, files: 1, fields: 20, fieldSize: 4096, fieldNestingDepth: 0 };

const inTurn = fairTurns(4);

/** Waits for a turn, which is held until the call is over. */
const takeTurn = (me, finished) =>
  new Promise((begin) => {
    inTurn(me.company_id, () => {
      begin();
      return finished;
    });
  });

const underWay = new Map();

const countUpload = (me, finished) => {
  const owners = [
    [`person ${me.id}`, LIMITS.uploadsAtOncePerPerson],
    [`firm ${me.company_id}`, LIMITS.uploadsAtOncePerFirm],
  ];
  if (owners.some(([owner, most]) => underWay.get(owner) >= most))
    throw tooMany('Too many files are being sent at once. Try again when some have finished.');
  const add = (change) => owners.forEach(([owner]) => underWay.set(owner, (underWay.get(owner) ?? 0) + change));
  add(1);
  finished.then(() => add(-1));
};

/** A file with no name, so that nothing is left of it however the request or the process ends. */
const openScratchFile = async (finished) => {
  const name = path.join(config.DATA_DIR, `upload-${randomUUID()}`);
  const file = await open(name, 'wx+', 0o600);
  finished.then(() => file.close());
  await rm(name);
  return file;
};

// A `type` that came before the file has its own limit applied at once.
const checkSizeForType = (size, { type }) => Object.hasOwn(ATTACHMENT_TYPES, type) && checkFileSize(type, size);

/** Returns the size. */
const copyWithinLimit = async (stream, scratch, checkSize) => {
  let size = 0;
  for await (const chunk of stream.iterator({ destroyOnReturn: false })) {
    size += chunk.length;
    checkSize(size);
    await scratch.appendFile(chunk);
  }
  return size;
};

const storageIn = (scratch, checkSize) => ({
  _handleFile: (request, { stream }, done) =>
    copyWithinLimit(stream, scratch, (size) => checkSize(size, request.body)).then(
      (size) => done(null, { size }),
      done,
    ),
  _removeFile: (request, file, done) => done(null),
});

const asRefusal = (error) => {
  if (error instanceof Refusal || error.syscall) return error;
  if (error.code === 'LIMIT_FILE_SIZE') return tooLarge(`That file is larger than ${megabytes(limits.fileSize)}.`);
  return invalid('The upload could not be read. Send a multipart form with one file, in the field named file.');
};

const readForm = async (request, response, storage) => {
  const streamHandler = (source, parser) => {
    source.pipe(parser);
    allowWhileMoving(source);
  };
  const read = promisify(multer({ limits, storage, streamHandler }).single('file'));
  await read(request, response).catch((error) => Promise.reject(asRefusal(error)));
};

/**
 * Reads a multipart form into `request.body`, with the bytes of its one file as `file`. `finished` resolves when the call is over.
 * `checkSize(bytes, fields)` throws a refusal once too much has arrived.
 */
export const receiveUpload = async (request, response, { me, finished, checkSize = checkSizeForType }) => {
  countUpload(me, finished);
  await checkDiskRoom(config.DATA_DIR);
  const scratch = await openScratchFile(finished);
  // The form's reader would wait for ever for a sender who has already gone.
  if (request.socket.destroyed) throw invalid('The upload was broken off.');
  await readForm(request, response, storageIn(scratch, checkSize));
  request.body = { ...request.body, file: undefined };
  if (!request.file) return;
  await takeTurn(me, finished);
  request.body.file = Buffer.alloc(request.file.size);
  await scratch.read(request.body.file, 0, request.file.size, 0);
};
