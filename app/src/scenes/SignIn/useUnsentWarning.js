import { ask } from '../../components/prompts';
import { useOutbox } from '../../queries/outbox';
import { counted } from '../../utils/format';

/** Returns a function that resolves true if nothing is unsent, or if the person will leave it behind. It takes `ask`'s wording. */
export const useUnsentWarning = () => {
  const { items } = useOutbox();
  return async (wording) =>
    !items.length || ask({ title: `${counted(items.length, 'thing')} not sent yet`, danger: true, ...wording });
};
