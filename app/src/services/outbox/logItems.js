// A site log as outbox items: one for its text, and one for each file, which waits for the text but for no other file.
import { v4 as uuid } from 'uuid';
import { sortBy } from '../../../../rules/basics/collections.js';
import { ATTACHMENT_TYPES } from '../../../../rules/siteLogs/attachments.js';
import { counted, dayName, dotted, inWords } from '../../utils/format';

/** `files` are { file, type, signer_name?, duration_s? }. The label holds the whole text, so that it can be read even if the job has gone. */
export const logItems = (log, files, site) => {
  const about = dotted(site, dayName(log.date));
  const text = {
    id: `log ${log.id}`,
    kind: 'site_log',
    lane: 'site logs',
    unordered: true,
    path: '/site-logs',
    body: log,
    label: { title: dotted('Site log', about), detail: log.progress ?? counted(files.length, 'file') },
  };
  const uploads = files.map(({ file, ...fields }) => {
    const id = fields.id ?? uuid();
    return {
      id: `file ${id}`,
      kind: 'attachment',
      lane: 'uploads',
      unordered: true,
      needs: text.id,
      path: '/attachments',
      body: { ...fields, id, site_log_id: log.id },
      file,
      label: { title: inWords(ATTACHMENT_TYPES[fields.type].noun), detail: `Site log · ${about}` },
    };
  });
  return [text, ...uploads];
};

export const itemsOfLog = (items, id) => items.filter((item) => item.id === `log ${id}` || item.needs === `log ${id}`);

/** The same items, for another job or date. */
export const redirected = ([text, ...uploads], change, site) =>
  logItems(
    { ...text.body, ...change },
    uploads.map(({ body, file }) => ({ ...body, file })),
    site,
  );

/**
 * A job's logs, newest first, with what is still on this phone laid over what the server has.
 * `accepted` are items just sent, which stand in for their logs until the list catches up.
 * Each log has `unsent`, its items in the outbox; an attachment that is among them has its kept `file`.
 */
export const withUnsent = (logs, items, { jobId, author, accepted }) => {
  const isNew = (rows) => (item) => !rows.some((row) => row.id === item.body.id);
  const local = [...accepted, ...items]
    .filter((item) => item.kind === 'site_log' && item.body.job_id === jobId)
    .filter(isNew(logs))
    .map((item) => ({ ...item.body, author_name: author.name, attachments: [] }));
  return sortBy([...local.reverse(), ...logs], (log) => -Date.parse(log.date)).map((log) => {
    const unsent = itemsOfLog(items, log.id);
    const waiting = unsent.filter((item) => item.file).filter(isNew(log.attachments));
    return {
      ...log,
      unsent,
      attachments: [...log.attachments, ...waiting.map(({ body, file }) => ({ ...body, file }))],
    };
  });
};
