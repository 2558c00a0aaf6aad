import { pounds } from '../../../../rules/basics/money.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { warningsOf } from '../../../../rules/hours/flags.js';
import { ask } from '../../components/prompts';
import { previewEdit } from '../../queries/entries';
import { timesAndHours } from '../../utils/entryWords';
import { dotted } from '../../utils/format';

/** Approved hours go to payroll with no second look, so an edit that raises a warning on them asks first. */
export const confirmEdit = async (entry, change) => {
  if (entry.status !== 'approved') return;
  const edited = await previewEdit(entry, change);
  const raised = warningsOf(edited).filter((warning) => !warningsOf(entry).includes(warning));
  if (!raised.length) return;
  const describe = (each) => dotted(timesAndHours(each), each.cost_pence !== null && pounds(each.cost_pence));
  const message = `${dotted(...raised)}.\n\nWas: ${describe(entry)}\nWill be: ${describe(edited)}`;
  if (
    !(await ask({ title: 'Keep these hours approved?', message, yes: 'Yes, pay them', no: 'Change it', danger: true }))
  )
    throw invalid('Check this time. Type an afternoon time as 15:00 or 3pm.', 'out_at');
};
