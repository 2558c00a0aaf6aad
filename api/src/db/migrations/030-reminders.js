// With no row, the defaults apply.
export default `
CREATE TABLE reminder_times (
  company_id uuid PRIMARY KEY REFERENCES companies,
  time text NOT NULL
);

-- reminded_at is when "Still on site?" was last seen to: set on a phone, or emailed.
CREATE TABLE reminder_settings (
  user_id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  choices jsonb NOT NULL DEFAULT '{}',
  reminded_at timestamptz(3),
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id)
);
`;
