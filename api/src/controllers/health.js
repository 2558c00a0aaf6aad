import { sql } from '../db/connection.js';
import { route } from '../middleware/route.js';

export default [
  route('GET /healthz', { who: 'anyone', summary: 'Answers once the server and its database are ready' }, async () => {
    await sql('SELECT 1');
    return { ready: true };
  }),
];
