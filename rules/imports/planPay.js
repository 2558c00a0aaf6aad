import { pounds } from '../basics/money.js';
import { invalid } from '../basics/refusal.js';
import { asPersonFields, lacksRate, termsOn } from '../pay/terms.js';
import { inPlaceOf } from './outcomes.js';

/** More than a scaffolder earns in an hour, and less than in a day. */
const BETWEEN_HOUR_AND_DAY = 6000;

const FIRST_RATE = 'A first rate also covers any hours that they have already worked.';

const inWords = (terms) => {
  if (terms.basis === 'price') return 'by price';
  return lacksRate(terms) ? null : `${pounds(terms.rate_pence)} ${terms.basis === 'day' ? 'a day' : 'an hour'}`;
};

/** A rate that does not say what it is per keeps the person's basis, as long as it looks like one of that kind. */
const basisFor = ({ basis, rate_pence: pence }, present) => {
  if (basis || pence === undefined) return basis ?? present.basis;
  if (present.basis !== (pence < BETWEEN_HOUR_AND_DAY ? 'hour' : 'day'))
    throw invalid(`Say whether ${pounds(pence)} is for an hour or a day, in a column headed Per.`);
  return present.basis;
};

/** The person's pay `fields` that a row changes, if any, with `details` and `notes` for the preview. */
export const planPay = (values, person, date) => {
  const present = termsOn(person?.rates ?? [], date);
  const basis = basisFor(values, present);
  const kept = basis === present.basis ? present.rate_pence : null;
  const wanted = { basis, rate_pence: basis === 'price' ? null : (values.rate_pence ?? kept) };
  const notes = basis === 'price' && values.rate_pence ? ['They are paid by price, so the rate is not used.'] : [];
  if (basis === present.basis && wanted.rate_pence === present.rate_pence) return { details: [], notes };
  if (lacksRate(wanted) && !lacksRate(present)) throw invalid(`Give their rate by the ${basis}.`);

  const { overtime, ...fields } = asPersonFields(wanted);
  if (!person || lacksRate(wanted)) return { fields, details: [inWords(wanted) ?? `by the ${basis}`], notes };
  if (person.rates.every(lacksRate))
    return { fields, details: [inPlaceOf('Pay', null, inWords(wanted))], notes: [...notes, FIRST_RATE] };
  return { fields, details: [`${inPlaceOf('Pay', inWords(present), inWords(wanted))}, from today`], notes };
};
