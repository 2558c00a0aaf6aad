// Picks up repricing that was queued by a process that then stopped, or by a migration, and prices the days off that come into view.
import { storeFor } from '../../models/store.js';
import { companiesToReprice, finishRepricing } from '../payChanges/repricing.js';

export const when = '* * * * *';

export const run = async () => {
  for (const company of await companiesToReprice()) await finishRepricing(storeFor(company));
};
