export default `
CREATE TABLE vehicles (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  reg text NOT NULL,
  make_model text NOT NULL,
  mot_expiry date,
  insurance_expiry date,
  retired boolean NOT NULL DEFAULT false,
  UNIQUE (company_id, id)
);
CREATE UNIQUE INDEX one_vehicle_per_reg ON vehicles (company_id, replace(reg, ' ', ''));

CREATE TABLE vehicle_bookings (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  vehicle_id uuid NOT NULL,
  driver_id uuid NOT NULL,
  job_id uuid,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL CHECK (ends_at > starts_at),
  FOREIGN KEY (company_id, vehicle_id) REFERENCES vehicles (company_id, id),
  FOREIGN KEY (company_id, driver_id) REFERENCES users (company_id, id),
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id) ON DELETE SET NULL (job_id),
  CONSTRAINT bookings_never_overlap EXCLUDE USING gist (vehicle_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
);
CREATE INDEX ON vehicle_bookings (vehicle_id, ends_at);
CREATE INDEX ON vehicle_bookings (job_id);

CREATE TABLE maintenance_logs (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  vehicle_id uuid NOT NULL,
  date date NOT NULL,
  mileage int,
  work text NOT NULL,
  cost_pence int NOT NULL,
  FOREIGN KEY (company_id, vehicle_id) REFERENCES vehicles (company_id, id)
);
CREATE INDEX ON maintenance_logs (vehicle_id, date);
`;
