// `play` takes one of these forms through a lost reply. With `changed`, something else is typed before it is sent again.
import { expect } from '@playwright/test';
import { anEmail } from '../../../api/test/support/firm.js';
import { field, fill, signInAs, tap, text } from '../app.js';

const wrongFor = (code) => (code === '000000' ? '000001' : '000000');

const tapAndLoseReply = async ({ page, signal }, button) => {
  signal.loseNextReply();
  await tap(page, button);
  await expect(text(page, /Check your signal/).first()).toBeVisible();
  expect(signal.isDown()).toBe(true);
};

const askForCode = async ({ page, server }, email) => {
  await fill(page, 'Email', email);
  return server.codeFor(email, () => tap(page, 'Email me a code'));
};

export default [
  {
    form: 'SignIn/SignIn',
    use: 'ask for a code',
    play: async (scene) => {
      const { page, signal, server, firm, changed } = scene;
      await page.goto(`${server.url}/app/`);
      await fill(page, 'Email', firm.worker.email);
      await tapAndLoseReply(scene, 'Email me a code');
      await expect(field(page, 'Email')).toHaveValue(firm.worker.email);
      signal.restore();
      await fill(page, 'Code', await askForCode(scene, (changed ? firm.supervisor : firm.worker).email));
      await tap(page, 'Sign in');
      await expect(text(page, changed ? 'Hello, Sue' : 'Hello, Will')).toBeVisible();
    },
  },
  {
    form: 'SignIn/SignIn',
    use: 'type a code',
    play: async (scene) => {
      const { page, signal, server, firm, changed } = scene;
      await page.goto(`${server.url}/app/`);
      const code = await askForCode(scene, firm.worker.email);
      await fill(page, 'Code', code);
      await tapAndLoseReply(scene, 'Sign in');
      signal.restore();
      if (changed) {
        await fill(page, 'Code', wrongFor(code));
        await tap(page, 'Sign in');
        await expect(text(page, /That code is not right/)).toBeVisible();
        await fill(page, 'Code', code);
      }
      await tap(page, 'Sign in');
      await expect(text(page, 'Hello, Will')).toBeVisible();
      const byAnother = await firm.office.try.post('/auth/verify', { email: firm.worker.email, code });
      expect(byAnother.status).toBe(422);
    },
  },
  {
    form: 'Workforce/ProveEmail',
    use: 'prove a new email',
    play: async (scene) => {
      const { page, signal, server, firm, changed } = scene;
      const { admin, office } = firm;
      const email = anEmail();
      await admin.patch(`/users/${admin.id}`, { email });
      await signInAs(page, admin, `menu/person?id=${admin.id}`);
      const code = await server.codeFor(email, () => tap(page, 'Email me a code'));
      await fill(page, 'Code', code);
      await tapAndLoseReply(scene, 'Change my email');
      if (changed) await fill(page, 'Code', wrongFor(code));
      expect((await office.get(`/users/${admin.id}`)).email).toBe(email);

      signal.restore();
      await page.reload();
      await expect(text(page, email).first()).toBeVisible();
      await expect(text(page, /You have been signed out|needs a code/)).toHaveCount(0);
    },
  },
  {
    form: 'SignIn/ServerAddress',
    use: 'choose a server',
    play: async ({ page, server, changed }) => {
      const [first, second] = ['localhost', '127.0.0.1'].map((host) => server.url.replace('127.0.0.1', host));
      const choose = async (address) => {
        await page.goto(`${server.url}/app/`);
        await tap(page, /^Server: /);
        await fill(page, 'Server address', address);
        await tap(page, 'Use this server');
      };
      // A browser goes to that server's own page, so that page is the reply.
      await page.route(`${first}/**`, (route) => route.abort(), { times: 1 });
      await Promise.all([page.waitForEvent('requestfailed'), choose(first)]);
      await page.waitForURL(/^chrome-error/).catch(() => {});
      await choose(changed ? second : first);
      await expect(text(page, `Server: ${new URL(changed ? second : first).host}`)).toBeVisible();
    },
  },
];
