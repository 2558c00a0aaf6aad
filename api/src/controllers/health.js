import { route } from '../middleware/route.js';
import { checkHealth } from '../services/plumbing/health.js';

export default [
  route('GET /healthz', { who: 'anyone', summary: 'Answers once the server and its database are ready' }, checkHealth),
];
