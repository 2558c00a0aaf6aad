import { byId, groupBy } from '../../../../rules/basics/collections.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { Attachment } from '../../models/Attachment.js';
import { SiteLog } from '../../models/SiteLog.js';
import { User } from '../../models/User.js';
import { announceForJob, getJob } from '../jobs/jobs.js';

// The other sync states belong to a log that is still on a phone.
const present = (log, author, attachments = []) => ({
  ...log,
  author_name: author.name,
  sync_state: 'synced',
  attachments,
  files_to_come: Math.max(0, log.file_count - attachments.length),
});

export const addSiteLog = async (store, values) => {
  const job = await getJob(store, values.job_id);
  const log = await store(SiteLog).create({ ...values, progress: values.progress ?? '', author_id: store.actor.id });
  await announceForJob(store, job.id, TOPIC.siteLogs);
  return present(log, store.actor);
};

export const listSiteLogs = async (store, query) => {
  const job = await getJob(store, query.job_id);
  const page = await store(SiteLog).page({ job_id: job.id }, query, { by: ['date', 'created_at'], descending: true });
  const authors = byId(await store(User).all({ id: page.rows.map((log) => log.author_id) }));
  const attachments = await store(Attachment).all(
    { site_log_id: page.rows.map((log) => log.id) },
    { order: ['created_at', 'id'] },
  );
  const attachmentsOf = groupBy(attachments, (attachment) => attachment.site_log_id);
  return page.withRows(page.rows.map((log) => present(log, authors.get(log.author_id), attachmentsOf.get(log.id))));
};
