import { promisify } from 'node:util';
import multer from 'multer';
import { megabytes } from '../../../rules/siteLogs/attachments.js';
import { LIMITS } from '../../../rules/basics/limits.js';
import { invalid, tooLarge } from '../../../rules/basics/refusal.js';

const limits = { fileSize: LIMITS.documentBytes, files: 1, fields: 20, fieldSize: 4096, fieldNestingDepth: 0 };
const readForm = promisify(multer({ limits }).single('file'));

/** Reads a multipart form into `request.body`, with the bytes of its one file as `file`. */
export const receiveUpload = async (request, response) => {
  await readForm(request, response).catch((error) => {
    if (error.code === 'LIMIT_FILE_SIZE') throw tooLarge(`That file is larger than ${megabytes(limits.fileSize)}.`);
    throw invalid('The upload could not be read. Send a multipart form with one file, in the field named file.');
  });
  request.body = { ...request.body, file: request.file?.buffer };
};
