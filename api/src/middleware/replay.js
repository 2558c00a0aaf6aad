import { invalid } from '../../../rules/basics/refusal.js';
import { sql } from '../db/connection.js';
import { digest } from '../services/plumbing/digest.js';

/** What makes two requests the same write: one sender, and a create's `id` or else an Idempotency-Key. */
export const replayKeyOf = (definition, { request, session, me, body }) => {
  const sender = definition.who === 'signed-in' ? session.email : me?.id;
  const header = request.headers['idempotency-key'];
  const companyId = me?.company_id ?? null;
  const target = `${request.method} ${request.path}`;
  if (body?.id)
    return definition.replay === 'natural'
      ? null
      : { key: digest(`${sender} id ${target} ${body.id}`), request: '', companyId };
  if (!header) return null;
  // `sent_at` is stamped anew at each attempt.
  return {
    key: digest(`${sender} key ${header}`),
    request: digest(`${target} ${JSON.stringify({ ...body, sent_at: null })}`),
    companyId,
  };
};

/** Runs inside the write's transaction: a twin arriving at the same moment waits on the key, then gets the stored reply. */
export const actOnce = async ({ key, request, companyId }, run) => {
  const claimed = await sql(
    'INSERT INTO replays (key_hash, company_id, request_hash) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING RETURNING 1',
    [key, companyId, request],
  );
  if (claimed.length) {
    const result = await run();
    await sql('UPDATE replays SET reply = $2 WHERE key_hash = $1', [key, JSON.stringify(result ?? null)]);
    return result;
  }
  const [first] = await sql('SELECT request_hash, reply FROM replays WHERE key_hash = $1', [key]);
  if (first.request_hash !== request) throw invalid('That Idempotency-Key was already used for a different request.');
  return first.reply;
};
