#!/usr/bin/env node
import { Command } from 'commander';
import { StartupError } from './startupError.js';

// Commands import their code when they run, because settings are read on import and the demo changes them first.
const program = new Command('putlog').description('Clocking, timesheets, jobs and CIS for scaffolding firms.');

program
  .command('serve', { isDefault: true })
  .description('serve the API and the browser app')
  .action(async () => (await import('./server.js')).serve());

program
  .command('demo')
  .description('serve a sample firm from a throwaway folder')
  .action(async () => (await import('./demo/index.js')).serveDemo());

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
