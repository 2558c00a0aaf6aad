import { PRIVATE_REPORTING } from '../../../../rules/basics/crashReports.js';
import { config } from '../../config.js';
import { logTrouble } from '../../log.js';

const sentry = config.SENTRY_DSN ? await import('@sentry/node') : null;

// The default integrations would watch requests and queries. With these two, an unhandled error still stops the process.
sentry?.initWithoutDefaultIntegrations({
  ...PRIVATE_REPORTING,
  dsn: config.SENTRY_DSN,
  integrations: [sentry.onUncaughtExceptionIntegration(), sentry.onUnhandledRejectionIntegration({ mode: 'strict' })],
});

/** Reports a fault that is not the caller's. The log gets only the message and the stack: a database error also carries its values. */
export const reportFault = (error, where) => {
  logTrouble(`${where}: ${error.message}\n${error.stack}`);
  sentry?.captureException(error, { tags: { where, code: (error.parent ?? error).code } });
};
