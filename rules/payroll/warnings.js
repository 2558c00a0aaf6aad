import { kindOf } from '../pay/kinds.js';
import { isUnpricedLine } from '../pay/lines.js';

const UNUSUAL_PCT = 40;
const UNUSUAL_PENCE = 10_000;

/** Corrections aside. A row of corrections alone is not a week, and one with hours still to approve is bound to be short. */
export const isUnusual = ({
  pay_pence: pay,
  corrections_pence: corrections,
  usual_pence: usual,
  has_hours_left: isPartial,
}) => {
  const over = pay - corrections - usual;
  return (
    Boolean(usual) &&
    pay !== corrections &&
    (isPartial ? over : Math.abs(over)) > Math.max(UNUSUAL_PENCE, (usual * UNUSUAL_PCT) / 100)
  );
};

// Before there were prices, price work was paid as an extra.
const paysForWork = (part) =>
  part.pence !== 0 && (kindOf(part).wage || (part.kind === 'extra' && /price/i.test(part.description)));

const hasHoursButNoPay = ({ minutes, pay_pence: pay, parts }) =>
  minutes > 0 && (parts ? parts.some(isUnpricedLine) || !parts.some(paysForWork) : pay === 0);

const APPLIES = {
  no_pay: hasHoursButNoPay,
  minimum_wage: (row) => row.below_minimum?.length > 0,
  share_without_hours: (row) => row.shares_without_hours?.length > 0,
  below_nothing: (row) => row.pay_pence < 0,
  subs_waiting: (row) => row.subs_waiting_pence > 0,
  unusual: isUnusual,
};

export const warningKindsOf = (row) => Object.keys(APPLIES).filter((kind) => APPLIES[kind](row));
