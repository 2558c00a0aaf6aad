import { fileURLToPath } from 'node:url';
import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

const BUILT = fileURLToPath(new URL('../../../app/dist', import.meta.url));

// Files under assets/ have their content's hash in their name.
const setHeaders = (response, file) =>
  response.setHeader(
    'Cache-Control',
    /[\\/]assets[\\/][^\\/]+$/.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
  );

export const browserApp = () =>
  Router()
    .use((request, response, next) => {
      // Any address without a file name is one of the app's screens.
      if (!request.path.includes('.')) request.url = '/index.html';
      next();
    })
    .use(expressStaticGzip(BUILT, { enableBrotli: true, orderPreference: ['br'], serveStatic: { setHeaders } }));
