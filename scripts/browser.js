import which from 'which';

/** Playwright's launch options: the Chromium in CHROMIUM_PATH or on PATH, or else Playwright's own. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true }) ?? undefined,
  args: ['--use-fake-device-for-media-stream', '--disable-quic'],
};

/** The same, with Chromium's headless shell if it is on PATH. It starts pages much sooner, but has no microphone. */
export const quickLaunchOptions = {
  ...launchOptions,
  executablePath:
    process.env.CHROMIUM_PATH ??
    which.sync('chromium-headless-shell', { nothrow: true }) ??
    launchOptions.executablePath,
  // A test's page is gone before optimising its code would pay, and no core is free for helper threads.
  args: [...launchOptions.args, '--js-flags=--no-opt --no-maglev --single-threaded'],
};
