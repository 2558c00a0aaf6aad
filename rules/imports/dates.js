import dayjs from 'dayjs';
import { invalid } from '../basics/refusal.js';
import { addDays } from '../basics/time.js';
import { readDate } from '../basics/typed.js';
import { textOf } from './cells.js';

const EXCEL_DAY_ZERO = '1899-12-30';
const DAY_NUMBER = /^[3-7]\d{4}(\.\d+)?$/;
const TIME_OF_DAY = /[ T]\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?$/i;
const MONTH_NAME_FIRST = /^([a-z]{3,})\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})$/i;
const IN_FIGURES = /^(\d\d?)[/.-](\d\d?)[/.-]\d/;

const firstTwoFigures = (text) => IN_FIGURES.exec(text)?.slice(1).map(Number) ?? [];

const hasDayFirst = (text) => firstTwoFigures(text)[0] > 12;

/** Such as 01/25/2027, which can only be American. */
const hasMonthFirst = (text) => {
  const [first, second] = firstTwoFigures(text);
  return first <= 12 && second > 12;
};

/** Such as 04/01/2027, which is another day with the month first. */
const readsBothWays = (text) => {
  const [first, second] = firstTwoFigures(text);
  return first <= 12 && second <= 12 && first !== second;
};

/** Day first, and with its year: a sheet may be of any age, so "this year" would be a guess. */
const readSheetDate = (text) => {
  if (DAY_NUMBER.test(text)) return addDays(EXCEL_DAY_ZERO, Math.floor(Number(text)));
  const typed = text.replace(TIME_OF_DAY, '').replace(MONTH_NAME_FIRST, '$2 $1 $3');
  const date = readDate(typed, '2028-06-01');
  if (date !== readDate(typed, '2048-06-01')) throw invalid('Give the year too, as in 5/1/27.');
  return date;
};

/** Returns `read` for the dates in one field. If none shows which way round they are, the `notes` say how they are read. */
export const dateColumn = (records, field) => {
  const dates = records.map(({ cells }) => textOf(cells[field]));
  const [american, unclear] = [records[dates.findIndex(hasMonthFirst)], dates.find(readsBothWays)];
  const read = (text) => {
    if (american && readsBothWays(text))
      throw invalid(`Row ${american.row} has the month first, so this date is unclear. Write dates day first.`);
    return readSheetDate(text);
  };
  const isAssumed = unclear && !american && !dates.some(hasDayFirst);
  return { read, notes: isAssumed ? [`Dates such as ${unclear} are read with the day first.`] : [] };
};

export const dateInWords = (date) => dayjs(`${date}T12:00`).format('D MMM YYYY');
