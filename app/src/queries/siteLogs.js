import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { unique } from '../../../rules/basics/collections.js';
import { refusalOf } from '../../../rules/basics/refusal.js';
import { TOPIC } from '../../../rules/basics/topics.js';
import { checkFileSize } from '../../../rules/siteLogs/attachments.js';
import { fetchAttachment } from '../services/attachments';
import { keepText, readText, uriOfKept } from '../services/device/files';
import { draftValues } from '../services/drafts';
import { outboxOf } from '../services/outbox';
import { itemsOfLog, logItems, redirected, withUnsent } from '../services/outbox/logItems';
import { dropUpload } from '../services/outbox/uploads';
import { useList, useMe } from './core';
import { useDraft } from './drafts';
import { useOutbox } from './outbox';

// Few at a time, since each log brings its photos with it.
const PAGE = 10;

const useAcceptedItems = () => {
  const outbox = outboxOf(useMe().id);
  const [accepted, setAccepted] = useState([]);
  useEffect(() => {
    let before = outbox.getSnapshot();
    return outbox.subscribe(() => {
      const now = outbox.getSnapshot();
      const gone = before.items.filter((item) => !now.items.some(({ id }) => id === item.id));
      if (now.sent > before.sent) setAccepted((earlier) => [...earlier, ...gone]);
      before = now;
    });
  }, [outbox]);
  return accepted;
};

export const useSiteLogs = (jobId) => {
  const list = useList('/site-logs', {
    query: { job_id: jobId, limit: PAGE },
    topics: [TOPIC.siteLogs],
    keep: true,
  });
  return {
    ...list,
    rows: withUnsent(list.rows, useOutbox().items, { jobId, author: useMe(), accepted: useAcceptedItems() }),
  };
};

/** A local URI for an attachment, whether it is still on this phone or on the server. */
export const uriOfAttachment = (attachment) =>
  attachment.file ? uriOfKept(attachment.file) : fetchAttachment(attachment);

const isDrawing = ({ file, object_key: key }) => (file?.name ?? key).endsWith('.svg');

/** A photo as { uri }, or a drawn signature as { svg }. */
export const usePicture = (attachment) =>
  useQuery({
    queryKey: ['picture', attachment.file?.name ?? attachment.id],
    staleTime: Infinity,
    queryFn: async () => {
      const uri = await uriOfAttachment(attachment);
      if (!uri) throw new Error('That file is no longer on this phone.');
      return isDrawing(attachment) ? { svg: await readText(uri) } : { uri };
    },
  });

const draftNameOf = (jobId) => `site-log/${jobId}`;

const filesIn = ({ photos, voice }) => (voice ? [...photos, voice.file] : photos);

export const useLogDraft = (jobId) => useDraft(draftNameOf(jobId), filesIn);

/** The ids of the jobs for which a draft is waiting. They are read again whenever the screen comes to the front. */
export const useJobsWithLogDrafts = () => {
  const me = useMe();
  return useIsFocused() ? unique(draftValues(me.id, draftNameOf('')).map((log) => log.job_id)) : [];
};

/** Returns `accept(type, file)`: true if a newly kept file can go in the log. Otherwise it is deleted, with a refusal if too big. */
export const useNewFiles = () => {
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);
  return (type, file) => {
    const refusal = refusalOf(() => checkFileSize(type, file.size));
    if (refusal || !isOpen.current) dropUpload({ file });
    if (refusal) throw refusal;
    return isOpen.current;
  };
};

export const useQueueLog = () => {
  const outbox = outboxOf(useMe().id);
  return async (log, { photos, voice, signature, signerName }, site) => {
    const files = photos.map((file) => ({ type: 'photo', file }));
    if (signature) files.push({ type: 'signature', signer_name: signerName, file: await keepText(signature, 'svg') });
    if (voice) files.push({ type: 'voice', ...voice });
    outbox.add(logItems(log, files, site));
  };
};

/** A refused log as it was when first asked for, and `sendAgain({ job_id, date }, site)`. */
export const useRefusedLog = (id) => {
  const me = useMe();
  const outbox = outboxOf(me.id);
  const [items] = useState(() => itemsOfLog(outbox.getSnapshot().items, id));
  const [text] = items;
  if (text?.kind !== 'site_log' || text.state !== 'refused') return {};
  const [log] = withUnsent([], items, { jobId: text.body.job_id, author: me, accepted: [] });
  return {
    log: { ...log, unsent: [] },
    error: text.error,
    sendAgain: (change, site) => outbox.replace([text.id], redirected(items, change, site)),
  };
};
