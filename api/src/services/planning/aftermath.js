import { unique } from '../../../../rules/basics/collections.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { Gang } from '../../models/Gang.js';
import { reviewWeeks } from '../hours/review.js';
import { announce } from '../plumbing/live.js';
import { everInGangs, withSupervisors } from '../rota/reach.js';

/** Tells the people whose plan has changed, and reviews the weeks whose flags or pay it may alter. */
export const planChanged = async (store, topic, { gangIds = [], userIds = [], from, to }) => {
  const everyone = unique([...userIds, ...(await everInGangs(store, gangIds))]);
  announce(store.actor.company_id, topic, await withSupervisors(store, everyone));
  await reviewWeeks(store, { userIds: everyone, from, to });
};

export const getLiveGang = async (store, id) => {
  const gang = await store(Gang).get(id);
  if (gang.disbanded_on) throw invalid(`${gang.name} has been disbanded.`, 'gang_id');
  return gang;
};
