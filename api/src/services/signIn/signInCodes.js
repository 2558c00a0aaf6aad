import { randomInt, randomUUID } from 'node:crypto';
import { LIMITS } from '../../../../rules/basics/limits.js';
import { invalid, tooMany, unavailable } from '../../../../rules/basics/refusal.js';
import { lockName, sql, transaction } from '../../db/connection.js';
import { digest } from '../plumbing/digest.js';
import { reportFault } from '../plumbing/faults.js';
import { mailCode } from '../plumbing/mail.js';

/** The limits are counted in the database, so that they hold across API processes. */
export const issueCode = (email, address) =>
  transaction(async () => {
    await lockName(`codes to ${email}`);
    await lockName(`codes from ${address}`);
    const [recent] = await sql(
      `SELECT (SELECT count(*) FROM sign_in_codes WHERE email = $1 AND created_at > now() - interval '15 minutes') AS for_email,
              (SELECT count(*) FROM sign_in_codes WHERE address = $2 AND created_at > now() - interval '1 hour') AS for_address`,
      [email, address],
    );
    if (recent.for_email >= LIMITS.codesPerEmail)
      throw tooMany('Too many codes have been sent to that email. Use the last one, or wait 15 minutes.');
    if (recent.for_address >= LIMITS.codesPerAddress)
      throw tooMany('Too many codes have been asked for from this network. Try again in an hour.');
    const [id, code] = [randomUUID(), String(randomInt(1_000_000)).padStart(6, '0')];
    await sql('INSERT INTO sign_in_codes (id, email, address, code_hash) VALUES ($1, $2, $3, $4)', [
      id,
      email,
      address,
      digest(email + code),
    ]);
    return { id, code };
  });

export const sendCode = async (email, address) => {
  const { id, code } = await issueCode(email, address);
  try {
    await mailCode(email, code);
  } catch (error) {
    reportFault(error, 'Sending a sign-in code');
    await sql('DELETE FROM sign_in_codes WHERE id = $1', [id]);
    throw unavailable('The email could not be sent. Try again in a minute.');
  }
};

/** Only the newest code counts. One statement takes the guess, so guesses made at once cannot pass the limit. */
export const redeemCode = async (email, code) => {
  const [attempt] = await sql(
    `UPDATE sign_in_codes SET guesses = guesses + 1, used = (code_hash = $2)
     WHERE id = (SELECT id FROM sign_in_codes WHERE email = $1 ORDER BY created_at DESC LIMIT 1)
       AND NOT used AND guesses < $3 AND created_at > now() - make_interval(mins => $4)
     RETURNING used`,
    [email, digest(email + code), LIMITS.codeGuesses, LIMITS.codeMinutes],
  );
  if (!attempt) throw invalid('That code no longer works. Ask for a new one.', 'code');
  if (!attempt.used) throw invalid('That code is not right. Check the newest email.', 'code');
};
