// What is typed into a long form, kept on the phone so that it outlives the app.
import { outboxOf } from './outbox';
import { dropUpload } from './outbox/uploads';
import { stored } from './stored';

const keyOf = (userId, name) => `draft/${userId}/${name}`;

// Release 0.2.0 could keep further drafts of a form, under longer keys. They come up in turn.
const keptKeys = (userId, name) => stored.keysFrom(keyOf(userId, name)).sort();

/** What is typed in each draft whose name starts with `name`. */
export const draftValues = (userId, name) => keptKeys(userId, name).map((key) => JSON.parse(stored.read(key)).values);

/**
 * One person's draft of one form. `saved` is what was last given to `keep`, in an earlier sitting. `keep(null)` removes it.
 * `filesIn(values)` lists its kept files. One that leaves the draft is deleted, unless the outbox has taken it.
 */
export const openDraft = (userId, name, filesIn = () => []) => {
  const key = keptKeys(userId, name)[0] ?? keyOf(userId, name);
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
  };
};
