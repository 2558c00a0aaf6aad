import { BOOLEAN, DATEONLY, defineModel, INSTANT, TEXT, UUID } from './define.js';

export const VehicleDocument = defineModel('vehicle_documents', 'vehicle document', {
  vehicle_id: UUID,
  kind: TEXT,
  name: TEXT,
  object_key: TEXT,
  content_type: TEXT,
  expiry: DATEONLY,
  replaces_expiry: BOOLEAN,
  created_at: INSTANT,
});
