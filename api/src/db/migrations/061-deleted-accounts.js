export default `
ALTER TABLE users ADD account_deleted_at timestamptz(3);
UPDATE users u SET account_deleted_at = (SELECT max(at) FROM audit_events WHERE entity_id = u.id AND action = 'account_deleted')
WHERE email IS NULL;
`;
