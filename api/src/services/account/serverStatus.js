import { TOPIC } from '../../../../rules/basics/topics.js';
import { readServerState } from '../../db/serverState.js';
import { recordAuditEvents } from '../../models/audit.js';
import { getCompany } from '../company/companies.js';
import { isClockInDoubt } from '../plumbing/clock.js';
import { announce } from '../plumbing/live.js';

export const describeServer = async () => {
  const state = await readServerState();
  return { backed_up_at: state.backed_up_at, backup_failure: state.backup_failure, clock_in_doubt: isClockInDoubt() };
};

export const lastRestore = async () => ({ restored_at: (await readServerState()).restored_at });

export const confirmNoRunWasLost = async (store) => {
  const companyId = store.actor.company_id;
  const changed = await store.sql(
    'UPDATE companies SET restore_checked = true WHERE id = $1 AND NOT restore_checked RETURNING 1',
  );
  if (changed.length) {
    const change = { before: { restore_checked: false }, after: { restore_checked: true } };
    await recordAuditEvents(store.actor, [{ entity: 'company', entity_id: companyId, action: 'changed', ...change }]);
    announce(companyId, TOPIC.company);
  }
  return getCompany(store);
};
