import { whenChanged } from './stamp.js';

const SOURCES = [
  'app/src',
  'app/public',
  'app/index.html',
  'app/index.web.js',
  'app/vite.config.js',
  'rules',
  'package-lock.json',
];

await whenChanged(SOURCES, 'app/dist/.stamp', async () => {
  // On standard error, so that `npm pack` prints only the tarball's name.
  console.error('Building the browser app…');
  const { build } = await import('vite');
  await build({ root: 'app', logLevel: 'warn' });
});
