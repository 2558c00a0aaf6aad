// npm runs this before it packs Putlog, which it also does to install from a git URL.
import { copyFileSync, existsSync, mkdirSync, realpathSync, rmSync, unlinkSync } from 'node:fs';
import path from 'node:path';
import { npm } from './npm.js';

// For `npm install --global git+…`, npm passes --global on to the install that should prepare its temporary clone. That swaps the
// half-installed package and its dependencies for a link to the clone, which is then deleted. So the folder is put back here.
const { _PACOTE_NO_PREPARE_: inClone, npm_config_global_prefix: prefix = '' } = process.env;
const installed = path.join(prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules', 'putlog');
const wasSwapped = inClone && existsSync(installed) && realpathSync(installed) === realpathSync('.');
if (wasSwapped) {
  unlinkSync(installed);
  mkdirSync(installed, { recursive: true });
}

if (!existsSync('node_modules/vite')) await import('./install-packages.js');
await import('./build-browser-app.js');

// Last, and from clean, as the outer npm may still have been unpacking into the folder.
if (wasSwapped) {
  rmSync(path.join(installed, 'node_modules'), { recursive: true, force: true });
  copyFileSync('package.json', path.join(installed, 'package.json'));
  npm('install --include=prod --omit=dev --no-package-lock --no-save', installed);
}
