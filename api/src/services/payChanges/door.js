// The one door to pay. Every write that can change a pay line is made inside `changePay`.
import { stale, unconfirmed } from '../../../../rules/basics/refusal.js';
import { isAdmin, isOffice } from '../../../../rules/basics/roles.js';
import { today } from '../../../../rules/basics/time.js';
import { checkMayMove, describeMoves } from '../../../../rules/pay/moves.js';
import { followUp, transaction } from '../../db/connection.js';
import { storeFor } from '../../models/store.js';
import { reportFault } from '../plumbing/faults.js';
import { letOthersFinish } from '../plumbing/givingWay.js';
import { startMeasuring } from './measure.js';
import { holdPay, queueRepricing } from './queue.js';
import { finishRepricing, repriceSome } from './repricing.js';

const MORE_TO_MEASURE = new Error('Rolled back, to measure the next people.');

const judge = async (store, reaches, results, asks) => {
  const [moves, own] = ['moves', 'own'].map((field) => [...results.values()].flatMap((result) => result[field]));
  if (!moves.length && !own.length) return;
  const [{ until }] = await store.sql('SELECT max("to") AS until FROM pay_runs WHERE company_id = $1');
  const [isAddition, mayPayActor] = ['isAddition', 'mayPayActor'].map((mark) => reaches.every((reach) => reach[mark]));
  checkMayMove(store.actor, { moves, own, takenUntil: until, isAddition, mayPayActor });
  const question =
    asks && !isAddition && isOffice(store.actor) && describeMoves(moves.filter((move) => move.date <= today()));
  if (question) throw unconfirmed(`${question} Whatever has been paid is corrected in the next pay run.`);
};

const queue = async (store, reaches) => {
  const spans = reaches.flatMap(({ userIds, from, to }) => userIds.map((id) => ({ user_id: id, from, to })));
  if (!spans.length) return;
  await queueRepricing(store, spans);
  followUp(() => finishRepricing(store).catch((error) => reportFault(error, 'Repricing')));
};

const everyoneIn = async (store) =>
  (await store.sql('SELECT id FROM users WHERE company_id = $1 ORDER BY id')).map(({ id }) => id);

const goThrough = async (store, work, { asks, isRun, step, results }) => {
  await holdPay(store);
  if (isRun && (await repriceSome(store))) throw stale('Pay has just been changed. Check the run again in a moment.');
  const measuring = (asks || !isAdmin(store.actor)) && startMeasuring(store, step, results);
  const reaches = [];
  const affects = async (reach) => {
    reaches.push({ ...reach, userIds: [...(reach.userIds ?? (await everyoneIn(store)))].sort() });
    if (measuring) await measuring.add(reaches.at(-1));
  };
  const result = await work(Object.assign(storeFor(store.actor), { affects }));
  if (measuring && !(await measuring.finish())) throw MORE_TO_MEASURE;
  await judge(store, reaches, results, asks);
  await queue(store, reaches);
  return result;
};

/**
 * Takes the firm's pay lock, runs `work(store)`, checks that the actor may move what it moved, and queues the repricing, which
 * is done after the commit and before this resolves.
 *
 * Before each write, `work` says whose pay it could reach: `store.affects({ userIds?, from?, to? })`, with any of the marks
 * that `checkMayMove` takes. With `asks`, a change that moves approved pay is not stored, and is refused with the sum.
 * A pay run (`isRun`) starts from lines that are all up to date.
 */
export const changePay = async (store, work, options = {}) => {
  if (options.isRun) await finishRepricing(store);
  const results = new Map();
  for (let step = 0; ; step += 1) {
    try {
      return await transaction(() => goThrough(store, work, { ...options, step, results }));
    } catch (error) {
      if (error !== MORE_TO_MEASURE) throw error;
      await letOthersFinish();
    }
  }
};
