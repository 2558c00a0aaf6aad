export default `
ALTER TABLE users ADD earlier_cis jsonb NOT NULL DEFAULT '[]';

-- Earned as an employee by someone who is now a subcontractor, or the other way round.
ALTER TABLE pay_run_lines ADD formerly boolean NOT NULL DEFAULT false;

ALTER TABLE sign_in_codes ADD used_by text;

-- A backup leaves this table out, so a restored database is not taken for the one that it was made from.
ALTER TABLE server_state ADD database_id uuid NOT NULL DEFAULT gen_random_uuid(), ADD uploads_mark text;
`;
