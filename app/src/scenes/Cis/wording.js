// What the screen and the PDF both say about a tax month.
import { pounds } from '../../../../rules/basics/money.js';
import { addDays } from '../../../../rules/basics/time.js';
import { dayName, fullDate } from '../../utils/format';

export const monthName = ({ from, to }) =>
  `${from.endsWith('-12-06') ? fullDate(from) : dayName(from, 'D MMM')} to ${fullDate(to)}`;

export const fileName = ({ from, to }) => `cis-${from}-to-${to}`;

export const ratesOf = (row) => row.rates_pct.map((rate) => `${rate}%`).join(' and ');

export const dueNotice = (summary) =>
  `The return is due by ${fullDate(summary.due_on)}. Putlog files nothing with HMRC.`;

export const NIL_MONTH = 'Nil month: no subcontractor was paid';

export const ROUNDING =
  'The return takes each subcontractor’s gross and materials rounded down to whole pounds, and the deduction with its pence.';

export const wholePounds = (pence) => pounds(pence).replace(/\.00$/, '');

/** The day before a tax month (-1), or the day after it (1). */
export const dayBeside = (month, direction) => addDays(direction < 0 ? month.from : month.to, direction);
