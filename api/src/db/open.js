import { mkdir } from 'node:fs/promises';
import { config } from '../config.js';
import { StartupError } from '../startupError.js';
import { isEmbedded, sequelize, sql } from './connection.js';
import { startEmbedded, stopEmbedded } from './embedded/engine.js';
import { hasEmbeddedDatabase } from './embedded/folders.js';
import { dropOldSnapshots } from './embedded/snapshot.js';
import { migrate } from './migrate.js';
import { noteMoveToPostgres, refuseIfMoved, refuseIfReplaced } from './whereabouts.js';

const checkPostgres = async () => {
  const [found] = await sql(`
    SELECT current_setting('server_version_num')::int / 10000 AS version, current_setting('server_encoding') AS encoding,
      has_schema_privilege(current_schema(), 'CREATE') AS may_create`).catch((error) => {
    throw new StartupError(`Cannot reach the database at DATABASE_URL: ${error.message || error.parent.code}.`);
  });
  if (found.version < 15)
    throw new StartupError(`DATABASE_URL names PostgreSQL ${found.version}. Putlog needs 15 or later.`);
  if (found.encoding !== 'UTF8')
    throw new StartupError(`The database at DATABASE_URL uses ${found.encoding}. Create it with the UTF8 encoding.`);
  if (!found.may_create)
    throw new StartupError('The user in DATABASE_URL may not create tables. Make that user the database’s owner.');
};

/** Connects, and leaves the tables as they are. `folder` is for an embedded database other than the usual one. */
export const connectDatabase = async ({ folder } = {}) => {
  refuseIfMoved();
  process.umask(0o077);
  await mkdir(config.DATA_DIR, { recursive: true }).catch((error) => {
    throw new StartupError(`Cannot use DATA_DIR ${config.DATA_DIR}: ${error.message}.`);
  });
  await (isEmbedded ? startEmbedded(folder) : checkPostgres());
};

// An embedded database is given up only for a PostgreSQL with a firm in it, not for one that was named by mistake.
const isNowOnPostgres = async () =>
  !isEmbedded && (!hasEmbeddedDatabase() || (await sql('SELECT FROM companies LIMIT 1')).length > 0);

export const openDatabase = async () => {
  await connectDatabase();
  await refuseIfReplaced();
  if (isEmbedded) await dropOldSnapshots();
  await migrate();
  if (await isNowOnPostgres()) noteMoveToPostgres();
};

export const closeDatabase = async () => {
  await sequelize.close();
  if (isEmbedded) await stopEmbedded();
};
