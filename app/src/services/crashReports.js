import { PRIVATE_REPORTING } from '../../../rules/basics/crashReports.js';
import { loadSentry } from './device/sentry';

// Sentry's native halves send reports by themselves, past the filter, and no option here stops Android's about freezes.
const NATIVE_REPORTS_OFF = { enableNative: false, enableNativeNagger: false, enableAutoSessionTracking: false };

let started;

const start = async () => {
  const sentry = await loadSentry();
  sentry?.sdk.init({ dsn: sentry.dsn, ...PRIVATE_REPORTING, ...NATIVE_REPORTS_OFF });
  return sentry?.sdk;
};

/** A browser that opens with no signal cannot load Sentry. The app carries on, and tries again when it has something to report. */
export const startCrashReports = () => (started ??= start().catch(() => (started = null)));

export const reportCrash = async (error, tags) => (await startCrashReports())?.captureException(error, { tags });

export const reportFailedSync = (item, error) =>
  reportCrash(error, { where: `Syncing ${item.kind}`, code: error.code ?? 'bad_reply' });
