export default `
-- Whoever has proved an address. Its present holder has no list of people, and opens everyone who has that address.
-- A former holder opens only the people listed.
CREATE TABLE email_holders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL,
  people uuid[]
);
CREATE UNIQUE INDEX ON email_holders (email) WHERE people IS NULL;
CREATE INDEX ON email_holders (email) WHERE people IS NOT NULL;
CREATE INDEX ON email_holders USING gin (people);

ALTER TABLE passkeys ADD holder_id uuid;
ALTER TABLE sessions ADD holder_id uuid;
ALTER TABLE sign_in_codes ADD holder_id uuid;

-- Addresses have changed hands already, and the audit trail says when.
CREATE TEMPORARY TABLE email_changes AS
SELECT entity_id AS user_id, seq, at, before ->> 'email' AS taken, after ->> 'email' AS given, actor_id = entity_id AS is_own
FROM audit_events WHERE entity = 'person' AND (before ->> 'email') IS DISTINCT FROM (after ->> 'email');
CREATE INDEX ON email_changes (user_id);
CREATE INDEX ON email_changes (taken);

INSERT INTO email_holders (email, people) SELECT DISTINCT taken, '{}'::uuid[] FROM email_changes WHERE taken IS NOT NULL;

-- A passkey from before a handover keeps those who had its address then, and whose email only they have changed since.
INSERT INTO email_holders (id, email, people)
SELECT p.id, p.email, ARRAY(
  SELECT u.id FROM users u
  WHERE u.email IS NOT NULL
    AND u.id IN (SELECT id FROM users WHERE email = p.email UNION SELECT user_id FROM email_changes WHERE taken = p.email)
    AND p.email = coalesce(
      (SELECT coalesce(taken, '') FROM email_changes WHERE user_id = u.id AND seq >= handover.seq ORDER BY seq LIMIT 1), u.email)
    AND NOT EXISTS (SELECT FROM email_changes WHERE user_id = u.id AND seq >= handover.seq AND NOT is_own)
)
FROM passkeys p, LATERAL (SELECT min(seq) AS seq FROM email_changes WHERE taken = p.email AND at >= p.created_at) handover
WHERE handover.seq IS NOT NULL;
UPDATE passkeys p SET holder_id = h.id FROM email_holders h WHERE h.id = p.id;
DELETE FROM passkeys p USING email_holders h WHERE h.id = p.holder_id AND h.people = '{}';

-- A session does not say when it began, so one on such an address keeps only the person that it has open.
DELETE FROM sign_in_codes WHERE email IN (SELECT taken FROM email_changes);
DELETE FROM sessions WHERE user_id IS NULL AND email IN (SELECT taken FROM email_changes);
UPDATE sessions SET holder_id = gen_random_uuid() WHERE email IN (SELECT taken FROM email_changes);
INSERT INTO email_holders SELECT holder_id, email, ARRAY[user_id] FROM sessions WHERE holder_id IS NOT NULL;
DROP TABLE email_changes;

INSERT INTO email_holders (email)
SELECT email FROM passkeys WHERE holder_id IS NULL
UNION SELECT email FROM sessions WHERE holder_id IS NULL
UNION SELECT email FROM sign_in_codes;

${['passkeys', 'sessions', 'sign_in_codes']
  .map(
    (table) => `
UPDATE ${table} t SET holder_id = h.id FROM email_holders h WHERE t.holder_id IS NULL AND h.email = t.email AND h.people IS NULL;
ALTER TABLE ${table} ALTER holder_id SET NOT NULL, ADD FOREIGN KEY (holder_id) REFERENCES email_holders;
CREATE INDEX ON ${table} (holder_id);`,
  )
  .join('')}

ALTER TABLE passkeys DROP email;
`;
