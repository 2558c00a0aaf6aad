import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** A stand-in for Sentry that keeps what it is sent. An envelope is lines of JSON, of which an event is the one with an `exception`. */
export const startSentry = async () => {
  let received = '';
  const server = createServer(async (request, response) => {
    const envelope = await text(request);
    received += `${envelope}\n`;
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
    server.emit('envelope');
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const events = () =>
    received
      .split('\n')
      .filter(Boolean)
      .map((line) => JSON.parse(line))
      .filter((item) => item.exception);
  return {
    dsn: `http://key@127.0.0.1:${server.address().port}/1`,
    received: () => received,
    /** The first `count` events, once they have arrived. */
    events: async (count) => {
      while (events().length < count) await once(server, 'envelope');
      return events();
    },
    stop: () => server.close().closeAllConnections(),
  };
};
