// An import formed the gang from a sheet that had no supervisor for it.
export default `
ALTER TABLE gangs ADD formed_without_supervisor boolean NOT NULL DEFAULT false;
`;
