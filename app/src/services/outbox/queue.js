// The stored half of the outbox: one JSON document, read afresh before every change because a browser's tabs share it.
//
// An item is { id, kind, lane, path, body, label, needs?, unordered?, file?, held?, state, attempts, error }.
// `state` is 'pending', 'failed' or 'refused'. `needs` names an item that must be accepted first.
// `restored_at` is the server's last restore that this phone has made good.
// A receipt is the server's copy of an entry just sent. It stands in for the item until the screens' own data catches up.

export const FORMAT = 1;
const RECEIPTS_KEPT = 150;
const EMPTY = JSON.stringify({ format: FORMAT, sent: 0, items: [], receipts: [] });

const asPending = (item) => ({ ...item, state: 'pending', attempts: 0, error: null });

const withDependants = (items, ids) => {
  const found = new Set(ids);
  for (const item of items) if (found.has(item.needs)) found.add(item.id);
  return found;
};

// What needs a refused item cannot be accepted either, and stays beside it.
const spreadRefusals = (items) => {
  const errors = new Map();
  return items.map((item) => {
    const spread = errors.has(item.needs) ? { ...item, state: 'refused', error: errors.get(item.needs) } : item;
    if (spread.state === 'refused') errors.set(spread.id, spread.error);
    return spread;
  });
};

// Reading a newer app's items as our own could send them wrongly, and saving would overwrite them.
const parse = (text) => {
  const document = JSON.parse(text);
  if (document.format > FORMAT)
    throw new Error('A newer Putlog left unsent work on this phone. Update the app to send it.');
  return document;
};

export const openQueue = (storage, key, onChange) => {
  let text;
  let document;
  const read = () => {
    const latest = storage.read(key) ?? EMPTY;
    if (latest !== text) [text, document] = [latest, parse(latest)];
    return document;
  };
  const change = (changesTo) => {
    const next = { ...read(), ...changesTo(read()) };
    const nextText = JSON.stringify(next);
    storage.write(key, nextText);
    [text, document] = [nextText, next];
    onChange();
  };

  return {
    read,

    /** Removes some items and adds others in one write. */
    swap: (oldIds, newItems) =>
      change(({ items }) => {
        const gone = withDependants(items, oldIds);
        const added = newItems.map(asPending);
        return { items: spreadRefusals([...items.filter((item) => !gone.has(item.id)), ...added]) };
      }),

    /** Puts `sentItems` back ahead of the rest, and gives the refused items of `retryIds` another try. */
    afterRestore: (restoredAt, sentItems, retryIds) =>
      change(({ items }) => {
        const putBack = sentItems.filter((sent) => !items.some((item) => item.id === sent.id)).map(asPending);
        const rest = items.map((item) => (retryIds.includes(item.id) ? asPending(item) : item));
        return { restored_at: restoredAt, items: [...putBack, ...rest] };
      }),

    update: (id, changesTo) =>
      change(({ items }) => ({
        items: spreadRefusals(items.map((item) => (item.id === id ? { ...item, ...changesTo(item) } : item))),
      })),

    complete: (id, entry) =>
      change(({ items, receipts, sent }) => ({
        sent: sent + 1,
        items: items.filter((item) => item.id !== id),
        receipts: entry
          ? [...receipts.filter((old) => old.entry.id !== entry.id), { number: sent + 1, entry }].slice(-RECEIPTS_KEPT)
          : receipts,
      })),
  };
};
