import { npm } from './npm.js';
import { whenChanged } from './stamp.js';

await whenChanged(['package-lock.json'], 'node_modules/.putlog-stamp', () => {
  console.error('Installing packages…');
  npm('ci --include=dev');
});
