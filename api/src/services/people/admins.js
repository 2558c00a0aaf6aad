import { Op } from 'sequelize';
import { invalid } from '../../../../rules/basics/refusal.js';
import { User } from '../../models/User.js';

const OPENS_THE_FIRM = { role: 'admin', active: true, email: { [Op.ne]: null }, signed_in_at: { [Op.ne]: null } };

/** An email that has never signed in may be mistyped, so its admin does not count. */
export const hasProvedAdmin = async (store) => (await store(User).count(OPENS_THE_FIRM)) > 0;

/** Call it once the change to a person is stored. */
export const checkAnAdminRemains = async (store, before) => {
  if (before.role === 'admin' && before.signed_in_at && !(await hasProvedAdmin(store)))
    throw invalid(
      'The company needs an admin who can sign in. Make someone else an admin, and have them sign in, first.',
    );
};
