// Readers for what people type into fields. Each returns the clean value or refuses with the cause.
import { sortBy } from './collections.js';
import { invalid } from './refusal.js';
import {
  addDays,
  daysBetween,
  instantsAt,
  isSummerTime,
  londonDate,
  londonInstant,
  londonTime,
  today,
  toMs,
} from './time.js';

const pad = (number) => String(number).padStart(2, '0');

// A space may stand between thousands, but "12 50" could be 12.50 or 1,250.
const withoutSpaces = (text) => {
  if (/\d\s+(?!\d{3}(?!\d))\d/.test(text))
    throw invalid('A space between the digits is unclear. Take it out, or use a full stop.');
  return text.replace(/\s/g, '');
};

export const readMoney = (text) => {
  const bare = withoutSpaces(text.replace(/£|gbp/gi, ''));
  if (/^[-−(]/.test(bare)) throw invalid('The amount cannot be negative.');
  if (/,\d{1,2}$/.test(bare)) throw invalid('A comma before the pence is unclear. Use a full stop, as in 1,250.50.');
  if (/\.\d{3,}$/.test(bare))
    throw invalid('That has more than two digits after the full stop. Type pounds and pence, as in 12.35 or 12,345.');
  const match = /^(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d{0,2}))?$/.exec(bare);
  if (!match || !/\d/.test(bare)) throw invalid('Type an amount in pounds, such as 1,250.50.');
  return Number(match[1].replace(/,/g, '') + (match[2] ?? '').padEnd(2, '0'));
};

export const readSignedMoney = (text) => {
  const unsigned = text.replace(/^([\s£]*)[-−]/, '$1');
  return unsigned === text ? readMoney(text) : 0 - readMoney(unsigned);
};

export const readNumber = (text) => {
  const bare = withoutSpaces(text).replace('−', '-');
  if (/^-?(\d{1,3}(,\d{3})+|\d+)(\.\d*)?$|^-?\.\d+$/.test(bare)) return Number(bare.replace(/,/g, ''));
  throw invalid(
    /^-?[\d.]+,\d+$/.test(bare)
      ? 'A comma before the decimals is unclear. Use a full stop, as in 2.5.'
      : 'Type a number.',
  );
};

export const readTime = (text) => {
  if (/^\s*\d\d?[:.,]\d(?!\d)/.test(text)) throw invalid('Use two digits for the minutes, as in 7.05 or 7.30.');
  const match = /^(\d{1,2}?)(?:[:.,h ]?(\d{2})(?::00)?)?\s*(?:([ap])\.?m?\.?|hrs)?$/i.exec(text.trim());
  const [hours, minutes, half] = [Number(match?.[1]), Number(match?.[2] ?? 0), match?.[3]?.toLowerCase()];
  const contradicts = (half === 'a' && hours > 12) || (half === 'p' && hours % 24 === 0);
  if (!match || minutes > 59 || hours * 60 + minutes > 24 * 60 || contradicts)
    throw invalid('Type a time such as 07:30, 730 or 4.30pm.');
  return `${pad(half ? (hours % 12) + (half === 'p' ? 12 : 0) : hours % 24)}:${pad(minutes)}`;
};

const MONTHS = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const NEARBY_DAYS = new Map([
  ['yesterday', -1],
  ['today', 0],
  ['tomorrow', 1],
]);

const exists = (date) => new Date(date).toJSON()?.slice(0, 10) === date;

/** The dates that the text could mean: one if it has a year, or else that day last year, this year and next. */
const datesMeant = (text, now) => {
  const plain = text.trim().toLowerCase();
  if (NEARBY_DAYS.has(plain)) return [addDays(now, NEARBY_DAYS.get(plain))];
  const dayFirst = plain
    .replace(/^(\d{4})[-/](\d\d?)[-/](\d\d?)$/, '$3/$2/$1')
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,?\s+/, '');
  const match = /^(\d\d?)(?:st|nd|rd|th)?[\s/.-]+(\d\d?|[a-z]{3,})(?:[\s/.,-]+(\d{4}|\d\d))?$/.exec(dayFirst);
  if (!match) throw invalid('Type a date such as 5/1/27 or 5 Jan 2027.');
  const month = Number(match[2]) || MONTHS.findIndex((name) => name.startsWith(match[2])) + 1;
  const thisYear = Number(now.slice(0, 4));
  const years = match[3] ? [match[3].padStart(4, '20')] : [thisYear - 1, thisYear, thisYear + 1];
  const dates = years.map((year) => `${year}-${pad(month)}-${pad(match[1])}`).filter(exists);
  if (!dates.length) throw invalid('There is no such date. Put the day first, then the month.');
  return dates;
};

/** Day first, as in Britain. With no year it is the nearest such date, so "28/12" in January is last December. */
export const readDate = (text, now = today()) =>
  sortBy(datesMeant(text, now), (date) => Math.abs(daysBetween(now, date)))[0];

/** With no year it is the next such date. */
export const readUpcomingDate = (text, now = today()) => {
  const dates = datesMeant(text, now);
  return dates.find((date) => date >= now) ?? dates.pop();
};

const splitZone = (text) => {
  const [, time, zone] = /^(.*?)\s*(bst|gmt)?$/is.exec(text.trim());
  return [readTime(time), zone?.toUpperCase()];
};

export const readInstant = (date, text) => londonInstant(date, ...splitZone(text));

/** A finish typed as a time of day: one earlier than the start is taken as the next day. */
export const readFinish = (start, text) => {
  const [time, zone] = splitZone(text);
  const date = londonDate(start);
  const sameDay = time >= londonTime(start) || instantsAt(date, time).some((instant) => toMs(instant) > toMs(start));
  return londonInstant(sameDay ? date : addDays(date, 1), time, zone);
};

/** The text that `readInstant` reads back as this instant's minute. */
export const timeAsTyped = (instant) => {
  const repeated = instantsAt(londonDate(instant), londonTime(instant)).length > 1;
  return londonTime(instant) + (repeated ? ` ${isSummerTime(instant) ? 'BST' : 'GMT'}` : '');
};

export const readCoordinates = (text) => {
  const match = /^\(?(-?\d+(?:\.\d+)?)°?\s*([ns])?[\s,;]+(-?\d+(?:\.\d+)?)°?\s*([ew])?\)?$/i.exec(
    text.trim().replace(/−/g, '-'),
  );
  if (!match || Math.abs(match[1]) > 90 || Math.abs(match[3]) > 180)
    throw invalid('Type latitude then longitude, such as 53.4808, -2.2426.');
  return { lat: match[1] * (/s/i.test(match[2] ?? '') ? -1 : 1), lng: match[3] * (/w/i.test(match[4] ?? '') ? -1 : 1) };
};

/** A length of time in minutes, from hours typed as 8, 7.5 or 7:30. */
export const readHours = (text) => {
  const [, hours, minutes] = text.trim().match(/^(\d+):([0-5]\d)$/) ?? [];
  if (hours) return hours * 60 + Number(minutes);
  if (/^\s*\d+\.(15|30|45)\s*$/.test(text))
    throw invalid('That could be minutes or a decimal. Type it as 7:30 or 7.5.');
  return Math.round(readNumber(text) * 60);
};
