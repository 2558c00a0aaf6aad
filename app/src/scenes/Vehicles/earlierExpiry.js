import { invalid } from '../../../../rules/basics/refusal.js';
import { ask } from '../../components/prompts';
import { fullDate } from '../../utils/format';

export const isEarlier = (expiry, inForce) => Boolean(expiry && inForce) && expiry < inForce;

/** Resolves true to move the expiry earlier, and false to keep it. With no answer, nothing is saved. */
export const askToMoveExpiry = async ({ name, expiry, inForce, message }) => {
  const answer = await ask({
    title: `${name}: use an earlier expiry?`,
    message,
    yes: `Change it to ${fullDate(expiry)}`,
    no: `Keep ${fullDate(inForce)}`,
  });
  if (answer === null) throw invalid('Choose which expiry counts, or change the date.');
  return answer;
};
