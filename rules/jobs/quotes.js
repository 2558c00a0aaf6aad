import { sum } from '../basics/collections.js';
import { scale } from '../basics/money.js';
import { invalid } from '../basics/refusal.js';
import { isNotYetWon } from './stages.js';

/** What each status can become. Rejecting an accepted quote makes way for a revised one. */
export const QUOTE_MOVES = {
  draft: ['sent', 'accepted', 'rejected'],
  sent: ['accepted', 'rejected'],
  accepted: ['rejected'],
  rejected: [],
};

// A quantity has at most four decimal places, so it is multiplied as a whole number of ten-thousandths.
const PARTS = 10_000;
const partsOf = (qty) => Math.round(qty * PARTS);

export const isExactQuantity = (qty) => partsOf(qty) / PARTS === qty;

export const lineTotal = (line) => scale(partsOf(line.qty), line.unit_pence, PARTS);

export const quoteTotal = (lines) => sum(lines, lineTotal);

/** What changes on a job when its quote is given `status`, or a refusal. An agreed value stays unless `replaceValue`. */
export const effectOnJob = (job, quote, status, replaceValue) => {
  if (!QUOTE_MOVES[quote.status].includes(status))
    throw invalid(`This quote is ${quote.status}, so it cannot be marked ${status}. Revise it to make a new version.`);
  if (status === 'rejected') return {};
  if (job.archived) throw invalid('This job is archived. Restore it first.');
  if (job.stage === 'lost') throw invalid('This job is lost. Reopen it first.');
  if (status === 'sent') return job.stage === 'lead' ? { stage: 'quoted' } : {};
  return {
    stage: isNotYetWon(job.stage) ? 'won' : job.stage,
    agreed_value_pence: replaceValue ? quote.total_pence : (job.agreed_value_pence ?? quote.total_pence),
  };
};
