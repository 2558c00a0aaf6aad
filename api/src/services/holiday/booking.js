// What booking some holiday would do to the allowance, whether it is asked for or marked by whoever is in charge.
import { pick } from '../../../../rules/basics/collections.js';
import { unconfirmed } from '../../../../rules/basics/refusal.js';
import { dateWithin } from '../../../../rules/basics/time.js';
import { totalDays } from '../../../../rules/holiday/balance.js';
import { describeDays, describeYear } from '../../../../rules/holiday/words.js';
import { holidayYearsIn } from '../../../../rules/holiday/years.js';
import { User } from '../../models/User.js';
import { addAbsence } from '../planning/absences.js';
import { peopleInGangs } from '../rota/reach.js';
import { loadBalances } from './balances.js';
import { loadHolidaySettings } from './years.js';

export const asHoliday = (request) => ({ ...pick(request, ['user_id', 'from', 'to', 'half']), kind: 'holiday' });

/** For each person with an allowance, and each year that the absence touches: the `days` of it, and what would be left. */
export const balancesAfter = async (store, absence) => {
  const people = await store(User).all({ id: absence.user_id ?? (await peopleInGangs(store, [absence.gang_id])) });
  const withIt = (records) => ({ ...records, absences: [...records.absences, absence] });
  const isOfIt = ({ kind, date, half }) =>
    kind === 'holiday' && dateWithin(date, absence.from, absence.to) && (!absence.half || half === absence.half);
  const balances = [];
  for (const year of holidayYearsIn(await loadHolidaySettings(store), absence))
    balances.push(...(await loadBalances(store, people, year, withIt)));
  return balances
    .filter((balance) => balance.left_days !== null)
    .map((balance) => ({
      ...pick(balance, ['user_id', 'name', 'from', 'to', 'left_days']),
      days: totalDays(balance.dates.filter(isOfIt)),
    }));
};

/** A sentence for each person whom the absence takes past their allowance, or '' if there is none. */
export const describeOvertaking = async (store, absence) =>
  (await balancesAfter(store, absence))
    .filter((after) => after.days > 0 && after.left_days < 0)
    .map((after) => {
      const who = after.user_id === store.actor.id ? 'you' : after.name;
      return `This takes ${who} ${describeDays(-after.left_days)} past the allowance for ${describeYear(after)}.`;
    })
    .join('\n');

/** `addAbsence`, which with `confirmed` false also asks before going past an allowance. One yes answers both, so they are one question. */
export const addAbsenceWithinAllowance = async (store, values, { confirmed }) => {
  const overtaking = values.kind === 'holiday' && confirmed === false && (await describeOvertaking(store, values));
  const absence = await addAbsence(store, values, { confirmed }).catch((error) => {
    throw overtaking && error.code === 'unconfirmed' ? unconfirmed(`${error.message}\n${overtaking}`) : error;
  });
  if (overtaking) throw unconfirmed(overtaking);
  return absence;
};
