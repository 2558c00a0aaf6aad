import { DATEONLY, defineModel, INTEGER, TEXT, UUID } from './define.js';

export const MaintenanceLog = defineModel('maintenance_logs', 'maintenance record', {
  vehicle_id: UUID,
  date: DATEONLY,
  mileage: INTEGER,
  work: TEXT,
  cost_pence: INTEGER,
});
