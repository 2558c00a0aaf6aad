import pg from 'pg';
import { config } from '../config.js';
import { isEmbedded, NETWORK, sql } from './connection.js';

const CHANNEL = 'putlog';
const RETRY_MS = 1000;
const HEARTBEAT_MS = 10_000;
const ANSWER_MS = 5000;

const inProcess = (onMessage) => ({
  send: async (texts) => texts.forEach((text) => onMessage(text)),
  isListening: () => true,
  close: async () => {},
});

const throughPostgres = async (onMessage, onGap) => {
  let current = null;
  let listening = false;
  let timer;

  const giveUp = (client) => {
    if (client !== current) return;
    [current, listening] = [null, false];
    client.end();
    clearTimeout(timer);
    timer = setTimeout(() => connect().then(onGap, () => {}), RETRY_MS);
  };

  // Saying it again changes nothing, and finds a connection that a firewall has dropped without a word.
  const listen = async (client) => {
    await client.query(`LISTEN ${CHANNEL}`);
    if (client !== current) throw new Error('Connection terminated');
    listening = true;
    timer = setTimeout(() => listen(client).catch(() => giveUp(client)), HEARTBEAT_MS);
  };

  const connect = async () => {
    const client = new pg.Client({ connectionString: config.DATABASE_URL, ...NETWORK, query_timeout: ANSWER_MS });
    current = client;
    client.on('notification', ({ payload }) => onMessage(payload));
    client.on('error', () => giveUp(client));
    try {
      await client.connect();
      await listen(client);
    } catch (error) {
      giveUp(client);
      throw error;
    }
  };

  await connect();
  return {
    send: (texts) => sql('SELECT pg_notify($1, text) FROM unnest($2::text[]) text', [CHANNEL, texts]),
    isListening: () => listening,
    close: async () => {
      clearTimeout(timer);
      // Not awaited: an app that began waiting for changes meanwhile would hold up the server's stop.
      current?.end();
      current = null;
    },
  };
};

/** Carries texts of under 8,000 bytes to every API process, in one order. `onGap` is called when some may have been missed. */
export const openBroadcast = async (onMessage, onGap) =>
  isEmbedded ? inProcess(onMessage) : throughPostgres(onMessage, onGap);
