#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { constants } from 'node:os';
import { Command } from 'commander';
import { StartupError } from './startupError.js';

const SETTINGS = `
Settings, read from the environment:
  PORT, HOST           where to listen (3000, 127.0.0.1)
  DATA_DIR             the folder for the embedded database and uploaded files
  BACKUP_DIR           the folder for daily backups (backups, in DATA_DIR)
  DATABASE_URL         a PostgreSQL 15+ database, in place of the embedded one
  SMTP_URL, MAIL_FROM  how to send mail; without them, sign-in codes are printed
  PUBLIC_URL           the address that people use, such as https://putlog.example.com
  TRUST_PROXY          how many proxies stand in front of the server, or their addresses
  SIGN_UP              closed, so that nobody can create another company
  FILES_GB_PER_PERSON  a firm’s room for uploads, for each person who has signed in (2)
  CLOCK_IS_RIGHT       today’s date, to overrule the log when it doubts the clock
  REQUEST_LOG          on, to print a line for each request
  SENTRY_DSN           where to send crash reports
  PHONE_APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256
                       the phone builds that may use this server’s passkeys`;

const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));

// Through `exit`, so that a half-written file is cleared away.
const exitWhenInterrupted = () => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => process.exit(128 + constants.signals[signal]));
};

// Commands import their code when they run, because settings are read on import and the demo changes them first.
const program = new Command('putlog')
  .description('Clocking, timesheets, jobs and CIS for scaffolding firms.')
  .version(version)
  .showHelpAfterError('Run putlog --help for the commands.')
  .addHelpText('after', SETTINGS);

program
  .command('serve', { isDefault: true })
  .description('serve the API and the browser app (the default)')
  .action(async () => (await import('./server.js')).serve());

program
  .command('demo [folder]')
  .description('serve a sample firm from a throwaway folder, or from one that is kept')
  .action(async (folder) => (await import('./demo/index.js')).serveDemo(folder));

program
  .command('backup <file>')
  .description('write the database and uploads to one file; the server may be running')
  .hook('preAction', exitWhenInterrupted)
  .action(async (file) => (await import('./backup/backUp.js')).backUp(file));

program
  .command('restore <file>')
  .description('load a backup into an empty database, embedded or PostgreSQL')
  .option('--replace', 'set the embedded database aside, and restore in its place')
  .hook('preAction', exitWhenInterrupted)
  .action(async (file, options) => (await import('./backup/restore.js')).restore(file, options));

try {
  await program.parseAsync();
} catch (error) {
  // Errors from the system (no such file, no space) and from the database name their cause too.
  const { syscall, severity } = error.parent ?? error;
  console.error(error instanceof StartupError || syscall || severity ? error.message : error);
  process.exit(1);
}
