import express from 'express';
import { confirming, id } from '../../../rules/basics/fields.js';
import { LIMITS } from '../../../rules/basics/limits.js';
import { notFound } from '../../../rules/basics/refusal.js';
import { transaction } from '../db/connection.js';
import { storeFor } from '../models/store.js';
import { changePay } from '../services/payChanges/door.js';
import { noteWrite } from '../services/plumbing/clock.js';
import { letOthersFinish } from '../services/plumbing/givingWay.js';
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
 * amend    corrects a create whose id is known, given the usual call and `earlier`, its last reply
 * bodyBytes     the most JSON that it takes, if more than usual
 * receive  reads a body that is not JSON, once the caller is let in. It also gets { me, finished }, the last a promise
 * slow     whether it holds the database for long, and so lets taps that are under way finish first
 * movesPay whether it can change pay, and so runs inside `changePay`. With `?confirmed=false` it then stores nothing that moves
 *          approved pay, and gives the sum. As { asks: true } it does so unless `?confirmed=true`
 * datedFromToday  whether it dates anything by the server's clock, and so is refused while that looks wrong
 * changes  the topics that office screens should refetch afterwards
 * replay   'stored' (the default) runs a write in a transaction and keeps its reply for a repeat;
 *          'natural' is for a handler that is atomic and recognises a repeat by itself;
 *          'never' is for a reply that holds a secret
 *
 * The handler gets { me, session, store, params, query, body, request, response } and returns the data,
 * a Page or a Download.
 */
export const route = (signature, options, handler) => {
  if (!options.who) throw new Error(`${signature} must say who may call it.`);
  const [method, path] = signature.split(' ');
  const usual = { replay: 'stored', changes: [], bodyBytes: LIMITS.jsonBytes };
  const query = options.movesPay ? confirming.extend(options.query?.shape ?? {}) : options.query;
  return { signature, method: method.toLowerCase(), path, ...usual, ...options, query, handler };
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

const throughTheDoor = (definition, call) => {
  const { asks = false, isRun } = definition.movesPay;
  const options = { isRun, asks: !(call.query.confirmed ?? !asks) };
  return changePay(call.store, (store) => carryOut(definition, { ...call, store }), options);
};

const answer = async (definition, request, response, finished) => {
  const session = await admit(definition, request);
  const me = session?.user;
  const params = readParams(request.params);
  await definition.receive?.(request, response, { me, finished });
  const query = definition.query && validate(definition.query, request.query);
  const body = definition.body && validate(definition.body, request.body ?? {});
  if (me && definition.method !== 'get') await noteWrite(definition);
  if (definition.slow) await letOthersFinish();
  const call = { me, session, store: me && storeFor(me), params, query, body, request, response };
  const result = await (definition.movesPay ? throughTheDoor : carryOut)(definition, call);
  await reply(response, result, me);
};

export const mount = (app, definition) => {
  const first = definition.method === 'get' ? compress : express.json({ limit: definition.bodyBytes });
  app[definition.method](definition.path, first, (request, response) => {
    let finish;
    const finished = new Promise((resolve) => (finish = resolve));
    return answer(definition, request, response, finished).finally(finish);
  });
};
