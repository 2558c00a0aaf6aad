import { execSync } from 'node:child_process';

// An outer npm command hands down its own options, such as --global.
const OPTIONS = '--no-global --location=project --no-dry-run --ignore-scripts --no-audit --no-fund --loglevel=error';

/** Runs an npm install command for one folder. It prints on standard error, so that `npm pack` prints only the tarball's name. */
export const npm = (command, cwd) => execSync(`npm ${command} ${OPTIONS}`, { cwd, stdio: ['ignore', 2, 2] });
