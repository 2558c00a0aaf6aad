import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { v4 as uuid } from 'uuid';
import { TOPIC } from '../../../rules/basics/topics.js';
import { templateOf } from '../../../rules/imports/fields.js';
import { checkSheetSize } from '../../../rules/imports/limits.js';
import { uploadFile } from '../services/attachments';
import { pickDocument } from '../services/device/documents';
import { dropKept, keepText, uriOfKept } from '../services/device/files';
import { shareText } from '../services/device/shareFile';
import { refetchTopics, useRead } from './core';

const BYTE_ORDER_MARK = '\ufeff';
const TOPICS = { people: [TOPIC.people, TOPIC.gangs, TOPIC.entries], jobs: [TOPIC.jobs] };

/** A source is a file, { id, name, uri }, or pasted rows, { id, name, text }. Resolves with null if they back out. */
export const pickSource = async () => {
  const file = await pickDocument('spreadsheet');
  if (!file) return null;
  checkSheetSize(file.size);
  return { ...file, id: uuid() };
};

export const pastedSource = (text) => ({ id: uuid(), name: 'Pasted rows', text });

export const shareTemplate = (kind) =>
  shareText({ name: `putlog-${kind}.csv`, type: 'text/csv', text: BYTE_ORDER_MARK + templateOf(kind) });

/** `answers` are 'same' or 'other', by row number. */
const fieldsOf = ({ columns, answers, ...choices }) => {
  const rowsAnswered = (answer) =>
    Object.keys(answers)
      .filter((row) => answers[row] === answer)
      .join(',');
  return {
    ...choices,
    columns: columns?.join(','),
    same_rows: rowsAnswered('same'),
    other_rows: rowsAnswered('other'),
  };
};

const send = async (path, source, choices) => {
  const fields = fieldsOf(choices);
  if (source.uri) return uploadFile(path, fields, source);
  const kept = await keepText(BYTE_ORDER_MARK + source.text, 'csv');
  try {
    return await uploadFile(path, fields, { uri: await uriOfKept(kept) });
  } finally {
    await dropKept(kept);
  }
};

/** Each preview is an upload, so live updates do not refetch it. The server refuses to import one that has gone stale. */
export const useImportPreview = (kind, source, choices) =>
  useQuery({
    queryKey: ['import', source.id, choices],
    queryFn: async () => ({ ...(await send(`/imports/${kind}?preview=true`, source, choices)), id: uuid() }),
    placeholderData: keepPreviousData,
    gcTime: 0,
    staleTime: 'static',
  });

/** The preview's id goes with it, so pressing Import again after a lost reply gives the first one's result. */
export const useConfirmImport = (kind, source) => {
  const client = useQueryClient();
  return (preview, choices) =>
    send(`/imports/${kind}`, source, { ...choices, id: preview.id, expected: preview.fingerprint }).finally(() =>
      refetchTopics(client, TOPICS[kind]),
    );
};

/** While `importing`, how much of a large import has been stored, from 0 to 1. Otherwise nothing. */
export const useImportProgress = (importing) => {
  const { data } = useRead('/imports/progress', { topics: [], enabled: importing, refetchInterval: 1000, gcTime: 0 });
  return importing ? data?.done : null;
};
