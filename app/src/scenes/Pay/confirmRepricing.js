import { pounds } from '../../../../rules/basics/money.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { ask } from '../../components/prompts';
import { previewPayChange } from '../../queries/pay';
import { counted } from '../../utils/format';

const movesInWords = ({ people, more_pence: more, less_pence: less }) =>
  `This changes pay for hours already worked, for ${counted(people, 'person', 'people')}: ${[more > 0 && `${pounds(more)} more`, less > 0 && `${pounds(less)} less`].filter(Boolean).join(' and ')}. Whatever has been paid is corrected in the next pay run.`;

/** Resolves true if `change` moves nobody's pay so far, or if the admin agrees to what it moves. */
export const confirmRepricing = async (change) => {
  const moves = await previewPayChange(change);
  return !moves.people || ask({ title: 'Reprice the past?', message: movesInWords(moves), yes: 'Yes, change it' });
};

/** The same, for a form, which must stay open when the answer is no. */
export const requireRepricing = async (change) => {
  if (!(await confirmRepricing(change))) throw invalid('Nothing was changed. Give a later start, or go back.');
};
