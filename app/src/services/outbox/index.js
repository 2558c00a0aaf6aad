import { request } from '../api';
import { reportFailedSync } from '../crashReports';
import { storage } from '../device/storage';
import { stored } from '../stored';
import { isClockItem, sendClockItem } from './clockItems.js';
import { createOutbox } from './outbox.js';
import { dropUpload, sendUpload } from './uploads';

const outboxes = new Map();

const open = (userId) => {
  const key = `outbox/${userId}`;
  const post = (path, body) => request(path, { method: 'POST', body, owner: userId });
  const outbox = createOutbox({
    storage: stored,
    key,
    send: async (item, onProgress) => {
      if (isClockItem(item)) return sendClockItem(item, post);
      await (item.file ? sendUpload(item, { owner: userId, onProgress }) : post(item.path, item.body));
      return null;
    },
    lastRestore: async () => (await request('/server/last-restore', { owner: userId })).data.restored_at,
    onFailed: reportFailedSync,
    onGone: (item) => item.file && dropUpload(item),
  });
  storage.watch((changed) => changed === key && outbox.refresh());
  return outbox;
};

/** A user id is one person in one company, so nobody else who signs in on this phone sees or sends these. */
export const outboxOf = (userId) => {
  if (!outboxes.has(userId)) outboxes.set(userId, open(userId));
  return outboxes.get(userId);
};
