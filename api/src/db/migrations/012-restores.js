export default `
-- After a restore: when its backup was made, and whether an admin has since accounted for any pay run that it lacks.
ALTER TABLE companies ADD restored_from timestamptz(3), ADD restore_checked boolean NOT NULL DEFAULT true;
`;
