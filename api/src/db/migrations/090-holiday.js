export default `
ALTER TABLE companies ADD holiday_years jsonb NOT NULL DEFAULT '[]';

-- absence_id is no foreign key: it outlives an absence that is undone, which is how the person learns of that.
CREATE TABLE holiday_requests (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  "from" date NOT NULL,
  "to" date NOT NULL CHECK ("to" >= "from"),
  half text CHECK (half IS NULL OR "to" = "from"),
  note text,
  status text NOT NULL DEFAULT 'waiting',
  decided_by uuid,
  decided_at timestamptz(3),
  reason text,
  absence_id uuid,
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id),
  FOREIGN KEY (company_id, decided_by) REFERENCES users (company_id, id)
);
CREATE INDEX ON holiday_requests (user_id, "to");
CREATE INDEX ON holiday_requests (company_id) WHERE status = 'waiting';

CREATE TABLE holiday_adjustments (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  date date NOT NULL,
  days double precision NOT NULL,
  reason text NOT NULL,
  imported boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id)
);
CREATE INDEX ON holiday_adjustments (company_id, user_id, date);
`;
