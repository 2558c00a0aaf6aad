import { sql } from '../../db/connection.js';

export const checkHealth = async () => {
  await sql('SELECT 1');
  return { ready: true };
};
