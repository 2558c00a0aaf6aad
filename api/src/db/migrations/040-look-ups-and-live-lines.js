export default `
CREATE INDEX ON users (company_id, ltrim(lower(payroll_number), '0'));
CREATE INDEX ON gangs (company_id, lower(name));

ALTER TABLE pay_lines RENAME standing TO live;
`;
