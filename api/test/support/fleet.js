import { randomUUID } from 'node:crypto';
import { addDays, today } from '../../../rules/basics/time.js';

export const PDF = Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n');

export const inDays = (days) => addDays(today(), days);

export const addVan = (who, more) => who.post('/vehicles', { reg: 'AB12 CDE', make_model: 'Ford Transit', ...more });

export const uploadFor = (who, vehicle) => {
  const form = new FormData();
  for (const [name, value] of Object.entries({ id: randomUUID(), type: 'document', vehicle_id: vehicle.id }))
    form.set(name, value);
  form.set('file', new Blob([PDF]), 'certificate.pdf');
  return who.post('/attachments', form);
};

export const addDocument = async (who, vehicle, values) =>
  who.post(`/vehicles/${vehicle.id}/documents`, { id: (await uploadFor(who, vehicle)).id, ...values });
