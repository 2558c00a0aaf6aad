import { STAGES } from './jobs.js';
import { invalid } from '../basics/refusal.js';

const ORDER = STAGES.filter((stage) => stage !== 'lost');
const NOT_YET_WON = ['lead', 'quoted'];

export const isNotYetWon = (stage) => NOT_YET_WON.includes(stage);

/** Any other job is archived instead, as is one that holds records. */
export const isDeletable = (stage) => stage === 'lead' || stage === 'lost';

/** Where a job can go from `stage`. Reopening a lost job is a move back. */
export const movesFrom = (stage) => {
  if (stage === 'lost') return { forward: [], back: NOT_YET_WON };
  const place = ORDER.indexOf(stage);
  return { forward: [ORDER[place + 1], isNotYetWon(stage) && 'lost'].filter(Boolean), back: ORDER.slice(0, place) };
};

/** 'forward' or 'back', or a refusal. */
export const directionOf = (from, to) => {
  const { forward, back } = movesFrom(from);
  if (forward.includes(to)) return 'forward';
  if (back.includes(to)) return 'back';
  if (from === 'lost') throw invalid('This job is lost. Reopen it as a lead or as quoted first.');
  if (to === 'lost') throw invalid('Only a lead or a quoted job can be marked lost.');
  throw invalid(`A job moves forward one stage at a time. Its next stage is ${forward[0].replace('_', ' ')}.`);
};
