// A spell is { from, to }: two instants, of which a missing one is open. Lists of them are how the past is remembered.

/** Later than any instant, for asking how things stand at present. */
export const FOR_NOW = '9999';

export const spellAt = (spells, instant) =>
  spells.find(({ from, to }) => (!from || from <= instant) && (!to || instant < to));

export const endSpell = (spells, at) => spells.map((spell) => (spell.to ? spell : { ...spell, to: at }));

export const startSpell = (spells, at, details) => [...endSpell(spells, at), { from: at, to: null, ...details }];

/** The spells, with one running from `at` if `running`, and none if not. */
export const withSpell = (spells, running, at) => {
  if (!running) return endSpell(spells, at);
  return spellAt(spells, FOR_NOW) ? spells : startSpell(spells, at);
};
