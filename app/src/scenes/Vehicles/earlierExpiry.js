import { invalid } from '../../../../rules/basics/refusal.js';
import { ask } from '../../components/prompts';
import { fullDate } from '../../utils/format';

export const isEarlier = (expiry, inForce) => Boolean(expiry && inForce) && expiry < inForce;

/** Resolves true to move the expiry earlier, and false to keep it. With no answer, nothing is saved. */
export const askToMoveExpiry = async ({ name, expiry, inForce, message }) => {
  const keeps = await ask({
    title: `${name}: which expiry counts?`,
    message,
    yes: `Keep ${fullDate(inForce)}`,
    no: `Change it to ${fullDate(expiry)}`,
  });
  if (keeps === null) throw invalid('Choose which expiry counts, or change the date.');
  return !keeps;
};
