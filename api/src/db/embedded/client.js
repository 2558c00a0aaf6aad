import { once } from 'node:events';
import { Duplex } from 'node:stream';
import { Worker } from 'node:worker_threads';
import pg from 'pg';
import { lockFolder } from './lock.js';

let worker;
let unlock;
let connected;

/** Stands where pg expects a socket, and passes the wire protocol to the worker. No port is opened. */
class WorkerSocket extends Duplex {
  connect() {
    connected = this;
    queueMicrotask(() => this.emit('connect'));
  }

  setNoDelay() {}

  _read() {}

  _writev(chunks, done) {
    const bytes = new Uint8Array(Buffer.concat(chunks.map(({ chunk }) => chunk)));
    worker.postMessage(bytes, [bytes.buffer]);
    done();
  }

  _final(done) {
    this.push(null);
    done();
  }
}

export class EmbeddedClient extends pg.Client {
  constructor(options) {
    super({ ...options, ssl: false, stream: () => new WorkerSocket() });
  }
}

export const startEmbedded = async (dataDir) => {
  unlock = lockFolder(dataDir);
  worker = new Worker(new URL('./worker.js', import.meta.url), { workerData: { dataDir }, execArgv: [] });
  await once(worker, 'message');
  worker.on('message', (bytes) => connected.push(Buffer.from(bytes.buffer)));
};

export const stopEmbedded = async () => {
  worker.postMessage('close');
  await once(worker, 'exit');
  unlock();
};
