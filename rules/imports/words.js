const PLAIN_LETTERS = { ł: 'l', ø: 'o', đ: 'd', ß: 'ss', ı: 'i' };

/** A text's words without case, accents or punctuation: "Seán O’Neill" is ["sean", "oneill"]. */
export const wordsOf = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’‘`]/gu, '')
    .replace(/[łøđßı]/g, (letter) => PLAIN_LETTERS[letter])
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** The same for any two spellings that people would take as one: "E-mail" and "email". */
export const keyOf = (text) => wordsOf(text).join('');

/** "Doyle, Mick" is the same name as "Mick Doyle". */
export const nameKeyOf = (name) => keyOf(name.replace(/^([^,]+),([^,]+)$/, '$2 $1'));

/** Whether `text` only leaves words out of `stored`, as a name does whose surname cell is empty. */
export const addsNothingTo = (stored, text) => {
  const known = wordsOf(stored);
  return wordsOf(text).every((word) => known.includes(word));
};
