import { parentPort, workerData } from 'node:worker_threads';
import { openDurable } from './durable.js';

// In a worker, process.exit ends only the thread, and nothing up the stack can catch it.
const giveUp = (reason) => {
  parentPort.postMessage(reason);
  process.exit(1);
};

const database = await openDurable(workerData.folder, giveUp);
let session;

const answer = async (port, request) => {
  const parts = [];
  // The call does its work before it first yields, so replies keep the order of the requests.
  await database.execProtocolRawStream(request, { syncToFs: false, onRawData: (bytes) => parts.push(bytes.slice()) });
  const reply = new Uint8Array(Buffer.concat(parts));
  if (reply.length) port.postMessage(reply, [reply.buffer]);
};

parentPort.on('message', async (message) => {
  session?.removeAllListeners('message').close();
  if (message === 'close') {
    await database.close();
    process.exit(0);
  }
  // Sequelize reconnects after a failed commit, and the one session would still hold the old connection's statements.
  await database.exec('ROLLBACK; DEALLOCATE ALL');
  session = message.on('message', (request) => answer(message, request));
});

parentPort.postMessage('ready');
