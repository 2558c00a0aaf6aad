import { REQUIRED_DOCUMENTS } from '../../../../rules/vehicles/vehicles.js';

const TYPED_ON_VEHICLES = Object.entries(REQUIRED_DOCUMENTS).map(
  ([kind, name]) =>
    `SELECT id AS vehicle_id, '${kind}' AS kind, '${name}' AS name, ${kind}_expiry AS expiry, ${kind}_given_at AS given_at
     FROM vehicles WHERE company_id = $1`,
);

// Last year's certificate, filed after this year's, is only a record.
const GIVEN_WITH_FILES = `
  SELECT vehicle_id, kind, name, expiry, created_at FROM (
    SELECT *, max(expiry) OVER (PARTITION BY vehicle_id, kind, lower(name)) AS last_expiry
    FROM vehicle_documents WHERE company_id = $1
  ) documents WHERE expiry = last_expiry OR expiry >= (created_at AT TIME ZONE 'UTC')::date`;

/**
 * A subquery for the expiry in force for each of a vehicle's documents: the one given last, typed or with a file.
 * It is worked out on each read, so removing a document with a wrong date also removes its effect.
 */
export const EXPIRIES = `(
  SELECT DISTINCT ON (vehicle_id, kind, lower(name)) vehicle_id, kind, name, lower(name) AS document, expiry
  FROM (${[...TYPED_ON_VEHICLES, GIVEN_WITH_FILES].join(' UNION ALL ')}) dates
  WHERE expiry IS NOT NULL ORDER BY vehicle_id, kind, lower(name), given_at DESC NULLS LAST, expiry DESC
)`;

export const expiriesOf = (store, vehicleIds) =>
  store.sql(`SELECT * FROM ${EXPIRIES} e WHERE vehicle_id = ANY ($2)`, [vehicleIds]);

/** What has expired, or will by `date`, on vehicles still in use: soonest first. */
export const expiringBy = (store, date) =>
  store.sql(
    `SELECT e.*, v.reg, v.make_model FROM ${EXPIRIES} e JOIN vehicles v ON v.id = e.vehicle_id
     WHERE e.expiry <= $2 AND NOT v.retired ORDER BY e.expiry, v.reg, e.name`,
    [date],
  );
