// A search is a pattern for each word, written so that JavaScript and PostgreSQL read it alike, whatever the locale.
import { groupBy, unique } from './collections.js';

const ACCENTS = '\u0300-\u036f';
const APOSTROPHES = "'’‘ʼ`";
const PUNCTUATION = '!-/:-@\\[-`{-~£·\u2010-\u2027';

// Unicode does not take these apart into a letter and an accent.
const STRUCK_LETTERS = { ł: 'l', ø: 'o', đ: 'd', ħ: 'h', ı: 'i' };

const plain = (text) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(new RegExp(`[${ACCENTS}${APOSTROPHES}]`, 'g'), '')
    .replace(/[łøđħı]/g, (letter) => STRUCK_LETTERS[letter]);

const lettersBetween = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => String.fromCharCode(first + index));

let formsOfLetters;

/** "[eEéÉè…]" for "e". */
const anyFormOf = (letter) => {
  // Latin, Greek and Cyrillic, then Latin's later additions.
  formsOfLetters ??= groupBy([...lettersBetween(0x41, 0x4ff), ...lettersBetween(0x1e00, 0x1eff)], plain);
  const forms = formsOfLetters.get(letter);
  return forms ? `[${forms.join('')}]` : letter;
};

// A word with a digit may be a postcode or a reference, so a space inside it does not count.
const patternOf = (word) =>
  [...word].map(anyFormOf).join(`[${PUNCTUATION}${APOSTROPHES}${ACCENTS}${/\d/.test(word) ? ' ' : ''}]*`);

/** A text is found when it matches every one of these regular expressions. */
export const searchPatterns = (search) => {
  const words = plain(search ?? '').split(new RegExp(`[\\s${PUNCTUATION}]+`));
  return unique(words.filter(Boolean)).map(patternOf);
};

/** `matcherFor('sean leeds')(name, address)`. It ignores case, accents, punctuation and word order. No search matches all. */
export const matcherFor = (search) => {
  const patterns = searchPatterns(search).map((pattern) => new RegExp(pattern));
  return (...texts) => {
    const whole = texts.filter(Boolean).join('\n');
    return patterns.every((pattern) => pattern.test(whole));
  };
};
