export default `
-- A document shares its id with the attachment that holds its file.
CREATE TABLE vehicle_documents (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  vehicle_id uuid NOT NULL,
  kind text NOT NULL,
  name text NOT NULL,
  object_key text NOT NULL,
  content_type text NOT NULL,
  expiry date,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY (company_id, id) REFERENCES attachments (company_id, id),
  FOREIGN KEY (company_id, vehicle_id) REFERENCES vehicles (company_id, id)
);
CREATE INDEX ON vehicle_documents (company_id, vehicle_id);

-- The unique key is what makes each notice go once, however many processes look for it.
CREATE TABLE notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  vehicle_id uuid NOT NULL,
  document text NOT NULL,
  expiry date NOT NULL,
  days_before int NOT NULL,
  delivered_to uuid,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (user_id, vehicle_id, document, expiry, days_before),
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id),
  FOREIGN KEY (company_id, vehicle_id) REFERENCES vehicles (company_id, id)
);

-- With no row, a person gets every notice.
CREATE TABLE notice_settings (
  user_id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  days_before int[] NOT NULL,
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id)
);
`;
