// WebKitGTK's MiniBrowser over plain WebDriver. It is Safari's engine, from Debian's webkit2gtk-driver, and needs a display.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 60_000;
const ELEMENT = 'element-6066-11e4-a52e-4f735466cecf';

export const freePort = async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
};

/** Tries `attempt` until it stops throwing. */
export const patiently = async (attempt, giveUpAt = Date.now() + PATIENCE_MS) => {
  try {
    return await attempt();
  } catch (error) {
    if (Date.now() > giveUpAt) throw error;
    await sleep(200);
    return patiently(attempt, giveUpAt);
  }
};

// Runs in the page. Screens behind the one in front stay in the page, hidden from a screen reader.
const findInFront = (selector, pattern) => {
  const nameOf = (element) => element.getAttribute('aria-label') ?? element.textContent;
  const isInFront = (element) => !element.closest('[aria-hidden="true"]') && element.getClientRects().length > 0;
  const found = [...document.querySelectorAll(selector)].findLast(
    (element) => isInFront(element) && new RegExp(pattern).test(nameOf(element)),
  );
  if (!found) throw new Error(`Nothing matches ${pattern} in: ${document.body.innerText}`);
  return found;
};

export const openWebKit = async () => {
  const port = await freePort();
  // WebDriver cannot run a script before a page does, so the test clock reaches the browser through libfaketime.
  const [library] = String(execFileSync('faketime', ['now', 'printenv', 'LD_PRELOAD'])).split('\n');
  const seconds = globalThis.clockAheadMs / 1000;
  const clock = { LD_PRELOAD: library, FAKETIME: `${seconds < 0 ? '' : '+'}${seconds}`, DONT_FAKE_MONOTONIC: '1' };
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], { stdio: 'ignore', env: { ...process.env, ...clock } });
  await once(driver, 'spawn');

  const call = async (method, path, body) => {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, { method, body: body && JSON.stringify(body) });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${value.error}: ${value.message}`);
    return value;
  };
  await patiently(() => call('GET', '/status'));
  const { sessionId } = await call('POST', '/session', { capabilities: {} }).catch((error) => {
    driver.kill();
    throw error;
  });
  const post = (path, body = {}) => call('POST', `/session/${sessionId}${path}`, body);

  const run = (script, ...args) => post('/execute/sync', { script: `return (${script})(...arguments)`, args });
  const find = async (selector, pattern) => (await run(findInFront, selector, pattern.source))[ELEMENT];

  return {
    run,
    goTo: (url) => post('/url', { url }),
    reload: () => post('/refresh'),
    see: (pattern, selector = 'div, h1, h2') => patiently(() => find(selector, pattern)),
    tap: (pattern) =>
      patiently(async () =>
        post(`/element/${await find(':is(button, [role]):not([aria-disabled="true"])', pattern)}/click`),
      ),
    type: (pattern, text) => patiently(async () => post(`/element/${await find('input', pattern)}/value`, { text })),
    close: () => call('DELETE', `/session/${sessionId}`).finally(() => driver.kill()),
  };
};
