import { pick } from '../../../../rules/basics/collections.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { isSameDocument, REQUIRED_DOCUMENTS } from '../../../../rules/vehicles/vehicles.js';
import { afterCommit } from '../../db/connection.js';
import { Attachment } from '../../models/Attachment.js';
import { Vehicle } from '../../models/Vehicle.js';
import { VehicleDocument } from '../../models/VehicleDocument.js';
import { reportFault } from '../plumbing/faults.js';
import { removeFile } from '../plumbing/fileStore.js';
import { expiriesOf } from './expiries.js';
import { expiriesChanged } from './fleet.js';

export const listDocuments = async (store, vehicleId, query) => {
  await store(Vehicle).get(vehicleId);
  const page = await store(VehicleDocument).page({ vehicle_id: vehicleId }, query, {
    by: ['created_at'],
    descending: true,
  });
  const expiries = await expiriesOf(store, [vehicleId]);
  const inForceFor = (document) => expiries.find((row) => isSameDocument(row, document))?.expiry ?? null;
  return page.withRows(page.rows.map((document) => ({ ...document, expiry_in_force: inForceFor(document) })));
};

const nameOf = ({ kind, name }) => REQUIRED_DOCUMENTS[kind] ?? name;

export const addDocument = async (store, vehicleId, values) => {
  await store(Vehicle).get(vehicleId);
  const file = await store(Attachment).get(values.id);
  if (file.vehicle_id !== vehicleId) throw invalid('That file was not uploaded for this vehicle.', 'id');
  const document = await store(VehicleDocument).create({
    ...values,
    name: nameOf(values),
    vehicle_id: vehicleId,
    ...pick(file, ['object_key', 'content_type']),
  });
  await expiriesChanged(store);
  return document;
};

export const changeDocument = async (store, values) => {
  const before = await store(VehicleDocument).get(values.id, { lock: true });
  const document = await store(VehicleDocument).update(before, { expiry: null, ...values, name: nameOf(values) });
  await expiriesChanged(store);
  return document;
};

export const removeDocument = async (store, id) => {
  const document = await store(VehicleDocument).get(id, { lock: true });
  await store(VehicleDocument).remove(document);
  await store(Attachment).remove(await store(Attachment).get(id));
  afterCommit(() =>
    removeFile(document.object_key).catch((error) => reportFault(error, 'Removing a vehicle document’s file')),
  );
  await expiriesChanged(store);
};
