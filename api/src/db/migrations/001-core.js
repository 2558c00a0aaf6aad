// Rows refer to each other by (company_id, id), so the database itself refuses another company's id.
export default `
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% on % is not allowed', TG_OP, TG_TABLE_NAME;
END $$;

CREATE TABLE companies (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  utr text,
  working_days int[] NOT NULL DEFAULT '{1,2,3,4,5}',
  start_time text NOT NULL DEFAULT '07:30',
  activities_enabled boolean NOT NULL DEFAULT false,
  last_job_number int NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE users (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  name text NOT NULL,
  email text,
  auth_subject text GENERATED ALWAYS AS (email) STORED,
  phone text,
  role text NOT NULL,
  cis_status text NOT NULL DEFAULT 'none',
  utr text,
  payroll_number text,
  active boolean NOT NULL DEFAULT true,
  left_at timestamptz(3),
  signed_in_at timestamptz(3),
  ledger_version bigint NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (company_id, id),
  CONSTRAINT one_person_per_email UNIQUE (email, company_id)
) WITH (fillfactor = 70);

CREATE TABLE rates (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  "from" date,
  rate_pence int NOT NULL,
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id),
  UNIQUE NULLS NOT DISTINCT (user_id, "from")
);

CREATE TABLE sign_in_codes (
  id uuid PRIMARY KEY,
  email text NOT NULL,
  address text NOT NULL,
  code_hash text NOT NULL,
  guesses int NOT NULL DEFAULT 0,
  used boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON sign_in_codes (email, created_at);
CREATE INDEX ON sign_in_codes (address, created_at);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  email text NOT NULL,
  company_id uuid,
  user_id uuid,
  last_used_at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id)
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE replays (
  key_hash text PRIMARY KEY,
  company_id uuid REFERENCES companies,
  request_hash text NOT NULL,
  reply json,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE gangs (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  name text NOT NULL,
  supervisor_id uuid NOT NULL,
  colour int NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, supervisor_id) REFERENCES users (company_id, id)
);
CREATE INDEX ON gangs (supervisor_id);

CREATE TABLE gang_members (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  gang_id uuid NOT NULL,
  user_id uuid NOT NULL,
  joined_on date,
  left_on date,
  FOREIGN KEY (company_id, gang_id) REFERENCES gangs (company_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id)
);
CREATE INDEX ON gang_members (user_id);
CREATE INDEX ON gang_members (company_id, gang_id);

CREATE TABLE days_off (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  date date NOT NULL,
  UNIQUE (company_id, date, user_id),
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id)
);

CREATE TABLE jobs (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  ref text NOT NULL,
  client_name text NOT NULL,
  site_address text NOT NULL,
  site_lat double precision,
  site_lng double precision,
  stage text NOT NULL DEFAULT 'lead',
  agreed_value_pence bigint,
  start_date date,
  archived boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (company_id, id),
  CONSTRAINT one_job_per_ref UNIQUE (company_id, ref)
);
CREATE INDEX ON jobs (company_id, created_at, id);

CREATE TABLE job_assignments (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  job_id uuid NOT NULL,
  gang_id uuid NOT NULL,
  "from" date NOT NULL,
  "to" date,
  stop_order int NOT NULL,
  start_time text,
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, gang_id) REFERENCES gangs (company_id, id)
);
CREATE INDEX ON job_assignments (job_id);
CREATE INDEX ON job_assignments (company_id, gang_id);

CREATE TABLE clock_entries (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  job_id uuid,
  activity text,
  gang_id uuid,
  work_date date NOT NULL,
  in_at timestamptz(3) NOT NULL,
  out_at timestamptz(3) CHECK (out_at > in_at),
  break_minutes int NOT NULL,
  minutes int CHECK (minutes >= 0),
  rate_pence int,
  cost_pence bigint,
  status text NOT NULL,
  rejected_reason text,
  flags text[] NOT NULL,
  version int NOT NULL,
  in_lat double precision,
  in_lng double precision,
  in_accuracy_m double precision,
  out_lat double precision,
  out_lng double precision,
  distance_m int,
  note text,
  reason text,
  finish_taps text[] NOT NULL,
  checked boolean NOT NULL,
  edited boolean NOT NULL,
  dismissed boolean NOT NULL,
  late_tap boolean NOT NULL,
  clocked_by uuid NOT NULL,
  received_at timestamptz(3) NOT NULL,
  paid_minutes int NOT NULL DEFAULT 0,
  paid_pence bigint NOT NULL DEFAULT 0,
  -- A column of its own, so that the planner knows how few these are.
  unpaid boolean GENERATED ALWAYS AS (status = 'approved' AND (minutes <> paid_minutes OR coalesce(cost_pence, 0) <> paid_pence)) STORED,
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id),
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id),
  FOREIGN KEY (company_id, gang_id) REFERENCES gangs (company_id, id),
  CONSTRAINT one_open_entry EXCLUDE (user_id WITH =) WHERE (status = 'open') DEFERRABLE INITIALLY DEFERRED,
  CONSTRAINT approved_hours_never_overlap EXCLUDE USING gist (
    user_id WITH =,
    tsrange(date_trunc('minute', in_at AT TIME ZONE 'UTC'), date_trunc('minute', out_at AT TIME ZONE 'UTC')) WITH &&
  ) WHERE (status = 'approved')
);
CREATE INDEX entries_by_company ON clock_entries (company_id, in_at, id);
-- Led by the company so that, before there are statistics, a tap is not planned on this in place of entries_by_finish.
CREATE INDEX entries_by_person ON clock_entries (company_id, user_id, in_at);
CREATE INDEX entries_by_finish ON clock_entries (user_id, out_at);
CREATE INDEX entries_by_job ON clock_entries (job_id, in_at);
CREATE INDEX entries_by_gang ON clock_entries (gang_id, in_at);
CREATE INDEX entries_unapproved ON clock_entries (company_id, status, in_at) WHERE status <> 'approved';
CREATE INDEX entries_overlapping ON clock_entries (user_id) WHERE 'overlap' = ANY (flags);
CREATE INDEX entries_tapped_late ON clock_entries (company_id) WHERE late_tap;
CREATE INDEX entries_unpaid ON clock_entries (company_id, work_date) WHERE unpaid;
CREATE TRIGGER never_deleted BEFORE DELETE OR TRUNCATE ON clock_entries EXECUTE FUNCTION refuse_change();

-- Approved hours only, kept in step by the statement that changes an entry.
CREATE TABLE job_totals (
  job_id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  approved_minutes bigint NOT NULL,
  labour_pence bigint NOT NULL,
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id) ON DELETE CASCADE
);

CREATE TABLE audit_events (
  entity_id uuid NOT NULL,
  seq bigint GENERATED BY DEFAULT AS IDENTITY,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL,
  entity text NOT NULL,
  actor_id uuid NOT NULL,
  action text NOT NULL,
  reason text,
  detail jsonb,
  before jsonb,
  after jsonb,
  at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (entity_id, seq)
);
CREATE TRIGGER never_changed BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events EXECUTE FUNCTION refuse_change();

CREATE TABLE pay_runs (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  "to" date NOT NULL,
  made_by uuid NOT NULL,
  minutes bigint NOT NULL,
  pay_pence bigint NOT NULL,
  rows json NOT NULL,
  people int GENERATED ALWAYS AS (json_array_length(rows)) STORED,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, made_by) REFERENCES users (company_id, id)
);
CREATE TRIGGER never_changed BEFORE UPDATE OR DELETE OR TRUNCATE ON pay_runs EXECUTE FUNCTION refuse_change();

-- Copies, not references, so that a run downloads the same after a person or a job is renamed.
CREATE TABLE pay_run_lines (
  pay_run_id uuid NOT NULL,
  company_id uuid NOT NULL,
  entry_id uuid NOT NULL,
  user_id uuid NOT NULL,
  job_ref text,
  site_address text,
  activity text,
  in_at timestamptz(3) NOT NULL,
  out_at timestamptz(3) NOT NULL,
  break_minutes int NOT NULL,
  minutes int NOT NULL,
  rate_pence int,
  pay_pence bigint NOT NULL,
  correction boolean NOT NULL,
  note text,
  PRIMARY KEY (pay_run_id, user_id, in_at, entry_id),
  FOREIGN KEY (company_id, pay_run_id) REFERENCES pay_runs (company_id, id) DEFERRABLE INITIALLY DEFERRED
);
CREATE TRIGGER never_changed BEFORE UPDATE OR DELETE OR TRUNCATE ON pay_run_lines EXECUTE FUNCTION refuse_change();
`;
