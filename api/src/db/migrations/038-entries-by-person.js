export default `
-- With these columns, a person's past hours and jobs are read from the index alone.
DROP INDEX entries_by_person;
CREATE INDEX entries_by_person ON clock_entries (company_id, user_id, in_at) INCLUDE (status, minutes, job_id);
`;
