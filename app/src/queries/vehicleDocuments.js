import { useRef } from 'react';
import { TOPIC } from '../../../rules/basics/topics.js';
import { isSameDocument } from '../../../rules/vehicles/vehicles.js';
import { request } from '../services/api';
import { fetchAttachment, uploadAttachment } from '../services/attachments';
import { openDocument } from '../services/device/documents';
import { useList, useWrite } from './core';

export const useDocuments = (vehicleId) =>
  useList(`/vehicles/${vehicleId}/documents`, { topics: [TOPIC.vehicles], whole: true });

/** Asks the server now for the expiry that `document` would renew. There is none if it is its own, from a save whose reply was lost. */
export const fetchExpiryInForce = async (vehicleId, document) => {
  const [vehicle, documents] = await Promise.all([
    request(`/vehicles/${vehicleId}`),
    request(`/vehicles/${vehicleId}/documents`),
  ]);
  const filed = documents.data.filter((each) => isSameDocument(each, document));
  const inForce = vehicle.data[`${document.kind}_expiry`] ?? filed[0]?.expiry_in_force;
  return filed.some((each) => each.id === document.id && each.expiry === inForce) ? null : inForce;
};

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
