// Moves each entry's price, and what pay runs took of it, into lines of their own.
export default `
SET CONSTRAINTS ALL IMMEDIATE;

ALTER TABLE rates ALTER rate_pence DROP NOT NULL, ADD basis text NOT NULL DEFAULT 'hour', ADD overtime boolean NOT NULL DEFAULT true;
UPDATE rates SET overtime = false WHERE user_id IN (SELECT id FROM users WHERE cis_status <> 'none');

CREATE TABLE pay_rules (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  "from" date NOT NULL,
  days jsonb NOT NULL,
  week jsonb,
  standard_break jsonb,
  early_minutes int NOT NULL,
  half_day_minutes int NOT NULL,
  UNIQUE (company_id, "from")
);

CREATE TABLE extras (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  job_id uuid,
  date date NOT NULL,
  description text NOT NULL,
  amount_pence bigint NOT NULL,
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id),
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id)
);
CREATE INDEX ON extras (user_id, date);

CREATE TABLE pay_lines (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  source_id uuid NOT NULL,
  date date NOT NULL,
  kind text NOT NULL,
  pct int NOT NULL DEFAULT 100,
  job_id uuid,
  description text,
  rate_pence int,
  minutes int NOT NULL,
  half_days int NOT NULL DEFAULT 0,
  pence bigint NOT NULL,
  premium_pence bigint NOT NULL DEFAULT 0,
  standing boolean NOT NULL DEFAULT true,
  taken_minutes int NOT NULL DEFAULT 0,
  taken_half_days int NOT NULL DEFAULT 0,
  taken_pence bigint NOT NULL DEFAULT 0,
  taken_premium_pence bigint NOT NULL DEFAULT 0,
  -- Whether a run has had any of this line's source, so that what the next takes is a correction.
  corrects boolean NOT NULL DEFAULT false,
  last_run_id uuid,
  -- A column of its own, so that the planner knows how few these are.
  untaken boolean GENERATED ALWAYS AS (
    minutes <> taken_minutes OR half_days <> taken_half_days OR pence <> taken_pence OR premium_pence <> taken_premium_pence
  ) STORED
);

INSERT INTO pay_lines (company_id, user_id, source_id, date, kind, job_id, rate_pence, minutes, pence, taken_minutes, taken_pence, corrects, last_run_id)
SELECT e.company_id, e.user_id, e.id, e.work_date, 'hour', e.job_id, e.rate_pence, e.minutes, coalesce(e.cost_pence, 0), e.paid_minutes, e.paid_pence,
  e.paid_minutes <> 0 OR e.paid_pence <> 0, taken.pay_run_id
FROM clock_entries e
LEFT JOIN (
  SELECT DISTINCT ON (l.entry_id) l.entry_id, l.pay_run_id FROM pay_run_lines l JOIN pay_runs r ON r.id = l.pay_run_id
  ORDER BY l.entry_id, r.created_at DESC
) taken ON taken.entry_id = e.id
WHERE e.status = 'approved';

ALTER TABLE pay_lines ADD PRIMARY KEY (user_id, date, source_id, kind, pct),
  ADD FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id);
CREATE INDEX lines_untaken ON pay_lines (company_id, date) WHERE untaken;

ALTER TABLE job_totals ADD premium_pence bigint NOT NULL DEFAULT 0, ADD unpriced_minutes bigint NOT NULL DEFAULT 0;
UPDATE job_totals t SET unpriced_minutes = unpriced.minutes
FROM (SELECT job_id, sum(minutes) AS minutes FROM pay_lines WHERE rate_pence IS NULL GROUP BY job_id) unpriced WHERE unpriced.job_id = t.job_id;

ALTER TABLE clock_entries DROP unpaid, DROP rate_pence, DROP cost_pence, DROP paid_minutes, DROP paid_pence,
  ADD start_edited boolean NOT NULL DEFAULT false, ADD break_waived boolean NOT NULL DEFAULT false,
  ADD needs_look boolean NOT NULL DEFAULT false;
UPDATE clock_entries SET start_edited = true WHERE edited AND EXISTS (
  SELECT FROM audit_events a WHERE a.entity_id = clock_entries.id AND a.action = 'edited' AND a.before -> 'in_at' <> a.after -> 'in_at'
    AND (a.actor_id <> clock_entries.user_id OR a.before ->> 'status' <> 'rejected')
);
UPDATE clock_entries SET needs_look = true
WHERE late_tap OR (status = 'rejected' AND NOT dismissed AND 'duplicate' = ANY (flags))
  OR (status IN ('open', 'submitted') AND NOT flags <@ '{no_location}');
DROP INDEX entries_tapped_late;
CREATE INDEX entries_needing_a_look ON clock_entries (company_id, in_at) WHERE needs_look;

-- Weeks whose flags and lines are to be worked out again. The change that affects them notes them in its own transaction.
CREATE TABLE weeks_to_review (
  company_id uuid NOT NULL,
  week_start date NOT NULL,
  user_id uuid NOT NULL,
  actor_id uuid NOT NULL,
  PRIMARY KEY (company_id, week_start, user_id)
);
INSERT INTO weeks_to_review
SELECT DISTINCT company_id, "from" + 1 - extract(isodow FROM "from")::int, user_id, user_id FROM absences WHERE NOT before_runs;

-- A run of format 1 keeps the columns that its files had when it was made.
ALTER TABLE pay_runs ADD number int, ADD format int NOT NULL DEFAULT 1, ADD already_paid boolean NOT NULL DEFAULT false;
ALTER TABLE pay_runs DISABLE TRIGGER never_changed;
UPDATE pay_runs SET number = counted.number
FROM (SELECT id, row_number() OVER (PARTITION BY company_id ORDER BY created_at, id) AS number FROM pay_runs) counted WHERE counted.id = pay_runs.id;
ALTER TABLE pay_runs ENABLE TRIGGER never_changed;
ALTER TABLE pay_runs ALTER number SET NOT NULL, ADD UNIQUE (company_id, number);

ALTER TABLE pay_run_lines RENAME entry_id TO source_id;
ALTER TABLE pay_run_lines RENAME pay_pence TO pence;
ALTER TABLE pay_run_lines DROP CONSTRAINT pay_run_lines_pkey, ALTER out_at DROP NOT NULL, ALTER break_minutes DROP NOT NULL,
  ADD kind text NOT NULL DEFAULT 'hour', ADD pct int NOT NULL DEFAULT 100, ADD description text,
  ADD half_days int NOT NULL DEFAULT 0, ADD premium_pence bigint NOT NULL DEFAULT 0,
  ADD PRIMARY KEY (pay_run_id, user_id, in_at, source_id, kind, pct);
`;
