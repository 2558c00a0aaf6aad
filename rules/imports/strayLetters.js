// A plain CSV does not name its encoding, and is read as Windows saves it. A Mac's accents then land on other characters,
// in places where no name or address has them.
const STRAY = [
  // Seán as Se‡n, O’Neill as OÕNeill, Éamon as ƒamon, Søren as S¿ren
  /[‡ˆ‰‹›ƒ„†˜‚ÕÒ¯¿]|…(?=\p{L})/gu,
  // Anaïs as Ana•s, Siôn as Si™n
  /(?<=\p{L})[•™“](?=\p{Ll})/gu,
  // René as RenŽ, Jürgen as JŸrgen, Zoë as Zo‘
  /(?<=\p{L})[ŽŸŠŒ‘](?!\p{Lu})/gu,
  // Begoña as Bego–a, Ramón as Ram—n, and a dash as Ð
  /(?<=\p{L})[–—](?=\p{Ll})|(?<= )[ÐÑ](?= )/gu,
  // Martín as Mart’n and Ní as N’, but not John’s or D’arcy
  /(?<=\p{L}{2})’(?!s\b)(?=\p{Ll})|(?<=\bN)’(?= )/gu,
  // Björn as Bjšrn and Raúl as Raœl, but not Tomáš or Cœur
  /(?<=[b-df-hj-np-tv-xz])š(?=[b-df-hj-np-tv-xz])|œ(?!u)/giu,
];

/** Marks them as lost, which makes their rows problems. */
export const withStrayLettersLost = (text) => STRAY.reduce((marked, stray) => marked.replace(stray, '\ufffd'), text);
