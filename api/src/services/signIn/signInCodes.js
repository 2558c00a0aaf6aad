// One network address can use only part of an email's allowance of codes and guesses, so it cannot shut the owner out.
// The limits are counted in the database, so that they hold across API processes.
import { randomInt, randomUUID } from 'node:crypto';
import { unique } from '../../../../rules/basics/collections.js';
import { LIMITS } from '../../../../rules/basics/limits.js';
import { invalid, Refusal, tooMany, unavailable } from '../../../../rules/basics/refusal.js';
import { lockName, sql, transaction } from '../../db/connection.js';
import { digest } from '../plumbing/digest.js';
import { mailCode } from '../plumbing/mail.js';
import { presentHolderOf } from './holders.js';

const WINDOW_MINUTES = 15;

// A code that is dated in the future was made while the clock was wrong, and counts for nothing.
const madeInLast = (minutes) =>
  `created_at > now() - make_interval(mins => ${minutes}) AND created_at < clock_timestamp() + interval '1 minute'`;

const checkRoomForCode = async (email, address) => {
  const [recent] = await sql(
    `SELECT count(*) AS to_email, count(*) FILTER (WHERE address = $2) AS to_email_from_here,
       (SELECT count(*) FROM sign_in_codes WHERE address = $2 AND ${madeInLast(60)}) AS from_here
     FROM sign_in_codes WHERE email = $1 AND ${madeInLast(WINDOW_MINUTES)}`,
    [email, address],
  );
  if (recent.to_email_from_here >= LIMITS.codesPerEmail || recent.to_email >= LIMITS.codesPerEmailFromAnywhere) {
    const message = 'Too many codes have been sent to that email. Use the last one, or wait 15 minutes.';
    throw new Refusal(429, 'too_many', message, { code: message });
  }
  if (recent.from_here >= LIMITS.codesPerAddress)
    throw tooMany('Too many codes have been asked for from this network. Try again in an hour.');
};

export const issueCode = (email, address) =>
  transaction(async () => {
    await lockName(`codes to ${email}`);
    await lockName(`codes from ${address}`);
    await checkRoomForCode(email, address);
    const [id, code] = [randomUUID(), String(randomInt(1_000_000)).padStart(6, '0')];
    await sql('INSERT INTO sign_in_codes (id, email, address, code_hash, holder_id) VALUES ($1, $2, $3, $4, $5)', [
      id,
      email,
      address,
      digest(email + code),
      await presentHolderOf(email),
    ]);
    return { id, code };
  });

export const sendCode = async (email, address) => {
  const { id, code } = await issueCode(email, address);
  if ((await mailCode(email, code)) === 'sent') return;
  await sql('DELETE FROM sign_in_codes WHERE id = $1', [id]);
  throw unavailable('The email could not be sent. Try again in a minute.');
};

/** A code takes five guesses from the address that asked for it, and five from all others together. */
const takesGuessFrom = (address, code) => {
  const isAsker = (other) => other === code.address;
  const misses = code.missed_from.filter((other) => isAsker(other) === isAsker(address));
  return code.live && misses.length < LIMITS.codeGuesses;
};

const guessesLeft = (address, codes) => {
  const misses = codes.flatMap((code) => code.missed_from);
  const fromHere = misses.filter((other) => other === address);
  return Math.min(LIMITS.guessesPerEmail - fromHere.length, LIMITS.guessesPerEmailFromAnywhere - misses.length);
};

/** Returns the code, or a refusal: throwing that would undo the count of wrong guesses. */
const takeGuess = async ({ email, code: guess, attempt }, address) => {
  const attemptHash = attempt && digest(attempt);
  await lockName(`codes to ${email}`);
  // Far enough back that a guess made in a code's last moment still counts for the whole window.
  const codes = await sql(
    `SELECT id, holder_id, address, code_hash, missed_from, (NOT used OR used_by = $2) AND ${madeInLast(LIMITS.codeMinutes)} AS live
     FROM sign_in_codes WHERE email = $1 AND ${madeInLast(LIMITS.codeMinutes + WINDOW_MINUTES)} ORDER BY seq DESC`,
    [email, attemptHash],
  );
  const newest = unique([codes.find((code) => code.address === address), codes[0]]).filter(Boolean);
  const open = newest.filter((code) => takesGuessFrom(address, code));
  if (!open.length) return invalid('That code no longer works. Ask for a new one.', 'code');
  const left = guessesLeft(address, codes);
  if (left <= 0) return tooMany('Too many wrong codes have been tried. Use a passkey, or wait 25 minutes.');

  const tried = open.slice(0, left);
  const right = tried.find((code) => code.code_hash === digest(email + guess));
  if (right) {
    await sql('UPDATE sign_in_codes SET used = true, used_by = $2 WHERE id = $1', [right.id, attemptHash]);
    return right;
  }
  await sql('UPDATE sign_in_codes SET missed_from = array_append(missed_from, $2) WHERE id = ANY ($1)', [
    tried.map((code) => code.id),
    address,
  ]);
  return invalid('That code is not right. Check the newest email.', 'code');
};

/**
 * The newest code works, and so does the newest that was asked for from `address`.
 * It works once, except for the same `attempt`, a secret of its sender's, who may not have had the reply.
 * Returns what it proves: { email, holderId }.
 */
export const redeemCode = async (answer, address) => {
  const outcome = await transaction(() => takeGuess(answer, address));
  if (outcome instanceof Refusal) throw outcome;
  return { email: answer.email, holderId: outcome.holder_id };
};
