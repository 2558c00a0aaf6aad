import { parentPort, workerData } from 'node:worker_threads';
import { openDurable } from './durable.js';

const database = await openDurable(workerData.dataDir);

parentPort.on('message', async (message) => {
  if (message === 'close') {
    await database.close();
    process.exit(0);
  }
  const parts = [];
  // The call does its work before it first yields, so replies keep the order of the requests.
  await database.execProtocolRawStream(message, { syncToFs: false, onRawData: (bytes) => parts.push(bytes.slice()) });
  const reply = new Uint8Array(Buffer.concat(parts));
  if (reply.length) parentPort.postMessage(reply, [reply.buffer]);
});

parentPort.postMessage('ready');
