export default `
-- A failed invite that is to be tried again, as the fault was the mail server's and not the address's.
ALTER TABLE invites ADD will_retry boolean NOT NULL DEFAULT false;
CREATE INDEX ON invites (seq) WHERE will_retry;
`;
