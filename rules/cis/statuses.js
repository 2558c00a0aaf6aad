// Whether pay goes through payroll or CIS depends on the day that it was earned.
// A person's `earlier_cis` are { until, cis_status }, oldest first, and `until` is the first day of the next status.
import { byId } from '../basics/collections.js';
import { invalid } from '../basics/refusal.js';
import { addDays } from '../basics/time.js';
import { isSubcontractor } from './cis.js';

export const cisStatusOn = (person, date) =>
  (person.earlier_cis?.find((earlier) => date < earlier.until) ?? person).cis_status;

/** Whether a change to `status` makes an employee a subcontractor, or the other way round. */
export const switchesCis = (person, status) => isSubcontractor(person) !== isSubcontractor({ cis_status: status });

const hasSwitched = (person) => person.earlier_cis.some((earlier) => switchesCis(person, earlier.cis_status));

/** The person's `earlier_cis` once their status has changed on the date `from`. With no date, it was always the new one. */
export const earlierCisFrom = (person, from) => {
  if (!from && hasSwitched(person)) throw invalid('Enter their first day.', 'cis_from');
  if (!from) return [];
  const before = { until: from, cis_status: cisStatusOn(person, addDays(from, -1)) };
  return [...person.earlier_cis.filter((earlier) => earlier.until < from), before];
};

/** The same, when only the date of their last change is corrected. */
export const redatedCis = ({ earlier_cis: earlier }, from) =>
  earlier.length ? earlierCisFrom({ ...earlier.at(-1), earlier_cis: earlier.slice(0, -1) }, from) : [];

export const whoSwitchedCis = (people) => people.filter(hasSwitched);

/** Marks each item that was earned as an employee by someone now under CIS, or the other way round. */
export const markFormerPay = (people, items) => {
  const changed = byId(whoSwitchedCis(people));
  return items.map((item) => {
    const person = changed.get(item.user_id);
    return { ...item, formerly: Boolean(person) && switchesCis(person, cisStatusOn(person, item.date)) };
  });
};

/** The last status that the person had before they switched. */
export const formerStatusOf = (person) =>
  person.earlier_cis.filter((earlier) => switchesCis(person, earlier.cis_status)).pop().cis_status;
