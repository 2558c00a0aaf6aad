import { useState } from 'react';
import { LIMITS } from '../../../../rules/basics/limits.js';
import { MINUTE } from '../../../../rules/basics/time.js';
import { updateSession, useSession } from '../../services/session';

const isLive = (asked) => Boolean(asked) && Math.abs(Date.now() - asked.at) < LIMITS.codeMinutes * MINUTE;

/** The email that a code is awaited for. It is stored, as a phone may close the app while its owner reads their mail. */
export const useCodeStep = () => {
  const [email, setEmail] = useState(() => {
    const { codeAsked } = useSession.getState();
    return isLive(codeAsked) ? codeAsked.email : null;
  });
  const awaitCodeFor = (next) => {
    updateSession({ codeAsked: next && { email: next, at: Date.now() } });
    setEmail(next);
  };
  return [email, awaitCodeFor];
};
