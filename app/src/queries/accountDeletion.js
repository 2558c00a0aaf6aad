import { write } from '../services/api';
import { forgetSession } from '../services/session';

export const deleteAccount = async () => {
  await write('DELETE', '/me');
  await forgetSession();
};
