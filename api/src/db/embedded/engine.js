// Runs the embedded database in a worker thread, and starts it again when it has failed.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { config } from '../../config.js';
import { StartupError } from '../../startupError.js';
import { EMBEDDED_FOLDER, takeDataFolder } from './folders.js';

const REST_MS = 1000;

let openFolder = EMBEDDED_FOLDER;
let unlock;
let running;
let onFailure;

const failureFrom = (reason) =>
  Object.assign(new Error(`The embedded database stopped: ${reason}`), {
    code: /no space left/i.test(reason) ? 'ENOSPC' : 'ECONNRESET',
  });

const launch = () =>
  new Promise((resolve, reject) => {
    const worker = new Worker(new URL('./worker.js', import.meta.url), {
      workerData: { folder: openFolder },
      execArgv: [],
    });
    let ready = false;
    let reason;
    worker.on('error', (error) => (reason = error.message));
    worker.on('message', (message) => {
      if (message !== 'ready') return (reason = message);
      ready = true;
      return resolve(worker);
    });
    worker.once('exit', () => {
      if (ready) {
        running = null;
        onFailure?.(failureFrom(reason));
      } else {
        // Requests that arrive meanwhile share this failure, rather than each waiting for a start of its own.
        setTimeout(() => (running = null), REST_MS).unref();
        reject(failureFrom(reason));
      }
    });
  });

/** A port that carries the wire protocol. It replaces any earlier one, as the database has one session. */
export const openSession = async (whenLost) => {
  const worker = await (running ??= launch());
  const { port1, port2 } = new MessageChannel();
  worker.postMessage(port2, [port2]);
  onFailure = whenLost;
  return port1;
};

export const startEmbedded = async (folder = EMBEDDED_FOLDER) => {
  unlock = takeDataFolder();
  openFolder = folder;
  await (running = launch()).catch((error) => {
    unlock();
    throw new StartupError(`Cannot open the database in ${config.DATA_DIR}. ${error.message}.`);
  });
};

/** Ends the thread, and leaves the folder locked. */
export const stopEngine = async () => {
  const worker = await running?.catch(() => null);
  if (!worker) return;
  worker.postMessage('close');
  await once(worker, 'exit');
};

export const stopEmbedded = async () => {
  await stopEngine();
  unlock();
};
