// A firm's pay rules are dated from a Monday. A band is { after_minutes, pct }.
import { inForceOn, weekday } from '../basics/time.js';

export const DAY_KEYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

export const BASIC = 100;

/** Every approved hour at the person's rate. */
export const NO_PAY_RULES = { days: {}, week: null, standard_break: null, early_minutes: 0, half_day_minutes: 300 };

export const payRulesOn = (datedRules, date) => inForceOn(datedRules, date) ?? NO_PAY_RULES;

export const bandsOn = (rules, date, isBankHoliday) =>
  (isBankHoliday ? rules.days.bank_holiday : null) ?? rules.days[DAY_KEYS[weekday(date) - 1]] ?? [];
