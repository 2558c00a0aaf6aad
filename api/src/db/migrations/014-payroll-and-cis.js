export default `
ALTER TABLE companies ADD payroll_package text, ADD sage_numbers jsonb, ADD employer_reference text;

ALTER TABLE users ADD verification_number text;

ALTER TABLE cis_payments ADD pay_run_id uuid, ADD replaces_id uuid, ADD FOREIGN KEY (company_id, pay_run_id) REFERENCES pay_runs (company_id, id);
CREATE INDEX ON cis_payments (pay_run_id) WHERE pay_run_id IS NOT NULL;
`;
