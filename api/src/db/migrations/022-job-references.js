export default `
-- Not unique, as references that differ only by case may already be stored.
CREATE INDEX ON jobs (company_id, lower(ref));
`;
