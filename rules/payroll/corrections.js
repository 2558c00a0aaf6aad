// A correction is shown as pieces that each multiply out: time taken back, at the rate that it was paid at; time added, at the
// present rate; and back pay on the time that stays, which has that time in `over` and the difference in `rise_pence`.
import { pick } from '../basics/collections.js';
import { kindOf } from '../pay/kinds.js';
import { amountsFrom, totalPence } from '../pay/lines.js';
import { priceOfHalfDays, priceOfMinutes } from '../pay/payRules.js';

/** What `quantity` of a line's measure comes to at `rate`. */
export const priceOf = (line, quantity, rate) =>
  kindOf(line).measure === 'minutes' ? priceOfMinutes(quantity, rate, line.pct) : priceOfHalfDays(quantity, rate);

/** For a stored line. `change` is what a run would take of it. */
export const piecesOf = (line, change) => {
  const { measure } = kindOf(line);
  if (!measure || !line.corrects) return [change];
  const [was, is] = [line[`taken_${measure}`], line[measure]];
  const former = line.former_rate_pence ?? line.rate_pence;
  const rate = is < was ? former : line.rate_pence;
  const [kept, rise] = [Math.min(was, is), line.rate_pence - former];
  const backPay = priceOf(line, kept, line.rate_pence) - priceOf(line, kept, former);
  const pieces = [
    { ...change, rate_pence: rate, pence: priceOf(line, is, line.rate_pence) - priceOf(line, was, former) - backPay },
  ];
  if (!backPay) return pieces;
  const about = pick(change, ['kind', 'pct', 'rate_pence', 'description', 'correction']);
  const premium = is === was ? change.premium_pence : 0;
  return [
    { ...pieces[0], premium_pence: change.premium_pence - premium },
    { ...about, ...amountsFrom(() => 0), over: kept, rise_pence: rise, pence: backPay, premium_pence: premium },
  ];
};

const productOf = (part) => priceOf(part, part.over || part[kindOf(part).measure], part.rise_pence ?? part.rate_pence);

/** Whether a part's quantity and rate come to its money, but for rounding. Those stored before 0.3.0 may not. */
export const multipliesOut = (part) =>
  Math.abs(productOf(part) - part.pence) <= Math.max(10, Math.abs(part.pence) / 1000);

/** The parts, each at exactly its quantity times its rate, and the pennies by which pricing shift by shift differs from that. */
export const exactly = (parts) => {
  const isRounded = (part) => kindOf(part).measure && typeof part.pence === 'number' && multipliesOut(part);
  const exact = parts.map((part) => (isRounded(part) ? { ...part, pence: productOf(part) } : part));
  return { parts: exact, rounding_pence: totalPence(parts) - totalPence(exact) };
};
