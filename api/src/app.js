import express from 'express';
import helmet from 'helmet';
import morgan from 'morgan';
import { config } from './config.js';
import { importFolder } from './importFolder.js';
import { browserApp } from './middleware/browserApp.js';
import { requestDeadline } from './middleware/deadline.js';
import { replyWithError, unknownRoute } from './middleware/errors.js';
import { describeApi } from './middleware/openapi.js';
import { mount } from './middleware/route.js';

export const routes = (await importFolder(new URL('./controllers/', import.meta.url))).flatMap(
  (controller) => controller.default,
);

const securityHeaders = () =>
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        'default-src': ["'self'"],
        // react-native-web writes its styles into the page.
        'style-src': ["'self'", "'unsafe-inline'"],
        'img-src': ["'self'", 'blob:', 'data:'],
        'media-src': ["'self'", 'blob:'],
        'connect-src': ["'self'", 'blob:', ...(config.SENTRY_DSN ? [new URL(config.SENTRY_DSN).origin] : [])],
        'object-src': ["'none'"],
        'base-uri': ["'none'"],
        'form-action': ["'none'"],
        'frame-ancestors': ["'none'"],
      },
    },
  });

// Only the path: a token, a code or a search is never in one.
morgan.token('path', (request) => request.originalUrl.split('?')[0]);

export const createApp = () => {
  const app = express();
  app.set('etag', false);
  app.set('x-powered-by', false);
  if (config.TRUST_PROXY) app.set('trust proxy', Number(config.TRUST_PROXY) || config.TRUST_PROXY);
  if (config.REQUEST_LOG) app.use(morgan(':date[iso] :method :path :status :response-time[0] ms'));
  app.use(securityHeaders());
  app.use(requestDeadline);
  for (const route of routes) mount(app, route);
  app.get('/openapi.json', (request, response) => response.json(describeApi(routes)));
  app.get('/', (request, response) => response.redirect('/app/'));
  app.use('/app', browserApp());
  app.use(unknownRoute);
  app.use(replyWithError);
  return app;
};
