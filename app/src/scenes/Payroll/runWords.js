import { groupBy } from '../../../../rules/basics/collections.js';
import { pounds } from '../../../../rules/basics/money.js';
import { warningKindsOf } from '../../../../rules/payroll/warnings.js';
import { ABSENCE_KINDS } from '../../../../rules/rota/absences.js';
import { siteName } from '../../../../rules/basics/siteName.js';
import { dayName } from '../../utils/format';

const describeDay = ({ date, half_days: halves }) =>
  `${dayName(date)}${Math.abs(halves) === 1 ? ' (half)' : ''}${halves < 0 ? ' (taken back)' : ''}`;

/** "Sick Mon 4 Jan, Tue 5 Jan", for each kind of day off that Putlog has not paid. */
export const unpaidDaysOf = (row) =>
  [...groupBy(row.unpaid_days ?? [], (day) => day.kind)].map(
    ([kind, days]) => `${ABSENCE_KINDS[kind]}${kind === 'sick' ? '' : ', unpaid,'} ${days.map(describeDay).join(', ')}`,
  );

const WARNINGS = {
  no_pay: () => 'Hours but no pay: they need a rate, or a price',
  minimum_wage: (row) =>
    row.below_minimum.map(
      (week) =>
        `Below the minimum wage in the week of ${dayName(week.week_start, 'D MMM')}: ${pounds(week.hourly_pence)} an hour, against ${pounds(week.least_pence)}`,
    ),
  share_without_hours: (row) =>
    row.shares_without_hours.map((site) => `A share at ${siteName(site)} has no approved hours behind it`),
  below_nothing: () => 'Less than nothing',
  subs_waiting: (row) => `${pounds(row.subs_waiting_pence)} of subs waits for a later run`,
  unusual: (row) => `Far from their usual ${pounds(row.usual_pence)} a week`,
};

export const warningsOf = (row) => warningKindsOf(row).flatMap((kind) => WARNINGS[kind](row));
