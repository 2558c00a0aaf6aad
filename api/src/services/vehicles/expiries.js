import { REQUIRED_DOCUMENTS, titleOf } from '../../../../rules/vehicles/vehicles.js';

const TYPED_ON_VEHICLES = Object.entries(REQUIRED_DOCUMENTS).map(
  ([kind, name]) =>
    `SELECT id AS vehicle_id, '${kind}' AS kind, '${name}' AS name, ${kind}_expiry AS expiry, ${kind}_given_at AS given_at,
       true AS replaces
     FROM vehicles WHERE company_id = $1`,
);

const GIVEN_WITH_FILES = `
  SELECT vehicle_id, kind, name, expiry, created_at, replaces_expiry FROM vehicle_documents WHERE company_id = $1`;

/**
 * A subquery for the expiry in force for each of a vehicle's documents: the latest date of those given since one last
 * replaced the rest, as a date typed on the vehicle always does.
 * It is worked out on each read, so removing a document with a wrong date also removes its effect.
 */
const EXPIRIES = `(
  SELECT DISTINCT ON (vehicle_id, kind, lower(name)) vehicle_id, kind, name, lower(name) AS document, expiry FROM (
    SELECT *, max(given_at) FILTER (WHERE replaces) OVER (PARTITION BY vehicle_id, kind, lower(name)) AS replaced_at
    FROM (${[...TYPED_ON_VEHICLES, GIVEN_WITH_FILES].join(' UNION ALL ')}) given WHERE expiry IS NOT NULL
  ) dates
  WHERE replaced_at IS NULL OR given_at >= replaced_at ORDER BY vehicle_id, kind, lower(name), expiry DESC
)`;

export const expiriesOf = (store, vehicleIds) =>
  store.sql(`SELECT * FROM ${EXPIRIES} e WHERE vehicle_id = ANY ($2)`, [vehicleIds]);

/** What has expired, or will by `date`, on vehicles still in use: soonest first. */
export const expiringBy = async (store, date) => {
  const documents = await store.sql(
    `SELECT e.*, v.reg, v.make_model FROM ${EXPIRIES} e JOIN vehicles v ON v.id = e.vehicle_id
     WHERE e.expiry <= $2 AND NOT v.retired ORDER BY e.expiry, v.reg, e.name`,
    [date],
  );
  return documents.map((document) => ({ ...document, name: titleOf(document) }));
};
