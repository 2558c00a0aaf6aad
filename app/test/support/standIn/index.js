// An in-memory stand-in for the API's sign-in, clocking and approval routes. Its decisions are those of rules/,
// and api/test/standIn.test.js runs the same tests against it and the real server.
import { notFound, Refusal, signedOut } from '../../../../rules/basics/refusal.js';
import { accountRoutes } from './account.js';
import { entryRoutes } from './entries.js';

export const STAND_IN_CODE = '123456';

const reply = (status, body) =>
  new Response(JSON.stringify(body), { status, headers: { 'content-type': 'application/json' } });

/**
 * `fetch` stands in for the global one. Set `trouble` to make it misbehave:
 * { delay: a promise to wait for } | { offline: true } | { fail: 503 } | { refuse: 'A sentence' }, with an optional `on` pattern for "METHOD /path".
 */
export const createStandIn = () => {
  const data = {
    sessions: new Map(),
    companies: [],
    users: [],
    gangs: [],
    jobs: [],
    assignments: [],
    entries: [],
    code: STAND_IN_CODE,
  };
  const routes = Object.entries({ ...accountRoutes(data), ...entryRoutes(data) });

  const answer = (signature, query, { headers, body }) => {
    const id = /[0-9a-f-]{36}/.exec(signature)?.[0];
    const [, handler] = routes.find(([name]) => name === signature.replace(id, ':id')) ?? [];
    const session = data.sessions.get(new Headers(headers).get('authorization')?.slice('Bearer '.length));
    if (!session && !signature.startsWith('POST /auth/')) throw signedOut();
    if (!handler) throw notFound('address');
    return handler({ id, query, session, me: session?.user, body: body && JSON.parse(body) });
  };

  const standIn = {
    data,
    trouble: null,
    fetch: async (url, options = {}) => {
      const [, path, search] = /^\w+:\/\/[^/]+([^?]*)\??(.*)$/.exec(url);
      const signature = `${options.method ?? 'GET'} ${path}`;
      const query = Object.fromEntries(search.split('&').map((pair) => pair.split('=').map(decodeURIComponent)));
      const trouble = (standIn.trouble?.on ?? /./).test(signature) ? standIn.trouble : null;
      await trouble?.delay;
      if (trouble?.offline) throw new TypeError('Network request failed');
      // Nothing changes here but by the app's own hand, so a wait for changes lasts until the app gives it up.
      if (signature === 'GET /changes' && query.cursor)
        await new Promise((resolve, reject) => options.signal.addEventListener('abort', reject));
      try {
        if (trouble?.fail) throw new Refusal(trouble.fail, 'fault', 'Something went wrong on the server. Try again.');
        if (trouble?.refuse) throw new Refusal(422, 'invalid', trouble.refuse);
        const result = answer(signature, query, options) ?? null;
        return reply(200, { ok: true, data: result, ...(Array.isArray(result) && { next_cursor: null }) });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return reply(error.status, { ok: false, code: error.code, error: error.message, fields: error.fields });
      }
    },
  };
  return standIn;
};
