// Hermes has neither Object.groupBy nor toSorted.

export const sum = (items, valueOf) => items.reduce((total, item) => total + (valueOf(item) ?? 0), 0);

export const unique = (items) => [...new Set(items)];

export const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

export const groupBy = (items, keyOf) => {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
};

/** A copy in ascending order of the first key, then the second, and so on. */
export const sortBy = (items, ...keys) =>
  [...items].sort((a, b) => {
    for (const keyOf of keys) {
      const [left, right] = [keyOf(a), keyOf(b)];
      if (left !== right) return left < right ? -1 : 1;
    }
    return 0;
  });

export const chunks = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) => items.slice(index * size, (index + 1) * size));

export const pick = (row, keys) => {
  const picked = {};
  for (const key of keys) if (row[key] !== undefined) picked[key] = row[key];
  return picked;
};

export const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

const NAME_ORDER = new Intl.Collator('en-GB', { numeric: true });

/** As people expect, whatever the case or the accents: Adam, dave, Éamon, Łukasz, Zoe. */
export const sortByName = (items, nameOf = (item) => item.name) =>
  [...items].sort((a, b) => NAME_ORDER.compare(nameOf(a), nameOf(b)));

const inKeyOrder = (key, value) => {
  if (!value || typeof value !== 'object' || Array.isArray(value)) return value;
  const given = Object.entries(value).filter(([, each]) => each !== null);
  return Object.fromEntries(sortBy(given, ([name]) => name));
};

/** A text that is the same for the same content, whatever the order of keys, and whether a null is given or left out. */
export const contentOf = (value) => JSON.stringify(value ?? null, inKeyOrder);
