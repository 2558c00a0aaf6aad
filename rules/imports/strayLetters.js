// A plain CSV does not name its encoding, and is read as Windows saves it. A Mac's accents then land on other characters,
// in places where no name or address has them.
const STRAY = [
  // Seán as Se‡n, Éamon as ƒamon, Søren as S¿ren, Anaïs as Ana•s, Siôn as Si™n
  /[‡ˆ‰‹›ƒ„†˜‚¯¿]|(?<=\p{L})[•™“…](?=\p{Ll})/gu,
  // O’Neill as OÕNeill, René as RenŽ, Jürgen as JŸrgen, Zoë as Zo‘, but not SIMÕES or MILOŠ
  /(?<=\p{Ll})[ÕŽŸŠŒ‘]|(?<=\p{L})[ÕŽŸŠŒ](?=\p{Lu}?\p{Ll})/gu,
  // Begoña as Bego–a, Ramón as Ram—n, and a dash as Ð, but not 2a–c
  /(?<=\b\p{Lu}\p{Ll}{0,4})[–—](?=\p{Ll})|(?<= )[ÐÑ](?= )/gu,
  // Martín as Mart’n and Ní as N’, but not John’s, D’arcy, Sa’id or Dell’acqua
  /(?<=\b\p{Lu}\p{Ll}*[b-df-hj-km-np-tv-z])’(?!s\b)(?=\p{Ll})|(?<=\bN)’(?= )/gu,
  // Björn as Bjšrn and Raúl as Raœl, but not Maršková or Cœur
  /(?<=\b[B-DF-HJ-NP-TV-Z][b-df-hj-np-tv-xz]*)š(?=[b-df-hj-np-tv-xz])|œ(?!u)/gu,
];

/** Marks them as lost, which makes their rows problems. */
export const withStrayLettersLost = (text) => STRAY.reduce((marked, stray) => marked.replace(stray, '\ufffd'), text);
