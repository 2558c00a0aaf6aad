import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { TOPIC } from '../../../rules/basics/topics.js';
import { fetchAttachment } from '../services/attachments';
import { keepText, readText, uriOfKept } from '../services/device/files';
import { outboxOf } from '../services/outbox';
import { logItems, withUnsent } from '../services/outbox/logItems';
import { dropUpload } from '../services/outbox/uploads';
import { useList, useMe } from './core';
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
    placeholderData: undefined,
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

/** The files gathered while a log is written. `hold` each as it is kept; those that `save` has not queued go when the editor closes. */
export const useLogDraft = () => {
  const outbox = outboxOf(useMe().id);
  const [draft] = useState(() => ({ held: new Set(), closed: false }));
  useEffect(
    () => () => {
      draft.closed = true;
      for (const file of draft.held) dropUpload({ file });
    },
    [draft],
  );

  const hold = (file) => {
    if (draft.closed) dropUpload({ file });
    else draft.held.add(file);
    return file;
  };
  const save = async (log, { photos, voice, signature, signerName }, site) => {
    const files = [
      ...photos.map((file) => ({ type: 'photo', file })),
      ...(signature
        ? [{ type: 'signature', signer_name: signerName, file: hold(await keepText(signature, 'svg')) }]
        : []),
      ...(voice ? [{ type: 'voice', ...voice }] : []),
    ];
    outbox.add(logItems(log, files, site));
    for (const { file } of files) draft.held.delete(file);
  };
  return { hold, save };
};
