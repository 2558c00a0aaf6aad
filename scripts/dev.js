// The demo firm, with the API restarting and the browser app reloading as their files change.
import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createServer } from 'vite';

const port = Number(process.env.PORT ?? 3000);
const apiPort = port + 1;

// One folder for the whole run, so that a restart keeps the firm and everyone's sessions.
const folder = mkdtempSync(path.join(tmpdir(), 'putlog-dev-'));
const api = spawn(process.execPath, ['--watch', '--watch-preserve-output', 'api/src/index.js', 'demo', folder], {
  env: { ...process.env, HOST: '127.0.0.1', PORT: apiPort, PUBLIC_URL: `http://localhost:${port}`, REQUEST_LOG: 'on' },
  stdio: 'inherit',
});
api.once('exit', () => {
  rmSync(folder, { recursive: true, force: true });
  process.exit();
});

process.env.PUTLOG_SERVER = `http://127.0.0.1:${apiPort}`;
const vite = await createServer({ root: 'app', clearScreen: false, server: { port, strictPort: true } });
// In place of Vite's own handler, which would exit before the API has stopped.
process.removeAllListeners('SIGTERM');
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => api.kill());
await vite.listen();
