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
CREATE INDEX ON cost_entries (job_id, date);
CREATE INDEX ON cost_entries (company_id, date, job_id);

-- Kept in step by a trigger, so that ranking every job by margin reads one row for each.
CREATE TABLE job_cost_totals (
  job_id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  hire_pence bigint NOT NULL,
  accommodation_pence bigint NOT NULL,
  other_pence bigint NOT NULL,
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id) ON DELETE CASCADE
);

CREATE FUNCTION total_costs() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO job_cost_totals AS total
  SELECT job_id, company_id, sum(pence * (kind = 'hire')::int), sum(pence * (kind = 'accommodation')::int), sum(pence * (kind = 'other')::int)
  FROM (
    VALUES (OLD.job_id, OLD.company_id, OLD.kind, -OLD.amount_pence), (NEW.job_id, NEW.company_id, NEW.kind, NEW.amount_pence)
  ) change (job_id, company_id, kind, pence)
  WHERE job_id IS NOT NULL GROUP BY job_id, company_id
  ON CONFLICT (job_id) DO UPDATE SET hire_pence = total.hire_pence + excluded.hire_pence,
    accommodation_pence = total.accommodation_pence + excluded.accommodation_pence, other_pence = total.other_pence + excluded.other_pence;
  RETURN NULL;
END $$;
CREATE TRIGGER totalled AFTER INSERT OR UPDATE OR DELETE ON cost_entries FOR EACH ROW EXECUTE FUNCTION total_costs();

CREATE INDEX entries_awaiting_approval ON clock_entries (job_id) WHERE status = 'submitted';
`;
