export default `
CREATE TABLE cis_payments (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  job_id uuid,
  paid_on date NOT NULL,
  gross_pence bigint NOT NULL,
  materials_pence bigint NOT NULL CHECK (materials_pence BETWEEN 0 AND gross_pence),
  rate_pct int NOT NULL,
  deduction_pence bigint NOT NULL,
  net_pence bigint NOT NULL CHECK (net_pence = gross_pence - deduction_pence),
  utr text,
  void_reason text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id),
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id)
);
CREATE INDEX ON cis_payments (company_id, paid_on);
CREATE INDEX ON cis_payments (job_id);
CREATE TRIGGER never_deleted BEFORE DELETE OR TRUNCATE ON cis_payments EXECUTE FUNCTION refuse_change();
`;
