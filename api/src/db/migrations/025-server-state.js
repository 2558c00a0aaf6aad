export default `
-- One row, about this installation and no company. A backup leaves it out.
CREATE TABLE server_state (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  -- By a clock that was not in doubt: when a server last ran, and when one last took a write.
  ran_at timestamptz(3),
  wrote_at timestamptz(3),
  backed_up_at timestamptz(3),
  backup_failure text,
  restored_at timestamptz(3)
);
INSERT INTO server_state DEFAULT VALUES;
`;
