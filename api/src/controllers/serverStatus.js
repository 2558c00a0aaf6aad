import { ADMIN, EVERYONE, OFFICE } from '../../../rules/basics/roles.js';
import { route } from '../middleware/route.js';
import { confirmNoRunWasLost, describeServer, lastRestore } from '../services/account/serverStatus.js';

export default [
  route('GET /server', { who: OFFICE, summary: 'The last daily backup, and whether the clock looks wrong' }, () =>
    describeServer(),
  ),
  route(
    'GET /server/last-restore',
    { who: EVERYONE, leavers: true, summary: 'When a backup was last restored. If it changes, send recent taps again' },
    () => lastRestore(),
  ),
  route(
    'POST /company/restore-checked',
    { who: ADMIN, summary: 'Confirm that no pay run is missing after a restore' },
    ({ store }) => confirmNoRunWasLost(store),
  ),
];
