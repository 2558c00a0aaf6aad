export default `
-- How many files the phone set out to send with the log.
ALTER TABLE site_logs ADD COLUMN file_count int NOT NULL DEFAULT 0;
`;
