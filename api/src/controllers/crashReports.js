import { config } from '../config.js';
import { route } from '../middleware/route.js';

export default [
  route(
    'GET /crash-reports',
    { who: 'anyone', summary: 'Where the browser app sends crash reports, if anywhere' },
    () => ({
      dsn: config.SENTRY_DSN ?? null,
    }),
  ),
];
