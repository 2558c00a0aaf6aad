import { Platform } from 'react-native';
import { twoPlaces } from '../../../../rules/basics/money.js';
import { addDays, today } from '../../../../rules/basics/time.js';
import {
  readCoordinates,
  readDate,
  readUpcomingDate,
  readMoney,
  readNumber,
  readSignedMoney,
  readTime,
} from '../../../../rules/basics/typed.js';
import { dayName } from '../../utils/format';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };
const DIGITS_AND_MARKS = { ...VERBATIM, keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default' };

const DATE = {
  read: (text) => readDate(text),
  show: (date) => dayName(date, 'ddd D MMM YYYY'),
  step: { unit: 'day', by: (date, direction) => (date ? addDays(date, direction) : today()) },
  calendar: true,
  input: { ...DIGITS_AND_MARKS, placeholder: 'dd/mm/yy', selectTextOnFocus: true },
};

/** How each kind of field reads its text, shows its value and, if it has arrows, steps. */
export const KINDS = {
  text: {},
  name: { input: { autoCapitalize: 'words' } },
  long: { input: { multiline: true } },
  email: { input: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' } },
  url: { input: { ...VERBATIM, inputMode: 'url' } },
  phone: { input: { inputMode: 'tel' } },
  code: { input: { inputMode: 'numeric', autoComplete: 'one-time-code' } },
  capitals: { input: { autoCapitalize: 'characters', autoCorrect: false } },
  money: { read: readMoney, show: twoPlaces, input: { inputMode: 'decimal', placeholder: '£' } },
  signedMoney: { read: readSignedMoney, show: twoPlaces, input: { ...DIGITS_AND_MARKS, placeholder: '£' } },
  number: { read: readNumber, input: { inputMode: 'decimal' } },
  time: { read: readTime, input: { ...DIGITS_AND_MARKS, placeholder: 'hh:mm' } },
  coordinates: { read: readCoordinates, show: ({ lat, lng }) => `${lat}, ${lng}`, input: DIGITS_AND_MARKS },
  date: DATE,
  upcoming: { ...DATE, read: (text) => readUpcomingDate(text) },
};
