import { request } from '../api';
import { messageFor } from './noticeWords';

/** Returns a function that passes notices through `channel`. Each is shown once, and confirmed only after, so none is lost. */
export const noticesThrough = (channel) => {
  const shown = new Set();
  channel.onMessage(({ title, body }) => channel.showLocal(title, body));
  return async (notices) => {
    const waiting = notices.filter((notice) => !notice.delivered_to);
    if (!waiting.length) return;
    const device = await channel.register();
    const fresh = waiting.filter((notice) => !shown.has(notice.id));
    fresh.forEach((notice) => shown.add(notice.id));
    try {
      if (fresh.length) await channel.fire(messageFor(fresh));
    } catch (error) {
      fresh.forEach((notice) => shown.delete(notice.id));
      throw error;
    }
    await request('/notices/delivered', { method: 'POST', body: { ids: waiting.map((notice) => notice.id), device } });
  };
};
