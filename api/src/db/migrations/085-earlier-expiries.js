export default `
ALTER TABLE vehicle_documents ADD replaces_expiry boolean NOT NULL DEFAULT false;

-- These are the documents that took over when they were filed, so no badge changes.
UPDATE vehicle_documents SET replaces_expiry = true WHERE id IN (
  SELECT id FROM (
    SELECT *, max(expiry) OVER (PARTITION BY vehicle_id, kind, lower(name)) AS last_expiry FROM vehicle_documents
  ) documents WHERE expiry = last_expiry OR expiry >= (created_at AT TIME ZONE 'UTC')::date
);
`;
