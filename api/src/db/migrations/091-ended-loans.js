export default `ALTER TABLE users ADD ended_loans jsonb NOT NULL DEFAULT '[]';`;
