import { RateLimiterMemory } from 'rate-limiter-flexible';
import { LIMITS } from '../../../rules/basics/limits.js';
import { forbidden, Refusal, signedOut, tooMany } from '../../../rules/basics/refusal.js';
import { findSession } from '../services/signIn/sessions.js';

const calls = new RateLimiterMemory({ points: LIMITS.callsPerMinute, duration: 60 });

/** The caller's session, or a refusal. Role and `active` are read afresh every time. */
export const admit = async ({ who, leavers }, request) => {
  if (who === 'anyone') return null;
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const session = token && (await findSession(token));
  if (!session) throw signedOut();
  const { user } = session;
  await calls.consume(user?.id ?? session.email).catch(() => {
    throw tooMany('That is too many requests. Wait a minute and try again.');
  });
  if (user && !user.active && !leavers) throw new Refusal(403, 'left', 'You no longer work for this company.');
  if (who === 'signed-in') return session;
  if (!user) throw forbidden('Create or join a company first.');
  if (!who.includes(user.role)) throw forbidden();
  return session;
};
