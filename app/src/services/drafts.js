// What is typed into a long form, kept on the phone so that it outlives the app.
import { outboxOf } from './outbox';
import { dropUpload } from './outbox/uploads';
import { stored } from './stored';

const inUse = new Set();

const keyOf = (userId, name) => `draft/${userId}/${name}`;

// The same form can be open under two tabs, and each needs a draft of its own.
const freeKey = (key) => (inUse.has(key) ? freeKey(`${key}/again`) : key);

export const hasDraft = (userId, name) => Boolean(stored.read(keyOf(userId, name)));

/**
 * One person's draft of one form. `saved` is what was last given to `keep`, in an earlier sitting. `keep(null)` removes it.
 * `filesIn(values)` lists its kept files. One that leaves the draft is deleted, unless the outbox has taken it.
 */
export const openDraft = (userId, name, filesIn = () => []) => {
  const key = freeKey(keyOf(userId, name));
  const saved = JSON.parse(stored.read(key) ?? 'null');
  let files = saved ? filesIn(saved.values) : [];
  return {
    saved,
    keep: (draft) => {
      if (draft) stored.write(key, JSON.stringify(draft));
      else stored.remove(key);
      const before = files;
      files = draft ? filesIn(draft.values) : [];
      const queued = outboxOf(userId)
        .getSnapshot()
        .items.map((item) => item.file);
      const wanted = new Set([...files, ...queued].map((file) => file?.name));
      for (const file of before) if (!wanted.has(file.name)) dropUpload({ file });
    },
    /** Marks it as open, and returns the way to let it go. */
    take: () => {
      inUse.add(key);
      return () => inUse.delete(key);
    },
  };
};
