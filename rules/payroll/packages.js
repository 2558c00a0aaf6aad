// A run as a payroll package takes it. A package multiplies hours by rate itself, so its total can be pence away from the run's.
// A payment is { element, description, quantity, rate, pct }: `quantity` in hundredths, and `rate` in hundredths of a penny.
import { byId, groupBy, sum } from '../basics/collections.js';
import { scale } from '../basics/money.js';
import { totalPence } from '../pay/lines.js';
import { BASIC } from '../pay/payRules.js';
import { payrollKey } from '../people/payrollNumbers.js';

export const PACKAGES = { brightpay: 'BrightPay', sage: 'Sage 50' };

/** What Sage is sent for each person, at most one row of each. Their payment numbers are the firm's own. */
export const SAGE_ELEMENTS = {
  basic: 'Basic hours',
  time_and_half: 'Time and a half',
  double_time: 'Double time',
  other_overtime: 'Other overtime',
  days: 'Day rate',
  extras: 'Extras',
  corrections: 'Corrections',
};

export const USUAL_SAGE_NUMBERS = Object.fromEntries(
  Object.keys(SAGE_ELEMENTS).map((element, index) => [element, index + 1]),
);

/** The multipliers that BrightPay has a column for. */
export const BRIGHTPAY_HOURS = {
  100: 'Number of normal hours',
  150: 'Number of time and a half hours',
  200: 'Number of double time hours',
};

const BRIGHTPAY_MOST_OF_A_KIND = 5;

export const paymentPence = ({ quantity, rate, pct = BASIC }) => scale(quantity * pct, rate, 1_000_000);

const hoursIn = (parts) =>
  scale(
    sum(parts, (part) => part.minutes),
    100,
    60,
  );
const daysIn = (parts) => 50 * sum(parts, (part) => part.half_days);

const lumpSum = (element, description, pence) => ({ element, description, quantity: 100, rate: pence * 100 });

// Corrections go as one sum. Back pay has no hours to multiply, and a package may refuse hours below nothing.
const sortOut = (parts) => {
  const fresh = parts.filter((part) => !part.correction && part.pence);
  const ofKind = (kind) => fresh.filter((part) => part.kind === kind);
  return {
    hours: ofKind('hour'),
    days: ofKind('day'),
    extras: ofKind('extra'),
    corrections: totalPence(parts.filter((part) => part.correction)),
  };
};

const sagePayments = (parts) => {
  const { hours, days, extras, corrections } = sortOut(parts);
  // Two rates in one element go as their average.
  const measured = (element, alike, quantity) => {
    if (!quantity) return lumpSum(element, null, totalPence(alike));
    return {
      element,
      quantity,
      rate: alike.length > 1 ? scale(totalPence(alike), 10_000, quantity) : alike[0].rate_pence * alike[0].pct,
    };
  };
  const elementOf = (part) =>
    ({ 100: 'basic', 150: 'time_and_half', 200: 'double_time' })[part.pct] ?? 'other_overtime';
  return [
    ...[...groupBy(hours, elementOf)].map(([element, alike]) => measured(element, alike, hoursIn(alike))),
    measured('days', days, daysIn(days)),
    lumpSum('extras', null, totalPence(extras)),
    lumpSum('corrections', null, corrections),
  ];
};

const brightPayHourly = (part) => {
  const payment = { element: 'hourly', quantity: hoursIn([part]) };
  if (part.pct in BRIGHTPAY_HOURS)
    return { ...payment, description: 'Hours', rate: part.rate_pence * 100, pct: part.pct };
  return {
    ...payment,
    description: `Overtime at ${part.pct}%`,
    rate: scale(part.rate_pence, part.pct, 100) * 100,
    pct: BASIC,
  };
};

/** The payments that share one set of BrightPay's columns: an hourly rate holds all three multipliers. */
export const brightPaySlots = (payments, element) => [
  ...groupBy(
    payments.filter((payment) => payment.element === element),
    (payment) => `${payment.rate} ${payment.description}`,
  ).values(),
];

const brightPayPayments = (parts) => {
  const { hours, days, extras, corrections } = sortOut(parts);
  const daily = (part) => ({
    element: 'daily',
    description: 'Days',
    quantity: daysIn([part]),
    rate: part.rate_pence * 100,
  });
  const payments = [
    ...hours.map(brightPayHourly),
    ...days.filter((part) => part.half_days).map(daily),
    lumpSum('addition', 'Corrections to earlier pay', corrections + totalPence(days.filter((part) => !part.half_days))),
    ...extras.map((part) => lumpSum('addition', part.description, part.pence)),
  ].filter((payment) => payment.rate);

  // What does not fit goes as one more addition, for which room is kept.
  const roomFor = (element) => BRIGHTPAY_MOST_OF_A_KIND - Number(element === 'addition');
  const overflow = ['hourly', 'daily', 'addition'].flatMap((element) =>
    brightPaySlots(payments, element).slice(roomFor(element)).flat(),
  );
  return [
    ...payments.filter((payment) => !overflow.includes(payment)),
    lumpSum('addition', 'Other pay', sum(overflow, paymentPence)),
  ];
};

const PAYMENTS_FOR = { sage: sagePayments, brightpay: brightPayPayments };

const problemWith = (person, layout, { byNumber, byName }) => {
  const sharer =
    person.payroll_number && byNumber.get(payrollKey(person.payroll_number)).find((other) => other !== person);
  if (sharer)
    return {
      blocks: true,
      error: `${person.name} shares payroll number ${person.payroll_number} with ${sharer.name}.`,
    };
  if (layout === 'sage' && !/^\d+$/.test(person.payroll_number ?? ''))
    return { error: `${person.name} needs their Sage employee number, in digits, as their payroll number.` };
  const isNamedOnce = /\s/.test(person.name) && byName.get(person.name.toLowerCase()).length === 1;
  if (!person.payroll_number && !isNamedOnce)
    return { error: `${person.name} needs a payroll number, as their name is not enough to match.` };
  return null;
};

/**
 * `rows` are a run's employees, and `everyone` the firm's people as they are now, so that a number can be mended afterwards.
 * Returns the `people` in the file with their payments, and the `problems` of those who cannot go in it.
 */
export const packageFor = (layout, rows, everyone) => {
  const current = byId(everyone);
  const byNumber = groupBy(everyone, (person) => payrollKey(person.payroll_number));
  const byName = groupBy(everyone, (person) => person.name.toLowerCase());
  const checked = rows
    .map((row) => ({
      row,
      person: current.get(row.user_id),
      payments: PAYMENTS_FOR[layout](row.parts).filter(paymentPence),
    }))
    .filter(({ payments }) => payments.length)
    .map((each) => ({ ...each, problem: problemWith(each.person, layout, { byNumber, byName }) }));
  const about = ({ row, person }) => ({
    user_id: person.id,
    name: person.name,
    payroll_number: person.payroll_number,
    pay_pence: row.pay_pence,
  });
  return {
    people: checked
      .filter(({ problem }) => !problem)
      .map((each) => ({ ...about(each), payments: each.payments, file_pence: sum(each.payments, paymentPence) })),
    problems: checked
      .filter(({ problem }) => problem)
      .map((each) => ({ ...about(each), blocks: false, ...each.problem })),
  };
};
