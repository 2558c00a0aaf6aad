// A running server holds the embedded database's lock, so `putlog backup` asks it for the records, through a socket in DATA_DIR.
import { once } from 'node:events';
import { mkdtemp, rm, symlink } from 'node:fs/promises';
import net from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { config } from '../config.js';
import { isEmbedded } from '../db/connection.js';
import { logTrouble } from '../log.js';
import { reportFault } from '../services/plumbing/faults.js';
import { StartupError } from '../startupError.js';
import { dumpBetweenRequests } from './dump.js';
import { recordsFrom, writerTo } from './lines.js';

const NAME = 'backup.sock';
const SOCKET = path.join(config.DATA_DIR, NAME);
const LONGEST_ADDRESS = 103;

// Windows has only named pipes, which other users can read.
const hasSocket = isEmbedded && process.platform !== 'win32';

/** A longer address would be cut short without warning, so a deep DATA_DIR is reached through a link. */
const withAddress = async (use) => {
  if (Buffer.byteLength(SOCKET) <= LONGEST_ADDRESS) return use(SOCKET);
  const folder = await mkdtemp(path.join(tmpdir(), 'putlog-'));
  await symlink(config.DATA_DIR, path.join(folder, 'data'));
  return use(path.join(folder, 'data', NAME)).finally(() => rm(folder, { recursive: true }));
};

/** The socket is its owner's alone, like everything else made under the server's umask. Returns a function that stops it. */
export const offerBackups = async () => {
  if (!hasSocket) return async () => {};
  const dumps = new Map();
  const server = net.createServer((socket) => {
    // A failed write also rejects the dump, which reports it.
    socket.on('error', () => {});
    const dump = dumpBetweenRequests(writerTo(socket)).catch((error) => reportFault(error, 'Making a backup'));
    dumps.set(socket, dump);
    dump.then(() => dumps.delete(socket.end()));
  });
  await rm(SOCKET, { force: true });
  await withAddress((address) => once(server.listen(address), 'listening')).catch((error) =>
    logTrouble(`Backups cannot be made while this server runs: ${error.message}.`),
  );
  return async () => {
    server.close();
    for (const socket of dumps.keys()) socket.destroy();
    await Promise.all([...dumps.values(), rm(SOCKET, { force: true })]);
  };
};

/** Passes `write` the running server's records. False if no server is running. */
export const dumpThroughServer = async (write) => {
  if (!hasSocket) return false;
  const socket = new net.Socket();
  try {
    await withAddress((address) => once(socket.connect(address), 'connect'));
  } catch (error) {
    if (['ENOENT', 'ECONNREFUSED'].includes(error.code)) return false;
    throw error;
  }
  let last;
  for await (last of recordsFrom(socket)) await write(last);
  if (last?.type !== 'sequences')
    throw new StartupError('The server stopped sending the backup part-way. Its log says why. No file was written.');
  return true;
};
