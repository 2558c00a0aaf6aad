import { Umzug } from 'umzug';
import { importFolder } from '../importFolder.js';
import { StartupError } from '../startupError.js';
import { lockName, sql, transaction } from './connection.js';

const migrations = (await importFolder(new URL('./migrations/', import.meta.url))).map((file) => ({
  name: file.name,
  up: () => sql(file.default),
}));

export const knowsMigrations = (names) =>
  names.every((name) => migrations.some((migration) => migration.name === name));

export const appliedMigrations = async () =>
  (await sql('SELECT name FROM migrations ORDER BY name')).map((row) => row.name);

const storage = {
  executed: appliedMigrations,
  logMigration: ({ name }) => sql('INSERT INTO migrations VALUES ($1)', [name]),
  unlogMigration: ({ name }) => sql('DELETE FROM migrations WHERE name = $1', [name]),
};

/** Each migration's default export is its SQL. All run in one transaction, by one process at a time. `only` names those to run. */
export const migrate = (only) =>
  transaction(async () => {
    await lockName('migrations');
    await sql('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');
    if (!knowsMigrations(await appliedMigrations()))
      throw new StartupError('This database was last used by a newer Putlog. Install that version or a later one.');
    await new Umzug({
      migrations: migrations.filter(({ name }) => !only || only.includes(name)),
      storage,
      logger: undefined,
    }).up();
  });
