export default `
SET CONSTRAINTS ALL IMMEDIATE;

ALTER TABLE pay_rules ADD nights jsonb, ADD paid_off jsonb NOT NULL DEFAULT '[]',
  ADD normal_minutes jsonb NOT NULL DEFAULT '{"mon": 480, "tue": 480, "wed": 480, "thu": 480, "fri": 480}';
ALTER TABLE companies ADD priced_until date, ADD minimum_wages jsonb NOT NULL DEFAULT '{}',
  ADD brightpay_items int NOT NULL DEFAULT 2, ADD lodging_pence int;
ALTER TABLE users ADD wage_band text NOT NULL DEFAULT 'adult';
ALTER TABLE clock_entries ADD day_count jsonb;

ALTER TABLE pay_run_lines ALTER pct TYPE numeric(5, 2);
-- The rate at which a run last took the line, if that has been changed since.
ALTER TABLE pay_lines ALTER pct TYPE numeric(5, 2), ADD former_rate_pence int;
UPDATE pay_lines l SET former_rate_pence = (
  SELECT coalesce(max(rate_pence), 0) FROM pay_run_lines
  WHERE (pay_run_id, user_id, source_id, kind) = (l.last_run_id, l.user_id, l.source_id, l.kind)
) WHERE untaken AND last_run_id IS NOT NULL;

CREATE TABLE prices (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  job_id uuid NOT NULL,
  gang_id uuid,
  "from" date NOT NULL,
  "to" date NOT NULL,
  amount_pence bigint NOT NULL,
  description text,
  shares jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id),
  FOREIGN KEY (company_id, gang_id) REFERENCES gangs (company_id, id)
);
CREATE INDEX ON prices (company_id, "to");
CREATE INDEX ON prices (job_id);

CREATE TABLE subs (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  date date NOT NULL,
  amount_pence bigint NOT NULL,
  taken_pence bigint NOT NULL DEFAULT 0,
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id)
);
CREATE INDEX ON subs (user_id, date);
CREATE INDEX subs_waiting ON subs (company_id) WHERE taken_pence < amount_pence;

CREATE TABLE pay_run_weeks (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  week_start date NOT NULL,
  pay_run_id uuid NOT NULL,
  pence bigint NOT NULL,
  PRIMARY KEY (user_id, week_start, pay_run_id),
  FOREIGN KEY (company_id, pay_run_id) REFERENCES pay_runs (company_id, id) DEFERRABLE INITIALLY DEFERRED
);

-- An entry that moved to another week after it was paid made no item. That difference goes with the person's last run.
WITH items AS (
  SELECT company_id, user_id, date_trunc('week', in_at AT TIME ZONE 'Europe/London')::date AS week_start, pay_run_id, sum(pence) AS pence
  FROM pay_run_lines GROUP BY 1, 2, 3, 4
), moved AS (
  SELECT company_id, user_id, week_start, sum(pence) AS pence FROM (
    SELECT company_id, user_id, date_trunc('week', date)::date AS week_start, taken_pence AS pence FROM pay_lines
    UNION ALL SELECT company_id, user_id, week_start, -pence FROM items
  ) both_sides GROUP BY 1, 2, 3 HAVING sum(pence) <> 0
), last_runs AS (
  SELECT DISTINCT ON (user_id) user_id, pay_run_id FROM items JOIN pay_runs r ON r.id = pay_run_id ORDER BY user_id, r.number DESC
)
INSERT INTO pay_run_weeks SELECT company_id, user_id, week_start, pay_run_id, sum(pence) FROM (
  SELECT * FROM items UNION ALL SELECT company_id, user_id, week_start, pay_run_id, pence FROM moved JOIN last_runs USING (user_id)
) taken GROUP BY 1, 2, 3, 4;
`;
