import path from 'node:path';
import { LIMITS } from '../../../../rules/basics/limits.js';
import { forbidden, invalid, Refusal } from '../../../../rules/basics/refusal.js';
import { isOffice } from '../../../../rules/basics/roles.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { ATTACHMENT_TYPES, checkFileSize } from '../../../../rules/siteLogs/attachments.js';
import { lockName, transaction } from '../../db/connection.js';
import { Attachment } from '../../models/Attachment.js';
import { SiteLog } from '../../models/SiteLog.js';
import { announceForJob, getJob } from '../jobs/jobs.js';
import { Download } from '../plumbing/download.js';
import { removeFile, saveFile, streamFile } from '../plumbing/fileStore.js';
import { checkFileAllowance } from './allowance.js';
import { formatOf } from './fileFormats.js';

const parentOf = (attachment) => attachment.site_log_id ?? attachment.vehicle_id;

const checkOffice = (store) => {
  if (!isOffice(store.actor)) throw forbidden('Vehicle documents are for the office.');
};

const checkRoomInLog = async (store, { site_log_id: logId, type }) => {
  const log = await store(SiteLog).get(logId);
  if (log.author_id !== store.actor.id) throw forbidden('Only the person who wrote a site log can add files to it.');
  if ((await store(Attachment).count({ site_log_id: logId, type })) >= LIMITS.photosPerLog)
    throw invalid(`A site log can hold at most ${LIMITS.photosPerLog} ${ATTACHMENT_TYPES[type].noun}s.`);
};

/** The attachment, if this upload is a repeat. Otherwise checks that it may be added. */
const admitUpload = async (store, values) => {
  const [earlier] = await store(Attachment).all({ id: values.id });
  if (!earlier) {
    if (values.vehicle_id) checkOffice(store);
    else await checkRoomInLog(store, values);
    return null;
  }
  if (earlier.uploader_id !== store.actor.id || parentOf(earlier) !== parentOf(values))
    throw invalid('That id is already in use.', 'id');
  return earlier;
};

// Admitted a second time, in turn: a twin or a twenty-first photo may have arrived while the file was being written.
const record = (store, values) =>
  transaction(async () => {
    await lockName(`attachments ${parentOf(values)}`);
    const twin = await admitUpload(store, values);
    if (twin) return twin;
    if (values.site_log_id)
      await announceForJob(store, (await store(SiteLog).get(values.site_log_id)).job_id, TOPIC.siteLogs);
    return store(Attachment).create({ ...values, uploader_id: store.actor.id });
  });

/** The file is on disk before its row is, and is written outside the transaction so that it holds nobody up. */
export const addAttachment = async (store, { file, ...values }) => {
  const earlier = await admitUpload(store, values);
  if (earlier) return earlier;
  checkFileSize(values.type, file.length);
  await checkFileAllowance(store, file.length);
  const { ext, mime } = await formatOf(values.type, file);
  const key = await saveFile(file, ext);
  const attachment = await record(store, {
    ...values,
    object_key: key,
    content_type: mime,
    size_bytes: file.length,
  }).catch(async (error) => {
    // After any other failure the commit may have happened, and then the row needs its file.
    if (error instanceof Refusal || error.parent?.constraint) await removeFile(key);
    throw error;
  });
  if (attachment.object_key !== key) await removeFile(key);
  return attachment;
};

export const downloadAttachment = async (store, id) => {
  const attachment = await store(Attachment).get(id);
  if (attachment.vehicle_id) checkOffice(store);
  else await getJob(store, (await store(SiteLog).get(attachment.site_log_id)).job_id);
  const name = `${attachment.type}-${id.slice(0, 8)}${path.extname(attachment.object_key)}`;
  return new Download(name, attachment.content_type, await streamFile(attachment.object_key));
};
