import { REQUIRED_DOCUMENTS } from '../../../../rules/vehicles/vehicles.js';

const typedOnVehicle = Object.entries(REQUIRED_DOCUMENTS).map(
  ([kind, name]) =>
    `SELECT id AS vehicle_id, '${kind}' AS kind, '${name}' AS name, ${kind}_expiry AS expiry FROM vehicles WHERE company_id = $1`,
);

/**
 * A subquery for the latest expiry of each of a vehicle's documents, whether typed on the vehicle or given with a file.
 * It is worked out on each read, so removing a document with a wrong date also removes its effect.
 */
export const EXPIRIES = `(
  SELECT vehicle_id, kind, min(name) AS name, lower(name) AS document, max(expiry) AS expiry
  FROM (${typedOnVehicle.join(' UNION ALL ')} UNION ALL SELECT vehicle_id, kind, name, expiry FROM vehicle_documents WHERE company_id = $1) dates
  WHERE expiry IS NOT NULL GROUP BY vehicle_id, kind, lower(name)
)`;

/** What has expired, or will by `date`, on vehicles still in use: soonest first. */
export const expiringBy = (store, date) =>
  store.sql(
    `SELECT e.*, v.reg, v.make_model FROM ${EXPIRIES} e JOIN vehicles v ON v.id = e.vehicle_id
     WHERE e.expiry <= $2 AND NOT v.retired ORDER BY e.expiry, v.reg, e.name`,
    [date],
  );
