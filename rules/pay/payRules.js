// A firm's pay rules are dated from a Monday. A band is { after_minutes, pct }.
import { scale } from '../basics/money.js';
import { inForceOn, weekday } from '../basics/time.js';

export const DAY_KEYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

/** The days that can have bands of their own. */
export const BAND_DAYS = {
  ...{
    mon: 'Monday',
    tue: 'Tuesday',
    wed: 'Wednesday',
    thu: 'Thursday',
    fri: 'Friday',
    sat: 'Saturday',
    sun: 'Sunday',
  },
  bank_holiday: 'Bank holidays',
};

export const BASIC = 100;

/** It stands for exactly four thirds. */
export const TIME_AND_A_THIRD = 133.33;

/** `amount` × `ratePence` at `pct`, ÷ `divisor`. */
export const atMultiplier = (amount, ratePence, pct, divisor) =>
  scale(amount * Math.round(pct * 3), ratePence, 300 * divisor);

export const priceOfMinutes = (minutes, ratePence, pct = BASIC) => atMultiplier(minutes, ratePence ?? 0, pct, 60);

export const priceOfHalfDays = (halves, ratePence) => scale(halves, ratePence ?? 0, 2);

/** Every approved hour at the person's rate. */
export const NO_PAY_RULES = {
  days: {},
  week: null,
  nights: null,
  standard_break: null,
  early_minutes: 0,
  half_day_minutes: 300,
  paid_off: [],
  normal_minutes: { mon: 480, tue: 480, wed: 480, thu: 480, fri: 480 },
};

export const PAID_DAYS_OFF = {
  holiday: 'Holiday',
  bank_holiday: 'Bank holiday',
  weather: 'Rained off',
  training: 'Training',
};

export const normalMinutesOn = (rules, day) => rules.normal_minutes[DAY_KEYS[day - 1]] ?? 0;

export const payRulesOn = (datedRules, date) => inForceOn(datedRules, date) ?? NO_PAY_RULES;

export const bandsOn = (rules, date, isBankHoliday) =>
  (isBankHoliday ? rules.days.bank_holiday : null) ?? rules.days[DAY_KEYS[weekday(date) - 1]] ?? [];
