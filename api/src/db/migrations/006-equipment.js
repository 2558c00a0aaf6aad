export default `
CREATE TABLE equipment_items (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  name text NOT NULL,
  category text NOT NULL,
  size text,
  UNIQUE (company_id, id)
);
CREATE UNIQUE INDEX one_item_per_name_and_size ON equipment_items (company_id, lower(name), lower(size)) NULLS NOT DISTINCT;

CREATE TABLE equipment_issues (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  item_id uuid NOT NULL,
  user_id uuid NOT NULL,
  qty int NOT NULL CHECK (qty > 0),
  size text,
  issued_on date NOT NULL,
  returned_on date CHECK (returned_on >= issued_on),
  FOREIGN KEY (company_id, item_id) REFERENCES equipment_items (company_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id)
);
CREATE INDEX ON equipment_issues (company_id, issued_on, id);
CREATE INDEX ON equipment_issues (item_id);
CREATE INDEX ON equipment_issues (user_id);
`;
