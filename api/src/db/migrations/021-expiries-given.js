const givenAt = (kind) => `
ALTER TABLE vehicles ADD COLUMN ${kind}_given_at timestamptz(3);
UPDATE vehicles v SET ${kind}_given_at = (
  SELECT max(at) FROM audit_events WHERE entity_id = v.id AND after ->> '${kind}_expiry' IS NOT NULL
);`;

export default `
-- When each date was typed, so that it can be weighed against a document's.
${givenAt('mot')}
${givenAt('insurance')}

CREATE INDEX ON vehicle_bookings (driver_id, ends_at);
`;
