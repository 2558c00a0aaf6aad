import { contentOf } from '../../../rules/basics/collections.js';
import { invalid, Refusal } from '../../../rules/basics/refusal.js';
import { sql } from '../db/connection.js';
import { digest } from '../services/plumbing/digest.js';
import { announce } from '../services/plumbing/live.js';

// Stored in place of a request's hash. Release 0.1.0 did not record what a create held.
const NOT_RECORDED = '';
const WITHDRAWN = 'withdrawn';

const hashOfKey = (sender, header) => digest(`${sender} key ${header}`);

const refuseReusedKey = () => {
  throw invalid('That Idempotency-Key was already used for a different request.');
};

/** A known id with other content is refused, unless its sender asks to amend and the route says how. */
const amendOrRefuse = async ({ amend, changes }, call, earlier) => {
  if (!amend || call.request.query.amend !== 'true')
    throw new Refusal(409, 'known_id', 'This has already been saved, with other details. Open it to check them.');
  for (const topic of changes) announce(call.me.company_id, topic, [call.me.id]);
  return amend({ ...call, earlier });
};

/** What makes two requests the same write: one sender, and an Idempotency-Key or a create's `id`. Null if it has neither. */
export const replayKeyOf = (definition, call) => {
  const { request, session, me, body } = call;
  if (body?.id && definition.replay === 'natural') return null;
  const sender = definition.who === 'signed-in' ? session.email : me?.id;
  const header = request.headers['idempotency-key'];
  const companyId = me?.company_id ?? null;
  const target = `${request.method} ${request.path}`;
  const byHeader = header && {
    hash: hashOfKey(sender, header),
    // `sent_at` is stamped anew at each attempt.
    request: digest(`${target} ${JSON.stringify({ ...body, sent_at: null })}`),
    companyId,
    whenDifferent: refuseReusedKey,
  };
  const byId = body?.id && {
    hash: digest(`${sender} id ${target} ${body.id}`),
    request: digest(contentOf(body)),
    companyId,
    whenDifferent: (earlier) => amendOrRefuse(definition, call, earlier),
  };
  const keys = [byHeader, byId].filter(Boolean);
  return keys.length ? keys : null;
};

/** Takes the key and returns nothing, or returns the write that has it. A write that is still at work is waited for. */
const claim = async ({ hash, request, companyId }) => {
  const claimed = await sql(
    'INSERT INTO replays (key_hash, company_id, request_hash) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING RETURNING 1',
    [hash, companyId, request],
  );
  if (claimed.length) return undefined;
  return (await sql('SELECT request_hash, reply FROM replays WHERE key_hash = $1 FOR UPDATE', [hash]))[0];
};

/** Runs inside the write's transaction: a twin arriving at the same moment waits on the key, then gets the stored reply. */
export const actOnce = async ([key, ...otherKeys], run) => {
  if (!key) return run();
  const first = await claim(key);
  if (first && [key.request, NOT_RECORDED].includes(first.request_hash)) return first.reply;
  const result = await (first ? key.whenDifferent(first.reply) : actOnce(otherKeys, run));
  await sql('UPDATE replays SET request_hash = $2, reply = $3 WHERE key_hash = $1', [
    key.hash,
    key.request,
    JSON.stringify(result ?? null),
  ]);
  return result;
};

/** What became of the caller's write with this Idempotency-Key. One that has not arrived is withdrawn, so the answer is final. */
export const outcomeOfWrite = async ({ session, me }, header) => {
  for (const sender of [me?.id, session.email].filter(Boolean)) {
    const first = await claim({
      hash: hashOfKey(sender, header),
      request: WITHDRAWN,
      companyId: me?.company_id ?? null,
    });
    if (first && first.request_hash !== WITHDRAWN) return { done: true, reply: first.reply };
  }
  return { done: false };
};
