import { useRef } from 'react';
import { TOPIC } from '../../../rules/basics/topics.js';
import { fetchAttachment, uploadAttachment } from '../services/attachments';
import { openDocument } from '../services/device/documents';
import { useList, useWrite } from './core';

export const useDocuments = (vehicleId) =>
  useList(`/vehicles/${vehicleId}/documents`, { topics: [TOPIC.vehicles], whole: true });

const unlessNotFound = (error) => {
  if (error.status !== 404) throw error;
};

export const useDocumentActions = (vehicleId) => {
  const write = useWrite(TOPIC.vehicles);
  const remove = (id) => write('DELETE', `/vehicle-documents/${id}`);
  // A document's id is its file's. So one whose reply was lost is taken away again if another file is chosen.
  const tried = useRef(new Set()).current;
  const add = async (values, file) => {
    await uploadAttachment({ id: values.id, type: 'document', vehicle_id: vehicleId }, file);
    tried.add(values.id);
    await write('POST', `/vehicles/${vehicleId}/documents`, values);
    for (const id of tried) if (id !== values.id) await remove(id).catch(unlessNotFound);
  };
  return { add, remove };
};

export const viewDocument = async (vehicle, document) =>
  openDocument({
    uri: await fetchAttachment(document),
    type: document.content_type,
    name: `${vehicle.reg} ${document.name}.${document.object_key.split('.').pop()}`,
  });
