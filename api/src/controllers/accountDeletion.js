import { route } from '../middleware/route.js';
import { deleteAccount } from '../services/account/deletion.js';

export default [
  route(
    'DELETE /me',
    { who: 'signed-in', leavers: true, summary: 'Delete your sign-in. Each firm keeps its wage records' },
    ({ session }) => deleteAccount(session),
  ),
];
