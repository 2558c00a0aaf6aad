import { once } from 'node:events';
import { createApp } from './app.js';
import { offerBackups } from './backup/socket.js';
import { config } from './config.js';
import { closeDatabase, openDatabase } from './db/open.js';
import { startLiveUpdates } from './services/plumbing/live.js';
import { startSchedule } from './services/plumbing/schedule.js';
import { StartupError } from './startupError.js';

// Only Express knows which forms of TRUST_PROXY it takes.
const makeApp = () => {
  try {
    return createApp();
  } catch (error) {
    if (!/^invalid (IP address|range)/.test(error.message)) throw error;
    throw new StartupError('TRUST_PROXY must be the number of proxies, such as 1, or their addresses.');
  }
};

const listen = async (app) => {
  const server = app.listen(config.PORT, config.HOST);
  await once(server, 'listening').catch((error) => {
    const cause =
      error.code === 'EADDRINUSE' ? 'the port is in use. Stop the other program or set PORT' : error.message;
    throw new StartupError(`Cannot listen on ${config.HOST}:${config.PORT}: ${cause}.`);
  });
  return server;
};

/** `prepare` runs once the database is ready, before any request. */
export const startServer = async ({ prepare } = {}) => {
  await openDatabase();
  const stopLiveUpdates = await startLiveUpdates();
  await prepare?.();
  const server = await listen(makeApp());
  const url = `http://${config.HOST.includes(':') ? `[${config.HOST}]` : config.HOST}:${server.address().port}`;
  config.PUBLIC_URL ??= url;
  const stopBackups = await offerBackups();
  const stopSchedule = await startSchedule();

  const stop = async () => {
    const closed = new Promise((resolve) => server.close(resolve));
    await Promise.all([stopLiveUpdates(), stopSchedule(), stopBackups()]);
    const sweep = setInterval(() => server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => server.closeAllConnections(), 5000);
    await closed;
    clearInterval(sweep);
    clearTimeout(deadline);
    await closeDatabase();
  };
  return { url, stop };
};

export const serve = async (options) => {
  const { url, stop } = await startServer(options);
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => (stopping ??= stop().then(() => process.exit(0))));
  console.log(`Putlog is running at ${url}/app/`);
};
