import { groupBy, sum } from '../basics/collections.js';
import { forKind } from '../pay/kinds.js';
import { totalPence } from '../pay/lines.js';
import { atMultiplier, BASIC, TIME_AND_A_THIRD } from '../pay/payRules.js';
import { daysOf, hoursOf, lumpSum, paymentPence } from './payments.js';

/** The multipliers that BrightPay has a column for. */
export const BRIGHTPAY_HOURS = {
  100: 'Number of normal hours',
  150: 'Number of time and a half hours',
  200: 'Number of double time hours',
  125: 'Number of time and a quarter hours',
  [TIME_AND_A_THIRD]: 'Number of time and a third hours',
};

const hourly = (description) => (part) => {
  const payment = { element: 'hourly', quantity: hoursOf([part]) };
  if (part.pct in BRIGHTPAY_HOURS) return { ...payment, description, rate: part.rate_pence * 100, pct: part.pct };
  return {
    ...payment,
    description: `Overtime at ${part.pct}%`,
    rate: atMultiplier(1, part.rate_pence, part.pct, 1) * 100,
    pct: BASIC,
  };
};

const daily = (description) => (part) => ({
  element: 'daily',
  description,
  quantity: daysOf([part]),
  rate: part.rate_pence * 100,
});

const addition = (description) => (part) => lumpSum('addition', description ?? part.description, part.pence);

const PAYMENT_OF = {
  hour: hourly('Hours'),
  day: daily('Days'),
  share: addition('Price work'),
  off_hours: hourly('Paid days off'),
  off_days: daily('Paid days off'),
  top_up: addition('Holiday, up to average'),
  extra: addition(),
};

/** The payments that share one set of BrightPay's columns: an hourly rate holds all of its multipliers. */
export const brightPaySlots = (payments, element) => [
  ...groupBy(
    payments.filter((payment) => payment.element === element),
    (payment) => `${payment.rate} ${payment.description}`,
  ).values(),
];

const withAdditionsJoined = (payments) => {
  const additions = groupBy(
    payments.filter((payment) => payment.element === 'addition'),
    (payment) => payment.description,
  );
  return [
    ...payments.filter((payment) => payment.element !== 'addition'),
    ...[...additions].map(([description, alike]) => lumpSum('addition', description, sum(alike, paymentPence))),
  ];
};

/** `parts` all hold money. BrightPay maps `most` items of a kind, and what does not fit goes as the last addition. */
export const brightPayPayments = (parts, most) => {
  const isCorrection = (part) => part.correction || (part.kind === 'day' && !part.half_days);
  const each = [
    lumpSum('addition', 'Corrections to earlier pay', totalPence(parts.filter(isCorrection))),
    ...parts.filter((part) => !isCorrection(part)).map((part) => forKind(PAYMENT_OF, part)(part)),
  ];
  const payments = withAdditionsJoined(each).filter((payment) => payment.rate);

  const beyond = (element, room) => brightPaySlots(payments, element).slice(room).flat();
  const measured = [...beyond('hourly', most), ...beyond('daily', most)];
  const overflow =
    measured.length || beyond('addition', most).length ? [...measured, ...beyond('addition', most - 1)] : [];
  return withAdditionsJoined([
    ...payments.filter((payment) => !overflow.includes(payment)),
    lumpSum('addition', 'Other pay', sum(overflow, paymentPence)),
  ]);
};
