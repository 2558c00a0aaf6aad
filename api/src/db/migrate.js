import { Umzug } from 'umzug';
import { importFolder } from '../importFolder.js';
import { log } from '../log.js';
import { StartupError } from '../startupError.js';
import { lockName, sql, transaction } from './connection.js';

const PROGRESS_MS = 5000;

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

/** Runs `work`, and says every few seconds that it is still going. */
const withProgress = async (doing, work) => {
  const startedAt = performance.now();
  const report = () => log(`${doing}: ${Math.round((performance.now() - startedAt) / 1000)} s so far.`);
  const timer = setInterval(report, PROGRESS_MS);
  return work().finally(() => clearInterval(timer));
};

const announced = ({ name, up }) => ({
  name,
  up: () => {
    log(`Upgrading the database: ${name}. It is safe to stop, and starts again next time.`);
    return withProgress(name, up);
  },
});

/** Each migration's default export is its SQL. All run in one transaction, by one process at a time. `only` names those to run. */
export const migrate = (only) =>
  transaction(async () => {
    await withProgress('Waiting for another process to upgrade the database', () => lockName('migrations'));
    await sql('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');
    const applied = await appliedMigrations();
    if (!knowsMigrations(applied))
      throw new StartupError('This database was last used by a newer Putlog. Install that version or a later one.');
    const wanted = migrations.filter(({ name }) => !only || only.includes(name));
    await new Umzug({ migrations: applied.length ? wanted.map(announced) : wanted, storage, logger: undefined }).up();
  });
