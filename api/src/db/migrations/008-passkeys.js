// Like sign-in codes, these belong to an email and to no company.
export default `
CREATE TABLE passkeys (
  id uuid PRIMARY KEY,
  email text NOT NULL,
  name text NOT NULL,
  credential_id text NOT NULL UNIQUE,
  public_key text NOT NULL,
  counter bigint NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  last_used_at timestamptz(3)
);
CREATE INDEX ON passkeys (email);

-- A challenge with an email is for adding a passkey to it; one without is for signing in.
CREATE TABLE passkey_challenges (
  challenge text PRIMARY KEY,
  email text,
  address text NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON passkey_challenges (address);
`;
