export default `
ALTER TABLE notices ADD kind text, ADD subject text, ADD details jsonb, ADD current boolean NOT NULL DEFAULT true;

-- The server works out which are current, and their details, each time that it starts.
UPDATE notices SET kind = 'vehicle_document', subject = concat_ws(' ', to_char(expiry, 'YYYY-MM-DD'), vehicle_id, document, days_before),
  details = '{}', current = false;

ALTER TABLE notices DROP vehicle_id, DROP document, DROP expiry, DROP days_before,
  ALTER kind SET NOT NULL, ALTER subject SET NOT NULL, ALTER details SET NOT NULL, ADD UNIQUE (user_id, kind, subject);
`;
