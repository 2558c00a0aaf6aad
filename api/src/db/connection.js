import { AsyncLocalStorage } from 'node:async_hooks';
import pg from 'pg';
import { Sequelize } from 'sequelize';
import { config } from '../config.js';
import { EmbeddedClient } from './embedded/client.js';

const { builtins } = pg.types;

const setUpConnection = (connection) => {
  connection.setTypeParser(builtins.INT8, Number);
  connection.setTypeParser(builtins.NUMERIC, Number);
  connection.setTypeParser(builtins.DATE, String);
  connection.setTypeParser(builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
  return connection.query('SET jit = off; SET random_page_cost = 1.1; SET datestyle = ISO');
};

// Every query joins the transaction that is open in its async context. On the embedded database it would otherwise wait for ever.
const context = new AsyncLocalStorage();
Sequelize.useCLS({
  run: (work) => context.run(new Map(), work),
  bind: (work) => AsyncLocalStorage.bind(work),
  get: (key) => context.getStore()?.get(key),
  set: (key, value) => context.getStore()?.set(key, value),
});

export const isEmbedded = !config.DATABASE_URL;

/** Without these, a PostgreSQL host that vanishes would be waited on for ever. */
export const NETWORK = { keepAlive: true, keepAliveInitialDelayMillis: 10_000, connectionTimeoutMillis: 10_000 };

const common = {
  dialect: 'postgres',
  logging: false,
  databaseVersion: '15.0.0',
  hooks: { afterConnect: setUpConnection },
};

// The embedded database is one session, so a second connection would run inside the first one's transaction.
export const sequelize = isEmbedded
  ? new Sequelize({
      ...common,
      username: 'postgres',
      database: 'postgres',
      dialectModule: { ...pg, Client: EmbeddedClient },
      pool: { min: 1, max: 1 },
    })
  : new Sequelize(config.DATABASE_URL, {
      ...common,
      dialectModule: pg,
      dialectOptions: NETWORK,
      pool: { max: 12, idle: 60_000, acquire: 20_000 },
    });

const openTransaction = () => context.getStore()?.get('transaction');

export const inTransaction = () => Boolean(openTransaction());

/** Runs `work` in a transaction, or in the one that is already open. */
export const transaction = async (work, options = {}) => {
  if (inTransaction()) return work();
  const [tasks, followUps] = [[], []];
  const result = await sequelize.transaction(options, () => {
    context.getStore().set('afterCommit', tasks).set('followUps', followUps);
    return work();
  });
  for (const task of tasks) task();
  for (const task of followUps) await task();
  return result;
};

/** Sequelize's own hook of this name also runs when the commit fails. */
export const afterCommit = (task) => (inTransaction() ? context.getStore().get('afterCommit').push(task) : task());

/** Work for after the open transaction commits, which `transaction` waits for before it resolves. */
export const followUp = (task) => context.getStore().get('followUps').push(task);

/** Runs reads side by side. A transaction has one connection, so there they go in turn. */
export const readTogether = async (...reads) => {
  if (!inTransaction()) return Promise.all(reads.map((read) => read()));
  const results = [];
  for (const read of reads) results.push(await read());
  return results;
};

const statementNames = new Map();

/** Marks SQL to be parsed and planned once for each connection. For hot paths whose best plan does not depend on the values. */
export const prepared = (text) => {
  if (!statementNames.has(text)) statementNames.set(text, `putlog_${statementNames.size}`);
  return { name: statementNames.get(text), text };
};

/** Plain rows, straight from the driver. Company data goes through `store.sql` instead. */
export const sql = async (statement, values) => {
  const held = openTransaction()?.connection;
  const connection = held ?? (await sequelize.connectionManager.getConnection());
  try {
    return (
      await connection.query(typeof statement === 'string' ? { text: statement, values } : { ...statement, values })
    ).rows;
  } finally {
    if (!held) sequelize.connectionManager.releaseConnection(connection);
  }
};

/** Holds a name until the transaction ends. Any other, in any process, that locks the same name waits. */
export const lockName = (name) => sql('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);

/** Runs `work`, outside any transaction, unless another process is doing so under this name. Not for the embedded database. */
export const unlessTaken = async (name, work) => {
  const connection = await sequelize.connectionManager.getConnection();
  try {
    const { rows } = await connection.query('SELECT pg_try_advisory_lock(hashtextextended($1, 0)) AS held', [name]);
    if (rows[0].held) await work();
  } finally {
    // The lock goes with the connection.
    await sequelize.connectionManager.destroyConnection(connection);
  }
};
