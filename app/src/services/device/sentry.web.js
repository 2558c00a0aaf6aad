import { callApi } from '../http.js';

/** One browser build serves every server, so the DSN is asked for. */
export const loadSentry = async () => {
  const { dsn } = (await callApi('/crash-reports')).data;
  return dsn && { dsn, sdk: await import('./sentrySdk.web.js') };
};
