import { forbidden, invalid } from '../../../../rules/basics/refusal.js';
import { isAdmin } from '../../../../rules/basics/roles.js';
import { getCompany } from '../company/companies.js';

// A restored backup knows nothing of runs made after it, so the next run would pay their hours again.
// Making one again does not end the wait, as there may have been several. Only an admin's answer does.
export const checkAgainstRestore = async (store, alreadyPaid) => {
  const company = await getCompany(store);
  if (!alreadyPaid && !company.restore_checked)
    throw invalid(
      'Putlog was restored from a backup. An admin must first make each lost pay run again as already paid, then confirm on Home that none is missing.',
    );
  if (!alreadyPaid) return;
  if (!isAdmin(store.actor)) throw forbidden('Only an admin can mark a run as already paid.');
  if (!company.restored_from)
    throw invalid('A run is marked as already paid only to replace one that a restore lost.', 'already_paid');
};
