import { Umzug } from 'umzug';
import { importFolder } from '../importFolder.js';
import { StartupError } from '../startupError.js';
import { sql, takeTurn, transaction } from './connection.js';

const storage = {
  executed: async () => (await sql('SELECT name FROM migrations')).map((row) => row.name),
  logMigration: ({ name }) => sql('INSERT INTO migrations VALUES ($1)', [name]),
  unlogMigration: ({ name }) => sql('DELETE FROM migrations WHERE name = $1', [name]),
};

/** Each migration's default export is its SQL. All run in one transaction, by one process at a time. */
export const migrate = async () => {
  const files = await importFolder(new URL('./migrations/', import.meta.url));
  const migrations = files.map((file) => ({ name: file.name, up: () => sql(file.default) }));
  await transaction(async () => {
    await takeTurn('migrations');
    await sql('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');
    if ((await storage.executed()).some((name) => !files.some((file) => file.name === name)))
      throw new StartupError('This database was last used by a newer Putlog. Install that version or a later one.');
    await new Umzug({ migrations, storage, logger: undefined }).up();
  });
};
