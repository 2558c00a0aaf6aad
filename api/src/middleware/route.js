import { notFound } from '../../../rules/basics/refusal.js';
import { id } from '../../../rules/basics/fields.js';
import { transaction } from '../db/connection.js';
import { storeFor } from '../models/store.js';
import { announce } from '../services/plumbing/live.js';
import { admit } from './access.js';
import { compress } from './compress.js';
import { actOnce, replayKeyOf } from './replay.js';
import { reply } from './reply.js';
import { validate } from './validate.js';

/**
 * Declares a route, as in `route('POST /jobs', { who: OFFICE, body: newJob, summary }, handler)`.
 *
 * who      the roles that may call it; or 'anyone'; or 'signed-in', which needs no company
 * leavers  whether a recent leaver may call it too
 * body, query   zod schemas. Path parameters are always ids
 * receive  reads a body that is not JSON, once the caller is let in
 * changes  the topics that office screens should refetch afterwards
 * replay   'stored' (the default) runs a write in a transaction and keeps its reply for a repeat;
 *          'natural' is for a handler that is atomic and recognises a repeat by itself;
 *          'never' is for a reply that holds a secret
 *
 * The handler gets { me, session, store, params, query, body, request, response } and returns the data, a Page or a Download.
 */
export const route = (signature, options, handler) => {
  if (!options.who) throw new Error(`${signature} must say who may call it.`);
  const [method, path] = signature.split(' ');
  return { signature, method: method.toLowerCase(), path, replay: 'stored', changes: [], ...options, handler };
};

const readParams = (params) =>
  Object.fromEntries(
    Object.entries(params).map(([name, value]) => {
      const parsed = id.safeParse(value);
      if (!parsed.success) throw notFound();
      return [name, parsed.data];
    }),
  );

const carryOut = (definition, call) => {
  const run = async () => {
    const result = await definition.handler(call);
    for (const topic of definition.changes) announce(call.me.company_id, topic, [call.me.id]);
    return result;
  };
  if (definition.method === 'get' || definition.replay === 'never') return run();
  const key = replayKeyOf(definition, call);
  if (key) return transaction(() => actOnce(key, run));
  return definition.replay === 'natural' ? run() : transaction(run);
};

export const mount = (app, definition) =>
  app[definition.method](
    definition.path,
    ...(definition.method === 'get' ? [compress] : []),
    async (request, response) => {
      const session = await admit(definition, request);
      const me = session?.user;
      const params = readParams(request.params);
      await definition.receive?.(request, response);
      const query = definition.query && validate(definition.query, request.query);
      const body = definition.body && validate(definition.body, request.body ?? {});
      const result = await carryOut(definition, {
        me,
        session,
        store: me && storeFor(me),
        params,
        query,
        body,
        request,
        response,
      });
      await reply(response, result, me);
    },
  );
