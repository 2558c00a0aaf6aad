import { groupBy } from '../../../../rules/basics/collections.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { nowInstant } from '../../../../rules/basics/time.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { REQUIRED_DOCUMENTS } from '../../../../rules/vehicles/vehicles.js';
import { Vehicle } from '../../models/Vehicle.js';
import { VehicleDocument } from '../../models/VehicleDocument.js';
import { announce, WHOLE_COMPANY } from '../plumbing/live.js';
import { expiriesOf } from './expiries.js';
import { sendDueNotices } from './expiryNotices.js';

const withExpiries = async (store, vehicles) => {
  const expiries = await expiriesOf(
    store,
    vehicles.map((vehicle) => vehicle.id),
  );
  const byVehicle = groupBy(expiries, (row) => row.vehicle_id);
  return vehicles.map((vehicle) => {
    const inForce = (kind) => byVehicle.get(vehicle.id)?.find((row) => row.kind === kind)?.expiry ?? null;
    return { ...vehicle, mot_expiry: inForce('mot'), insurance_expiry: inForce('insurance') };
  });
};

export const getVehicle = async (store, id) => (await withExpiries(store, [await store(Vehicle).get(id)]))[0];

export const listVehicles = async (store, query) => {
  const page = await store(Vehicle).page({}, query, { by: ['retired', 'reg'] });
  return page.withRows(await withExpiries(store, page.rows));
};

export const announceFleet = (store) => announce(store.actor.company_id, TOPIC.vehicles, WHOLE_COMPANY);

/** A date that is already close gets its notice now, not at the next scheduled run. */
export const expiriesChanged = (store) => {
  announceFleet(store);
  return sendDueNotices(store);
};

export const addVehicle = async (store, values) => {
  const vehicle = await store(Vehicle).create({
    ...values,
    mot_given_at: nowInstant(),
    insurance_given_at: nowInstant(),
  });
  await expiriesChanged(store);
  return vehicle;
};

export const changeVehicle = async (store, id, change) => {
  const row = await store(Vehicle).get(id, { lock: true });
  const [shown] = await withExpiries(store, [row]);
  const documents = await store(VehicleDocument).all({ vehicle_id: id });
  const values = { ...change };
  for (const kind of Object.keys(REQUIRED_DOCUMENTS)) {
    const field = `${kind}_expiry`;
    // A date sent back as it was shown may be a document's, and must not outlive that document.
    if (values[field] === undefined || values[field] === shown[field]) delete values[field];
    else if (values[field]) values[`${kind}_given_at`] = nowInstant();
    else if (documents.some((document) => document.kind === kind && document.expiry))
      throw invalid('An uploaded document has a date. Remove that document if its date is wrong.', field);
  }
  await store(Vehicle).update(row, values);
  await expiriesChanged(store);
  return getVehicle(store, id);
};
