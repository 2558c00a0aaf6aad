// A confirmed import, and those of its batches that are still to be stored.
export default `
CREATE TABLE imports (
  company_id uuid NOT NULL,
  number int NOT NULL,
  kind text NOT NULL,
  actor_id uuid NOT NULL,
  replay_key text,
  request_hash text NOT NULL,
  result jsonb NOT NULL,
  late_problems jsonb NOT NULL DEFAULT '[]',
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (company_id, number),
  FOREIGN KEY (company_id, actor_id) REFERENCES users (company_id, id)
);

CREATE TABLE import_batches (
  company_id uuid NOT NULL,
  number int NOT NULL,
  place int NOT NULL,
  content text NOT NULL,
  PRIMARY KEY (company_id, number, place),
  FOREIGN KEY (company_id, number) REFERENCES imports
);
-- They last for seconds, and compressing them would hold up taps.
ALTER TABLE import_batches ALTER content SET STORAGE EXTERNAL;
`;
