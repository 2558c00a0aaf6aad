import { MaintenanceLog } from '../../models/MaintenanceLog.js';
import { Vehicle } from '../../models/Vehicle.js';

export const listMaintenance = async (store, vehicleId, query) => {
  await store(Vehicle).get(vehicleId);
  return store(MaintenanceLog).page({ vehicle_id: vehicleId }, query, { by: ['date'], descending: true });
};

export const addMaintenance = (store, vehicleId, values) =>
  store(MaintenanceLog).create({ ...values, vehicle_id: vehicleId });

export const changeMaintenance = async (store, id, values) =>
  store(MaintenanceLog).update(await store(MaintenanceLog).get(id, { lock: true }), { mileage: null, ...values });

export const removeMaintenance = async (store, id) =>
  store(MaintenanceLog).remove(await store(MaintenanceLog).get(id, { lock: true }));
