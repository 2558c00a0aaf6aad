import { forbidden, invalid } from '../../../../rules/basics/refusal.js';
import { isAdmin } from '../../../../rules/basics/roles.js';
import { changeCompany, getCompany } from '../company/companies.js';

// A restored backup knows nothing of runs made after it, so the next run would pay their hours again.
export const checkAgainstRestore = async (store, alreadyPaid) => {
  const company = await getCompany(store);
  if (!alreadyPaid && !company.restore_checked)
    throw invalid(
      'Putlog was restored from a backup. An admin must first confirm that no pay run was made after it, or make that run again as already paid.',
    );
  if (!alreadyPaid) return;
  if (!isAdmin(store.actor)) throw forbidden('Only an admin can mark a run as already paid.');
  if (!company.restored_from)
    throw invalid('A run is marked as already paid only to replace one that a restore lost.', 'already_paid');
  await changeCompany(store, { restore_checked: true });
};
