export default `
CREATE TABLE quotes (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  job_id uuid NOT NULL,
  version int NOT NULL,
  status text NOT NULL DEFAULT 'draft',
  total_pence bigint NOT NULL,
  sent_at timestamptz(3),
  UNIQUE (company_id, id),
  UNIQUE (job_id, version),
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id) ON DELETE CASCADE
);
CREATE UNIQUE INDEX one_accepted_quote ON quotes (job_id) WHERE status = 'accepted';

CREATE TABLE quote_lines (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL,
  quote_id uuid NOT NULL,
  position int NOT NULL,
  description text NOT NULL,
  qty numeric NOT NULL CHECK (qty > 0),
  unit_pence bigint NOT NULL CHECK (unit_pence >= 0),
  UNIQUE (quote_id, position),
  FOREIGN KEY (company_id, quote_id) REFERENCES quotes (company_id, id) ON DELETE CASCADE
);

CREATE TABLE cost_entries (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  job_id uuid NOT NULL,
  kind text NOT NULL,
  description text NOT NULL,
  amount_pence bigint NOT NULL CHECK (amount_pence >= 0),
  date date NOT NULL,
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id)
);
CREATE INDEX ON cost_entries (company_id, job_id, date) INCLUDE (kind, amount_pence);
`;
