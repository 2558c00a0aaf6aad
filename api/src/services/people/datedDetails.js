// The details of a person that are dated, and that pay depends on. Each gives the columns to store, and the first date reached.
import { forbidden } from '../../../../rules/basics/refusal.js';
import { isAdmin } from '../../../../rules/basics/roles.js';
import { inForceOn, londonDate, nowInstant, today } from '../../../../rules/basics/time.js';
import { earlierCisFrom, redatedCis, switchesCis } from '../../../../rules/cis/statuses.js';
import { withSpell } from '../../../../rules/rota/spells.js';

const isChanging = (person, change, field) => change[field] !== undefined && change[field] !== person[field];

const isNew = (person) => londonDate(person.created_at) === today();

const status = (person, change, actor) => {
  const { cis_from: from } = change;
  if (!isChanging(person, change, 'cis_status'))
    return (
      from && {
        values: { earlier_cis: redatedCis(person, from) },
        from: [from, person.earlier_cis.at(-1)?.until].sort()[0],
      }
    );
  if (!switchesCis(person, change.cis_status)) {
    const isCorrection = !from && isNew(person);
    return !isCorrection && { values: { earlier_cis: earlierCisFrom(person, from ?? today()) } };
  }
  if (person.id === actor.id && !isAdmin(actor)) throw forbidden('Only an admin can move you between payroll and CIS.');
  return { values: { earlier_cis: earlierCisFrom(person, from) }, from: from ?? null };
};

const leaving = (person, change) =>
  isChanging(person, change, 'active') && {
    values: { left_at: change.active ? null : nowInstant() },
    derived: { leavings: withSpell(person.leavings, !change.active, nowInstant()) },
    from: today(),
  };

const start = (person, change, actor) => {
  if (!isChanging(person, change, 'started_on')) return false;
  const addsToHoliday = (change.started_on ?? '') < (person.started_on ?? '');
  if (addsToHoliday && person.id === actor.id && !isAdmin(actor))
    throw forbidden('An earlier start adds to your own holiday. Only an admin can do it.');
  return { values: {}, from: null };
};

/** Their own working days on a date, or null for the firm's. */
export const workingDaysOf = (person, date) => inForceOn(person.working_weeks, date)?.days ?? null;

export const workingWeeksFrom = (weeks, days, from) => [
  ...weeks.filter((week) => from && !(week.from >= from)),
  { from, days: days && [...new Set(days)].sort() },
];

const workingDays = (person, { working_days: days, working_days_from: given }, actor) => {
  const from = given ?? (isNew(person) ? null : today());
  const isSame = String(days && [...days].sort()) === String(workingDaysOf(person, from ?? today()));
  if (days === undefined || isSame) return false;
  if (person.id === actor.id && !isAdmin(actor))
    throw forbidden('Your holiday follows your working days, so only an admin can change them.');
  return { values: { working_weeks: workingWeeksFrom(person.working_weeks, days, from) }, from };
};

/** What `change` makes of them: { values, derived, from }. `from` is null for the beginning, and undefined if no pay is reached. */
export const datedDetails = (person, change, actor) => {
  const parts = [status, leaving, start, workingDays].map((part) => part(person, change, actor)).filter(Boolean);
  const dates = parts.map((part) => part.from).filter((from) => from !== undefined);
  return {
    values: Object.assign({}, ...parts.map((part) => part.values)),
    derived: Object.assign({}, ...parts.map((part) => part.derived)),
    from: dates.includes(null) ? null : dates.sort()[0],
  };
};
