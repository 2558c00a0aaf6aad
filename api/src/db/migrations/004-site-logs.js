export default `
CREATE TABLE site_logs (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  job_id uuid NOT NULL,
  author_id uuid NOT NULL,
  date date NOT NULL,
  progress text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id),
  FOREIGN KEY (company_id, author_id) REFERENCES users (company_id, id)
);
CREATE INDEX ON site_logs (job_id, date, created_at, id);

CREATE TABLE attachments (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  site_log_id uuid,
  vehicle_id uuid,
  uploader_id uuid NOT NULL,
  type text NOT NULL,
  object_key text NOT NULL,
  content_type text NOT NULL,
  size_bytes int NOT NULL,
  signer_name text,
  duration_s int,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (company_id, id),
  CHECK (num_nonnulls(site_log_id, vehicle_id) = 1),
  FOREIGN KEY (company_id, site_log_id) REFERENCES site_logs (company_id, id),
  FOREIGN KEY (company_id, vehicle_id) REFERENCES vehicles (company_id, id),
  FOREIGN KEY (company_id, uploader_id) REFERENCES users (company_id, id)
);
CREATE INDEX ON attachments (site_log_id);
CREATE INDEX ON attachments (vehicle_id);
`;
