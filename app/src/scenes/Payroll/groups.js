import { rowsIn, totalsOf } from '../../../../rules/payroll/run.js';

export const GROUPS = { employees: 'Employees', cis: 'CIS subcontractors' };

/** The groups that have anyone in a run: { id, name, rows, minutes, pay_pence }. */
export const groupsOf = (run) =>
  Object.entries(GROUPS)
    .map(([id, name]) => ({ id, name, rows: rowsIn(run.rows, id) }))
    .filter((group) => group.rows.length)
    .map((group) => ({ ...group, ...totalsOf(group.rows) }));
