import { Duplex } from 'node:stream';
import pg from 'pg';
import { openSession } from './engine.js';

/** Stands where pg expects a socket, and passes the wire protocol to the worker. No port is opened. */
class WorkerSocket extends Duplex {
  connect() {
    const fail = (error) => this.destroy(error);
    openSession(fail).then((session) => {
      this.session = session.on('message', (bytes) => this.push(Buffer.from(bytes.buffer)));
      this.emit('connect');
    }, fail);
  }

  setNoDelay() {}

  _read() {}

  _writev(chunks, done) {
    const bytes = new Uint8Array(Buffer.concat(chunks.map(({ chunk }) => chunk)));
    this.session.postMessage(bytes, [bytes.buffer]);
    done();
  }

  _final(done) {
    this.push(null);
    done();
  }

  _destroy(error, done) {
    this.session?.close();
    done(error);
  }
}

export class EmbeddedClient extends pg.Client {
  constructor(options) {
    super({ ...options, ssl: false, stream: () => new WorkerSocket() });
  }
}
