export default `
ALTER TABLE job_assignments ADD dismissed boolean NOT NULL DEFAULT false;

CREATE TABLE seen_plans (
  user_id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  days jsonb NOT NULL,
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id)
);
CREATE INDEX ON seen_plans (company_id);
`;
