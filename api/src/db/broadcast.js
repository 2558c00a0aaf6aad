import pg from 'pg';
import { config } from '../config.js';
import { isEmbedded, NETWORK, sql } from './connection.js';

const CHANNEL = 'putlog';

const inProcess = (onMessage) => ({ send: async (text) => onMessage(text), close: async () => {} });

const throughPostgres = async (onMessage, onGap) => {
  let client;
  let retry;
  let closed = false;
  const connect = async () => {
    client = new pg.Client({ connectionString: config.DATABASE_URL, ...NETWORK });
    client.on('notification', ({ payload }) => onMessage(payload));
    client.on('error', () => client.end());
    client.once('end', () => {
      if (!closed) retry = setTimeout(() => connect().then(onGap, () => {}), 1000);
    });
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
  };
  await connect();
  return {
    send: (text) => sql('SELECT pg_notify($1, $2)', [CHANNEL, text]),
    close: async () => {
      closed = true;
      clearTimeout(retry);
      // Not awaited: an app that began waiting for changes meanwhile would hold up the server's stop.
      client.end();
    },
  };
};

/** Carries texts of under 8,000 bytes to every API process, in one order. `onGap` is called when some may have been missed. */
export const openBroadcast = async (onMessage, onGap) =>
  isEmbedded ? inProcess(onMessage) : throughPostgres(onMessage, onGap);
