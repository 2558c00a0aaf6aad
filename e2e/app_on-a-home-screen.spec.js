import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, request as forward } from 'node:http';
import { anEmail } from '../api/test/support/firm.js';
import { button, fill, goTo, readyForOffline, signInThroughScreen, tap, text } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const asIPhone = (page, standalone) =>
  page.addInitScript(
    (value) => Object.defineProperties(navigator, { standalone: { value }, maxTouchPoints: { value: 5 } }),
    standalone,
  );

const setHidden = (page, hidden) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);

/** The server as it is, except that `release()` changes its service worker, as a new version does. */
const releasing = async (server) => {
  let worker = await readFile('app/dist/sw.js', 'utf8');
  const proxy = createServer((request, response) => {
    if (request.url === '/app/sw.js') return response.setHeader('Content-Type', 'text/javascript').end(worker);
    const { method, headers } = request;
    const onward = forward(server.url + request.url, { method, headers }, (reply) =>
      reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
    );
    return request.pipe(onward.on('error', () => response.destroy()));
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');
  return { url: `http://127.0.0.1:${proxy.address().port}`, release: () => (worker += '\n// Newer') };
};

/** A request during the handover wakes the old worker, and under a debugger Chromium never stops it for being idle. */
const expectReplaced = async (page, oldWorker) => {
  const chromium = await page.context().newCDPSession(page);
  await chromium.send('ServiceWorker.enable');
  await expect(async () => {
    const isHeldUp = await page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));
    if (isHeldUp) await chromium.send('ServiceWorker.stopAllWorkers');
    expect(await oldWorker.evaluate((worker) => worker === navigator.serviceWorker.controller)).toBe(false);
  }).toPass({ timeout: 30_000 });
};

test('an iPhone’s browser is led to the Home Screen before sign-in, and the icon is not', async ({ page, server }) => {
  await asIPhone(page, false);
  await page.goto(server.url);
  await expect(text(page, 'First, add Putlog to your Home Screen')).toBeVisible();
  await expect(button(page, 'Email me a code')).toHaveCount(0);
  await tap(page, 'Carry on in the browser');
  await signInThroughScreen(page, server, anEmail());
  await expect(button(page, 'Create company')).toBeVisible();

  const icon = await page.context().browser().newPage();
  await asIPhone(icon, true);
  await icon.goto(server.url);
  await expect(button(icon, 'Email me a code')).toBeVisible();
  await icon.close();
});

test('every icon that the page and its manifest name is a picture of that size', async ({ page, server }) => {
  await page.goto(server.url);
  const sizes = await page.evaluate(async () => {
    const manifest = await (await fetch(document.querySelector('[rel=manifest]').href)).json();
    const touch = { src: document.querySelector('[rel=apple-touch-icon]').href, sizes: '180x180' };
    const measure = async ({ src, sizes: claimed }) => {
      const { width, height } = await createImageBitmap(await (await fetch(src)).blob());
      return [claimed, `${width}x${height}`];
    };
    return Promise.all([touch, ...manifest.icons.filter(({ type }) => type === 'image/png')].map(measure));
  });
  expect(sizes).toEqual(['180x180', '192x192', '512x512', '512x512'].map((size) => [size, size]));
});

test('a browser that is too old is told so, even if it can run none of the app', async ({ page, server }) => {
  await page.goto(server.url);
  await expect(button(page, 'Email me a code')).toBeVisible();
  await expect(text(page, /too old for Putlog/)).toHaveCount(0);

  const old = await page.context().browser().newPage({ javaScriptEnabled: false });
  const html = await (await fetch(`${server.url}/app/`)).text();
  await old.route('**/app/', (route) => route.fulfill({ contentType: 'text/html', body: html.replace('1lh', '1xx') }));
  await old.goto(`${server.url}/app/`);
  await expect(old.getByText(/too old for Putlog, which needs iOS or Safari 16\.4/)).toBeVisible();
  await old.close();
});

test('a new version is taken as the app is put away, but never over a form', async ({ firm, open, server }) => {
  const site = await releasing(server);
  const page = await open({ ...firm.admin, url: site.url });
  await readyForOffline(page);
  await goTo(page, 'Jobs');
  await tap(page, /^(New job|Add a job)/);
  await fill(page, 'Client', 'Half typed');

  const oldWorker = await page.evaluateHandle(() => navigator.serviceWorker.controller);
  site.release();
  await setHidden(page, false);
  await expectReplaced(page, oldWorker);
  await setHidden(page, true);
  await setHidden(page, false);
  await expect(page.getByRole('textbox', { name: 'Client' })).toHaveValue('Half typed');

  await tap(page, 'Back');
  await tap(page, 'Leave');
  await expect(page.getByRole('textbox', { name: 'Client' })).toHaveCount(0);
  await Promise.all([page.waitForEvent('load'), setHidden(page, true)]);
  await expect(button(page, /Mill Lane/)).toBeVisible();
});

test('Take photo opens the camera without asking for it, and the signature pad fits a phone held sideways', async ({
  firm,
  open,
}) => {
  const path = `jobs/site-log-editor?jobId=${firm.job.id}`;
  const page = await open(firm.worker, { path, viewport: { width: 740, height: 340 } });
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Asked for the camera'));
  });
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Take photo')]);
  expect(await chooser.element().getAttribute('capture')).toBe('environment');
  await chooser.setFiles('app/public/icon-192.png');
  await expect(button(page, /Photo 1/)).toBeVisible();

  await tap(page, 'Add signature');
  for (const part of [page.getByRole('img', { name: 'Signature pad' }), button(page, 'Done')])
    await expect(part).toBeInViewport({ ratio: 1 });
});

test('the firm sets the reminder’s time, and a worker turns the reminder off', async ({ firm, open }) => {
  const path = 'menu/notification-settings';
  const [owner, phone] = [await open(firm.admin, { path }), await open(firm.worker, { path })];
  await tap(owner, 'Change the firm’s time');
  await fill(owner, 'Ask at', '25:00');
  await tap(owner, 'Save time');
  await expect(owner.getByRole('dialog').getByRole('alert')).toBeVisible();
  await fill(owner, 'Ask at', '16:45');
  await tap(owner, 'Save time');

  await phone.getByRole('checkbox', { name: /Still on site.*By email at 16:45/, checked: true }).click();
  await expect.poll(() => firm.worker.get('/reminders')).toMatchObject({ still_on_site: false });
  await expect(button(phone, 'Change the firm’s time')).toHaveCount(0);
});
