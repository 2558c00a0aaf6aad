import { scale } from '../basics/money.js';
import { invalid } from '../basics/refusal.js';
import { addDays } from '../basics/time.js';

const RATES = { gross: 0, registered: 20, unregistered: 30 };

export const CIS_RATES = Object.values(RATES);

export const isSubcontractor = (person) => person.cis_status in RATES;

export const cisRateOf = (person) => {
  if (!isSubcontractor(person))
    throw invalid(`${person.name} has no CIS status. Set one in Workforce first.`, 'user_id');
  return RATES[person.cis_status];
};

/** What is kept back from a payment to `person`, at the rate of their status now unless one is given. Materials are not taxed. */
export const deductionFor = (person, { gross_pence: gross, materials_pence: materials }, rate = cisRateOf(person)) => {
  if (materials > gross)
    throw invalid(`${person.name}’s materials cannot be more than the gross amount.`, 'materials_pence');
  const deduction = scale(gross - materials, rate, 100);
  return { rate_pct: rate, deduction_pence: deduction, net_pence: gross - deduction };
};

/** HMRC asks for a verification number with the higher rate only. */
export const needsVerificationNumber = (row) => row.rates_pct.includes(RATES.unregistered);

/** The tax month that holds `date`, from the 6th to the 5th, and the day by which its return is due. */
export const taxMonthOf = (date) => {
  const first = `${addDays(date, -5).slice(0, 8)}06`;
  const nextMonth = addDays(first, 31).slice(0, 8);
  return { from: first, to: `${nextMonth}05`, due_on: `${nextMonth}19` };
};

/** HMRC's monthly return takes a subcontractor's gross and materials in whole pounds, rounded down. */
export const forReturn = (pence) => pence - (pence % 100);
