import { sql } from './connection.js';

export const readServerState = async () => (await sql('SELECT * FROM server_state'))[0];

export const updateServerState = (values) => {
  const columns = Object.keys(values);
  return sql(
    `UPDATE server_state SET (${columns}) = (SELECT ${columns} FROM json_populate_record(NULL::server_state, $1))`,
    [values],
  );
};
