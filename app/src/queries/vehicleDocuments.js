import { TOPIC } from '../../../rules/basics/topics.js';
import { fetchAttachment, uploadAttachment } from '../services/attachments';
import { openDocument } from '../services/device/documents';
import { useList, useWrite } from './core';

export const useDocuments = (vehicleId) =>
  useList(`/vehicles/${vehicleId}/documents`, { topics: [TOPIC.vehicles], whole: true });

export const useDocumentActions = (vehicleId) => {
  const write = useWrite(TOPIC.vehicles);
  return {
    add: async (values, file) => {
      await uploadAttachment({ id: values.id, type: 'document', vehicle_id: vehicleId }, file);
      return write('POST', `/vehicles/${vehicleId}/documents`, values);
    },
    remove: (id) => write('DELETE', `/vehicle-documents/${id}`),
  };
};

export const viewDocument = async (vehicle, document) =>
  openDocument({
    uri: await fetchAttachment(document),
    type: document.content_type,
    name: `${vehicle.reg} ${document.name}.${document.object_key.split('.').pop()}`,
  });
